package contract

import (
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
)

// maxFieldErrors bounds the response to a body with thousands of invalid items.
const maxFieldErrors = 50

var fieldCodeByKeyword = map[string]api.FieldErrorCode{
	"required":  api.FieldErrorCodeRequired,
	"minLength": api.FieldErrorCodeTooShort,
	"minItems":  api.FieldErrorCodeTooShort,
	"maxLength": api.FieldErrorCodeTooLong,
	"maxItems":  api.FieldErrorCodeTooLong,
	"minimum":   api.FieldErrorCodeTooSmall,
	"maximum":   api.FieldErrorCodeTooLarge,
}

func convertValidationError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodePayloadTooLarge, "the request body exceeds %d bytes", sizeError.Limit)
	}
	fields := apperror.Fields{}
	collectFieldErrors(err, "", fields)
	if len(fields) == 0 {
		return apperror.New(api.ErrorCodeInvalidRequest, "the body must be a JSON object, sent as application/json")
	}
	return fields.Err()
}

// collectFieldErrors walks the library's error tree. parameterName is empty inside a body.
//
//nolint:errorlint // Each node is matched by its own type; errors.As would skip to a descendant.
func collectFieldErrors(err error, parameterName string, fields apperror.Fields) {
	switch node := err.(type) {
	case openapi3.MultiError:
		for _, child := range node {
			collectFieldErrors(child, parameterName, fields)
		}
	case *openapi3filter.RequestError:
		if node.Parameter != nil {
			parameterName = node.Parameter.Name
		}
		collectFieldErrors(node.Err, parameterName, fields)
	case *openapi3.SchemaError:
		field := parameterName
		if field == "" {
			field = strings.Join(node.JSONPointer(), ".")
		}
		addFieldError(fields, field, getFieldCode(node))
	default:
		code := api.FieldErrorCodeInvalid
		if errors.Is(err, openapi3filter.ErrInvalidRequired) {
			code = api.FieldErrorCodeRequired
		}
		addFieldError(fields, parameterName, code)
	}
}

func getFieldCode(schemaError *openapi3.SchemaError) api.FieldErrorCode {
	if schemaError.SchemaField == "minLength" && schemaError.Value == "" {
		return api.FieldErrorCodeRequired
	}
	if code, ok := fieldCodeByKeyword[schemaError.SchemaField]; ok {
		return code
	}
	return api.FieldErrorCodeInvalid
}

func addFieldError(fields apperror.Fields, field string, code api.FieldErrorCode) {
	if _, exists := fields[field]; !exists && field != "" && len(fields) < maxFieldErrors {
		fields[field] = code
	}
}
