// Package moderation lets moderators decide on places and members.
package moderation

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/realtime"
)

// Service lets moderators decide on places and members.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	places *place.Service
	hub    *realtime.Hub
}

// NewService returns the moderation service.
func NewService(db *gorm.DB, clock clock.Clock, places *place.Service, hub *realtime.Hub) *Service {
	return &Service{db: db, clock: clock, places: places, hub: hub}
}
