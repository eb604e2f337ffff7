package normalize_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/normalize"
)

func TestLine(t *testing.T) {
	for name, test := range map[string]struct{ input, expected string }{
		"trims and collapses white space": {" منى \u00a0 علي\n", "منى علي"},
		"removes bidi marks":              {"\u200fمنى\u202c \u2066Ali\u2069\u061c", "منى Ali"},
		"removes NUL":                     {"Mo\x00na", "Mona"},
		"keeps emoji joiners":             {"👩\u200d⚕\ufe0f", "👩\u200d⚕\ufe0f"},
		"keeps markup as text":            {"<b>'x'</b>", "<b>'x'</b>"},
		"replaces invalid UTF-8":          {"a\xffb", "a\ufffdb"},
		"empties lone joiners":            {"\u200d \ufe0f\u2060\u3164", ""},
		"empties invisible text":          {"\u200b\ufeff \u200e", ""},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, test.expected, normalize.Line(test.input)) })
	}
}

func TestMultilineKeepsInnerWhiteSpaceWithUnixLineEndings(t *testing.T) {
	assert.Equal(t, "one\n\n  two\nthree", normalize.Multiline("\u200e one\r\n\r\n  two\rthree\n"))
}

func TestDigitsConvertsArabicAndPersianDigits(t *testing.T) {
	assert.Equal(t, "0123456789 0123456789 م", normalize.Digits("٠١٢٣٤٥٦٧٨٩ ۰۱۲۳۴۵۶۷۸۹ م"))
}

func TestPhoneAcceptsUsualSpellings(t *testing.T) {
	for input, expected := range map[string]string{
		"01012345678":          "+201012345678",
		"+20 10 1234 5678":     "+201012345678",
		"00201012345678":       "+201012345678",
		"٠١٠١٢٣٤٥٦٧٨":          "+201012345678",
		"010\u200e1234-5678 ":  "+201012345678",
		"010\u200c12345678":    "+201012345678",
		"966501234567+":        "+966501234567",
		"+966 50 123 4567":     "+966501234567",
		"\u202a+447400123456 ": "+447400123456",
	} {
		number, isValid := normalize.Phone(input)

		assert.True(t, isValid, input)
		assert.Equal(t, expected, number, input)
	}
}

func TestPhoneRefusesUnassignableNumbers(t *testing.T) {
	for _, input := range []string{"", "01312345678", "0101234", "+", "010FLOWERS1", "01012345678 ext 4"} {
		_, isValid := normalize.Phone(input)

		assert.False(t, isValid, input)
	}
}

func FuzzTextIsStorableAndStable(f *testing.F) {
	f.Add(" \u200fمنى\x00\r\n\xff ")
	f.Fuzz(func(t *testing.T, input string) {
		for _, normalizeText := range []func(string) string{normalize.Line, normalize.Multiline} {
			output := normalizeText(input)

			assert.True(t, utf8.ValidString(output))
			assert.False(t, strings.ContainsRune(output, 0))
			assert.Equal(t, output, normalizeText(output))
		}
	})
}

func FuzzPhoneIsE164(f *testing.F) {
	f.Add("٠١٠ ١٢٣٤-٥٦٧٨")
	f.Add("+1 (202) 555-0123;#4")
	f.Fuzz(func(t *testing.T, input string) {
		if number, isValid := normalize.Phone(input); isValid {
			assert.Regexp(t, `^\+[1-9]\d+$`, number)
		}
	})
}
