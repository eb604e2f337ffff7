package patient

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
)

// Service reads and writes patient profiles. Its callers authorize each read.
type Service struct {
	db      *database.DB
	keyring *encryption.Keyring
}

// NewService returns a Service.
func NewService(db *database.DB, keyring *encryption.Keyring) *Service {
	return &Service{db: db, keyring: keyring}
}

// Save creates or replaces the user's profile and locks their role to patient.
// The first save needs consent, whose version and time later saves keep.
func (s *Service) Save(ctx context.Context, userID uuid.UUID, request api.PatientProfileRequest) (Profile, error) {
	var profile Profile
	err := s.db.Transaction(ctx, func(tx *database.Tx) error {
		// The profile's lock precedes the user's, as in the account's deletion.
		if err := s.Lock(tx, userID); err != nil && !apperror.HasCode(err, api.ErrorCodeProfileRequired) {
			return err
		}
		if err := auth.LockRole(tx, userID, auth.RolePatient); err != nil {
			return err
		}
		current, err := s.Get(tx, userID)
		if err != nil && !apperror.HasCode(err, api.ErrorCodeProfileRequired) {
			return err
		}
		current.UserID = userID
		if profile, err = current.applyRequest(request, tx.Now); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(new(s.encryptProfile(profile))).Error; err != nil {
			return fmt.Errorf("save profile of patient %s: %w", userID, err)
		}
		return nil
	})
	return profile, err
}

// Get returns the user's profile, or profile_required if there is none.
func (s *Service) Get(tx *database.Tx, userID uuid.UUID) (Profile, error) {
	var row profileRow
	err := tx.Take(&row, "user_id = ?", userID).Error
	if database.IsNotFound(err) {
		return Profile{}, newProfileRequiredError()
	}
	if err != nil {
		return Profile{}, fmt.Errorf("get profile of patient %s: %w", userID, err)
	}
	return s.decryptProfile(row)
}

// GetMany returns profiles by user id. A deleted patient has no entry.
func (s *Service) GetMany(tx *database.Tx, userIDs []uuid.UUID) (map[uuid.UUID]Profile, error) {
	profiles := make(map[uuid.UUID]Profile, len(userIDs))
	if len(userIDs) == 0 {
		return profiles, nil
	}
	var rows []profileRow
	if err := tx.Find(&rows, "user_id IN ?", userIDs).Error; err != nil {
		return nil, fmt.Errorf("get %d patient profiles: %w", len(userIDs), err)
	}
	for _, row := range rows {
		profile, err := s.decryptProfile(row)
		if err != nil {
			return nil, err
		}
		profiles[row.UserID] = profile
	}
	return profiles, nil
}

// Lock locks the user's profile until tx ends. It returns profile_required if there is none.
func (s *Service) Lock(tx *database.Tx, userID uuid.UUID) error {
	result := tx.Exec("SELECT FROM patient_profiles WHERE user_id = ? FOR NO KEY UPDATE", userID)
	if result.Error != nil {
		return fmt.Errorf("lock profile of patient %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return newProfileRequiredError()
	}
	return nil
}

// DeleteUserData deletes the user's profile, if there is one.
func (s *Service) DeleteUserData(tx *database.Tx, userID uuid.UUID) error {
	if err := tx.Delete(&profileRow{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete profile of patient %s: %w", userID, err)
	}
	return nil
}

func newProfileRequiredError() error {
	return apperror.New(api.ErrorCodeProfileRequired, "the patient has no profile")
}
