package webpage

import (
	"cmp"
	"maps"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"dorobar.app/server/api"
)

// reference is the data of the API reference page.
type reference struct {
	Info     *openapi3.Info
	Sections []referenceSection
	Schemas  []fieldView
}

type referenceSection struct {
	Name       string
	Operations []operationView
}

type operationView struct {
	*openapi3.Operation
	Method  string
	Path    string
	Access  string
	Inputs  []fieldView
	Outputs []fieldView
}

func serveSpec(c *gin.Context) {
	c.Data(http.StatusOK, "application/yaml", api.SpecYAML)
}

func (h *Handler) serveReference(c *gin.Context) {
	spec, err := api.LoadSpec()
	if err != nil {
		h.renderError(c, err)
		return
	}
	content := reference{Info: spec.Info, Schemas: listSchemas(spec.Components.Schemas)}
	for _, tag := range spec.Tags {
		content.Sections = append(content.Sections, referenceSection{Name: tag.Name, Operations: listOperations(spec.Paths, tag.Name)})
	}
	data := h.newPage(c, "reference")
	data.Content = content
	h.renderPage(c, http.StatusOK, data)
}

func listOperations(paths *openapi3.Paths, tag string) (views []operationView) {
	for _, route := range slices.Sorted(maps.Keys(paths.Map())) {
		for _, method := range []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete} {
			operation := paths.Value(route).GetOperation(method)
			if operation != nil && slices.Contains(operation.Tags, tag) {
				views = append(views, operationView{
					Operation: operation, Method: method, Path: route,
					Access: describeAccess(operation), Inputs: listInputs(operation), Outputs: listOutputs(operation),
				})
			}
		}
	}
	return views
}

func describeAccess(operation *openapi3.Operation) string {
	var roles []string
	for _, requirement := range *operation.Security {
		if len(requirement) == 0 {
			roles = append(roles, "visitor")
		}
		roles = slices.AppendSeq(roles, maps.Keys(requirement))
	}
	return cmp.Or(strings.Join(roles, " or "), "public")
}

func listInputs(operation *openapi3.Operation) (fields []fieldView) {
	for _, parameterRef := range operation.Parameters {
		parameter := parameterRef.Value
		field := newFieldView(parameter.Name, parameter.Schema)
		field.Location, field.IsRequired, field.Description = parameter.In, parameter.Required, parameter.Description
		fields = append(fields, field)
	}
	if body := operation.RequestBody; body != nil {
		field := newContentField("body", body.Value.Content)
		field.IsRequired = body.Value.Required
		fields = append(fields, field)
	}
	return fields
}

func listOutputs(operation *openapi3.Operation) (fields []fieldView) {
	for _, status := range slices.Sorted(maps.Keys(operation.Responses.Map())) {
		response := operation.Responses.Value(status).Value
		field := newContentField(status, response.Content)
		field.Description = *response.Description
		fields = append(fields, field)
	}
	return fields
}

// newContentField describes a request or response body, which has at most one media type in this API.
func newContentField(name string, content openapi3.Content) fieldView {
	field := fieldView{Name: name}
	for mediaType, media := range content {
		field = newFieldView(name, media.Schema)
		field.Location = mediaType
	}
	return field
}
