package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/servertest"
)

var noShowStart = defaultStart.Add(15 * time.Minute)

func (f fixture) joinAt(t *testing.T, now time.Time, appointment api.Appointment, participants ...*servertest.Client) {
	t.Helper()
	f.Clock.Set(now)
	for _, participant := range participants {
		require.NoError(t, participant.RecordJoin(appointment.ID))
	}
}

func (f fixture) markNoShow(appointment api.Appointment) *servertest.Response {
	return f.doctor.PostAppointmentAction(appointment.ID, "no-show", nil)
}

func assertErrorCode(t *testing.T, expectedCode api.ErrorCode, err error) {
	t.Helper()
	assert.True(t, apperror.HasCode(err, expectedCode), "expected %s, got %v", expectedCode, err)
}

func TestJoinTenMinutesBeforeSetsInProgress(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()

	f.joinAt(t, defaultStart.Add(-10*time.Minute), appointment, f.patient)

	assert.Equal(t, booking.StatusInProgress, f.reload(appointment).Status)
}

func TestJoinBeforeTheWindowIsRefused(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.Clock.Set(defaultStart.Add(-10*time.Minute - time.Second))

	assertErrorCode(t, api.ErrorCodeJoinNotOpen, f.patient.RecordJoin(appointment.ID))
}

func TestJoinNeedsAConfirmedPayment(t *testing.T) {
	f := newFixture(t)
	appointment := f.book()
	f.patient.SubmitProof(appointment.ID)
	f.Clock.Set(defaultStart)

	assertErrorCode(t, api.ErrorCodeJoinNotOpen, f.patient.RecordJoin(appointment.ID))
}

func TestFirstJoinAfterTheWindowIsRefused(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, defaultStart, appointment, f.doctor)
	f.Clock.Set(afterJoinWindow)

	assertErrorCode(t, api.ErrorCodeJoinClosed, f.patient.RecordJoin(appointment.ID))
}

func TestRejoinClosesFifteenMinutesAfterTheEnd(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, defaultStart, appointment, f.patient, f.doctor)
	f.joinAt(t, appointment.EndsAt.Add(15*time.Minute), appointment, f.patient)

	f.Clock.Advance(time.Second)

	assertErrorCode(t, api.ErrorCodeJoinClosed, f.patient.RecordJoin(appointment.ID))
}

func TestJoinDeadlineDependsOnWhoHasJoined(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()

	f.joinAt(t, defaultStart, appointment, f.doctor)

	assertSameInstant(t, defaultStart.Add(30*time.Minute), f.reload(appointment).JoinClosesAt)
	assertSameInstant(t, defaultStart.Add(45*time.Minute), f.doctor.GetAppointment(appointment.ID).JoinClosesAt)
}

func TestJoinIsRefusedAfterAReportedAbsence(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.reportAbsence(appointment)
	f.Clock.Set(defaultStart)

	assertErrorCode(t, api.ErrorCodeDoctorUnavailable, f.patient.RecordJoin(appointment.ID))
}

func TestEachSideSeesWhetherTheOtherIsInTheCall(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()

	f.joinAt(t, defaultStart, appointment, f.patient)

	assert.True(t, f.doctor.GetAppointment(appointment.ID).IsOtherSideInCall)
	assert.False(t, f.reload(appointment).IsOtherSideInCall)
}

func TestVisitThatBothJoinedCanBeCompleted(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, booking.StatusCompleted, f.HoldVisit(f.patient, f.doctor, f.bookConfirmed()).Status)
}

func TestCompletionNeedsBothToHaveJoined(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, defaultStart, appointment, f.doctor)

	f.doctor.PostAppointmentAction(appointment.ID, "complete", nil).RequireError(http.StatusConflict, api.ErrorCodeBothMustJoin)
}

func TestSecondCompletionIsStale(t *testing.T) {
	f := newFixture(t)
	completed := f.HoldVisit(f.patient, f.doctor, f.bookConfirmed())

	f.doctor.PostAppointmentAction(completed.ID, "complete", nil).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
}

func TestNoShowAfterTheDoctorWaitedIsNotRefunded(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, noShowStart, appointment, f.doctor)
	f.Clock.Advance(time.Hour)

	f.markNoShow(appointment).RequireStatus(http.StatusOK)

	missed := f.reload(appointment)
	assert.Equal(t, booking.StatusNoShow, missed.Status)
	assert.Nil(t, missed.Refund)
}

func TestNoShowBeforeFifteenMinutesIsRefused(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, noShowStart.Add(-time.Second), appointment, f.doctor)

	f.markNoShow(appointment).RequireError(http.StatusConflict, api.ErrorCodeNoShowNotAllowed)
}

func TestNoShowIsRefusedIfTheDoctorLeftEarly(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, defaultStart, appointment, f.doctor)
	f.Clock.Set(noShowStart)

	f.markNoShow(appointment).RequireError(http.StatusConflict, api.ErrorCodeNoShowNotAllowed)
}

func TestNoShowIsRefusedIfThePatientEverJoined(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()
	f.joinAt(t, defaultStart, appointment, f.patient)
	f.joinAt(t, noShowStart, appointment, f.doctor)

	f.markNoShow(appointment).RequireError(http.StatusConflict, api.ErrorCodeNoShowNotAllowed)
}
