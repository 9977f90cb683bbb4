package model

import (
	"time"

	"github.com/google/uuid"
)

// NotificationEvent is what a notification announces.
type NotificationEvent string

// Notification events.
const (
	EventMessageReceived    NotificationEvent = "messageReceived"
	EventReviewReceived     NotificationEvent = "reviewReceived"
	EventReplyReceived      NotificationEvent = "replyReceived"
	EventPlaceApproved      NotificationEvent = "placeApproved"
	EventPlaceRejected      NotificationEvent = "placeRejected"
	EventPlaceHidden        NotificationEvent = "placeHidden"
	EventPlaceRestored      NotificationEvent = "placeRestored"
	EventClaimApproved      NotificationEvent = "claimApproved"
	EventClaimRejected      NotificationEvent = "claimRejected"
	EventCorrectionApplied  NotificationEvent = "correctionApplied"
	EventCorrectionRejected NotificationEvent = "correctionRejected"
	EventReviewRemoved      NotificationEvent = "reviewRemoved"
	EventPhotoRemoved       NotificationEvent = "photoRemoved"
	EventReplyRemoved       NotificationEvent = "replyRemoved"
)

// Notification is an event that UserID has not acknowledged yet.
// Its text is rendered at delivery, in the user's language.
type Notification struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID    uuid.UUID
	User      *User `gorm:"->"`
	Event     NotificationEvent
	PlaceID   uuid.UUID
	Place     *Place `gorm:"->"`
	ReviewID  *uuid.UUID
	Review    *Review `gorm:"->"`
	MessageID *uuid.UUID
	Message   *Message `gorm:"->"`
	// Reason is the moderator's reason for a rejection or removal.
	Reason    *string
	CreatedAt time.Time
}

// PushKind groups notification events for the app.
type PushKind string

// Push kinds.
const (
	PushMessage    PushKind = "message"
	PushReview     PushKind = "review"
	PushReply      PushKind = "reply"
	PushModeration PushKind = "moderation"
)

// Push is a rendered Notification. It is not stored.
type Push struct {
	NotificationID uuid.UUID
	Kind           PushKind
	Title          string
	Body           string
	// URL is the dorobar:// link that a tap opens.
	URL       string
	ThreadID  *uuid.UUID
	CreatedAt time.Time
}
