package server

import (
	"context"
	"log/slog"

	"gocloud.dev/blob"

	"tammeni.app/server/internal/account"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/call"
	"tammeni.app/server/internal/chat"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/directory"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/ledger"
	"tammeni.app/server/internal/notification"
	"tammeni.app/server/internal/outcome"
	"tammeni.app/server/internal/patient"
	"tammeni.app/server/internal/payment"
	"tammeni.app/server/internal/ratelimit"
	"tammeni.app/server/internal/realtime"
	"tammeni.app/server/internal/upload"
	"tammeni.app/server/internal/verification"
)

// Services holds the node's infrastructure and the service of every feature.
type Services struct {
	Config  config.Config
	Clock   clock.Clock
	Logger  *slog.Logger
	DB      *database.DB
	Keyring *encryption.Keyring
	Hub     *realtime.Hub

	Auth          *auth.Service
	Uploads       *upload.Service
	Patients      *patient.Service
	Notifications *notification.Service
	Ledger        *ledger.Store
	Bookings      *booking.Service
	Payments      *payment.Service
	Chat          *chat.Service
	Calls         *call.Service
	Directory     *directory.Service
	Verification  *verification.Service
	Outcomes      *outcome.Service
	Accounts      *account.Service
}

// createFeatures creates the hub and the features' services, in dependency order.
func (s *Services) createFeatures(options Options, bucket *blob.Bucket, eventLimiter *ratelimit.Limiter) {
	s.Hub = realtime.NewHub(realtime.Options{
		DB: s.DB, Keyring: s.Keyring, Logger: s.Logger, Authenticate: s.authenticateSocket, EventLimiter: eventLimiter,
	})
	var gateway notification.PushGateway = notification.NewSocketGateway(s.DB, s.Hub)
	if options.WrapPushGateway != nil {
		gateway = options.WrapPushGateway(gateway)
	}

	s.Auth = auth.NewService(s.DB, s.Keyring, s.Hub, options.Providers)
	s.Uploads = upload.NewService(s.DB, s.Keyring, bucket)
	s.Patients = patient.NewService(s.DB, s.Keyring)
	s.Notifications = notification.NewService(s.DB, s.Hub, gateway)
	s.Ledger = ledger.NewStore(s.Keyring)
	s.Bookings = booking.NewService(booking.Dependencies{
		DB: s.DB, Keyring: s.Keyring, Hub: s.Hub, Ledger: s.Ledger, Notifications: s.Notifications, Patients: s.Patients,
	})
	s.Payments = payment.NewService(payment.Dependencies{
		Config: s.Config.Payment, DB: s.DB, Bookings: s.Bookings, Ledger: s.Ledger, Uploads: s.Uploads,
	})
	s.Chat = chat.NewService(chat.Dependencies{
		DB: s.DB, Hub: s.Hub, Keyring: s.Keyring, Notifications: s.Notifications, Patients: s.Patients, Uploads: s.Uploads,
	})
	s.Calls = call.NewService(s.DB, s.Hub, s.Bookings, s.Config.TURN)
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
}

func (s *Services) authenticateSocket(ctx context.Context, token string) (realtime.Identity, error) {
	principal, err := auth.Authenticate(s.DB.Autocommit(ctx), token)
	if err != nil {
		return realtime.Identity{}, err
	}
	return realtime.Identity{UserID: principal.UserID, SessionID: principal.SessionID, IsStaff: principal.IsStaff}, nil
}
