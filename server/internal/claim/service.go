// Package claim handles requests to become the owner of a place.
package claim

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
)

// Service handles requests to become the owner of a place.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns the claim service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
