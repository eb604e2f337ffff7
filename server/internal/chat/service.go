// Package chat stores and delivers the messages between a patient and a doctor.
//
// A pair has one thread, whose row is created when either of them first lists or opens it. Whether
// the thread is open is never stored: it follows from the pair's appointments.
package chat

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/notification"
	"tammeni.app/server/internal/patient"
	"tammeni.app/server/internal/realtime"
	"tammeni.app/server/internal/upload"
)

// Dependencies are what NewService needs.
type Dependencies struct {
	DB            *database.DB
	Hub           *realtime.Hub
	Keyring       *encryption.Keyring
	Notifications *notification.Service
	Patients      *patient.Service
	Uploads       *upload.Service
}

// Service owns the threads, messages and thread_viewers tables.
type Service struct {
	db            *database.DB
	hub           *realtime.Hub
	keyring       *encryption.Keyring
	notifications *notification.Service
	patients      *patient.Service
	uploads       *upload.Service
}

// NewService returns a Service and registers its periodic job.
func NewService(dependencies Dependencies) *Service {
	service := &Service{
		db:            dependencies.DB,
		hub:           dependencies.Hub,
		keyring:       dependencies.Keyring,
		notifications: dependencies.Notifications,
		patients:      dependencies.Patients,
		uploads:       dependencies.Uploads,
	}
	service.db.RegisterPeriodicJob("delete_expired_thread_viewers", time.Hour, service.deleteExpiredViewers)
	return service
}

// ListThreads returns a page of the threads of userID, most recently active first.
func (s *Service) ListThreads(ctx context.Context, userID uuid.UUID, cursor *string, limit int) (api.ThreadList, error) {
	after, err := database.DecodeCursor[threadCursor](cursor)
	if err != nil {
		return api.ThreadList{}, err
	}
	tx := s.db.Autocommit(ctx)
	if after == nil {
		if err := createMissingThreads(tx, userID); err != nil {
			return api.ThreadList{}, err
		}
	}
	rows, err := listThreads(tx, userID, after, limit+1)
	if err != nil {
		return api.ThreadList{}, err
	}
	page, nextCursor := database.Paginate(rows, limit, func(last threadRow) threadCursor {
		return threadCursor{LastActivityAt: last.LastActivityAt, ID: last.ID}
	})
	threads, err := s.describeThreads(tx, userID, page)
	if err != nil {
		return api.ThreadList{}, err
	}
	unreadCount, err := countUnreadMessages(tx, userID)
	if err != nil {
		return api.ThreadList{}, err
	}
	return api.ThreadList{Items: threads, NextCursor: nextCursor, UnreadCount: unreadCount}, nil
}

// OpenThread returns the thread between userID and participantID with its newest messages. It fails
// with booking_required if the two have neither a thread nor a booked appointment.
func (s *Service) OpenThread(ctx context.Context, userID, participantID uuid.UUID, limit int) (api.MessageList, error) {
	tx := s.db.Autocommit(ctx)
	thread, err := getThreadByParticipant(tx, userID, participantID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		if err := createMissingThreads(tx, userID); err != nil {
			return api.MessageList{}, err
		}
		thread, err = getThreadByParticipant(tx, userID, participantID)
	}
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return api.MessageList{}, apperror.New(api.ErrorCodeBookingRequired, "no booked appointment with participant_id %s", participantID)
	}
	if err != nil {
		return api.MessageList{}, err
	}
	return s.getMessagePage(tx, userID, thread, nil, limit)
}

// ListMessages returns a page of threadID for its participant userID: newest first, or oldest first
// from params.AfterSequenceNumber. A cursor continues in the direction of the page that returned it.
func (s *Service) ListMessages(ctx context.Context, userID, threadID uuid.UUID, params api.ListMessagesParams) (api.MessageList, error) {
	cursor, err := database.DecodeCursor[messageCursor](params.Cursor)
	if err != nil {
		return api.MessageList{}, err
	}
	if cursor == nil && params.AfterSequenceNumber != nil {
		cursor = &messageCursor{SequenceNumber: *params.AfterSequenceNumber, IsAscending: true}
	}
	tx := s.db.Autocommit(ctx)
	thread, err := getThreadByID(tx, userID, threadID)
	if err != nil {
		return api.MessageList{}, err
	}
	return s.getMessagePage(tx, userID, thread, cursor, database.GetPageSize(params.Limit))
}

func (s *Service) getMessagePage(tx *database.Tx, viewerID uuid.UUID, thread threadRow, cursor *messageCursor, limit int) (api.MessageList, error) {
	rows, err := listMessages(tx, thread, cursor, limit+1)
	if err != nil {
		return api.MessageList{}, err
	}
	page, nextCursor := database.Paginate(rows, limit, func(last messageRow) messageCursor {
		return messageCursor{SequenceNumber: last.SequenceNumber, IsAscending: cursor != nil && cursor.IsAscending}
	})
	messages, err := s.decryptMessages(page)
	if err != nil {
		return api.MessageList{}, err
	}
	threads, err := s.describeThreads(tx, viewerID, []threadRow{thread})
	if err != nil {
		return api.MessageList{}, err
	}
	return api.MessageList{Items: messages, NextCursor: nextCursor, Thread: threads[0]}, nil
}

// MarkRead records that readerID has read threadID up to sequenceNumber, and tells both participants.
// The read position never moves back and never passes the last message.
func (s *Service) MarkRead(ctx context.Context, readerID, threadID uuid.UUID, sequenceNumber int64) error {
	return s.db.Transaction(ctx, func(tx *database.Tx) error {
		thread, err := lockThread(tx, readerID, threadID)
		if err != nil {
			return err
		}
		sequenceNumber = min(sequenceNumber, thread.LastSequenceNumber)
		if sequenceNumber <= thread.getReadSequenceNumber(readerID) {
			return nil
		}
		if err := advanceReadPosition(tx, thread, readerID, sequenceNumber); err != nil {
			return err
		}
		s.hub.PublishAfterCommit(tx, realtime.ToUsers(thread.Pair.PatientID, thread.Pair.DoctorID), eventMessageRead,
			api.MessageReadEvent{ThreadID: threadID, ReaderID: readerID, SequenceNumber: sequenceNumber, ReadAt: tx.Now})
		return s.notifications.MarkThreadRead(tx, readerID, threadID)
	})
}

// ReadAttachment returns the JPEG of messageID to a participant of its thread.
func (s *Service) ReadAttachment(ctx context.Context, userID, messageID uuid.UUID) ([]byte, error) {
	tx := s.db.Autocommit(ctx)
	message, err := getMessageWithAttachment(tx, messageID)
	if err != nil {
		return nil, err
	}
	if _, err := getThreadByID(tx, userID, message.ThreadID); err != nil {
		return nil, err
	}
	return s.uploads.Read(ctx, *message.AttachmentPath)
}

// ExportMessages returns every message in the threads of patientID, in thread order.
func (s *Service) ExportMessages(tx *database.Tx, patientID uuid.UUID) ([]api.Message, error) {
	rows, err := listPatientMessages(tx, patientID)
	if err != nil {
		return nil, err
	}
	return s.decryptMessages(rows)
}

// DeleteUserData deletes every thread of userID, for both participants, with its messages,
// attachments and notifications. The caller holds the lock of the user's row.
func (s *Service) DeleteUserData(tx *database.Tx, userID uuid.UUID) error {
	threads, err := lockUserThreads(tx, userID)
	if err != nil || len(threads) == 0 {
		return err
	}
	var threadIDs, otherUserIDs []uuid.UUID
	for _, thread := range threads {
		threadIDs = append(threadIDs, thread.ID)
		otherUserIDs = append(otherUserIDs, thread.Pair.getOtherID(userID))
	}
	attachmentPaths, err := listAttachmentPaths(tx, threadIDs)
	if err != nil {
		return err
	}
	if err := s.uploads.Delete(tx, attachmentPaths...); err != nil {
		return err
	}
	if err := notification.DeleteThreadNotifications(tx, otherUserIDs, threadIDs); err != nil {
		return err
	}
	s.hub.PublishChange(tx, realtime.ToUsers(otherUserIDs...), api.ResourceThreads, api.ResourceNotifications)
	return deleteThreads(tx, threadIDs)
}
