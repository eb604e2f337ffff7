// Package normalize converts typed or pasted text to its canonical form.
package normalize

import (
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
)

const (
	defaultPhoneRegion = "EG"

	zeroWidthSpace = '\u200b'
	byteOrderMark  = '\ufeff'

	arabicIndicZero         = '\u0660'
	extendedArabicIndicZero = '\u06f0'
)

// Line returns text without invisible characters, trimmed, and with each run
// of white space replaced by one space.
func Line(text string) string {
	return strings.Join(strings.Fields(removeInvisibleCharacters(text)), " ")
}

// Multiline returns text without invisible characters, trimmed, and with Unix
// line endings. Inner white space is preserved.
func Multiline(text string) string {
	text = strings.ReplaceAll(removeInvisibleCharacters(text), "\r\n", "\n")
	return strings.TrimSpace(strings.ReplaceAll(text, "\r", "\n"))
}

// Digits replaces Arabic-Indic and Persian digits with ASCII digits.
func Digits(text string) string {
	return strings.Map(func(character rune) rune {
		for _, zero := range [...]rune{arabicIndicZero, extendedArabicIndicZero} {
			if character >= zero && character <= zero+9 {
				return '0' + character - zero
			}
		}
		return character
	}, text)
}

// Phone returns text as an E.164 number, and false if it is not an assignable
// number. A number without a country code is Egyptian.
func Phone(text string) (string, bool) {
	text = strings.Join(strings.FieldsFunc(Digits(text), func(character rune) bool { return !isVisible(character) }), "")
	// In a right-to-left field, a plus sign typed last is displayed before the digits.
	if digits, found := strings.CutSuffix(text, "+"); found {
		text = "+" + digits
	}
	// The parser would convert letters to keypad digits or to an extension.
	if strings.ContainsFunc(text, unicode.IsLetter) {
		return "", false
	}
	number, err := phonenumbers.Parse(text, defaultPhoneRegion)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", false
	}
	return phonenumbers.Format(number, phonenumbers.E164), true
}

// removeInvisibleCharacters drops bidi marks and control characters such as
// NUL. It keeps white space, and the joiners that emoji and Persian text need,
// unless the text has nothing visible.
func removeInvisibleCharacters(text string) string {
	if !strings.ContainsFunc(text, isVisible) {
		return ""
	}
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character):
			return character
		case unicode.IsControl(character), unicode.Is(unicode.Bidi_Control, character),
			character == zeroWidthSpace, character == byteOrderMark:
			return -1
		default:
			return character
		}
	}, text)
}

func isVisible(character rune) bool {
	return !unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf,
		unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point)
}
