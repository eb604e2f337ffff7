package booking_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/servertest"
)

func TestBookingASlot(t *testing.T) {
	f := newFixture(t)

	appointment := f.book()

	assert.Equal(t, booking.StatusPendingPayment, appointment.Status)
	assert.NotContains(t, f.NewPatient().ListSlotStarts(f.doctor), defaultStart)
}

func TestHoldLasts24Hours(t *testing.T) {
	f := newFixture(t)

	assertSameInstant(t, servertest.InitialTime.Add(24*time.Hour), *f.book().HoldExpiresAt)
}

func TestHoldEndsAnHourBeforeANearStart(t *testing.T) {
	f := newFixture(t)

	appointment := f.patient.Book(f.doctor, servertest.GetWeekTime(time.Sunday, 11, 0))

	assertSameInstant(t, servertest.GetWeekTime(time.Sunday, 10, 0), *appointment.HoldExpiresAt)
}

func TestReferenceHasNoLookAlikeCharacters(t *testing.T) {
	f := newFixture(t)

	assert.Regexp(t, `^TM-[2-9A-HJKMNP-Z]{6}$`, f.book().Reference)
}

func TestDoctorSeesThePatientAndTheReason(t *testing.T) {
	f := newFixture(t)

	seen := f.doctor.GetAppointment(f.book().ID)

	assert.Equal(t, "Salma Hassan", seen.Patient.FullName)
	assert.Equal(t, "Chest pain on the stairs", seen.Reason)
}

func TestReasonOf500ArabicLettersIsAccepted(t *testing.T) {
	f := newFixture(t)
	request := servertest.NewAppointmentRequest(f.doctor, defaultStart)
	request.Reason = new(strings.Repeat("ص", 500))

	assert.Equal(t, *request.Reason, decodeAppointment(f.patient.Post("/appointments", request)).Reason)
}

func TestReasonOf501LettersIsRefused(t *testing.T) {
	f := newFixture(t)
	request := servertest.NewAppointmentRequest(f.doctor, defaultStart)
	request.Reason = new(strings.Repeat("ص", 501))

	f.patient.Post("/appointments", request).RequireFieldError("reason", api.FieldErrorCodeTooLong)
}

func TestReasonIsEncryptedAtRest(t *testing.T) {
	f := newFixture(t)

	stored, err := booking.Get(f.Autocommit(), f.book().ID)

	require.NoError(t, err)
	assert.NotContains(t, string(stored.Reason), "Chest pain")
}

func TestBookingGrantsAccessToTheRecord(t *testing.T) {
	f := newFixture(t)

	f.book()

	assert.True(t, f.hasAccess(t, f.doctor))
}

func TestBookingRefreshesTheDoctorsScreens(t *testing.T) {
	f := newFixture(t)
	socket := f.doctor.ConnectSocket()

	f.book()

	assert.Contains(t, servertest.WaitForEvent[api.ResourceChangedEvent](socket, "resource:changed").Resources, api.ResourceAppointments)
}

func TestBookingSucceedsWhileTheGatewayFails(t *testing.T) {
	f := newFixture(t)
	f.WaitForJobs()
	f.Push.SetFailing(true)

	f.book()

	f.WaitUntil("a push has failed", func() bool { return f.Push.GetFailureCount() > 0 })
	f.Push.SetFailing(false)
	expected := []api.NotificationKind{api.NotificationKindCredentialsApproved, api.NotificationKindAppointmentBooked}
	assert.Equal(t, expected, f.ListPushedKinds(f.doctor))
}

func TestBookingNeedsAProfile(t *testing.T) {
	f := newFixture(t)

	f.NewUser(auth.RolePatient).PostBooking(f.doctor, defaultStart).RequireError(http.StatusConflict, api.ErrorCodeProfileRequired)
}

func TestUnverifiedDoctorCannotBeBooked(t *testing.T) {
	f := newFixture(t)
	pending := f.NewPendingDoctor()
	pending.SaveAvailability(servertest.NewDailyAvailability("09:00", "21:00"))

	f.patient.PostBooking(pending, defaultStart).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestStartThatIsNotOfferedIsRefused(t *testing.T) {
	f := newFixture(t)
	f.doctor.SaveAvailability(newTimeOff(3, 3))
	cases := map[string]time.Time{
		"in the past":         servertest.InitialTime.AddDate(0, 0, -1),
		"within two hours":    servertest.GetWeekTime(time.Sunday, 10, 30),
		"outside the windows": servertest.GetWeekTime(time.Monday, 21, 0),
		"between two slots":   servertest.GetWeekTime(time.Monday, 10, 15),
		"a second off":        defaultStart.Add(time.Second),
		"during time off":     servertest.GetWeekTime(time.Wednesday, 10, 0),
		"past the horizon":    servertest.InitialTime.AddDate(0, 0, 14),
		"in the year 9999":    time.Date(9999, time.January, 1, 10, 0, 0, 0, time.UTC),
	}
	for name, start := range cases {
		t.Run(name, func(t *testing.T) {
			f.patient.WithT(t).PostBooking(f.doctor, start).RequireError(http.StatusConflict, api.ErrorCodeSlotUnavailable)
		})
	}
}

func TestStartInAnotherOffsetNamesTheSameSlot(t *testing.T) {
	f := newFixture(t)

	appointment := f.patient.Book(f.doctor, defaultStart.UTC())

	assert.Equal(t, "2027-03-09T10:00:00+02:00", appointment.StartsAt.Format(time.RFC3339))
}

func TestPartlyBookedSlotIsRefused(t *testing.T) {
	f := newFixture(t)
	f.book()
	f.doctor.SaveAvailability(newAvailability(20, newWindow(time.Tuesday, "10:00", "11:00")))

	f.NewPatient().PostBooking(f.doctor, defaultStart.Add(20*time.Minute)).RequireError(http.StatusConflict, api.ErrorCodeSlotTaken)
}

func TestDatabaseRefusesOverlappingAppointments(t *testing.T) {
	f := newFixture(t)
	f.book()
	next := f.patient.Book(f.doctor, defaultStart.Add(30*time.Minute))

	err := f.Autocommit().Exec("UPDATE appointments SET starts_at = starts_at - interval '1 minute' WHERE id = ?", next.ID).Error

	assert.True(t, database.IsConstraintViolation(err, "appointments_doctor_overlap"), "error: %v", err)
}

func TestSlotCanBeBookedAfterCancellationAndAfterExpiry(t *testing.T) {
	f := newFixture(t)
	f.cancel(f.book()).RequireStatus(http.StatusOK)
	f.runJobsAt(*f.book().HoldExpiresAt)

	f.patient.PostBooking(f.doctor, defaultStart).RequireStatus(http.StatusCreated)
}

func TestOverdueHoldYieldsItsSlotBeforeTheJobRuns(t *testing.T) {
	f := newFixture(t)
	overdue := f.book()
	f.Clock.Set(*overdue.HoldExpiresAt)

	f.NewPatient().Book(f.doctor, defaultStart)

	assert.Equal(t, booking.StatusExpired, f.reload(overdue).Status)
}

func TestPatientCannotHoldOverlappingAppointments(t *testing.T) {
	f := newFixture(t)
	f.book()

	f.patient.PostBooking(f.NewBookableDoctor(), defaultStart).RequireError(http.StatusConflict, api.ErrorCodePatientOverlap)
}

func TestChangedFeeIsRefused(t *testing.T) {
	f := newFixture(t)
	f.doctor.UpdateCredentials(func(request *api.CredentialsRequest) { request.FeeEgp = 500 }).RequireStatus(http.StatusOK)

	f.patient.PostBooking(f.doctor, defaultStart).RequireError(http.StatusConflict, api.ErrorCodeFeeChanged)
}

// bookThreeHolds books three later slots on the default date.
func (f fixture) bookThreeHolds() []api.Appointment {
	var holds []api.Appointment
	for hour := 11; hour <= 13; hour++ {
		holds = append(holds, f.patient.Book(f.doctor, servertest.GetWeekTime(time.Tuesday, hour, 0)))
	}
	return holds
}

func TestFourthUnconfirmedAppointmentIsRefused(t *testing.T) {
	f := newFixture(t)
	f.patient.SubmitProof(f.bookThreeHolds()[0].ID)

	f.patient.PostBooking(f.doctor, defaultStart).RequireError(http.StatusConflict, api.ErrorCodeTooManyUnconfirmed)
}

func TestConfirmedAppointmentDoesNotCountAsUnconfirmed(t *testing.T) {
	f := newFixture(t)
	f.NewStaff().PostConfirmation(f.patient.SubmitProof(f.bookThreeHolds()[0].ID).ID).RequireStatus(http.StatusOK)

	f.patient.PostBooking(f.doctor, defaultStart).RequireStatus(http.StatusCreated)
}

func TestOverdueHoldsDoNotCountAsUnconfirmed(t *testing.T) {
	f := newFixture(t)
	f.Clock.Set(*f.bookThreeHolds()[0].HoldExpiresAt)

	f.patient.PostBooking(f.NewBookableDoctor(), defaultStart).RequireStatus(http.StatusCreated)
}

func TestRetriedBookingReturnsTheFirstResult(t *testing.T) {
	f := newFixture(t)
	f.patient = f.patient.WithHeader("Idempotency-Key", "first")

	assert.Equal(t, f.book(), f.book())
}

func TestIdempotencyKeyOfAnotherSlotIsRefused(t *testing.T) {
	f := newFixture(t)
	f.patient = f.patient.WithHeader("Idempotency-Key", "first")
	f.book()

	f.patient.PostBooking(f.doctor, defaultStart.Add(time.Hour)).RequireError(http.StatusConflict, api.ErrorCodeIdempotencyKeyReused)
}

func TestIdempotencyKeyBelongsToOnePatient(t *testing.T) {
	f := newFixture(t)
	f.patient.WithHeader("Idempotency-Key", "first").Book(f.doctor, defaultStart)

	response := f.NewPatient().WithHeader("Idempotency-Key", "first").PostBooking(f.doctor, defaultStart)

	response.RequireError(http.StatusConflict, api.ErrorCodeSlotTaken)
}

func TestIdempotencyKeyThatIsNotASCIIIsRefused(t *testing.T) {
	f := newFixture(t)

	response := f.patient.WithHeader("Idempotency-Key", "\xff").PostBooking(f.doctor, defaultStart)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
