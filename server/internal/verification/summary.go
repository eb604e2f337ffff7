package verification

import (
	"context"
	"fmt"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/doctor"
)

// GetStaffSummary counts the items in each of the staff's queues. Only staff may call it.
func (s *Service) GetStaffSummary(ctx context.Context) (api.StaffSummary, error) {
	tx := s.db.Autocommit(ctx)
	var pendingCount int64
	err := tx.Model(&doctor.Doctor{}).Where("status = ?", api.DoctorStatusPendingReview).Count(&pendingCount).Error
	if err != nil {
		return api.StaffSummary{}, fmt.Errorf("count pending doctors: %w", err)
	}
	summary := api.StaffSummary{VerificationCount: int(pendingCount)}
	if summary.PaymentCount, err = s.ledger.CountSubmittedPayments(tx); err != nil {
		return api.StaffSummary{}, err
	}
	if summary.RefundCount, err = s.ledger.CountDueRefunds(tx); err != nil {
		return api.StaffSummary{}, err
	}
	summary.ReassignmentCount, err = booking.CountReassignQueue(tx)
	return summary, err
}
