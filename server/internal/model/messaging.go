package model

import (
	"time"

	"github.com/google/uuid"
)

// Thread is the conversation between the member UserID and OwnerID, the owner of PlaceID.
type Thread struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	PlaceID        uuid.UUID
	Place          *Place `gorm:"->"`
	UserID         uuid.UUID
	User           *User `gorm:"->"`
	OwnerID        uuid.UUID
	UnreadForUser  int
	UnreadForOwner int
	CreatedAt      time.Time
}

// Message is one message of a thread. Sequence orders the messages.
type Message struct {
	ID       uuid.UUID `gorm:"default:gen_random_uuid()"`
	Sequence int64     `gorm:"autoIncrement"`
	ThreadID uuid.UUID
	Thread   *Thread `gorm:"->"`
	SenderID uuid.UUID
	Body     string
	Status   ContentStatus
	// IsDropped marks a message from a blocked sender. Only that sender sees it.
	IsDropped      bool
	IdempotencyKey *uuid.UUID
	CreatedAt      time.Time
}

// Block hides BlockedID from BlockerID. PlaceID is set when the user was blocked as a business.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	PlaceID   *uuid.UUID
	CreatedAt time.Time
}
