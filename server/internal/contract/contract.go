// Package contract validates requests and socket payloads against the OpenAPI file.
package contract

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
)

// GetSpec returns the parsed OpenAPI file. Callers must not modify it.
var GetSpec = sync.OnceValue(func() *openapi3.T {
	spec, err := api.GetSpec()
	if err != nil {
		panic(fmt.Errorf("parse embedded OpenAPI file: %w", err))
	}
	return spec
})

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	// Error details quote the rejected value, which can be health data.
	openapi3.DisableSchemaErrorDetails(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid": openapi3.NewCallbackValidator(uuid.Validate),
	}),
}

// Operation is one method and path of the OpenAPI file.
type Operation struct {
	Route *routers.Route
	// IsPublic is true for an operation with `security: []`.
	IsPublic bool
	// HasBinaryBody is true if the request body is not JSON. Its handler reads and validates it.
	HasBinaryBody bool

	validationOptions *openapi3filter.Options
}

// ListOperations returns every operation, ordered by path and method.
func ListOperations() []Operation {
	spec := GetSpec()
	var operations []Operation
	for _, path := range slices.Sorted(maps.Keys(spec.Paths.Map())) {
		pathItem := spec.Paths.Value(path)
		for _, method := range slices.Sorted(maps.Keys(pathItem.Operations())) {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: pathItem.GetOperation(method)}
			operations = append(operations, newOperation(route))
		}
	}
	return operations
}

func newOperation(route *routers.Route) Operation {
	security, body := route.Operation.Security, route.Operation.RequestBody
	hasBinaryBody := body != nil && body.Value.Content["application/json"] == nil
	return Operation{
		Route:         route,
		IsPublic:      security != nil && len(*security) == 0,
		HasBinaryBody: hasBinaryBody,
		validationOptions: &openapi3filter.Options{
			KeepValidatedValue:      true,
			MultiError:              true,
			SchemaValidationOptions: schemaOptions,
		},
	}
}

// GetRouterPath returns the path in Gin's syntax, such as /doctors/:id.
func (o Operation) GetRouterPath() string {
	return strings.NewReplacer("{", ":", "}", "").Replace(o.Route.Path)
}

// ValidateRequest checks the parameters and the JSON body of request. It does
// not authenticate. The error is an apperror.Error that names the invalid fields.
func (o Operation) ValidateRequest(request *http.Request, pathParams map[string]string) error {
	ctx, operation := request.Context(), o.Route.Operation
	input := &openapi3filter.RequestValidationInput{
		Request: request, PathParams: pathParams, Route: o.Route, Options: o.validationOptions,
	}
	// The library's ValidateRequest is not used: its security step buffers binary bodies.
	var errs openapi3.MultiError
	for _, parameter := range slices.Concat(o.Route.PathItem.Parameters, operation.Parameters) {
		if err := openapi3filter.ValidateParameter(ctx, input, parameter.Value); err != nil {
			errs = append(errs, err)
		}
	}
	if operation.RequestBody != nil && !o.HasBinaryBody {
		if err := openapi3filter.ValidateRequestBody(ctx, input, operation.RequestBody.Value); err != nil {
			errs = append(errs, err)
		}
	}
	if len(errs) == 0 {
		return nil
	}
	return convertValidationError(errs)
}

// Schema is a named schema of the OpenAPI file.
type Schema struct {
	schema *openapi3.Schema
}

// MustGetSchema returns the schema with name. It panics if there is none.
func MustGetSchema(name string) Schema {
	reference, ok := GetSpec().Components.Schemas[name]
	if !ok {
		panic(fmt.Sprintf("the OpenAPI file has no schema %q", name))
	}
	return Schema{schema: reference.Value}
}

// Validate checks a decoded JSON value. The error is an apperror.Error that
// names the invalid fields.
func (s Schema) Validate(value any) error {
	if err := s.schema.VisitJSON(value, schemaOptions...); err != nil {
		return convertValidationError(err)
	}
	return nil
}
