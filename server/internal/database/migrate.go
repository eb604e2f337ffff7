package database

import (
	"context"
	"database/sql"
	"embed"
	"fmt"
	"io/fs"
	"log/slog"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivermigrate"
)

// MigrationFiles holds the SQL migrations, in the directory "migrations".
//
//go:embed migrations/*.sql
var MigrationFiles embed.FS

// Migrate applies the pending migrations of the job queue and of the product.
func Migrate(ctx context.Context, pool *sql.DB) error {
	jobMigrator, err := rivermigrate.New(riverdatabasesql.New(pool), &rivermigrate.Config{
		Logger: slog.New(slog.DiscardHandler),
	})
	if err != nil {
		return fmt.Errorf("create job queue migrator: %w", err)
	}
	if _, err := jobMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply job queue migrations: %w", err)
	}

	provider, err := newMigrationProvider(pool)
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// HasPendingMigrations reports whether this binary has migrations that the database lacks.
func HasPendingMigrations(ctx context.Context, pool *sql.DB) (bool, error) {
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return false, err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return false, fmt.Errorf("read migration status: %w", err)
	}
	return hasPending, nil
}

func newMigrationProvider(pool *sql.DB) (*goose.Provider, error) {
	files, err := fs.Sub(MigrationFiles, "migrations")
	if err != nil {
		return nil, fmt.Errorf("open embedded migrations: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, files, goose.WithSessionLocker(locker))
	if err != nil {
		return nil, fmt.Errorf("load migrations: %w", err)
	}
	return provider, nil
}
