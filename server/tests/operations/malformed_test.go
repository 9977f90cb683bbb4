package operations_test

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/testutil"
)

// sendVariant fails the test for a server error, and for a rate limit, which would hide one.
func sendVariant(t *testing.T, variant request) (status int) {
	body, err := json.Marshal(variant.body)
	require.NoError(t, err)
	status = sendRequest(variant).Status
	assert.True(t, status < http.StatusInternalServerError && status != http.StatusTooManyRequests,
		"status %d for id %q, query %q, header %q, fields %q, body %.500q", status, variant.id, variant.query, variant.header, variant.fields, body)
	return status
}

func TestMalformedRequestIsNeverServerError(t *testing.T) {
	server := testutil.StartServer(t)
	for _, current := range listOperations(t) {
		t.Run(current.OperationID, func(t *testing.T) {
			variants := listRequestVariants(current.prepareRequest(createFixture(t, server)))
			for index := range len(variants) {
				status := sendVariant(t, variants[index])

				// An accepted write can consume the resources that the remaining variants need.
				if current.isWrite() && isSuccess(status) {
					variants = listRequestVariants(current.prepareRequest(createFixture(t, server)))
				}
			}
		})
	}
}

// listCursorVariants corrupts the encoding of cursor and each field of the JSON inside it.
func listCursorVariants(t *testing.T, cursor string) []string {
	key, err := paging.DecodeCursor[any](cursor)
	require.NoError(t, err)
	schema := openapi3.NewObjectSchema()
	fields, _ := key.(testutil.JSON)
	for name := range fields {
		schema.WithProperty(name, openapi3.NewFloat64Schema().WithEnum("0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z"))
	}
	cursors := []string{cursor[1:], cursor[:len(cursor)-1], cursor + "="}
	for _, variant := range listJSONVariants(schema, key) {
		content, err := json.Marshal(variant)
		require.NoError(t, err)
		cursors = append(cursors, base64.RawURLEncoding.EncodeToString(content))
	}
	return cursors
}

func TestCorruptCursorIsNeverServerError(t *testing.T) {
	server := testutil.StartServer(t)
	for _, current := range listOperations(t) {
		if current.Parameters.GetByInAndName(openapi3.ParameterInQuery, "cursor") == nil {
			continue
		}
		t.Run(current.OperationID, func(t *testing.T) {
			list := current.prepareList(createFixture(t, server), 2)
			validCursor := getFirstPage(list, 1).NextCursor
			require.NotNil(t, validCursor)

			for _, cursor := range listCursorVariants(t, *validCursor) {
				list.query = copyWith(list.query, "cursor", []string{cursor})
				sendVariant(t, list)
			}
		})
	}
}

func TestMalformedStandardHeaderIsNeverServerError(t *testing.T) {
	server := testutil.StartServerWith(t, map[string]string{"TRUSTED_PROXIES": "127.0.0.1"})
	for _, name := range []string{"Accept", "Accept-Encoding", "Accept-Language", "Authorization", "X-Forwarded-For"} {
		for _, value := range []string{"", "a\xff", ",;q=1e999", "Bearer a.b.c"} {
			client := server.Visitor.WithHeader(name, value)

			assert.Equal(t, http.StatusOK, client.Get("/rules").Status, "%s: %q", name, value)
			assert.Equal(t, http.StatusUnauthorized, client.Get("/me").Status, "%s: %q", name, value)
			assert.Equal(t, http.StatusUnauthorized, client.VerifyCode("sara@dorobar.test", "123456").Status, "%s: %q", name, value)
		}
	}
}
