package encryption_test

import (
	"bytes"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/database/databasetest"
	"tammeni.app/server/internal/encryption"
)

const plaintext = "صداع مستمر"

var (
	oldMasterKey = bytes.Repeat([]byte{1}, encryption.KeySize)
	newMasterKey = bytes.Repeat([]byte{2}, encryption.KeySize)
	column       = encryption.Column{Table: "appointments", Name: "reason"}
	rowID        = uuid.Max
)

func openKeyring(t testing.TB, db *database.DB, masterKeys ...[]byte) *encryption.Keyring {
	t.Helper()
	keyring, err := encryption.OpenKeyring(t.Context(), db, masterKeys)
	require.NoError(t, err)
	return keyring
}

func newKeyring(t testing.TB) *encryption.Keyring {
	t.Helper()
	return openKeyring(t, databasetest.Open(t, clock.System{}), oldMasterKey)
}

func rotateToNewMasterKey(t *testing.T, db *database.DB) {
	t.Helper()
	_, err := openKeyring(t, db, newMasterKey, oldMasterKey).Rotate(t.Context())
	require.NoError(t, err)
}

func assertDecrypts(t *testing.T, keyring *encryption.Keyring, ciphertext encryption.Ciphertext) {
	t.Helper()
	decrypted, err := keyring.DecryptString(column, rowID, ciphertext)
	require.NoError(t, err)
	assert.Equal(t, plaintext, decrypted)
}

func TestAnotherNodeDecrypts(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, clock.System{})

	ciphertext := openKeyring(t, db, oldMasterKey).EncryptString(column, rowID, plaintext)

	assertDecrypts(t, openKeyring(t, db, oldMasterKey), ciphertext)
}

func TestEqualPlaintextsHaveDifferentCiphertexts(t *testing.T) {
	t.Parallel()
	keyring := newKeyring(t)

	first, second := keyring.EncryptString(column, rowID, plaintext), keyring.EncryptString(column, rowID, plaintext)

	assert.NotEqual(t, first, second)
}

func TestCiphertextOpensOnlyInItsOwnCell(t *testing.T) {
	t.Parallel()
	keyring := newKeyring(t)
	ciphertext := keyring.EncryptString(column, rowID, plaintext)

	_, otherRowErr := keyring.Decrypt(column, uuid.Nil, ciphertext)
	_, otherColumnErr := keyring.Decrypt(encryption.Column{Table: column.Table, Name: "other"}, rowID, ciphertext)

	require.Error(t, otherRowErr)
	require.Error(t, otherColumnErr)
}

func TestWrongMasterKeyIsRefused(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, clock.System{})
	openKeyring(t, db, oldMasterKey)

	_, err := encryption.OpenKeyring(t.Context(), db, [][]byte{newMasterKey})

	assert.ErrorContains(t, err, "no configured master key")
}

func TestOldValuesOpenWithTheNewMasterKeyAfterRotation(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, clock.System{})
	ciphertext := openKeyring(t, db, oldMasterKey).EncryptString(column, rowID, plaintext)

	rotateToNewMasterKey(t, db)

	assertDecrypts(t, openKeyring(t, db, newMasterKey), ciphertext)
}

func TestOldMasterKeyIsUselessAfterRotation(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, clock.System{})
	openKeyring(t, db, oldMasterKey)

	rotateToNewMasterKey(t, db)

	_, err := encryption.OpenKeyring(t.Context(), db, [][]byte{oldMasterKey})
	assert.Error(t, err)
}

func TestRunningNodeReadsValuesOfTheNewDataKey(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, clock.System{})
	openKeyring(t, db, oldMasterKey)
	runningNode := openKeyring(t, db, newMasterKey, oldMasterKey)
	rotateToNewMasterKey(t, db)

	ciphertext := openKeyring(t, db, newMasterKey).EncryptString(column, rowID, plaintext)

	assertDecrypts(t, runningNode, ciphertext)
}

func FuzzDecryptRefusesModifiedCiphertext(f *testing.F) {
	keyring := newKeyring(f)
	original := keyring.EncryptString(column, rowID, plaintext)
	f.Add([]byte{})
	f.Add([]byte{0, 0, 0, 1})
	f.Add([]byte{0, 0, 0, 9, 1})
	f.Add([]byte(original[:len(original)-1]))
	f.Fuzz(func(t *testing.T, ciphertext []byte) {
		_, err := keyring.Decrypt(column, rowID, ciphertext)

		assert.Equal(t, bytes.Equal(ciphertext, original), err == nil)
	})
}
