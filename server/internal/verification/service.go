// Package verification takes a doctor's credentials from draft to a staff decision.
package verification

import (
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/ledger"
	"tammeni.app/server/internal/notification"
	"tammeni.app/server/internal/realtime"
	"tammeni.app/server/internal/upload"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB            *database.DB
	Hub           *realtime.Hub
	Bookings      *booking.Service
	Ledger        *ledger.Store
	Notifications *notification.Service
	Uploads       *upload.Service
}

// Service holds the rules of credentials and their review.
type Service struct {
	db            *database.DB
	hub           *realtime.Hub
	bookings      *booking.Service
	ledger        *ledger.Store
	notifications *notification.Service
	uploads       *upload.Service
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:            dependencies.DB,
		hub:           dependencies.Hub,
		bookings:      dependencies.Bookings,
		ledger:        dependencies.Ledger,
		notifications: dependencies.Notifications,
		uploads:       dependencies.Uploads,
	}
}
