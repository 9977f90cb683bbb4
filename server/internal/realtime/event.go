package realtime

import (
	"github.com/google/uuid"

	"dorobar.app/server/internal/model"
)

// EventType tells a socket what happened.
type EventType string

const (
	// Subscribed tells a socket that later events will reach it and that earlier ones may not have.
	// The hub emits it first, and again after each reconnection to Redis. It is never published.
	Subscribed EventType = "subscribed"
	// SessionsChanged makes each socket of the user check its session, and close if it has ended.
	SessionsChanged EventType = "sessionsChanged"
	// MessageCreated carries Event.Message.
	MessageCreated EventType = "messageCreated"
	// ThreadRead carries Event.ThreadID.
	ThreadRead EventType = "threadRead"
	// PushSent carries Event.Push.
	PushSent EventType = "pushSent"
)

// Event is addressed to every socket of UserID.
type Event struct {
	Type     EventType      `json:"type"`
	UserID   uuid.UUID      `json:"userId"`
	Message  *model.Message `json:"message,omitempty"`
	ThreadID *uuid.UUID     `json:"threadId,omitempty"`
	Push     *model.Push    `json:"push,omitempty"`
}
