// Package operations_test checks the properties that every operation of api/openapi.yaml must have.
// A new operation needs one row in operationCases.
package operations_test

import (
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/testutil"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// operation is an operation of the OpenAPI file with its row of operationCases.
type operation struct {
	*openapi3.Operation
	operationCase
	method       string
	pathTemplate string
}

// input is the variable part of a request.
type input struct {
	// id is the value of the path parameter. No path has more than one.
	id     string
	query  url.Values
	header map[string]string
	body   any
	// file and fields are sent as a multipart form when file is not nil.
	file   []byte
	fields map[string]string
}

// request is an operation with a caller and an input.
type request struct {
	operation
	input
	caller *testutil.Client
}

// listOperations returns the operations in the order of their IDs. It fails for one that has no row.
func listOperations(t *testing.T) []operation {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	operationsByID := map[string]operation{}
	for pathTemplate, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			row, hasRow := operationCases[definition.OperationID]
			require.True(t, hasRow, "operationCases has no row for %s", definition.OperationID)
			operationsByID[definition.OperationID] = operation{definition, row, method, pathTemplate}
		}
	}
	var operations []operation
	for _, id := range slices.Sorted(maps.Keys(operationCases)) {
		current, isDefined := operationsByID[id]
		require.True(t, isDefined, "openapi.yaml has no operation %s", id)
		operations = append(operations, current)
	}
	return operations
}

func (o operation) isWrite() bool {
	return o.method != http.MethodGet && o.method != http.MethodHead
}

func isSuccess(status int) bool {
	return status < http.StatusBadRequest
}

// getAllowedRoleIndex returns the index in roleNames of the first signed-in role that the operation allows.
func (o operation) getAllowedRoleIndex() int {
	return 1 + slices.IndexFunc(o.statuses[1:], isSuccess)
}

func (o operation) getSuccessStatus() int {
	return o.statuses[o.getAllowedRoleIndex()]
}

// prepareRequest creates the operation's resources in f and returns a request that succeeds.
func (o operation) prepareRequest(f fixture) request {
	return request{operation: o, input: o.prepareInput(f), caller: f.listCallers()[o.getAllowedRoleIndex()]}
}

// prepareList adds itemCount items to the operation's list and returns a request for it.
func (o operation) prepareList(f fixture, itemCount int) (list request) {
	for range itemCount {
		list = o.prepareRequest(f)
	}
	return list
}

// prepareEveryRequest returns one valid request per operation. The requests share no resources.
func prepareEveryRequest(t *testing.T, server *testutil.Server) (requests []request) {
	for _, current := range listOperations(t) {
		requests = append(requests, current.prepareRequest(createFixture(t, server)))
	}
	return requests
}

func sendRequest(r request) testutil.Response {
	path := pathParameterPattern.ReplaceAllLiteralString(r.pathTemplate, url.PathEscape(r.id)) + "?" + r.query.Encode()
	caller := r.caller
	for name, value := range r.header {
		caller = caller.WithHeader(name, value)
	}
	if r.file != nil {
		return caller.SendFile(r.method, path, r.file, r.fields)
	}
	return caller.SendJSON(r.method, path, r.body)
}

// copyWith returns a copy of source, which may be nil, in which name has value.
func copyWith[Value any](source map[string]Value, name string, value Value) map[string]Value {
	result := map[string]Value{}
	maps.Copy(result, source)
	result[name] = value
	return result
}

func copyWithout[Value any](source map[string]Value, name string) map[string]Value {
	result := maps.Clone(source)
	delete(result, name)
	return result
}
