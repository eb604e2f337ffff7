package main_test

import (
	"bytes"
	"debug/buildinfo"
	"net/http"
	"os"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/dev/serverprocess"
	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/database/databasetest"
	"tammeni.app/server/internal/servertest"
)

// startBesideTestServer runs the binary on the database of an in-process server, which provides the fixtures.
func startBesideTestServer(t *testing.T) (*servertest.Server, *serverprocess.Process) {
	t.Helper()
	s := servertest.New(t)
	s.Clock.Set(time.Now())
	return s, newDeployment(t, s.Config.Database.URL).startServer(t)
}

func TestBinaryMigratesAnEmptyDatabaseAndServesABooking(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.CreateEmpty(t)
	production := newDeployment(t, databaseURL)
	production.requireSuccess(t, "migrate")
	s := servertest.New(t, func(c *config.Config) { c.Database.URL = databaseURL })
	s.Clock.Set(time.Now())
	doctor, patient := s.NewBookableDoctor(), s.NewPatient()
	year, month, day := s.Clock.Now().Date()

	appointment := patient.WithURL(production.startServer(t).URL).Book(doctor, time.Date(year, month, day+3, 10, 0, 0, 0, clock.Cairo))

	assert.Equal(t, api.AppointmentStatusPendingPayment, appointment.Status)
}

func TestServeRefusesAnUnmigratedDatabase(t *testing.T) {
	t.Parallel()

	assert.Contains(t, newDeployment(t, databasetest.CreateEmpty(t)).requireFailure(t, "serve"), "tammeni migrate")
}

func TestServeNamesAMissingVariable(t *testing.T) {
	t.Parallel()
	production := newDeployment(t, databasetest.ReserveURL(t))
	delete(production.Environment, "MASTER_KEY")

	assert.Contains(t, production.requireFailure(t, "serve"), "MASTER_KEY")
}

func TestBinaryHasNoDevRoute(t *testing.T) {
	t.Parallel()
	s, running := startBesideTestServer(t)
	client := s.NewStaff().WithURL(running.URL)

	client.Post("/dev/identity-tokens", map[string]any{"subject": "staff-1"}).RequireStatus(http.StatusNotFound)
	client.Put("/dev/clock", map[string]any{"now": servertest.InitialTime}).RequireStatus(http.StatusNotFound)
	client.Post("/dev/staff", map[string]any{"user_id": client.UserID}).RequireStatus(http.StatusNotFound)
}

func TestBinaryContainsNoStandIn(t *testing.T) {
	t.Parallel()
	binary, err := os.ReadFile(binaryPath)
	require.NoError(t, err)
	info, err := buildinfo.ReadFile(binaryPath)
	require.NoError(t, err)

	for _, packagePath := range []string{info.Main.Path + "/dev", "clock/clocktest", "internal/servertest", "oidc/oidctest"} {
		assert.False(t, bytes.Contains(binary, []byte(packagePath)), packagePath)
	}
}

func TestSignInAnswers503WhileGoogleIsUnreachable(t *testing.T) {
	t.Parallel()
	s, running := startBesideTestServer(t)

	s.Anonymous().WithURL(running.URL).Post("/auth/google", api.GoogleSignInRequest{IDToken: s.Identity.IssueGoogleToken("subject")}).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeIdentityProviderUnavailable)
}

func TestMetricsAreServedOnTheirOwnListener(t *testing.T) {
	t.Parallel()
	_, running := startBesideTestServer(t)

	response, err := http.Get(running.MetricsURL + "/metrics")

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestSIGTERMReleasesSocketsAndExitsCleanly(t *testing.T) {
	t.Parallel()
	s, running := startBesideTestServer(t)
	socket := s.NewPatient().WithURL(running.URL).ConnectSocket()

	require.NoError(t, running.Signal(syscall.SIGTERM))

	assert.False(t, socket.WaitForDisconnect(), "the client must reconnect")
	assert.NoError(t, running.Wait())
}
