package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
)

// JSON is a request body.
type JSON = map[string]any

// Client sends requests as one user. Every API response is validated against the OpenAPI file.
type Client struct {
	// User and Token are zero for a visitor.
	User  model.User
	Token string

	server *Server
	header http.Header
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func init() {
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
}

// WithHeader returns a copy of the client that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.header = c.header.Clone()
	client.header.Set(name, value)
	return &client
}

// WithToken returns a copy of the client that sends token as its session.
func (c *Client) WithToken(token string) *Client {
	client := c.WithHeader("Authorization", "Bearer "+token)
	client.Token = token
	return client
}

// WithServer returns a copy of the client that sends its requests to a replica.
func (c *Client) WithServer(server *Server) *Client {
	client := *c
	client.server = server
	return &client
}

// Get sends a GET request. Like the other methods, it takes a path or an absolute URL of the server.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request with body as JSON, or without a body when it is nil.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendBytes(method, path, "application/json", content)
}

// SendFile sends a multipart form with content as its "file" part.
func (c *Client) SendFile(method, path string, content []byte, fields map[string]string) Response {
	t := c.server.t
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	require.NoError(t, form.Close())
	return c.SendBytes(method, path, form.FormDataContentType(), body.Bytes())
}

// SendBytes sends body unchanged.
func (c *Client) SendBytes(method, path, contentType string, body []byte) Response {
	t := c.server.t
	requestURL := c.server.URL + strings.TrimPrefix(path, c.server.URL)
	request, err := http.NewRequestWithContext(t.Context(), method, requestURL, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, t: t}
	if response.Status != http.StatusSwitchingProtocols { // The body of an upgrade is the open connection.
		response.Body, err = io.ReadAll(httpResponse.Body)
		require.NoError(t, err)
	}
	validateResponse(request, response)
	return response
}

func validateResponse(request *http.Request, response Response) {
	router, err := loadSpecRouter()
	require.NoError(response.t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return // Pages are not in the OpenAPI file.
	}
	err = openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
	require.NoError(response.t, err, "%s %s", request.Method, request.URL.Path)
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %.500s", r.Body)
}

// RequireError fails the test unless the response is an error with the expected status and code.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.ErrorResponse {
	r.t.Helper()
	body := Decode[api.ErrorResponse](r, expectedStatus)
	require.Equal(r.t, expectedCode, body.Code)
	return body
}

// Decode checks the status and returns the JSON body.
func Decode[Body any](response Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
