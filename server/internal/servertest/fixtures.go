package servertest

import (
	"bytes"
	"crypto/rand"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"testing"
	"time"

	openapitypes "github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
)

// SignIn signs subject in with Google. A second call for one subject gives a second session of the same user.
func (s *Server) SignIn(subject string) *Client {
	s.t.Helper()
	request := api.GoogleSignInRequest{IDToken: s.Identity.IssueGoogleToken(subject)}
	return s.NewClient(Decode[api.Session](s.Anonymous().Post("/auth/google", request)))
}

// NewClient returns a client of session.
func (s *Server) NewClient(session api.Session) *Client {
	client := s.Anonymous()
	client.UserID, client.Token = session.User.ID, session.SessionToken
	return client
}

// NewSession returns a client with another session of the same user, as on a second device.
func (c *Client) NewSession() *Client {
	c.t.Helper()
	copied := *c
	var err error
	copied.Token, err = auth.CreateSession(c.server.Autocommit(), c.UserID)
	require.NoError(c.t, err)
	return &copied
}

// NewUser returns a new user with role and without a profile or credentials.
func (s *Server) NewUser(role auth.Role) *Client {
	s.t.Helper()
	client := s.SignIn(rand.Text())
	if role != auth.RoleNone {
		client.Patch("/me", api.UserUpdate{Role: &role}).RequireStatus(http.StatusOK)
	}
	return client
}

// NewPatient returns a new patient with the profile of NewProfileRequest.
func (s *Server) NewPatient() *Client {
	s.t.Helper()
	client := s.NewUser(auth.RolePatient)
	client.Put("/me/patient-profile", NewProfileRequest()).RequireStatus(http.StatusOK)
	return client
}

// NewStaff returns a new staff user without a role.
func (s *Server) NewStaff() *Client {
	s.t.Helper()
	client := s.NewUser(auth.RoleNone)
	s.GrantStaff(client)
	return client
}

// GrantStaff sets the staff flag of client's user.
func (s *Server) GrantStaff(client *Client) {
	s.t.Helper()
	require.NoError(s.t, auth.SetStaff(s.Autocommit(), client.UserID, true))
}

// NewProfileRequest returns a valid profile of a woman who is 36 at InitialTime.
func NewProfileRequest() api.PatientProfileRequest {
	return api.PatientProfileRequest{
		FullName:     "Salma Hassan",
		BirthDate:    openapitypes.Date{Time: time.Date(1990, time.May, 20, 0, 0, 0, 0, time.UTC)},
		Sex:          api.SexFemale,
		Phone:        "+201012345678",
		HasConsented: new(true),
	}
}

// PostUpload sends body to POST /uploads.
func (c *Client) PostUpload(purpose api.UploadPurpose, body io.Reader) *Response {
	c.t.Helper()
	return c.WithHeader("Content-Type", "image/jpeg").Post("/uploads?purpose="+string(purpose), body)
}

// UploadImage uploads a small JPEG and returns its path.
func (c *Client) UploadImage(purpose api.UploadPurpose) string {
	c.t.Helper()
	const side = 16
	return Decode[api.Upload](c.PostUpload(purpose, bytes.NewReader(NewJPEG(c.t, side, side)))).Path
}

// NewJPEG returns a black JPEG of the given size.
func NewJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return encoded.Bytes()
}
