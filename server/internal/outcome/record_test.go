package outcome_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

var laterStart = servertest.GetWeekTime(time.Thursday, 10, 0)

func buildRecordPath(patient *servertest.Client) string {
	return "/outcomes?patient_id=" + patient.UserID.String()
}

func buildMemberPath(doctor *servertest.Client) string {
	return "/care-team/" + doctor.UserID.String()
}

func revokeAccess(visit servertest.Visit) {
	visit.Patient.Delete(buildMemberPath(visit.Doctor)).RequireStatus(http.StatusNoContent)
}

func listCareTeam(patient *servertest.Client) []api.CareTeamMember {
	return servertest.Decode[api.CareTeam](patient.Get("/care-team")).Items
}

func TestRecordPagesNewestFirst(t *testing.T) {
	t.Parallel()
	s, visit := newCompletedVisit(t)
	older := signOutcome(visit)
	followUp := s.HoldVisit(visit.Patient, visit.Doctor, visit.Patient.BookConfirmed(visit.Doctor, laterStart))
	newer := visit.Doctor.SignOutcome(followUp.ID, servertest.NewOutcomeRequest())

	firstPage := servertest.Decode[api.OutcomeList](visit.Patient.Get("/outcomes?limit=1"))

	require.Equal(t, []api.Outcome{newer}, firstPage.Items)
	assert.Equal(t, []api.Outcome{older}, listOutcomes(visit.Patient, "/outcomes?limit=1&cursor="+*firstPage.NextCursor))
}

func TestBookingSharesTheRecordWithThatDoctor(t *testing.T) {
	t.Parallel()
	s, visit := newCompletedVisit(t)
	signed, secondDoctor := signOutcome(visit), s.NewBookableDoctor()
	secondDoctor.Get(buildRecordPath(visit.Patient)).RequireError(http.StatusForbidden, api.ErrorCodeRecordNotShared)

	visit.Patient.Book(secondDoctor, laterStart)

	assert.Equal(t, []api.Outcome{signed}, listOutcomes(secondDoctor, buildRecordPath(visit.Patient)))
	secondDoctor.Get(buildOutcomePath(signed)).RequireStatus(http.StatusOK)
}

func TestCareTeamMemberCannotTouchAnotherDoctorsDraft(t *testing.T) {
	t.Parallel()
	s, visit := newCompletedVisit(t)
	draftPath, secondDoctor := buildOutcomePath(saveDraft(visit, servertest.NewOutcomeRequest())), s.NewBookableDoctor()

	visit.Patient.Book(secondDoctor, laterStart)

	secondDoctor.Get(draftPath).RequireStatus(http.StatusNotFound)
	secondDoctor.Post(draftPath+"/sign", nil).RequireStatus(http.StatusNotFound)
	secondDoctor.Delete(draftPath).RequireStatus(http.StatusNotFound)
}

func TestRevokingEndsRecordAccessAtOnce(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)
	signed := signOutcome(visit)

	revokeAccess(visit)

	visit.Doctor.Get(buildRecordPath(visit.Patient)).RequireError(http.StatusForbidden, api.ErrorCodeRecordNotShared)
	visit.Doctor.Get(buildOutcomePath(signed)).RequireError(http.StatusForbidden, api.ErrorCodeRecordNotShared)
	assert.Empty(t, listOutcomes(visit.Doctor, buildVisitOutcomesPath(visit)))
}

func TestRevokingLeavesTheVisitAndTheThread(t *testing.T) {
	t.Parallel()
	visit := servertest.New(t).NewVisit(api.AppointmentStatusConfirmed)

	revokeAccess(visit)

	assert.Equal(t, api.AppointmentStatusConfirmed, visit.Doctor.GetAppointment(visit.ID).Status)
	assert.True(t, visit.Doctor.OpenThread(visit.Patient).IsOpen)
}

func TestDoctorSignsTheVisitsOutcomeWithoutAGrant(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)
	revokeAccess(visit)

	signed := signOutcome(visit)

	assert.Equal(t, []api.Outcome{signed}, listOutcomes(visit.Patient, "/outcomes"))
}

func TestPatientCanGrantAgain(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)
	revokeAccess(visit)

	visit.Patient.Put(buildMemberPath(visit.Doctor), nil).RequireStatus(http.StatusNoContent)

	visit.Doctor.Get(buildRecordPath(visit.Patient)).RequireStatus(http.StatusOK)
}

func TestGrantNeedsABooking(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	s.NewPatient().Put(buildMemberPath(s.NewVerifiedDoctor()), nil).RequireStatus(http.StatusNotFound)
}

func TestNewBookingGrantsAgain(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)
	revokeAccess(visit)

	visit.Patient.Book(visit.Doctor, laterStart)

	visit.Doctor.Get(buildRecordPath(visit.Patient)).RequireStatus(http.StatusOK)
}

func TestRescheduleDoesNotGrantAgain(t *testing.T) {
	t.Parallel()
	visit := servertest.New(t).NewVisit(api.AppointmentStatusConfirmed)
	revokeAccess(visit)

	visit.Patient.PostAppointmentAction(visit.ID, "reschedule", api.RescheduleRequest{StartsAt: laterStart}).RequireStatus(http.StatusOK)

	visit.Doctor.Get(buildRecordPath(visit.Patient)).RequireError(http.StatusForbidden, api.ErrorCodeRecordNotShared)
}

func TestGrantEndsWithThePairsOnlyAppointment(t *testing.T) {
	t.Parallel()
	visit := servertest.New(t).NewVisit(api.AppointmentStatusConfirmed)

	visit.Patient.PostAppointmentAction(visit.ID, "cancel", nil).RequireStatus(http.StatusOK)

	assert.Empty(t, listCareTeam(visit.Patient))
	visit.Doctor.Get(buildRecordPath(visit.Patient)).RequireError(http.StatusForbidden, api.ErrorCodeRecordNotShared)
}

func TestCareTeamListsRevokedDoctorsLast(t *testing.T) {
	t.Parallel()
	s, visit := newCompletedVisit(t)
	revokedDoctor := s.NewBookableDoctor()
	visit.Patient.Book(revokedDoctor, laterStart)

	visit.Patient.Delete(buildMemberPath(revokedDoctor)).RequireStatus(http.StatusNoContent)

	members := listCareTeam(visit.Patient)
	require.Len(t, members, 2)
	assert.Nil(t, members[0].RevokedAt)
	assert.Equal(t, revokedDoctor.UserID, members[1].Doctor.ID)
	assert.NotNil(t, members[1].RevokedAt)
}

func TestPatientSeesWhenEachDoctorLastOpenedTheRecord(t *testing.T) {
	t.Parallel()
	s, visit := newCompletedVisit(t)
	signed := signOutcome(visit)
	require.Nil(t, listCareTeam(visit.Patient)[0].LastOpenedAt)

	for _, path := range []string{buildRecordPath(visit.Patient), buildOutcomePath(signed), buildVisitOutcomesPath(visit)} {
		s.Clock.Advance(time.Hour)
		visit.Doctor.Get(path).RequireStatus(http.StatusOK)
		assert.WithinDuration(t, s.Clock.Now(), *listCareTeam(visit.Patient)[0].LastOpenedAt, 0, path)
	}
}

func TestRefusedReadIsNotShownAsAnOpening(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)
	revokeAccess(visit)

	visit.Doctor.Get(buildRecordPath(visit.Patient)).RequireStatus(http.StatusForbidden)

	assert.Nil(t, listCareTeam(visit.Patient)[0].LastOpenedAt)
}
