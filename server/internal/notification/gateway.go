package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/realtime"
)

// EventNew is the socket event that carries a notification to a registered device.
const EventNew = "notification:new"

// PushToken identifies the device of one session to a PushGateway.
type PushToken struct {
	SessionID uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID
	Token     string
}

// PushGateway delivers notifications to devices.
type PushGateway interface {
	// Register replaces the token of token.SessionID.
	Register(ctx context.Context, token PushToken) error
	// Unregister removes the token of sessionID, if it has one.
	Unregister(ctx context.Context, sessionID uuid.UUID) error
	// Send delivers payload to every registered device of userID. The caller retries on an error.
	// An offline device is not an error: it reads the inbox when it returns.
	Send(ctx context.Context, userID uuid.UUID, payload api.Notification) error
}

// SocketGateway is the PushGateway that delivers over the app's own socket.
type SocketGateway struct {
	db  *database.DB
	hub *realtime.Hub
}

// NewSocketGateway returns a gateway that keeps tokens in db and publishes through hub.
func NewSocketGateway(db *database.DB, hub *realtime.Hub) *SocketGateway {
	return &SocketGateway{db: db, hub: hub}
}

// Register implements PushGateway.
func (g *SocketGateway) Register(ctx context.Context, token PushToken) error {
	err := g.db.Autocommit(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&token).Error
	if err != nil {
		return fmt.Errorf("save push token of session %s: %w", token.SessionID, err)
	}
	return nil
}

// Unregister implements PushGateway.
func (g *SocketGateway) Unregister(ctx context.Context, sessionID uuid.UUID) error {
	err := g.db.Autocommit(ctx).Delete(&PushToken{}, "session_id = ?", sessionID).Error
	if err != nil {
		return fmt.Errorf("delete push token of session %s: %w", sessionID, err)
	}
	return nil
}

// Send implements PushGateway.
func (g *SocketGateway) Send(ctx context.Context, userID uuid.UUID, payload api.Notification) error {
	var sessionIDs []uuid.UUID
	err := g.db.Autocommit(ctx).Model(&PushToken{}).
		Where("user_id = ?", userID).Pluck("session_id", &sessionIDs).Error
	if err != nil {
		return fmt.Errorf("list push tokens of user %s: %w", userID, err)
	}
	if len(sessionIDs) > 0 {
		g.hub.Publish(realtime.ToSessions(sessionIDs...), EventNew, payload)
	}
	return nil
}
