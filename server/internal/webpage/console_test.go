package webpage

import (
	"io/fs"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/fstest"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

var builtConsole = fstest.MapFS{
	"console/dist/index.html":         {Data: []byte("index")},
	"console/dist/assets/app-1a2b.js": {Data: []byte("script")},
}

func requestConsole(files fs.FS, consolePath string) *httptest.ResponseRecorder {
	router := gin.New()
	router.GET("/console/*path", new(Handler).newConsoleHandler(files))
	response := httptest.NewRecorder()
	router.ServeHTTP(response, httptest.NewRequest(http.MethodGet, consolePath, nil))
	return response
}

func TestUnknownConsolePathGetsUncachedIndex(t *testing.T) {
	for _, consolePath := range []string{"/console/", "/console/reports/42"} {
		response := requestConsole(builtConsole, consolePath)

		assert.Equal(t, "index", response.Body.String())
		assert.Equal(t, "no-cache", response.Header().Get("Cache-Control"))
	}
}

func TestConsoleCannotBeFramed(t *testing.T) {
	assert.Contains(t, requestConsole(builtConsole, "/console/").Header().Get("Content-Security-Policy"), "frame-ancestors 'none'")
}

func TestHashedConsoleAssetIsImmutable(t *testing.T) {
	response := requestConsole(builtConsole, "/console/assets/app-1a2b.js")

	assert.Equal(t, "script", response.Body.String())
	assert.Equal(t, immutableCacheControl, response.Header().Get("Cache-Control"))
}

func TestMissingConsoleAssetIsNotFound(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, requestConsole(builtConsole, "/console/assets/app-0000.js").Code)
}

func TestMissingConsoleBuildNamesBuildCommand(t *testing.T) {
	response := requestConsole(fstest.MapFS{}, "/console/")

	assert.Equal(t, http.StatusServiceUnavailable, response.Code)
	assert.Contains(t, response.Body.String(), "npm run build")
}
