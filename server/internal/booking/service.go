// Package booking owns availability, free slots, appointments and reassignment.
//
// Every change to an appointment runs under its doctor's row lock, which
// serializes all writes to one calendar. A transaction locks doctors first, in
// the order of their ids.
package booking

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/ledger"
	"tammeni.app/server/internal/notification"
	"tammeni.app/server/internal/patient"
	"tammeni.app/server/internal/realtime"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB            *database.DB
	Keyring       *encryption.Keyring
	Hub           *realtime.Hub
	Ledger        *ledger.Store
	Notifications *notification.Service
	Patients      *patient.Service
}

// Service applies the booking rules.
type Service struct {
	db            *database.DB
	keyring       *encryption.Keyring
	hub           *realtime.Hub
	ledger        *ledger.Store
	notifications *notification.Service
	patients      *patient.Service
}

// NewService returns a Service and registers its periodic jobs.
func NewService(dependencies Dependencies) *Service {
	s := &Service{
		db:            dependencies.DB,
		keyring:       dependencies.Keyring,
		hub:           dependencies.Hub,
		ledger:        dependencies.Ledger,
		notifications: dependencies.Notifications,
		patients:      dependencies.Patients,
	}
	s.db.RegisterPeriodicJob("expire_holds", time.Minute, s.expireHolds)
	s.db.RegisterPeriodicJob("close_overdue_appointments", time.Minute, s.closeOverdueAppointments)
	s.db.RegisterPeriodicJob("close_started_proposals", time.Minute, s.closeStartedProposals)
	s.db.RegisterPeriodicJob("extend_free_slots", time.Minute, s.extendFreeSlots)
	// Most slots start on the half hour, so many rows go stale at once, and the doctor list is slower until this runs.
	s.db.RegisterPeriodicJob("advance_next_free_slots", 10*time.Second, s.advanceNextFreeSlots)
	return s
}

// changeAppointment runs change on the participant's locked appointment, and
// returns the appointment as that participant then sees it.
func (s *Service) changeAppointment(
	ctx context.Context, id, userID uuid.UUID, change func(tx *database.Tx, locked *Locked) error,
) (api.Appointment, error) {
	err := s.db.Transaction(ctx, func(tx *database.Tx) error {
		locked, err := s.lockForParticipant(tx, id, userID)
		if err != nil {
			return err
		}
		return change(tx, locked)
	})
	if err != nil {
		return api.Appointment{}, err
	}
	return s.Describe(s.db.Autocommit(ctx), id, userID)
}

// Notify sends the user a notification about the appointment.
func (s *Service) Notify(tx *database.Tx, userID uuid.UUID, kind api.NotificationKind, appointmentID uuid.UUID) error {
	return s.notifications.Notify(tx, notification.Input{UserID: userID, Kind: kind, AppointmentID: &appointmentID})
}

// PublishChange makes the open screens of the users and of staff refetch their
// appointments, payments and refunds after tx commits.
func (s *Service) PublishChange(tx *database.Tx, userIDs ...uuid.UUID) {
	s.publishToParticipants(tx, userIDs...)
	s.hub.PublishChange(tx, realtime.ToStaff(), api.ResourceStaff)
}

// publishToParticipants names the care team and the threads too, since both follow from the appointments.
func (s *Service) publishToParticipants(tx *database.Tx, userIDs ...uuid.UUID) {
	s.hub.PublishChange(tx, realtime.ToUsers(userIDs...), api.ResourceAppointments, api.ResourceCareTeam, api.ResourceThreads)
}
