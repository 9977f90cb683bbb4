// Package realtime fans events out to users' sockets on every replica, through Redis.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// Hub connects this replica's sockets to the Redis channel.
type Hub struct {
	redis       *redis.Client
	channel     string
	logger      *slog.Logger
	subscribers *registry
}

// NewHub returns a hub on the Redis channel derived from keyPrefix.
func NewHub(client *redis.Client, keyPrefix string, logger *slog.Logger) *Hub {
	return &Hub{redis: client, channel: keyPrefix + ":events", logger: logger, subscribers: newRegistry()}
}

// PublishEvent sends event after the caller's commit. A failure is only logged,
// because the write has succeeded and clients fetch what they missed.
func (h *Hub) PublishEvent(ctx context.Context, event Event) {
	if err := h.SendEvent(context.WithoutCancel(ctx), event); err != nil {
		h.logger.Warn("publish event", "type", event.Type, "error", err)
	}
}

// SendEvent is PublishEvent for a caller that retries: it fails when Redis did not accept event.
func (h *Hub) SendEvent(ctx context.Context, event Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode %s event: %w", event.Type, err)
	}
	return h.redis.Publish(ctx, h.channel, payload).Err()
}

// Subscribe returns the events of userID, starting with Subscribed. The hub ends the subscription
// by calling cancel with ErrSlowSubscriber or ErrHubStopped. The caller must call unsubscribe once.
func (h *Hub) Subscribe(userID uuid.UUID, cancel context.CancelCauseFunc) (events <-chan *Event, unsubscribe func()) {
	entry := &subscriber{userID: userID, events: make(chan *Event, maxBufferedEventCount), cancel: cancel}
	if !h.subscribers.add(entry) {
		cancel(ErrHubStopped)
		return nil, func() {}
	}
	return entry.events, func() { h.subscribers.remove(entry) }
}

// Run delivers events to this replica's sockets until ctx is canceled.
// It then cancels every subscription and waits for the sockets to close.
func (h *Hub) Run(ctx context.Context) error {
	defer h.subscribers.stop()
	subscription := h.redis.Subscribe(ctx, h.channel)
	defer subscription.Close()
	// go-redis reconnects by itself and reports each new subscription on this channel.
	replies := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return nil
		case reply := <-replies:
			h.handleReply(reply)
		}
	}
}

func (h *Hub) handleReply(reply any) {
	switch reply := reply.(type) {
	case *redis.Subscription:
		h.subscribers.broadcastSubscribed()
	case *redis.Message:
		var event Event
		if err := json.Unmarshal([]byte(reply.Payload), &event); err != nil {
			h.logger.Error("decode event", "error", err)
			return
		}
		h.subscribers.dispatchEvent(&event)
	}
}
