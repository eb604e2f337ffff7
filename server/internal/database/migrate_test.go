package database_test

import (
	"database/sql"
	"io/fs"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/database/databasetest"
)

// firstReleaseVersion is the last migration of release 1.0.0.
const firstReleaseVersion = 9

func openAtVersion(t *testing.T, version int64) *sql.DB {
	t.Helper()
	pool, err := sql.Open("pgx", databasetest.CreateEmpty(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	files, err := fs.Sub(database.MigrationFiles, "migrations")
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), version)
	require.NoError(t, err)
	return pool
}

func TestMigrateIsIdempotent(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, clock.System{})

	assert.NoError(t, database.Migrate(t.Context(), db.Pool()))
}

func TestDatabaseOfTheFirstReleaseHasPendingMigrations(t *testing.T) {
	t.Parallel()
	pool := openAtVersion(t, firstReleaseVersion)

	hasPending, err := database.HasPendingMigrations(t.Context(), pool)

	require.NoError(t, err)
	assert.True(t, hasPending)
}

func TestDoctorOfTheFirstReleaseIsSearchableAfterMigrate(t *testing.T) {
	t.Parallel()
	pool := openAtVersion(t, firstReleaseVersion)
	_, err := pool.ExecContext(t.Context(), `
		WITH account AS (
			INSERT INTO users (id, auth_provider, auth_id, locale, created_at)
			VALUES (gen_random_uuid(), 'google', 'doctor', 'ar', now()) RETURNING id)
		INSERT INTO doctors (user_id, full_name_ar, full_name_en, sex, specialty_id, syndicate_no, license_image_path,
			years_experience, fee_egp, bio_ar, bio_en, languages, status, submitted_at, search_text)
		SELECT id, 'منى حسن', 'Mona Hassan', 'female', 1, '1234', 'license', 10, 450, '', '', '{ar}',
			'verified', now(), ' hassan mona حسن مني' FROM account`)
	require.NoError(t, err)

	require.NoError(t, database.Migrate(t.Context(), pool))

	var name string
	err = pool.QueryRowContext(t.Context(),
		"SELECT full_name_en FROM doctors WHERE status = 'verified' AND search_text LIKE '% حسن%'").Scan(&name)
	require.NoError(t, err)
	assert.Equal(t, "Mona Hassan", name)
}
