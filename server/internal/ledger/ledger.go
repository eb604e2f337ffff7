// Package ledger stores payments, refunds and refund destinations, and encrypts
// their transfer details. It authorizes nothing: booking and payment do. A caller
// that writes a payment or opens a refund holds the appointment's lock.
package ledger

import (
	"fmt"

	"github.com/google/uuid"

	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
)

// Store reads and writes the ledger's tables.
type Store struct {
	keyring *encryption.Keyring
}

// NewStore returns a Store that encrypts with keyring.
func NewStore(keyring *encryption.Keyring) *Store {
	return &Store{keyring: keyring}
}

func (s *Store) decryptOptional(column encryption.Column, rowID uuid.UUID, ciphertext encryption.Ciphertext) (*string, error) {
	if ciphertext == nil {
		return nil, nil
	}
	plaintext, err := s.keyring.DecryptString(column, rowID, ciphertext)
	if err != nil {
		return nil, err
	}
	return &plaintext, nil
}

func getByID[Row any](tx *database.Tx, resource string, id uuid.UUID) (Row, error) {
	var row Row
	err := tx.Take(&row, "id = ?", id).Error
	if database.IsNotFound(err) {
		return row, apperror.NotFound(resource)
	}
	if err != nil {
		return row, fmt.Errorf("get %s %s: %w", resource, id, err)
	}
	return row, nil
}
