package config

import (
	"errors"
	"fmt"
	"time"
)

// minPoolSize leaves a connection for the job queue beside one for requests.
const minPoolSize = 2

func (c Config) validate() error {
	return errors.Join(c.Database.validate(), c.Limits.validate(), c.Payment.validate(), c.TURN.validate())
}

func (d Database) validate() error {
	if d.PoolSize < minPoolSize {
		return fmt.Errorf("DATABASE_POOL_SIZE: expected at least %d, got %d", minPoolSize, d.PoolSize)
	}
	return nil
}

func (l Limits) validate() error {
	if min(l.RequestsPerMinute, l.UploadsPerMinute, l.EventsPerMinute, l.AnonymousRequestsPerMinute) == 0 {
		return errors.New("every RATE_LIMIT_* variable must be at least 1")
	}
	return nil
}

func (p Payment) validate() error {
	var errs []error
	if p.InstaPayAddress == "" && p.WalletNumber == "" && p.BankAccountNumber == "" {
		errs = append(errs, errors.New(
			"at least one of PAYMENT_INSTAPAY_ADDRESS, PAYMENT_WALLET_NUMBER and PAYMENT_BANK_ACCOUNT_NUMBER is required"))
	}
	if p.ConfirmationStart >= p.ConfirmationEnd {
		errs = append(errs, errors.New("PAYMENT_CONFIRMATION_START must be before PAYMENT_CONFIRMATION_END"))
	}
	for _, weekday := range p.ConfirmationWeekdays {
		if weekday < int(time.Sunday) || weekday > int(time.Saturday) {
			errs = append(errs, fmt.Errorf("PAYMENT_CONFIRMATION_WEEKDAYS: expected 0 to 6, got %d", weekday))
		}
	}
	for _, date := range p.ClosureDates {
		if _, err := time.Parse(time.DateOnly, date); err != nil {
			errs = append(errs, fmt.Errorf("PAYMENT_CLOSURE_DATES: expected YYYY-MM-DD, got %q", date))
		}
	}
	return errors.Join(errs...)
}

func (t TURN) validate() error {
	if len(t.URLs) > 0 && t.Secret == "" {
		return errors.New("TURN_SECRET is required when TURN_URLS is set")
	}
	return nil
}
