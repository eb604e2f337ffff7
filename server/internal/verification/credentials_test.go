package verification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/servertest"
)

func getCredentials(doctor *servertest.Client) api.Credentials {
	return servertest.Decode[api.Credentials](doctor.Get("/me/credentials"))
}

// buildReviewedEdits returns a change of each field that staff check against the license.
func buildReviewedEdits(doctor *servertest.Client) map[string]servertest.CredentialsEdit {
	return map[string]servertest.CredentialsEdit{
		"full_name_ar":       func(r *api.CredentialsRequest) { r.FullNameAr = "ليلى حسن" },
		"full_name_en":       func(r *api.CredentialsRequest) { r.FullNameEn = "Laila Hassan" },
		"specialty_id":       func(r *api.CredentialsRequest) { r.SpecialtyID = servertest.DermatologyID },
		"syndicate_no":       func(r *api.CredentialsRequest) { r.SyndicateNo = "4242" },
		"license_image_path": func(r *api.CredentialsRequest) { r.LicenseImagePath = doctor.UploadImage(api.UploadPurposeLicense) },
	}
}

func TestNewDoctorHasEmptyDraft(t *testing.T) {
	t.Parallel()
	doctor := servertest.New(t).NewUser(auth.RoleDoctor)

	assert.Equal(t, api.Credentials{Status: api.DoctorStatusDraft, SlotMinutes: 30}, getCredentials(doctor))
}

func TestIncompleteDraftIsSaved(t *testing.T) {
	t.Parallel()
	doctor := servertest.New(t).NewUser(auth.RoleDoctor)

	doctor.Put("/me/credentials/draft", api.CredentialsDraft{FullNameAr: new("ليلى"), YearsExperience: new(0)}).RequireStatus(http.StatusOK)

	expected := api.Credentials{Status: api.DoctorStatusDraft, SlotMinutes: 30, FullNameAr: new("ليلى"), YearsExperience: new(0)}
	assert.Equal(t, expected, getCredentials(doctor))
}

func TestDraftLocksRole(t *testing.T) {
	t.Parallel()
	doctor := servertest.New(t).NewUser(auth.RoleDoctor)

	doctor.Put("/me/credentials/draft", api.CredentialsDraft{}).RequireStatus(http.StatusOK)

	doctor.Patch("/me", api.UserUpdate{Role: new(auth.RolePatient)}).RequireError(http.StatusConflict, api.ErrorCodeRoleLocked)
}

func TestDraftIsRefusedDuringReview(t *testing.T) {
	t.Parallel()
	doctor := servertest.New(t).NewPendingDoctor()

	doctor.Put("/me/credentials/draft", api.CredentialsDraft{}).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
}

func TestDraftOfRejectedDoctorLeavesReviewedValues(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor, staff := s.NewPendingDoctor(), s.NewStaff()
	rejected := servertest.Decode[api.StaffDoctor](reject(staff, doctor))

	doctor.Put("/me/credentials/draft", api.CredentialsDraft{FullNameEn: new("L")}).RequireStatus(http.StatusOK)

	assert.Equal(t, rejected, servertest.Decode[api.StaffDoctor](staff.Get(buildStaffPath(doctor))))
}

func TestSubmissionReplacesDraftAndStartsReview(t *testing.T) {
	t.Parallel()
	doctor := servertest.New(t).NewUser(auth.RoleDoctor)
	doctor.Put("/me/credentials/draft", api.CredentialsDraft{FullNameEn: new("L")}).RequireStatus(http.StatusOK)

	saved := servertest.Decode[api.Credentials](doctor.Put("/me/credentials", doctor.NewCredentialsRequest()))

	assert.Equal(t, api.DoctorStatusPendingReview, saved.Status)
	assert.Equal(t, new("Laila Mansour"), saved.FullNameEn)
}

func TestTypedCredentialsAreNormalized(t *testing.T) {
	t.Parallel()
	saved := getCredentials(servertest.New(t).NewPendingDoctor(func(r *api.CredentialsRequest) {
		r.FullNameAr, r.FullNameEn = " د/ دينا  منصور\u200f", "Dr. Drew\x00 Mansour"
		r.SyndicateNo = "\u200e١٢٣ ۴۵6"
		r.Languages = []api.Language{api.LanguageAr, api.LanguageAr}
	}))

	assert.Equal(t, "دينا منصور", *saved.FullNameAr)
	assert.Equal(t, "Drew Mansour", *saved.FullNameEn)
	assert.Equal(t, "123456", *saved.SyndicateNo)
	assert.Equal(t, []api.Language{api.LanguageAr}, *saved.Languages)
}

func TestTitlesBeforeANameAreDropped(t *testing.T) {
	t.Parallel()
	doctor := servertest.New(t).NewUser(auth.RoleDoctor)

	for typed, expected := range map[string]string{
		"دكتور/ دينا":       "دينا",
		"الدكتورة/ منى":     "منى",
		"ا.د. أحمد":         "أحمد",
		"دكتوره دينا":       "دينا",
		"أ.د/ أدهم":         "أدهم",
		"أستاذ دكتور أحمد":  "أحمد",
		`د\ داليا`:          "داليا",
		"Prof. Dr. Dr Drew": "Drew",
	} {
		saved := servertest.Decode[api.Credentials](doctor.Put("/me/credentials/draft", api.CredentialsDraft{FullNameAr: &typed}))

		assert.Equal(t, expected, *saved.FullNameAr, typed)
	}
}

func TestNameWithoutALetterIsRefused(t *testing.T) {
	t.Parallel()
	doctor := servertest.New(t).NewUser(auth.RoleDoctor)
	request := doctor.NewCredentialsRequest(func(r *api.CredentialsRequest) { r.FullNameEn = "123 😀" })

	doctor.Put("/me/credentials", request).RequireFieldError("full_name_en", api.FieldErrorCodeInvalid)
}

func TestInvalidCredentialsAreRefusedAtTheirField(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor := s.NewUser(auth.RoleDoctor)
	foreignLicense := s.NewUser(auth.RoleDoctor).UploadImage(api.UploadPurposeLicense)

	for _, testCase := range []struct {
		name, field string
		expected    api.FieldErrorCode
		edit        servertest.CredentialsEdit
	}{
		{"blank name", "full_name_ar", api.FieldErrorCodeRequired, func(r *api.CredentialsRequest) { r.FullNameAr = " \u200f " }},
		{"blank bio", "bio_en", api.FieldErrorCodeRequired, func(r *api.CredentialsRequest) { r.BioEn = "\n" }},
		{"nine digits", "syndicate_no", api.FieldErrorCodeInvalid, func(r *api.CredentialsRequest) { r.SyndicateNo = "123456789" }},
		{"letter in number", "syndicate_no", api.FieldErrorCodeInvalid, func(r *api.CredentialsRequest) { r.SyndicateNo = "12a" }},
		{"unknown specialty", "specialty_id", api.FieldErrorCodeInvalid, func(r *api.CredentialsRequest) { r.SpecialtyID = 999 }},
		{"zero fee", "fee_egp", api.FieldErrorCodeTooSmall, func(r *api.CredentialsRequest) { r.FeeEgp = 0 }},
		{"no license", "license_image_path", api.FieldErrorCodeRequired, func(r *api.CredentialsRequest) { r.LicenseImagePath = "" }},
		{"foreign license", "license_image_path", api.FieldErrorCodeInvalidImage, func(r *api.CredentialsRequest) { r.LicenseImagePath = foreignLicense }},
		{"license as photo", "photo_path", api.FieldErrorCodeInvalidImage, func(r *api.CredentialsRequest) { r.PhotoPath = &r.LicenseImagePath }},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			doctor.WithT(t).Put("/me/credentials", doctor.NewCredentialsRequest(testCase.edit)).RequireFieldError(testCase.field, testCase.expected)
		})
	}
}

func TestProfileChangeAppliesAtOnceDespiteAppointments(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	visit := s.NewVisit(api.AppointmentStatusConfirmed)
	photoPath := visit.Doctor.UploadImage(api.UploadPurposeDoctorPhoto)

	visit.Doctor.UpdateCredentials(func(r *api.CredentialsRequest) {
		r.FeeEgp, r.BioEn, r.Languages, r.PhotoPath = 500, "New bio.", []api.Language{api.LanguageFr}, &photoPath
	}).RequireStatus(http.StatusOK)

	profile := servertest.Decode[api.Doctor](visit.Patient.Get(buildPublicPath(visit.Doctor)))
	assert.Equal(t, 500, profile.FeeEgp)
	assert.Equal(t, "New bio.", profile.BioEn)
	assert.Equal(t, []api.Language{api.LanguageFr}, profile.Languages)
	assert.Equal(t, &photoPath, profile.PhotoPath)
}

func TestReviewedChangeReturnsDoctorToReview(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor, staff := s.NewPendingDoctor(), s.NewStaff()

	for field, edit := range buildReviewedEdits(doctor) {
		staff.ApproveDoctor(doctor).RequireStatus(http.StatusOK)
		saved := servertest.Decode[api.Credentials](doctor.UpdateCredentials(edit))
		require.Equal(t, api.DoctorStatusPendingReview, saved.Status, field)
	}
}

func TestReviewedChangeIsRefusedWithUpcomingAppointment(t *testing.T) {
	t.Parallel()
	doctor := servertest.New(t).NewVisit(api.AppointmentStatusPendingPayment).Doctor

	for field, edit := range buildReviewedEdits(doctor) {
		assert.Equal(t, api.ErrorCodeHasUpcomingAppointments, doctor.UpdateCredentials(edit).GetError().Code, field)
	}
}

func TestCredentialsReportAvailability(t *testing.T) {
	t.Parallel()

	assert.True(t, getCredentials(servertest.New(t).NewBookableDoctor()).HasAvailability)
}

func TestCredentialsReportUpcomingAppointments(t *testing.T) {
	t.Parallel()

	assert.True(t, getCredentials(servertest.New(t).NewVisit(api.AppointmentStatusConfirmed).Doctor).HasUpcomingAppointments)
}
