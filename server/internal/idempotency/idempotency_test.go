package idempotency_test

import (
	"context"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

// counter is a write whose result is the number of times that it has run.
type counter struct {
	server   *testutil.Server
	request  idempotency.Request
	runCount atomic.Int32
}

func newCounter(t *testing.T) *counter {
	server := testutil.StartServer(t)
	request := idempotency.Request{UserID: server.CreateMember().User.ID, Key: uuid.New(), RequestLine: "POST /counter"}
	return &counter{server: server, request: request}
}

func (c *counter) runWrite(operationError error) (int32, error) {
	ctx := idempotency.WithRequest(context.Background(), c.request)
	return idempotency.RunTransaction(ctx, c.server.DB, func(*gorm.DB) (int32, error) {
		return c.runCount.Add(1), operationError
	})
}

func (c *counter) assertWriteResult(t *testing.T, expected int32) {
	t.Helper()
	actual, err := c.runWrite(nil)
	assert.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestConcurrentReplaysReturnFirstResult(t *testing.T) {
	counter := newCounter(t)

	var replays sync.WaitGroup
	for range 12 {
		replays.Go(func() { counter.assertWriteResult(t, 1) })
	}
	replays.Wait()

	assert.EqualValues(t, 1, counter.runCount.Load())
}

func TestFailedWriteDoesNotConsumeKey(t *testing.T) {
	counter := newCounter(t)

	_, err := counter.runWrite(assert.AnError)

	require.ErrorIs(t, err, assert.AnError)
	counter.assertWriteResult(t, 2)
}

func TestKeyIsScopedToUser(t *testing.T) {
	counter := newCounter(t)
	counter.assertWriteResult(t, 1)

	counter.request.UserID = counter.server.CreateMember().User.ID

	counter.assertWriteResult(t, 2)
}

func TestReplayDoesNotOverwriteLaterWrite(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()
	keyedClient := member.WithHeader("Idempotency-Key", uuid.NewString())
	keyedClient.Patch("/me", testutil.JSON{"displayName": "First"}).RequireStatus(http.StatusOK)
	member.Patch("/me", testutil.JSON{"displayName": "Second"}).RequireStatus(http.StatusOK)

	replay := keyedClient.Patch("/me", testutil.JSON{"displayName": "First"})

	assert.Equal(t, "Second", testutil.Decode[api.User](replay, http.StatusOK).DisplayName)
}

func TestKeyReuseOnAnotherRouteIsConflict(t *testing.T) {
	server := testutil.StartServer(t)
	keyedClient := server.CreateMember().WithHeader("Idempotency-Key", uuid.NewString())
	keyedClient.Patch("/me", testutil.JSON{}).RequireStatus(http.StatusOK)

	response := keyedClient.Put("/me/saved-places/"+server.CreatePlace(model.Place{}).ID.String(), nil)

	response.RequireError(http.StatusConflict, "idempotency_key_reused")
	assert.Empty(t, testutil.ListRows[model.SavedPlace](server))
}
