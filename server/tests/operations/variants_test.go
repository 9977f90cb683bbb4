package operations_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"dorobar.app/server/internal/testutil"
)

// A variant differs from a valid value in one part. Most variants break the schema.
// The others are extreme values that pass validation and reach the services.

var (
	malformedTexts = []string{"", "text", "a\x00", "a\xff"}
	extremeNumbers = []string{"0", "-1", "1.5", "5e-324", "1e308", "1e999", "9223372036854775807", "9223372036854775808"}
	// malformedJSON has a value of each type, then strings with invalid UTF-8 and an unpaired surrogate.
	malformedJSON = []string{"null", "true", "1", "[]", "{}", "\"a\xff\"", `"\ud800"`}
)

// listTextVariants returns values for a string, a parameter or a form field.
func listTextVariants(schema *openapi3.Schema) []string {
	texts := slices.Clone(malformedTexts)
	for _, value := range schema.Enum {
		texts = append(texts, fmt.Sprint(value))
	}
	if schema.MaxLength != nil {
		maxLength := int(*schema.MaxLength)
		texts = append(texts,
			strings.Repeat("a", maxLength+1),
			strings.Repeat("ﷺ", maxLength), // Unicode normalization expands it to 18 characters.
			strings.Repeat("\u200c", maxLength),
			strings.Repeat(`'\%&!(`, maxLength/6),
		)
	}
	switch schema.Format {
	case "uuid":
		texts = append(texts, uuid.Nil.String(), uuid.Max.URN())
	case "date":
		texts = append(texts, "0000-01-01", "2027-02-30", "9999-12-31")
	}
	return texts
}

// listNumberVariants returns nothing for a schema that is not numeric.
func listNumberVariants(schema *openapi3.Schema) []string {
	if !schema.Type.Is(openapi3.TypeInteger) && !schema.Type.Is(openapi3.TypeNumber) {
		return nil
	}
	numbers := slices.Clone(extremeNumbers)
	for _, limit := range []*float64{schema.Min, schema.Max} {
		if limit != nil {
			numbers = append(numbers, fmt.Sprintf("%.0f", *limit-1), fmt.Sprintf("%.0f", *limit), fmt.Sprintf("%.0f", *limit+1))
		}
	}
	return numbers
}

func listJSONVariants(schema *openapi3.Schema, validValue any) (variants []any) {
	for _, literal := range slices.Concat(malformedJSON, listNumberVariants(schema)) {
		variants = append(variants, json.RawMessage(literal))
	}
	for _, text := range listTextVariants(schema) {
		variants = append(variants, text)
	}
	if schema.Items != nil {
		items := validValue.([]testutil.JSON)[:1]
		variants = append(variants, slices.Repeat(items, int(*schema.MaxItems)), slices.Repeat(items, int(*schema.MaxItems)+1))
		for _, item := range listJSONVariants(schema.Items.Value, items[0]) {
			variants = append(variants, []any{item})
		}
	}
	if object, isObject := validValue.(testutil.JSON); isObject {
		variants = append(variants, listPropertyVariants(schema, object)...)
	}
	return variants
}

func listPropertyVariants(schema *openapi3.Schema, object testutil.JSON) (variants []any) {
	for _, part := range schema.AllOf {
		variants = append(variants, listPropertyVariants(part.Value, object)...)
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		variants = append(variants, copyWithout(object, name))
		for _, value := range listJSONVariants(schema.Properties[name].Value, object[name]) {
			variants = append(variants, copyWith(object, name, value))
		}
	}
	return variants
}

// variantList collects the variants of one valid request, in a deterministic order.
type variantList struct {
	valid    request
	variants []request
}

func listRequestVariants(valid request) []request {
	list := variantList{valid: valid}
	for _, parameter := range valid.Parameters {
		list.addParameterVariants(parameter.Value)
	}
	if valid.file != nil {
		list.addFormVariants()
	}
	if valid.body != nil {
		for _, body := range listJSONVariants(valid.RequestBody.Value.Content["application/json"].Schema.Value, valid.body) {
			list.addVariant(func(variant *input) { variant.body = body })
		}
	}
	return list.variants
}

func (l *variantList) addVariant(modify func(*input)) {
	variant := l.valid
	modify(&variant.input)
	l.variants = append(l.variants, variant)
}

func (l *variantList) addParameterVariants(parameter *openapi3.Parameter) {
	name, schema := parameter.Name, parameter.Schema.Value
	texts := slices.Concat(listTextVariants(schema), listNumberVariants(schema))
	switch parameter.In {
	case openapi3.ParameterInPath:
		for _, text := range texts {
			l.addVariant(func(variant *input) { variant.id = text })
		}
	case openapi3.ParameterInHeader:
		// net/http neither sends nor accepts a header with a NUL byte.
		for _, text := range slices.DeleteFunc(texts, func(text string) bool { return strings.ContainsRune(text, 0) }) {
			l.addVariant(func(variant *input) { variant.header = copyWith(variant.header, name, text) })
		}
	case openapi3.ParameterInQuery:
		for _, text := range append(texts, "NaN", "Inf") {
			l.addVariant(func(variant *input) { variant.query = copyWith(variant.query, name, []string{text}) })
		}
		l.addVariant(func(variant *input) { variant.query = copyWith(variant.query, name, []string{"1", "-1000"}) })
		l.addVariant(func(variant *input) { variant.query = copyWithout(variant.query, name) })
	}
}

func (l *variantList) addFormVariants() {
	for _, content := range [][]byte{nil, {}, []byte("text"), l.valid.file[:20], l.valid.file[:len(l.valid.file)-10]} {
		l.addVariant(func(variant *input) { variant.file = content })
	}
	properties := l.valid.RequestBody.Value.Content["multipart/form-data"].Schema.Value.Properties
	for _, name := range slices.Sorted(maps.Keys(l.valid.fields)) {
		l.addVariant(func(variant *input) { variant.fields = copyWithout(variant.fields, name) })
		for _, text := range listTextVariants(properties[name].Value) {
			l.addVariant(func(variant *input) { variant.fields = copyWith(variant.fields, name, text) })
		}
	}
}
