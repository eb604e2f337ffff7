package upload_test

import (
	"bytes"
	"image/jpeg"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/servertest"
	"tammeni.app/server/internal/upload"
)

const purpose = api.UploadPurposePaymentProof

// uploadImage returns the claim that keeps a new image of a new user.
func uploadImage(s *servertest.Server) upload.Claim {
	owner := s.NewUser(auth.RolePatient)
	return upload.Claim{Path: owner.UploadImage(purpose), OwnerID: owner.UserID, Purpose: purpose, Field: "proof_path"}
}

func claimImage(s *servertest.Server, claim upload.Claim) {
	s.Transact(func(tx *database.Tx) error { return s.Services.Uploads.Claim(tx, claim) })
}

// breakBlobStore puts a file where the blob directory was.
func breakBlobStore(t *testing.T, s *servertest.Server) {
	t.Helper()
	require.NoError(t, os.RemoveAll(s.BlobDirectory))
	require.NoError(t, os.WriteFile(s.BlobDirectory, nil, 0o600))
}

func TestImageUploadedOnOneNodeIsReadOnAnother(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	data, err := s.StartNode().Services.Uploads.Read(t.Context(), uploadImage(s).Path)

	require.NoError(t, err)
	_, err = jpeg.Decode(bytes.NewReader(data))
	assert.NoError(t, err)
}

func TestBlobIsEncrypted(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	path := uploadImage(s).Path
	plaintext, err := s.Services.Uploads.Read(t.Context(), path)
	require.NoError(t, err)

	blob, err := os.ReadFile(filepath.Join(s.BlobDirectory, path))

	require.NoError(t, err)
	assert.False(t, bytes.Contains(blob, plaintext[:16]))
}

func TestUploadRefusesABodyThatIsNotAnImage(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RolePatient)
	image := servertest.NewJPEG(t, 200, 200)

	for name, body := range map[string][]byte{"empty": nil, "PDF": []byte("%PDF-1.7"), "truncated": image[:len(image)-100]} {
		t.Run(name, func(t *testing.T) {
			user.WithT(t).PostUpload(purpose, bytes.NewReader(body)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidImage)
		})
	}
}

func TestUploadAcceptsAFileOfExactlyTheLimit(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RolePatient)
	padded := make([]byte, upload.MaxImageSize)
	copy(padded, servertest.NewJPEG(t, 8, 8))

	user.PostUpload(purpose, bytes.NewReader(padded)).RequireStatus(http.StatusCreated)
}

func TestUploadRefusesAnOversizedFile(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RolePatient)
	oversized := make([]byte, upload.MaxImageSize+1)

	for name, body := range map[string]io.Reader{
		"with Content-Length": bytes.NewReader(oversized),
		"chunked":             io.MultiReader(bytes.NewReader(oversized)),
	} {
		t.Run(name, func(t *testing.T) {
			user.WithT(t).PostUpload(purpose, body).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge)
		})
	}
}

func TestClaimRefusesAnImageThatIsNotTheOwnersForThePurpose(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	valid := uploadImage(s)

	for name, change := range map[string]func(claim *upload.Claim){
		"other owner":    func(claim *upload.Claim) { claim.OwnerID = database.NewID() },
		"other purpose":  func(claim *upload.Claim) { claim.Purpose = api.UploadPurposeDoctorPhoto },
		"unknown path":   func(claim *upload.Claim) { claim.Path = "payment_proof/" + database.NewID().String() },
		"malformed path": func(claim *upload.Claim) { claim.Path = "../\x00" },
	} {
		claim := valid
		change(&claim)

		err := s.Services.Uploads.Claim(s.Autocommit(), claim)

		assert.Equal(t, apperror.Invalid("proof_path", api.FieldErrorCodeInvalidImage), err, name)
	}
}

func TestPeriodicJobDeletesOnlyAbandonedUploads(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	abandoned, claimed := uploadImage(s), uploadImage(s)
	claimImage(s, claimed)
	s.Clock.Advance(time.Second)
	recent := uploadImage(s)
	s.Clock.Advance(upload.UnclaimedLifetime - time.Second)

	s.RunPeriodicJobs()
	s.WaitForJobs()

	assert.NoFileExists(t, filepath.Join(s.BlobDirectory, abandoned.Path))
	assert.FileExists(t, filepath.Join(s.BlobDirectory, claimed.Path))
	assert.FileExists(t, filepath.Join(s.BlobDirectory, recent.Path))
}

func TestDeleteRemovesAClaimedImage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	claim := uploadImage(s)
	claimImage(s, claim)

	s.Transact(func(tx *database.Tx) error { return s.Services.Uploads.Delete(tx, claim.Path) })
	s.WaitForJobs()

	_, err := s.Services.Uploads.Read(t.Context(), claim.Path)
	assert.True(t, apperror.HasCode(err, api.ErrorCodeNotFound))
}

func TestUploadAnswers503WhileTheBlobStoreFails(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	breakBlobStore(t, s)

	s.NewUser(auth.RolePatient).PostUpload(purpose, bytes.NewReader(servertest.NewJPEG(t, 8, 8))).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestReadReportsAFailingBlobStore(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	path := uploadImage(s).Path
	breakBlobStore(t, s)

	_, err := s.Services.Uploads.Read(t.Context(), path)

	assert.True(t, apperror.HasCode(err, api.ErrorCodeServiceUnavailable), err)
}
