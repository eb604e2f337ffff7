package main

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/servertest"
)

func serveDevRequest(s *servertest.Server, request *http.Request) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	devRoutes{services: s.Services, clock: s.Clock, identity: s.Identity, push: s.Push}.wrap(s.Node).ServeHTTP(recorder, request)
	return recorder
}

func TestIssuedTokenSignsInThroughTheRealRoute(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	for _, provider := range []string{"google", "apple"} {
		body := strings.NewReader(`{"subject":"patient-1","provider":"` + provider + `"}`)
		credential := serveDevRequest(s, httptest.NewRequest(http.MethodPost, "/dev/identity-tokens", body))

		s.Anonymous().Post("/auth/"+provider, bytes.NewReader(credential.Body.Bytes())).RequireStatus(http.StatusOK)
	}
}

func TestSettingTheClockRunsThePeriodicJobs(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.NewUser(auth.RoleNone)

	response := serveDevRequest(s, httptest.NewRequest(http.MethodPut, "/dev/clock", strings.NewReader(`{"now":"2028-01-01T00:00:00Z"}`)))

	require.Equal(t, http.StatusOK, response.Code)
	assert.Zero(t, s.CountRows("sessions"))
}

func TestOnlyLoopbackPagesMayCallTheDevServer(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	for origin, expectedHeader := range map[string]string{
		"http://localhost:5173":     "http://localhost:5173",
		"http://127.0.0.1:4173":     "http://127.0.0.1:4173",
		"https://localhost.example": "",
	} {
		preflight := httptest.NewRequest(http.MethodOptions, "/me", nil)
		preflight.Header.Set("Origin", origin)

		assert.Equal(t, expectedHeader, serveDevRequest(s, preflight).Header().Get("Access-Control-Allow-Origin"), origin)
	}
}
