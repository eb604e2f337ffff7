// Package careteam stores which doctors may read a patient's record.
package careteam

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
)

// Member is a row of care_team_grants. The doctor has access while RevokedAt is nil.
type Member struct {
	PatientID uuid.UUID `gorm:"primaryKey"`
	DoctorID  uuid.UUID `gorm:"primaryKey"`
	GrantedAt time.Time
	RevokedAt *time.Time
}

// TableName names the table for GORM.
func (Member) TableName() string {
	return "care_team_grants"
}

// Grant gives the doctor access, also after a revocation. Each new booking calls it.
func Grant(tx *database.Tx, patientID, doctorID uuid.UUID) error {
	err := tx.Exec(`
		INSERT INTO care_team_grants (patient_id, doctor_id, granted_at) VALUES (?, ?, ?)
		ON CONFLICT (patient_id, doctor_id) DO UPDATE SET granted_at = excluded.granted_at, revoked_at = NULL
		WHERE care_team_grants.revoked_at IS NOT NULL`, patientID, doctorID, tx.Now).Error
	if err != nil {
		return fmt.Errorf("grant access to doctor %s: %w", doctorID, err)
	}
	return nil
}

// End removes the doctor from the care team, so that the patient cannot restore
// the grant either. It applies when the pair has no upcoming, running or completed appointment.
func End(tx *database.Tx, patientID, doctorID uuid.UUID) error {
	if err := selectPair(tx, patientID, doctorID).Delete(&Member{}).Error; err != nil {
		return fmt.Errorf("end grant of doctor %s: %w", doctorID, err)
	}
	return nil
}

// Revoke suspends the doctor's access. It is idempotent, and returns not_found
// when the doctor is not on the care team.
func Revoke(tx *database.Tx, patientID, doctorID uuid.UUID) error {
	return updatePair(tx, patientID, doctorID, map[string]any{
		"revoked_at": gorm.Expr("coalesce(revoked_at, ?)", tx.Now),
	})
}

// Restore undoes Revoke. It is idempotent, and returns not_found when the doctor
// is not on the care team.
func Restore(tx *database.Tx, patientID, doctorID uuid.UUID) error {
	return updatePair(tx, patientID, doctorID, map[string]any{
		"granted_at": gorm.Expr("CASE WHEN revoked_at IS NULL THEN granted_at ELSE ? END", tx.Now),
		"revoked_at": nil,
	})
}

// HasAccess reports whether the doctor holds an active grant from the patient.
func HasAccess(tx *database.Tx, patientID, doctorID uuid.UUID) (bool, error) {
	var rowCount int64
	if err := selectPair(tx, patientID, doctorID).Where("revoked_at IS NULL").Count(&rowCount).Error; err != nil {
		return false, fmt.Errorf("check grant of doctor %s: %w", doctorID, err)
	}
	return rowCount > 0, nil
}

// ListMembers returns the active grants and then the revoked ones, each newest first.
func ListMembers(tx *database.Tx, patientID uuid.UUID) ([]Member, error) {
	var members []Member
	err := tx.Order("revoked_at IS NOT NULL, granted_at DESC, doctor_id").Find(&members, "patient_id = ?", patientID).Error
	if err != nil {
		return nil, fmt.Errorf("list care team of patient %s: %w", patientID, err)
	}
	return members, nil
}

// DeleteUserData removes every grant that the user gave or received.
func DeleteUserData(tx *database.Tx, userID uuid.UUID) error {
	if err := tx.Delete(&Member{}, "patient_id = ? OR doctor_id = ?", userID, userID).Error; err != nil {
		return fmt.Errorf("delete grants of user %s: %w", userID, err)
	}
	return nil
}

func selectPair(tx *database.Tx, patientID, doctorID uuid.UUID) *gorm.DB {
	return tx.Model(&Member{}).Where("patient_id = ? AND doctor_id = ?", patientID, doctorID)
}

func updatePair(tx *database.Tx, patientID, doctorID uuid.UUID, columns map[string]any) error {
	result := selectPair(tx, patientID, doctorID).Updates(columns)
	if result.Error != nil {
		return fmt.Errorf("update grant of doctor %s: %w", doctorID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NotFound("care team member")
	}
	return nil
}
