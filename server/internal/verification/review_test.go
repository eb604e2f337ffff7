package verification_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

const rejectReason = "The license photo is blurred."

func buildPublicPath(doctor *servertest.Client) string {
	return "/doctors/" + doctor.UserID.String()
}

func buildStaffPath(doctor *servertest.Client) string {
	return "/staff" + buildPublicPath(doctor)
}

func reject(staff, doctor *servertest.Client) *servertest.Response {
	return staff.Post(buildStaffPath(doctor)+"/reject", api.ReasonRequest{Reason: rejectReason})
}

func withSyndicateNumber(number string) servertest.CredentialsEdit {
	return func(r *api.CredentialsRequest) { r.SyndicateNo = number }
}

func listQueueIDs(staff *servertest.Client, query string) (ids []uuid.UUID, nextCursor *string) {
	page := servertest.Decode[api.StaffDoctorList](staff.Get("/staff/doctors?" + query))
	for _, item := range page.Items {
		ids = append(ids, item.Doctor.ID)
	}
	return ids, page.NextCursor
}

func TestRejectedDoctorSeesReason(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor := s.NewPendingDoctor()

	reject(s.NewStaff(), doctor).RequireStatus(http.StatusOK)

	saved := getCredentials(doctor)
	assert.Equal(t, api.DoctorStatusRejected, saved.Status)
	assert.Equal(t, new(rejectReason), saved.RejectReason)
	assert.False(t, saved.IsRevoked)
}

func TestRejectedDoctorCanResubmit(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor := s.NewPendingDoctor()
	reject(s.NewStaff(), doctor).RequireStatus(http.StatusOK)

	saved := servertest.Decode[api.Credentials](doctor.UpdateCredentials(func(*api.CredentialsRequest) {}))

	assert.Equal(t, api.DoctorStatusPendingReview, saved.Status)
	assert.Nil(t, saved.RejectReason)
}

func TestRejectionNeedsReason(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	response := s.NewStaff().Post(buildStaffPath(s.NewPendingDoctor())+"/reject", api.ReasonRequest{Reason: "  "})

	response.RequireFieldError("reason", api.FieldErrorCodeRequired)
}

func TestStaffCannotReviewOwnCredentials(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor := s.NewPendingDoctor()
	s.GrantStaff(doctor)

	doctor.ApproveDoctor(doctor).RequireError(http.StatusForbidden, api.ErrorCodeOwnItemReview)
}

func TestConcurrentDecisionsHaveOneWinner(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor, approver, rejecter := s.NewPendingDoctor(), s.NewStaff(), s.NewStaff()

	responses := servertest.SendConcurrently(
		func() *servertest.Response { return approver.ApproveDoctor(doctor) },
		func() *servertest.Response { return reject(rejecter, doctor) },
	)

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeAlreadyReviewed: 1}, servertest.CountByErrorCode(responses))
}

func TestApprovalAppliesOnlyToTheSubmissionThatStaffRead(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor, staff := s.NewPendingDoctor(), s.NewStaff()
	first := getCredentials(doctor)
	s.Clock.Advance(time.Minute)
	second := servertest.Decode[api.Credentials](doctor.UpdateCredentials(withSyndicateNumber("777")))
	path := buildStaffPath(doctor) + "/approve"

	staff.Post(path, api.ApprovalRequest{SubmittedAt: first.SubmittedAt}).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
	staff.Post(path, api.ApprovalRequest{SubmittedAt: second.SubmittedAt}).RequireStatus(http.StatusOK)
}

func TestReviewWarnsOfDuplicateSyndicateNumber(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	verified, pending := s.NewVerifiedDoctor(withSyndicateNumber("555")), s.NewPendingDoctor(withSyndicateNumber("0555"))

	duplicates := servertest.Decode[api.StaffDoctor](s.NewStaff().Get(buildStaffPath(pending))).DuplicateDoctors

	require.Len(t, duplicates, 1)
	assert.Equal(t, verified.UserID, duplicates[0].ID)
}

func TestSyndicateNumberIsUniqueAmongVerifiedDoctors(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.NewVerifiedDoctor(withSyndicateNumber("555"))

	response := s.NewStaff().ApproveDoctor(s.NewPendingDoctor(withSyndicateNumber("0555")))

	response.RequireError(http.StatusConflict, api.ErrorCodeSyndicateNumberTaken)
}

func rejectApproveAndRevoke(staff, doctor *servertest.Client) {
	reject(staff, doctor).RequireStatus(http.StatusOK)
	doctor.UpdateCredentials(func(*api.CredentialsRequest) {}).RequireStatus(http.StatusOK)
	staff.ApproveDoctor(doctor).RequireStatus(http.StatusOK)
	staff.Post(buildStaffPath(doctor)+"/revoke", api.ReasonRequest{Reason: rejectReason}).RequireStatus(http.StatusOK)
}

func TestEachDecisionIsAudited(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor, staff := s.NewPendingDoctor(), s.NewStaff()

	rejectApproveAndRevoke(staff, doctor)

	assert.Equal(t, []string{"doctor.reject", "doctor.approve", "doctor.revoke"}, s.ListAuditedActions(staff, doctor.UserID))
}

func TestDoctorIsNotifiedOfEachDecision(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor := s.NewPendingDoctor()

	rejectApproveAndRevoke(s.NewStaff(), doctor)

	assert.ElementsMatch(t, []api.NotificationKind{
		api.NotificationKindCredentialsRejected, api.NotificationKindCredentialsApproved, api.NotificationKindVerificationRevoked,
	}, s.ListPushedKinds(doctor))
}

func TestRevokedDoctorIsToldOfTheRevocation(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	doctor := s.NewVerifiedDoctor()

	s.RevokeDoctor(doctor)

	saved := getCredentials(doctor)
	assert.Equal(t, api.DoctorStatusRejected, saved.Status)
	assert.True(t, saved.IsRevoked)
	assert.NotNil(t, saved.RejectReason)
}

func TestRevocationExpiresUnpaidHolds(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	visit := s.NewVisit(api.AppointmentStatusPendingPayment)

	s.RevokeDoctor(visit.Doctor)

	appointment := visit.Patient.GetAppointment(visit.ID)
	assert.Equal(t, api.AppointmentStatusExpired, appointment.Status)
}

func TestRevocationFlagsPaidAppointmentsWithoutReschedule(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	visit := s.NewVisit(api.AppointmentStatusConfirmed)

	s.RevokeDoctor(visit.Doctor)

	appointment := visit.Patient.GetAppointment(visit.ID)
	assert.True(t, appointment.IsDoctorAbsent)
	assert.False(t, appointment.CanReschedule)
}

func TestQueuePagesOldestSubmissionFirst(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.NewVerifiedDoctor()
	var expectedIDs []uuid.UUID
	for range 3 {
		s.Clock.Advance(time.Minute)
		expectedIDs = append(expectedIDs, s.NewPendingDoctor().UserID)
	}
	staff := s.NewStaff()

	firstIDs, cursor := listQueueIDs(staff, "limit=2")
	require.NotNil(t, cursor)
	secondIDs, _ := listQueueIDs(staff, "limit=2&cursor="+*cursor)

	assert.Equal(t, expectedIDs, append(firstIDs, secondIDs...))
}

func TestStaffFindDoctorByNameOrSyndicateNumber(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.NewVerifiedDoctor()
	doctor := s.NewVerifiedDoctor(func(r *api.CredentialsRequest) { r.FullNameAr, r.SyndicateNo = "أحمد", "4321" })
	staff := s.NewStaff()

	for _, query := range []string{"احمد", "٤٣٢"} {
		ids, _ := listQueueIDs(staff, "status=verified&query="+url.QueryEscape(query))
		assert.Equal(t, []uuid.UUID{doctor.UserID}, ids, query)
	}
}

func TestSummaryCountsEachQueue(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.NewPendingDoctor()
	s.NewVisit(api.AppointmentStatusPaymentSubmitted)
	s.NewVisit(api.AppointmentStatusPaymentSubmitted)
	cancelled := s.NewVisit(api.AppointmentStatusConfirmed)
	cancelled.Patient.PostAppointmentAction(cancelled.ID, "cancel", nil).RequireStatus(http.StatusOK)
	s.RevokeDoctor(s.NewVisit(api.AppointmentStatusConfirmed).Doctor)

	summary := servertest.Decode[api.StaffSummary](s.NewStaff().Get("/staff/summary"))

	assert.Equal(t, api.StaffSummary{VerificationCount: 1, PaymentCount: 2, RefundCount: 1, ReassignmentCount: 1}, summary)
}
