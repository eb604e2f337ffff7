package call

import (
	"context"
	"time"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/realtime"
)

// updateParticipant renews the sender's presence, stores their media state, and returns the other side.
func (s *Service) updateParticipant(
	ctx context.Context, client realtime.Client, update api.CallUpdate,
) (api.CallUpdateAcknowledgement, error) {
	var acknowledgement api.CallUpdateAcknowledgement
	tx := s.db.Autocommit(ctx)
	sender, err := s.authorizeSender(tx, client.UserID, update.CallChannel, update.ConnectionID)
	if err != nil {
		return acknowledgement, err
	}

	next := sender.connection
	next.State = stateEntered
	next.IsMuted = update.MediaState.IsMuted
	next.IsAudioOnly = update.MediaState.IsAudioOnly
	next.VideoState = update.MediaState.VideoState
	if err := s.applyChange(tx, sender, next, tx.Now.Add(presenceTimeout)); err != nil {
		return acknowledgement, err
	}

	other, err := findConnection(tx, sender.appointment.ID, sender.getOtherUserID())
	if other != nil {
		acknowledgement.OtherParticipant = new(other.toAPI(update.CallChannel, tx.Now))
	}
	return acknowledgement, err
}

// leaveCall ends the sender's presence. It does not complete the appointment.
func (s *Service) leaveCall(
	ctx context.Context, client realtime.Client, request api.CallConnection,
) (api.Acknowledgement, error) {
	tx := s.db.Autocommit(ctx)
	sender, err := identifySender(tx, client.UserID, request.CallChannel, request.ConnectionID)
	if err != nil {
		return api.Acknowledgement{}, err
	}
	next := sender.connection
	next.State = stateLeft
	return api.Acknowledgement{}, s.applyChange(tx, sender, next, tx.Now)
}

// applyChange stores next, and tells the other side unless it is only a heartbeat.
func (s *Service) applyChange(tx *database.Tx, sender participant, next connection, presentUntil time.Time) error {
	next, err := updateConnection(tx, next)
	if err != nil {
		return err
	}
	before := sender.connection.toAPI(sender.appointment.CallChannel, tx.Now)
	after := next.toAPI(sender.appointment.CallChannel, tx.Now)
	if after.Presence != before.Presence || after.MediaState != before.MediaState {
		s.hub.Publish(realtime.ToUsers(sender.getOtherUserID()), eventParticipant, after)
	}
	return s.bookings.SetPresence(tx, sender.appointment.ID, next.UserID, presentUntil)
}

// relaySignal forwards a signal to the other participant, whose devices filter by recipient.
func (s *Service) relaySignal(
	ctx context.Context, client realtime.Client, signal api.CallSignal,
) (api.Acknowledgement, error) {
	sender, err := s.authorizeSender(s.db.Autocommit(ctx), client.UserID, signal.CallChannel, signal.ConnectionID)
	if err != nil {
		return api.Acknowledgement{}, err
	}
	if err := validateSignal(signal, sender.isDoctor()); err != nil {
		return api.Acknowledgement{}, err
	}
	s.hub.Publish(realtime.ToUsers(sender.getOtherUserID()), eventSignal, signal)
	return api.Acknowledgement{}, nil
}

// validateSignal checks what the schema cannot: the fields and the sender that each type requires.
func validateSignal(signal api.CallSignal, isFromDoctor bool) error {
	isOffer := signal.Type == api.CallSignalTypeOffer
	isCandidate := signal.Type == api.CallSignalTypeCandidate
	switch {
	case isCandidate && signal.Candidate == nil:
		return apperror.Invalid("candidate", api.FieldErrorCodeRequired)
	case (isOffer || signal.Type == api.CallSignalTypeAnswer) && signal.Sdp == nil:
		return apperror.Invalid("sdp", api.FieldErrorCodeRequired)
	case !isCandidate && isOffer != isFromDoctor:
		return apperror.New(api.ErrorCodeInvalidRequest, "type %s belongs to the other side of the call", signal.Type)
	default:
		return nil
	}
}
