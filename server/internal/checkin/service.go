// Package checkin records visits and lists the diary.
package checkin

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
)

// Service records visits and lists the diary.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns the checkin service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
