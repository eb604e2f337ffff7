package database

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
)

// EncodeCursor returns an opaque cursor for sortKey, a struct of the sort
// columns of a page's last row. It panics if sortKey has no JSON encoding.
func EncodeCursor(sortKey any) string {
	encoded, err := json.Marshal(sortKey)
	if err != nil {
		panic(fmt.Errorf("encode cursor of type %T: %w", sortKey, err))
	}
	return base64.RawURLEncoding.EncodeToString(encoded)
}

// DecodeCursor reverses EncodeCursor. It returns nil for an absent cursor, and
// a validation error at the field "cursor" for a malformed one.
func DecodeCursor[T any](cursor *string) (*T, error) {
	if cursor == nil || *cursor == "" {
		return nil, nil
	}
	var sortKey T
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	// PostgreSQL rejects NUL in a text parameter.
	if err != nil || bytes.Contains(encoded, []byte(`\u0000`)) || json.Unmarshal(encoded, &sortKey) != nil {
		return nil, apperror.Invalid("cursor", api.FieldErrorCodeInvalid)
	}
	return &sortKey, nil
}

// Paginate takes the result of a query for limit+1 rows and returns the page
// with the cursor of the next page, which is nil on the last page.
func Paginate[Row, SortKey any](rows []Row, limit int, getSortKey func(lastRow Row) SortKey) ([]Row, *string) {
	if len(rows) <= limit {
		return rows, nil
	}
	return rows[:limit], new(EncodeCursor(getSortKey(rows[limit-1])))
}
