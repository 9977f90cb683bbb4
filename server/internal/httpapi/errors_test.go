package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dorobar.app/server/internal/testutil"
)

func TestUnknownRouteAndMethodUseErrorFormat(t *testing.T) {
	visitor := testutil.StartServer(t).Visitor.WithHeader("Accept-Language", "fa")

	for _, response := range []testutil.Response{visitor.Get("/unknown"), visitor.Delete("/categories")} {
		response.RequireStatus(http.StatusNotFound)
		assert.JSONEq(t, `{"code": "not_found", "message": "پیدایش نکردیم. شاید حذف شده باشد."}`, string(response.Body))
	}
}

func TestUnknownRouteHasNotFoundPageInBrowser(t *testing.T) {
	browser := testutil.StartServer(t).Visitor.WithHeader("Accept", "text/html,application/xhtml+xml,*/*;q=0.8")

	response := browser.Get("/unknown")

	response.RequireStatus(http.StatusNotFound)
	assert.Contains(t, string(response.Body), "<h1>Page not found</h1>")
}

func TestInternalErrorCauseIsLoggedButNotSent(t *testing.T) {
	server := testutil.StartServer(t)
	require.NoError(t, server.DB.Exec("DROP TABLE sign_in_codes").Error)

	response := server.Visitor.VerifyCode("sara@dorobar.test", "123456")

	response.RequireError(http.StatusInternalServerError, "internal")
	assert.NotContains(t, string(response.Body), "sign_in_codes")
	assert.Contains(t, server.ReadLog(), "sign_in_codes")
}

func TestPanicBecomesInternalError(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()
	require.NoError(t, server.DB.Callback().Query().Register("test:panic", func(*gorm.DB) { panic("query callback") }))

	member.Get("/me").RequireError(http.StatusInternalServerError, "internal")

	assert.Contains(t, server.ReadLog(), "query callback")
}
