package server

import (
	"tammeni.app/server/internal/account"
	"tammeni.app/server/internal/directory"
	"tammeni.app/server/internal/outcome"
	"tammeni.app/server/internal/verification"
)

type directoryServices struct {
	Directory    *directory.Service
	Verification *verification.Service
	Outcomes     *outcome.Service
	Accounts     *account.Service
}

type (
	directoryHandler    = directory.Handler
	verificationHandler = verification.Handler
	outcomeHandler      = outcome.Handler
	accountHandler      = account.Handler
)

type directoryHandlers struct {
	*directoryHandler
	*verificationHandler
	*outcomeHandler
	*accountHandler
}

func (s *Services) wireDirectory() directoryHandlers {
	s.Directory = directory.NewService(s.DB)
	s.Verification = verification.NewService(verification.Dependencies{
		DB: s.DB, Hub: s.Hub, Bookings: s.Bookings, Ledger: s.Ledger, Notifications: s.Notifications, Uploads: s.Uploads,
	})
	s.Outcomes = outcome.NewService(outcome.Dependencies{
		DB: s.DB, Keyring: s.Keyring, Hub: s.Hub, Notifications: s.Notifications, Patients: s.Patients,
	})
	s.Accounts = &account.Service{
		DB: s.DB, Auth: s.Auth, Bookings: s.Bookings, Chat: s.Chat, Outcomes: s.Outcomes,
		Patients: s.Patients, Payments: s.Payments, Uploads: s.Uploads, Verification: s.Verification,
	}
	return directoryHandlers{
		directoryHandler:    directory.NewHandler(s.Directory),
		verificationHandler: verification.NewHandler(s.Verification),
		outcomeHandler:      outcome.NewHandler(s.Outcomes),
		accountHandler:      account.NewHandler(s.Accounts, s.Config.SupportEmail),
	}
}
