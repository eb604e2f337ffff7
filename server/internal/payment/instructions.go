package payment

import (
	"strings"
	"time"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/slot"
)

// GetInstructions returns the receiving accounts, and when the team next confirms transfers.
func (s *Service) GetInstructions() api.PaymentInstructions {
	now := s.db.Now()
	hours := buildWorkingHours(s.config)
	nextWorkingTime := hours.GetNextWorkingTime(now)
	return api.PaymentInstructions{
		Accounts:           listReceivingAccounts(s.config),
		Weekdays:           s.config.ConfirmationWeekdays,
		OpeningTime:        slot.FormatMinute(hours.StartMinute),
		ClosingTime:        slot.FormatMinute(hours.EndMinute),
		IsOpen:             nextWorkingTime.Equal(now),
		NextConfirmationAt: nextWorkingTime,
	}
}

func buildWorkingHours(settings config.Payment) slot.WorkingHours {
	hours := slot.WorkingHours{
		StartMinute: int(settings.ConfirmationStart.Minutes()),
		EndMinute:   int(settings.ConfirmationEnd.Minutes()),
	}
	for _, weekday := range settings.ConfirmationWeekdays {
		hours.Weekdays = append(hours.Weekdays, time.Weekday(weekday))
	}
	for _, text := range settings.ClosureDates {
		// The configuration is validated at start.
		date, _ := time.Parse(time.DateOnly, text)
		hours.ClosureDates = append(hours.ClosureDates, slot.ToDate(date))
	}
	return hours
}

func listReceivingAccounts(settings config.Payment) []api.ReceivingAccount {
	accounts := []api.ReceivingAccount{}
	addAccount := func(method api.TransferMethod, address, holderName string) {
		if address == "" {
			return
		}
		account := api.ReceivingAccount{Method: method, Address: address}
		if holderName != "" {
			account.HolderName = &holderName
		}
		accounts = append(accounts, account)
	}
	addAccount(api.TransferMethodInstapay, settings.InstaPayAddress, settings.AccountHolder)
	addAccount(api.TransferMethodWallet, settings.WalletNumber, settings.AccountHolder)
	addAccount(api.TransferMethodBank, settings.BankAccountNumber, strings.Trim(settings.AccountHolder+", "+settings.BankName, ", "))
	return accounts
}
