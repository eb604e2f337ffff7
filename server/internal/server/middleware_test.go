package server_test

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/server"
	"tammeni.app/server/internal/servertest"
)

func TestEveryResponseCarriesTheServerTime(t *testing.T) {
	t.Parallel()
	client := servertest.New(t).Anonymous()

	for _, path := range []string{"/healthz", "/me", "/unknown"} {
		assert.Equal(t, "2027-03-07T09:00:00.000+02:00", client.Get(path).Header.Get(server.ServerTimeHeader), path)
	}
}

func TestRequestIDAppearsInTheLog(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	requestID := s.Anonymous().Get("/healthz").Header.Get(server.RequestIDHeader)

	assert.NotEmpty(t, requestID)
	s.WaitUntil("the request is logged", func() bool { return strings.Contains(s.GetLogs(), "request_id="+requestID) })
}

func TestRequestContentIsNeitherLoggedNorQuoted(t *testing.T) {
	t.Parallel()
	const sentinel = "sentinel"
	s := servertest.New(t)
	patient := s.NewPatient()

	responses := []*servertest.Response{
		patient.Get("/doctors?limit=" + sentinel + "&query=" + sentinel),
		patient.Get("/doctors/" + sentinel),
		patient.Get("/" + sentinel),
		patient.Put("/me/patient-profile", map[string]any{"sex": sentinel, "birth_date": sentinel, sentinel: sentinel}),
		patient.Put("/me/patient-profile", strings.NewReader(sentinel)),
	}
	s.Stop()

	for _, response := range responses {
		assert.NotContains(t, string(response.Body), sentinel)
	}
	assert.NotContains(t, s.GetLogs(), sentinel)
	assert.NotContains(t, s.GetLogs(), patient.Token)
}

func TestUnknownRouteIsAJSONError(t *testing.T) {
	t.Parallel()

	servertest.New(t).Anonymous().Get("/unknown").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	t.Parallel()

	servertest.New(t).Anonymous().Patch("/me", strings.NewReader("{")).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestValidationNamesEveryInvalidField(t *testing.T) {
	t.Parallel()
	patient := servertest.New(t).NewUser(auth.RolePatient)

	response := patient.Put("/me/patient-profile", map[string]any{"full_name": "", "sex": 1, "phone": strings.Repeat("1", 41)})

	assert.Equal(t, &map[string]api.FieldErrorCode{
		"full_name":  api.FieldErrorCodeRequired,
		"birth_date": api.FieldErrorCodeRequired,
		"sex":        api.FieldErrorCodeInvalid,
		"phone":      api.FieldErrorCodeTooLong,
	}, response.GetError().Fields)
}

func TestValidationNamesAnInvalidParameter(t *testing.T) {
	t.Parallel()
	patient := servertest.New(t).NewUser(auth.RolePatient)

	patient.Get("/doctors/not-a-uuid").RequireFieldError("id", api.FieldErrorCodeInvalid)
	patient.Get("/doctors?limit=101").RequireFieldError("limit", api.FieldErrorCodeTooLarge)
	patient.Get("/doctors?limit=many").RequireFieldError("limit", api.FieldErrorCodeInvalid)
	patient.PostUpload("", strings.NewReader("")).RequireFieldError("purpose", api.FieldErrorCodeInvalid)
}

func TestValidationNamesANestedFieldByItsPath(t *testing.T) {
	t.Parallel()
	doctor := servertest.New(t).NewUser(auth.RoleDoctor)
	window := map[string]any{"weekday": 7, "start_time": "09:00", "end_time": "10:00"}

	doctor.Put("/me/availability", map[string]any{"slot_minutes": 30, "windows": []any{window}}).
		RequireFieldError("windows.0.weekday", api.FieldErrorCodeTooLarge)
}

func TestOversizedJSONBodyIsRefused(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RoleNone)

	user.Patch("/me", map[string]any{"padding": strings.Repeat("x", server.MaxJSONBodySize)}).
		RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestDeeplyNestedJSONIsRefused(t *testing.T) {
	t.Parallel()
	const depth = 20_000
	user := servertest.New(t).NewUser(auth.RoleNone)
	body := `{"padding":` + strings.Repeat("[", depth) + strings.Repeat("]", depth) + "}"

	user.Patch("/me", strings.NewReader(body)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestRequestsAreLimitedPerUser(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, func(c *config.Config) { c.Limits.RequestsPerMinute = 1 })
	user, otherUser := s.NewUser(auth.RoleNone), s.NewUser(auth.RoleNone)
	user.Get("/me").RequireStatus(http.StatusOK)

	user.Get("/me").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	otherUser.Get("/me").RequireStatus(http.StatusOK)
}

func TestUploadsHaveTheirOwnLimit(t *testing.T) {
	t.Parallel()
	user := servertest.New(t, func(c *config.Config) { c.Limits.UploadsPerMinute = 1 }).NewUser(auth.RoleNone)
	user.UploadImage(api.UploadPurposeLicense)

	user.PostUpload(api.UploadPurposeLicense, bytes.NewReader(nil)).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestForwardedAddressOfAnUntrustedPeerDoesNotEvadeTheLimit(t *testing.T) {
	t.Parallel()
	client := servertest.New(t, func(c *config.Config) { c.Limits.AnonymousRequestsPerMinute = 1 }).Anonymous()
	client.WithHeader("X-Forwarded-For", "192.0.2.1").Get("/healthz").RequireStatus(http.StatusOK)

	client.WithHeader("X-Forwarded-For", "192.0.2.2").Get("/healthz").RequireStatus(http.StatusTooManyRequests)
}

func TestClientsBehindATrustedProxyAreLimitedSeparately(t *testing.T) {
	t.Parallel()
	client := servertest.New(t, func(c *config.Config) {
		c.Limits.AnonymousRequestsPerMinute, c.HTTP.TrustedProxies = 1, []string{"127.0.0.1", "::1"}
	}).Anonymous()
	client.WithHeader("X-Forwarded-For", "192.0.2.1").Get("/healthz").RequireStatus(http.StatusOK)

	client.WithHeader("X-Forwarded-For", "192.0.2.2").Get("/healthz").RequireStatus(http.StatusOK)
}

func TestMetricsCountRequestsByOperation(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	s.Anonymous().Get("/me")

	s.WaitUntil("the request is counted", func() bool {
		recorder := httptest.NewRecorder()
		s.Node.NewMetricsHandler().ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", nil))
		return strings.Contains(recorder.Body.String(), `tammeni_http_request_duration_seconds_count{operation="GetCurrentUser",status="401"} 1`)
	})
}

func TestMetricsAreNotOnThePublicListener(t *testing.T) {
	t.Parallel()

	servertest.New(t).Anonymous().Get("/metrics").RequireStatus(http.StatusNotFound)
}
