// Package account manages a member's own account.
package account

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/realtime"
)

// Service manages a member's own account.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
	hub   *realtime.Hub
}

// NewService returns the account service.
func NewService(db *gorm.DB, clock clock.Clock, hub *realtime.Hub) *Service {
	return &Service{db: db, clock: clock, hub: hub}
}
