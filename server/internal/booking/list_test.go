package booking_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

func getPage(client *servertest.Client, query string) api.AppointmentList {
	return servertest.Decode[api.AppointmentList](client.Get("/appointments?" + query))
}

func TestUpcomingAppointmentsAscendAcrossPages(t *testing.T) {
	f := newFixture(t)
	holds := f.bookThreeHolds()

	first := getPage(f.patient, "scope=upcoming&limit=2")
	second := getPage(f.patient, "scope=upcoming&limit=2&cursor="+*first.NextCursor)

	assert.Equal(t, listIDs(holds), listIDs(append(first.Items, second.Items...)))
	assert.Nil(t, second.NextCursor)
}

func TestPastAppointmentsDescendAcrossPages(t *testing.T) {
	f := newFixture(t)
	holds := f.bookThreeHolds()
	f.runJobsAt(*holds[0].HoldExpiresAt)
	f.book()

	first := getPage(f.patient, "scope=past&limit=2")
	second := getPage(f.patient, "scope=past&limit=2&cursor="+*first.NextCursor)

	slices.Reverse(holds)
	assert.Equal(t, listIDs(holds), listIDs(append(first.Items, second.Items...)))
}

func TestListHoldsOnlyTheCallersAppointments(t *testing.T) {
	f := newFixture(t)
	own := f.book()
	f.NewPatient().Book(f.NewBookableDoctor(), defaultStart)

	assert.Equal(t, []uuid.UUID{own.ID}, listIDs(getPage(f.patient, "").Items))
	assert.Equal(t, []uuid.UUID{own.ID}, listIDs(getPage(f.doctor, "").Items))
}

func TestListItemEqualsTheDetail(t *testing.T) {
	f := newFixture(t)
	cancelled := decodeAppointment(f.cancel(f.bookConfirmed()))
	held := f.patient.Book(f.doctor, laterStart)

	assert.Equal(t, []api.Appointment{held, cancelled}, getPage(f.patient, "").Items)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	f := newFixture(t)

	f.patient.Get("/appointments?cursor=abc").RequireFieldError("cursor", api.FieldErrorCodeInvalid)
}

func TestDoctorSeesNoMoneyDetails(t *testing.T) {
	f := newFixture(t)
	cancelled := decodeAppointment(f.cancel(f.bookConfirmed()))

	seen := f.doctor.GetAppointment(cancelled.ID)

	assert.Nil(t, seen.Payment)
	assert.Nil(t, seen.Refund)
}

func TestCompletedVisitWaitsToBeSigned(t *testing.T) {
	f := newFixture(t)
	f.patient.Book(f.doctor, laterStart)

	completed := f.HoldVisit(f.patient, f.doctor, f.bookConfirmed())

	assert.Equal(t, []uuid.UUID{completed.ID}, listIDs(getPage(f.doctor, "scope=to_sign").Items))
}

func TestSignedVisitNoLongerWaitsToBeSigned(t *testing.T) {
	f := newFixture(t)
	completed := f.HoldVisit(f.patient, f.doctor, f.bookConfirmed())

	f.doctor.SignOutcome(completed.ID, servertest.NewOutcomeRequest())

	assert.Empty(t, getPage(f.doctor, "scope=to_sign").Items)
}

func TestAppointmentLinksItsSignedOutcome(t *testing.T) {
	f := newFixture(t)
	completed := f.HoldVisit(f.patient, f.doctor, f.bookConfirmed())

	outcome := f.doctor.SignOutcome(completed.ID, servertest.NewOutcomeRequest())

	assert.Equal(t, &outcome.ID, f.reload(completed).OutcomeID)
}

func TestAppointmentHidesADraftOutcome(t *testing.T) {
	f := newFixture(t)
	completed := f.HoldVisit(f.patient, f.doctor, f.bookConfirmed())

	servertest.Decode[api.Outcome](f.doctor.SaveOutcomeDraft(completed.ID, servertest.NewOutcomeRequest()))

	assert.Nil(t, f.reload(completed).OutcomeID)
}

func TestScheduleCounts(t *testing.T) {
	f := newFixture(t)
	f.HoldVisit(f.patient, f.doctor, f.bookConfirmed())
	f.cancel(f.patient.Book(f.doctor, laterStart)).RequireStatus(http.StatusOK)
	for _, start := range []time.Time{defaultStart.Add(5 * time.Hour), defaultStart.AddDate(0, 0, 6), defaultStart.AddDate(0, 0, 7)} {
		f.patient.Book(f.doctor, start)
	}

	counts := servertest.Decode[api.ScheduleCounts](f.doctor.Get("/me/schedule-counts"))

	assert.Equal(t, api.ScheduleCounts{TodayCount: 2, WeekCount: 3, ToSignCount: 1}, counts)
}

func TestOtherUsersCannotReachAnAppointment(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	otherPatient, otherDoctor := f.NewPatient(), f.NewVerifiedDoctor()
	path := "/appointments/" + appointment.ID.String()
	responses := map[string]*servertest.Response{
		"read by a patient": otherPatient.Get(path),
		"read by a doctor":  otherDoctor.Get(path),
		"read by staff":     f.NewStaff().Get(path),
		"cancel":            otherPatient.Post(path+"/cancel", nil),
		"reschedule":        otherPatient.Post(path+"/reschedule", api.RescheduleRequest{StartsAt: laterStart}),
		"absence":           otherDoctor.Post(path+"/absence", nil),
		"complete":          otherDoctor.Post(path+"/complete", nil),
		"no-show":           otherDoctor.Post(path+"/no-show", nil),
	}

	for name, response := range responses {
		assert.Equal(t, api.ErrorCodeNotFound, response.GetError().Code, name)
	}
}

func TestParticipantCannotTakeTheOtherSidesActions(t *testing.T) {
	f := newFixture(t)
	path := "/appointments/" + f.bookConfirmed().ID.String()
	responses := map[string]*servertest.Response{
		"cancel":       f.doctor.Post(path+"/cancel", nil),
		"reschedule":   f.doctor.Post(path+"/reschedule", api.RescheduleRequest{StartsAt: laterStart}),
		"book":         f.doctor.PostBooking(f.doctor, laterStart),
		"absence":      f.patient.Post(path+"/absence", nil),
		"complete":     f.patient.Post(path+"/complete", nil),
		"no-show":      f.patient.Post(path+"/no-show", nil),
		"availability": f.patient.Put("/me/availability", newAvailability(30)),
	}

	for name, response := range responses {
		assert.Equal(t, api.ErrorCodeForbidden, response.GetError().Code, name)
	}
}
