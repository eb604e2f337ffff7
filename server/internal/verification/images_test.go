package verification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/servertest"
	"tammeni.app/server/internal/upload"
)

func replacePhoto(doctor *servertest.Client) {
	doctor.UpdateCredentials(func(r *api.CredentialsRequest) {
		r.PhotoPath = new(doctor.UploadImage(api.UploadPurposeDoctorPhoto))
	}).RequireStatus(http.StatusOK)
}

func TestLicenseIsReadableByItsDoctorAndStaffOnly(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor := s.NewVerifiedDoctor()
	path := buildPublicPath(doctor) + "/license"

	doctor.Get(path).RequireStatus(http.StatusOK)
	s.NewStaff().Get(path).RequireStatus(http.StatusOK)
	s.NewPatient().Get(path).RequireStatus(http.StatusNotFound)
	s.NewVerifiedDoctor().Get(path).RequireStatus(http.StatusNotFound)
}

func TestPhotoReachesPatientsOnlyAfterApproval(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor, patient := s.NewPendingDoctor(), s.NewPatient()
	replacePhoto(doctor)
	path := buildPublicPath(doctor) + "/photo"
	patient.Get(path).RequireStatus(http.StatusNotFound)

	s.NewStaff().ApproveDoctor(doctor).RequireStatus(http.StatusOK)

	patient.Get(path).RequireStatus(http.StatusOK)
}

func TestDraftImageOutlivesUnclaimedUploads(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor := s.NewUser(auth.RoleDoctor)
	draft := api.CredentialsDraft{LicenseImagePath: new(doctor.UploadImage(api.UploadPurposeLicense))}
	doctor.Put("/me/credentials/draft", draft).RequireStatus(http.StatusOK)

	s.Clock.Advance(2 * upload.UnclaimedLifetime)
	s.RunPeriodicJobs()
	s.WaitForJobs()

	doctor.Get(buildPublicPath(doctor) + "/license").RequireStatus(http.StatusOK)
}

func TestReplacedImageIsDeleted(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor := s.NewVerifiedDoctor()

	replacePhoto(doctor)
	replacePhoto(doctor)

	assert.Equal(t, 2, s.CountRows("uploads"), "the license and the second photo")
}
