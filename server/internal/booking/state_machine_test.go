package booking_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/servertest"
)

const (
	simulationSeedCount = 4
	simulationStepCount = 300
)

// simulation takes random actions, valid or not, as a few people who compete for few slots.
type simulation struct {
	*servertest.Server
	t        *testing.T
	random   *rand.Rand
	patients []*servertest.Client
	doctors  []*servertest.Client
	staff    *servertest.Client
	clients  map[uuid.UUID]*servertest.Client
	// statuses holds each appointment's status as of the last checkTransitions.
	statuses map[uuid.UUID]booking.Status
}

func newSimulation(t *testing.T, seed uint64) *simulation {
	t.Helper()
	server := servertest.New(t, func(serverConfig *config.Config) { serverConfig.Limits.UploadsPerMinute = simulationStepCount })
	s := &simulation{
		Server: server, t: t, random: rand.New(rand.NewPCG(seed, 0)), staff: server.NewStaff(),
		clients: map[uuid.UUID]*servertest.Client{}, statuses: map[uuid.UUID]booking.Status{},
	}
	for range 5 {
		s.patients = append(s.patients, s.NewPatient())
	}
	for range 3 {
		doctor := s.NewVerifiedDoctor()
		s.doctors = append(s.doctors, doctor)
		s.changeSlotLength(doctor)
	}
	for _, client := range slices.Concat(s.patients, s.doctors) {
		s.clients[client.UserID] = client
	}
	return s
}

func pickRandom[T any](s *simulation, items []T) T {
	return items[s.random.IntN(len(items))]
}

// pickStart returns one of the doctor's next slots; another doctor's may be taken or off this doctor's grid.
func (s *simulation) pickStart(doctor *servertest.Client) time.Time {
	const nearSlotCount = 10
	source := pickRandom(s, []*servertest.Client{doctor, doctor, pickRandom(s, s.doctors)})
	return pickRandom(s, s.staff.ListSlotStarts(source)[:nearSlotCount])
}

func (s *simulation) listAppointments() []booking.Appointment {
	var appointments []booking.Appointment
	require.NoError(s.t, s.Autocommit().Order("id").Find(&appointments).Error)
	return appointments
}

func (s *simulation) changeSlotLength(doctor *servertest.Client) {
	request := servertest.NewDailyAvailability("10:00", "12:00")
	request.SlotMinutes = pickRandom(s, []api.SlotMinutes{20, 30})
	doctor.SaveAvailability(request)
}

// takeStep mostly acts on an active appointment, and sometimes on a stale one.
func (s *simulation) takeStep() {
	appointments := s.listAppointments()
	if s.random.IntN(5) > 0 {
		appointments = slices.DeleteFunc(appointments, func(appointment booking.Appointment) bool { return !appointment.IsActive() })
	}
	switch roll := s.random.IntN(100); {
	case roll < 18 || len(appointments) == 0:
		doctor := pickRandom(s, s.doctors)
		s.requireNoServerError(pickRandom(s, s.patients).PostBooking(doctor, s.pickStart(doctor)))
	case roll < 22:
		s.Clock.Advance(time.Duration(s.random.IntN(6*60)) * time.Minute)
	case roll < 26:
		s.RunPeriodicJobs()
	case roll < 28:
		s.changeSlotLength(pickRandom(s, s.doctors))
	default:
		s.actOn(pickRandom(s, appointments))
	}
}

func (s *simulation) actOn(appointment booking.Appointment) {
	patient, doctor := s.clients[appointment.PatientID], s.clients[appointment.DoctorID]
	post := func(client *servertest.Client, action string, body any) {
		s.requireNoServerError(client.PostAppointmentAction(appointment.ID, action, body))
	}
	switch roll := s.random.IntN(100); {
	case roll < 55 && appointment.PaymentID != nil && appointment.Status != booking.StatusPendingPayment:
		s.advancePaidAppointment(appointment)
	case roll < 60:
		post(patient, "payments", patient.NewPaymentRequest())
	case roll < 68:
		post(patient, "cancel", nil)
	case roll < 78:
		post(patient, "reschedule", api.RescheduleRequest{StartsAt: s.pickStart(doctor)})
	case roll < 82:
		post(doctor, "absence", nil)
	case roll < 90:
		request := api.ReassignmentRequest{AppointmentID: appointment.ID, ToDoctorID: pickRandom(s, s.doctors).UserID}
		s.requireNoServerError(s.staff.Post("/staff/reassignments", request))
	default:
		if proposal := patient.GetAppointment(appointment.ID).Reassignment; proposal != nil {
			s.requireNoServerError(patient.Post("/reassignments/"+proposal.ID.String()+pickRandom(s, []string{"/accept", "/accept", "/decline"}), nil))
		}
	}
}

func (s *simulation) advancePaidAppointment(appointment booking.Appointment) {
	switch {
	case appointment.Status == booking.StatusConfirmed || appointment.Status == booking.StatusInProgress:
		s.attendVisit(appointment)
	case s.random.IntN(4) == 0:
		s.requireNoServerError(s.staff.PostRejection(*appointment.PaymentID, "Unreadable"))
	default:
		s.requireNoServerError(s.staff.PostConfirmation(*appointment.PaymentID))
	}
}

// attendVisit moves the clock near the start, if that is soon, and lets either side join and the doctor close the visit.
func (s *simulation) attendVisit(appointment booking.Appointment) {
	arrival := appointment.StartsAt.Add(time.Duration(s.random.IntN(45)-12) * time.Minute)
	if wait := arrival.Sub(s.Clock.Now()); wait > 0 && wait < 26*time.Hour {
		s.Clock.Set(arrival)
	}
	doctor := s.clients[appointment.DoctorID]
	for _, participant := range []*servertest.Client{s.clients[appointment.PatientID], doctor} {
		if s.random.IntN(3) == 0 {
			continue
		}
		if err := participant.RecordJoin(appointment.ID); err != nil {
			require.ErrorAs(s.t, err, new(*apperror.Error))
		}
		s.checkTransitions()
	}
	s.requireNoServerError(doctor.PostAppointmentAction(appointment.ID, pickRandom(s, []string{"complete", "no-show"}), nil))
}

func (s *simulation) requireNoServerError(response *servertest.Response) {
	require.Contains(s.t, []int{http.StatusOK, http.StatusCreated, http.StatusConflict}, response.Status, "%s", response.Body)
}

func (s *simulation) requireNoRows(violation, query string, args ...any) {
	var rowCount int
	require.NoError(s.t, s.Autocommit().Raw("SELECT count(*) FROM ("+query+") AS violations", args...).Scan(&rowCount).Error)
	require.Zero(s.t, rowCount, violation)
}

func (s *simulation) checkInvariants() {
	s.requireNoRows("two appointments of one person overlap", `
		WITH held AS (
			SELECT * FROM appointments WHERE status NOT IN ('cancelled', 'expired')
				AND NOT (status = 'pending_payment' AND hold_expires_at <= ?))
		SELECT FROM held a JOIN held b ON a.id < b.id AND (a.doctor_id = b.doctor_id OR a.patient_id = b.patient_id)
			AND a.starts_at < b.ends_at AND b.starts_at < a.ends_at`, s.Clock.Now())
	s.requireNoRows("a booked time is listed as free", `
		SELECT FROM appointments JOIN doctor_free_slots USING (doctor_id), unnest(start_minutes) AS start_minute
		WHERE status NOT IN ('cancelled', 'expired', 'pending_payment')
			AND tstzrange(starts_at, ends_at) @> to_timestamp(start_minute * 60.0)`)
	s.requireNoRows("the grants differ from the pairs with an upcoming, running or completed appointment", `
		SELECT FROM care_team_grants AS grants
		FULL JOIN (SELECT * FROM appointments WHERE status NOT IN ('cancelled', 'expired', 'no_show')) AS kept USING (patient_id, doctor_id)
		WHERE grants.granted_at IS NULL OR kept.id IS NULL`)
}

func (s *simulation) checkTransitions() {
	for _, appointment := range s.listAppointments() {
		previous, isKnown := s.statuses[appointment.ID]
		if isKnown && previous != appointment.Status {
			require.True(s.t, booking.CanTransition(previous, appointment.Status), "%s to %s", previous, appointment.Status)
		}
		s.statuses[appointment.ID] = appointment.Status
	}
}

// settle lets every deadline pass and confirms the proofs that remain.
func (s *simulation) settle() {
	s.Clock.Advance(16 * 24 * time.Hour)
	s.RunPeriodicJobs()
	for _, queued := range servertest.Decode[api.StaffPaymentList](s.staff.Get("/staff/payments?limit=100")).Items {
		s.staff.PostConfirmation(queued.Payment.ID).RequireStatus(http.StatusOK)
	}
}

func TestRandomActionsLeaveNoDeadEnd(t *testing.T) {
	for seed := range uint64(simulationSeedCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			s := newSimulation(t, seed)

			for range simulationStepCount {
				s.takeStep()
				s.checkTransitions()
				s.checkInvariants()
			}
			s.settle()

			s.requireNoRows("an appointment never ended", "SELECT FROM appointments WHERE status NOT IN ('completed', 'no_show', 'cancelled', 'expired')")
			s.requireNoRows("a proposal never closed", "SELECT FROM reassignments WHERE status = 'proposed'")
			s.requireNoRows("a confirmed payment has not exactly one of a held visit, a no-show and a refund", `
				SELECT FROM payments JOIN appointments ON appointments.id = appointment_id
				WHERE payments.status = 'confirmed' AND 1 <> (appointments.status IN ('completed', 'no_show'))::integer
					+ (SELECT count(*) FROM refunds WHERE refunds.payment_id = payments.id)`)
			require.Positive(t, s.CountRows("refunds"), "the simulation reached no refund")
		})
	}
}
