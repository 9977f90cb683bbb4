// Package points keeps the point ledger, the levels and the leaderboards.
package points

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
)

// Service keeps the point ledger, the levels and the leaderboards.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns the points service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
