package payment_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

func (f fixture) deletePatient() {
	f.patient.Delete("/me").RequireStatus(http.StatusNoContent)
}

func (f fixture) assertTransferDetailsAreErased(t *testing.T, payment api.Payment) {
	t.Helper()
	assert.Empty(t, servertest.Decode[api.StaffPayment](f.staff.Get("/staff/payments/"+payment.ID.String())).Payment.Sender)
	assert.Equal(t, http.StatusNotFound, getProof(f.staff, payment).Status)
	assert.Zero(t, f.CountRows("refund_destinations"))
}

func TestDeletionPreviewSumsTheMoneyThatMayBeDue(t *testing.T) {
	f := newFixture(t)
	f.flagRefund()
	f.patient.BookConfirmed(f.doctor, servertest.DefaultStart)
	f.patient.SubmitProof(f.patient.Book(f.doctor, servertest.DefaultStart.Add(time.Hour)).ID)
	f.patient.Book(f.doctor, servertest.DefaultStart.Add(2*time.Hour))

	preview := servertest.Decode[api.DeletionPreview](f.patient.Get("/me/deletion-preview"))

	assert.Equal(t, 3*servertest.DoctorFeeEGP, preview.RefundEgp)
}

func TestDeletionPreviewAddsTheFeeToTheRefundOfAnOverpayment(t *testing.T) {
	f := newFixture(t)
	f.refundOverpayment(50)

	preview := servertest.Decode[api.DeletionPreview](f.patient.Get("/me/deletion-preview"))

	assert.Equal(t, servertest.DoctorFeeEGP+50, preview.RefundEgp)
}

func TestDeletionFlagsARefundToTheSavedDestination(t *testing.T) {
	f := newFixture(t)
	f.confirm(f.submit())
	f.saveDestination(walletDestination)

	f.deletePatient()

	assert.Equal(t, &walletDestination, f.getRefundQueue("").Items[0].Refund.Destination)
}

func TestDeletionWithoutADestinationRefundsTheSender(t *testing.T) {
	f := newFixture(t)
	payment := f.confirm(f.submit())

	f.deletePatient()

	expected := api.RefundDestination{Method: payment.Method, Address: payment.Sender}
	assert.Equal(t, &expected, f.getRefundQueue("").Items[0].Refund.Destination)
}

func TestDeletionKeepsAProofThatWaitsForReview(t *testing.T) {
	f := newFixture(t)
	payment := f.submit()

	f.deletePatient()

	getProof(f.staff, payment).RequireStatus(http.StatusOK)
}

func TestDeletionErasesSettledTransferDetails(t *testing.T) {
	f := newFixture(t)
	f.saveDestination(walletDestination)
	payment := f.reject(f.submit())

	f.deletePatient()

	f.assertTransferDetailsAreErased(t, payment)
}

func TestDeletedPatientsDetailsAreErasedOnceTheMoneyIsSettled(t *testing.T) {
	f := newFixture(t)
	payment := f.submit()
	f.deletePatient()
	f.confirm(payment)
	refund := f.getRefundQueue("").Items[0].Refund
	markSent(f.staff, refund).RequireStatus(http.StatusOK)

	f.RunPeriodicJobs()

	f.assertTransferDetailsAreErased(t, payment)
	assert.Nil(t, f.getRefund(refund).Destination)
}

func TestRefundCannotBeOpenedOnceADeletedPatientsDestinationIsErased(t *testing.T) {
	f := newFixture(t)
	payment := f.reject(f.submit())
	f.deletePatient()

	postRefund(f.staff, payment, 50).RequireError(http.StatusConflict, api.ErrorCodeRefundDestinationRequired)
}

func TestRefundCanBeOpenedForAProofThatOutlivedItsPatient(t *testing.T) {
	f := newFixture(t)
	payment := f.submit()
	f.deletePatient()

	postRefund(f.staff, f.reject(payment), 50).RequireStatus(http.StatusCreated)
}

func TestRefundOpenedDuringTheErasureJobKeepsItsDestination(t *testing.T) {
	f := newFixture(t)
	payment := f.submit()
	f.deletePatient()
	f.reject(payment)
	// The table lock stops the request between its check of the destination and its insert.
	lock := f.Autocommit().Begin()
	defer lock.Rollback()
	require.NoError(t, lock.Exec("LOCK TABLE refunds IN SHARE MODE").Error)
	var running sync.WaitGroup
	running.Go(func() { assert.Equal(t, http.StatusCreated, postRefund(f.staff, payment, 50).Status) })
	f.WaitForBlockedStatements(1)
	running.Go(func() { assert.NoError(t, f.DB.RunPeriodicJobs(t.Context())) })
	f.WaitForBlockedStatements(2)

	require.NoError(t, lock.Rollback().Error)

	running.Wait()
	assert.NotNil(t, f.getRefundQueue("").Items[0].Refund.Destination)
}
