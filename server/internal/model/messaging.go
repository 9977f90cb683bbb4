package model

import (
	"time"

	"github.com/google/uuid"
)

// Thread is the conversation between the member UserID and OwnerID, the owner of PlaceID.
// Each side's last message is read through ThreadView.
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

// ThreadView is a thread as the participant ViewerID sees it. PeerID is the other participant.
// It is a row of a database view, so it is read-only.
type ThreadView struct {
	ID          uuid.UUID
	PlaceID     uuid.UUID
	Place       *Place
	UserID      uuid.UUID
	User        *User
	ViewerID    uuid.UUID
	PeerID      uuid.UUID
	UnreadCount int
	// The last message fields are nil until the thread has a message that the viewer can see.
	LastMessageID *uuid.UUID
	LastMessage   *Message
	LastMessageAt *time.Time
	CreatedAt     time.Time
	// IsPeerBlocked is computed by the queries that load the associations.
	IsPeerBlocked bool
}

// IsOwnerSide reports whether the viewer is the owner of the place.
func (v ThreadView) IsOwnerSide() bool {
	return v.ViewerID != v.UserID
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
	IsDropped bool
	// AwaitsEmail marks the recipient's first unread message until it is read or its email job has run.
	AwaitsEmail    bool
	IdempotencyKey *uuid.UUID
	CreatedAt      time.Time
}

// Block hides BlockedID from BlockerID. PlaceID is set when the user was blocked as a business.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	Blocked   *User     `gorm:"->"`
	PlaceID   *uuid.UUID
	Place     *Place `gorm:"->"`
	CreatedAt time.Time
}
