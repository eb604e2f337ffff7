// Package audit keeps the append-only log of staff decisions and record reads.
package audit

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/database"
)

// Action names what was done, as "<resource>.<verb>". Each feature declares its own.
type Action string

// Entry is one audited action. It holds identifiers only.
type Entry struct {
	// ActorID is the acting user, or uuid.Nil for an operator's command.
	ActorID uuid.UUID
	Action  Action
	// SubjectID identifies the row that the action was about.
	SubjectID uuid.UUID
}

// Record appends entry in tx, so the entry exists exactly if the action commits.
func Record(tx *database.Tx, entry Entry) error {
	actorID := uuid.NullUUID{UUID: entry.ActorID, Valid: entry.ActorID != uuid.Nil}
	err := tx.Exec("INSERT INTO audit_entries (actor_id, action, subject_id, created_at) VALUES (?, ?, ?, ?)",
		actorID, entry.Action, entry.SubjectID, tx.Now).Error
	if err != nil {
		return fmt.Errorf("record audit entry %s: %w", entry.Action, err)
	}
	return nil
}

// GetLatestTimes returns, by actor id, when each actor last did action to subjectID.
func GetLatestTimes(tx *database.Tx, action Action, subjectID uuid.UUID) (map[uuid.UUID]time.Time, error) {
	var rows []struct {
		ActorID  uuid.UUID
		LatestAt time.Time
	}
	err := tx.Table("audit_entries").
		Select("actor_id, max(created_at) AS latest_at").
		Where("subject_id = ? AND action = ? AND actor_id IS NOT NULL", subjectID, action).
		Group("actor_id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("get latest times of %s: %w", action, err)
	}
	latestTimes := make(map[uuid.UUID]time.Time, len(rows))
	for _, row := range rows {
		latestTimes[row.ActorID] = row.LatestAt
	}
	return latestTimes, nil
}
