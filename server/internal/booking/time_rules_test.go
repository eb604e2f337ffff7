package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/servertest"
)

var (
	afterJoinWindow = defaultStart.Add(30*time.Minute + time.Second)
	dayAfterTheEnd  = defaultStart.Add(30*time.Minute + 24*time.Hour)
)

func assertCancelledBySystem(t *testing.T, appointment api.Appointment, expectedReason api.CancellationReason) {
	t.Helper()
	require.Equal(t, booking.StatusCancelled, appointment.Status)
	assert.Equal(t, api.CancelledBySystem, *appointment.CancelledBy)
	assert.Equal(t, expectedReason, *appointment.CancellationReason)
}

func TestHoldExpiry(t *testing.T) {
	f := newFixture(t)
	appointment := f.book()

	f.runJobsAt(servertest.InitialTime.Add(24*time.Hour + time.Minute))

	assert.Equal(t, booking.StatusExpired, f.reload(appointment).Status)
	assert.Contains(t, f.NewPatient().ListSlotStarts(f.doctor), defaultStart)
}

func TestHoldLastsUntilItsDeadline(t *testing.T) {
	f := newFixture(t)
	appointment := f.book()

	f.runJobsAt(appointment.HoldExpiresAt.Add(-time.Second))

	assert.Equal(t, booking.StatusPendingPayment, f.reload(appointment).Status)
}

func TestRepeatedJobsNotifyOnce(t *testing.T) {
	f := newFixture(t)
	f.runJobsAt(*f.book().HoldExpiresAt)

	f.RunPeriodicJobs()

	assert.Equal(t, []api.NotificationKind{api.NotificationKindHoldExpired}, f.ListPushedKinds(f.patient))
}

func TestSubmittedProofStopsTheHoldsClock(t *testing.T) {
	f := newFixture(t)
	appointment := f.book()
	f.patient.SubmitProof(appointment.ID)

	f.runJobsAt(defaultStart.Add(30 * time.Minute))

	assert.Equal(t, booking.StatusPaymentSubmitted, f.reload(appointment).Status)
}

func TestUnreviewedProofCancelsWhenTheJoinWindowCloses(t *testing.T) {
	f := newFixture(t)
	appointment := f.book()
	f.patient.SubmitProof(appointment.ID)

	f.runJobsAt(afterJoinWindow)

	cancelled := f.reload(appointment)
	assertCancelledBySystem(t, cancelled, api.CancellationReasonPaymentUnreviewed)
	assert.Equal(t, api.PaymentStatusSubmitted, cancelled.Payment.Status)
}

func TestAppointmentThatNobodyJoinedIsRefunded(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()

	f.runJobsAt(afterJoinWindow)

	assertCancelledBySystem(t, f.reload(appointment), api.CancellationReasonDoctorAbsent)
	assertFullRefundIsDue(t, f.reload(appointment))
}

func TestPatientWhoWaitedAloneIsRefundedAndTold(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, defaultStart, appointment, f.patient)

	f.runJobsAt(afterJoinWindow)

	assertCancelledBySystem(t, f.reload(appointment), api.CancellationReasonDoctorAbsent)
	assert.Subset(t, f.ListPushedKinds(f.patient), []api.NotificationKind{api.NotificationKindAppointmentCancelled, api.NotificationKindRefundDue})
}

func TestRunningVisitStaysOpenForADay(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, defaultStart, appointment, f.patient, f.doctor)

	f.runJobsAt(dayAfterTheEnd.Add(-time.Second))

	assert.Equal(t, booking.StatusInProgress, f.reload(appointment).Status)
}

func TestUnclosedVisitThatBothJoinedIsCompleted(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, defaultStart, appointment, f.patient, f.doctor)

	f.runJobsAt(dayAfterTheEnd)

	assert.Equal(t, booking.StatusCompleted, f.reload(appointment).Status)
}

func TestUnclosedVisitWithoutThePatientIsRefunded(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, defaultStart, appointment, f.doctor)

	f.runJobsAt(dayAfterTheEnd)

	assertCancelledBySystem(t, f.reload(appointment), api.CancellationReasonVisitNotHeld)
	assertFullRefundIsDue(t, f.reload(appointment))
}
