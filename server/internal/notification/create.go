package notification

import (
	"fmt"

	"gorm.io/gorm"

	"dorobar.app/server/internal/jobs"
	"dorobar.app/server/internal/model"
)

const deliverJob jobs.Type = "notification:deliver"

// Create stores notification and schedules its delivery for after tx commits.
func Create(tx *gorm.DB, notification model.Notification) error {
	if err := tx.Create(&notification).Error; err != nil {
		return fmt.Errorf("create %s notification: %w", notification.Event, err)
	}
	return jobs.Schedule(tx, deliverJob, notification.ID.String(), notification.CreatedAt)
}
