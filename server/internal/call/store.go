package call

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
)

type connectionState string

const (
	// stateJoined lasts from the join request until the device's first update.
	stateJoined  connectionState = "joined"
	stateEntered connectionState = "entered"
	stateLeft    connectionState = "left"
)

// connection is the device through which a participant is in a call.
type connection struct {
	UserID        uuid.UUID `gorm:"primaryKey"`
	AppointmentID uuid.UUID `gorm:"primaryKey"`
	ConnectionID  uuid.UUID
	State         connectionState
	Version       int
	IsMuted       bool
	IsAudioOnly   bool
	VideoState    api.CallVideoState
	LastSeenAt    time.Time
}

func (connection) TableName() string {
	return "call_connections"
}

func (c connection) getPresence(now time.Time) api.CallPresence {
	switch {
	case c.State == stateLeft:
		return api.CallPresenceLeft
	case c.State == stateEntered && now.Before(c.LastSeenAt.Add(presenceTimeout)):
		return api.CallPresencePresent
	default:
		return api.CallPresenceAbsent
	}
}

func (c connection) toAPI(callChannel string, now time.Time) api.CallParticipant {
	return api.CallParticipant{
		CallChannel:  callChannel,
		ConnectionID: c.ConnectionID,
		Version:      c.Version,
		Presence:     c.getPresence(now),
		MediaState: api.CallMediaState{
			IsMuted:     c.IsMuted,
			IsAudioOnly: c.IsAudioOnly,
			VideoState:  c.VideoState,
		},
	}
}

// findConnection returns nil if the user has never joined the appointment's call.
func findConnection(tx *database.Tx, appointmentID, userID uuid.UUID) (*connection, error) {
	var row connection
	err := tx.Where("appointment_id = ? AND user_id = ?", appointmentID, userID).Take(&row).Error
	if database.IsNotFound(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find call connection: %w", err)
	}
	return &row, nil
}

// replaceConnection makes connectionID the user's device in the appointment's call.
func replaceConnection(tx *database.Tx, appointmentID, userID, connectionID uuid.UUID) error {
	err := tx.Exec(`
		INSERT INTO call_connections (appointment_id, user_id, connection_id, state, last_seen_at)
		VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (user_id, appointment_id) DO UPDATE
		SET connection_id = excluded.connection_id, state = excluded.state,
			last_seen_at = excluded.last_seen_at, version = call_connections.version + 1`,
		appointmentID, userID, connectionID, stateJoined, tx.Now).Error
	if err != nil {
		return fmt.Errorf("replace call connection: %w", err)
	}
	return nil
}

// updateConnection stores the state and media of row and returns its next version. It fails
// with call_replaced if another device has joined since row was read.
func updateConnection(tx *database.Tx, row connection) (connection, error) {
	result := tx.Model(&row).Clauses(clause.Returning{}).
		Where("connection_id = ?", row.ConnectionID).
		Updates(map[string]any{
			"state":         row.State,
			"is_muted":      row.IsMuted,
			"is_audio_only": row.IsAudioOnly,
			"video_state":   row.VideoState,
			"last_seen_at":  tx.Now,
			"version":       gorm.Expr("version + 1"),
		})
	if result.Error != nil {
		return connection{}, fmt.Errorf("update call connection: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return connection{}, errReplaced
	}
	return row, nil
}

func deleteConnectionsSeenBefore(tx *database.Tx, cutoff time.Time) error {
	if err := tx.Where("last_seen_at < ?", cutoff).Delete(&connection{}).Error; err != nil {
		return fmt.Errorf("delete old call connections: %w", err)
	}
	return nil
}

// DeleteUserData removes the user's call connections.
func DeleteUserData(tx *database.Tx, userID uuid.UUID) error {
	if err := tx.Where("user_id = ?", userID).Delete(&connection{}).Error; err != nil {
		return fmt.Errorf("delete call connections: %w", err)
	}
	return nil
}
