package outcome_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/servertest"
)

func newCompletedVisit(t *testing.T) (*servertest.Server, servertest.Visit) {
	t.Helper()
	s := servertest.New(t)
	return s, s.NewVisit(api.AppointmentStatusCompleted)
}

func buildOutcomePath(outcome api.Outcome) string {
	return "/outcomes/" + outcome.ID.String()
}

func buildVisitOutcomesPath(visit servertest.Visit) string {
	return "/appointments/" + visit.ID.String() + "/outcomes"
}

func saveDraft(visit servertest.Visit, request api.OutcomeRequest) api.Outcome {
	return servertest.Decode[api.Outcome](visit.Doctor.SaveOutcomeDraft(visit.ID, request))
}

func signOutcome(visit servertest.Visit) api.Outcome {
	return visit.Doctor.SignOutcome(visit.ID, servertest.NewOutcomeRequest())
}

func newCorrectionRequest(corrected api.Outcome) api.OutcomeRequest {
	request := servertest.NewOutcomeRequest()
	request.Diagnosis, request.CorrectsOutcomeID = "Stage 2 hypertension", &corrected.ID
	return request
}

func listOutcomes(client *servertest.Client, path string) []api.Outcome {
	return servertest.Decode[api.OutcomeList](client.Get(path)).Items
}

func TestSignedOutcomeLocked(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)

	signed := signOutcome(visit)

	visit.Doctor.SaveOutcomeDraft(visit.ID, servertest.NewOutcomeRequest()).RequireError(http.StatusConflict, api.ErrorCodeOutcomeSigned)
	visit.Doctor.Delete(buildOutcomePath(signed)).RequireError(http.StatusConflict, api.ErrorCodeOutcomeSigned)
	assert.Equal(t, []api.Outcome{signed}, listOutcomes(visit.Patient, "/outcomes"))
}

func TestDatabaseRefusesChangesToSignedOutcome(t *testing.T) {
	t.Parallel()
	s, visit := newCompletedVisit(t)
	signOutcome(visit)

	for _, statement := range []string{
		"UPDATE outcomes SET content = 'changed'",
		"UPDATE outcomes SET status = 'draft', signed_at = NULL",
		"DELETE FROM outcomes",
		"TRUNCATE outcomes",
	} {
		err := s.Autocommit().Exec(statement).Error
		assert.True(t, database.IsConstraintViolation(err, "outcomes_signed_immutable"), "%s: %v", statement, err)
	}
}

func TestAutosaveReplacesTheOneDraft(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)
	first := saveDraft(visit, api.OutcomeRequest{Diagnosis: "St", Prescriptions: []api.Prescription{}})

	second := saveDraft(visit, servertest.NewOutcomeRequest())

	assert.Equal(t, first.ID, second.ID)
	assert.Equal(t, []api.Outcome{second}, listOutcomes(visit.Doctor, buildVisitOutcomesPath(visit)))
}

func TestDraftIsNeverShownToThePatient(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)

	draft := saveDraft(visit, servertest.NewOutcomeRequest())

	visit.Patient.Get(buildOutcomePath(draft)).RequireStatus(http.StatusNotFound)
	assert.Empty(t, listOutcomes(visit.Patient, "/outcomes"))
	assert.Empty(t, listOutcomes(visit.Patient, buildVisitOutcomesPath(visit)))
	assert.Empty(t, servertest.Decode[api.AccountExport](visit.Patient.Get("/me/export")).Outcomes)
}

func TestDraftCanBeDiscarded(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)

	visit.Doctor.Delete(buildOutcomePath(saveDraft(visit, servertest.NewOutcomeRequest()))).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listOutcomes(visit.Doctor, buildVisitOutcomesPath(visit)))
}

func TestVisitThatHasNotBegunHasNoOutcome(t *testing.T) {
	t.Parallel()
	visit := servertest.New(t).NewVisit(api.AppointmentStatusConfirmed)

	visit.Doctor.SaveOutcomeDraft(visit.ID, servertest.NewOutcomeRequest()).RequireError(http.StatusConflict, api.ErrorCodeOutcomeNotAllowed)
}

func TestSigningWaitsForBothSidesToJoin(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	visit := s.NewVisit(api.AppointmentStatusConfirmed)
	s.Clock.Set(visit.StartsAt)
	joinPath := "/appointments/" + visit.ID.String() + "/join"
	visit.Doctor.Post(joinPath, nil).RequireStatus(http.StatusOK)
	signPath := buildOutcomePath(saveDraft(visit, servertest.NewOutcomeRequest())) + "/sign"

	visit.Doctor.Post(signPath, nil).RequireError(http.StatusConflict, api.ErrorCodeOutcomeNotAllowed)
	visit.Patient.Post(joinPath, nil).RequireStatus(http.StatusOK)
	visit.Doctor.Post(signPath, nil).RequireStatus(http.StatusOK)
}

func TestSigningRefusesDraftSavedAfterPreview(t *testing.T) {
	t.Parallel()
	s, visit := newCompletedVisit(t)
	buildSignPath := func(draft api.Outcome) string {
		return buildOutcomePath(draft) + "/sign?updated_at=" + url.QueryEscape(draft.UpdatedAt.Format(time.RFC3339Nano))
	}
	previewed := saveDraft(visit, servertest.NewOutcomeRequest())
	s.Clock.Set(previewed.UpdatedAt.Add(time.Microsecond))
	latest := saveDraft(visit, api.OutcomeRequest{Diagnosis: "Saved on another device", Prescriptions: []api.Prescription{}})

	visit.Doctor.Post(buildSignPath(previewed), nil).RequireError(http.StatusConflict, api.ErrorCodeStaleState)
	visit.Doctor.Post(buildSignPath(latest), nil).RequireStatus(http.StatusOK)
}

func TestSigningNeedsDiagnosisAndDrugs(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)
	draft := saveDraft(visit, api.OutcomeRequest{Diagnosis: " \u200f", Prescriptions: []api.Prescription{{Dose: "Twice daily"}}})

	response := visit.Doctor.Post(buildOutcomePath(draft)+"/sign", nil)

	response.RequireFieldError("diagnosis", api.FieldErrorCodeRequired)
	response.RequireFieldError("prescriptions.0.drug", api.FieldErrorCodeRequired)
}

func TestBlankPrescriptionRowsAreDropped(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)

	draft := saveDraft(visit, api.OutcomeRequest{Prescriptions: []api.Prescription{{Drug: " "}, {Drug: " Panadol "}}})

	assert.Equal(t, []api.Prescription{{Drug: "Panadol"}}, draft.Prescriptions)
}

func TestOutcomeKeepsBothIdentitiesAsOfSigning(t *testing.T) {
	t.Parallel()
	s, visit := newCompletedVisit(t)
	draft := saveDraft(visit, servertest.NewOutcomeRequest())
	renamePatient := func(name string) {
		profile := servertest.NewProfileRequest()
		profile.FullName = name
		visit.Patient.Put("/me/patient-profile", profile).RequireStatus(http.StatusOK)
	}
	renamePatient("Name at signing")
	visit.Doctor.Post(buildOutcomePath(draft)+"/sign", nil).RequireStatus(http.StatusOK)

	renamePatient("Later name")
	visit.Doctor.UpdateCredentials(func(r *api.CredentialsRequest) { r.FullNameEn, r.SyndicateNo = "Later name", "1" }).RequireStatus(http.StatusOK)
	s.NewStaff().ApproveDoctor(visit.Doctor).RequireStatus(http.StatusOK)

	signed := servertest.Decode[api.Outcome](visit.Patient.Get(buildOutcomePath(draft)))
	assert.Equal(t, "Name at signing", signed.PatientName)
	assert.Equal(t, servertest.NewProfileRequest().BirthDate, signed.PatientBirthDate)
	assert.Equal(t, draft.Doctor, signed.Doctor)
}

func TestSigningNotifiesThePatient(t *testing.T) {
	t.Parallel()
	s, visit := newCompletedVisit(t)
	s.Clock.Advance(time.Minute)

	signed := signOutcome(visit)

	newest := servertest.Decode[api.NotificationList](visit.Patient.Get("/notifications")).Items[0]
	assert.Equal(t, api.NotificationKindOutcomeSigned, newest.Kind)
	assert.Equal(t, &signed.ID, newest.OutcomeID)
}

func TestConcurrentSignaturesHaveOneWinner(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)
	signPath := buildOutcomePath(saveDraft(visit, servertest.NewOutcomeRequest())) + "/sign"

	sign := func() *servertest.Response { return visit.Doctor.Post(signPath, nil) }

	responses := servertest.SendConcurrently(sign, sign)

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeOutcomeSigned: 1}, servertest.CountByErrorCode(responses))
}

func TestSignedCorrectionSupersedesTheOldOutcome(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)
	original := signOutcome(visit)

	correction := visit.Doctor.SignOutcome(visit.ID, newCorrectionRequest(original))

	original.SupersededByOutcomeID = &correction.ID
	assert.Equal(t, &original.ID, correction.CorrectsOutcomeID)
	assert.Equal(t, []api.Outcome{correction, original}, listOutcomes(visit.Patient, "/outcomes"))
}

func TestDraftCorrectionSupersedesNothing(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)
	original := signOutcome(visit)

	saveDraft(visit, newCorrectionRequest(original))

	assert.Equal(t, []api.Outcome{original}, listOutcomes(visit.Patient, "/outcomes"))
}

func TestSupersededOutcomeCannotBeCorrectedAgain(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)
	request := newCorrectionRequest(signOutcome(visit))
	visit.Doctor.SignOutcome(visit.ID, request)

	visit.Doctor.SaveOutcomeDraft(visit.ID, request).RequireError(http.StatusConflict, api.ErrorCodeOutcomeSigned)
}

func TestCorrectionMustNameAnOutcomeOfTheVisit(t *testing.T) {
	t.Parallel()
	s, visit := newCompletedVisit(t)

	response := visit.Doctor.SaveOutcomeDraft(visit.ID, newCorrectionRequest(api.Outcome{ID: uuid.New()}))

	response.RequireFieldError("corrects_outcome_id", api.FieldErrorCodeInvalid)
	require.Zero(t, s.CountRows("outcomes"))
}

func TestDeletedPatientGetsNoOutcome(t *testing.T) {
	t.Parallel()
	_, visit := newCompletedVisit(t)

	visit.Patient.Delete("/me").RequireStatus(http.StatusNoContent)

	visit.Doctor.SaveOutcomeDraft(visit.ID, servertest.NewOutcomeRequest()).RequireError(http.StatusConflict, api.ErrorCodeOutcomeNotAllowed)
}
