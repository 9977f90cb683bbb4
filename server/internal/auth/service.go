// Package auth signs members in with emailed codes and manages their sessions.
package auth

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/config"
	"dorobar.app/server/internal/mail"
	"dorobar.app/server/internal/ratelimit"
	"dorobar.app/server/internal/realtime"
)

// Service signs members in with emailed codes and manages their sessions.
type Service struct {
	db         *gorm.DB
	clock      clock.Clock
	settings   config.Config
	mailSender *mail.Sender
	limiter    *ratelimit.Limiter
	hub        *realtime.Hub
}

// NewService returns the auth service.
func NewService(db *gorm.DB, clock clock.Clock, settings config.Config, mailSender *mail.Sender, limiter *ratelimit.Limiter, hub *realtime.Hub) *Service {
	return &Service{db: db, clock: clock, settings: settings, mailSender: mailSender, limiter: limiter, hub: hub}
}
