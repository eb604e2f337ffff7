package chat_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

const followUpPeriod = 14 * 24 * time.Hour

// fixture is a patient and a doctor with an unpaid hold, their thread, and a socket each.
type fixture struct {
	*servertest.Server
	patient, doctor             *servertest.Client
	patientSocket, doctorSocket *servertest.Socket
	appointment                 api.Appointment
	threadID                    uuid.UUID
}

func newFixture(t *testing.T, options ...servertest.Option) *fixture {
	t.Helper()
	server := servertest.New(t, options...)
	patient, doctor := server.NewPatient(), server.NewBookableDoctor()
	appointment := patient.Book(doctor, servertest.DefaultStart)
	return &fixture{
		Server: server, patient: patient, doctor: doctor, appointment: appointment,
		patientSocket: patient.ConnectSocket(), doctorSocket: doctor.ConnectSocket(),
		threadID: patient.OpenThread(doctor).ID,
	}
}

func (f *fixture) newRequest(body string) api.MessageSendRequest {
	return servertest.NewMessageRequest(f.threadID, body)
}

func (f *fixture) sendAsPatient(bodies ...string) {
	for _, body := range bodies {
		f.patientSocket.SendMessage(f.newRequest(body))
	}
}

func (f *fixture) newAttachmentRequest(uploader *servertest.Client) api.MessageSendRequest {
	request := f.newRequest("")
	request.AttachmentPath = new(uploader.UploadImage(api.UploadPurposeMessageAttachment))
	return request
}

func (f *fixture) readAsDoctor(sequenceNumber int64) {
	f.doctorSocket.Emit("message:read", api.MessageReadRequest{ThreadID: f.threadID, SequenceNumber: sequenceNumber}).RequireSuccess()
}

func (f *fixture) getMessagesPath() string {
	return fmt.Sprintf("/threads/%s/messages", f.threadID)
}

func (f *fixture) listMessages(client *servertest.Client, query string) api.MessageList {
	return servertest.Decode[api.MessageList](client.Get(f.getMessagesPath() + query))
}

func (f *fixture) getThread(client *servertest.Client) api.Thread {
	return f.listMessages(client, "").Thread
}

func (f *fixture) cancelAppointment() {
	f.patient.PostAppointmentAction(f.appointment.ID, "cancel", nil).RequireStatus(http.StatusOK)
}

func (f *fixture) completeAppointment() {
	f.NewStaff().PostConfirmation(f.patient.SubmitProof(f.appointment.ID).ID).RequireStatus(http.StatusOK)
	f.HoldVisit(f.patient, f.doctor, f.appointment)
}

func listThreads(client *servertest.Client) api.ThreadList {
	return servertest.Decode[api.ThreadList](client.Get("/threads"))
}

func listBodies(list api.MessageList) []string {
	var bodies []string
	for _, message := range list.Items {
		bodies = append(bodies, message.Body)
	}
	return bodies
}
