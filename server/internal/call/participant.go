package call

import (
	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
)

var (
	errNotInCall = apperror.New(api.ErrorCodeNotInCall, "the sender has not joined the call, or has left it")
	errReplaced  = apperror.New(api.ErrorCodeCallReplaced, "connection_id was replaced by a later join")
	errEnded     = apperror.New(api.ErrorCodeCallEnded, "the appointment no longer has a call")
)

// participant is the sender of a socket event.
type participant struct {
	appointment booking.Appointment
	connection  connection
}

func (p participant) isDoctor() bool {
	return p.connection.UserID == p.appointment.DoctorID
}

func (p participant) getOtherUserID() uuid.UUID {
	return p.appointment.GetOtherParticipantID(p.connection.UserID)
}

// identifySender requires connectionID to be the user's current device in the call on
// callChannel. Anyone but the appointment's patient and doctor gets not_found.
func identifySender(tx *database.Tx, userID uuid.UUID, callChannel string, connectionID uuid.UUID) (participant, error) {
	appointment, err := booking.GetByCallChannel(tx, callChannel, userID)
	if err != nil {
		return participant{}, err
	}
	current, err := findConnection(tx, appointment.ID, userID)
	switch {
	case err != nil:
		return participant{}, err
	case current == nil:
		return participant{}, errNotInCall
	case current.ConnectionID != connectionID:
		return participant{}, errReplaced
	case current.State == stateLeft:
		return participant{}, errNotInCall
	default:
		return participant{appointment: appointment, connection: *current}, nil
	}
}

// authorizeSender also requires the call to be open. The clock never closes it for a device that
// keeps sending updates, but one that was silent for resumeTimeout must meet the join rules again.
func (s *Service) authorizeSender(
	tx *database.Tx, userID uuid.UUID, callChannel string, connectionID uuid.UUID,
) (participant, error) {
	sender, err := identifySender(tx, userID, callChannel, connectionID)
	if err != nil {
		return participant{}, err
	}
	appointmentDoctor, err := doctor.Get(tx, sender.appointment.DoctorID)
	if err != nil {
		return participant{}, err
	}
	if sender.appointment.Status != booking.StatusInProgress || !appointmentDoctor.IsVerified() {
		return participant{}, errEnded
	}
	if tx.Now.After(sender.connection.LastSeenAt.Add(resumeTimeout)) {
		err = s.db.Transaction(tx.Context(), func(tx *database.Tx) error {
			_, err := s.bookings.RecordJoin(tx, sender.appointment.ID, userID)
			return err
		})
	}
	return sender, err
}
