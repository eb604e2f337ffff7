package chat

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
)

// readSequenceNumberSQL is the read position of the user @viewer in the current threads row.
const readSequenceNumberSQL = `CASE WHEN threads.patient_id = @viewer
	THEN threads.patient_read_sequence_number ELSE threads.doctor_read_sequence_number END`

// unreadCountSQL counts the messages of the current threads row that the user @viewer has not read.
const unreadCountSQL = `(
	SELECT count(*) FROM messages
	WHERE messages.thread_id = threads.id AND messages.sender_id <> @viewer
		AND messages.sequence_number > ` + readSequenceNumberSQL + `)`

// pair is the two participants of a thread.
type pair struct {
	PatientID uuid.UUID
	DoctorID  uuid.UUID
}

func (p pair) getOtherID(userID uuid.UUID) uuid.UUID {
	if userID == p.PatientID {
		return p.DoctorID
	}
	return p.PatientID
}

// threadRow is a thread with its state at the time of the query, as one participant sees it.
type threadRow struct {
	ID                        uuid.UUID
	Pair                      pair `gorm:"embedded"`
	LastSequenceNumber        int64
	PatientReadSequenceNumber int64
	DoctorReadSequenceNumber  int64
	LastActivityAt            time.Time

	IsDoctorVerified bool
	ClosedReason     *api.ThreadClosedReason
	ClosesAt         *time.Time
	UnreadCount      int
}

func (row threadRow) getReadSequenceNumber(userID uuid.UUID) int64 {
	if userID == row.Pair.PatientID {
		return row.PatientReadSequenceNumber
	}
	return row.DoctorReadSequenceNumber
}

type threadCursor struct {
	LastActivityAt time.Time
	ID             uuid.UUID
}

// createMissingThreads inserts a thread for each booked pair of userID that has none. It locks both
// users, so an account that is being deleted gets no new thread. With NOT EXISTS in place of IS NULL,
// PostgreSQL expects many missing threads and can scan all users.
func createMissingThreads(tx *database.Tx, userID uuid.UUID) error {
	err := tx.Exec(`
		INSERT INTO threads (patient_id, doctor_id, last_activity_at)
		SELECT pair.patient_id, pair.doctor_id, (
			SELECT max(created_at) FROM appointments
			WHERE patient_id = pair.patient_id AND doctor_id = pair.doctor_id)
		FROM (
			SELECT patient_id, doctor_id FROM booked_pairs WHERE patient_id = @user
			UNION ALL
			SELECT patient_id, doctor_id FROM booked_pairs WHERE doctor_id = @user) AS pair
		JOIN users AS patient ON patient.id = pair.patient_id AND patient.deleted_at IS NULL
		JOIN users AS doctor ON doctor.id = pair.doctor_id AND doctor.deleted_at IS NULL
		WHERE (SELECT id FROM threads WHERE patient_id = pair.patient_id AND doctor_id = pair.doctor_id) IS NULL
		ORDER BY pair.patient_id, pair.doctor_id
		FOR SHARE OF patient, doctor
		ON CONFLICT DO NOTHING`,
		map[string]any{"user": userID}).Error
	if err != nil {
		return fmt.Errorf("create threads of user %s: %w", userID, err)
	}
	return nil
}

// selectThreads starts a query on the threads of viewerID, joined with their state.
func selectThreads(tx *database.Tx, viewerID uuid.UUID) *gorm.DB {
	return tx.Table("threads, get_thread_state(threads.patient_id, threads.doctor_id, ?) AS state", tx.Now).
		Where("threads.patient_id = ? OR threads.doctor_id = ?", viewerID, viewerID)
}

// selectThreadRows adds the columns of threadRow to selectThreads.
func selectThreadRows(tx *database.Tx, viewerID uuid.UUID) *gorm.DB {
	return selectThreads(tx, viewerID).
		Select("threads.*, state.*, "+unreadCountSQL+" AS unread_count", map[string]any{"viewer": viewerID})
}

// getThread returns the thread of viewerID that matches condition. Someone else's thread is not found.
func getThread(tx *database.Tx, viewerID uuid.UUID, condition string, values ...any) (threadRow, error) {
	var row threadRow
	err := selectThreadRows(tx, viewerID).Where(condition, values...).Take(&row).Error
	switch {
	case database.IsNotFound(err):
		return threadRow{}, apperror.NotFound("thread")
	case err != nil:
		return threadRow{}, fmt.Errorf("get thread of user %s: %w", viewerID, err)
	case viewerID == row.Pair.DoctorID && !row.IsDoctorVerified:
		return threadRow{}, apperror.New(api.ErrorCodeDoctorNotVerified, "doctor %s is not verified", viewerID)
	}
	return row, nil
}

func getThreadByID(tx *database.Tx, viewerID, threadID uuid.UUID) (threadRow, error) {
	return getThread(tx, viewerID, "threads.id = ?", threadID)
}

func getThreadByParticipant(tx *database.Tx, viewerID, participantID uuid.UUID) (threadRow, error) {
	return getThread(tx, viewerID, "(threads.patient_id, threads.doctor_id) IN ((?, ?), (?, ?))",
		viewerID, participantID, participantID, viewerID)
}

// lockThread is getThreadByID after taking the row lock that orders the thread's messages.
func lockThread(tx *database.Tx, viewerID, threadID uuid.UUID) (threadRow, error) {
	err := tx.Exec("SELECT FROM threads WHERE id = ? AND ? IN (patient_id, doctor_id) FOR NO KEY UPDATE",
		threadID, viewerID).Error
	if err != nil {
		return threadRow{}, fmt.Errorf("lock thread %s: %w", threadID, err)
	}
	return getThreadByID(tx, viewerID, threadID)
}

// keepListedThreads drops closed threads without messages, and all threads of an unverified doctor.
func keepListedThreads(query *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return query.
		Where("threads.last_sequence_number > 0 OR state.closed_reason IS NULL").
		Where("threads.patient_id = ? OR state.is_doctor_verified", viewerID)
}

func listThreads(tx *database.Tx, viewerID uuid.UUID, after *threadCursor, limit int) ([]threadRow, error) {
	query := keepListedThreads(selectThreadRows(tx, viewerID), viewerID).
		Order("threads.last_activity_at DESC, threads.id DESC").Limit(limit)
	if after != nil {
		query = query.Where("(threads.last_activity_at, threads.id) < (?, ?)", after.LastActivityAt, after.ID)
	}
	var rows []threadRow
	if err := query.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list threads of user %s: %w", viewerID, err)
	}
	return rows, nil
}

func countUnreadMessages(tx *database.Tx, viewerID uuid.UUID) (int, error) {
	var unreadCount int
	err := keepListedThreads(selectThreads(tx, viewerID), viewerID).
		Where("threads.last_sequence_number > "+readSequenceNumberSQL, map[string]any{"viewer": viewerID}).
		Select("coalesce(sum("+unreadCountSQL+"), 0)::bigint", map[string]any{"viewer": viewerID}).
		Find(&unreadCount).Error
	if err != nil {
		return 0, fmt.Errorf("count unread messages of user %s: %w", viewerID, err)
	}
	return unreadCount, nil
}

// advanceReadPosition records that readerID has read the locked thread up to sequenceNumber.
func advanceReadPosition(tx *database.Tx, thread threadRow, readerID uuid.UUID, sequenceNumber int64) error {
	column := "doctor_read_sequence_number"
	if readerID == thread.Pair.PatientID {
		column = "patient_read_sequence_number"
	}
	if err := tx.Table("threads").Where("id = ?", thread.ID).Update(column, sequenceNumber).Error; err != nil {
		return fmt.Errorf("update %s of thread %s: %w", column, thread.ID, err)
	}
	err := tx.Model(&messageRow{}).
		Where("thread_id = ? AND sender_id <> ?", thread.ID, readerID).
		Where("sequence_number > ? AND sequence_number <= ?", thread.getReadSequenceNumber(readerID), sequenceNumber).
		Update("read_at", tx.Now).Error
	if err != nil {
		return fmt.Errorf("mark messages of thread %s as read: %w", thread.ID, err)
	}
	return nil
}

// lockUserThreads locks every thread of userID. Only ID and Pair are set in the result.
func lockUserThreads(tx *database.Tx, userID uuid.UUID) ([]threadRow, error) {
	var rows []threadRow
	err := tx.Table("threads").Select("id, patient_id, doctor_id").
		Where("patient_id = ? OR doctor_id = ?", userID, userID).
		Order("id").Clauses(database.ForUpdate).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("lock threads of user %s: %w", userID, err)
	}
	return rows, nil
}

// deleteThreads also deletes the threads' messages and viewers.
func deleteThreads(tx *database.Tx, threadIDs []uuid.UUID) error {
	if err := tx.Exec("DELETE FROM threads WHERE id IN ?", threadIDs).Error; err != nil {
		return fmt.Errorf("delete %d threads: %w", len(threadIDs), err)
	}
	return nil
}
