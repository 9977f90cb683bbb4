package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/testutil"
)

func patchAccount(member *testutil.Client, body string) testutil.Response {
	return member.SendBytes(http.MethodPatch, "/me", "application/json; charset=utf-8", []byte(body))
}

func TestLengthLimitsCountCodePointsAfterTrimming(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()
	longestName := strings.Repeat("🌸", 40)

	accepted := patchAccount(member, `{"displayName": " `+longestName+`\n"}`)
	refused := patchAccount(member, `{"displayName": " a "}`)

	assert.Equal(t, longestName, testutil.Decode[api.User](accepted, http.StatusOK).DisplayName)
	assert.Contains(t, getFieldErrors(refused), "displayName")
}

func TestNULAndInvalidUTF8AreRefused(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	for _, response := range []testutil.Response{
		patchAccount(member, `{"pushToken": "a\u0000"}`), patchAccount(member, "{\"pushToken\": \"a\xff\"}"),
		member.Get("/neighborhoods?q=%00"), member.Get("/neighborhoods?q=%ff"), member.Get("/neighborhoods?q=%"), member.Get("/places/%00"),
	} {
		response.RequireError(http.StatusBadRequest, "invalid_text")
	}
}

func TestMalformedJSONIsRefused(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	for _, body := range []string{"", "{", "{} {}", "null", "[]", `"text"`, `{"language": 1e999}`, strings.Repeat("[", 100_000)} {
		patchAccount(member, body).RequireStatus(http.StatusBadRequest)
	}
}

func TestBodyOverOneMegabyteIsRefused(t *testing.T) {
	server := testutil.StartServer(t)
	body := strings.Repeat(" ", 1<<20) + "{}"

	for name, contentLength := range map[string]int64{"declared": int64(len(body)), "chunked": -1} {
		request := httptest.NewRequest(http.MethodPost, "/auth/request", strings.NewReader(body))
		request.Header.Set("Content-Type", "application/json")
		request.ContentLength = contentLength
		response := httptest.NewRecorder()

		server.Handler.ServeHTTP(response, request)

		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code, name)
		assert.Contains(t, response.Body.String(), "1 MB", name)
	}
}

func TestOtherContentTypesAreRefused(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	for _, contentType := range []string{"", "text/plain", "application/x-www-form-urlencoded"} {
		response := member.SendBytes(http.MethodPatch, "/me", contentType, []byte("{}"))

		response.RequireError(http.StatusUnsupportedMediaType, "unsupported_content_type")
	}
}
