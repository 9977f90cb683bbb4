package model

import (
	"time"

	"github.com/google/uuid"
)

// ContentStatus tells whether a moderator removed a review, photo or message.
type ContentStatus string

// Content statuses.
const (
	ContentVisible ContentStatus = "visible"
	ContentRemoved ContentStatus = "removed"
)

// Review is a member's rating of a place, with the owner's reply.
type Review struct {
	ID      uuid.UUID `gorm:"default:gen_random_uuid()"`
	PlaceID uuid.UUID
	Place   *Place `gorm:"->"`
	UserID  uuid.UUID
	User    *User `gorm:"->"`
	// NeighborhoodID is the place's neighborhood at CreatedAt.
	NeighborhoodID uuid.UUID
	Rating         int
	Text           string
	Status         ContentStatus
	RemovalReason  *string
	IsVisited      bool
	OwnerReply     *string
	ReplyAt        *time.Time
	Photos         []Photo `gorm:"->"`
	CreatedAt      time.Time
	// UpdatedAt is the time of the author's last edit.
	UpdatedAt time.Time `gorm:"autoCreateTime;autoUpdateTime:false"`
}

// Photo belongs to a review, or is the owner's photo of the business when ReviewID is nil.
type Photo struct {
	ID         uuid.UUID `gorm:"default:gen_random_uuid()"`
	PlaceID    uuid.UUID
	ReviewID   *uuid.UUID
	UserID     uuid.UUID
	StorageKey string
	Width      int
	Height     int
	Status     ContentStatus
	CreatedAt  time.Time
}
