package doctor

import (
	"fmt"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
)

// Specialty is a row of specialties. Only migrations write that table.
type Specialty struct {
	ID          int
	Slug        string
	NameAr      string
	NameEn      string
	SearchWords string
}

// ToAPI returns the specialty without its search words.
func (s Specialty) ToAPI() api.Specialty {
	return api.Specialty{ID: s.ID, Slug: s.Slug, NameAr: s.NameAr, NameEn: s.NameEn}
}

// ListSpecialties returns every specialty in display order.
func ListSpecialties(tx *database.Tx) ([]Specialty, error) {
	var specialties []Specialty
	if err := tx.Order("id").Find(&specialties).Error; err != nil {
		return nil, fmt.Errorf("list specialties: %w", err)
	}
	return specialties, nil
}

// GetSpecialty returns the specialty, or not_found.
func GetSpecialty(tx *database.Tx, id int) (Specialty, error) {
	var specialty Specialty
	err := tx.Take(&specialty, "id = ?", id).Error
	if database.IsNotFound(err) {
		return Specialty{}, apperror.NotFound("specialty")
	}
	if err != nil {
		return Specialty{}, fmt.Errorf("get specialty %d: %w", id, err)
	}
	return specialty, nil
}
