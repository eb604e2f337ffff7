package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

var (
	walletDestination   = api.RefundDestination{Method: api.TransferMethodWallet, Address: "+201112345678"}
	instaPayDestination = api.RefundDestination{Method: api.TransferMethodInstapay, Address: "new@instapay"}
)

// flagRefund pays for the appointment and cancels it.
func (f fixture) flagRefund() api.Refund {
	f.confirm(f.submit())
	f.cancel()
	return *f.reload().Refund
}

func (f fixture) saveDestination(destination api.RefundDestination) {
	f.patient.Put("/me/refund-destination", destination).RequireStatus(http.StatusOK)
}

func (f fixture) getRefund(refund api.Refund) api.Refund {
	return servertest.Decode[api.StaffRefund](f.staff.Get("/staff/refunds/" + refund.ID.String())).Refund
}

func (f fixture) getRefundQueue(query string) api.StaffRefundList {
	return servertest.Decode[api.StaffRefundList](f.staff.Get("/staff/refunds?" + query))
}

func postRefund(staff *servertest.Client, payment api.Payment, amountEGP int) *servertest.Response {
	return staff.Post("/staff/refunds", api.RefundRequest{PaymentID: payment.ID, AmountEgp: amountEGP, Reason: "A wrong amount was sent"})
}

func markSent(staff *servertest.Client, refund api.Refund) *servertest.Response {
	return markSentTo(staff, refund, walletDestination)
}

// markSentTo sends no body for a nil destination.
func markSentTo(staff *servertest.Client, refund api.Refund, destination any) *servertest.Response {
	return staff.Post("/staff/refunds/"+refund.ID.String()+"/mark-sent", destination)
}

func TestRefundQueueIsOldestFirstAcrossPages(t *testing.T) {
	f := newFixture(t)
	older := f.flagRefund()
	f.Clock.Advance(time.Minute)
	f.appointment = f.patient.Book(f.doctor, servertest.DefaultStart)
	newer := f.flagRefund()

	first := f.getRefundQueue("limit=1")
	second := f.getRefundQueue("limit=1&cursor=" + *first.NextCursor)

	assert.Equal(t, []api.Refund{older, newer}, []api.Refund{first.Items[0].Refund, second.Items[0].Refund})
}

func TestStaffSeeThePatientsDestination(t *testing.T) {
	f := newFixture(t)
	refund := f.flagRefund()

	f.saveDestination(api.RefundDestination{Method: api.TransferMethodWallet, Address: "٠١١ ١٢٣٤ ٥٦٧٨"})

	assert.Equal(t, &walletDestination, f.getRefund(refund).Destination)
}

func TestBlankDestinationIsRefused(t *testing.T) {
	f := newFixture(t)

	response := f.patient.Put("/me/refund-destination", api.RefundDestination{Method: api.TransferMethodBank, Address: " "})

	response.RequireFieldError("address", api.FieldErrorCodeRequired)
}

func TestRefundCannotBeSentWithoutADestination(t *testing.T) {
	f := newFixture(t)

	markSent(f.staff, f.flagRefund()).RequireError(http.StatusConflict, api.ErrorCodeRefundDestinationRequired)
}

func TestPatientSeesThatTheRefundWasSent(t *testing.T) {
	f := newFixture(t)
	f.saveDestination(walletDestination)

	markSent(f.staff, f.flagRefund()).RequireStatus(http.StatusOK)

	assert.Equal(t, api.RefundStatusSent, f.reload().Refund.Status)
}

func TestPatientIsNotifiedOfASentRefund(t *testing.T) {
	f := newFixture(t)
	f.saveDestination(walletDestination)

	markSent(f.staff, f.flagRefund()).RequireStatus(http.StatusOK)

	assert.Contains(t, f.ListPushedKinds(f.patient), api.NotificationKindRefundSent)
}

func TestSentRefundLeavesTheQueue(t *testing.T) {
	f := newFixture(t)
	f.saveDestination(walletDestination)

	markSent(f.staff, f.flagRefund()).RequireStatus(http.StatusOK)

	assert.Empty(t, f.getRefundQueue("").Items)
}

func TestSentRefundKeepsItsDestination(t *testing.T) {
	f := newFixture(t)
	f.saveDestination(walletDestination)
	markSent(f.staff, f.flagRefund()).RequireStatus(http.StatusOK)

	f.saveDestination(instaPayDestination)

	assert.Equal(t, &walletDestination, f.reload().Refund.Destination)
}

func TestRefundRecordsTheTransfersDestinationAfterThePatientReplacedIt(t *testing.T) {
	f := newFixture(t)
	f.saveDestination(walletDestination)
	displayed := f.getRefund(f.flagRefund())
	f.saveDestination(instaPayDestination)

	markSentTo(f.staff, displayed, displayed.Destination).RequireStatus(http.StatusOK)

	assert.Equal(t, &walletDestination, f.reload().Refund.Destination)
}

func TestRefundSentWithoutABodyRecordsNoDestination(t *testing.T) {
	f := newFixture(t)
	f.saveDestination(walletDestination)

	markSentTo(f.staff, f.flagRefund(), nil).RequireStatus(http.StatusOK)

	assert.Nil(t, f.reload().Refund.Destination)
}

func TestRefundCannotBeSentToAnInvalidWalletNumber(t *testing.T) {
	f := newFixture(t)
	f.saveDestination(walletDestination)

	response := markSentTo(f.staff, f.flagRefund(), api.RefundDestination{Method: api.TransferMethodWallet, Address: "123"})

	response.RequireFieldError("address", api.FieldErrorCodeInvalidPhone)
}

func TestTwoStaffSendOneRefundAtOnce(t *testing.T) {
	f := newFixture(t)
	f.saveDestination(walletDestination)
	refund, otherStaff := f.flagRefund(), f.NewStaff()

	responses := servertest.SendConcurrently(
		func() *servertest.Response { return markSent(f.staff, refund) },
		func() *servertest.Response { return markSent(otherStaff, refund) },
	)

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeAlreadyRefunded: 1}, servertest.CountByErrorCode(responses))
}

func TestStaffOpenARefundWithAnAmountAndAReason(t *testing.T) {
	f := newFixture(t)

	postRefund(f.staff, f.confirm(f.submit()), 50).RequireStatus(http.StatusCreated)

	refund := f.reload().Refund
	assert.Equal(t, 50, refund.AmountEgp)
	assert.Equal(t, "A wrong amount was sent", *refund.Reason)
}

func TestUnreviewedPaymentCannotBeRefunded(t *testing.T) {
	f := newFixture(t)

	postRefund(f.staff, f.submit(), 50).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
}

func TestPaymentIsRefundedAtMostOnce(t *testing.T) {
	f := newFixture(t)
	f.flagRefund()

	postRefund(f.staff, *f.reload().Payment, 50).RequireError(http.StatusConflict, api.ErrorCodeAlreadyRefunded)
}

// refundOverpayment pays for the appointment and has staff open a refund of amountEGP.
func (f fixture) refundOverpayment(amountEGP int) api.Refund {
	return servertest.Decode[api.StaffRefund](postRefund(f.staff, f.confirm(f.submit()), amountEGP)).Refund
}

func TestCancellationAddsTheFeeToTheRefundOfAnOverpayment(t *testing.T) {
	f := newFixture(t)
	f.refundOverpayment(50)

	f.cancel()

	require.Equal(t, 1, f.CountRows("refunds"))
	assert.Equal(t, servertest.DoctorFeeEGP+50, f.reload().Refund.AmountEgp)
}

func TestCancellationRaisesARefundOpenedAfterTheStartToTheFee(t *testing.T) {
	f := newFixture(t)
	payment := f.confirm(f.submit())
	f.Clock.Set(f.appointment.StartsAt.Add(10 * time.Minute))
	postRefund(f.staff, payment, 50).RequireStatus(http.StatusCreated)

	f.runJobsAt(f.appointment.StartsAt.Add(time.Hour))

	assert.Equal(t, servertest.DoctorFeeEGP, f.reload().Refund.AmountEgp)
}

func TestRefundCannotBeSentWhileItsVisitIsBooked(t *testing.T) {
	f := newFixture(t)
	f.saveDestination(walletDestination)

	markSent(f.staff, f.refundOverpayment(50)).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
}

func TestRefundIsNotQueuedWhileItsVisitIsBooked(t *testing.T) {
	f := newFixture(t)

	f.refundOverpayment(50)

	assert.Empty(t, f.getRefundQueue("").Items)
	assert.Zero(t, servertest.Decode[api.StaffSummary](f.staff.Get("/staff/summary")).RefundCount)
}

func TestRefundJoinsTheQueueWhenItsVisitEnds(t *testing.T) {
	f := newFixture(t)
	refund := f.refundOverpayment(50)

	f.HoldVisit(f.patient, f.doctor, f.appointment)

	assert.Equal(t, refund, f.getRefundQueue("").Items[0].Refund)
}

func TestRefundOfARejectedAttemptCanBeSentWhileTheVisitIsBooked(t *testing.T) {
	f := newFixture(t)
	f.saveDestination(walletDestination)
	refund := servertest.Decode[api.StaffRefund](postRefund(f.staff, f.reject(f.submit()), 40)).Refund
	f.confirm(f.submit())

	markSent(f.staff, refund).RequireStatus(http.StatusOK)
}

func TestRefundOfARejectedAttemptLeavesTheNextOneRefundable(t *testing.T) {
	f := newFixture(t)
	postRefund(f.staff, f.reject(f.submit()), 40).RequireStatus(http.StatusCreated)

	f.flagRefund()

	assert.Len(t, f.getRefundQueue("").Items, 2)
}

func TestRefundDecisionsAreAudited(t *testing.T) {
	f := newFixture(t)
	f.saveDestination(walletDestination)

	refund := f.refundOverpayment(50)
	f.cancel()
	markSent(f.staff, refund).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"refund.open", "refund.send"}, f.ListAuditedActions(f.staff, refund.ID))
}

func TestStaffCannotRefundThemselves(t *testing.T) {
	f := newFixture(t)
	f.GrantStaff(f.patient)

	postRefund(f.patient, f.confirm(f.submit()), 50).RequireError(http.StatusForbidden, api.ErrorCodeOwnItemReview)
}

func TestRefundQueueNeedsStaff(t *testing.T) {
	f := newFixture(t)
	refund := f.flagRefund()

	for _, response := range []*servertest.Response{
		f.patient.Get("/staff/refunds"), f.patient.Get("/staff/refunds/" + refund.ID.String()),
		postRefund(f.patient, *f.reload().Payment, 50), markSent(f.patient, refund),
	} {
		response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}
