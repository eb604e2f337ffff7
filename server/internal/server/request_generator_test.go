package server_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"tammeni.app/server/internal/database"
)

// variant is a request value with one part replaced.
type variant struct {
	description string
	value       any
}

// buildValidValue returns a value that matches schema. knownValues, by property
// name, supplies the values that must also satisfy the product's rules.
func buildValidValue(name string, schema *openapi3.Schema, knownValues map[string]any) any {
	if value, isKnown := knownValues[name]; isKnown {
		return value
	}
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		object := map[string]any{}
		for propertyName, property := range schema.Properties {
			if _, isKnown := knownValues[propertyName]; isKnown || slices.Contains(schema.Required, propertyName) {
				object[propertyName] = buildValidValue(propertyName, property.Value, knownValues)
			}
		}
		return object
	case schema.Type.Is(openapi3.TypeArray):
		return []any{buildValidValue("", schema.Items.Value, knownValues)}
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeInteger):
		return 1
	case schema.Format == "uuid":
		return database.NewID().String()
	case schema.Format == "date":
		return "2027-04-01"
	case schema.Format == "date-time":
		return "2027-04-01T10:00:00Z"
	default:
		return "text"
	}
}

// listVariants returns the valid value of schema with each node, in turn, replaced by each bad value.
func listVariants(name string, schema *openapi3.Schema, knownValues map[string]any) []variant {
	var variants []variant
	for _, badValue := range listBadValues(schema) {
		variants = append(variants, variant{description: fmt.Sprintf("%s=%.40q", name, fmt.Sprint(badValue)), value: badValue})
	}
	if schema.Items != nil {
		for _, item := range listVariants(name+"[]", schema.Items.Value, knownValues) {
			variants = append(variants, variant{description: item.description, value: []any{item.value}})
		}
	}
	validObject, _ := buildValidValue(name, schema, knownValues).(map[string]any)
	for _, propertyName := range slices.Sorted(maps.Keys(schema.Properties)) {
		incomplete := maps.Clone(validObject)
		delete(incomplete, propertyName)
		variants = append(variants, variant{description: "no " + propertyName, value: incomplete})

		for _, property := range listVariants(propertyName, schema.Properties[propertyName].Value, knownValues) {
			changed := maps.Clone(validObject)
			changed[propertyName] = property.value
			variants = append(variants, variant{description: property.description, value: changed})
		}
	}
	return variants
}

// listBadValues returns values of the wrong type, and values at and past the edges of the right one.
func listBadValues(schema *openapi3.Schema) []any {
	values := []any{nil, "", -1, []any{}, map[string]any{}}
	switch {
	case schema.Type.Is(openapi3.TypeInteger):
		values = append(values, 0, 1.5, 1<<31, json.Number("9223372036854775807"), json.Number("1e400"), "٣")
		if schema.Max != nil {
			values = append(values, int(*schema.Max), int(*schema.Max)+1)
		}
	case schema.Type.Is(openapi3.TypeArray) && schema.MaxItems != nil:
		item := []any{buildValidValue("", schema.Items.Value, nil)}
		values = append(values, slices.Repeat(item, int(*schema.MaxItems)), slices.Repeat(item, int(*schema.MaxItems)+1))
	case schema.Format == "uuid":
		values = append(values, "00000000-0000-0000-0000-000000000000", database.NewID().String(), "urn:uuid:"+database.NewID().String())
	case schema.Format == "date":
		values = append(values, "0000-01-01", "9999-12-31", "2027-02-30")
	case schema.Format == "date-time":
		values = append(values, "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-03-09T10:00:60Z")
	case schema.Type.Is(openapi3.TypeString):
		values = append(values, "\x00", "a\x00b", "\xff", " \u200f ", `'"\%_?@name`, "../../file", "24:00",
			database.EncodeCursor(map[string]any{}), database.EncodeCursor(nil), database.EncodeCursor(-1))
		if schema.MaxLength != nil {
			values = append(values, strings.Repeat("😷", int(*schema.MaxLength)), strings.Repeat("x", int(*schema.MaxLength)+1))
		}
	}
	return values
}
