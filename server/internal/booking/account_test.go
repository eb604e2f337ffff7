package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/booking"
)

func TestRevocationExpiresUnpaidHolds(t *testing.T) {
	f := newFixture(t)
	appointment := f.book()

	f.RevokeDoctor(f.doctor)

	assert.Equal(t, booking.StatusExpired, f.reload(appointment).Status)
}

func TestRevocationAllowsALateCancellationWithARefund(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.Clock.Set(defaultStart.Add(-time.Hour))

	f.RevokeDoctor(f.doctor)

	assertFullRefundIsDue(t, decodeAppointment(f.cancel(appointment)))
}

func TestRevocationAllowsNoReschedule(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()

	f.RevokeDoctor(f.doctor)

	assert.False(t, f.reload(appointment).CanReschedule)
	f.reschedule(appointment, laterStart).RequireError(http.StatusConflict, api.ErrorCodeDoctorUnavailable)
}

func TestRevokedDoctorsAppointmentCanBeReassigned(t *testing.T) {
	f := newReassignmentFixture(t)
	f.RevokeDoctor(f.doctor)

	assert.Equal(t, f.colleague.UserID, decodeAppointment(f.answer(f.propose(), "accept")).DoctorID)
}

func TestRevokedDoctorNoLongerSeesTheReason(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()

	f.RevokeDoctor(f.doctor)

	assert.Empty(t, f.doctor.GetAppointment(appointment.ID).Reason)
}

func TestRevokedDoctorCannotJoin(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, defaultStart, appointment, f.patient)

	f.RevokeDoctor(f.doctor)

	assertErrorCode(t, api.ErrorCodeDoctorNotVerified, f.doctor.RecordJoin(appointment.ID))
}

func TestPatientsDeletionFreesTheSlot(t *testing.T) {
	f := newFixture(t)
	f.bookConfirmed()

	f.patient.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Contains(t, f.NewPatient().ListSlotStarts(f.doctor), defaultStart)
}

func TestPatientsDeletionErasesTheNameAndTheReason(t *testing.T) {
	f := newFixture(t)
	completed := f.HoldVisit(f.patient, f.doctor, f.bookConfirmed())

	f.patient.Delete("/me").RequireStatus(http.StatusNoContent)

	seen := f.doctor.GetAppointment(completed.ID)
	assert.Empty(t, seen.Patient.FullName)
	assert.Empty(t, seen.Reason)
}

func TestDoctorsDeletionRefundsThePatient(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()

	f.doctor.Delete("/me").RequireStatus(http.StatusNoContent)

	cancelled := f.reload(appointment)
	assert.Equal(t, api.CancellationReasonAccountDeleted, *cancelled.CancellationReason)
	assertFullRefundIsDue(t, cancelled)
}

func TestDeletionCompletesAVisitThatBothJoined(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, defaultStart, appointment, f.patient, f.doctor)

	f.patient.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, booking.StatusCompleted, f.doctor.GetAppointment(appointment.ID).Status)
}
