package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/careteam"
	"tammeni.app/server/internal/servertest"
)

var defaultStart = servertest.DefaultStart

// fixture is a server with one patient and one bookable doctor.
type fixture struct {
	*servertest.Server
	patient *servertest.Client
	doctor  *servertest.Client
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	return newFixtureAt(t, servertest.InitialTime)
}

func newFixtureAt(t *testing.T, now time.Time) fixture {
	t.Helper()
	t.Parallel()
	server := servertest.New(t)
	server.Clock.Set(now)
	return fixture{Server: server, patient: server.NewPatient(), doctor: server.NewBookableDoctor()}
}

func (f fixture) book() api.Appointment {
	return f.patient.Book(f.doctor, defaultStart)
}

func (f fixture) bookConfirmed() api.Appointment {
	return f.patient.BookConfirmed(f.doctor, defaultStart)
}

// reload returns the appointment as its patient now sees it.
func (f fixture) reload(appointment api.Appointment) api.Appointment {
	return f.patient.GetAppointment(appointment.ID)
}

func (f fixture) cancel(appointment api.Appointment) *servertest.Response {
	return f.patient.PostAppointmentAction(appointment.ID, "cancel", nil)
}

func (f fixture) reschedule(appointment api.Appointment, start time.Time) *servertest.Response {
	return f.patient.PostAppointmentAction(appointment.ID, "reschedule", api.RescheduleRequest{StartsAt: start})
}

func (f fixture) reportAbsence(appointment api.Appointment) {
	f.doctor.PostAppointmentAction(appointment.ID, "absence", nil).RequireStatus(http.StatusOK)
}

func (f fixture) runJobsAt(now time.Time) {
	f.Clock.Set(now)
	f.RunPeriodicJobs()
}

func (f fixture) hasAccess(t *testing.T, doctor *servertest.Client) bool {
	t.Helper()
	hasAccess, err := careteam.HasAccess(f.Autocommit(), f.patient.UserID, doctor.UserID)
	require.NoError(t, err)
	return hasAccess
}

func decodeAppointment(response *servertest.Response) api.Appointment {
	return servertest.Decode[api.Appointment](response)
}

func assertSameInstant(t *testing.T, expected, actual time.Time) {
	t.Helper()
	assert.WithinDuration(t, expected, actual, 0)
}

func formatTimes(times []time.Time, layout string) []string {
	formatted := make([]string, len(times))
	for index, instant := range times {
		formatted[index] = instant.Format(layout)
	}
	return formatted
}

func listIDs(appointments []api.Appointment) []uuid.UUID {
	ids := make([]uuid.UUID, len(appointments))
	for index, appointment := range appointments {
		ids[index] = appointment.ID
	}
	return ids
}
