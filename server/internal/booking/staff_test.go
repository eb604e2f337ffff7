package booking_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

func getStaffPage(staff *servertest.Client, query string) (ids []uuid.UUID, nextCursor *string) {
	page := servertest.Decode[api.StaffAppointmentList](staff.Get("/staff/appointments?" + query))
	for _, appointment := range page.Items {
		ids = append(ids, appointment.ID)
	}
	return ids, page.NextCursor
}

func TestAbsentDoctorsAppointmentHeadsTheStaffList(t *testing.T) {
	f := newFixture(t)
	staff := f.NewStaff()
	holds := f.bookThreeHolds()
	f.reportAbsence(holds[2])

	first, cursor := getStaffPage(staff, "limit=1")
	rest, _ := getStaffPage(staff, "cursor="+*cursor)

	assert.Equal(t, []uuid.UUID{holds[2].ID, holds[0].ID, holds[1].ID}, append(first, rest...))
}

func TestReassignQueueCountsAbsentDoctorsAppointments(t *testing.T) {
	f := newFixture(t)
	holds := f.bookThreeHolds()
	f.reportAbsence(holds[0])
	f.reportAbsence(holds[1])
	f.cancel(holds[1]).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, servertest.Decode[api.StaffSummary](f.NewStaff().Get("/staff/summary")).ReassignmentCount)
}

func TestStaffFindAnAppointmentByItsReferenceAsTyped(t *testing.T) {
	f := newFixture(t)
	staff := f.NewStaff()
	appointment := decodeAppointment(f.cancel(f.book()))
	require.NoError(t, f.Autocommit().Exec("UPDATE appointments SET reference = 'TM-TM4Q9X'").Error)

	for _, typed := range []string{"TM-TM4Q9X", " tm tm4q9x ", "TM4Q9X", "#TM\u2011TM4Q9X.", "\u200eTMTM٤Q٩X"} {
		ids, _ := getStaffPage(staff, "reference="+url.QueryEscape(typed))

		assert.Equal(t, []uuid.UUID{appointment.ID}, ids, typed)
	}
}

func TestUnknownReferenceFindsNothing(t *testing.T) {
	f := newFixture(t)
	f.book()

	for _, typed := range []string{"TM-000000", "%25", "%FF"} {
		ids, _ := getStaffPage(f.NewStaff(), "reference="+typed)

		assert.Empty(t, ids, typed)
	}
}

func TestStaffNeverReceiveTheReason(t *testing.T) {
	f := newFixture(t)
	staff := f.NewStaff()
	appointment := f.book()
	f.patient.SubmitProof(appointment.ID)

	for _, path := range []string{"/staff/appointments", "/staff/appointments/" + appointment.ID.String(), "/staff/payments"} {
		assert.NotContains(t, string(staff.Get(path).RequireStatus(http.StatusOK).Body), appointment.Reason, path)
	}
}

func TestReassignmentRoutesNeedStaff(t *testing.T) {
	f := newReassignmentFixture(t)
	path := "/staff/appointments/" + f.appointment.ID.String()
	f.staff = f.patient

	for _, response := range []*servertest.Response{
		f.patient.Get("/staff/appointments"), f.patient.Get(path), f.patient.Get(path + "/candidates"), f.postProposal(f.colleague),
	} {
		response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}
