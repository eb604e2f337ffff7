package booking

import (
	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
)

// CheckAcceptsProof returns stale_state unless the appointment waits for a proof,
// or ended when money may have been transferred: against the patient's will, or after an earlier proof.
func (a Appointment) CheckAcceptsProof() error {
	mayBeOwedRefund := a.Status == StatusCancelled && (*a.CancelledBy != api.CancelledByPatient || a.PaymentID != nil)
	if a.Status == StatusPendingPayment || a.Status == StatusExpired || mayBeOwedRefund {
		return nil
	}
	return a.newStaleStateError("submit a proof for")
}

// ApplyProof makes the payment the appointment's latest attempt and stops a running hold's clock.
func (s *Service) ApplyProof(tx *database.Tx, locked *Locked, paymentID uuid.UUID) error {
	locked.PaymentID = &paymentID
	if locked.isReleased() {
		return s.save(tx, locked)
	}
	return s.transitionTo(tx, locked, StatusPaymentSubmitted)
}

// ApplyConfirmation follows the confirmation of the latest attempt. A cancelled or
// expired appointment is never revived: its payment is flagged for a refund.
func (s *Service) ApplyConfirmation(tx *database.Tx, locked *Locked) error {
	if locked.isReleased() {
		s.PublishChange(tx, locked.PatientID)
		return s.flagRefund(tx, locked)
	}
	if err := s.transitionTo(tx, locked, StatusConfirmed); err != nil {
		return err
	}
	return s.Notify(tx, locked.PatientID, api.NotificationKindPaymentConfirmed, locked.ID)
}

// ApplyRejection follows the rejection of the latest attempt. The hold resumes with
// time for a new proof, or expires if the start is too close or the doctor is no longer verified.
func (s *Service) ApplyRejection(tx *database.Tx, locked *Locked) error {
	if err := s.Notify(tx, locked.PatientID, api.NotificationKindPaymentRejected, locked.ID); err != nil {
		return err
	}
	if locked.isReleased() {
		s.PublishChange(tx, locked.PatientID)
		return nil
	}
	locked.setHoldDeadline(getLater(locked.HoldExpiresAt, tx.Now.Add(minimumResubmitTime)))
	if !locked.HoldExpiresAt.After(tx.Now) || !locked.doctor.IsVerified() {
		return s.expireAndNotify(tx, locked)
	}
	return s.transitionTo(tx, locked, StatusPendingPayment)
}
