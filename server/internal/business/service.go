// Package business lets owners register and manage their places.
package business

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/place"
)

// Service lets owners register and manage their places.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	places *place.Service
}

// NewService returns the business service.
func NewService(db *gorm.DB, clock clock.Clock, places *place.Service) *Service {
	return &Service{db: db, clock: clock, places: places}
}
