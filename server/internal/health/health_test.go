package health_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/health"
	"dorobar.app/server/internal/testutil"
)

func getHealthStatus(server *testutil.Server, path string) string {
	return testutil.Decode[api.Health](server.Visitor.Get(path), http.StatusOK).Status
}

func TestHealthyServerPassesEveryProbe(t *testing.T) {
	server := testutil.StartServer(t)

	assert.Equal(t, "ok", getHealthStatus(server, "/healthz"))
	assert.Equal(t, "ok", getHealthStatus(server, "/readyz"))
	server.Visitor.SendJSON(http.MethodHead, "/reachability", nil).RequireStatus(http.StatusNoContent)
}

func TestServerWithoutDatabaseIsAliveButNotReady(t *testing.T) {
	server := testutil.StartServer(t)

	require.NoError(t, database.Close(server.DB))

	assert.Equal(t, "ok", getHealthStatus(server, "/healthz"))
	server.Visitor.Get("/readyz").RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestServerWithoutRedisIsDegraded(t *testing.T) {
	db := testutil.OpenDatabase(t, testutil.CreateDatabase(t))
	redisClient := redis.NewClient(&redis.Options{Network: "unix", Addr: filepath.Join(t.TempDir(), "missing.sock")})
	defer redisClient.Close()

	status, err := health.NewService(db, redisClient).CheckReadiness(t.Context())

	require.NoError(t, err)
	assert.Equal(t, health.StatusDegraded, status)
}
