package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
)

type notificationRow struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	Kind          api.NotificationKind
	AppointmentID *uuid.UUID
	OutcomeID     *uuid.UUID
	ThreadID      *uuid.UUID
	CreatedAt     time.Time
	ReadAt        *time.Time
}

func (notificationRow) TableName() string { return "notifications" }

func (row notificationRow) toAPI() api.Notification {
	return api.Notification{
		ID:            row.ID,
		Kind:          row.Kind,
		AppointmentID: row.AppointmentID,
		OutcomeID:     row.OutcomeID,
		ThreadID:      row.ThreadID,
		CreatedAt:     row.CreatedAt,
		ReadAt:        row.ReadAt,
	}
}

func convertRows(rows []notificationRow) []api.Notification {
	notifications := make([]api.Notification, len(rows))
	for index, row := range rows {
		notifications[index] = row.toAPI()
	}
	return notifications
}

type inboxCursor struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// insertNotification returns false if the user already has an unread notification for row.ThreadID,
// or is deleted: staff can settle a payment after its patient has deleted the account.
func insertNotification(tx *database.Tx, row notificationRow) (bool, error) {
	result := tx.Exec(`
		INSERT INTO notifications (id, user_id, kind, appointment_id, outcome_id, thread_id, created_at)
		SELECT ?, id, ?, ?, ?, ?, ? FROM users WHERE id = ? AND deleted_at IS NULL
		ON CONFLICT DO NOTHING`,
		row.ID, row.Kind, row.AppointmentID, row.OutcomeID, row.ThreadID, row.CreatedAt, row.UserID)
	if result.Error != nil {
		return false, fmt.Errorf("insert %s notification: %w", row.Kind, result.Error)
	}
	return result.RowsAffected > 0, nil
}

func selectInbox(tx *database.Tx, userID uuid.UUID) *gorm.DB {
	return tx.Where("user_id = ?", userID).Order("created_at DESC, id DESC")
}

func selectUnread(tx *database.Tx, userID uuid.UUID) *gorm.DB {
	return tx.Model(&notificationRow{}).Where("user_id = ? AND read_at IS NULL", userID)
}

func listNotifications(tx *database.Tx, userID uuid.UUID, after *inboxCursor, limit int) ([]notificationRow, error) {
	query := selectInbox(tx, userID).Limit(limit)
	if after != nil {
		query = query.Where("(created_at, id) < (?, ?)", after.CreatedAt, after.ID)
	}
	var rows []notificationRow
	if err := query.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list notifications of user %s: %w", userID, err)
	}
	return rows, nil
}

func countUnread(tx *database.Tx, userID uuid.UUID) (int, error) {
	var unreadCount int64
	if err := selectUnread(tx, userID).Count(&unreadCount).Error; err != nil {
		return 0, fmt.Errorf("count unread notifications of user %s: %w", userID, err)
	}
	return int(unreadCount), nil
}

// ExportNotifications returns every notification of userID, newest first.
func ExportNotifications(tx *database.Tx, userID uuid.UUID) ([]api.Notification, error) {
	var rows []notificationRow
	if err := selectInbox(tx, userID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("export notifications of user %s: %w", userID, err)
	}
	return convertRows(rows), nil
}

// DeleteUserData deletes the inbox of userID. Push tokens are deleted with their sessions.
func DeleteUserData(tx *database.Tx, userID uuid.UUID) error {
	if err := tx.Delete(&notificationRow{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete notifications of user %s: %w", userID, err)
	}
	return nil
}

// DeleteThreadNotifications deletes the notifications that userIDs have about threadIDs.
func DeleteThreadNotifications(tx *database.Tx, userIDs, threadIDs []uuid.UUID) error {
	err := tx.Delete(&notificationRow{}, "user_id IN ? AND thread_id IN ?", userIDs, threadIDs).Error
	if err != nil {
		return fmt.Errorf("delete notifications of %d threads: %w", len(threadIDs), err)
	}
	return nil
}
