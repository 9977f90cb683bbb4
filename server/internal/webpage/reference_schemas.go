package webpage

import (
	"cmp"
	"fmt"
	"maps"
	"path"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// fieldView is a schema, a property, a parameter or a body in the API reference.
type fieldView struct {
	Name       string
	Location   string
	IsRequired bool
	IsArray    bool
	// TypeName names a schema of the reference when IsNamedType is set, and a JSON type otherwise.
	TypeName    string
	IsNamedType bool
	Constraints string
	Description string
	Properties  []fieldView
}

func listSchemas(schemas openapi3.Schemas) (fields []fieldView) {
	for _, name := range slices.Sorted(maps.Keys(schemas)) {
		fields = append(fields, newFieldView(name, schemas[name]))
	}
	return fields
}

func newFieldView(name string, schemaRef *openapi3.SchemaRef) fieldView {
	if schemaRef.Ref != "" {
		return fieldView{Name: name, TypeName: path.Base(schemaRef.Ref), IsNamedType: true}
	}
	schema := schemaRef.Value
	field := fieldView{Name: name, TypeName: cmp.Or(strings.Join(schema.Type.Slice(), ""), "object"), Properties: listProperties(schema)}
	if schema.Items != nil {
		field = newFieldView(name, schema.Items)
		field.IsArray = true
	}
	field.Description, field.Constraints = schema.Description, cmp.Or(describeConstraints(schema), field.Constraints)
	return field
}

// listProperties returns the schema's own properties after those that it has through allOf.
func listProperties(schema *openapi3.Schema) (fields []fieldView) {
	for _, part := range schema.AllOf {
		fields = append(fields, listProperties(part.Value)...)
	}
	for _, field := range listSchemas(schema.Properties) {
		field.IsRequired = slices.Contains(schema.Required, field.Name)
		fields = append(fields, field)
	}
	return fields
}

func describeConstraints(schema *openapi3.Schema) string {
	constraints := []string{
		schema.Format,
		schema.Pattern,
		describeLimit("minimum", schema.Min),
		describeLimit("maximum", schema.Max),
		describeLimit("maxItems", schema.MaxItems),
		describeLimit("maxLength", schema.MaxLength),
	}
	if schema.MinLength > 0 {
		constraints = append(constraints, describeLimit("minLength", &schema.MinLength))
	}
	for _, value := range schema.Enum {
		constraints = append(constraints, fmt.Sprintf("%#v", value))
	}
	if schema.Default != nil {
		constraints = append(constraints, fmt.Sprintf("default %v", schema.Default))
	}
	if schema.Nullable {
		constraints = append(constraints, "nullable")
	}
	return strings.Join(slices.DeleteFunc(constraints, func(text string) bool { return text == "" }), ", ")
}

func describeLimit[Number uint64 | float64](keyword string, limit *Number) string {
	if limit == nil {
		return ""
	}
	return keyword + " " + strconv.FormatFloat(float64(*limit), 'f', -1, 64)
}
