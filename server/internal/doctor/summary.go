package doctor

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
)

// Summary is a row of the doctor_summaries view. A list query joins the view on
// doctor_user_id, selects doctor_summaries.* and embeds Summary in its row type.
type Summary struct {
	DoctorUserID          uuid.UUID
	DoctorFullNameAr      string
	DoctorFullNameEn      string
	DoctorSex             api.Sex
	DoctorYearsExperience int
	DoctorFeeEGP          int `gorm:"column:doctor_fee_egp"`
	DoctorPhotoPath       *string
	DoctorIsVerified      bool
	SpecialtyID           int
	SpecialtySlug         string
	SpecialtyNameAr       string
	SpecialtyNameEn       string
}

// SummaryColumns are the view's columns in the order of ListScanTargets.
const SummaryColumns = `doctor_user_id, doctor_full_name_ar, doctor_full_name_en, doctor_sex,
	doctor_years_experience, doctor_fee_egp, doctor_photo_path, doctor_is_verified,
	specialty_id, specialty_slug, specialty_name_ar, specialty_name_en`

// ListScanTargets returns the fields for database.CollectRows.
func (s *Summary) ListScanTargets() []any {
	return []any{
		&s.DoctorUserID, &s.DoctorFullNameAr, &s.DoctorFullNameEn, &s.DoctorSex,
		&s.DoctorYearsExperience, &s.DoctorFeeEGP, &s.DoctorPhotoPath, &s.DoctorIsVerified,
		&s.SpecialtyID, &s.SpecialtySlug, &s.SpecialtyNameAr, &s.SpecialtyNameEn,
	}
}

// ToAPI returns the summary in the API's type.
func (s Summary) ToAPI() api.DoctorSummary {
	return api.DoctorSummary{
		ID:              s.DoctorUserID,
		FullNameAr:      s.DoctorFullNameAr,
		FullNameEn:      s.DoctorFullNameEn,
		Sex:             s.DoctorSex,
		YearsExperience: s.DoctorYearsExperience,
		FeeEgp:          s.DoctorFeeEGP,
		PhotoPath:       s.DoctorPhotoPath,
		IsVerified:      s.DoctorIsVerified,
		Specialty: api.Specialty{
			ID:     s.SpecialtyID,
			Slug:   s.SpecialtySlug,
			NameAr: s.SpecialtyNameAr,
			NameEn: s.SpecialtyNameEn,
		},
	}
}

// GetSummaries returns the summaries of the doctors among userIDs, in any status, by id.
func GetSummaries(tx *database.Tx, userIDs []uuid.UUID) (map[uuid.UUID]api.DoctorSummary, error) {
	var rows []Summary
	err := tx.Raw("SELECT * FROM doctor_summaries WHERE doctor_user_id = ANY(?)", pq.Array(userIDs)).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("get doctor summaries: %w", err)
	}
	summaries := make(map[uuid.UUID]api.DoctorSummary, len(rows))
	for _, row := range rows {
		summaries[row.DoctorUserID] = row.ToAPI()
	}
	return summaries, nil
}
