package chat

import (
	"context"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/normalize"
	"tammeni.app/server/internal/notification"
	"tammeni.app/server/internal/realtime"
	"tammeni.app/server/internal/upload"
)

// maxBodyLength is in Unicode code points, which is also what the app counts.
const maxBodyLength = 2000

// SendMessage stores a message from sender and publishes it to both participants after the commit.
// A repeated client_message_id returns the message that was stored first and publishes nothing.
func (s *Service) SendMessage(ctx context.Context, sender realtime.Client, request api.MessageSendRequest) (api.Message, error) {
	body, err := validateSendRequest(request)
	if err != nil {
		return api.Message{}, err
	}
	row := messageRow{
		ID:              database.NewID(),
		ThreadID:        request.ThreadID,
		SenderID:        sender.UserID,
		ClientMessageID: request.ClientMessageID,
		AttachmentPath:  request.AttachmentPath,
		SentAt:          s.db.Now(),
	}
	row.Body = s.keyring.EncryptString(bodyColumn, row.ID, body)

	participants, err := s.storeMessage(ctx, &row)
	if err != nil {
		return s.resolveRefusedSend(ctx, row, err)
	}
	message := row.toAPI(body)
	s.hub.Publish(realtime.ToUsers(participants.PatientID, participants.DoctorID), eventMessageNew, message)
	return message, nil
}

// validateSendRequest returns the normalized body.
func validateSendRequest(request api.MessageSendRequest) (string, error) {
	var body string
	if request.Body != nil {
		body = normalize.Multiline(*request.Body)
	}
	switch length := utf8.RuneCountInString(body); {
	case length == 0 && request.AttachmentPath == nil:
		return "", apperror.New(api.ErrorCodeMessageEmpty, "message has neither body nor attachment_path")
	case length > maxBodyLength:
		return "", apperror.New(api.ErrorCodeMessageTooLong, "body has %d code points, the limit is %d", length, maxBodyLength)
	case strings.ContainsRune(request.ClientMessageID, 0):
		return "", apperror.Invalid("client_message_id", api.FieldErrorCodeInvalid)
	}
	return body, nil
}

// storeMessage sets row.SequenceNumber. Most messages are text for a recipient who needs no
// notification, and take one statement. When that statement stores nothing, a transaction checks each
// rule, and either names the one that failed or stores the message with its side effects.
func (s *Service) storeMessage(ctx context.Context, row *messageRow) (pair, error) {
	if row.AttachmentPath == nil {
		participants, err := appendMessage(s.db.Autocommit(ctx), appendWithoutNotificationSQL, row)
		if !database.IsNotFound(err) {
			return participants, err
		}
	}

	var participants pair
	err := s.db.Transaction(ctx, func(tx *database.Tx) error {
		thread, err := lockThread(tx, row.SenderID, row.ThreadID)
		if err != nil {
			return err
		}
		if err := checkThreadOpen(thread); err != nil {
			return err
		}
		if err := s.claimAttachment(tx, *row); err != nil {
			return err
		}
		if participants, err = appendMessage(tx, appendAlwaysSQL, row); err != nil {
			return err
		}
		return s.notifyIfAway(tx, participants.getOtherID(row.SenderID), row.ThreadID)
	})
	return participants, err
}

// resolveRefusedSend returns the stored message if row repeats one, and otherwise the refusal. A
// repeat can fail on its client_message_id, on its attachment, or because the thread has since closed.
func (s *Service) resolveRefusedSend(ctx context.Context, row messageRow, refusal error) (api.Message, error) {
	original, err := findSentMessage(s.db.Autocommit(ctx), row.SenderID, row.ClientMessageID)
	switch {
	case err != nil:
		return api.Message{}, err
	case original == nil && database.IsConstraintViolation(refusal, attachmentPathConstraint):
		return api.Message{}, apperror.New(api.ErrorCodeInvalidAttachment, "attachment_path belongs to another message")
	case original == nil:
		return api.Message{}, refusal
	case original.ThreadID != row.ThreadID:
		return api.Message{}, apperror.New(api.ErrorCodeIdempotencyKeyReused, "client_message_id was used in another thread")
	}
	return s.decryptMessage(*original)
}

func checkThreadOpen(thread threadRow) error {
	switch {
	case thread.ClosedReason == nil:
		return nil
	case *thread.ClosedReason == api.ThreadClosedReasonNoBooking:
		return apperror.New(api.ErrorCodeBookingRequired, "participants of thread %s have no booked appointment", thread.ID)
	default:
		return apperror.New(api.ErrorCodeThreadClosed, "thread %s is closed: %s", thread.ID, *thread.ClosedReason)
	}
}

func (s *Service) claimAttachment(tx *database.Tx, row messageRow) error {
	if row.AttachmentPath == nil {
		return nil
	}
	err := s.uploads.Claim(tx, upload.Claim{
		Path:    *row.AttachmentPath,
		OwnerID: row.SenderID,
		Purpose: api.UploadPurposeMessageAttachment,
		Field:   "attachment_path",
	})
	if apperror.HasCode(err, api.ErrorCodeInvalidRequest) {
		return apperror.New(api.ErrorCodeInvalidAttachment, "attachment_path is not a message attachment of the sender")
	}
	return err
}

func (s *Service) notifyIfAway(tx *database.Tx, recipientID, threadID uuid.UUID) error {
	isViewing, err := isViewingThread(tx, recipientID, threadID)
	if err != nil || isViewing {
		return err
	}
	return s.notifications.Notify(tx, notification.Input{
		UserID:   recipientID,
		Kind:     api.NotificationKindMessageReceived,
		ThreadID: &threadID,
	})
}
