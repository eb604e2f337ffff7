package server_test

import (
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/contract"
	"tammeni.app/server/internal/servertest"
)

// callerSet is a bit set of the kinds of caller.
type callerSet uint

const (
	signedOut callerSet = 1 << iota
	thePatient
	anotherPatient
	theirDoctor
	// anotherDoctor is verified, and proposed for one of the patient's appointments.
	anotherDoctor
	// revokedDoctor is the patient's doctor after staff revoked the verification.
	revokedDoctor
	unverifiedDoctor
	staffMember

	anyPatient = thePatient | anotherPatient
	anyDoctor  = theirDoctor | anotherDoctor | revokedDoctor | unverifiedDoctor
	anyUser    = anyPatient | anyDoctor | staffMember
	anyone     = anyUser | signedOut
	thePair    = thePatient | theirDoctor
)

var callerNames = map[callerSet]string{
	signedOut:        "signed out",
	thePatient:       "the patient",
	anotherPatient:   "another patient",
	theirDoctor:      "their doctor",
	anotherDoctor:    "another doctor",
	revokedDoctor:    "a revoked doctor",
	unverifiedDoctor: "an unverified doctor",
	staffMember:      "staff",
}

// accessRule says who may use one operation or socket event on a History.
type accessRule struct {
	// name is "METHOD /path", as in the OpenAPI file, or a socket event.
	name    string
	allowed callerSet
	// id replaces the path's parameter.
	id any
	// body is the request body or the event's payload, or a url.Values for the query.
	body any
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

var refusalStatuses = []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusNotFound}

// refusalCodes are the errors with which a socket event refuses its sender.
var refusalCodes = []api.ErrorCode{
	api.ErrorCodeNotFound, api.ErrorCodeForbidden, api.ErrorCodeDoctorNotVerified, api.ErrorCodeCallEnded,
}

func createCaller(s *servertest.Server, h *servertest.History, caller callerSet) *servertest.Client {
	switch caller {
	case thePatient:
		return h.Patient
	case anotherPatient:
		return s.NewPatient()
	case theirDoctor:
		return h.Doctor
	case anotherDoctor:
		return h.ProposedDoctor
	case revokedDoctor:
		s.RevokeDoctor(h.Doctor)
		return h.Doctor
	case unverifiedDoctor:
		return s.NewPendingDoctor()
	case staffMember:
		return h.Staff
	default:
		return s.Anonymous()
	}
}

// Each caller gets its own copy of one History and runs the rules in order. A
// refusal is meaningful because the same request succeeds for an allowed caller.
func TestEveryOperationAndEventAdmitsOnlyItsCallers(t *testing.T) {
	t.Parallel()
	for caller, callerName := range callerNames {
		t.Run(callerName, func(t *testing.T) {
			t.Parallel()
			s := servertest.New(t)
			h := s.NewHistory()
			client := createCaller(s, h, caller)

			checkEvents(t, client, caller, listEventRules(h, client))
			for _, rule := range listOperationRules(t, s, h, client) {
				checkOperation(t, client, caller, rule)
			}
		})
	}
}

func TestEveryOperationAndEventHasAnAccessRule(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	h := s.NewHistory()
	expectedNames := s.Services.Hub.ListEvents()
	for _, operation := range contract.ListOperations() {
		expectedNames = append(expectedNames, operation.Route.Method+" "+operation.Route.Path)
	}

	var names []string
	for _, rule := range slices.Concat(listEventRules(h, h.Patient), listOperationRules(t, s, h, h.Patient)) {
		names = append(names, rule.name)
	}

	slices.Sort(names)
	assert.ElementsMatch(t, expectedNames, slices.Compact(names))
}

func checkOperation(t *testing.T, client *servertest.Client, caller callerSet, rule accessRule) {
	t.Helper()
	response := sendRequest(client, rule)
	if rule.allowed&caller == 0 {
		assert.Contains(t, refusalStatuses, response.Status, "%s must be refused: %.200s", rule.name, response.Body)
	} else {
		// A conflict comes from a product rule, which runs after authorization.
		isAdmitted := response.Status < http.StatusMultipleChoices || response.Status == http.StatusConflict
		assert.True(t, isAdmitted, "%s must be allowed: %d %.200s", rule.name, response.Status, response.Body)
	}
	for _, secret := range listSecretsFrom(caller) {
		assert.False(t, strings.Contains(string(response.Body), secret), "%s reveals %s", rule.name, secret)
	}
}

// listSecretsFrom returns the values of the History that no response to caller may hold.
func listSecretsFrom(caller callerSet) []string {
	phone := servertest.NewProfileRequest().Phone
	switch caller {
	case thePatient:
		return nil
	case theirDoctor:
		return []string{servertest.TransferSentinel, phone}
	case revokedDoctor:
		return []string{servertest.HealthSentinel, servertest.TransferSentinel, phone}
	case staffMember:
		return []string{servertest.HealthSentinel}
	default:
		return []string{servertest.HealthSentinel, servertest.TransferSentinel, servertest.NameSentinel}
	}
}

func sendRequest(client *servertest.Client, rule accessRule) *servertest.Response {
	method, path, _ := strings.Cut(rule.name, " ")
	path = pathParameterPattern.ReplaceAllString(path, fmt.Sprint(rule.id))
	if path == "/auth/sign-out" && client.Token != "" {
		// The later rules still need the client's session.
		client = client.NewSession()
	}
	switch body := rule.body.(type) {
	case url.Values:
		return client.Send(method, path+"?"+body.Encode(), nil)
	case io.Reader:
		return client.PostUpload(api.UploadPurposeMessageAttachment, body)
	default:
		return client.Send(method, path, body)
	}
}

func checkEvents(t *testing.T, client *servertest.Client, caller callerSet, rules []accessRule) {
	t.Helper()
	socket, refusal := client.TryConnectSocket()
	if caller == signedOut {
		require.NotNil(t, refusal, "a socket without a session must be refused")
		return
	}
	require.Nil(t, refusal)
	for _, rule := range rules {
		acknowledgement := socket.Emit(rule.name, rule.body)
		if rule.allowed&caller != 0 {
			assert.Nil(t, acknowledgement.Error, "%s must be allowed", rule.name)
		} else if assert.NotNil(t, acknowledgement.Error, "%s must be refused", rule.name) {
			assert.Contains(t, refusalCodes, acknowledgement.Error.Code, rule.name)
		}
	}
}
