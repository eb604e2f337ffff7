package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/servertest"
)

var (
	laterStart     = servertest.GetWeekTime(time.Wednesday, 15, 0)
	changeDeadline = defaultStart.Add(-12 * time.Hour)
)

func TestRescheduleKeepsThePaymentAfterTheFeeRose(t *testing.T) {
	f := newFixture(t)
	original := f.bookConfirmed()
	f.doctor.UpdateCredentials(func(request *api.CredentialsRequest) { request.FeeEgp = 500 }).RequireStatus(http.StatusOK)

	moved := decodeAppointment(f.reschedule(original, laterStart))

	assertSameInstant(t, laterStart, moved.StartsAt)
	assert.Equal(t, booking.StatusConfirmed, moved.Status)
	assert.Equal(t, 400, moved.FeeEgp)
	assert.Equal(t, original.Reference, moved.Reference)
	assert.Equal(t, original.Payment, moved.Payment)
}

func TestRescheduleSwapsTheFreeSlots(t *testing.T) {
	f := newFixture(t)

	f.reschedule(f.book(), laterStart).RequireStatus(http.StatusOK)

	starts := f.patient.ListSlotStarts(f.doctor)
	assert.Contains(t, starts, defaultStart)
	assert.NotContains(t, starts, laterStart)
}

func TestRescheduleNotifiesTheDoctor(t *testing.T) {
	f := newFixture(t)

	f.reschedule(f.book(), laterStart).RequireStatus(http.StatusOK)

	assert.Contains(t, f.ListPushedKinds(f.doctor), api.NotificationKindAppointmentRescheduled)
}

func TestRescheduleNeverExtendsAHold(t *testing.T) {
	f := newFixture(t)
	original := f.patient.Book(f.doctor, servertest.GetWeekTime(time.Monday, 9, 0))

	moved := decodeAppointment(f.reschedule(original, laterStart))

	assert.Equal(t, original.HoldExpiresAt, moved.HoldExpiresAt)
}

func TestRescheduleToANearStartShortensTheHold(t *testing.T) {
	f := newFixture(t)

	moved := decodeAppointment(f.reschedule(f.book(), servertest.GetWeekTime(time.Sunday, 15, 0)))

	assertSameInstant(t, servertest.GetWeekTime(time.Sunday, 14, 0), *moved.HoldExpiresAt)
}

func TestRescheduleConflictKeepsTheOldTime(t *testing.T) {
	f := newFixture(t)
	appointment := f.book()
	f.NewPatient().Book(f.doctor, laterStart)

	f.reschedule(appointment, laterStart).RequireError(http.StatusConflict, api.ErrorCodeSlotTaken)

	assert.Equal(t, appointment, f.reload(appointment))
}

func TestRescheduleOntoThePatientsOtherAppointmentIsRefused(t *testing.T) {
	f := newFixture(t)
	f.patient.Book(f.NewBookableDoctor(), laterStart)

	f.reschedule(f.book(), laterStart).RequireError(http.StatusConflict, api.ErrorCodePatientOverlap)
}

func TestRescheduleMayOverlapItsOwnOldTime(t *testing.T) {
	f := newFixture(t)
	appointment := f.book()
	f.doctor.SaveAvailability(newAvailability(20, newWindow(time.Tuesday, "10:00", "11:00")))

	f.reschedule(appointment, defaultStart.Add(20*time.Minute)).RequireStatus(http.StatusOK)
}

func TestRetriedRescheduleSucceedsInsideTheNewDeadline(t *testing.T) {
	f := newFixture(t)
	nearStart := servertest.GetWeekTime(time.Sunday, 15, 0)
	moved := decodeAppointment(f.reschedule(f.book(), nearStart))

	assert.Equal(t, moved, decodeAppointment(f.reschedule(moved, nearStart)))
}

func TestRescheduleDoesNotRestoreARevokedGrant(t *testing.T) {
	f := newFixture(t)
	appointment := f.book()
	f.patient.Delete("/care-team/" + f.doctor.UserID.String()).RequireStatus(http.StatusNoContent)

	f.reschedule(appointment, laterStart).RequireStatus(http.StatusOK)

	assert.False(t, f.hasAccess(t, f.doctor))
}

func TestRescheduleIsAllowedExactly12HoursBefore(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.Clock.Set(changeDeadline)

	f.reschedule(appointment, laterStart).RequireStatus(http.StatusOK)
}

func TestLateRescheduleIsRefused(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.Clock.Set(changeDeadline.Add(time.Second))

	f.reschedule(appointment, laterStart).RequireError(http.StatusConflict, api.ErrorCodeChangeDeadlinePassed)
}

func TestChangeDeadlineIsElapsedTimeAcrossAnOffsetChange(t *testing.T) {
	f := newFixtureAt(t, sundayBeforeSummerTime)

	appointment := f.patient.Book(f.doctor, time.Date(2027, time.April, 30, 10, 0, 0, 0, clock.Cairo))

	assert.Equal(t, "2027-04-29T21:00:00+02:00", appointment.ChangeDeadlineAt.Format(time.RFC3339))
}

func TestExpiredHoldCannotBeRescheduled(t *testing.T) {
	f := newFixture(t)
	appointment := f.book()
	f.Clock.Set(*appointment.HoldExpiresAt)

	f.reschedule(appointment, laterStart).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
}

func TestCancellingAHoldRefundsNothing(t *testing.T) {
	f := newFixture(t)

	cancelled := decodeAppointment(f.cancel(f.book()))

	assert.Equal(t, booking.StatusCancelled, cancelled.Status)
	assert.Equal(t, api.CancelledByPatient, *cancelled.CancelledBy)
	assert.Nil(t, cancelled.Refund)
}

func TestCancellingAConfirmedAppointmentFlagsARefund(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.Clock.Set(changeDeadline)

	assertFullRefundIsDue(t, decodeAppointment(f.cancel(appointment)))
}

func assertFullRefundIsDue(t *testing.T, appointment api.Appointment) {
	t.Helper()
	require.NotNil(t, appointment.Refund)
	assert.Equal(t, api.RefundStatusDue, appointment.Refund.Status)
	assert.Equal(t, appointment.FeeEgp, appointment.Refund.AmountEgp)
}

func TestCancellationNotifiesTheDoctor(t *testing.T) {
	f := newFixture(t)

	f.cancel(f.book()).RequireStatus(http.StatusOK)

	assert.Contains(t, f.ListPushedKinds(f.doctor), api.NotificationKindAppointmentCancelled)
}

func TestLateCancellationIsRefused(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.Clock.Set(defaultStart.Add(-10 * time.Hour))

	f.cancel(appointment).RequireError(http.StatusConflict, api.ErrorCodeChangeDeadlinePassed)

	assert.Equal(t, appointment, f.reload(appointment))
}

func TestLateReleaseOfAHoldExpiresIt(t *testing.T) {
	f := newFixture(t)

	released := decodeAppointment(f.cancel(f.patient.Book(f.doctor, servertest.GetWeekTime(time.Sunday, 15, 0))))

	assert.Equal(t, booking.StatusExpired, released.Status)
	assertSameInstant(t, servertest.InitialTime, *released.HoldExpiresAt)
}

func TestSecondCancellationIsStale(t *testing.T) {
	f := newFixture(t)
	cancelled := decodeAppointment(f.cancel(f.bookConfirmed()))

	f.cancel(cancelled).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
}

func TestGrantEndsWithThePairsLastAppointment(t *testing.T) {
	f := newFixture(t)

	f.cancel(f.book()).RequireStatus(http.StatusOK)

	assert.False(t, f.hasAccess(t, f.doctor))
}

func TestGrantOutlivesACancellationAfterACompletedVisit(t *testing.T) {
	f := newFixture(t)
	f.HoldVisit(f.patient, f.doctor, f.bookConfirmed())

	f.cancel(f.patient.Book(f.doctor, laterStart)).RequireStatus(http.StatusOK)

	assert.True(t, f.hasAccess(t, f.doctor))
}

func TestAbsenceNotifiesThePatient(t *testing.T) {
	f := newFixture(t)

	f.reportAbsence(f.bookConfirmed())

	assert.Contains(t, f.ListPushedKinds(f.patient), api.NotificationKindDoctorAbsent)
}

func TestAbsenceAllowsALateCancellationWithARefund(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.Clock.Set(defaultStart.Add(-time.Hour))
	f.reportAbsence(appointment)

	assertFullRefundIsDue(t, decodeAppointment(f.cancel(appointment)))
}

func TestAbsenceAllowsALateReschedule(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.Clock.Set(defaultStart.Add(-time.Hour))
	f.reportAbsence(appointment)

	assert.False(t, decodeAppointment(f.reschedule(appointment, laterStart)).IsDoctorAbsent)
}

func TestAbsentDoctorsSlotIsNotOfferedAgain(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.reportAbsence(appointment)

	f.cancel(appointment).RequireStatus(http.StatusOK)

	assert.NotContains(t, f.patient.ListSlotStarts(f.doctor), defaultStart)
	f.patient.PostBooking(f.doctor, defaultStart).RequireError(http.StatusConflict, api.ErrorCodeSlotUnavailable)
}

func TestAbsenceFromACancelledAppointmentIsStale(t *testing.T) {
	f := newFixture(t)
	cancelled := decodeAppointment(f.cancel(f.book()))

	f.doctor.PostAppointmentAction(cancelled.ID, "absence", nil).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
}
