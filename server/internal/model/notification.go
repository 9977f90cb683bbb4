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
	Event     NotificationEvent
	PlaceID   uuid.UUID
	ReviewID  *uuid.UUID
	MessageID *uuid.UUID
	// Reason is the moderator's reason for a rejection or removal.
	Reason    *string
	CreatedAt time.Time
}
