// Package messaging stores the conversations between members and businesses.
package messaging

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/jobs"
	"dorobar.app/server/internal/mail"
	"dorobar.app/server/internal/realtime"
)

// Service stores the conversations between members and businesses.
type Service struct {
	db         *gorm.DB
	clock      clock.Clock
	mailSender *mail.Sender
	hub        *realtime.Hub
}

// NewService returns the messaging service.
func NewService(db *gorm.DB, clock clock.Clock, mailSender *mail.Sender, hub *realtime.Hub) *Service {
	return &Service{db: db, clock: clock, mailSender: mailSender, hub: hub}
}

// RegisterJobs registers the handlers of the jobs that this package schedules.
func (s *Service) RegisterJobs(worker *jobs.Worker) {
	worker.RegisterHandler(unreadEmailJob, s.processUnreadEmail)
}
