package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
)

var (
	refundReasonColumn    = encryption.Column{Table: "refunds", Name: "reason"}
	sentDestinationColumn = encryption.Column{Table: "refunds", Name: "destination"}
)

// deferredCondition holds for a refund whose payment still pays for an upcoming or running
// visit. A payment is refunded once, so the refund waits: a cancellation would raise its amount.
const deferredCondition = `EXISTS (
	SELECT FROM appointments
	WHERE appointments.id = refunds.appointment_id AND appointments.payment_id = refunds.payment_id
	  AND appointments.status IN ('confirmed', 'in_progress'))`

// queuedCondition selects the staff's refund queue.
const queuedCondition = "refunds.status = 'due' AND NOT " + deferredCondition

// Refund is a row of refunds. A payment has at most one.
type Refund struct {
	ID            uuid.UUID
	PaymentID     uuid.UUID
	AppointmentID uuid.UUID
	PatientID     uuid.UUID
	AmountEGP     int `gorm:"column:amount_egp"`
	Status        api.RefundStatus
	Reason        encryption.Ciphertext
	Destination   encryption.Ciphertext
	OpenedBy      *uuid.UUID
	SentBy        *uuid.UUID
	SentAt        *time.Time
	CreatedAt     time.Time
}

// RefundCursor is the sort key of the refund queue.
type RefundCursor struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// GetRefund returns the refund, or not_found.
func (s *Store) GetRefund(tx *database.Tx, id uuid.UUID) (Refund, error) {
	return getByID[Refund](tx, "refund", id)
}

// DescribeAppointmentRefunds returns the refunds of the appointments, oldest first, as DescribeRefunds does.
func (s *Store) DescribeAppointmentRefunds(tx *database.Tx, appointmentIDs ...uuid.UUID) ([]api.Refund, error) {
	var refunds []Refund
	if err := tx.Order("created_at, id").Find(&refunds, "appointment_id IN ?", appointmentIDs).Error; err != nil {
		return nil, fmt.Errorf("list refunds of %d appointments: %w", len(appointmentIDs), err)
	}
	return s.DescribeRefunds(tx, refunds)
}

// ListDueRefunds returns up to limit due refunds past after, oldest first, without the deferred ones.
func (s *Store) ListDueRefunds(tx *database.Tx, after *RefundCursor, limit int) ([]Refund, error) {
	query := tx.Where(queuedCondition).Order("created_at, id").Limit(limit)
	if after != nil {
		query = query.Where("(created_at, id) > (?, ?)", after.CreatedAt, after.ID)
	}
	var refunds []Refund
	if err := query.Find(&refunds).Error; err != nil {
		return nil, fmt.Errorf("list due refunds: %w", err)
	}
	return refunds, nil
}

// CountDueRefunds returns the number of refunds that ListDueRefunds pages through.
func (s *Store) CountDueRefunds(tx *database.Tx) (int, error) {
	var rowCount int64
	if err := tx.Model(&Refund{}).Where(queuedCondition).Count(&rowCount).Error; err != nil {
		return 0, fmt.Errorf("count due refunds: %w", err)
	}
	return int(rowCount), nil
}

// IsRefundDeferred reports whether the refund must wait for the end of its appointment.
// A refund that is not deferred never becomes so, and its amount is final.
func (s *Store) IsRefundDeferred(tx *database.Tx, id uuid.UUID) (bool, error) {
	var rowCount int64
	if err := tx.Model(&Refund{}).Where("id = ? AND "+deferredCondition, id).Count(&rowCount).Error; err != nil {
		return false, fmt.Errorf("check deferral of refund %s: %w", id, err)
	}
	return rowCount > 0, nil
}

// FlagRefund makes the fee due, and reports false unless the payment is confirmed. Call it
// once for a payment. A refund that staff opened before the start returns an overpayment,
// so the fee is added to it; a later one is for the visit itself, and rises to the fee.
func (s *Store) FlagRefund(tx *database.Tx, paymentID uuid.UUID) (bool, error) {
	result := tx.Exec(`
		INSERT INTO refunds (id, payment_id, appointment_id, patient_id, amount_egp, status, created_at)
		SELECT ?, id, appointment_id, patient_id, amount_egp, 'due', ? FROM payments WHERE id = ? AND status = 'confirmed'
		ON CONFLICT (payment_id) DO UPDATE SET amount_egp = CASE
			WHEN refunds.created_at < (SELECT starts_at FROM appointments WHERE id = refunds.appointment_id)
			THEN refunds.amount_egp + excluded.amount_egp
			ELSE greatest(refunds.amount_egp, excluded.amount_egp) END`, database.NewID(), tx.Now, paymentID)
	if result.Error != nil {
		return false, fmt.Errorf("flag refund of payment %s: %w", paymentID, result.Error)
	}
	return result.RowsAffected > 0, nil
}

// OpenRefund stores a refund that a staff member decided on, or returns already_refunded.
func (s *Store) OpenRefund(tx *database.Tx, payment Payment, staffID uuid.UUID, amountEGP int, reason string) (Refund, error) {
	id := database.NewID()
	refund := Refund{
		ID:            id,
		PaymentID:     payment.ID,
		AppointmentID: payment.AppointmentID,
		PatientID:     payment.PatientID,
		AmountEGP:     amountEGP,
		Status:        api.RefundStatusDue,
		Reason:        s.keyring.EncryptString(refundReasonColumn, id, reason),
		OpenedBy:      &staffID,
		CreatedAt:     tx.Now,
	}
	err := tx.Create(&refund).Error
	if database.IsConstraintViolation(err, "refunds_payment_id_key") {
		return Refund{}, apperror.New(api.ErrorCodeAlreadyRefunded, "payment %s already has a refund", payment.ID)
	}
	if err != nil {
		return Refund{}, fmt.Errorf("open refund of payment %s: %w", payment.ID, err)
	}
	return refund, nil
}

// MarkRefundSent records that the refund went to destination, which is nil if it is
// unknown. It returns already_refunded unless the refund is due.
func (s *Store) MarkRefundSent(tx *database.Tx, id, staffID uuid.UUID, destination *api.RefundDestination) error {
	sent := Refund{Status: api.RefundStatusSent, SentBy: &staffID, SentAt: &tx.Now}
	if destination != nil {
		var err error
		if sent.Destination, err = s.keyring.EncryptJSON(sentDestinationColumn, id, destination); err != nil {
			return err
		}
	}
	result := tx.Where("id = ? AND status = 'due'", id).Updates(&sent)
	if result.Error != nil {
		return fmt.Errorf("mark refund %s as sent: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeAlreadyRefunded, "refund %s is already sent", id)
	}
	return nil
}

// DescribeRefunds returns refunds in the API's type, decrypted. A due refund shows
// the patient's current destination, and a sent one shows where it went, if that is known.
func (s *Store) DescribeRefunds(tx *database.Tx, refunds []Refund) ([]api.Refund, error) {
	patientIDs := make([]uuid.UUID, len(refunds))
	for index, refund := range refunds {
		patientIDs[index] = refund.PatientID
	}
	destinations, err := s.getDestinations(tx, patientIDs)
	if err != nil {
		return nil, err
	}
	described := make([]api.Refund, len(refunds))
	for index, refund := range refunds {
		if described[index], err = s.describeRefund(refund, destinations[refund.PatientID]); err != nil {
			return nil, err
		}
	}
	return described, nil
}

func (s *Store) describeRefund(refund Refund, currentDestination *api.RefundDestination) (api.Refund, error) {
	reason, err := s.decryptOptional(refundReasonColumn, refund.ID, refund.Reason)
	if err != nil {
		return api.Refund{}, err
	}
	described := api.Refund{
		ID:            refund.ID,
		PaymentID:     refund.PaymentID,
		AppointmentID: refund.AppointmentID,
		AmountEgp:     refund.AmountEGP,
		Status:        refund.Status,
		Reason:        reason,
		CreatedAt:     refund.CreatedAt,
		SentAt:        refund.SentAt,
	}
	if refund.Status == api.RefundStatusDue {
		described.Destination = currentDestination
	} else if refund.Destination != nil {
		err = s.keyring.DecryptJSON(sentDestinationColumn, refund.ID, refund.Destination, &described.Destination)
	}
	return described, err
}
