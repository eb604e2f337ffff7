package servertest

import (
	"io/fs"
	"net/http"
	"os"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
)

// Visit is an appointment between a new patient and a new doctor.
type Visit struct {
	ID              uuid.UUID
	StartsAt        time.Time
	Patient, Doctor *Client
}

// NewVisit returns a visit at DefaultStart that is pending_payment, payment_submitted,
// confirmed or completed. For a completed one it moves the clock to the start.
func (s *Server) NewVisit(status api.AppointmentStatus) Visit {
	s.t.Helper()
	patient, doctor := s.NewPatient(), s.NewBookableDoctor()
	appointment := patient.Book(doctor, DefaultStart)
	if status != api.AppointmentStatusPendingPayment {
		payment := patient.SubmitProof(appointment.ID)
		if status != api.AppointmentStatusPaymentSubmitted {
			s.NewStaff().PostConfirmation(payment.ID).RequireStatus(http.StatusOK)
		}
	}
	if status == api.AppointmentStatusCompleted {
		s.HoldVisit(patient, doctor, appointment)
	}
	require.Equal(s.t, status, patient.GetAppointment(appointment.ID).Status)
	return Visit{ID: appointment.ID, StartsAt: appointment.StartsAt, Patient: patient, Doctor: doctor}
}

// The values that a History puts in its private fields.
const (
	// HealthSentinel is in each visit reason, message and outcome field.
	HealthSentinel = "HEALTHSENTINEL"
	// NameSentinel is the patient's name.
	NameSentinel = "NAMESENTINEL"
	// TransferSentinel is in each sender, refund destination and staff note about money.
	TransferSentinel = "transfersentinel"
)

// History is a patient and a doctor who have a row in every table that can hold their data.
type History struct {
	Patient, Doctor, Staff *Client
	// ProposedDoctor has an open proposal to take over Confirmed, and no other tie to the patient.
	ProposedDoctor *Client

	Completed, Running, Confirmed, Submitted api.Appointment
	// Outcome is signed for Completed. Draft belongs to Running.
	Outcome, Draft api.Outcome
	// Message has an attachment.
	Message      api.Message
	Refund       api.Refund
	Reassignment api.Reassignment
	// Calls holds each side's entry into the call of Running, by user id.
	Calls map[uuid.UUID]api.CallAccess
}

// NewHistory builds a History through the API, and leaves the clock at the start of Running.
func (s *Server) NewHistory() *History {
	s.t.Helper()
	h := &History{Patient: s.NewPatient(), Doctor: s.NewBookableDoctor(), Staff: s.NewStaff(), ProposedDoctor: s.NewBookableDoctor()}
	h.saveProfiles()
	h.Completed = h.bookAndPay(DefaultStart, true)
	h.Running = h.bookAndPay(DefaultStart.Add(time.Hour), true)
	h.Confirmed = h.bookAndPay(GetWeekTime(time.Thursday, 10, 0), true)
	h.Submitted = h.bookAndPay(GetWeekTime(time.Thursday, 12, 0), false)

	s.HoldVisit(h.Patient, h.Doctor, h.Completed)
	s.Clock.Set(h.Running.StartsAt)
	h.Calls = map[uuid.UUID]api.CallAccess{}
	for _, participant := range []*Client{h.Patient, h.Doctor} {
		h.Calls[participant.UserID] = Decode[api.CallAccess](participant.PostAppointmentAction(h.Running.ID, "join", nil))
		participant.Put("/me/push-token", api.PushTokenRequest{Token: uuid.NewString()}).RequireStatus(http.StatusNoContent)
	}
	h.writeOutcomes()
	h.sendMessages()

	refund := api.RefundRequest{PaymentID: h.Completed.Payment.ID, AmountEgp: 50, Reason: TransferSentinel}
	h.Refund = Decode[api.StaffRefund](h.Staff.Post("/staff/refunds", refund)).Refund
	proposal := api.ReassignmentRequest{AppointmentID: h.Confirmed.ID, ToDoctorID: h.ProposedDoctor.UserID}
	h.Reassignment = Decode[api.Reassignment](h.Staff.Post("/staff/reassignments", proposal))
	return h
}

func (h *History) saveProfiles() {
	profile := NewProfileRequest()
	profile.FullName = NameSentinel
	h.Patient.Put("/me/patient-profile", profile).RequireStatus(http.StatusOK)
	destination := api.RefundDestination{Method: api.TransferMethodInstapay, Address: TransferSentinel + "@instapay"}
	h.Patient.Put("/me/refund-destination", destination).RequireStatus(http.StatusOK)
	h.Doctor.UpdateCredentials(func(request *api.CredentialsRequest) {
		request.PhotoPath = new(h.Doctor.UploadImage(api.UploadPurposeDoctorPhoto))
	}).RequireStatus(http.StatusOK)
}

// bookAndPay books start and sends two proofs. Staff reject the first, and confirm the second if isConfirmed.
func (h *History) bookAndPay(start time.Time, isConfirmed bool) api.Appointment {
	request := NewAppointmentRequest(h.Doctor, start)
	request.Reason = new(HealthSentinel)
	appointmentID := Decode[api.Appointment](h.Patient.Post("/appointments", request)).ID
	submitProof := func() uuid.UUID {
		proof := h.Patient.NewPaymentRequest()
		proof.Sender = TransferSentinel + "@instapay"
		return Decode[api.Payment](h.Patient.PostAppointmentAction(appointmentID, "payments", proof)).ID
	}
	h.Staff.PostRejection(submitProof(), TransferSentinel).RequireStatus(http.StatusOK)
	if paymentID := submitProof(); isConfirmed {
		h.Staff.PostConfirmation(paymentID).RequireStatus(http.StatusOK)
	}
	return h.Patient.GetAppointment(appointmentID)
}

func (h *History) writeOutcomes() {
	request := api.OutcomeRequest{
		Diagnosis:     HealthSentinel,
		Advice:        HealthSentinel,
		Prescriptions: []api.Prescription{{Drug: HealthSentinel, Dose: HealthSentinel, Duration: HealthSentinel}},
		FollowUp:      HealthSentinel,
	}
	h.Outcome = h.Doctor.SignOutcome(h.Completed.ID, request)
	h.Draft = Decode[api.Outcome](h.Doctor.SaveOutcomeDraft(h.Running.ID, request))
	h.Doctor.Get("/outcomes/" + h.Outcome.ID.String()).RequireStatus(http.StatusOK)
}

func (h *History) sendMessages() {
	threadID := h.Patient.OpenThread(h.Doctor).ID
	for _, sender := range []*Client{h.Doctor, h.Patient} {
		request := NewMessageRequest(threadID, HealthSentinel)
		request.AttachmentPath = new(sender.UploadImage(api.UploadPurposeMessageAttachment))
		h.Message = sender.ConnectSocket().SendMessage(request)
	}
}

// DumpTables returns the text of every row, by table name. PostgreSQL writes bytea as hexadecimal.
func (s *Server) DumpTables() map[string]string {
	s.t.Helper()
	tx := s.Autocommit()
	var tables []string
	require.NoError(s.t, tx.Table("pg_tables").Where("schemaname = 'public'").Pluck("tablename", &tables).Error)
	dump := make(map[string]string, len(tables))
	for _, table := range tables {
		var rows []string
		require.NoError(s.t, tx.Raw("SELECT dumped::text FROM "+table+" AS dumped").Scan(&rows).Error)
		dump[table] = strings.Join(rows, "\n")
	}
	return dump
}

// ReadBlobs returns the content of every blob in the blob directory.
func (s *Server) ReadBlobs() []string {
	s.t.Helper()
	directory := os.DirFS(s.BlobDirectory)
	var contents []string
	require.NoError(s.t, fs.WalkDir(directory, ".", func(path string, entry fs.DirEntry, err error) error {
		// The file driver keeps each blob's content type and checksum in an .attrs file.
		if err != nil || entry.IsDir() || strings.HasSuffix(path, ".attrs") {
			return err
		}
		content, err := fs.ReadFile(directory, path)
		contents = append(contents, string(content))
		return err
	}))
	return contents
}
