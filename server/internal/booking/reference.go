package booking

import (
	"math/rand/v2"
	"strings"

	"tammeni.app/server/internal/normalize"
)

const (
	referencePrefix = "TM-"
	referenceLength = 6
	// referenceAlphabet leaves out the look-alikes 0, O, 1, I and L.
	referenceAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
)

// generateReference returns a code such as "TM-7K4Q9X" for the note of a transfer.
func generateReference() string {
	code := make([]byte, referenceLength)
	for index := range code {
		code[index] = referenceAlphabet[rand.IntN(len(referenceAlphabet))] //nolint:gosec // A reference grants no access.
	}
	return referencePrefix + string(code)
}

// normalizeReference accepts a reference in any case, with or without its prefix and separators.
func normalizeReference(text string) string {
	code := strings.ToUpper(normalize.Digits(normalize.Line(text)))
	code = strings.NewReplacer(" ", "", "-", "").Replace(code)
	if len(code) > referenceLength {
		code = strings.TrimPrefix(code, strings.TrimSuffix(referencePrefix, "-"))
	}
	return referencePrefix + code
}
