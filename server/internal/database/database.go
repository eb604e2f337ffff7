// Package database owns the PostgreSQL pool, the migrations, transactions and
// the job queue. It has no knowledge of any feature.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"tammeni.app/server/internal/clock"
)

const defaultConnectTimeout = 5 * time.Second

// Options configures Open.
type Options struct {
	URL string
	// PoolSize bounds the connections that requests and jobs share.
	PoolSize int
	Clock    clock.Clock
	Logger   *slog.Logger
}

// DB is the server's handle on PostgreSQL. It is safe for concurrent use.
type DB struct {
	pool             *sql.DB
	orm              *gorm.DB
	connectionConfig *pgx.ConnConfig
	clock            clock.Clock
	logger           *slog.Logger
	jobs             *jobQueue
}

// Open connects to the database at options.URL. It fails if the database is unreachable.
func Open(ctx context.Context, options Options) (*DB, error) {
	connectionConfig, err := pgx.ParseConfig(options.URL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = defaultConnectTimeout
	}

	db := &DB{
		pool:             stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerCodecs)),
		connectionConfig: connectionConfig,
		clock:            options.Clock,
		logger:           options.Logger,
	}
	db.pool.SetMaxOpenConns(options.PoolSize)
	// A smaller idle size would close and reopen connections under load.
	db.pool.SetMaxIdleConns(options.PoolSize)

	if err := db.initialize(ctx); err != nil {
		_ = db.pool.Close()
		return nil, err
	}
	return db, nil
}

func (db *DB) initialize(ctx context.Context) error {
	err := db.Ping(ctx)
	if err != nil {
		return err
	}
	db.orm, err = gorm.Open(postgres.New(postgres.Config{Conn: db.pool}), &gorm.Config{
		// Statements carry health data, so GORM logs nothing; callers report the errors.
		Logger:                 gormlogger.Discard,
		NowFunc:                db.clock.Now,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return fmt.Errorf("initialize GORM: %w", err)
	}
	db.jobs, err = newJobQueue(db)
	return err
}

// Now returns the time of the server's clock.
func (db *DB) Now() time.Time {
	return db.clock.Now()
}

// Ping reports whether the database answers.
func (db *DB) Ping(ctx context.Context) error {
	if err := db.pool.PingContext(ctx); err != nil {
		return fmt.Errorf("ping database: %w", err)
	}
	return nil
}

// Pool returns the underlying pool, for migrations and metrics.
func (db *DB) Pool() *sql.DB {
	return db.pool
}

// OpenConnection opens a connection outside the pool, which pg_stat_activity
// lists under applicationName. The caller closes it.
func (db *DB) OpenConnection(ctx context.Context, applicationName string) (*pgx.Conn, error) {
	connectionConfig := db.connectionConfig.Copy()
	connectionConfig.RuntimeParams["application_name"] = applicationName
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return nil, fmt.Errorf("open connection %s: %w", applicationName, err)
	}
	return connection, nil
}

// Close releases all connections. Call StopJobs first if the jobs were started.
func (db *DB) Close() error {
	db.jobs.listenerPool.Close()
	return db.pool.Close()
}

// NewID returns a UUIDv7. Ascending identifiers keep primary-key inserts local.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
