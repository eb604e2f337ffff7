package payment_test

import (
	"net/http"
	"testing"
	"time"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

// fixture is a server with one unpaid hold and one staff member.
type fixture struct {
	*servertest.Server
	patient     *servertest.Client
	doctor      *servertest.Client
	staff       *servertest.Client
	appointment api.Appointment
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := servertest.New(t)
	f := fixture{Server: server, patient: server.NewPatient(), doctor: server.NewBookableDoctor(), staff: server.NewStaff()}
	f.appointment = f.patient.Book(f.doctor, servertest.DefaultStart)
	return f
}

// reload returns the appointment as its patient now sees it.
func (f fixture) reload() api.Appointment {
	return f.patient.GetAppointment(f.appointment.ID)
}

func (f fixture) postProof(request api.PaymentRequest) *servertest.Response {
	return f.patient.PostAppointmentAction(f.appointment.ID, "payments", request)
}

func (f fixture) submit() api.Payment {
	return f.patient.SubmitProof(f.appointment.ID)
}

func (f fixture) confirm(payment api.Payment) api.Payment {
	return servertest.Decode[api.StaffPayment](f.staff.PostConfirmation(payment.ID)).Payment
}

func (f fixture) reject(payment api.Payment) api.Payment {
	return servertest.Decode[api.StaffPayment](f.staff.PostRejection(payment.ID, "The amount is not visible")).Payment
}

func (f fixture) cancel() {
	f.patient.PostAppointmentAction(f.appointment.ID, "cancel", nil).RequireStatus(http.StatusOK)
}

func (f fixture) runJobsAt(now time.Time) {
	f.Clock.Set(now)
	f.RunPeriodicJobs()
}

func (f fixture) getQueue(query string) api.StaffPaymentList {
	return servertest.Decode[api.StaffPaymentList](f.staff.Get("/staff/payments?" + query))
}

func getProof(client *servertest.Client, payment api.Payment) *servertest.Response {
	return client.Get("/payments/" + payment.ID.String() + "/proof")
}
