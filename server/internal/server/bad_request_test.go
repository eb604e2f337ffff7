package server_test

import (
	"fmt"
	"maps"
	"math"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"
	"unicode"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/contract"
	"tammeni.app/server/internal/servertest"
)

// scenario has a row of each main resource, so that a generated request gets past the first lookup.
type scenario struct {
	callers     []*servertest.Client
	idByPath    map[string]uuid.UUID
	knownValues map[string]any
}

func newScenario(t *testing.T) scenario {
	t.Helper()
	s := servertest.New(t, func(c *config.Config) { c.Limits.RequestsPerMinute = math.MaxUint32 })
	patient, doctor := s.NewPatient(), s.NewBookableDoctor()
	visit := patient.BookConfirmed(doctor, servertest.DefaultStart)
	s.HoldVisit(patient, doctor, visit)
	nextStart := servertest.DefaultStart.AddDate(0, 0, 2)
	upcoming := patient.Book(doctor, nextStart)
	payment := patient.SubmitProof(patient.Book(doctor, nextStart.Add(time.Hour)).ID)

	return scenario{
		callers: []*servertest.Client{patient, doctor, s.NewStaff()},
		idByPath: map[string]uuid.UUID{
			"/appointments/{id}/outcomes": visit.ID,
			"/appointments/{id}":          upcoming.ID,
			"/doctors/{id}":               doctor.UserID,
			"/payments/{id}":              payment.ID,
			"/threads/{id}":               patient.OpenThread(doctor).ID,
		},
		knownValues: map[string]any{
			"appointment_id":     upcoming.ID,
			"doctor_id":          doctor.UserID,
			"participant_id":     doctor.UserID,
			"payment_id":         visit.Payment.ID,
			"starts_at":          nextStart.Add(2 * time.Hour),
			"fee_egp":            servertest.DoctorFeeEGP,
			"license_image_path": doctor.UploadImage(api.UploadPurposeLicense),
			"proof_path":         patient.UploadImage(api.UploadPurposePaymentProof),
			"syndicate_no":       "7654321",
			"birth_date":         "1990-05-20",
			"phone":              "01012345678",
			"sender":             "sender@instapay",
			"address":            "sender@instapay",
			"start_time":         "09:00",
			"end_time":           "17:00",
		},
	}
}

// findID returns the id of the longest known path inside path.
func (s scenario) findID(path string) uuid.UUID {
	var longestMatch string
	for knownPath := range s.idByPath {
		if strings.Contains(path, knownPath) && len(knownPath) > len(longestMatch) {
			longestMatch = knownPath
		}
	}
	return s.idByPath[longestMatch]
}

type generatedRequest struct {
	description string
	parameters  map[*openapi3.Parameter]any
	body        any
}

func (s scenario) generateRequests(operation contract.Operation) []generatedRequest {
	definition := operation.Route.Operation
	knownValues := maps.Clone(s.knownValues)
	knownValues["id"] = s.findID(operation.Route.Path)

	valid := generatedRequest{description: "valid", parameters: map[*openapi3.Parameter]any{}}
	for _, parameter := range definition.Parameters {
		if parameter.Value.Required {
			valid.parameters[parameter.Value] = buildValidValue(parameter.Value.Name, parameter.Value.Schema.Value, knownValues)
		}
	}
	var requests []generatedRequest
	if definition.RequestBody != nil && !operation.HasBinaryBody {
		schema := definition.RequestBody.Value.Content["application/json"].Schema.Value
		valid.body = buildValidValue("body", schema, knownValues)
		for _, body := range listVariants("body", schema, knownValues) {
			requests = append(requests, generatedRequest{description: body.description, parameters: valid.parameters, body: body.value})
		}
	}
	for _, parameter := range definition.Parameters {
		for _, bad := range listVariants(parameter.Value.Name, parameter.Value.Schema.Value, knownValues) {
			parameters := maps.Clone(valid.parameters)
			parameters[parameter.Value] = bad.value
			requests = append(requests, generatedRequest{description: bad.description, parameters: parameters, body: valid.body})
		}
	}
	truncated := generatedRequest{description: "truncated body", parameters: valid.parameters, body: strings.NewReader(`{"a":`)}
	// The valid request is last, because it can use up the row that the others need.
	return append(requests, truncated, valid)
}

func (r generatedRequest) send(client *servertest.Client, operation contract.Operation) *servertest.Response {
	path, query := operation.Route.Path, url.Values{}
	for parameter, value := range r.parameters {
		switch text := fmt.Sprint(value); parameter.In {
		case openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(text), 1)
		case openapi3.ParameterInQuery:
			query.Set(parameter.Name, text)
		case openapi3.ParameterInHeader:
			// Go's client refuses to send a control character in a header.
			if !strings.ContainsFunc(text, unicode.IsControl) {
				client = client.WithHeader(parameter.Name, text)
			}
		}
	}
	return client.Send(operation.Route.Method, path+"?"+query.Encode(), r.body)
}

// assertNoServerError sends every generated request of operation as each caller.
func (s scenario) assertNoServerError(t *testing.T, operation contract.Operation) {
	t.Helper()
	for callerIndex, caller := range s.callers {
		client := caller.WithT(t).NewSession()
		for _, request := range s.generateRequests(operation) {
			response := request.send(client, operation)

			assert.Less(t, response.Status, http.StatusInternalServerError,
				"%s %s, caller %d, %s", operation.Route.Method, operation.Route.Path, callerIndex, request.description)
		}
	}
}

func TestNoGeneratedRequestCausesAServerError(t *testing.T) {
	t.Parallel()
	var readOperations []contract.Operation
	for _, operation := range contract.ListOperations() {
		if operation.Route.Method == http.MethodGet {
			readOperations = append(readOperations, operation)
			continue
		}
		t.Run(operation.Route.Operation.OperationID, func(t *testing.T) {
			t.Parallel()
			newScenario(t).assertNoServerError(t, operation)
		})
	}

	require.NotEmpty(t, readOperations)
	sharedScenario := newScenario(t)
	for _, operation := range readOperations {
		sharedScenario.assertNoServerError(t, operation)
	}
}
