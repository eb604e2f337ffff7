package encryption

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm/clause"

	"tammeni.app/server/internal/database"
)

// KeySize is the length in bytes of master keys and data keys.
const KeySize = 32

const firstKeyID = 1

type keyRow struct {
	ID         uint32 `gorm:"autoIncrement:false"`
	WrappedKey []byte
	CreatedAt  time.Time
}

func (keyRow) TableName() string { return "encryption_keys" }

// OpenKeyring loads the data keys, and creates the first one in a new database.
// masterKeys[0] wraps data keys; the others only unwrap, during a rotation.
func OpenKeyring(ctx context.Context, db *database.DB, masterKeys [][]byte) (*Keyring, error) {
	if len(masterKeys) == 0 {
		return nil, errors.New("masterKeys is empty")
	}
	keyring := &Keyring{db: db}
	for index, masterKey := range masterKeys {
		key, err := newCipher(masterKey)
		if err != nil {
			return nil, fmt.Errorf("master key %d: %w", index, err)
		}
		keyring.masterKeys = append(keyring.masterKeys, key)
	}

	tx := db.Autocommit(ctx)
	firstKey := keyring.generateDataKey(firstKeyID, tx.Now)
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&firstKey).Error; err != nil {
		return nil, fmt.Errorf("create first data key: %w", err)
	}
	if err := keyring.loadDataKeys(tx); err != nil {
		return nil, err
	}
	return keyring, nil
}

// Rotate wraps every data key with the first master key and adds a new data
// key, whose id it returns. It rewrites no encrypted value.
func (k *Keyring) Rotate(ctx context.Context) (uint32, error) {
	var newKey keyRow
	err := k.db.Transaction(ctx, func(tx *database.Tx) error {
		if err := tx.Exec("LOCK TABLE encryption_keys IN EXCLUSIVE MODE").Error; err != nil {
			return fmt.Errorf("lock data keys: %w", err)
		}
		rows, err := listKeyRows(tx)
		if err != nil {
			return err
		}
		for _, row := range rows {
			dataKey, err := k.unwrapDataKey(row)
			if err != nil {
				return err
			}
			if err := tx.Model(&row).Update("wrapped_key", k.wrapDataKey(row.ID, dataKey)).Error; err != nil {
				return fmt.Errorf("rewrap data key %d: %w", row.ID, err)
			}
		}
		newKey = k.generateDataKey(rows[len(rows)-1].ID+1, tx.Now)
		return tx.Create(&newKey).Error
	})
	if err != nil {
		return 0, fmt.Errorf("rotate keys: %w", err)
	}
	return newKey.ID, k.loadDataKeys(k.db.Autocommit(ctx))
}

func (k *Keyring) loadDataKeys(tx *database.Tx) error {
	rows, err := listKeyRows(tx)
	if err != nil {
		return err
	}
	keys := &dataKeySet{byID: make(map[uint32]cipher.AEAD, len(rows))}
	for _, row := range rows {
		dataKey, err := k.unwrapDataKey(row)
		if err != nil {
			return err
		}
		if keys.byID[row.ID], err = newCipher(dataKey); err != nil {
			return fmt.Errorf("data key %d: %w", row.ID, err)
		}
		keys.newestID = row.ID
	}
	k.dataKeys.Store(keys)
	return nil
}

// listKeyRows returns at least one row, in ascending id order.
func listKeyRows(tx *database.Tx) ([]keyRow, error) {
	var rows []keyRow
	if err := tx.Order("id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list data keys: %w", err)
	}
	if len(rows) == 0 {
		return nil, errors.New("table encryption_keys is empty")
	}
	return rows, nil
}

func (k *Keyring) generateDataKey(id uint32, now time.Time) keyRow {
	dataKey := make([]byte, KeySize)
	rand.Read(dataKey)
	return keyRow{ID: id, WrappedKey: k.wrapDataKey(id, dataKey), CreatedAt: now}
}

func (k *Keyring) wrapDataKey(id uint32, dataKey []byte) []byte {
	return k.masterKeys[0].Seal(nil, nil, dataKey, buildKeyAssociatedData(id)) //nolint:gosec // The AEAD generates a random nonce.
}

func (k *Keyring) unwrapDataKey(row keyRow) ([]byte, error) {
	for _, masterKey := range k.masterKeys {
		if dataKey, err := masterKey.Open(nil, nil, row.WrappedKey, buildKeyAssociatedData(row.ID)); err == nil {
			return dataKey, nil
		}
	}
	return nil, fmt.Errorf("no configured master key unwraps data key %d", row.ID)
}

func buildKeyAssociatedData(id uint32) []byte {
	return fmt.Appendf(nil, "encryption_keys.%d", id)
}

func newCipher(key []byte) (cipher.AEAD, error) {
	if len(key) != KeySize {
		return nil, fmt.Errorf("key has %d bytes, expected %d", len(key), KeySize)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	return cipher.NewGCMWithRandomNonce(block)
}
