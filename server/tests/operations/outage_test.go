package operations_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/internal/testutil"
)

func TestEveryOperationOnStoredDataIsUnavailableWithoutPostgreSQL(t *testing.T) {
	independentIDs := []string{"checkReachability", "connectSocket", "getAppConfig", "getLiveness", "listCategories"}
	server, proxy := testutil.StartServerWithDatabaseProxy(t)
	requests := prepareEveryRequest(t, server)

	proxy.Disconnect()

	for _, current := range requests {
		expected := http.StatusServiceUnavailable
		if slices.Contains(independentIDs, current.OperationID) {
			expected = current.getSuccessStatus()
		}
		assert.Equal(t, expected, sendRequest(current).Status, current.OperationID)
	}
}

func TestOnlySignInIsUnavailableWithoutRedis(t *testing.T) {
	redisServer := testutil.StartRedisServer(t)
	requests := prepareEveryRequest(t, testutil.StartServerWith(t, map[string]string{"REDIS_URL": redisServer.URL}))

	redisServer.Stop()

	for _, current := range requests {
		expected := current.getSuccessStatus()
		if current.OperationID == "requestCode" || current.OperationID == "verifyCode" {
			expected = http.StatusServiceUnavailable
		}
		assert.Equal(t, expected, sendRequest(current).Status, current.OperationID)
	}
}

// A read that uses no Redis connection cannot be delayed by a Redis server that does not respond.
func TestOnlyReadinessProbeReadsFromRedis(t *testing.T) {
	server := testutil.StartServer(t)
	countConnectionUses := func() uint32 {
		stats := server.Redis.PoolStats()
		return stats.Hits + stats.Misses
	}

	var operationIDs []string
	for _, current := range slices.DeleteFunc(listOperations(t), operation.isWrite) {
		read := current.prepareRequest(createFixture(t, server))
		initialUseCount := countConnectionUses()
		sendRequest(read).RequireStatus(current.getSuccessStatus())
		if countConnectionUses() > initialUseCount {
			operationIDs = append(operationIDs, current.OperationID)
		}
	}

	assert.Equal(t, []string{"getReadiness"}, operationIDs)
}
