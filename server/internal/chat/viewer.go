package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/realtime"
)

// viewerLeaseDuration is how long one thread:join counts as having the thread on screen. It bounds
// the time in which a phone that lost its network without closing its socket is not notified.
const viewerLeaseDuration = 45 * time.Second

type threadViewer struct {
	SocketID  string `gorm:"primaryKey"`
	ThreadID  uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// JoinThread records that client has threadID on screen, in place of any other thread. It returns
// the thread's last sequence number, from which the client learns whether it missed a message.
func (s *Service) JoinThread(ctx context.Context, client realtime.Client, threadID uuid.UUID) (int64, error) {
	tx := s.db.Autocommit(ctx)
	thread, err := getThreadByID(tx, client.UserID, threadID)
	if err != nil {
		return 0, err
	}
	viewer := threadViewer{
		SocketID:  client.SocketID,
		ThreadID:  threadID,
		UserID:    client.UserID,
		ExpiresAt: tx.Now.Add(viewerLeaseDuration),
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&viewer).Error; err != nil {
		return 0, fmt.Errorf("save viewer of thread %s: %w", threadID, err)
	}
	return thread.LastSequenceNumber, nil
}

// LeaveThread reverses JoinThread. It does nothing if client has since joined another thread.
func (s *Service) LeaveThread(ctx context.Context, client realtime.Client, threadID uuid.UUID) error {
	return deleteViewers(s.db.Autocommit(ctx), "socket_id = ? AND thread_id = ?", client.SocketID, threadID)
}

func (s *Service) deleteSocketViewer(ctx context.Context, client realtime.Client) {
	// If this fails, the lease still expires.
	_ = deleteViewers(s.db.Autocommit(ctx), "socket_id = ?", client.SocketID)
}

// deleteExpiredViewers removes the rows of sockets whose server stopped before they disconnected.
func (s *Service) deleteExpiredViewers(ctx context.Context) error {
	tx := s.db.Autocommit(ctx)
	return deleteViewers(tx, "expires_at <= ?", tx.Now)
}

func deleteViewers(tx *database.Tx, condition string, values ...any) error {
	if err := tx.Where(condition, values...).Delete(&threadViewer{}).Error; err != nil {
		return fmt.Errorf("delete thread viewers where %s: %w", condition, err)
	}
	return nil
}

func isViewingThread(tx *database.Tx, userID, threadID uuid.UUID) (bool, error) {
	var viewerCount int64
	err := tx.Model(&threadViewer{}).
		Where("thread_id = ? AND user_id = ? AND expires_at > ?", threadID, userID, tx.Now).
		Count(&viewerCount).Error
	if err != nil {
		return false, fmt.Errorf("count viewers of thread %s: %w", threadID, err)
	}
	return viewerCount > 0, nil
}
