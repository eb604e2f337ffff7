// Package outcome keeps the patient's record: the outcomes that doctors write and
// sign, and the care team that may read them.
package outcome

import (
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/notification"
	"tammeni.app/server/internal/patient"
	"tammeni.app/server/internal/realtime"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB            *database.DB
	Keyring       *encryption.Keyring
	Hub           *realtime.Hub
	Notifications *notification.Service
	Patients      *patient.Service
}

// Service owns the outcomes table.
type Service struct {
	db            *database.DB
	keyring       *encryption.Keyring
	hub           *realtime.Hub
	notifications *notification.Service
	patients      *patient.Service
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:            dependencies.DB,
		keyring:       dependencies.Keyring,
		hub:           dependencies.Hub,
		notifications: dependencies.Notifications,
		patients:      dependencies.Patients,
	}
}
