package model

import (
	"time"

	"github.com/google/uuid"
)

// CheckIn is a member's visit to a place. VisitedOn is the date in the city's time zone.
type CheckIn struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID         uuid.UUID
	User           *User `gorm:"->"`
	PlaceID        uuid.UUID
	Place          *Place `gorm:"->"`
	NeighborhoodID uuid.UUID
	VisitedAt      time.Time
	VisitedOn      time.Time
	IsShared       bool
	// Rating is that of the member's review of the place. Only the diary loads it.
	Rating *int `gorm:"->"`
}

// FeedEntry is a visible review or a shared check-in, whose ID it has. Only database triggers write it.
type FeedEntry struct {
	ID      uuid.UUID
	UserID  uuid.UUID
	User    *User `gorm:"->"`
	PlaceID uuid.UUID
	Place   *Place `gorm:"->"`
	// ReviewID is nil for a check-in.
	ReviewID *uuid.UUID
	Review   *Review `gorm:"->"`
	// SortTime is a review's creation time, or the start of a check-in's local date.
	SortTime time.Time
}

// PointKind is the kind of contribution that a point event is for.
type PointKind string

// Point kinds.
const (
	PointReview  PointKind = "review"
	PointPhoto   PointKind = "photo"
	PointCheckIn PointKind = "checkin"
)

// PointEvent is an award, or a reversal when Amount is negative.
type PointEvent struct {
	ID             int64
	UserID         uuid.UUID
	NeighborhoodID uuid.UUID
	SourceID       uuid.UUID
	Kind           PointKind
	Amount         int
	CreatedAt      time.Time
}

// MonthlyTotal is the sum of a member's point events in one neighborhood and month.
type MonthlyTotal struct {
	UserID         uuid.UUID `gorm:"primaryKey"`
	User           *User     `gorm:"->"`
	NeighborhoodID uuid.UUID `gorm:"primaryKey"`
	MonthStart     time.Time `gorm:"primaryKey"`
	Points         int
	LastEventAt    time.Time
}
