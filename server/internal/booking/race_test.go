package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/servertest"
)

// raceRoundCount repeats a race of two requests, so that each side wins sometimes.
const raceRoundCount = 12

// getRoundStart returns a distinct slot, at least two days ahead, for each index.
func getRoundStart(index int) time.Time {
	const slotsPerDay = 20
	return defaultStart.AddDate(0, 0, index/slotsPerDay).Add(time.Duration(index%slotsPerDay) * 30 * time.Minute)
}

func sendAtOnce(requestCount int, prepare func(index int) func() *servertest.Response) map[api.ErrorCode]int {
	requests := make([]func() *servertest.Response, requestCount)
	for index := range requests {
		requests[index] = prepare(index)
	}
	return servertest.CountByErrorCode(servertest.SendConcurrently(requests...))
}

func prepareBooking(patient, doctor *servertest.Client, start time.Time) func() *servertest.Response {
	return func() *servertest.Response { return patient.PostBooking(doctor, start) }
}

func TestFiftyPatientsBookOneSlotAtOnce(t *testing.T) {
	f := newFixture(t)

	counts := sendAtOnce(50, func(int) func() *servertest.Response { return prepareBooking(f.NewPatient(), f.doctor, defaultStart) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeSlotTaken: 49}, counts)
}

func TestThirtyTwoPatientsBookDifferentSlotsAtOnce(t *testing.T) {
	f := newFixture(t)
	freeCount := len(f.patient.ListSlotStarts(f.doctor))

	counts := sendAtOnce(32, func(index int) func() *servertest.Response {
		return prepareBooking(f.NewPatient(), f.doctor, getRoundStart(index))
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 32}, counts)
	assert.Len(t, f.patient.ListSlotStarts(f.doctor), freeCount-32)
}

func TestOnePatientBooksSeveralDoctorsForOneTimeAtOnce(t *testing.T) {
	f := newFixture(t)

	counts := sendAtOnce(6, func(int) func() *servertest.Response {
		return prepareBooking(f.patient, f.NewBookableDoctor(), defaultStart)
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodePatientOverlap: 5}, counts)
}

func TestConcurrentBookingsKeepTheUnconfirmedLimit(t *testing.T) {
	f := newFixture(t)

	counts := sendAtOnce(6, func(index int) func() *servertest.Response {
		return prepareBooking(f.patient, f.NewBookableDoctor(), getRoundStart(index))
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 3, api.ErrorCodeTooManyUnconfirmed: 3}, counts)
}

func TestConcurrentRetriesCreateOneAppointment(t *testing.T) {
	f := newFixture(t)
	retrying := f.patient.WithHeader("Idempotency-Key", "first")

	counts := sendAtOnce(8, func(int) func() *servertest.Response { return prepareBooking(retrying, f.doctor, defaultStart) })

	assert.Equal(t, map[api.ErrorCode]int{"": 8}, counts)
	assert.Equal(t, 1, f.CountRows("appointments"))
}

func TestProofAgainstExpiryKeepsTheProof(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		f.patient = f.NewPatient()
		appointment := f.patient.Book(f.doctor, f.Clock.Now().Add(49*time.Hour))
		request := f.patient.NewPaymentRequest()
		f.Clock.Set(appointment.HoldExpiresAt.Add(-time.Second))

		responses := servertest.SendConcurrently(
			func() *servertest.Response {
				return f.patient.PostAppointmentAction(appointment.ID, "payments", request)
			},
			func() *servertest.Response {
				f.Clock.Set(*appointment.HoldExpiresAt)
				assert.NoError(t, f.DB.RunPeriodicJobs(t.Context()))
				return nil
			},
		)

		responses[0].RequireStatus(http.StatusCreated)
		settled := f.reload(appointment)
		assert.Contains(t, []booking.Status{booking.StatusPaymentSubmitted, booking.StatusExpired}, settled.Status)
		assert.Equal(t, api.PaymentStatusSubmitted, settled.Payment.Status)
	}
}

func TestCancelAgainstConfirmEndsInOneRefund(t *testing.T) {
	f := newFixture(t)
	staff := f.NewStaff()
	for range raceRoundCount {
		appointment := f.book()
		payment := f.patient.SubmitProof(appointment.ID)

		responses := servertest.SendConcurrently(
			func() *servertest.Response { return f.cancel(appointment) },
			func() *servertest.Response { return staff.PostConfirmation(payment.ID) },
		)

		assert.Equal(t, map[api.ErrorCode]int{"": 2}, servertest.CountByErrorCode(responses))
		assert.Equal(t, booking.StatusCancelled, f.reload(appointment).Status)
		assertFullRefundIsDue(t, f.reload(appointment))
	}
}

func TestAcceptAgainstAnotherBookingHasOneWinner(t *testing.T) {
	f := newReassignmentFixture(t)
	for round := 1; round <= raceRoundCount; round++ {
		f.patient = f.NewPatient()
		f.appointment = f.patient.Book(f.doctor, getRoundStart(round))
		proposal := f.propose()

		responses := servertest.SendConcurrently(
			func() *servertest.Response { return f.answer(proposal, "accept") },
			prepareBooking(f.NewPatient(), f.colleague, f.appointment.StartsAt),
		)

		assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeSlotTaken: 1}, servertest.CountByErrorCode(responses))
	}
}

func TestAcceptsInOppositeDirectionsDoNotDeadlock(t *testing.T) {
	f := newReassignmentFixture(t)
	prepareAccept := func(from, to *servertest.Client, start time.Time) func() *servertest.Response {
		side := f
		side.patient, side.colleague = f.NewPatient(), to
		side.appointment = side.patient.Book(from, start)
		proposal := side.propose()
		return func() *servertest.Response { return side.answer(proposal, "accept") }
	}

	counts := sendAtOnce(raceRoundCount, func(index int) func() *servertest.Response {
		if index%2 == 0 {
			return prepareAccept(f.doctor, f.colleague, getRoundStart(index+1))
		}
		return prepareAccept(f.colleague, f.doctor, getRoundStart(index+1))
	})

	assert.Equal(t, map[api.ErrorCode]int{"": raceRoundCount}, counts)
}

func TestTwoStaffProposeAtOnce(t *testing.T) {
	f := newReassignmentFixture(t)

	counts := sendAtOnce(2, func(int) func() *servertest.Response {
		side, candidate := f, f.NewBookableDoctor()
		side.staff = f.NewStaff()
		return func() *servertest.Response { return side.postProposal(candidate) }
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeProposalAlreadyOpen: 1}, counts)
}
