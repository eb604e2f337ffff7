package payment

import (
	"context"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/audit"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/ledger"
	"tammeni.app/server/internal/normalize"
)

const (
	actionConfirmPayment audit.Action = "payment.confirm"
	actionRejectPayment  audit.Action = "payment.reject"
)

// ListQueue returns a page of the proofs that wait for review, by the appointment's start.
func (s *Service) ListQueue(ctx context.Context, params api.ListStaffPaymentsParams) (api.StaffPaymentList, error) {
	after, err := database.DecodeCursor[ledger.PaymentCursor](params.Cursor)
	if err != nil {
		return api.StaffPaymentList{}, err
	}
	tx := s.db.Autocommit(ctx)
	limit := database.GetPageSize(params.Limit)
	payments, err := s.ledger.ListSubmittedPayments(tx, after, limit+1)
	if err != nil {
		return api.StaffPaymentList{}, err
	}
	described, err := s.describeForStaff(tx, payments...)
	if err != nil {
		return api.StaffPaymentList{}, err
	}
	page, nextCursor := database.Paginate(described, limit, func(last api.StaffPayment) ledger.PaymentCursor {
		return ledger.PaymentCursor{StartsAt: last.Appointment.StartsAt, ID: last.Payment.ID}
	})
	totalCount, err := s.ledger.CountSubmittedPayments(tx)
	return api.StaffPaymentList{Items: page, NextCursor: nextCursor, TotalCount: totalCount}, err
}

// GetForStaff returns a payment in any status with its appointment.
func (s *Service) GetForStaff(ctx context.Context, id uuid.UUID) (api.StaffPayment, error) {
	tx := s.db.Autocommit(ctx)
	payment, err := s.ledger.GetPayment(tx, id)
	if err != nil {
		return api.StaffPayment{}, err
	}
	described, err := s.describeForStaff(tx, payment)
	if err != nil {
		return api.StaffPayment{}, err
	}
	return described[0], nil
}

// Confirm accepts a proof. The second of two reviewers gets already_reviewed.
func (s *Service) Confirm(ctx context.Context, id, staffID uuid.UUID) (api.StaffPayment, error) {
	return s.review(ctx, audit.Entry{ActorID: staffID, Action: actionConfirmPayment, SubjectID: id},
		func(tx *database.Tx, locked *booking.Locked) error {
			if err := s.ledger.ConfirmPayment(tx, id, staffID); err != nil {
				return err
			}
			return s.bookings.ApplyConfirmation(tx, locked)
		})
}

// Reject refuses a proof with a reason for the patient. The second of two reviewers gets already_reviewed.
func (s *Service) Reject(ctx context.Context, id, staffID uuid.UUID, reason string) (api.StaffPayment, error) {
	reason, err := requireText("reason", normalize.Multiline(reason))
	if err != nil {
		return api.StaffPayment{}, err
	}
	return s.review(ctx, audit.Entry{ActorID: staffID, Action: actionRejectPayment, SubjectID: id},
		func(tx *database.Tx, locked *booking.Locked) error {
			if err := s.ledger.RejectPayment(tx, id, staffID, reason); err != nil {
				return err
			}
			return s.bookings.ApplyRejection(tx, locked)
		})
}

// review runs decide on the locked appointment of the payment that decision names, and audits it.
func (s *Service) review(
	ctx context.Context, decision audit.Entry, decide func(tx *database.Tx, locked *booking.Locked) error,
) (api.StaffPayment, error) {
	err := s.db.Transaction(ctx, func(tx *database.Tx) error {
		payment, err := s.ledger.GetPayment(tx, decision.SubjectID)
		if err != nil {
			return err
		}
		locked, err := s.lockForStaff(tx, payment.AppointmentID, decision.ActorID)
		if err != nil {
			return err
		}
		if err := decide(tx, locked); err != nil {
			return err
		}
		return audit.Record(tx, decision)
	})
	if err != nil {
		return api.StaffPayment{}, err
	}
	return s.GetForStaff(ctx, decision.SubjectID)
}

// lockForStaff locks the appointment, or returns own_item_review if the staff member takes part in it.
func (s *Service) lockForStaff(tx *database.Tx, appointmentID, staffID uuid.UUID) (*booking.Locked, error) {
	appointment, err := booking.Get(tx, appointmentID)
	if err != nil {
		return nil, err
	}
	if staffID == appointment.PatientID || staffID == appointment.DoctorID {
		return nil, apperror.New(api.ErrorCodeOwnItemReview, "staff cannot decide on the money of their own appointment %s", appointmentID)
	}
	return s.bookings.Lock(tx, appointment)
}

func (s *Service) describeForStaff(tx *database.Tx, payments ...ledger.Payment) ([]api.StaffPayment, error) {
	appointmentIDs := make([]uuid.UUID, len(payments))
	for index, payment := range payments {
		appointmentIDs[index] = payment.AppointmentID
	}
	appointments, err := s.bookings.DescribeForStaff(tx, appointmentIDs)
	if err != nil {
		return nil, err
	}
	described := make([]api.StaffPayment, len(payments))
	for index, payment := range payments {
		described[index] = api.StaffPayment{Appointment: appointments[payment.AppointmentID], AttemptNumber: payment.AttemptNumber}
		if described[index].Payment, err = s.ledger.DescribePayment(payment); err != nil {
			return nil, err
		}
	}
	return described, nil
}
