package chat

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
)

const attachmentPathConstraint = "messages_attachment_path_key"

var bodyColumn = encryption.Column{Table: "messages", Name: "body"}

type messageRow struct {
	ID              uuid.UUID
	ThreadID        uuid.UUID
	SequenceNumber  int64
	SenderID        uuid.UUID
	ClientMessageID string
	Body            encryption.Ciphertext
	AttachmentPath  *string
	SentAt          time.Time
	ReadAt          *time.Time
}

func (messageRow) TableName() string { return "messages" }

// messageCursor selects the messages after SequenceNumber if IsAscending, and else those before it.
type messageCursor struct {
	SequenceNumber int64
	IsAscending    bool
}

// appendMessageSQL takes the thread's next sequence number and inserts the message. The row lock of
// the update makes sequence numbers follow commit order. Its verb is the condition on the thread.
const appendMessageSQL = `
	WITH thread AS (
		UPDATE threads SET last_sequence_number = last_sequence_number + 1, last_activity_at = $1
		WHERE id = $2 AND $3 IN (patient_id, doctor_id) AND %s
		RETURNING patient_id, doctor_id, last_sequence_number
	), message AS (
		INSERT INTO messages (sent_at, thread_id, sender_id, id, client_message_id, body, attachment_path, sequence_number)
		SELECT $1, $2, $3, $4, $5, $6, $7, last_sequence_number FROM thread
	)
	SELECT patient_id, doctor_id, last_sequence_number FROM thread`

var (
	appendAlwaysSQL = fmt.Sprintf(appendMessageSQL, "true")

	// appendWithoutNotificationSQL stores nothing unless the thread is open and its recipient either
	// has it on screen or already has an unread notification for it.
	appendWithoutNotificationSQL = fmt.Sprintf(appendMessageSQL, `
		(SELECT closed_reason IS NULL FROM get_thread_state(patient_id, doctor_id, $1)) AND (
			EXISTS (SELECT FROM thread_viewers WHERE thread_id = $2 AND user_id <> $3 AND expires_at > $1)
			OR EXISTS (
				SELECT FROM notifications WHERE thread_id = $2 AND read_at IS NULL
					AND user_id = CASE WHEN patient_id = $3 THEN doctor_id ELSE patient_id END))`)
)

// appendMessage runs one of the append statements and sets row.SequenceNumber. The error satisfies
// database.IsNotFound if the thread does not meet the statement's condition.
func appendMessage(tx *database.Tx, statement string, row *messageRow) (pair, error) {
	var participants pair
	err := tx.Raw(statement, row.SentAt, row.ThreadID, row.SenderID, row.ID, row.ClientMessageID, row.Body, row.AttachmentPath).
		Row().Scan(&participants.PatientID, &participants.DoctorID, &row.SequenceNumber)
	if err != nil {
		return pair{}, fmt.Errorf("append message to thread %s: %w", row.ThreadID, err)
	}
	return participants, nil
}

// findSentMessage returns nil if senderID has stored no message under clientMessageID.
func findSentMessage(tx *database.Tx, senderID uuid.UUID, clientMessageID string) (*messageRow, error) {
	var row messageRow
	err := tx.Take(&row, "sender_id = ? AND client_message_id = ?", senderID, clientMessageID).Error
	if database.IsNotFound(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find message of sender %s: %w", senderID, err)
	}
	return &row, nil
}

// getMessageWithAttachment does not authorize: the caller checks access to the message's thread.
func getMessageWithAttachment(tx *database.Tx, messageID uuid.UUID) (messageRow, error) {
	var row messageRow
	err := tx.Take(&row, "id = ? AND attachment_path IS NOT NULL", messageID).Error
	if database.IsNotFound(err) {
		return messageRow{}, apperror.NotFound("attachment")
	}
	if err != nil {
		return messageRow{}, fmt.Errorf("get message %s: %w", messageID, err)
	}
	return row, nil
}

// listMessages stops at thread.LastSequenceNumber, so a page agrees with the thread that it is sent with.
func listMessages(tx *database.Tx, thread threadRow, cursor *messageCursor, limit int) ([]messageRow, error) {
	query := tx.Where("thread_id = ? AND sequence_number <= ?", thread.ID, thread.LastSequenceNumber).Limit(limit)
	switch {
	case cursor == nil:
		query = query.Order("sequence_number DESC")
	case cursor.IsAscending:
		query = query.Where("sequence_number > ?", cursor.SequenceNumber).Order("sequence_number")
	default:
		query = query.Where("sequence_number < ?", cursor.SequenceNumber).Order("sequence_number DESC")
	}
	var rows []messageRow
	if err := query.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list messages of thread %s: %w", thread.ID, err)
	}
	return rows, nil
}

// listLastMessages returns the newest message of each of threads that has one.
func listLastMessages(tx *database.Tx, threads []threadRow) ([]messageRow, error) {
	keys := make([][]any, len(threads))
	for index, thread := range threads {
		keys[index] = []any{thread.ID, thread.LastSequenceNumber}
	}
	var rows []messageRow
	if err := tx.Find(&rows, "(thread_id, sequence_number) IN ?", keys).Error; err != nil {
		return nil, fmt.Errorf("list last messages of %d threads: %w", len(threads), err)
	}
	return rows, nil
}

func listPatientMessages(tx *database.Tx, patientID uuid.UUID) ([]messageRow, error) {
	var rows []messageRow
	err := tx.Order("thread_id, sequence_number").
		Find(&rows, "thread_id IN (SELECT id FROM threads WHERE patient_id = ?)", patientID).Error
	if err != nil {
		return nil, fmt.Errorf("list messages of patient %s: %w", patientID, err)
	}
	return rows, nil
}

func listAttachmentPaths(tx *database.Tx, threadIDs []uuid.UUID) ([]string, error) {
	var paths []string
	err := tx.Model(&messageRow{}).Where("thread_id IN ? AND attachment_path IS NOT NULL", threadIDs).
		Pluck("attachment_path", &paths).Error
	if err != nil {
		return nil, fmt.Errorf("list attachments of %d threads: %w", len(threadIDs), err)
	}
	return paths, nil
}
