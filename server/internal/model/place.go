package model

import (
	"time"

	"github.com/google/uuid"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/localtime"
)

// PlaceStatus is the moderation state of a place.
type PlaceStatus string

// Place statuses.
const (
	PlacePending  PlaceStatus = "pending"
	PlaceApproved PlaceStatus = "approved"
	PlaceRejected PlaceStatus = "rejected"
	PlaceHidden   PlaceStatus = "hidden"
)

// PlaceSource is the origin of a place's data.
type PlaceSource string

// Place sources.
const (
	SourceOSM   PlaceSource = "osm"
	SourceCSV   PlaceSource = "csv"
	SourceOwner PlaceSource = "owner"
)

// Place is a business listing.
type Place struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	CityID         uuid.UUID
	NeighborhoodID uuid.UUID
	Neighborhood   *Neighborhood `gorm:"->"`
	// Timezone is copied from the city so that lists need no join.
	Timezone   localtime.Zone
	CategoryID category.ID
	Name       string
	NameEn     *string
	Location   geo.Point `gorm:"embedded"`
	Address    string
	Phone      *string
	Hours      hours.Week `gorm:"serializer:json"`
	// ReopensOn is the first local date after a temporary closure.
	ReopensOn    *time.Time
	OwnerID      *uuid.UUID
	Status       PlaceStatus
	StatusReason *string
	Slug         string
	Source       PlaceSource
	SourceKey    *string
	// IsCurated is set once an owner or a moderator changed the place. Imports then skip it.
	IsCurated       bool
	RatingAvg       float64
	RatingCount     int
	RatingHistogram [5]int `gorm:"serializer:json"`
	PhotoCount      int
	// CoverPhotoID is the owner's choice. CoverKey is the storage key of the cover in effect.
	CoverPhotoID  *uuid.UUID
	CoverKey      *string
	MenuUpdatedAt *time.Time
	SubmittedAt   time.Time `gorm:"autoCreateTime"`
	CreatedAt     time.Time

	// Written by place.SetDerivedColumns.
	SearchTokens string `gorm:"->:false;<-" json:"-"`
	SearchWords  string `gorm:"->:false;<-" json:"-"`
	OpenMinutes  string `gorm:"->:false;<-" json:"-"`
}

// IsOwnedBy reports whether userID is the place's owner.
func (p Place) IsOwnedBy(userID uuid.UUID) bool {
	return p.OwnerID != nil && *p.OwnerID == userID
}

// IsVisibleTo reports whether the place exists for viewer, which is nil for a visitor.
func (p Place) IsVisibleTo(viewer *User) bool {
	if p.Status == PlaceApproved {
		return true
	}
	return viewer != nil && (viewer.Role == RoleModerator || p.IsOwnedBy(viewer.ID))
}

// IsTemporarilyClosed reports whether now is before the local date ReopensOn.
func (p Place) IsTemporarilyClosed(now time.Time) bool {
	return p.ReopensOn != nil && p.Timezone.GetDate(now).Before(*p.ReopensOn)
}

// MenuItem is one entry of a food place's menu. Price is in rials.
type MenuItem struct {
	ID          uuid.UUID `gorm:"default:gen_random_uuid()"`
	PlaceID     uuid.UUID
	SortIndex   int
	Name        string
	Price       int64
	Description *string
}

// SavedPlace is a member's bookmark.
type SavedPlace struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	PlaceID   uuid.UUID `gorm:"primaryKey"`
	Place     *Place    `gorm:"->"`
	CreatedAt time.Time
}
