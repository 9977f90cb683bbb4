// Package review manages reviews and owners' replies.
package review

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
)

// Service manages reviews and owners' replies.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns the review service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
