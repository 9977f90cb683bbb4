package httpapi_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/klauspost/compress/gzhttp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/testutil"
)

// getEncodedResponse bypasses testutil.Client, which cannot validate a compressed body.
func getEncodedResponse(t *testing.T, server *testutil.Server, path, acceptEncoding string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(http.MethodGet, path, nil)
	request.Header.Set("Accept-Encoding", acceptEncoding)
	response := httptest.NewRecorder()
	server.Handler.ServeHTTP(response, request)
	require.Equal(t, http.StatusOK, response.Code, path)
	return response
}

func TestTextResponsesAreGzippedOnRequest(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreateRandomPlaces(20)

	for _, path := range []string{"/places?lat=35.7575&lng=51.41", "/rules", "/assets/base.css"} {
		plain, compressed := getEncodedResponse(t, server, path, "identity"), getEncodedResponse(t, server, path, "gzip")

		assert.Equal(t, "gzip", compressed.Header().Get("Content-Encoding"), path)
		reader, err := gzip.NewReader(compressed.Body)
		require.NoError(t, err, path)
		content, err := io.ReadAll(reader)
		require.NoError(t, err, path)
		assert.Equal(t, plain.Body.String(), string(content), path)
	}
}

func TestPhotoIsNotCompressedAgain(t *testing.T) {
	server := testutil.StartServer(t)
	upload := server.CreateMember().SendFile(http.MethodPut, "/me/avatar", testutil.EncodeJPEG(t, 480, 480), nil)

	response := getEncodedResponse(t, server, *testutil.Decode[api.User](upload, http.StatusOK).AvatarURL, "gzip")

	require.Greater(t, response.Body.Len(), gzhttp.DefaultMinSize)
	assert.Empty(t, response.Header().Get("Content-Encoding"))
}
