package payment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/servertest"
)

func getInstructions(t *testing.T, now time.Time, options ...servertest.Option) api.PaymentInstructions {
	t.Helper()
	t.Parallel()
	server := servertest.New(t, options...)
	server.Clock.Set(now)
	return servertest.Decode[api.PaymentInstructions](server.NewPatient().Get("/payment-instructions"))
}

func TestInstructionsGiveTheConfirmationHours(t *testing.T) {
	instructions := getInstructions(t, servertest.InitialTime)

	assert.Equal(t, []int{0, 1, 2, 3, 4}, instructions.Weekdays)
	assert.Equal(t, "09:00", instructions.OpeningTime)
	assert.Equal(t, "21:00", instructions.ClosingTime)
	assert.True(t, instructions.IsOpen)
}

func TestInstructionsListOnlyTheConfiguredAccounts(t *testing.T) {
	instructions := getInstructions(t, servertest.InitialTime, func(serverConfig *config.Config) {
		payment := &serverConfig.Payment
		payment.InstaPayAddress, payment.WalletNumber, payment.BankAccountNumber, payment.AccountHolder = "clinic@instapay", "", "", "Clinic"
	})

	expected := []api.ReceivingAccount{{Method: api.TransferMethodInstapay, Address: "clinic@instapay", HolderName: new("Clinic")}}
	assert.Equal(t, expected, instructions.Accounts)
}

func TestThursdayNightTransferIsConfirmedOnSunday(t *testing.T) {
	instructions := getInstructions(t, servertest.GetWeekTime(time.Thursday, 22, 0))

	assert.False(t, instructions.IsOpen)
	assert.Equal(t, "2027-03-14T09:00:00+02:00", instructions.NextConfirmationAt.Format(time.RFC3339))
}

func TestClosureDateDelaysConfirmation(t *testing.T) {
	instructions := getInstructions(t, servertest.InitialTime, func(serverConfig *config.Config) {
		serverConfig.Payment.ClosureDates = []string{"2027-03-07", "2027-03-08"}
	})

	assert.Equal(t, "2027-03-09T09:00:00+02:00", instructions.NextConfirmationAt.Format(time.RFC3339))
}
