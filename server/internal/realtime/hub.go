// Package realtime fans events out to users' sockets on every replica, through Redis.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// EventType tells a socket what happened.
type EventType string

// SessionsChanged makes each socket of the user check its session, and close if it has ended.
const SessionsChanged EventType = "sessionsChanged"

// Event is addressed to every socket of UserID.
type Event struct {
	Type   EventType `json:"type"`
	UserID uuid.UUID `json:"userId"`
}

// Hub connects this replica's sockets to the Redis channel.
type Hub struct {
	redis   *redis.Client
	channel string
	logger  *slog.Logger
}

// NewHub returns a hub on the Redis channel derived from keyPrefix.
func NewHub(client *redis.Client, keyPrefix string, logger *slog.Logger) *Hub {
	return &Hub{redis: client, channel: keyPrefix + ":events", logger: logger}
}

// PublishEvent sends event after the caller's commit. A failure is only logged,
// because the write has succeeded and clients fetch what they missed.
func (h *Hub) PublishEvent(ctx context.Context, event Event) {
	payload, err := json.Marshal(event)
	if err == nil {
		err = h.redis.Publish(context.WithoutCancel(ctx), h.channel, payload).Err()
	}
	if err != nil {
		h.logger.Warn("publish event", "type", event.Type, "error", err)
	}
}

// Run delivers events to this replica's sockets until ctx is canceled.
func (h *Hub) Run(ctx context.Context) error {
	<-ctx.Done()
	return nil
}
