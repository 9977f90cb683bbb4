package httpapi

import (
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/i18n"
)

const (
	maxReportedViolations = 20
	// Validation of a body over maxMultiErrorBytes stops at the first violation,
	// because collecting one for each item of an oversized array takes seconds.
	maxMultiErrorBytes = 16 << 10
)

// schemaViolation is one field that breaks one rule; its text is the message "validation.<rule>".
type schemaViolation struct {
	field string
	rule  string
	limit string
}

// schemaViolations is the error for a request that does not match the OpenAPI file.
type schemaViolations []schemaViolation

func (v schemaViolations) Error() string {
	return fmt.Sprintf("request has %d schema violations", len(v))
}

func (v schemaViolations) toResponse(language i18n.Language) api.ErrorResponse {
	fields := map[string]string{}
	var details []string
	for _, violation := range v[:min(len(v), maxReportedViolations)] {
		message := language.Translate("validation."+violation.rule, i18n.Params{"Limit": language.LocalizeDigits(violation.limit)})
		fields[violation.field] = message
		details = append(details, violation.field+": "+message)
	}
	return api.ErrorResponse{Code: "invalid_input", Message: strings.Join(details, " "), Fields: &fields}
}

func validateRequest(c *gin.Context, current operation) error {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      current.Route,
		Options: &openapi3filter.Options{
			MultiError:          c.Request.ContentLength <= maxMultiErrorBytes,
			SkipSettingDefaults: true,
			// Handlers receive the validated value, not a second, case-insensitive decode.
			KeepValidatedValue: true,
			// Upload handlers stream their multipart body.
			ExcludeRequestBody: !current.acceptsContentType(gin.MIMEJSON),
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
			// The details are the invalid value as indented JSON, whose size is quadratic in its nesting depth.
			SchemaValidationOptions: []openapi3.SchemaValidationOption{openapi3.DisableSchemaErrorDetails()},
		},
	})
	if err != nil {
		return listViolations(err, "body")
	}
	return nil
}

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
}

// listViolations flattens the validator's error tree. field names the value that err is about.
func listViolations(err error, field string) schemaViolations {
	switch typed := err.(type) { //nolint:errorlint // Each level of the tree is visited in turn.
	case openapi3.MultiError:
		var violations schemaViolations
		for _, item := range typed {
			violations = append(violations, listViolations(item, field)...)
		}
		return violations
	case *openapi3filter.RequestError:
		if typed.Parameter != nil {
			field = typed.Parameter.Name
		}
		return listViolations(typed.Err, field)
	case *openapi3.SchemaError:
		if nested, ok := errors.AsType[openapi3.MultiError](typed.Origin); ok {
			return listViolations(nested, field)
		}
		if pointer := typed.JSONPointer(); len(pointer) > 0 {
			field = strings.Join(pointer, ".")
		}
		return schemaViolations{describeSchemaError(typed, field)}
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return schemaViolations{{field: field, rule: "required"}}
	}
	return schemaViolations{{field: field, rule: "invalid"}}
}

func describeSchemaError(schemaError *openapi3.SchemaError, field string) schemaViolation {
	schema, rule := schemaError.Schema, schemaError.SchemaField
	switch {
	case rule == "required", rule == "minLength" && schema.MinLength == 1:
		return schemaViolation{field: field, rule: "required"}
	case rule == "minLength":
		return schemaViolation{field, rule, strconv.FormatUint(schema.MinLength, 10)}
	case rule == "maxLength":
		return schemaViolation{field, rule, strconv.FormatUint(*schema.MaxLength, 10)}
	case rule == "maxItems":
		return schemaViolation{field, rule, strconv.FormatUint(*schema.MaxItems, 10)}
	case rule == "minimum":
		return schemaViolation{field, rule, strconv.FormatFloat(*schema.Min, 'f', -1, 64)}
	case rule == "maximum":
		return schemaViolation{field, rule, strconv.FormatFloat(*schema.Max, 'f', -1, 64)}
	default:
		return schemaViolation{field: field, rule: "invalid"}
	}
}
