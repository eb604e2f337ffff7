package server

import (
	"context"
	"log/slog"

	"gocloud.dev/blob"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/patient"
	"tammeni.app/server/internal/ratelimit"
	"tammeni.app/server/internal/realtime"
	"tammeni.app/server/internal/upload"
)

// Services holds the node's infrastructure and the service of every feature.
type Services struct {
	Config  config.Config
	Clock   clock.Clock
	Logger  *slog.Logger
	DB      *database.DB
	Keyring *encryption.Keyring
	Hub     *realtime.Hub

	Auth     *auth.Service
	Uploads  *upload.Service
	Patients *patient.Service

	chatServices
	bookingServices
	callServices
	directoryServices
}

// handlers implements api.StrictServerInterface by embedding each feature's handler.
type handlers struct {
	baseHandlers
	chatHandlers
	bookingHandlers
	callHandlers
	directoryHandlers
}

// Every feature names its type Handler; an alias gives each embedded field its own name.
type (
	authHandler    = auth.Handler
	uploadHandler  = upload.Handler
	patientHandler = patient.Handler
)

type baseHandlers struct {
	*authHandler
	*uploadHandler
	*patientHandler
	*healthHandler
}

// wire creates the services in dependency order and returns their handlers.
func (s *Services) wire(options Options, bucket *blob.Bucket, eventLimiter *ratelimit.Limiter) api.StrictServerInterface {
	s.Hub = realtime.NewHub(realtime.Options{
		DB: s.DB, Keyring: s.Keyring, Logger: s.Logger, Authenticate: s.authenticateSocket, EventLimiter: eventLimiter,
	})
	s.Auth = auth.NewService(s.DB, s.Keyring, s.Hub, options.Providers)
	s.Uploads = upload.NewService(s.DB, s.Keyring, bucket)
	s.Patients = patient.NewService(s.DB, s.Keyring)

	all := handlers{baseHandlers: baseHandlers{
		authHandler:    auth.NewHandler(s.Auth),
		uploadHandler:  upload.NewHandler(s.Uploads),
		patientHandler: patient.NewHandler(s.Patients),
		healthHandler:  &healthHandler{db: s.DB},
	}}
	s.wireNotifications(options)
	all.bookingHandlers = s.wireBooking()
	all.chatHandlers = s.wireChat()
	all.callHandlers = s.wireCall()
	all.directoryHandlers = s.wireDirectory()
	return all
}

func (s *Services) authenticateSocket(ctx context.Context, token string) (realtime.Identity, error) {
	principal, err := auth.Authenticate(s.DB.Autocommit(ctx), token)
	if err != nil {
		return realtime.Identity{}, err
	}
	return realtime.Identity{UserID: principal.UserID, SessionID: principal.SessionID, IsStaff: principal.IsStaff}, nil
}
