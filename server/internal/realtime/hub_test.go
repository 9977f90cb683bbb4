package realtime_test

import (
	"context"
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/realtime"
	"dorobar.app/server/internal/testutil"
)

func createHub(t *testing.T) *realtime.Hub {
	return realtime.NewHub(testutil.StartServer(t).Redis, "dorobar-test-"+uuid.NewString(), slog.New(slog.DiscardHandler))
}

func runHub(ctx context.Context, hub *realtime.Hub) <-chan error {
	result := make(chan error, 1)
	go func() { result <- hub.Run(ctx) }()
	return result
}

func TestSubscribedEventWaitsForTheRedisSubscription(t *testing.T) {
	hub, userID := createHub(t), uuid.New()
	events, unsubscribe := hub.Subscribe(userID, func(error) {})
	defer unsubscribe()
	require.Empty(t, events)

	runHub(t.Context(), hub)

	require.Equal(t, realtime.Subscribed, (<-events).Type)
	hub.PublishEvent(t.Context(), realtime.Event{Type: realtime.SessionsChanged, UserID: userID})
	assert.Equal(t, realtime.SessionsChanged, (<-events).Type)
}

func TestShutdownCancelsSubscriptions(t *testing.T) {
	hub := createHub(t)
	hubCtx, stopHub := context.WithCancel(t.Context())
	result := runHub(hubCtx, hub)
	subscriberCtx, cancel := context.WithCancelCause(t.Context())
	_, unsubscribe := hub.Subscribe(uuid.New(), cancel)
	context.AfterFunc(subscriberCtx, unsubscribe)

	stopHub()

	require.NoError(t, <-result)
	assert.ErrorIs(t, context.Cause(subscriberCtx), realtime.ErrHubStopped)
}

func TestStoppedHubRefusesSubscriptions(t *testing.T) {
	hub := createHub(t)
	hubCtx, stopHub := context.WithCancel(t.Context())
	stopHub()
	require.NoError(t, hub.Run(hubCtx))
	subscriberCtx, cancel := context.WithCancelCause(t.Context())

	_, unsubscribe := hub.Subscribe(uuid.New(), cancel)
	unsubscribe()

	assert.ErrorIs(t, context.Cause(subscriberCtx), realtime.ErrHubStopped)
}
