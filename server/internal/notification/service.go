// Package notification stores each user's inbox and delivers its entries through a PushGateway.
package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/realtime"
)

// Input describes a notification. It has no text, so a notification cannot carry health data.
type Input struct {
	UserID        uuid.UUID
	Kind          api.NotificationKind
	AppointmentID *uuid.UUID
	OutcomeID     *uuid.UUID
	ThreadID      *uuid.UUID
}

type sendPushArgs struct {
	NotificationID uuid.UUID `json:"notification_id"`
}

func (sendPushArgs) Kind() string { return "send_push" }

// Service owns the notifications table.
type Service struct {
	db      *database.DB
	hub     *realtime.Hub
	gateway PushGateway
}

// NewService returns a Service and registers its push worker with db.
func NewService(db *database.DB, hub *realtime.Hub, gateway PushGateway) *Service {
	service := &Service{db: db, hub: hub, gateway: gateway}
	database.RegisterWorker(db, service.sendPush)
	return service
}

// Notify stores a notification and enqueues its push in tx. The gateway is called after the commit,
// so it cannot block or fail the caller. Notify does nothing for a deleted user, or while the user
// has an unread notification for input.ThreadID.
func (s *Service) Notify(tx *database.Tx, input Input) error {
	row := notificationRow{
		ID:            database.NewID(),
		UserID:        input.UserID,
		Kind:          input.Kind,
		AppointmentID: input.AppointmentID,
		OutcomeID:     input.OutcomeID,
		ThreadID:      input.ThreadID,
		CreatedAt:     tx.Now,
	}
	isInserted, err := insertNotification(tx, row)
	if err != nil || !isInserted {
		return err
	}
	s.publishInboxChange(tx, input.UserID)
	return tx.Enqueue(sendPushArgs{NotificationID: row.ID})
}

// sendPush is the job that Notify enqueues. River retries it with backoff while it returns an error.
func (s *Service) sendPush(ctx context.Context, args sendPushArgs) error {
	var row notificationRow
	err := s.db.Autocommit(ctx).Take(&row, "id = ?", args.NotificationID).Error
	if database.IsNotFound(err) {
		// The account or the thread was deleted after the job was enqueued.
		return nil
	}
	if err != nil {
		return fmt.Errorf("get notification %s: %w", args.NotificationID, err)
	}
	return s.gateway.Send(ctx, row.UserID, row.toAPI())
}

// List returns a page of the inbox of userID, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, cursor *string, limit int) (api.NotificationList, error) {
	after, err := database.DecodeCursor[inboxCursor](cursor)
	if err != nil {
		return api.NotificationList{}, err
	}
	tx := s.db.Autocommit(ctx)
	rows, err := listNotifications(tx, userID, after, limit+1)
	if err != nil {
		return api.NotificationList{}, err
	}
	unreadCount, err := countUnread(tx, userID)
	if err != nil {
		return api.NotificationList{}, err
	}
	page, nextCursor := database.Paginate(rows, limit, func(last notificationRow) inboxCursor {
		return inboxCursor{CreatedAt: last.CreatedAt, ID: last.ID}
	})
	return api.NotificationList{Items: convertRows(page), NextCursor: nextCursor, UnreadCount: unreadCount}, nil
}

// MarkRead marks the notifications with the given ids as read, or all of them if ids is nil.
// It ignores ids that do not belong to userID.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, ids *[]uuid.UUID) error {
	return s.db.Transaction(ctx, func(tx *database.Tx) error {
		query := selectUnread(tx, userID)
		if ids != nil {
			query = query.Where("id IN ?", *ids)
		}
		return s.setReadTime(tx, userID, query)
	})
}

// MarkThreadRead marks the notification that userID has about threadID as read, if there is one.
func (s *Service) MarkThreadRead(tx *database.Tx, userID, threadID uuid.UUID) error {
	return s.setReadTime(tx, userID, selectUnread(tx, userID).Where("thread_id = ?", threadID))
}

func (s *Service) setReadTime(tx *database.Tx, userID uuid.UUID, unread *gorm.DB) error {
	result := unread.Update("read_at", tx.Now)
	if result.Error != nil {
		return fmt.Errorf("mark notifications of user %s as read: %w", userID, result.Error)
	}
	if result.RowsAffected > 0 {
		s.publishInboxChange(tx, userID)
	}
	return nil
}

// publishInboxChange updates the unread count on every device, also those without a push token.
func (s *Service) publishInboxChange(tx *database.Tx, userID uuid.UUID) {
	s.hub.PublishChange(tx, realtime.ToUsers(userID), api.ResourceNotifications)
}
