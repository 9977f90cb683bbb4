// Package report collects reports of content and lets moderators resolve them.
package report

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
)

// Service collects reports of content and lets moderators resolve them.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns the report service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
