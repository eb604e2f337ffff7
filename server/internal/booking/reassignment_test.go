package booking_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/servertest"
)

// reassignmentFixture adds a confirmed appointment, a free colleague of its doctor, and staff.
type reassignmentFixture struct {
	fixture
	appointment api.Appointment
	colleague   *servertest.Client
	staff       *servertest.Client
}

func newReassignmentFixture(t *testing.T) reassignmentFixture {
	t.Helper()
	f := newFixture(t)
	return reassignmentFixture{fixture: f, appointment: f.bookConfirmed(), colleague: f.NewBookableDoctor(), staff: f.NewStaff()}
}

func (f reassignmentFixture) postProposal(doctor *servertest.Client) *servertest.Response {
	return f.staff.Post("/staff/reassignments", api.ReassignmentRequest{AppointmentID: f.appointment.ID, ToDoctorID: doctor.UserID})
}

func (f reassignmentFixture) propose() api.Reassignment {
	return servertest.Decode[api.Reassignment](f.postProposal(f.colleague))
}

func (f reassignmentFixture) answer(proposal api.Reassignment, action string) *servertest.Response {
	return f.patient.Post("/reassignments/"+proposal.ID.String()+"/"+action, nil)
}

func (f reassignmentFixture) getForStaff() api.StaffAppointment {
	return servertest.Decode[api.StaffAppointmentDetail](f.staff.Get("/staff/appointments/" + f.appointment.ID.String())).Appointment
}

func setOtherSpecialty(request *api.CredentialsRequest) {
	request.SpecialtyID++
}

func TestAcceptedProposalChangesTheDoctorAndKeepsTheFee(t *testing.T) {
	f := newReassignmentFixture(t)
	f.colleague = f.NewBookableDoctor(func(request *api.CredentialsRequest) { request.FeeEgp = 900 })

	accepted := decodeAppointment(f.answer(f.propose(), "accept"))

	assert.Equal(t, f.colleague.UserID, accepted.Doctor.ID)
	assert.Equal(t, servertest.DoctorFeeEGP, accepted.FeeEgp)
	assert.Equal(t, booking.StatusConfirmed, accepted.Status)
}

func TestProposalIsShownWithoutChangingTheDoctor(t *testing.T) {
	f := newReassignmentFixture(t)

	proposal := f.propose()

	seen := f.reload(f.appointment)
	assert.Equal(t, &proposal, seen.Reassignment)
	assert.Equal(t, f.doctor.UserID, seen.DoctorID)
}

func TestProposalIsAudited(t *testing.T) {
	f := newReassignmentFixture(t)

	assert.Equal(t, []string{"reassignment.propose"}, f.ListAuditedActions(f.staff, f.propose().ID))
}

func TestProposalSucceedsWhileTheGatewayFails(t *testing.T) {
	f := newReassignmentFixture(t)
	f.WaitForJobs()
	f.Push.SetFailing(true)

	f.propose()

	f.WaitUntil("a push has failed", func() bool { return f.Push.GetFailureCount() > 0 })
	f.Push.SetFailing(false)
	expected := []api.NotificationKind{api.NotificationKindPaymentConfirmed, api.NotificationKindReassignmentProposed}
	assert.Equal(t, expected, f.ListPushedKinds(f.patient))
}

func TestAcceptMovesTheGrant(t *testing.T) {
	f := newReassignmentFixture(t)

	f.answer(f.propose(), "accept").RequireStatus(http.StatusOK)

	assert.True(t, f.hasAccess(t, f.colleague))
	assert.False(t, f.hasAccess(t, f.doctor))
}

func TestAcceptMovesTheSlot(t *testing.T) {
	f := newReassignmentFixture(t)

	f.answer(f.propose(), "accept").RequireStatus(http.StatusOK)

	assert.NotContains(t, f.patient.ListSlotStarts(f.colleague), defaultStart)
	assert.Contains(t, f.patient.ListSlotStarts(f.doctor), defaultStart)
}

func TestAcceptNotifiesBothDoctors(t *testing.T) {
	f := newReassignmentFixture(t)

	f.answer(f.propose(), "accept").RequireStatus(http.StatusOK)

	assert.Contains(t, f.ListPushedKinds(f.doctor), api.NotificationKindReassignedFromYou)
	assert.Contains(t, f.ListPushedKinds(f.colleague), api.NotificationKindReassignedToYou)
}

func TestAcceptClearsTheAbsence(t *testing.T) {
	f := newReassignmentFixture(t)
	f.reportAbsence(f.appointment)

	assert.False(t, decodeAppointment(f.answer(f.propose(), "accept")).IsDoctorAbsent)
}

func TestFormerDoctorLosesTheAppointment(t *testing.T) {
	f := newReassignmentFixture(t)

	f.answer(f.propose(), "accept").RequireStatus(http.StatusOK)

	f.doctor.Get("/appointments/"+f.appointment.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeclineLeavesTheAppointmentAsItWas(t *testing.T) {
	f := newReassignmentFixture(t)

	assert.Equal(t, f.appointment, decodeAppointment(f.answer(f.propose(), "decline")))
}

func TestAcceptAfterTheSlotWasBookedKeepsTheDoctor(t *testing.T) {
	f := newReassignmentFixture(t)
	proposal := f.propose()
	f.NewPatient().Book(f.colleague, defaultStart)

	f.answer(proposal, "accept").RequireError(http.StatusConflict, api.ErrorCodeSlotTaken)

	assert.Equal(t, f.appointment, f.reload(f.appointment))
}

func TestFailedAcceptLetsStaffProposeAgain(t *testing.T) {
	f := newReassignmentFixture(t)
	proposal := f.propose()
	f.colleague.SaveAvailability(newTimeOff(2, 2))
	f.answer(proposal, "accept").RequireStatus(http.StatusConflict)

	f.postProposal(f.NewBookableDoctor()).RequireStatus(http.StatusCreated)
}

func TestAppointmentHasOneOpenProposal(t *testing.T) {
	f := newReassignmentFixture(t)
	f.propose()

	f.postProposal(f.NewBookableDoctor()).RequireError(http.StatusConflict, api.ErrorCodeProposalAlreadyOpen)
}

func TestProposalCloses(t *testing.T) {
	cases := map[string]func(f reassignmentFixture){
		"on a reschedule":                   func(f reassignmentFixture) { f.reschedule(f.appointment, laterStart).RequireStatus(http.StatusOK) },
		"on a cancellation":                 func(f reassignmentFixture) { f.cancel(f.appointment).RequireStatus(http.StatusOK) },
		"at the start":                      func(f reassignmentFixture) { f.runJobsAt(defaultStart) },
		"when the new doctor is unverified": func(f reassignmentFixture) { f.RevokeDoctor(f.colleague) },
	}
	for name, closeProposal := range cases {
		t.Run(name, func(t *testing.T) {
			f := newReassignmentFixture(t)
			f.propose()

			closeProposal(f)

			assert.Equal(t, api.ReassignmentStatusClosed, f.getForStaff().Reassignment.Status)
		})
	}
}

func TestAcceptAtTheStartIsRefusedBeforeTheJobRuns(t *testing.T) {
	f := newReassignmentFixture(t)
	proposal := f.propose()
	f.Clock.Set(defaultStart)

	f.answer(proposal, "accept").RequireError(http.StatusConflict, api.ErrorCodeProposalClosed)
}

func TestProposalIsAnsweredOnce(t *testing.T) {
	for _, firstAction := range []string{"accept", "decline"} {
		t.Run(firstAction, func(t *testing.T) {
			f := newReassignmentFixture(t)
			proposal := f.propose()
			f.answer(proposal, firstAction).RequireStatus(http.StatusOK)

			f.answer(proposal, "accept").RequireError(http.StatusConflict, api.ErrorCodeProposalClosed)
		})
	}
}

func TestAnotherPatientCannotAnswerAProposal(t *testing.T) {
	f := newReassignmentFixture(t)
	proposal := f.propose()
	f.patient = f.NewPatient()

	f.answer(proposal, "accept").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	f.answer(proposal, "decline").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCancelledAppointmentCannotBeReassigned(t *testing.T) {
	f := newReassignmentFixture(t)
	f.cancel(f.appointment).RequireStatus(http.StatusOK)

	f.postProposal(f.colleague).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
}

// newIneligibleDoctors returns doctors who cannot take the appointment, with the error that proposing each gives.
func (f reassignmentFixture) newIneligibleDoctors() map[*servertest.Client]api.ErrorCode {
	booked, partlyFree, onLeave, pending := f.NewBookableDoctor(), f.NewVerifiedDoctor(), f.NewVerifiedDoctor(), f.NewPendingDoctor()
	f.NewPatient().Book(booked, defaultStart)
	partlyFree.SaveAvailability(newAvailability(15, newWindow(time.Tuesday, "09:00", "10:15")))
	onLeave.SaveAvailability(newTimeOff(2, 2))
	pending.SaveAvailability(servertest.NewDailyAvailability("09:00", "21:00"))
	return map[*servertest.Client]api.ErrorCode{
		booked:                                 api.ErrorCodeSlotTaken,
		partlyFree:                             api.ErrorCodeSlotTaken,
		onLeave:                                api.ErrorCodeSlotTaken,
		pending:                                api.ErrorCodeDoctorUnavailable,
		f.doctor:                               api.ErrorCodeDoctorUnavailable,
		f.NewBookableDoctor(setOtherSpecialty): api.ErrorCodeDoctorUnavailable,
	}
}

func TestCandidatesAreVerifiedFreeAndOfTheSameSpecialty(t *testing.T) {
	f := newReassignmentFixture(t)
	f.newIneligibleDoctors()

	candidates := servertest.Decode[api.DoctorSummaryList](f.staff.Get("/staff/appointments/" + f.appointment.ID.String() + "/candidates"))

	require.Len(t, candidates.Items, 1)
	assert.Equal(t, f.colleague.UserID, candidates.Items[0].ID)
}

func TestCandidatePagesRunFromTheMostExperienced(t *testing.T) {
	f := newReassignmentFixture(t)
	senior := f.NewBookableDoctor(func(request *api.CredentialsRequest) { request.YearsExperience = 40 })
	junior := f.NewBookableDoctor(func(request *api.CredentialsRequest) { request.YearsExperience = 1 })
	path := "/staff/appointments/" + f.appointment.ID.String() + "/candidates?limit=2"

	firstPage := servertest.Decode[api.DoctorSummaryList](f.staff.Get(path))
	lastPage := servertest.Decode[api.DoctorSummaryList](f.staff.Get(path + "&cursor=" + *firstPage.NextCursor))

	var listedIDs []uuid.UUID
	for _, candidate := range slices.Concat(firstPage.Items, lastPage.Items) {
		listedIDs = append(listedIDs, candidate.ID)
	}
	assert.Equal(t, []uuid.UUID{senior.UserID, f.colleague.UserID, junior.UserID}, listedIDs)
	assert.Nil(t, lastPage.NextCursor)
}

func TestCandidateIsFoundAfterManyBusyColleagues(t *testing.T) {
	f := newReassignmentFixture(t)
	for range 30 {
		busy := f.NewBookableDoctor(func(request *api.CredentialsRequest) { request.YearsExperience = 40 })
		busy.SaveAvailability(newAvailability(30, newWindow(time.Friday, "09:00", "10:00")))
	}

	candidates := servertest.Decode[api.DoctorSummaryList](f.staff.Get("/staff/appointments/" + f.appointment.ID.String() + "/candidates"))

	require.Len(t, candidates.Items, 1)
	assert.Equal(t, f.colleague.UserID, candidates.Items[0].ID)
}

func TestIneligibleDoctorCannotBeProposed(t *testing.T) {
	f := newReassignmentFixture(t)

	for doctor, expectedCode := range f.newIneligibleDoctors() {
		f.postProposal(doctor).RequireError(http.StatusConflict, expectedCode)
	}
}

func TestDoctorWithAnotherSlotLengthCanTakeTheAppointment(t *testing.T) {
	f := newReassignmentFixture(t)
	f.colleague.SaveAvailability(newAvailability(20, newWindow(time.Tuesday, "09:50", "10:50")))

	assert.Equal(t, f.appointment.EndsAt, decodeAppointment(f.answer(f.propose(), "accept")).EndsAt)
}
