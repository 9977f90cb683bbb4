// Package feed lists neighbors' recent activity.
package feed

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
)

// Service lists neighbors' recent activity.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns the feed service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
