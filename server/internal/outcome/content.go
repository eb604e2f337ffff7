package outcome

import (
	"fmt"

	openapitypes "github.com/oapi-codegen/runtime/types"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/normalize"
)

var contentColumn = encryption.Column{Table: "outcomes", Name: "content"}

// content is the plaintext of outcomes.content. It holds copies of both people's
// identity, so a signed outcome outlives changes to their profiles and accounts.
type content struct {
	Diagnosis        string             `json:"diagnosis"`
	Advice           string             `json:"advice"`
	Prescriptions    []api.Prescription `json:"prescriptions"`
	FollowUp         string             `json:"follow_up"`
	Doctor           api.OutcomeAuthor  `json:"doctor"`
	PatientName      string             `json:"patient_name"`
	PatientBirthDate openapitypes.Date  `json:"patient_birth_date"`
}

// newContent returns the normalized text of request, without blank prescription rows.
func newContent(request api.OutcomeRequest) content {
	prescriptions := []api.Prescription{}
	for _, typed := range request.Prescriptions {
		prescription := api.Prescription{
			Drug:     normalize.Line(typed.Drug),
			Dose:     normalize.Line(typed.Dose),
			Duration: normalize.Line(typed.Duration),
		}
		if prescription != (api.Prescription{}) {
			prescriptions = append(prescriptions, prescription)
		}
	}
	return content{
		Diagnosis:     normalize.Multiline(request.Diagnosis),
		Advice:        normalize.Multiline(request.Advice),
		Prescriptions: prescriptions,
		FollowUp:      normalize.Multiline(request.FollowUp),
	}
}

// validateForSigning returns an error at each field that a draft may leave empty
// and a signed outcome may not.
func (c content) validateForSigning() error {
	fields := apperror.Fields{}
	if c.Diagnosis == "" {
		fields["diagnosis"] = api.FieldErrorCodeRequired
	}
	for index, prescription := range c.Prescriptions {
		if prescription.Drug == "" {
			fields[fmt.Sprintf("prescriptions.%d.drug", index)] = api.FieldErrorCodeRequired
		}
	}
	return fields.Err()
}

func (s *Service) decryptContent(row outcomeRow) (content, error) {
	var plaintext content
	err := s.keyring.DecryptJSON(contentColumn, row.ID, row.Content, &plaintext)
	return plaintext, err
}

func (s *Service) describeRow(row outcomeRow) (api.Outcome, error) {
	plaintext, err := s.decryptContent(row)
	if err != nil {
		return api.Outcome{}, err
	}
	return api.Outcome{
		ID:                    row.ID,
		AppointmentID:         row.AppointmentID,
		PatientID:             row.PatientID,
		Status:                row.Status,
		Diagnosis:             plaintext.Diagnosis,
		Advice:                plaintext.Advice,
		Prescriptions:         plaintext.Prescriptions,
		FollowUp:              plaintext.FollowUp,
		Doctor:                plaintext.Doctor,
		PatientName:           plaintext.PatientName,
		PatientBirthDate:      plaintext.PatientBirthDate,
		VisitStartsAt:         row.VisitStartsAt,
		UpdatedAt:             row.UpdatedAt,
		SignedAt:              row.SignedAt,
		CorrectsOutcomeID:     row.CorrectsOutcomeID,
		SupersededByOutcomeID: row.SupersededByOutcomeID,
	}, nil
}

func (s *Service) describeRows(rows []outcomeRow) ([]api.Outcome, error) {
	outcomes := make([]api.Outcome, len(rows))
	for index, row := range rows {
		outcome, err := s.describeRow(row)
		if err != nil {
			return nil, err
		}
		outcomes[index] = outcome
	}
	return outcomes, nil
}
