package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

func TestPaymentConfirmed(t *testing.T) {
	f := newFixture(t)

	f.confirm(f.submit())

	assert.Equal(t, api.AppointmentStatusConfirmed, f.reload().Status)
}

func TestConfirmationNotifiesThePatient(t *testing.T) {
	f := newFixture(t)

	f.confirm(f.submit())

	assert.Equal(t, []api.NotificationKind{api.NotificationKindPaymentConfirmed}, f.ListPushedKinds(f.patient))
}

func TestRejectionReturnsToPendingPaymentWithItsReason(t *testing.T) {
	f := newFixture(t)

	f.reject(f.submit())

	rejected := f.reload()
	assert.Equal(t, api.AppointmentStatusPendingPayment, rejected.Status)
	assert.Equal(t, "The amount is not visible", *rejected.Payment.RejectReason)
}

func TestRejectionNotifiesThePatient(t *testing.T) {
	f := newFixture(t)

	f.reject(f.submit())

	assert.Equal(t, []api.NotificationKind{api.NotificationKindPaymentRejected}, f.ListPushedKinds(f.patient))
}

func TestRejectionKeepsTheLinesOfItsReason(t *testing.T) {
	f := newFixture(t)

	f.staff.PostRejection(f.submit().ID, "الصورة غير واضحة\nThe image is unclear").RequireStatus(http.StatusOK)

	assert.Equal(t, "الصورة غير واضحة\nThe image is unclear", *f.reload().Payment.RejectReason)
}

func TestRejectionNeedsAReason(t *testing.T) {
	f := newFixture(t)

	f.staff.PostRejection(f.submit().ID, " \n ").RequireFieldError("reason", api.FieldErrorCodeRequired)
}

func TestRejectionSetsTheHoldsDeadline(t *testing.T) {
	at := servertest.GetWeekTime
	cases := map[string]struct{ rejectedAt, expectedDeadline time.Time }{
		"to the original one while that is far": {at(time.Sunday, 12, 0), at(time.Monday, 9, 0)},
		"two hours ahead when that is later":    {at(time.Monday, 15, 0), at(time.Monday, 17, 0)},
		"an hour before the start at the most":  {at(time.Tuesday, 8, 0), at(time.Tuesday, 9, 0)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			payment := f.submit()
			f.Clock.Set(testCase.rejectedAt)

			f.reject(payment)

			assert.WithinDuration(t, testCase.expectedDeadline, *f.reload().HoldExpiresAt, 0)
		})
	}
}

func TestRejectionInTheLastHourExpiresTheHold(t *testing.T) {
	f := newFixture(t)
	payment := f.submit()
	f.Clock.Set(servertest.DefaultStart.Add(-time.Hour))

	f.reject(payment)

	assert.Equal(t, api.AppointmentStatusExpired, f.reload().Status)
}

func TestRejectionAfterARevocationExpiresTheHold(t *testing.T) {
	f := newFixture(t)
	payment := f.submit()
	f.RevokeDoctor(f.doctor)

	f.reject(payment)

	assert.Equal(t, api.AppointmentStatusExpired, f.reload().Status)
}

func TestEveryAttemptIsKept(t *testing.T) {
	f := newFixture(t)
	rejected := f.reject(f.submit())

	confirmed := f.confirm(f.submit())

	detail := servertest.Decode[api.StaffAppointmentDetail](f.staff.Get("/staff/appointments/" + f.appointment.ID.String()))
	assert.Equal(t, []api.Payment{rejected, confirmed}, detail.Payments)
}

func TestQueueShowsTheAttemptNumber(t *testing.T) {
	f := newFixture(t)
	f.reject(f.submit())

	f.submit()

	assert.Equal(t, 2, f.getQueue("").Items[0].AttemptNumber)
}

func TestQueueSortsByTheAppointmentsStartAcrossPages(t *testing.T) {
	f := newFixture(t)
	later := f.submit()
	sooner := f.patient.SubmitProof(f.patient.Book(f.doctor, servertest.GetWeekTime(time.Monday, 10, 0)).ID)

	first := f.getQueue("limit=1")
	second := f.getQueue("limit=1&cursor=" + *first.NextCursor)

	assert.Equal(t, []api.Payment{sooner, later}, []api.Payment{first.Items[0].Payment, second.Items[0].Payment})
	assert.Nil(t, second.NextCursor)
}

func TestConfirmingThePaymentOfAnEndedAppointmentFlagsARefund(t *testing.T) {
	cases := map[string]struct {
		submitAndEnd   func(f fixture)
		expectedStatus api.AppointmentStatus
	}{
		"expired": {func(f fixture) {
			f.runJobsAt(*f.appointment.HoldExpiresAt)
			f.submit()
		}, api.AppointmentStatusExpired},
		"cancelled by the patient": {func(f fixture) {
			f.submit()
			f.cancel()
		}, api.AppointmentStatusCancelled},
		"past its join window before the job ran": {func(f fixture) {
			f.submit()
			f.Clock.Set(servertest.DefaultStart.Add(time.Hour))
		}, api.AppointmentStatusCancelled},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			testCase.submitAndEnd(f)

			f.confirm(f.getQueue("").Items[0].Payment)

			ended := f.reload()
			assert.Equal(t, testCase.expectedStatus, ended.Status)
			assert.Equal(t, api.RefundStatusDue, ended.Refund.Status)
		})
	}
}

func TestRejectingThePaymentOfACancelledAppointmentRefundsNothing(t *testing.T) {
	f := newFixture(t)
	payment := f.submit()
	f.cancel()

	f.reject(payment)

	assert.Equal(t, api.AppointmentStatusCancelled, f.reload().Status)
	assert.Nil(t, f.reload().Refund)
}

func TestOldAttemptCannotBeReviewedAgain(t *testing.T) {
	f := newFixture(t)
	rejected := f.reject(f.submit())
	f.submit()

	f.staff.PostConfirmation(rejected.ID).RequireError(http.StatusConflict, api.ErrorCodeAlreadyReviewed)
}

func TestTwoStaffReviewOnePaymentAtOnce(t *testing.T) {
	f := newFixture(t)
	payment, otherStaff := f.submit(), f.NewStaff()

	responses := servertest.SendConcurrently(
		func() *servertest.Response { return f.staff.PostConfirmation(payment.ID) },
		func() *servertest.Response { return otherStaff.PostRejection(payment.ID, "Unreadable") },
	)

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeAlreadyReviewed: 1}, servertest.CountByErrorCode(responses))
}

func TestStaffCannotReviewTheirOwnPayment(t *testing.T) {
	f := newFixture(t)
	f.GrantStaff(f.patient)

	f.patient.PostConfirmation(f.submit().ID).RequireError(http.StatusForbidden, api.ErrorCodeOwnItemReview)
}

func TestReviewsAreAudited(t *testing.T) {
	f := newFixture(t)

	rejected := f.reject(f.submit())
	confirmed := f.confirm(f.submit())

	assert.Equal(t, []string{"payment.reject"}, f.ListAuditedActions(f.staff, rejected.ID))
	assert.Equal(t, []string{"payment.confirm"}, f.ListAuditedActions(f.staff, confirmed.ID))
}

func TestPaymentQueueNeedsStaff(t *testing.T) {
	f := newFixture(t)
	payment := f.submit()

	for _, response := range []*servertest.Response{
		f.doctor.Get("/staff/payments"), f.doctor.Get("/staff/payments/" + payment.ID.String()),
		f.doctor.PostConfirmation(payment.ID), f.doctor.PostRejection(payment.ID, "Unreadable"),
	} {
		response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}
