package payment

import (
	"context"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/audit"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/ledger"
	"tammeni.app/server/internal/normalize"
)

const (
	actionOpenRefund audit.Action = "refund.open"
	actionSendRefund audit.Action = "refund.send"
)

// SaveDestination sets where the patient's due and later refunds are sent, and returns it normalized.
func (s *Service) SaveDestination(ctx context.Context, patientID uuid.UUID, destination api.RefundDestination) (api.RefundDestination, error) {
	destination, err := normalizeDestination(destination)
	if err != nil {
		return api.RefundDestination{}, err
	}
	return destination, s.db.Transaction(ctx, func(tx *database.Tx) error {
		s.bookings.PublishChange(tx, patientID)
		return s.ledger.SaveDestination(tx, patientID, destination)
	})
}

func normalizeDestination(destination api.RefundDestination) (api.RefundDestination, error) {
	address, err := normalizeAccount("address", destination.Method, destination.Address)
	return api.RefundDestination{Method: destination.Method, Address: address}, err
}

// ListDueRefunds returns a page of the refunds that wait to be sent, oldest first.
func (s *Service) ListDueRefunds(ctx context.Context, params api.ListStaffRefundsParams) (api.StaffRefundList, error) {
	after, err := database.DecodeCursor[ledger.RefundCursor](params.Cursor)
	if err != nil {
		return api.StaffRefundList{}, err
	}
	tx := s.db.Autocommit(ctx)
	limit := database.GetPageSize(params.Limit)
	refunds, err := s.ledger.ListDueRefunds(tx, after, limit+1)
	if err != nil {
		return api.StaffRefundList{}, err
	}
	page, nextCursor := database.Paginate(refunds, limit, func(last ledger.Refund) ledger.RefundCursor {
		return ledger.RefundCursor{CreatedAt: last.CreatedAt, ID: last.ID}
	})
	described, err := s.describeRefunds(tx, page...)
	return api.StaffRefundList{Items: described, NextCursor: nextCursor}, err
}

// GetRefund returns a refund in any status with its payment and appointment.
func (s *Service) GetRefund(ctx context.Context, id uuid.UUID) (api.StaffRefund, error) {
	tx := s.db.Autocommit(ctx)
	refund, err := s.ledger.GetRefund(tx, id)
	if err != nil {
		return api.StaffRefund{}, err
	}
	described, err := s.describeRefunds(tx, refund)
	if err != nil {
		return api.StaffRefund{}, err
	}
	return described[0], nil
}

// OpenRefund makes an amount of a reviewed payment due. The amount may exceed the
// fee, since the patient may have sent too much. The appointment does not change,
// and the refund of a visit that is still booked joins the queue when the visit ends.
func (s *Service) OpenRefund(ctx context.Context, staffID uuid.UUID, request api.RefundRequest) (api.StaffRefund, error) {
	reason, err := requireText("reason", normalize.Multiline(request.Reason))
	if err != nil {
		return api.StaffRefund{}, err
	}
	var refund ledger.Refund
	err = s.db.Transaction(ctx, func(tx *database.Tx) error {
		payment, err := s.ledger.GetPayment(tx, request.PaymentID)
		if err != nil {
			return err
		}
		if _, err := s.lockForStaff(tx, payment.AppointmentID, staffID); err != nil {
			return err
		}
		if payment.Status == api.PaymentStatusSubmitted {
			return apperror.New(api.ErrorCodeStaleState, "payment %s is not reviewed yet", payment.ID)
		}
		if err := s.checkCanReceiveRefund(tx, payment.PatientID); err != nil {
			return err
		}
		if refund, err = s.ledger.OpenRefund(tx, payment, staffID, request.AmountEgp, reason); err != nil {
			return err
		}
		return s.announceRefund(tx, refund, staffID, actionOpenRefund, api.NotificationKindRefundDue)
	})
	if err != nil {
		return api.StaffRefund{}, err
	}
	return s.GetRefund(ctx, refund.ID)
}

// checkCanReceiveRefund returns refund_destination_required for a deleted patient whose
// destination is erased, since that refund could never be sent or leave the queue.
func (s *Service) checkCanReceiveRefund(tx *database.Tx, patientID uuid.UUID) error {
	patient, err := auth.GetUser(tx, patientID)
	if err != nil || patient.DeletedAt == nil {
		return err
	}
	if err := s.ledger.LockDestination(tx, patientID); err != nil {
		return err
	}
	return s.checkHasDestination(tx, patientID)
}

func (s *Service) checkHasDestination(tx *database.Tx, patientID uuid.UUID) error {
	destination, err := s.ledger.FindDestination(tx, patientID)
	if err != nil || destination != nil {
		return err
	}
	return apperror.New(api.ErrorCodeRefundDestinationRequired, "patient %s has no refund destination", patientID)
}

// MarkRefundSent records that staff sent the money to destination, or to an unknown one if
// it is nil. The saved destination is never assumed, since the patient may have replaced it after
// the transfer. The second of two calls gets already_refunded, and a deferred refund gets stale_state.
func (s *Service) MarkRefundSent(ctx context.Context, id, staffID uuid.UUID, destination *api.RefundDestination) (api.StaffRefund, error) {
	if destination != nil {
		normalized, err := normalizeDestination(*destination)
		if err != nil {
			return api.StaffRefund{}, err
		}
		destination = &normalized
	}
	err := s.db.Transaction(ctx, func(tx *database.Tx) error {
		refund, err := s.ledger.GetRefund(tx, id)
		if err != nil {
			return err
		}
		// This precedes the lock, which can cancel an overdue appointment and so raise the amount.
		isDeferred, err := s.ledger.IsRefundDeferred(tx, id)
		if err != nil {
			return err
		}
		if isDeferred {
			return apperror.New(api.ErrorCodeStaleState, "refund %s cannot be sent until appointment %s ends", id, refund.AppointmentID)
		}
		if _, err := s.lockForStaff(tx, refund.AppointmentID, staffID); err != nil {
			return err
		}
		if err := s.ledger.MarkRefundSent(tx, id, staffID, destination); err != nil {
			return err
		}
		// This follows the update, so that a sent refund whose destination is erased gets already_refunded.
		if err := s.checkHasDestination(tx, refund.PatientID); err != nil {
			return err
		}
		return s.announceRefund(tx, refund, staffID, actionSendRefund, api.NotificationKindRefundSent)
	})
	if err != nil {
		return api.StaffRefund{}, err
	}
	return s.GetRefund(ctx, id)
}

// announceRefund audits a staff decision on the refund and tells the patient.
func (s *Service) announceRefund(tx *database.Tx, refund ledger.Refund, staffID uuid.UUID, action audit.Action, kind api.NotificationKind) error {
	if err := audit.Record(tx, audit.Entry{ActorID: staffID, Action: action, SubjectID: refund.ID}); err != nil {
		return err
	}
	s.bookings.PublishChange(tx, refund.PatientID)
	return s.bookings.Notify(tx, refund.PatientID, kind, refund.AppointmentID)
}

func (s *Service) describeRefunds(tx *database.Tx, refunds ...ledger.Refund) ([]api.StaffRefund, error) {
	paymentIDs, appointmentIDs := make([]uuid.UUID, len(refunds)), make([]uuid.UUID, len(refunds))
	for index, refund := range refunds {
		paymentIDs[index], appointmentIDs[index] = refund.PaymentID, refund.AppointmentID
	}
	payments, err := s.ledger.GetPayments(tx, paymentIDs)
	if err != nil {
		return nil, err
	}
	appointments, err := s.bookings.DescribeForStaff(tx, appointmentIDs)
	if err != nil {
		return nil, err
	}
	decrypted, err := s.ledger.DescribeRefunds(tx, refunds)
	if err != nil {
		return nil, err
	}
	described := make([]api.StaffRefund, len(refunds))
	for index, refund := range decrypted {
		described[index] = api.StaffRefund{Refund: refund, Appointment: appointments[refund.AppointmentID]}
		if described[index].Payment, err = s.ledger.DescribePayment(payments[refund.PaymentID]); err != nil {
			return nil, err
		}
	}
	return described, nil
}
