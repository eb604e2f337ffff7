package main

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"

	"tammeni.app/server/internal/audit"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
)

const (
	actionGrantStaff  audit.Action = "staff.grant"
	actionRevokeStaff audit.Action = "staff.revoke"
)

func migrate(ctx context.Context, environment map[string]string) error {
	db, err := openDatabase(ctx, environment)
	if err != nil {
		return err
	}
	defer db.Close()

	if err := database.Migrate(ctx, db.Pool()); err != nil {
		return err
	}
	fmt.Println("The database is up to date.")
	return nil
}

func setStaff(ctx context.Context, environment map[string]string, encodedUserID string, isStaff bool) error {
	userID, err := uuid.Parse(encodedUserID)
	if err != nil {
		return fmt.Errorf("user id %q is not a UUID", encodedUserID)
	}
	db, err := openDatabase(ctx, environment)
	if err != nil {
		return err
	}
	defer db.Close()

	action := actionRevokeStaff
	if isStaff {
		action = actionGrantStaff
	}
	err = db.Transaction(ctx, func(tx *database.Tx) error {
		if err := auth.SetStaff(tx, userID, isStaff); err != nil {
			return err
		}
		return audit.Record(tx, audit.Entry{Action: action, SubjectID: userID})
	})
	if err != nil {
		return fmt.Errorf("user %s: %w", userID, err)
	}
	fmt.Printf("User %s now has is_staff = %t.\n", userID, isStaff)
	return nil
}

func rotateKeys(ctx context.Context, environment map[string]string) error {
	encryptionConfig, err := config.Load[config.Encryption](environment)
	if err != nil {
		return err
	}
	db, err := openDatabase(ctx, environment)
	if err != nil {
		return err
	}
	defer db.Close()

	keyring, err := encryption.OpenKeyring(ctx, db, encryptionConfig.ListMasterKeys())
	if err != nil {
		return err
	}
	keyID, err := keyring.Rotate(ctx)
	if err != nil {
		return err
	}
	fmt.Printf("Added data key %d. MASTER_KEY now wraps every data key; restart the servers without PREVIOUS_MASTER_KEY.\n", keyID)
	return nil
}

func openDatabase(ctx context.Context, environment map[string]string) (*database.DB, error) {
	databaseConfig, err := config.Load[config.Database](environment)
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, database.Options{
		URL: databaseConfig.URL, PoolSize: databaseConfig.PoolSize, Clock: clock.System{}, Logger: slog.Default(),
	})
}
