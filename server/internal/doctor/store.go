package doctor

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
)

// Get returns the doctor in any status, or not_found before the first submission.
func Get(tx *database.Tx, userID uuid.UUID) (Doctor, error) {
	return takeDoctor(tx.DB, userID)
}

// Lock is Get with a row lock until tx ends. A transaction takes it before any
// other lock, and takes several in the order of their ids.
func Lock(tx *database.Tx, userID uuid.UUID) (Doctor, error) {
	return takeDoctor(tx.Clauses(database.ForNoKeyUpdate), userID)
}

// RequireVerified returns the doctor, or doctor_not_verified unless the status is verified.
func RequireVerified(tx *database.Tx, userID uuid.UUID) (Doctor, error) {
	doctor, err := Get(tx, userID)
	if err != nil && !apperror.HasCode(err, api.ErrorCodeNotFound) {
		return Doctor{}, err
	}
	if !doctor.IsVerified() {
		return Doctor{}, apperror.New(api.ErrorCodeDoctorNotVerified, "doctor %s is not verified", userID)
	}
	return doctor, nil
}

// Save inserts or replaces the row. The caller holds the doctor's lock, or the
// user's lock when no row exists yet.
func Save(tx *database.Tx, doctor Doctor) error {
	doctor.SearchText = BuildSearchText(doctor.FullNameAr, doctor.FullNameEn)
	err := tx.Save(&doctor).Error
	if database.IsConstraintViolation(err, "doctors_verified_syndicate_no") {
		return apperror.New(api.ErrorCodeSyndicateNumberTaken, "another verified doctor has the syndicate_no of doctor %s", doctor.UserID)
	}
	if err != nil {
		return fmt.Errorf("save doctor %s: %w", doctor.UserID, err)
	}
	return nil
}

// SetSlotMinutes changes the slot length. The caller holds the doctor's lock.
func SetSlotMinutes(tx *database.Tx, userID uuid.UUID, slotMinutes int) error {
	if err := tx.Model(&Doctor{UserID: userID}).Update("slot_minutes", slotMinutes).Error; err != nil {
		return fmt.Errorf("set slot_minutes of doctor %s: %w", userID, err)
	}
	return nil
}

// DeleteUserData removes the user's draft and erases the personal columns of
// their doctor row, which stays because appointments and outcomes reference it.
func DeleteUserData(tx *database.Tx, userID uuid.UUID) error {
	if err := DeleteDraft(tx, userID); err != nil {
		return err
	}
	doctor, err := Lock(tx, userID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return Save(tx, Doctor{
		UserID:      userID,
		Sex:         doctor.Sex,
		SpecialtyID: doctor.SpecialtyID,
		Languages:   pq.StringArray{},
		SlotMinutes: DefaultSlotMinutes,
		Status:      api.DoctorStatusDraft,
	})
}

func takeDoctor(query *gorm.DB, userID uuid.UUID) (Doctor, error) {
	var doctor Doctor
	err := query.Take(&doctor, "user_id = ?", userID).Error
	if database.IsNotFound(err) {
		return Doctor{}, apperror.NotFound("doctor")
	}
	if err != nil {
		return Doctor{}, fmt.Errorf("get doctor %s: %w", userID, err)
	}
	return doctor, nil
}
