package servertest

import (
	"encoding/json"
	"net/http"
	"strconv"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
)

// Ids of specialties that the migration creates.
const (
	CardiologyID  = 3
	DermatologyID = 4
)

var issuedSyndicateNumberCount atomic.Int64

// CredentialsEdit changes the default credentials of a fixture.
type CredentialsEdit = func(request *api.CredentialsRequest)

// NewCredentialsRequest uploads a license and returns valid credentials of a female
// cardiologist who charges 400 EGP and has a syndicate number of her own.
func (c *Client) NewCredentialsRequest(edits ...CredentialsEdit) api.CredentialsRequest {
	c.t.Helper()
	request := api.CredentialsRequest{
		FullNameAr:       "ليلى منصور",
		FullNameEn:       "Laila Mansour",
		Sex:              api.SexFemale,
		SpecialtyID:      CardiologyID,
		SyndicateNo:      strconv.FormatInt(70_000_000+issuedSyndicateNumberCount.Add(1), 10),
		LicenseImagePath: c.UploadImage(api.UploadPurposeLicense),
		YearsExperience:  12,
		FeeEgp:           400,
		BioAr:            "استشارية قلب.",
		BioEn:            "Consultant cardiologist.",
		Languages:        []api.Language{api.LanguageAr, api.LanguageEn},
	}
	for _, edit := range edits {
		edit(&request)
	}
	return request
}

// NewPendingDoctor returns a new doctor who submitted NewCredentialsRequest.
func (s *Server) NewPendingDoctor(edits ...CredentialsEdit) *Client {
	s.t.Helper()
	doctor := s.NewUser(auth.RoleDoctor)
	doctor.Put("/me/credentials", doctor.NewCredentialsRequest(edits...)).RequireStatus(http.StatusOK)
	return doctor
}

// NewVerifiedDoctor returns a new approved doctor without availability.
func (s *Server) NewVerifiedDoctor(edits ...CredentialsEdit) *Client {
	s.t.Helper()
	doctor := s.NewPendingDoctor(edits...)
	s.NewStaff().ApproveDoctor(doctor).RequireStatus(http.StatusOK)
	return doctor
}

// RevokeDoctor revokes the doctor's verification as a new staff user.
func (s *Server) RevokeDoctor(doctor *Client) {
	s.t.Helper()
	request := api.ReasonRequest{Reason: "The license is suspended."}
	s.NewStaff().Post("/staff/doctors/"+doctor.UserID.String()+"/revoke", request).RequireStatus(http.StatusOK)
}

// ApproveDoctor sends the approval of doctor.
func (c *Client) ApproveDoctor(doctor *Client) *Response {
	c.t.Helper()
	return c.Post("/staff/doctors/"+doctor.UserID.String()+"/approve", api.ApprovalRequest{})
}

// UpdateCredentials submits the doctor's saved credentials again, after edit.
func (c *Client) UpdateCredentials(edit CredentialsEdit) *Response {
	c.t.Helper()
	var request api.CredentialsRequest
	require.NoError(c.t, json.Unmarshal(c.Get("/me/credentials").RequireStatus(http.StatusOK).Body, &request))
	edit(&request)
	return c.Put("/me/credentials", request)
}

// NewOutcomeRequest returns an outcome that is complete enough to sign.
func NewOutcomeRequest() api.OutcomeRequest {
	return api.OutcomeRequest{
		Diagnosis:     "Stage 1 hypertension",
		Advice:        "Reduce salt.",
		Prescriptions: []api.Prescription{{Drug: "Amlodipine 5 mg", Dose: "Once daily", Duration: "1 month"}},
		FollowUp:      "In two weeks.",
	}
}

// SaveOutcomeDraft sends request as the draft of the appointment.
func (c *Client) SaveOutcomeDraft(appointmentID uuid.UUID, request api.OutcomeRequest) *Response {
	c.t.Helper()
	return c.Post("/appointments/"+appointmentID.String()+"/outcomes", request)
}

// SignOutcome saves request as the draft of the appointment and signs it.
func (c *Client) SignOutcome(appointmentID uuid.UUID, request api.OutcomeRequest) api.Outcome {
	c.t.Helper()
	draft := Decode[api.Outcome](c.SaveOutcomeDraft(appointmentID, request))
	return Decode[api.Outcome](c.Post("/outcomes/"+draft.ID.String()+"/sign", nil))
}
