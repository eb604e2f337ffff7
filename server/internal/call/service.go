// Package call admits an appointment's two participants to its call and relays their
// signalling. Media goes between the devices, directly or through a TURN server.
package call

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/realtime"
)

const (
	eventUpdate      = "call:update"
	eventSignal      = "call:signal"
	eventLeave       = "call:leave"
	eventParticipant = "call:participant"
	eventReplaced    = "call:replaced"
)

const (
	// presenceTimeout is three of the app's heartbeats.
	presenceTimeout = 30 * time.Second
	// resumeTimeout is how long a silent device may resume without meeting the join rules again.
	resumeTimeout = 2 * time.Minute
	// connectionRetention outlasts the time for which a visit can stay in progress.
	connectionRetention = 48 * time.Hour
)

// Service applies the rules of calls. It keeps no state in memory.
type Service struct {
	db       *database.DB
	hub      *realtime.Hub
	bookings *booking.Service
	turn     config.TURN
}

// NewService returns a Service, and registers its socket events and its periodic job.
func NewService(db *database.DB, hub *realtime.Hub, bookings *booking.Service, turn config.TURN) *Service {
	s := &Service{db: db, hub: hub, bookings: bookings, turn: turn}
	realtime.Handle(hub, eventUpdate, "CallUpdate", s.updateParticipant)
	realtime.Handle(hub, eventSignal, "CallSignal", s.relaySignal)
	realtime.Handle(hub, eventLeave, "CallConnection", s.leaveCall)
	db.RegisterPeriodicJob("delete_old_call_connections", time.Hour, s.deleteOldConnections)
	return s
}

// Join admits a participant under the appointment's join rules, and replaces the device that
// they joined with before. Anyone else gets not_found.
func (s *Service) Join(ctx context.Context, appointmentID, userID uuid.UUID) (api.CallAccess, error) {
	access := api.CallAccess{ConnectionID: uuid.New()}
	err := s.db.Transaction(ctx, func(tx *database.Tx) error {
		appointment, err := s.bookings.RecordJoin(tx, appointmentID, userID)
		if err != nil {
			return err
		}
		previous, err := findConnection(tx, appointmentID, userID)
		if err != nil {
			return err
		}
		if err := replaceConnection(tx, appointmentID, userID, access.ConnectionID); err != nil {
			return err
		}
		if err := s.bookings.SetPresence(tx, appointmentID, userID, tx.Now.Add(presenceTimeout)); err != nil {
			return err
		}
		if err := s.announceJoin(tx, appointment, userID, previous); err != nil {
			return err
		}
		access.CallChannel = appointment.CallChannel
		access.IceServers = createIceServers(s.turn, access.ConnectionID, tx.Now)
		access.Appointment, err = s.bookings.Describe(tx, appointmentID, userID)
		return err
	})
	return access, err
}

// announceJoin ends the user's previous connection, or on their first join notifies the other
// side that they are waiting.
func (s *Service) announceJoin(
	tx *database.Tx, appointment booking.Appointment, userID uuid.UUID, previous *connection,
) error {
	if previous != nil {
		s.hub.PublishAfterCommit(tx, realtime.ToUsers(userID), eventReplaced, api.CallConnection{
			CallChannel:  appointment.CallChannel,
			ConnectionID: previous.ConnectionID,
		})
		return nil
	}
	otherUserID := appointment.GetOtherParticipantID(userID)
	if appointment.IsInCall(otherUserID, tx.Now) {
		return nil
	}
	return s.bookings.Notify(tx, otherUserID, api.NotificationKindCallWaiting, appointment.ID)
}

func (s *Service) deleteOldConnections(ctx context.Context) error {
	tx := s.db.Autocommit(ctx)
	return deleteConnectionsSeenBefore(tx, tx.Now.Add(-connectionRetention))
}
