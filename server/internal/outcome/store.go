package outcome

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
)

type outcomeRow struct {
	ID                uuid.UUID
	AppointmentID     uuid.UUID
	PatientID         uuid.UUID
	DoctorID          uuid.UUID
	Content           encryption.Ciphertext
	Status            api.OutcomeStatus
	CorrectsOutcomeID *uuid.UUID
	UpdatedAt         time.Time `gorm:"autoUpdateTime:false"`
	SignedAt          *time.Time

	// selectOutcomes joins these two in.
	VisitStartsAt         time.Time  `gorm:"->"`
	SupersededByOutcomeID *uuid.UUID `gorm:"->"`
}

func (outcomeRow) TableName() string { return "outcomes" }

func (r outcomeRow) isSigned() bool { return r.Status == api.OutcomeStatusSigned }

type recordSortKey struct {
	SignedAt time.Time `json:"signed_at"`
	ID       uuid.UUID `json:"id"`
}

// CountSigned returns the number of signed outcomes that the user wrote or received.
func CountSigned(tx *database.Tx, userID uuid.UUID) (int, error) {
	var rowCount int64
	if err := selectForUser(tx, userID, api.OutcomeStatusSigned).Count(&rowCount).Error; err != nil {
		return 0, fmt.Errorf("count signed outcomes of user %s: %w", userID, err)
	}
	return int(rowCount), nil
}

// DeleteUserData removes the drafts by or about the user. Signed outcomes are retained.
func DeleteUserData(tx *database.Tx, userID uuid.UUID) error {
	if err := selectForUser(tx, userID, api.OutcomeStatusDraft).Delete(&outcomeRow{}).Error; err != nil {
		return fmt.Errorf("delete outcome drafts of user %s: %w", userID, err)
	}
	return nil
}

func selectForUser(tx *database.Tx, userID uuid.UUID, status api.OutcomeStatus) *gorm.DB {
	return tx.Model(&outcomeRow{}).Where("(patient_id = ? OR doctor_id = ?) AND status = ?", userID, userID, status)
}

// selectOutcomes orders a draft first and signed outcomes newest first.
func selectOutcomes(tx *database.Tx) *gorm.DB {
	return tx.Model(&outcomeRow{}).
		Select("outcomes.*, appointments.starts_at AS visit_starts_at, corrections.id AS superseded_by_outcome_id").
		Joins("JOIN appointments ON appointments.id = outcomes.appointment_id").
		Joins("LEFT JOIN outcomes AS corrections ON corrections.corrects_outcome_id = outcomes.id AND corrections.status = 'signed'").
		Order("outcomes.signed_at DESC, outcomes.id DESC")
}

func getRow(tx *database.Tx, id uuid.UUID) (outcomeRow, error) {
	var row outcomeRow
	err := selectOutcomes(tx).Take(&row, "outcomes.id = ?", id).Error
	if database.IsNotFound(err) {
		return outcomeRow{}, apperror.NotFound("outcome")
	}
	if err != nil {
		return outcomeRow{}, fmt.Errorf("get outcome %s: %w", id, err)
	}
	return row, nil
}

func listAppointmentRows(tx *database.Tx, appointmentID uuid.UUID) ([]outcomeRow, error) {
	var rows []outcomeRow
	if err := selectOutcomes(tx).Find(&rows, "outcomes.appointment_id = ?", appointmentID).Error; err != nil {
		return nil, fmt.Errorf("list outcomes of appointment %s: %w", appointmentID, err)
	}
	return rows, nil
}

// listSignedRows returns up to rowCount of the patient's signed outcomes that sort
// after the key after. A rowCount of -1 returns all.
func listSignedRows(tx *database.Tx, patientID uuid.UUID, after *recordSortKey, rowCount int) ([]outcomeRow, error) {
	query := selectOutcomes(tx).Where("outcomes.patient_id = ? AND outcomes.status = 'signed'", patientID)
	if after != nil {
		query = query.Where("(outcomes.signed_at, outcomes.id) < (?, ?)", after.SignedAt, after.ID)
	}
	var rows []outcomeRow
	if err := query.Limit(rowCount).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list outcomes of patient %s: %w", patientID, err)
	}
	return rows, nil
}
