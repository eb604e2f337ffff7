package payment

import (
	"context"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/database"
)

// SumRefundableEGP returns the money that is due to the patient, or may be once
// the account is deleted and the submitted proofs are reviewed.
func (s *Service) SumRefundableEGP(tx *database.Tx, patientID uuid.UUID) (int, error) {
	unsettled, err := s.ledger.SumUnsettledEGP(tx, patientID)
	if err != nil {
		return 0, err
	}
	prepaid, err := booking.SumPrepaidEGP(tx, patientID)
	return unsettled + prepaid, err
}

// GetDestination returns the patient's saved refund destination, or nil.
func (s *Service) GetDestination(tx *database.Tx, patientID uuid.UUID) (*api.RefundDestination, error) {
	return s.ledger.FindDestination(tx, patientID)
}

// ExportPayments returns every payment attempt of the patient, oldest first.
func (s *Service) ExportPayments(tx *database.Tx, patientID uuid.UUID) ([]api.Payment, error) {
	payments, err := s.ledger.ListPatientPayments(tx, patientID)
	if err != nil {
		return nil, err
	}
	return s.ledger.DescribePayments(payments)
}

// DeleteUserData erases the user's proofs, transfer details and refund destination,
// except what staff need to settle money that may be due. Call it after booking's
// DeleteUserData, which flags the refunds.
func (s *Service) DeleteUserData(tx *database.Tx, userID uuid.UUID) error {
	unsettled, err := s.ledger.SumUnsettledEGP(tx, userID)
	if err != nil {
		return err
	}
	if unsettled == 0 {
		err = s.ledger.DeleteDestination(tx, userID)
	} else {
		err = s.ensureDestination(tx, userID)
	}
	if err != nil {
		return err
	}
	proofPaths, err := s.ledger.EraseSettledDetails(tx, userID)
	if err != nil {
		return err
	}
	return s.uploads.Delete(tx, proofPaths...)
}

// ensureDestination falls back to the sender of the latest payment, since a
// deleted patient can no longer give a destination.
func (s *Service) ensureDestination(tx *database.Tx, patientID uuid.UUID) error {
	destination, err := s.ledger.FindDestination(tx, patientID)
	if err != nil || destination != nil {
		return err
	}
	payments, err := s.ExportPayments(tx, patientID)
	if err != nil {
		return err
	}
	latest := payments[len(payments)-1]
	return s.ledger.SaveDestination(tx, patientID, api.RefundDestination{Method: latest.Method, Address: latest.Sender})
}

// eraseSettledTransfers is the periodic job that finishes the deletion of accounts whose money has since been settled.
func (s *Service) eraseSettledTransfers(ctx context.Context) error {
	patientIDs, err := s.ledger.ListDeletedPatients(s.db.Autocommit(ctx))
	if err != nil {
		return err
	}
	for _, patientID := range patientIDs {
		err := s.db.Transaction(ctx, func(tx *database.Tx) error {
			if err := s.ledger.LockDestination(tx, patientID); err != nil {
				return err
			}
			return s.DeleteUserData(tx, patientID)
		})
		if err != nil {
			return err
		}
	}
	return nil
}
