// Package encryption encrypts values at rest with AES-256-GCM. Values are
// encrypted with data keys, which the database stores wrapped by a master key.
package encryption

import (
	"context"
	"crypto/cipher"
	"encoding/binary"
	"encoding/json"
	"fmt"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/database"
)

const (
	keyIDSize     = 4
	reloadTimeout = 5 * time.Second
)

// Keyring encrypts with the newest data key and decrypts with any. It is safe
// for concurrent use.
type Keyring struct {
	db         *database.DB
	masterKeys []cipher.AEAD
	dataKeys   atomic.Pointer[dataKeySet]
}

type dataKeySet struct {
	newestID uint32
	byID     map[uint32]cipher.AEAD
}

// Encrypt encrypts plaintext for the cell at column and rowID.
func (k *Keyring) Encrypt(column Column, rowID uuid.UUID, plaintext []byte) Ciphertext {
	keys := k.dataKeys.Load()
	key := keys.byID[keys.newestID]
	header := binary.BigEndian.AppendUint32(make([]byte, 0, keyIDSize+len(plaintext)+key.Overhead()), keys.newestID)
	return key.Seal(header, nil, plaintext, column.buildAssociatedData(rowID)) //nolint:gosec // The AEAD generates a random nonce.
}

// Decrypt reverses Encrypt. It fails if ciphertext was modified or belongs to another cell.
func (k *Keyring) Decrypt(column Column, rowID uuid.UUID, ciphertext Ciphertext) ([]byte, error) {
	plaintext, err := k.open(ciphertext, column.buildAssociatedData(rowID))
	if err != nil {
		return nil, fmt.Errorf("decrypt %s.%s of row %s: %w", column.Table, column.Name, rowID, err)
	}
	return plaintext, nil
}

// EncryptString is Encrypt for text.
func (k *Keyring) EncryptString(column Column, rowID uuid.UUID, plaintext string) Ciphertext {
	return k.Encrypt(column, rowID, []byte(plaintext))
}

// DecryptString is Decrypt for text. SQL NULL decrypts to the empty string.
func (k *Keyring) DecryptString(column Column, rowID uuid.UUID, ciphertext Ciphertext) (string, error) {
	if ciphertext == nil {
		return "", nil
	}
	plaintext, err := k.Decrypt(column, rowID, ciphertext)
	return string(plaintext), err
}

// EncryptJSON is Encrypt for the JSON encoding of value.
func (k *Keyring) EncryptJSON(column Column, rowID uuid.UUID, value any) (Ciphertext, error) {
	plaintext, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode %s.%s of row %s: %w", column.Table, column.Name, rowID, err)
	}
	return k.Encrypt(column, rowID, plaintext), nil
}

// DecryptJSON reverses EncryptJSON into the value that target points to.
func (k *Keyring) DecryptJSON(column Column, rowID uuid.UUID, ciphertext Ciphertext, target any) error {
	plaintext, err := k.Decrypt(column, rowID, ciphertext)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(plaintext, target); err != nil {
		return fmt.Errorf("decode %s.%s of row %s: %w", column.Table, column.Name, rowID, err)
	}
	return nil
}

func (k *Keyring) open(ciphertext Ciphertext, associatedData []byte) ([]byte, error) {
	if len(ciphertext) < keyIDSize {
		return nil, fmt.Errorf("ciphertext of %d bytes has no key id", len(ciphertext))
	}
	key, err := k.findDataKey(binary.BigEndian.Uint32(ciphertext))
	if err != nil {
		return nil, err
	}
	return key.Open(nil, nil, ciphertext[keyIDSize:], associatedData)
}

// findDataKey reloads the keys for an unknown id: a node that started after a
// rotation writes with a key that the older nodes have not loaded.
func (k *Keyring) findDataKey(id uint32) (cipher.AEAD, error) {
	if key, ok := k.dataKeys.Load().byID[id]; ok {
		return key, nil
	}
	ctx, cancel := context.WithTimeout(context.Background(), reloadTimeout)
	defer cancel()
	if err := k.loadDataKeys(k.db.Autocommit(ctx)); err != nil {
		return nil, err
	}
	if key, ok := k.dataKeys.Load().byID[id]; ok {
		return key, nil
	}
	return nil, fmt.Errorf("data key %d does not exist", id)
}
