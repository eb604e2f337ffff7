package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/realtime"
)

// Service signs users in and out and updates their accounts.
type Service struct {
	db        *database.DB
	keyring   *encryption.Keyring
	hub       *realtime.Hub
	providers Providers
}

// NewService returns a Service and registers its jobs with db.
func NewService(db *database.DB, keyring *encryption.Keyring, hub *realtime.Hub, providers Providers) *Service {
	service := &Service{db: db, keyring: keyring, hub: hub, providers: providers}
	database.RegisterWorker(db, service.revokeAppleGrant)
	db.RegisterPeriodicJob("delete_expired_sessions", time.Hour, service.deleteExpiredSessions)
	return service
}

// SignInWithGoogle verifies the token and starts a session.
func (s *Service) SignInWithGoogle(ctx context.Context, request api.GoogleSignInRequest) (api.Session, error) {
	identity, err := s.providers.GoogleVerifier.Verify(ctx, request.IDToken)
	if err != nil {
		return api.Session{}, err
	}
	var result api.Session
	err = s.db.Transaction(ctx, func(tx *database.Tx) error {
		result, err = signIn(tx, ProviderGoogle, identity.Subject, request.Locale)
		return err
	})
	return result, err
}

func signIn(tx *database.Tx, provider Provider, subject string, locale *api.Locale) (api.Session, error) {
	user, err := FindOrCreateUser(tx, provider, subject, locale)
	if err != nil {
		return api.Session{}, err
	}
	token, err := CreateSession(tx, user.ID)
	if err != nil {
		return api.Session{}, err
	}
	return api.Session{SessionToken: token, User: user.ToAPI()}, nil
}

// GetUser returns the user with userID.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return GetUser(s.db.Autocommit(ctx), userID)
}

// UpdateUser sets the role and the locale that update contains. It returns
// role_locked for a change of role after a profile or credentials were saved.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update api.UserUpdate) (User, error) {
	var user User
	err := s.db.Transaction(ctx, func(tx *database.Tx) error {
		var err error
		if user, err = getUserForUpdate(tx, userID); err != nil {
			return err
		}
		if update.Role != nil && *update.Role != user.Role {
			if user.IsRoleLocked {
				return apperror.New(api.ErrorCodeRoleLocked, "role is locked to %s", user.Role)
			}
			user.Role = *update.Role
		}
		if update.Locale != nil {
			user.Locale = *update.Locale
		}
		err = tx.Exec("UPDATE users SET role = nullif(?, ''), locale = ? WHERE id = ?", user.Role, user.Locale, userID).Error
		if err != nil {
			return fmt.Errorf("update user %s: %w", userID, err)
		}
		return nil
	})
	return user, err
}

// DeleteUserData reduces the user to a tombstone and ends all their sessions.
// After tx commits, their sockets close and their Apple grant is revoked.
func (s *Service) DeleteUserData(tx *database.Tx, userID uuid.UUID) error {
	var hasAppleGrant bool
	err := tx.Raw(`
		UPDATE users SET auth_id = NULL, is_staff = false, deleted_at = coalesce(deleted_at, ?)
		WHERE id = ? RETURNING apple_refresh_token IS NOT NULL`, tx.Now, userID).Row().Scan(&hasAppleGrant)
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	if hasAppleGrant {
		if err := tx.Enqueue(revokeAppleGrantArgs{UserID: userID}); err != nil {
			return err
		}
	}
	return s.endSessions(tx, "user_id = ?", userID)
}
