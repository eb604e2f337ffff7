package auth

import (
	"context"
	"encoding/hex"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
)

var appleGrantColumn = encryption.Column{Table: "users", Name: "apple_refresh_token"}

// appleGrant is what revoking a user's authorization needs.
type appleGrant struct {
	ClientID     string `json:"client_id"`
	RefreshToken string `json:"refresh_token"`
}

type revokeAppleGrantArgs struct {
	UserID uuid.UUID `json:"user_id"`
}

func (revokeAppleGrantArgs) Kind() string { return "revoke_apple_grant" }

// SignInWithApple verifies the token and its nonce, keeps a refresh token for
// the account's deletion, and starts a session.
func (s *Service) SignInWithApple(ctx context.Context, request api.AppleSignInRequest) (api.Session, error) {
	identity, err := s.providers.AppleVerifier.Verify(ctx, request.IDToken)
	if err != nil {
		return api.Session{}, err
	}
	if identity.Nonce != hex.EncodeToString(hashToken(request.Nonce)) {
		return api.Session{}, newInvalidTokenError("the nonce of id_token is not the SHA-256 of nonce")
	}
	grant, err := s.exchangeAppleCode(ctx, identity, request.AuthorizationCode)
	if err != nil {
		return api.Session{}, err
	}

	var result api.Session
	err = s.db.Transaction(ctx, func(tx *database.Tx) error {
		if result, err = signIn(tx, ProviderApple, identity.Subject, request.Locale); err != nil {
			return err
		}
		ciphertext, err := s.keyring.EncryptJSON(appleGrantColumn, result.User.ID, grant)
		if err != nil {
			return err
		}
		return updateAppleGrant(tx, result.User.ID, ciphertext)
	})
	return result, err
}

func (s *Service) exchangeAppleCode(ctx context.Context, identity Identity, code string) (appleGrant, error) {
	tokens, err := s.providers.AppleClient.exchangeCode(ctx, identity.ClientID, code)
	if errors.Is(err, errInvalidGrant) {
		return appleGrant{}, newInvalidTokenError("authorization_code is unknown, used or expired")
	}
	if err != nil {
		return appleGrant{}, newProviderUnavailableError(err)
	}
	codeOwner, err := s.providers.AppleVerifier.Verify(ctx, tokens.IDToken)
	if err != nil {
		return appleGrant{}, err
	}
	if codeOwner.Subject != identity.Subject {
		return appleGrant{}, newInvalidTokenError("authorization_code and id_token belong to different users")
	}
	return appleGrant{ClientID: identity.ClientID, RefreshToken: tokens.RefreshToken}, nil
}

// revokeAppleGrant runs as a job, so that an outage at Apple never blocks a deletion.
func (s *Service) revokeAppleGrant(ctx context.Context, args revokeAppleGrantArgs) error {
	tx := s.db.Autocommit(ctx)
	var ciphertext encryption.Ciphertext
	if err := tx.Raw("SELECT apple_refresh_token FROM users WHERE id = ?", args.UserID).Row().Scan(&ciphertext); err != nil {
		return fmt.Errorf("get Apple grant of user %s: %w", args.UserID, err)
	}
	if ciphertext == nil {
		return nil
	}
	var grant appleGrant
	if err := s.keyring.DecryptJSON(appleGrantColumn, args.UserID, ciphertext, &grant); err != nil {
		return err
	}
	if err := s.providers.AppleClient.revokeToken(ctx, grant.ClientID, grant.RefreshToken); err != nil {
		return err
	}
	return updateAppleGrant(tx, args.UserID, nil)
}

func updateAppleGrant(tx *database.Tx, userID uuid.UUID, ciphertext encryption.Ciphertext) error {
	if err := tx.Model(&User{ID: userID}).Update("apple_refresh_token", ciphertext).Error; err != nil {
		return fmt.Errorf("update Apple grant of user %s: %w", userID, err)
	}
	return nil
}
