package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/realtime"
)

const (
	// SessionIdleTimeout is how long a session lasts without use.
	SessionIdleTimeout = 30 * 24 * time.Hour
	// lastUseResolution is how often a session's use is written, so that most requests write nothing.
	lastUseResolution = time.Hour
)

type session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	TokenHash  []byte
	CreatedAt  time.Time
	LastUsedAt time.Time
}

// CreateSession starts a session of userID and returns its token, of which
// only the hash is stored.
func CreateSession(tx *database.Tx, userID uuid.UUID) (string, error) {
	token := rand.Text()
	row := session{ID: database.NewID(), UserID: userID, TokenHash: hashToken(token), CreatedAt: tx.Now, LastUsedAt: tx.Now}
	if err := tx.Create(&row).Error; err != nil {
		return "", fmt.Errorf("create session of user %s: %w", userID, err)
	}
	return token, nil
}

// Authenticate returns the caller that token belongs to, or unauthenticated.
func Authenticate(tx *database.Tx, token string) (Principal, error) {
	if token == "" {
		return Principal{}, newUnauthenticatedError()
	}
	var principal Principal
	var lastUsedAt time.Time
	err := tx.Raw(`
		SELECT sessions.id, sessions.last_used_at, users.id, coalesce(users.role, ''), users.is_staff, users.locale
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.token_hash = ?`, hashToken(token)).
		Row().Scan(&principal.SessionID, &lastUsedAt, &principal.UserID, &principal.Role, &principal.IsStaff, &principal.Locale)
	if database.IsNotFound(err) {
		return Principal{}, newUnauthenticatedError()
	}
	if err != nil {
		return Principal{}, fmt.Errorf("find session: %w", err)
	}

	idleDuration := tx.Now.Sub(lastUsedAt)
	if idleDuration >= SessionIdleTimeout {
		return Principal{}, newUnauthenticatedError()
	}
	if idleDuration >= lastUseResolution {
		if err := tx.Model(&session{ID: principal.SessionID}).Update("last_used_at", tx.Now).Error; err != nil {
			return Principal{}, fmt.Errorf("record use of session %s: %w", principal.SessionID, err)
		}
	}
	return principal, nil
}

// SignOut ends the session and disconnects its sockets on every node.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	return s.endSessions(s.db.Autocommit(ctx), "id = ?", sessionID)
}

func (s *Service) deleteExpiredSessions(ctx context.Context) error {
	tx := s.db.Autocommit(ctx)
	return s.endSessions(tx, "last_used_at <= ?", tx.Now.Add(-SessionIdleTimeout))
}

// endSessions deletes the sessions that match condition, a constant with one placeholder.
func (s *Service) endSessions(tx *database.Tx, condition string, argument any) error {
	var sessionIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM sessions WHERE "+condition+" RETURNING id", argument).Find(&sessionIDs).Error; err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	s.hub.DisconnectAfterCommit(tx, realtime.ToSessions(sessionIDs...))
	return nil
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
