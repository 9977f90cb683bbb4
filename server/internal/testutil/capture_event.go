package testutil

import (
	"context"
	"encoding/json"
	"time"

	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/realtime"
)

const eventCaptureTimeout = 30 * time.Second

// CaptureEvent runs action and returns the first realtime event that it publishes.
func (s *Server) CaptureEvent(action func()) realtime.Event {
	ctx, cancel := context.WithTimeout(s.t.Context(), eventCaptureTimeout)
	defer cancel()
	subscription := s.Redis.Subscribe(ctx, s.Environment["REDIS_KEY_PREFIX"]+":events")
	defer subscription.Close()
	_, err := subscription.Receive(ctx) // The confirmation of the subscription.
	require.NoError(s.t, err)

	action()

	message, err := subscription.ReceiveMessage(ctx)
	require.NoError(s.t, err)
	var event realtime.Event
	require.NoError(s.t, json.Unmarshal([]byte(message.Payload), &event))
	return event
}
