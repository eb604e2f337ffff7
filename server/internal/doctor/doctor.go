// Package doctor stores doctors, their credential drafts and the specialties.
// It authorizes nothing: the packages that serve these rows do.
package doctor

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"tammeni.app/server/internal/api"
)

// DefaultSlotMinutes is the slot length until the doctor chooses one.
const DefaultSlotMinutes = 30

// Doctor is a row of doctors. It exists from the first submission of credentials on.
type Doctor struct {
	UserID           uuid.UUID `gorm:"primaryKey"`
	FullNameAr       string
	FullNameEn       string
	Sex              api.Sex
	SpecialtyID      int
	SyndicateNo      string
	LicenseImagePath string
	PhotoPath        *string
	YearsExperience  int
	FeeEGP           int `gorm:"column:fee_egp"`
	BioAr            string
	BioEn            string
	Languages        pq.StringArray `gorm:"type:text[]"`
	SlotMinutes      int
	Status           api.DoctorStatus
	RejectReason     *string
	// IsRevoked is true when the rejection revoked an earlier verification.
	IsRevoked   bool
	SubmittedAt time.Time
	// SearchText is derived from the names by Save.
	SearchText string
}

// IsVerified reports whether the doctor may be listed, be booked and see patients.
func (d Doctor) IsVerified() bool {
	return d.Status == api.DoctorStatusVerified
}

// GetLanguages returns Languages in the API's type.
func (d Doctor) GetLanguages() []api.Language {
	languages := make([]api.Language, len(d.Languages))
	for index, language := range d.Languages {
		languages[index] = api.Language(language)
	}
	return languages
}

// ToAPI returns the doctor's public profile. specialty is the row of SpecialtyID.
func (d Doctor) ToAPI(specialty Specialty) api.Doctor {
	return api.Doctor{
		ID:              d.UserID,
		FullNameAr:      d.FullNameAr,
		FullNameEn:      d.FullNameEn,
		Sex:             d.Sex,
		Specialty:       specialty.ToAPI(),
		SyndicateNo:     d.SyndicateNo,
		PhotoPath:       d.PhotoPath,
		YearsExperience: d.YearsExperience,
		FeeEgp:          d.FeeEGP,
		BioAr:           d.BioAr,
		BioEn:           d.BioEn,
		Languages:       d.GetLanguages(),
		SlotMinutes:     d.SlotMinutes,
		IsVerified:      d.IsVerified(),
	}
}
