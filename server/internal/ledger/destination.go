package ledger

import (
	"fmt"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
)

var destinationColumn = encryption.Column{Table: "refund_destinations", Name: "destination"}

type refundDestination struct {
	PatientID   uuid.UUID `gorm:"primaryKey"`
	Destination encryption.Ciphertext
}

// SaveDestination sets where the patient's due and later refunds are sent.
func (s *Store) SaveDestination(tx *database.Tx, patientID uuid.UUID, destination api.RefundDestination) error {
	encrypted, err := s.keyring.EncryptJSON(destinationColumn, patientID, destination)
	if err != nil {
		return err
	}
	if err := tx.Save(&refundDestination{PatientID: patientID, Destination: encrypted}).Error; err != nil {
		return fmt.Errorf("save refund destination of patient %s: %w", patientID, err)
	}
	return nil
}

// FindDestination returns the patient's refund destination, or nil.
func (s *Store) FindDestination(tx *database.Tx, patientID uuid.UUID) (*api.RefundDestination, error) {
	destinations, err := s.getDestinations(tx, []uuid.UUID{patientID})
	return destinations[patientID], err
}

// LockDestination locks the patient's refund destination, if there is one, until tx ends.
// It serializes the erasure of a deleted patient's destination with the opening of a refund.
func (s *Store) LockDestination(tx *database.Tx, patientID uuid.UUID) error {
	if err := tx.Exec("SELECT FROM refund_destinations WHERE patient_id = ? FOR UPDATE", patientID).Error; err != nil {
		return fmt.Errorf("lock refund destination of patient %s: %w", patientID, err)
	}
	return nil
}

func (s *Store) getDestinations(tx *database.Tx, patientIDs []uuid.UUID) (map[uuid.UUID]*api.RefundDestination, error) {
	var rows []refundDestination
	if err := tx.Find(&rows, "patient_id IN ?", patientIDs).Error; err != nil {
		return nil, fmt.Errorf("get refund destinations: %w", err)
	}
	destinations := make(map[uuid.UUID]*api.RefundDestination, len(rows))
	for _, row := range rows {
		var destination api.RefundDestination
		if err := s.keyring.DecryptJSON(destinationColumn, row.PatientID, row.Destination, &destination); err != nil {
			return nil, err
		}
		destinations[row.PatientID] = &destination
	}
	return destinations, nil
}
