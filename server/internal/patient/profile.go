// Package patient owns the patient profile and the consent that comes with it.
package patient

import (
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/normalize"
)

const (
	// ConsentVersion identifies the consent text. After it changes, the next save asks again.
	ConsentVersion = "1"

	minAge = 18
	maxAge = 120
)

// Profile is a patient's decrypted profile.
type Profile struct {
	UserID   uuid.UUID
	FullName string
	// BirthDate is a calendar date, at midnight UTC.
	BirthDate      time.Time
	Sex            api.Sex
	Phone          string
	ConsentVersion string
	ConsentedAt    time.Time
}

// GetAge returns the completed years of age on Cairo's date at now.
func (p Profile) GetAge(now time.Time) int {
	year, month, day := now.In(clock.Cairo).Date()
	birthYear, birthMonth, birthDay := p.BirthDate.Date()
	if month < birthMonth || (month == birthMonth && day < birthDay) {
		return year - birthYear - 1
	}
	return year - birthYear
}

// ToAPI returns the profile as its owner sees it.
func (p Profile) ToAPI() api.PatientProfile {
	return api.PatientProfile{
		FullName:       p.FullName,
		BirthDate:      openapitypes.Date{Time: p.BirthDate},
		Sex:            p.Sex,
		Phone:          p.Phone,
		ConsentVersion: p.ConsentVersion,
		ConsentedAt:    p.ConsentedAt,
	}
}

// applyRequest returns the profile with the normalized values of request, or
// an error that names every invalid field.
func (p Profile) applyRequest(request api.PatientProfileRequest, now time.Time) (Profile, error) {
	fields := apperror.Fields{}

	p.FullName = normalize.Line(request.FullName)
	if p.FullName == "" {
		fields["full_name"] = api.FieldErrorCodeRequired
	} else if !strings.ContainsFunc(p.FullName, unicode.IsLetter) {
		fields["full_name"] = api.FieldErrorCodeInvalid
	}

	p.BirthDate, p.Sex = request.BirthDate.Time, request.Sex
	if age := p.GetAge(now); age < 0 || age > maxAge {
		fields["birth_date"] = api.FieldErrorCodeInvalid
	} else if age < minAge {
		fields["birth_date"] = api.FieldErrorCodeUnderage
	}

	var isPhoneValid bool
	if p.Phone, isPhoneValid = normalize.Phone(request.Phone); !isPhoneValid {
		fields["phone"] = api.FieldErrorCodeInvalidPhone
	}

	if p.ConsentVersion != ConsentVersion {
		if request.HasConsented == nil || !*request.HasConsented {
			fields["has_consented"] = api.FieldErrorCodeConsentRequired
		}
		p.ConsentVersion, p.ConsentedAt = ConsentVersion, now
	}
	return p, fields.Err()
}
