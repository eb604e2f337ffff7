package patient_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/patient"
	"tammeni.app/server/internal/servertest"
)

const profilePath = "/me/patient-profile"

func newRequestWith(field string, value any) map[string]any {
	request := map[string]any{
		"full_name": "Salma Hassan", "birth_date": "1990-05-20", "sex": "female", "phone": "01012345678", "has_consented": true,
	}
	request[field] = value
	return request
}

func TestProfileIsNotFoundBeforeItIsSaved(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RolePatient)

	user.Get(profilePath).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSaveNormalizesTypedText(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RolePatient)
	request := servertest.NewProfileRequest()
	request.FullName, request.Phone = "\u200f سلمى   حسن ", "٠١٠ ١٢٣٤ ٥٦٧٨"

	user.Put(profilePath, request).RequireStatus(http.StatusOK)

	profile := servertest.Decode[api.PatientProfile](user.Get(profilePath))
	assert.Equal(t, "سلمى حسن", profile.FullName)
	assert.Equal(t, "+201012345678", profile.Phone)
}

func TestSaveRefusesInvalidField(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RolePatient)

	for name, test := range map[string]struct {
		field        string
		value        any
		expectedCode api.FieldErrorCode
	}{
		"blank name":           {"full_name", " \u200e ", api.FieldErrorCodeRequired},
		"name without letters": {"full_name", "123", api.FieldErrorCodeInvalid},
		"long name":            {"full_name", strings.Repeat("س", 101), api.FieldErrorCodeTooLong},
		"18 tomorrow":          {"birth_date", "2009-03-08", api.FieldErrorCodeUnderage},
		"future birth date":    {"birth_date", "2027-03-08", api.FieldErrorCodeInvalid},
		"implausible age":      {"birth_date", "1800-01-01", api.FieldErrorCodeInvalid},
		"nonexistent date":     {"birth_date", "1990-02-30", api.FieldErrorCodeInvalid},
		"unknown sex":          {"sex", "other", api.FieldErrorCodeInvalid},
		"unassigned prefix":    {"phone", "01312345678", api.FieldErrorCodeInvalidPhone},
		"no consent":           {"has_consented", false, api.FieldErrorCodeConsentRequired},
	} {
		t.Run(name, func(t *testing.T) {
			user.WithT(t).Put(profilePath, newRequestWith(test.field, test.value)).RequireFieldError(test.field, test.expectedCode)
		})
	}
}

func TestEighteenthBirthdayStartsAtMidnightInCairo(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.Clock.Set(time.Date(2027, time.March, 7, 22, 0, 0, 0, time.UTC))

	s.NewUser(auth.RolePatient).Put(profilePath, newRequestWith("birth_date", "2009-03-08")).RequireStatus(http.StatusOK)
}

func TestRefusedSaveDoesNotLockTheRole(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RolePatient)

	user.Put(profilePath, newRequestWith("phone", "1")).RequireStatus(http.StatusBadRequest)

	assert.False(t, servertest.Decode[api.User](user.Get("/me")).HasProfile)
}

func TestEditKeepsTheOriginalConsent(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewPatient()
	s.Clock.Advance(time.Hour)
	request := servertest.NewProfileRequest()
	request.FullName, request.HasConsented = "Salma Adel", nil

	user.Put(profilePath, request).RequireStatus(http.StatusOK)

	profile := servertest.Decode[api.PatientProfile](user.Get(profilePath))
	assert.Equal(t, "Salma Adel", profile.FullName)
	assert.Equal(t, patient.ConsentVersion, profile.ConsentVersion)
	assert.True(t, servertest.InitialTime.Equal(profile.ConsentedAt))
}

func TestDoctorCannotSaveAPatientProfile(t *testing.T) {
	t.Parallel()
	doctor := servertest.New(t).NewUser(auth.RoleDoctor)

	doctor.Put(profilePath, servertest.NewProfileRequest()).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestProfileIsEncryptedAtRest(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.NewPatient()

	var storedBytes []byte
	require.NoError(t, s.Autocommit().Raw("SELECT full_name || birth_date || sex || phone FROM patient_profiles").Row().Scan(&storedBytes))

	for _, plaintext := range []string{"Salma Hassan", "1990-05-20", "female", "1012345678"} {
		assert.NotContains(t, string(storedBytes), plaintext)
	}
}

func TestLockRequiresAProfile(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	require.NoError(t, s.Services.Patients.Lock(s.Autocommit(), s.NewPatient().UserID))
	err := s.Services.Patients.Lock(s.Autocommit(), s.NewUser(auth.RolePatient).UserID)

	assert.True(t, apperror.HasCode(err, api.ErrorCodeProfileRequired))
}
