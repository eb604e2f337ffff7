// Package apperror defines the errors that clients receive, and their HTTP statuses.
package apperror

import (
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"

	"tammeni.app/server/internal/api"
)

// statusByCode lists the codes that are not a conflict with the current state (409).
var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:              http.StatusBadRequest,
	api.ErrorCodeInvalidImage:                http.StatusBadRequest,
	api.ErrorCodeInvalidAttachment:           http.StatusBadRequest,
	api.ErrorCodeMessageEmpty:                http.StatusBadRequest,
	api.ErrorCodeMessageTooLong:              http.StatusBadRequest,
	api.ErrorCodeUnauthenticated:             http.StatusUnauthorized,
	api.ErrorCodeInvalidIdentityToken:        http.StatusUnauthorized,
	api.ErrorCodeForbidden:                   http.StatusForbidden,
	api.ErrorCodeOwnItemReview:               http.StatusForbidden,
	api.ErrorCodeDoctorNotVerified:           http.StatusForbidden,
	api.ErrorCodeBookingRequired:             http.StatusForbidden,
	api.ErrorCodeRecordNotShared:             http.StatusForbidden,
	api.ErrorCodeNotFound:                    http.StatusNotFound,
	api.ErrorCodePayloadTooLarge:             http.StatusRequestEntityTooLarge,
	api.ErrorCodeImageTooLarge:               http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:                 http.StatusTooManyRequests,
	api.ErrorCodeInternalError:               http.StatusInternalServerError,
	api.ErrorCodeServiceUnavailable:          http.StatusServiceUnavailable,
	api.ErrorCodeIdentityProviderUnavailable: http.StatusServiceUnavailable,
}

// Error is a failure that a client may see. Message is sent to the client, so
// it names parameters and limits and never quotes health data.
type Error struct {
	Code    api.ErrorCode
	Message string
	Fields  Fields
	cause   error
}

// New returns an Error with code and a formatted message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// Wrap returns an Error that keeps cause for the log. The client does not see cause.
func Wrap(cause error, code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message, cause: cause}
}

// NotFound reports that resource does not exist or is not visible to the caller.
func NotFound(resource string) *Error {
	return New(api.ErrorCodeNotFound, "%s not found", resource)
}

// Forbidden reports that the caller may not perform the operation.
func Forbidden(format string, args ...any) *Error {
	return New(api.ErrorCodeForbidden, format, args...)
}

// Invalid reports one invalid request field.
func Invalid(field string, code api.FieldErrorCode) error {
	return Fields{field: code}.Err()
}

// HasCode reports whether err is or wraps an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}

func (e *Error) Error() string {
	if e.cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func (e *Error) Unwrap() error {
	return e.cause
}

// Status returns the HTTP status of the error's code.
func (e *Error) Status() int {
	if status, ok := statusByCode[e.Code]; ok {
		return status
	}
	return http.StatusConflict
}

// ToAPI returns the body that the client receives.
func (e *Error) ToAPI() api.Error {
	body := api.Error{Code: e.Code, Message: e.Message}
	if len(e.Fields) > 0 {
		body.Fields = new(map[string]api.FieldErrorCode(e.Fields))
	}
	return body
}

// Fields maps a dotted field path, such as "windows.2.end_time", to its error.
type Fields map[string]api.FieldErrorCode

// Err returns an invalid_request Error for the fields, or nil if there are none.
func (f Fields) Err() error {
	if len(f) == 0 {
		return nil
	}
	message := "invalid fields: " + strings.Join(slices.Sorted(maps.Keys(f)), ", ")
	return &Error{Code: api.ErrorCodeInvalidRequest, Message: message, Fields: f}
}
