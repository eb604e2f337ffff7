package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/contract"
)

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	return gorillamux.NewRouter(contract.GetSpec())
})

// Client calls one node as one session. Its request methods never stop the
// test, so they can run in goroutines.
type Client struct {
	UserID uuid.UUID
	// Token is the session token. It is empty for an anonymous client.
	Token string

	t      testing.TB
	server *Server
	url    string
	header http.Header
}

// Anonymous returns a client without a session.
func (s *Server) Anonymous() *Client {
	return &Client{t: s.t, server: s, url: s.URL, header: http.Header{}}
}

// WithHeader returns a copy of the client that also sends the given header.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.header = c.header.Clone()
	copied.header.Set(name, value)
	return &copied
}

// WithNode returns a copy of the client that calls node.
func (c *Client) WithNode(node *Server) *Client {
	copied := *c
	copied.server, copied.url = node, node.URL
	return &copied
}

// WithURL returns a copy of the client that calls the server process at url.
func (c *Client) WithURL(url string) *Client {
	copied := *c
	copied.url = url
	return &copied
}

// WithT returns a copy of the client that reports failures to a subtest.
func (c *Client) WithT(t testing.TB) *Client {
	copied := *c
	copied.t = t
	return &copied
}

// Get sends a GET request. path may have a query.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send sends body as JSON; an io.Reader is sent unchanged, and nil is no body.
// A failure to send marks the test as failed and returns status 0.
func (c *Client) Send(method, path string, body any) *Response {
	c.t.Helper()
	response, err := c.TrySend(method, path, body)
	assert.NoError(c.t, err, response.description)
	return response
}

// TrySend is Send for a server that may be down: it returns a failure to send as an error.
func (c *Client) TrySend(method, path string, body any) (*Response, error) {
	c.t.Helper()
	result := &Response{t: c.t, description: method + " " + path}
	request, err := c.buildRequest(method, path, body)
	if err != nil {
		return result, err
	}
	response, err := c.server.httpServer.Client().Do(request)
	if err != nil {
		return result, err
	}
	defer response.Body.Close()
	result.Status, result.Header = response.StatusCode, response.Header
	if result.Body, err = io.ReadAll(response.Body); err != nil {
		return result, err
	}
	assert.NoError(c.t, validateResponse(request, result), result.description)
	return result, nil
}

func (c *Client) buildRequest(method, path string, body any) (*http.Request, error) {
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		encoded, err := json.Marshal(body)
		if err != nil {
			return nil, err
		}
		reader = bytes.NewReader(encoded)
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.url+path, reader)
	if err != nil {
		return nil, err
	}
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.header)
	return request, nil
}

func validateResponse(request *http.Request, response *Response) error {
	router, err := getContractRouter()
	if err != nil {
		return err
	}
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		// The only valid answer outside the contract's routes is an error.
		var body any
		if err := json.Unmarshal(response.Body, &body); err != nil {
			return err
		}
		return contract.MustGetSchema("Error").Validate(body)
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			ExcludeResponseBody: !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json"),
		},
	})
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t           testing.TB
	description string
}

// RequireStatus stops the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "%s: %.500s", r.description, r.Body)
	return r
}

// GetError returns the error body, or the zero value for a successful response.
func (r *Response) GetError() api.Error {
	r.t.Helper()
	var body api.Error
	if r.Status >= http.StatusBadRequest {
		assert.NoError(r.t, json.Unmarshal(r.Body, &body), r.description)
	}
	return body
}

// RequireError stops the test unless the response is the expected error.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) {
	r.t.Helper()
	require.Equal(r.t, expectedCode, r.GetError().Code, "%s: %.500s", r.description, r.Body)
	r.RequireStatus(expectedStatus)
}

// RequireFieldError stops the test unless the response refuses field with expectedCode.
func (r *Response) RequireFieldError(field string, expectedCode api.FieldErrorCode) {
	r.t.Helper()
	r.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	fields := r.GetError().Fields
	require.NotNil(r.t, fields, "%s: %s", r.description, r.Body)
	require.Equal(r.t, expectedCode, (*fields)[field], "%s: %s", r.description, r.Body)
}

// Decode requires a 2xx status and returns the decoded body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	isSuccess := response.Status >= http.StatusOK && response.Status < http.StatusMultipleChoices
	require.True(response.t, isSuccess, "%s: status %d: %s", response.description, response.Status, response.Body)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body), response.description)
	return body
}
