// Package payment takes proofs of transfer, and serves the staff's payment and refund queues.
package payment

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/ledger"
	"tammeni.app/server/internal/normalize"
	"tammeni.app/server/internal/upload"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Config   config.Payment
	DB       *database.DB
	Bookings *booking.Service
	Ledger   *ledger.Store
	Uploads  *upload.Service
}

// Service applies the payment and refund rules.
type Service struct {
	config   config.Payment
	db       *database.DB
	bookings *booking.Service
	ledger   *ledger.Store
	uploads  *upload.Service
}

// NewService returns a Service and registers its periodic job. The configuration must be valid.
func NewService(dependencies Dependencies) *Service {
	s := &Service{
		config:   dependencies.Config,
		db:       dependencies.DB,
		bookings: dependencies.Bookings,
		ledger:   dependencies.Ledger,
		uploads:  dependencies.Uploads,
	}
	s.db.RegisterPeriodicJob("erase_settled_transfers", time.Hour, s.eraseSettledTransfers)
	return s
}

// Submit stores the patient's proof for review. A repeated idempotencyKey returns the payment that it first created.
func (s *Service) Submit(
	ctx context.Context, appointmentID, patientID uuid.UUID, request api.PaymentRequest, idempotencyKey *string,
) (api.Payment, error) {
	sender, err := normalizeAccount("sender", request.Method, request.Sender)
	if err != nil {
		return api.Payment{}, err
	}
	request.Sender = sender
	var payment *ledger.Payment
	err = s.db.Transaction(ctx, func(tx *database.Tx) error {
		appointment, err := booking.GetForPatient(tx, appointmentID, patientID)
		if err != nil {
			return err
		}
		locked, err := s.bookings.Lock(tx, appointment)
		if err != nil {
			return err
		}
		if payment, err = s.findFirstResult(tx, appointment, idempotencyKey); payment != nil || err != nil {
			return err
		}
		payment, err = s.storeProof(tx, locked, request, idempotencyKey)
		return err
	})
	if err != nil {
		return api.Payment{}, err
	}
	return s.ledger.DescribePayment(*payment)
}

func (s *Service) findFirstResult(tx *database.Tx, appointment booking.Appointment, idempotencyKey *string) (*ledger.Payment, error) {
	if idempotencyKey == nil {
		return nil, nil
	}
	first, err := s.ledger.FindPaymentByKey(tx, appointment.PatientID, *idempotencyKey)
	if first != nil && first.AppointmentID != appointment.ID {
		return nil, ledger.NewKeyReusedError()
	}
	return first, err
}

func (s *Service) storeProof(tx *database.Tx, locked *booking.Locked, request api.PaymentRequest, idempotencyKey *string) (*ledger.Payment, error) {
	if err := locked.CheckAcceptsProof(); err != nil {
		return nil, err
	}
	attemptNumber, err := s.getNextAttemptNumber(tx, locked.Appointment)
	if err != nil {
		return nil, err
	}
	claim := upload.Claim{Path: request.ProofPath, OwnerID: locked.PatientID, Purpose: api.UploadPurposePaymentProof, Field: "proof_path"}
	if err := s.uploads.Claim(tx, claim); err != nil {
		return nil, err
	}
	payment := &ledger.Payment{
		ID:             database.NewID(),
		AppointmentID:  locked.ID,
		PatientID:      locked.PatientID,
		AmountEGP:      locked.FeeEGP,
		Reference:      locked.Reference,
		Status:         api.PaymentStatusSubmitted,
		AttemptNumber:  attemptNumber,
		Method:         request.Method,
		ProofPath:      &request.ProofPath,
		IdempotencyKey: idempotencyKey,
		CreatedAt:      tx.Now,
	}
	if err := s.ledger.InsertPayment(tx, payment, request.Sender); err != nil {
		return nil, err
	}
	return payment, s.bookings.ApplyProof(tx, locked, payment.ID)
}

// getNextAttemptNumber returns stale_state unless every earlier attempt was rejected.
func (s *Service) getNextAttemptNumber(tx *database.Tx, appointment booking.Appointment) (int, error) {
	if appointment.PaymentID == nil {
		return 1, nil
	}
	latest, err := s.ledger.GetPayment(tx, *appointment.PaymentID)
	if err != nil {
		return 0, err
	}
	if latest.Status != api.PaymentStatusRejected {
		return 0, apperror.New(api.ErrorCodeStaleState, "appointment %s already has a %s payment", appointment.ID, latest.Status)
	}
	return latest.AttemptNumber + 1, nil
}

// ReadProof returns the proof's JPEG to the paying patient or to staff. Anyone else gets not_found.
func (s *Service) ReadProof(ctx context.Context, id uuid.UUID, viewer auth.Principal) ([]byte, error) {
	payment, err := s.ledger.GetPayment(s.db.Autocommit(ctx), id)
	if err != nil {
		return nil, err
	}
	if payment.ProofPath == nil || (payment.PatientID != viewer.UserID && !viewer.IsStaff) {
		return nil, apperror.NotFound("payment")
	}
	return s.uploads.Read(ctx, *payment.ProofPath)
}

// normalizeAccount cleans a typed wallet number, InstaPay address or bank account.
// A wallet is a mobile number, and is returned in E.164.
func normalizeAccount(field string, method api.TransferMethod, text string) (string, error) {
	account, err := requireText(field, normalize.Line(normalize.Digits(text)))
	if err != nil || method != api.TransferMethodWallet {
		return account, err
	}
	phone, isValid := normalize.Phone(account)
	if !isValid {
		return "", apperror.Invalid(field, api.FieldErrorCodeInvalidPhone)
	}
	return phone, nil
}

func requireText(field, text string) (string, error) {
	if text == "" {
		return "", apperror.Invalid(field, api.FieldErrorCodeRequired)
	}
	return text, nil
}
