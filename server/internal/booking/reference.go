package booking

import (
	"math/rand/v2"
	"strings"
	"unicode"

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
	isSeparator := func(character rune) bool { return !unicode.IsLetter(character) && !unicode.IsDigit(character) }
	code := strings.ToUpper(strings.Join(strings.FieldsFunc(normalize.Digits(text), isSeparator), ""))
	if len(code) > referenceLength {
		code = strings.TrimPrefix(code, strings.TrimSuffix(referencePrefix, "-"))
	}
	return referencePrefix + code
}
