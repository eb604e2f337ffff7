package config_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/dev/sample"
	"tammeni.app/server/internal/config"
)

func newEnvironment() map[string]string {
	environment := sample.NewEnvironment()
	environment["DATABASE_URL"] = sample.DatabaseURL
	environment["BLOB_URL"] = "file:///var/lib/tammeni"
	return environment
}

func TestConfirmationHoursDefaultToSundayToThursday(t *testing.T) {
	loaded, err := config.Load[config.Config](newEnvironment())

	require.NoError(t, err)
	assert.Equal(t, []int{0, 1, 2, 3, 4}, loaded.Payment.ConfirmationWeekdays)
	assert.Equal(t, 9*time.Hour, loaded.Payment.ConfirmationStart)
	assert.Equal(t, 21*time.Hour, loaded.Payment.ConfirmationEnd)
}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load[config.Config](map[string]string{})

	for _, name := range []string{"DATABASE_URL", "BLOB_URL", "MASTER_KEY", "GOOGLE_CLIENT_IDS", "APPLE_CLIENT_IDS", "APPLE_PRIVATE_KEY"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesAMalformedVariable(t *testing.T) {
	for _, test := range []struct{ name, value, expectedText string }{
		{"MASTER_KEY", "c2hvcnQ=", "MASTER_KEY: expected 32 bytes"},
		{"PREVIOUS_MASTER_KEY", "not base64", "PREVIOUS_MASTER_KEY: expected 32 bytes"},
		{"DATABASE_POOL_SIZE", "many", "DATABASE_POOL_SIZE"},
		{"DATABASE_POOL_SIZE", "0", "DATABASE_POOL_SIZE"},
		{"LOG_LEVEL", "loud", "LOG_LEVEL"},
		{"RATE_LIMIT_UPLOADS_PER_MINUTE", "0", "RATE_LIMIT_"},
		{"PAYMENT_CONFIRMATION_START", "9am", "PAYMENT_CONFIRMATION_START: expected HH:MM"},
		{"PAYMENT_CONFIRMATION_END", "08:00", "before PAYMENT_CONFIRMATION_END"},
		{"PAYMENT_CONFIRMATION_WEEKDAYS", "0,7", "PAYMENT_CONFIRMATION_WEEKDAYS"},
		{"PAYMENT_CLOSURE_DATES", "2027-02-30", "PAYMENT_CLOSURE_DATES"},
		{"TURN_URLS", "turn:turn.example", "TURN_SECRET"},
	} {
		t.Run(test.name+"="+test.value, func(t *testing.T) {
			environment := newEnvironment()
			environment[test.name] = test.value

			_, err := config.Load[config.Config](environment)

			assert.ErrorContains(t, err, test.expectedText)
		})
	}
}

func TestThereIsNoDefaultReceivingAccount(t *testing.T) {
	_, err := config.Load[config.Payment](map[string]string{})

	assert.ErrorContains(t, err, "PAYMENT_INSTAPAY_ADDRESS")
}
