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

func TestProofMovesTheAppointmentToPaymentSubmitted(t *testing.T) {
	f := newFixture(t)

	payment := f.submit()

	assert.Equal(t, api.AppointmentStatusPaymentSubmitted, f.reload().Status)
	assert.Equal(t, &payment, f.reload().Payment)
}

func TestPaymentIsForTheFeeAsBooked(t *testing.T) {
	f := newFixture(t)
	f.doctor.UpdateCredentials(func(request *api.CredentialsRequest) { request.FeeEgp = 500 }).RequireStatus(http.StatusOK)

	assert.Equal(t, servertest.DoctorFeeEGP, f.submit().AmountEgp)
}

func TestProofRefreshesTheStaffsScreens(t *testing.T) {
	f := newFixture(t)
	socket := f.staff.ConnectSocket()

	f.submit()

	assert.Contains(t, servertest.WaitForEvent[api.ResourceChangedEvent](socket, "resource:changed").Resources, api.ResourceStaff)
}

func TestWalletNumberIsNormalized(t *testing.T) {
	f := newFixture(t)
	request := f.patient.NewPaymentRequest()
	request.Method, request.Sender = api.TransferMethodWallet, " \u200e٠١٠١٢٣٤٥٦٧٨"

	assert.Equal(t, "+201012345678", servertest.Decode[api.Payment](f.postProof(request)).Sender)
}

func TestInvalidProofIsRefusedAtItsField(t *testing.T) {
	f := newFixture(t)
	ownPath := f.patient.UploadImage(api.UploadPurposePaymentProof)
	newRequest := func(proofPath string, method api.TransferMethod, sender string) api.PaymentRequest {
		return api.PaymentRequest{ProofPath: proofPath, Method: method, Sender: sender}
	}
	cases := map[string]struct {
		request      api.PaymentRequest
		field        string
		expectedCode api.FieldErrorCode
	}{
		"a blank sender":       {newRequest(ownPath, api.TransferMethodBank, "  "), "sender", api.FieldErrorCodeRequired},
		"a bad wallet number":  {newRequest(ownPath, api.TransferMethodWallet, "01312345678"), "sender", api.FieldErrorCodeInvalidPhone},
		"a path with NUL":      {newRequest("a\x00b", api.TransferMethodBank, "EG12"), "proof_path", api.FieldErrorCodeInvalidImage},
		"another user's image": {f.NewPatient().NewPaymentRequest(), "proof_path", api.FieldErrorCodeInvalidImage},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			response := f.patient.WithT(t).PostAppointmentAction(f.appointment.ID, "payments", testCase.request)

			response.RequireFieldError(testCase.field, testCase.expectedCode)
		})
	}
}

func TestSenderIsEncryptedAtRest(t *testing.T) {
	f := newFixture(t)
	payment := f.submit()

	stored, err := f.Services.Ledger.GetPayment(f.Autocommit(), payment.ID)

	require.NoError(t, err)
	assert.NotContains(t, string(stored.Sender), payment.Sender)
}

func TestRetriedProofReturnsTheFirstResult(t *testing.T) {
	f := newFixture(t)
	f.patient = f.patient.WithHeader("Idempotency-Key", "first")

	assert.Equal(t, f.submit(), f.submit())
}

func TestIdempotencyKeyOfAnotherAppointmentIsRefused(t *testing.T) {
	f := newFixture(t)
	other := f.patient.Book(f.doctor, servertest.DefaultStart.Add(time.Hour))
	f.patient = f.patient.WithHeader("Idempotency-Key", "first")
	f.patient.SubmitProof(other.ID)

	f.postProof(f.patient.NewPaymentRequest()).RequireError(http.StatusConflict, api.ErrorCodeIdempotencyKeyReused)
}

func TestSecondProofIsStaleWhileTheFirstWaits(t *testing.T) {
	f := newFixture(t)
	f.submit()

	f.postProof(f.patient.NewPaymentRequest()).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
}

func TestExpiredHoldTakesAProofAndStaysExpired(t *testing.T) {
	f := newFixture(t)
	f.runJobsAt(*f.appointment.HoldExpiresAt)

	f.submit()

	assert.Equal(t, api.AppointmentStatusExpired, f.reload().Status)
	assert.Equal(t, 1, f.getQueue("").TotalCount)
}

func TestExpiredHoldTakesOneProofAtATime(t *testing.T) {
	f := newFixture(t)
	f.runJobsAt(*f.appointment.HoldExpiresAt)
	f.submit()

	f.postProof(f.patient.NewPaymentRequest()).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
}

func TestHoldCancelledByTheDoctorsDeletionTakesAProof(t *testing.T) {
	f := newFixture(t)
	f.doctor.Delete("/me").RequireStatus(http.StatusNoContent)

	f.postProof(f.patient.NewPaymentRequest()).RequireStatus(http.StatusCreated)
}

func TestProofAfterThePatientCancelledIsStale(t *testing.T) {
	f := newFixture(t)
	f.cancel()

	f.postProof(f.patient.NewPaymentRequest()).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
}

func TestProofRejectedAfterThePatientCancelledCanBeReplaced(t *testing.T) {
	f := newFixture(t)
	payment := f.submit()
	f.cancel()
	f.reject(payment)

	f.confirm(f.submit())

	assert.Equal(t, servertest.DoctorFeeEGP, f.reload().Refund.AmountEgp)
}

func TestAnotherPatientCannotSubmitAProof(t *testing.T) {
	f := newFixture(t)
	f.patient = f.NewPatient()

	f.postProof(f.patient.NewPaymentRequest()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestProofIsReadableByItsPatientAndStaff(t *testing.T) {
	f := newFixture(t)
	payment := f.submit()

	for _, reader := range []*servertest.Client{f.patient, f.staff} {
		assert.Equal(t, "image/jpeg", http.DetectContentType(getProof(reader, payment).RequireStatus(http.StatusOK).Body))
	}
}

func TestProofIsHiddenFromOtherUsers(t *testing.T) {
	f := newFixture(t)
	payment := f.submit()

	for _, reader := range []*servertest.Client{f.doctor, f.NewPatient()} {
		getProof(reader, payment).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
