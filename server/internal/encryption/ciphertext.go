package encryption

import (
	"bytes"
	"database/sql/driver"
	"fmt"

	"github.com/google/uuid"
)

// Column names where a value is stored. The column and the row id are
// authenticated with the value, so a ciphertext opens only in its own cell.
type Column struct {
	Table string
	Name  string
}

func (c Column) buildAssociatedData(rowID uuid.UUID) []byte {
	return append([]byte(c.Table+"."+c.Name+"."), rowID[:]...)
}

// Ciphertext is an encrypted bytea value: key id, nonce, data and tag. Nil is SQL NULL.
type Ciphertext []byte

// Value implements driver.Valuer.
func (c Ciphertext) Value() (driver.Value, error) {
	if c == nil {
		return nil, nil
	}
	return []byte(c), nil
}

// Scan implements sql.Scanner.
func (c *Ciphertext) Scan(source any) error {
	switch value := source.(type) {
	case nil:
		*c = nil
	case []byte:
		*c = bytes.Clone(value)
	default:
		return fmt.Errorf("cannot scan %T into Ciphertext", source)
	}
	return nil
}

// GormDataType makes GORM treat the type as a column and not as an association.
func (Ciphertext) GormDataType() string {
	return "bytes"
}
