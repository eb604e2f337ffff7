package servertest

import (
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/database"
)

// DoctorFeeEGP is the fee of NewVerifiedDoctor, and so the fee that Book sends.
const DoctorFeeEGP = 400

// DefaultStart is a slot of every NewBookableDoctor, 49 hours after InitialTime.
var DefaultStart = GetWeekTime(time.Tuesday, 10, 0)

// GetWeekTime returns a Cairo time in the week that InitialTime begins.
func GetWeekTime(weekday time.Weekday, hour, minute int) time.Time {
	year, month, day := InitialTime.Date()
	return time.Date(year, month, day+int(weekday), hour, minute, 0, 0, clock.Cairo)
}

// NewDailyAvailability returns 30-minute slots from startTime to endTime on every day.
func NewDailyAvailability(startTime, endTime string) api.AvailabilityRequest {
	request := api.AvailabilityRequest{SlotMinutes: 30}
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		request.Windows = append(request.Windows, api.AvailabilityWindow{Weekday: int(weekday), StartTime: startTime, EndTime: endTime})
	}
	return request
}

// NewBookableDoctor returns a verified doctor who works from 09:00 to 21:00 every day.
func (s *Server) NewBookableDoctor(edits ...func(*api.CredentialsRequest)) *Client {
	s.t.Helper()
	doctor := s.NewVerifiedDoctor(edits...)
	doctor.SaveAvailability(NewDailyAvailability("09:00", "21:00"))
	return doctor
}

// SaveAvailability replaces the doctor's availability.
func (c *Client) SaveAvailability(request api.AvailabilityRequest) {
	c.t.Helper()
	c.Put("/me/availability", request).RequireStatus(http.StatusOK)
}

// ListSlotStarts returns the starts of doctor's free slots.
func (c *Client) ListSlotStarts(doctor *Client) []time.Time {
	c.t.Helper()
	starts := []time.Time{}
	for _, slot := range Decode[api.SlotList](c.Get("/doctors/" + doctor.UserID.String() + "/slots")).Items {
		starts = append(starts, slot.StartsAt.In(clock.Cairo))
	}
	return starts
}

// NewAppointmentRequest returns a valid request for doctor's slot at start.
func NewAppointmentRequest(doctor *Client, start time.Time) api.AppointmentRequest {
	return api.AppointmentRequest{DoctorID: doctor.UserID, StartsAt: start, FeeEgp: DoctorFeeEGP, Reason: new("Chest pain on the stairs")}
}

// PostBooking asks for doctor's slot at start.
func (c *Client) PostBooking(doctor *Client, start time.Time) *Response {
	c.t.Helper()
	return c.Post("/appointments", NewAppointmentRequest(doctor, start))
}

// Book holds doctor's slot at start.
func (c *Client) Book(doctor *Client, start time.Time) api.Appointment {
	c.t.Helper()
	return Decode[api.Appointment](c.PostBooking(doctor, start))
}

// GetAppointment returns the appointment as the client sees it.
func (c *Client) GetAppointment(id uuid.UUID) api.Appointment {
	c.t.Helper()
	return Decode[api.Appointment](c.Get("/appointments/" + id.String()))
}

// PostAppointmentAction sends POST /appointments/{id}/{action}.
func (c *Client) PostAppointmentAction(id uuid.UUID, action string, body any) *Response {
	c.t.Helper()
	return c.Post("/appointments/"+id.String()+"/"+action, body)
}

// NewPaymentRequest uploads a proof and returns a valid request for it.
func (c *Client) NewPaymentRequest() api.PaymentRequest {
	c.t.Helper()
	return api.PaymentRequest{
		ProofPath: c.UploadImage(api.UploadPurposePaymentProof), Method: api.TransferMethodInstapay, Sender: "salma@instapay",
	}
}

// SubmitProof sends a proof for the patient's appointment.
func (c *Client) SubmitProof(appointmentID uuid.UUID) api.Payment {
	c.t.Helper()
	return Decode[api.Payment](c.PostAppointmentAction(appointmentID, "payments", c.NewPaymentRequest()))
}

// PostConfirmation confirms the payment as staff.
func (c *Client) PostConfirmation(paymentID uuid.UUID) *Response {
	c.t.Helper()
	return c.Post("/staff/payments/"+paymentID.String()+"/confirm", nil)
}

// PostRejection rejects the payment as staff.
func (c *Client) PostRejection(paymentID uuid.UUID, reason string) *Response {
	c.t.Helper()
	return c.Post("/staff/payments/"+paymentID.String()+"/reject", api.ReasonRequest{Reason: reason})
}

// BookConfirmed books doctor's slot at start, pays, and has a new staff member confirm the payment.
func (c *Client) BookConfirmed(doctor *Client, start time.Time) api.Appointment {
	c.t.Helper()
	appointment := c.Book(doctor, start)
	c.server.NewStaff().PostConfirmation(c.SubmitProof(appointment.ID).ID).RequireStatus(http.StatusOK)
	return c.GetAppointment(appointment.ID)
}

// RecordJoin records what joining the call records, without a socket: the join, and a minute of presence.
func (c *Client) RecordJoin(appointmentID uuid.UUID) error {
	bookings := c.server.Services.Bookings
	return c.server.DB.Transaction(c.t.Context(), func(tx *database.Tx) error {
		if _, err := bookings.RecordJoin(tx, appointmentID, c.UserID); err != nil {
			return err
		}
		return bookings.SetPresence(tx, appointmentID, c.UserID, tx.Now.Add(time.Minute))
	})
}

// HoldVisit moves the clock to the start of a confirmed appointment, joins both sides and completes it.
func (s *Server) HoldVisit(patient, doctor *Client, appointment api.Appointment) api.Appointment {
	s.t.Helper()
	s.Clock.Set(appointment.StartsAt)
	require.NoError(s.t, patient.RecordJoin(appointment.ID))
	require.NoError(s.t, doctor.RecordJoin(appointment.ID))
	return Decode[api.Appointment](doctor.PostAppointmentAction(appointment.ID, "complete", nil))
}

// ListPushedKinds waits for the queued pushes and returns the kinds that client was sent, in no fixed order.
func (s *Server) ListPushedKinds(client *Client) []api.NotificationKind {
	s.t.Helper()
	s.WaitForJobs()
	kinds := []api.NotificationKind{}
	for _, sent := range s.Push.GetSends(client.UserID) {
		kinds = append(kinds, sent.Kind)
	}
	return kinds
}

// ListAuditedActions returns the actions that the audit log holds for actor and subjectID, oldest first.
func (s *Server) ListAuditedActions(actor *Client, subjectID uuid.UUID) []string {
	s.t.Helper()
	var actions []string
	query := s.Autocommit().Table("audit_entries").Where("actor_id = ? AND subject_id = ?", actor.UserID, subjectID)
	require.NoError(s.t, query.Order("id").Pluck("action", &actions).Error)
	return actions
}

// SendConcurrently starts all requests together and returns their responses in the same order.
func SendConcurrently(requests ...func() *Response) []*Response {
	responses := make([]*Response, len(requests))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() {
			<-start
			responses[index] = request()
		})
	}
	close(start)
	group.Wait()
	return responses
}

// CountByErrorCode counts responses by their error code; successes count under "".
func CountByErrorCode(responses []*Response) map[api.ErrorCode]int {
	counts := map[api.ErrorCode]int{}
	for _, response := range responses {
		counts[response.GetError().Code]++
	}
	return counts
}
