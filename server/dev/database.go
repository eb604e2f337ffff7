package main

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"

	"tammeni.app/server/internal/database"
)

const (
	maintenanceDatabase    = "postgres"
	undefinedDatabaseState = "3D000"
)

// prepareDatabase creates the database if it is missing, claims it and migrates it.
func prepareDatabase(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	pool := stdlib.OpenDB(*connectionConfig)
	defer pool.Close()

	err = pool.PingContext(ctx)
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	switch {
	case isPostgresError && postgresError.Code == undefinedDatabaseState:
		if err := createDatabase(ctx, connectionConfig); err != nil {
			return err
		}
	case isPostgresError:
		return fmt.Errorf("PostgreSQL refused the connection, check DATABASE_URL: %w", postgresError)
	case err != nil:
		return fmt.Errorf("cannot reach PostgreSQL at %s:%d: start it, or set DATABASE_URL", connectionConfig.Host, connectionConfig.Port)
	}

	if err := claimDatabase(ctx, pool, connectionConfig.Database); err != nil {
		return err
	}
	return database.Migrate(ctx, pool)
}

func createDatabase(ctx context.Context, connectionConfig *pgx.ConnConfig) error {
	maintenanceConfig := connectionConfig.Copy()
	maintenanceConfig.Database = maintenanceDatabase
	pool := stdlib.OpenDB(*maintenanceConfig)
	defer pool.Close()

	if _, err := pool.ExecContext(ctx, "CREATE DATABASE "+pgx.Identifier{connectionConfig.Database}.Sanitize()); err != nil {
		return fmt.Errorf("create database %q: %w", connectionConfig.Database, err)
	}
	return nil
}

// claimDatabase marks the database as the dev server's. It refuses one with
// other users, because the dev routes sign in as anyone.
func claimDatabase(ctx context.Context, pool *sql.DB, name string) error {
	var isClaimed, hasUsersTable, hasUsers bool
	err := pool.QueryRowContext(ctx, "SELECT to_regclass('dev_server_marker') IS NOT NULL, to_regclass('users') IS NOT NULL").
		Scan(&isClaimed, &hasUsersTable)
	if err == nil && hasUsersTable {
		err = pool.QueryRowContext(ctx, "SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers)
	}
	switch {
	case err != nil:
		return fmt.Errorf("inspect database %q: %w", name, err)
	case isClaimed:
		return nil
	case hasUsers:
		return fmt.Errorf("database %q has users that the dev server did not create: set DATABASE_URL to another database", name)
	}
	if _, err := pool.ExecContext(ctx, "CREATE TABLE dev_server_marker ()"); err != nil {
		return fmt.Errorf("mark database %q: %w", name, err)
	}
	return nil
}
