package call_test

import (
	"testing"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

var activeVideo = api.CallMediaState{VideoState: api.CallVideoStateActive}

// visit is a confirmed appointment on a server whose clock is at its start.
type visit struct {
	*servertest.Server
	patient     *servertest.Client
	doctor      *servertest.Client
	appointment api.Appointment
}

func newVisit(t *testing.T, options ...servertest.Option) visit {
	t.Helper()
	s := servertest.New(t, options...)
	patient, doctor := s.NewPatient(), s.NewBookableDoctor()
	appointment := patient.BookConfirmed(doctor, servertest.DefaultStart)
	s.Clock.Set(appointment.StartsAt)
	return visit{Server: s, patient: patient, doctor: doctor, appointment: appointment}
}

func (v visit) getAppointment(client *servertest.Client) api.Appointment {
	return client.GetAppointment(v.appointment.ID)
}

func (v visit) postJoin(client *servertest.Client) *servertest.Response {
	return client.PostAppointmentAction(v.appointment.ID, "join", nil)
}

func (v visit) join(client *servertest.Client) api.CallConnection {
	access := servertest.Decode[api.CallAccess](v.postJoin(client))
	return api.CallConnection{CallChannel: access.CallChannel, ConnectionID: access.ConnectionID}
}

// enter joins and sends the first update, as the app does.
func (v visit) enter(client *servertest.Client) device {
	entered := device{connection: v.join(client), Socket: client.ConnectSocket()}
	entered.sendUpdate(activeVideo).RequireSuccess()
	return entered
}

// device is one phone in a call.
type device struct {
	*servertest.Socket
	connection api.CallConnection
}

func (d device) sendUpdate(mediaState api.CallMediaState) *servertest.Acknowledgement {
	return d.Emit("call:update", api.CallUpdate{
		CallChannel:  d.connection.CallChannel,
		ConnectionID: d.connection.ConnectionID,
		MediaState:   mediaState,
	})
}

func (d device) getOtherParticipant() api.CallParticipant {
	return *servertest.DecodeAcknowledgement[api.CallUpdateAcknowledgement](d.sendUpdate(activeVideo)).OtherParticipant
}

func (d device) waitForParticipant() api.CallParticipant {
	return servertest.WaitForEvent[api.CallParticipant](d.Socket, "call:participant")
}

func (d device) newSignal(signalType api.CallSignalType, recipient device) api.CallSignal {
	return api.CallSignal{
		CallChannel:           d.connection.CallChannel,
		ConnectionID:          d.connection.ConnectionID,
		RecipientConnectionID: recipient.connection.ConnectionID,
		Type:                  signalType,
		Generation:            1,
		OfferNumber:           1,
		Sdp:                   new("v=0"),
	}
}
