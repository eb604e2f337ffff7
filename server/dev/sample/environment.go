// Package sample holds the sample configuration of the dev server and the tests.
package sample

import (
	"encoding/base64"
	"net/url"
	"path/filepath"
)

// DatabaseURL is the default of DATABASE_URL.
const DatabaseURL = "postgres://localhost:5432/tammeni_dev?sslmode=disable"

// NewEnvironment returns a sample value for each required variable, except for
// DATABASE_URL and BLOB_URL. None of the accounts exists.
func NewEnvironment() map[string]string {
	return map[string]string{
		"MASTER_KEY": base64.StdEncoding.EncodeToString([]byte("sample master key, not a secret.")),

		// The identity stand-in hands in its own clients, so these are never read.
		"GOOGLE_CLIENT_IDS": "sample",
		"APPLE_CLIENT_IDS":  "sample",
		"APPLE_TEAM_ID":     "sample",
		"APPLE_KEY_ID":      "sample",
		"APPLE_PRIVATE_KEY": "sample",

		"PAYMENT_INSTAPAY_ADDRESS":    "tammeni.sample@instapay",
		"PAYMENT_WALLET_NUMBER":       "01000000000",
		"PAYMENT_BANK_NAME":           "Sample Bank",
		"PAYMENT_BANK_ACCOUNT_NUMBER": "EG000000000000000000000000000",
		"PAYMENT_ACCOUNT_HOLDER":      "Tammeni (sample)",
	}
}

// BuildBlobURL returns the BLOB_URL of an absolute directory, which is created on first use.
func BuildBlobURL(directory string) string {
	location := url.URL{Scheme: "file", Path: filepath.ToSlash(directory), RawQuery: "create_dir=true&no_tmp_dir=true"}
	return location.String()
}
