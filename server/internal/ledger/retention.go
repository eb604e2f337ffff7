package ledger

import (
	"fmt"

	"github.com/google/uuid"

	"tammeni.app/server/internal/database"
)

// SumUnsettledEGP returns the patient's due refunds plus the proofs that wait for review.
func (s *Store) SumUnsettledEGP(tx *database.Tx, patientID uuid.UUID) (int, error) {
	var total int
	err := tx.Raw(`
		SELECT (SELECT coalesce(sum(amount_egp), 0) FROM refunds WHERE patient_id = ? AND status = 'due')
		     + (SELECT coalesce(sum(amount_egp), 0) FROM payments WHERE patient_id = ? AND status = 'submitted')`,
		patientID, patientID).Find(&total).Error
	if err != nil {
		return 0, fmt.Errorf("sum unsettled money of patient %s: %w", patientID, err)
	}
	return total, nil
}

// EraseSettledDetails erases the transfer details of the patient's reviewed
// payments and sent refunds. It returns the proof paths that no payment refers to any more.
func (s *Store) EraseSettledDetails(tx *database.Tx, patientID uuid.UUID) ([]string, error) {
	var proofPaths []string
	err := tx.Raw(`
		SELECT proof_path FROM payments WHERE patient_id = ? AND proof_path IS NOT NULL
		GROUP BY proof_path HAVING bool_and(status <> 'submitted')`, patientID).Find(&proofPaths).Error
	if err != nil {
		return nil, fmt.Errorf("list reviewed proofs of patient %s: %w", patientID, err)
	}
	err = tx.Exec(`
		UPDATE payments SET sender = NULL, proof_path = NULL, reject_reason = NULL, idempotency_key = NULL
		WHERE patient_id = ? AND proof_path IN ?`, patientID, proofPaths).Error
	if err != nil {
		return nil, fmt.Errorf("erase payment details of patient %s: %w", patientID, err)
	}
	err = tx.Exec("UPDATE refunds SET reason = NULL, destination = NULL WHERE patient_id = ? AND status = 'sent'", patientID).Error
	if err != nil {
		return nil, fmt.Errorf("erase refund details of patient %s: %w", patientID, err)
	}
	return proofPaths, nil
}

// DeleteDestination removes the patient's refund destination.
func (s *Store) DeleteDestination(tx *database.Tx, patientID uuid.UUID) error {
	if err := tx.Delete(&refundDestination{PatientID: patientID}).Error; err != nil {
		return fmt.Errorf("delete refund destination of patient %s: %w", patientID, err)
	}
	return nil
}

// ListDeletedPatients returns the deleted accounts that still have a refund destination.
func (s *Store) ListDeletedPatients(tx *database.Tx) ([]uuid.UUID, error) {
	var patientIDs []uuid.UUID
	err := tx.Model(&refundDestination{}).Joins("JOIN users ON users.id = patient_id").
		Where("users.deleted_at IS NOT NULL").Pluck("patient_id", &patientIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list deleted patients with a refund destination: %w", err)
	}
	return patientIDs, nil
}
