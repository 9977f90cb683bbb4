// Package notification stores and delivers notifications.
package notification

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/jobs"
	"dorobar.app/server/internal/realtime"
)

// Service stores and delivers notifications.
type Service struct {
	db  *gorm.DB
	hub *realtime.Hub
}

// NewService returns the notification service.
func NewService(db *gorm.DB, hub *realtime.Hub) *Service {
	return &Service{db: db, hub: hub}
}

// RegisterJobs registers the handlers of the jobs that this package schedules.
func (s *Service) RegisterJobs(worker *jobs.Worker) {
	worker.RegisterHandler(deliverJob, s.deliverNotification)
}
