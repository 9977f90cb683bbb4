package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/idempotency"
)

const (
	// requestTimeout is below the app's 15 s timeout, so that the app receives the 503.
	requestTimeout = 12 * time.Second
	// UploadTimeout bounds a multipart request, whose body can arrive slowly.
	UploadTimeout = 2 * time.Minute
)

// operation is one operation of the OpenAPI file.
type operation struct {
	*routers.Route
}

// loadOperations indexes the operations by method and Gin route pattern.
func loadOperations() (map[string]operation, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	patternReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations[method+" "+patternReplacer.Replace(path)] = operation{route}
		}
	}
	return operations, nil
}

func (o operation) isWrite() bool {
	return o.Method != http.MethodGet && o.Method != http.MethodHead
}

func (o operation) acceptsContentType(contentType string) bool {
	body := o.Operation.RequestBody
	return body != nil && body.Value.Content[contentType] != nil
}

func (o operation) isUpload() bool {
	return o.acceptsContentType(gin.MIMEMultipartPOSTForm)
}

// checkRequest enforces what the OpenAPI file declares, before the handler runs.
func (s *Server) checkRequest(operations map[string]operation) gin.HandlerFunc {
	checks := []func(*gin.Context, operation) error{
		s.authorizeRequest, s.limitWriteRate, prepareBody, validateRequest,
	}
	return func(c *gin.Context) {
		current := operations[c.Request.Method+" "+c.FullPath()]
		timeout := requestTimeout
		if current.isUpload() {
			timeout = UploadTimeout
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)

		for _, check := range checks {
			if err := check(c, current); err != nil {
				s.writeError(c, err)
				return
			}
		}
		if current.isWrite() {
			attachIdempotencyKey(c)
		}
		c.Next()
	}
}

func attachIdempotencyKey(c *gin.Context) {
	viewer := getViewer(c)
	key, err := uuid.Parse(c.GetHeader("Idempotency-Key"))
	if viewer == nil || err != nil {
		return // The header is absent; validateRequest refused a malformed one.
	}
	request := idempotency.Request{UserID: viewer.ID, Key: key, RequestLine: c.Request.Method + " " + c.Request.URL.Path}
	c.Request = c.Request.WithContext(idempotency.WithRequest(c.Request.Context(), request))
}
