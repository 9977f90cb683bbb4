package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/testutil"
)

func TestSignInRecoversAfterRedisOutage(t *testing.T) {
	redisServer := testutil.StartRedisServer(t)
	server := testutil.StartServerWith(t, map[string]string{"REDIS_URL": redisServer.URL})
	getReadiness := func() string { return testutil.Decode[api.Health](server.Visitor.Get("/readyz"), http.StatusOK).Status }
	code := server.Visitor.RequestCode(testEmail)
	redisServer.Stop()
	server.Visitor.VerifyCode(testEmail, code).RequireError(http.StatusServiceUnavailable, "unavailable")
	require.Equal(t, "degraded", getReadiness())

	redisServer.Start()

	require.Eventually(t, func() bool { return getReadiness() == "ok" }, waitTimeout, pollInterval)
	server.Visitor.VerifyCode(testEmail, code).RequireStatus(http.StatusOK)
}
