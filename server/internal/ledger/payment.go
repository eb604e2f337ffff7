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
	senderColumn       = encryption.Column{Table: "payments", Name: "sender"}
	rejectReasonColumn = encryption.Column{Table: "payments", Name: "reject_reason"}
)

// Payment is a row of payments: one proof of transfer and its review.
type Payment struct {
	ID             uuid.UUID
	AppointmentID  uuid.UUID
	PatientID      uuid.UUID
	AmountEGP      int `gorm:"column:amount_egp"`
	Reference      string
	Status         api.PaymentStatus
	AttemptNumber  int
	Method         api.TransferMethod
	Sender         encryption.Ciphertext
	ProofPath      *string
	RejectReason   encryption.Ciphertext
	ReviewedBy     *uuid.UUID
	ReviewedAt     *time.Time
	IdempotencyKey *string
	CreatedAt      time.Time
}

// PaymentCursor is the sort key of the payment queue.
type PaymentCursor struct {
	StartsAt time.Time
	ID       uuid.UUID
}

// GetPayment returns the payment, or not_found.
func (s *Store) GetPayment(tx *database.Tx, id uuid.UUID) (Payment, error) {
	return getByID[Payment](tx, "payment", id)
}

// GetPayments returns the payments among ids, by id.
func (s *Store) GetPayments(tx *database.Tx, ids []uuid.UUID) (map[uuid.UUID]Payment, error) {
	payments, err := listPayments(tx, "id IN ?", ids)
	paymentsByID := make(map[uuid.UUID]Payment, len(payments))
	for _, payment := range payments {
		paymentsByID[payment.ID] = payment
	}
	return paymentsByID, err
}

// FindPaymentByKey returns the patient's payment with idempotencyKey, or nil.
func (s *Store) FindPaymentByKey(tx *database.Tx, patientID uuid.UUID, idempotencyKey string) (*Payment, error) {
	payments, err := listPayments(tx, "patient_id = ? AND idempotency_key = ?", patientID, idempotencyKey)
	if err != nil || len(payments) == 0 {
		return nil, err
	}
	return &payments[0], nil
}

// ListAppointmentPayments returns every attempt of the appointment, oldest first.
func (s *Store) ListAppointmentPayments(tx *database.Tx, appointmentID uuid.UUID) ([]Payment, error) {
	return listPayments(tx, "appointment_id = ?", appointmentID)
}

// ListPatientPayments returns every payment of the patient, oldest first.
func (s *Store) ListPatientPayments(tx *database.Tx, patientID uuid.UUID) ([]Payment, error) {
	return listPayments(tx, "patient_id = ?", patientID)
}

func listPayments(tx *database.Tx, condition string, args ...any) ([]Payment, error) {
	var payments []Payment
	if err := tx.Where(condition, args...).Order("created_at, attempt_number").Find(&payments).Error; err != nil {
		return nil, fmt.Errorf("list payments where %s: %w", condition, err)
	}
	return payments, nil
}

// ListSubmittedPayments returns up to limit proofs that wait for review, past after, by the appointment's start.
func (s *Store) ListSubmittedPayments(tx *database.Tx, after *PaymentCursor, limit int) ([]Payment, error) {
	query := tx.Joins("JOIN appointments ON appointments.id = appointment_id").
		Where("payments.status = 'submitted'").Order("starts_at, payments.id").Limit(limit)
	if after != nil {
		query = query.Where("(starts_at, payments.id) > (?, ?)", after.StartsAt, after.ID)
	}
	var payments []Payment
	if err := query.Find(&payments).Error; err != nil {
		return nil, fmt.Errorf("list submitted payments: %w", err)
	}
	return payments, nil
}

// CountSubmittedPayments returns the number of proofs that wait for review.
func (s *Store) CountSubmittedPayments(tx *database.Tx) (int, error) {
	var rowCount int64
	if err := tx.Model(&Payment{}).Where("status = 'submitted'").Count(&rowCount).Error; err != nil {
		return 0, fmt.Errorf("count submitted payments: %w", err)
	}
	return int(rowCount), nil
}

// InsertPayment encrypts sender into payment and stores it.
func (s *Store) InsertPayment(tx *database.Tx, payment *Payment, sender string) error {
	payment.Sender = s.keyring.EncryptString(senderColumn, payment.ID, sender)
	err := tx.Create(payment).Error
	if database.IsConstraintViolation(err, "payments_idempotency_key") {
		return NewKeyReusedError()
	}
	if err != nil {
		return fmt.Errorf("insert payment of appointment %s: %w", payment.AppointmentID, err)
	}
	return nil
}

// NewKeyReusedError reports an Idempotency-Key that belongs to another payment.
func NewKeyReusedError() error {
	return apperror.New(api.ErrorCodeIdempotencyKeyReused, "the Idempotency-Key was used for another payment")
}

// ConfirmPayment records the confirmation, or returns already_reviewed.
func (s *Store) ConfirmPayment(tx *database.Tx, id, reviewerID uuid.UUID) error {
	return recordReview(tx, id, Payment{Status: api.PaymentStatusConfirmed, ReviewedBy: &reviewerID})
}

// RejectPayment records the rejection, or returns already_reviewed.
func (s *Store) RejectPayment(tx *database.Tx, id, reviewerID uuid.UUID, reason string) error {
	return recordReview(tx, id, Payment{
		Status:       api.PaymentStatusRejected,
		ReviewedBy:   &reviewerID,
		RejectReason: s.keyring.EncryptString(rejectReasonColumn, id, reason),
	})
}

func recordReview(tx *database.Tx, id uuid.UUID, review Payment) error {
	review.ReviewedAt = &tx.Now
	result := tx.Where("id = ? AND status = 'submitted'", id).Updates(&review)
	if result.Error != nil {
		return fmt.Errorf("record review of payment %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeAlreadyReviewed, "payment %s is already reviewed", id)
	}
	return nil
}

// DescribePayment returns payment in the API's type, decrypted.
func (s *Store) DescribePayment(payment Payment) (api.Payment, error) {
	described := api.Payment{
		ID:            payment.ID,
		AppointmentID: payment.AppointmentID,
		AmountEgp:     payment.AmountEGP,
		Reference:     payment.Reference,
		Status:        payment.Status,
		Method:        payment.Method,
		CreatedAt:     payment.CreatedAt,
		ReviewedAt:    payment.ReviewedAt,
	}
	sender, err := s.decryptOptional(senderColumn, payment.ID, payment.Sender)
	if err != nil {
		return api.Payment{}, err
	}
	if sender != nil {
		described.Sender = *sender
	}
	described.RejectReason, err = s.decryptOptional(rejectReasonColumn, payment.ID, payment.RejectReason)
	return described, err
}

// DescribePayments applies DescribePayment to each of payments.
func (s *Store) DescribePayments(payments []Payment) ([]api.Payment, error) {
	described := make([]api.Payment, len(payments))
	for index, payment := range payments {
		var err error
		if described[index], err = s.DescribePayment(payment); err != nil {
			return nil, err
		}
	}
	return described, nil
}
