package operations_test

import (
	"context"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/internal/model"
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

// Without a deadline, a request waits indefinitely for a PostgreSQL server that does not respond.
func TestEveryQueryHasDeadline(t *testing.T) {
	server := testutil.StartServer(t)
	requests := prepareEveryRequest(t, server)
	pagePath := "/b/" + server.CreatePlace(model.Place{}).Slug
	var unboundedQueryCount atomic.Int64
	observeQueries(t, server, func(ctx context.Context) {
		if _, hasDeadline := ctx.Deadline(); !hasDeadline {
			unboundedQueryCount.Add(1)
		}
	})

	for _, current := range requests {
		sendRequest(current).RequireStatus(current.getSuccessStatus())
		assert.Zero(t, unboundedQueryCount.Swap(0), current.OperationID)
	}
	server.Visitor.Get(pagePath).RequireStatus(http.StatusOK)
	assert.Zero(t, unboundedQueryCount.Load(), pagePath)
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
