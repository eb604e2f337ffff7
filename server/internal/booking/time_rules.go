package booking

import (
	"context"
	"errors"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
)

// applyTimeRules ends the appointment if the clock has passed its deadline.
func (s *Service) applyTimeRules(tx *database.Tx, locked *Locked) error {
	hasJoinWindowClosed := tx.Now.After(locked.getJoinWindowEnd())
	isVisitOverdue := !tx.Now.Before(locked.EndsAt.Add(visitClosesAfterEnd))
	switch {
	case !locked.IsActive():
		return nil
	case locked.isHoldOverdue(tx.Now):
		return s.expireAndNotify(tx, locked)
	case hasJoinWindowClosed && locked.Status == StatusPaymentSubmitted:
		return s.cancel(tx, locked, api.CancelledBySystem, api.CancellationReasonPaymentUnreviewed)
	case hasJoinWindowClosed && locked.DoctorJoinedAt == nil:
		return s.cancel(tx, locked, api.CancelledBySystem, api.CancellationReasonDoctorAbsent)
	case isVisitOverdue && locked.haveBothJoined():
		return s.complete(tx, locked)
	case isVisitOverdue:
		return s.cancel(tx, locked, api.CancelledBySystem, api.CancellationReasonVisitNotHeld)
	default:
		return nil
	}
}

// expireHolds is the periodic job for unpaid holds.
func (s *Service) expireHolds(ctx context.Context) error {
	return s.applyTimeRulesWhere(ctx, "status = 'pending_payment' AND hold_expires_at <= ?", s.db.Now())
}

// closeOverdueAppointments is the periodic job for unreviewed proofs, absent
// doctors and visits that nobody closed.
func (s *Service) closeOverdueAppointments(ctx context.Context) error {
	now := s.db.Now()
	return s.applyTimeRulesWhere(ctx, activeCondition+" AND starts_at < ? AND (doctor_joined_at IS NULL OR ends_at <= ?)",
		now.Add(-joinClosesAfterStart), now.Add(-visitClosesAfterEnd))
}

// applyTimeRulesWhere uses one transaction for each appointment, so that a
// failure holds back no other.
func (s *Service) applyTimeRulesWhere(ctx context.Context, condition string, args ...any) error {
	appointments, err := listAppointments(s.db.Autocommit(ctx), condition, args...)
	if err != nil {
		return err
	}
	var errs []error
	for _, appointment := range appointments {
		errs = append(errs, s.db.Transaction(ctx, func(tx *database.Tx) error {
			_, err := s.Lock(tx, appointment)
			return err
		}))
		if ctx.Err() != nil {
			break
		}
	}
	return errors.Join(errs...)
}
