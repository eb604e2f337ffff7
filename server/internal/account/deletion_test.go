package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/dev/identityfake"
	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/servertest"
)

func deleteAccount(client *servertest.Client) {
	client.Delete("/me").RequireStatus(http.StatusNoContent)
}

func listDueRefunds(staff *servertest.Client) []api.StaffRefund {
	return servertest.Decode[api.StaffRefundList](staff.Get("/staff/refunds")).Items
}

// settleMoney confirms the history's open proof, sends every refund and runs the jobs that follow.
func settleMoney(s *servertest.Server, h *servertest.History) {
	h.Staff.PostConfirmation(h.Submitted.Payment.ID).RequireStatus(http.StatusOK)
	for _, item := range listDueRefunds(h.Staff) {
		h.Staff.Post("/staff/refunds/"+item.Refund.ID.String()+"/mark-sent", nil).RequireStatus(http.StatusOK)
	}
	s.RunPeriodicJobs()
	s.WaitForJobs()
}

func listTablesContaining(s *servertest.Server, text string) []string {
	var tables []string
	for table, rows := range s.DumpTables() {
		if strings.Contains(rows, text) {
			tables = append(tables, table)
		}
	}
	return tables
}

func TestPreviewListsTheEffects(t *testing.T) {
	t.Parallel()
	h := servertest.New(t).NewHistory()

	preview := servertest.Decode[api.DeletionPreview](h.Patient.Get("/me/deletion-preview"))

	assert.Equal(t, api.DeletionPreview{
		UpcomingAppointmentCount: 3,
		RefundEgp:                h.Confirmed.FeeEgp + h.Submitted.FeeEgp + h.Refund.AmountEgp,
		RefundDestination:        h.Refund.Destination,
		SignedOutcomeCount:       1,
	}, preview)
}

func TestEveryRoleCanDeleteItsAccount(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	for _, client := range []*servertest.Client{
		s.NewUser(auth.RoleNone), s.NewUser(auth.RolePatient), s.NewUser(auth.RoleDoctor), s.NewPendingDoctor(), s.NewStaff(),
	} {
		client.Get("/me/deletion-preview").RequireStatus(http.StatusOK)
		deleteAccount(client)
	}
}

func TestDeletionRefundsPaidAppointment(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	byPatient, byDoctor := s.NewVisit(api.AppointmentStatusConfirmed), s.NewVisit(api.AppointmentStatusConfirmed)

	deleteAccount(byPatient.Patient)
	deleteAccount(byDoctor.Doctor)

	assert.Equal(t, api.AppointmentStatusCancelled, byPatient.Doctor.GetAppointment(byPatient.ID).Status)
	assert.Equal(t, api.AppointmentStatusCancelled, byDoctor.Patient.GetAppointment(byDoctor.ID).Status)
	assert.Len(t, listDueRefunds(s.NewStaff()), 2)
}

func TestRefundDestinationOutlivesTheAccountWhileMoneyIsDue(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	patient := s.NewVisit(api.AppointmentStatusConfirmed).Patient
	destination := api.RefundDestination{Method: api.TransferMethodInstapay, Address: "refunds@instapay"}
	patient.Put("/me/refund-destination", destination).RequireStatus(http.StatusOK)

	deleteAccount(patient)
	s.RunPeriodicJobs()

	assert.Equal(t, &destination, listDueRefunds(s.NewStaff())[0].Refund.Destination)
}

func TestOnlyOutcomesAndMinimalPaymentRowsOutliveAPatient(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	h := s.NewHistory()
	h.Patient.UploadImage(api.UploadPurposePaymentProof)

	deleteAccount(h.Patient)
	settleMoney(s, h)

	expectedTables := []string{"users", "appointments", "payments", "refunds", "outcomes", "audit_entries"}
	assert.ElementsMatch(t, expectedTables, listTablesContaining(s, h.Patient.UserID.String()))
	// Every private column is bytea, which the dump writes with this prefix.
	assert.ElementsMatch(t, []string{"outcomes", "encryption_keys", "sessions"}, listTablesContaining(s, `\\x`))
	assert.Equal(t, 1, s.CountRows("outcomes"), "the draft is removed")
	assert.Len(t, s.ReadBlobs(), 3, "two licenses and a doctor's photo")
}

func TestOnlyOutcomesAndAppointmentsOutliveADoctor(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	h := s.NewHistory()
	h.Doctor.UpdateCredentials(func(r *api.CredentialsRequest) { r.BioEn = "BIOSENTINEL" }).RequireStatus(http.StatusOK)

	deleteAccount(h.Doctor)

	expectedTables := []string{"users", "doctors", "appointments", "reassignments", "outcomes", "audit_entries"}
	assert.ElementsMatch(t, expectedTables, listTablesContaining(s, h.Doctor.UserID.String()))
	assert.Empty(t, listTablesContaining(s, "BIOSENTINEL"))
	assert.Empty(t, listTablesContaining(s, ","+h.Outcome.Doctor.SyndicateNo+","))
	assert.Empty(t, h.Patient.GetAppointment(h.Completed.ID).Doctor.FullNameEn)
}

func TestSignedOutcomeStillNamesADeletedDoctor(t *testing.T) {
	t.Parallel()
	visit := servertest.New(t).NewVisit(api.AppointmentStatusCompleted)
	signed := visit.Doctor.SignOutcome(visit.ID, servertest.NewOutcomeRequest())

	deleteAccount(visit.Doctor)

	assert.Equal(t, signed, servertest.Decode[api.Outcome](visit.Patient.Get("/outcomes/"+signed.ID.String())))
}

func TestDeletionEndsEverySessionAndSocket(t *testing.T) {
	t.Parallel()
	patient := servertest.New(t).NewPatient()
	secondDevice := patient.NewSession()
	socket := secondDevice.ConnectSocket()

	deleteAccount(patient)

	assert.True(t, socket.WaitForDisconnect())
	secondDevice.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	_, refusal := patient.TryConnectSocket()
	require.NotNil(t, refusal)
	assert.Equal(t, api.ErrorCodeUnauthenticated, refusal.Code)
}

func TestSigningInAgainCreatesANewUser(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	deleted := s.SignIn("returning")

	deleteAccount(deleted)

	assert.NotEqual(t, deleted.UserID, s.SignIn("returning").UserID)
}

func TestAppleTokenIsRevokedAfterAnOutage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	credential := s.Identity.IssueAppleCredential("apple-user", identityfake.AppleBundleID)
	client := s.NewClient(servertest.Decode[api.Session](s.Anonymous().Post("/auth/apple", credential)))
	s.Identity.SetUnavailable(true)

	deleteAccount(client)
	s.Identity.SetUnavailable(false)
	s.WaitForJobs()

	assert.Equal(t, []string{"apple-user"}, s.Identity.ListRevokedAppleSubjects())
}

func TestBothSidesCanDeleteAtOnce(t *testing.T) {
	t.Parallel()
	h := servertest.New(t).NewHistory()

	responses := servertest.SendConcurrently(
		func() *servertest.Response { return h.Patient.Delete("/me") },
		func() *servertest.Response { return h.Doctor.Delete("/me") },
	)

	assert.Equal(t, map[api.ErrorCode]int{"": 2}, servertest.CountByErrorCode(responses))
}

func TestDeletionDoesNotDeadlockWithProfileSaves(t *testing.T) {
	t.Parallel()
	patient := servertest.New(t).NewVisit(api.AppointmentStatusConfirmed).Patient
	saveProfile := func() *servertest.Response { return patient.Put("/me/patient-profile", servertest.NewProfileRequest()) }

	responses := servertest.SendConcurrently(func() *servertest.Response { return patient.Delete("/me") }, saveProfile, saveProfile, saveProfile)

	responses[0].RequireStatus(http.StatusNoContent)
	assert.NotContains(t, servertest.CountByErrorCode(responses), api.ErrorCodeInternalError)
}
