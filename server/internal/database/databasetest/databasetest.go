// Package databasetest gives each test its own migrated database, on the
// PostgreSQL server that DATABASE_URL names.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"database/sql"
	"log/slog"
	"net/url"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/dev/sample"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/database"
)

// PoolSize keeps parallel tests under PostgreSQL's default of 100 connections.
const PoolSize = 5

const maintenanceDatabase = "postgres"

// Create returns the URL of a new migrated database. The database is dropped
// after a passing test and kept after a failing one.
func Create(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, loadServerConfig(t), migrator{}).URL()
}

// Open returns a handle on a new migrated database.
func Open(t testing.TB, testClock clock.Clock) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), database.Options{
		URL: Create(t), PoolSize: PoolSize, Clock: testClock, Logger: slog.New(slog.DiscardHandler),
	})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

// ReserveURL returns the URL of a database that does not exist. If the test
// creates that database, it is dropped afterwards.
func ReserveURL(t testing.TB) string {
	t.Helper()
	reserved := loadServerConfig(t)
	reserved.Database = "tammeni_test_" + strings.ToLower(rand.Text())
	t.Cleanup(func() { ExecOnServer(t, "DROP DATABASE IF EXISTS "+reserved.Database+" WITH (FORCE)") })
	return reserved.URL()
}

// CreateEmpty returns the URL of a new database without tables.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	databaseURL := ReserveURL(t)
	ExecOnServer(t, "CREATE DATABASE "+GetName(t, databaseURL))
	return databaseURL
}

// GetName returns the name of the database at databaseURL.
func GetName(t testing.TB, databaseURL string) string {
	t.Helper()
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	return connectionConfig.Database
}

// ExecOnServer runs statement on the maintenance database, as the user of DATABASE_URL.
func ExecOnServer(t testing.TB, statement string, args ...any) {
	t.Helper()
	pool, err := loadServerConfig(t).Connect()
	require.NoError(t, err)
	defer pool.Close()
	// The test's own context has ended by the time that a clean-up function runs.
	_, err = pool.ExecContext(context.WithoutCancel(t.Context()), statement, args...)
	require.NoError(t, err)
}

func loadServerConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	databaseURL := cmp.Or(os.Getenv("DATABASE_URL"), sample.DatabaseURL)
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err, "DATABASE_URL")
	parsedURL, err := url.Parse(databaseURL)
	require.NoError(t, err, "DATABASE_URL")

	return pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      connectionConfig.Host,
		Port:                      strconv.Itoa(int(connectionConfig.Port)),
		User:                      connectionConfig.User,
		Password:                  connectionConfig.Password,
		Database:                  maintenanceDatabase,
		Options:                   parsedURL.RawQuery,
		ForceTerminateConnections: true,
	}
}

// migrator builds the template that pgtestdb clones for each test.
type migrator struct{}

// Hash implements pgtestdb.Migrator.
func (migrator) Hash() (string, error) {
	return common.HashDirs(database.MigrationFiles, "*.sql", "migrations")
}

// Migrate implements pgtestdb.Migrator.
func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
