package seed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/dev/seed"
	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/servertest"
)

func runSeed(t *testing.T, s *servertest.Server) {
	t.Helper()
	require.NoError(t, seed.Run(t.Context(), s.Services, s.Clock))
}

// joinSampleVisit joins patient-1's joinable appointment as both sides, and returns its path.
func joinSampleVisit(t *testing.T, s *servertest.Server) string {
	t.Helper()
	patient := s.SignIn("patient-1")
	for _, appointment := range servertest.Decode[api.AppointmentList](patient.Get("/appointments?scope=upcoming")).Items {
		path := "/appointments/" + appointment.ID.String()
		if patient.Post(path+"/join", nil).Status == http.StatusOK {
			s.SignIn("doctor-1").Post(path+"/join", nil).RequireStatus(http.StatusOK)
			return path
		}
	}
	require.FailNow(t, "patient-1 can join no appointment")
	return ""
}

func TestSamplesFillEveryList(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	runSeed(t, s)

	patient := s.SignIn("patient-1")
	assert.Len(t, servertest.Decode[api.DoctorList](patient.Get("/doctors?limit=100")).Items, 30)
	assert.Len(t, servertest.Decode[api.OutcomeList](patient.Get("/outcomes")).Items, 3)
	assert.Equal(t, 1, servertest.Decode[api.ThreadList](patient.Get("/threads")).UnreadCount)
	assert.Equal(t, 1, servertest.Decode[api.ScheduleCounts](s.SignIn("doctor-1").Get("/me/schedule-counts")).ToSignCount)
	expectedSummary := api.StaffSummary{VerificationCount: 1, PaymentCount: 2, RefundCount: 1, ReassignmentCount: 1}
	assert.Equal(t, expectedSummary, servertest.Decode[api.StaffSummary](s.SignIn("staff-1").Get("/staff/summary")))
}

func TestSampleVisitIsJoinableAtAnyTime(t *testing.T) {
	t.Parallel()
	for name, now := range map[string]time.Time{
		"before midnight on Thursday": time.Date(2027, time.January, 14, 23, 52, 30, 0, clock.Cairo),
		"before dawn on Friday":       time.Date(2027, time.July, 2, 3, 10, 0, 0, clock.Cairo),
		"as summer time begins":       time.Date(2027, time.April, 29, 21, 50, 0, 0, time.UTC),
		"as summer time ends":         time.Date(2027, time.October, 28, 20, 50, 0, 0, time.UTC),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := servertest.New(t)
			s.Clock.Set(now)

			runSeed(t, s)

			joinSampleVisit(t, s)
		})
	}
}

func TestRestartKeepsAVisitThatIsStillJoinable(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	runSeed(t, s)
	expectedCount := s.CountRows("appointments")

	runSeed(t, s)

	assert.Equal(t, expectedCount, s.CountRows("appointments"))
}

func TestRestartReplacesAVisitThatIsOver(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	for _, downtime := range []time.Duration{time.Minute, time.Minute, 40 * 24 * time.Hour, 0} {
		runSeed(t, s)
		s.SignIn("doctor-1").Post(joinSampleVisit(t, s)+"/complete", nil).RequireStatus(http.StatusOK)
		s.Clock.Advance(downtime)
	}
}

func TestRestartSurvivesADeletedSampleAccount(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	runSeed(t, s)
	s.SignIn("patient-1").Delete("/me").RequireStatus(http.StatusNoContent)

	runSeed(t, s)
}
