package upload_test

import (
	"bytes"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/servertest"
	"tammeni.app/server/internal/upload"
)

// stallUploads leaves the most uploads that owner may have unfinished, and returns the function that aborts them.
func stallUploads(t *testing.T, s *servertest.Server, owner *servertest.Client) func() {
	t.Helper()
	var uploads sync.WaitGroup
	var writers []*io.PipeWriter
	for range upload.MaxConcurrentUploads {
		reader, writer := io.Pipe()
		writers = append(writers, writer)
		uploads.Go(func() { _, _ = s.Services.Uploads.Create(t.Context(), owner.UserID, purpose, reader) })
		// The write returns once Create reads its body.
		_, err := writer.Write([]byte{0})
		require.NoError(t, err)
	}
	abortUploads := func() {
		for _, writer := range writers {
			writer.CloseWithError(io.ErrUnexpectedEOF)
		}
		uploads.Wait()
	}
	t.Cleanup(abortUploads)
	return abortUploads
}

func TestUploadPastTheConcurrencyLimitIsRefused(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	owner := s.NewUser(auth.RolePatient)
	stallUploads(t, s, owner)

	response := owner.PostUpload(purpose, bytes.NewReader(servertest.NewJPEG(t, 16, 16)))

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestStalledUploadsDoNotLimitAnotherUser(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	stallUploads(t, s, s.NewUser(auth.RolePatient))

	assert.NotEmpty(t, s.NewUser(auth.RolePatient).UploadImage(purpose))
}

func TestAbortedUploadsNoLongerCountAgainstTheLimit(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	owner := s.NewUser(auth.RolePatient)
	abortUploads := stallUploads(t, s, owner)

	abortUploads()

	assert.NotEmpty(t, owner.UploadImage(purpose))
}
