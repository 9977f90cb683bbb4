package review

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/notification"
)

// notifyUnlessBlocked notifies recipientID of an event about review, unless that user blocked senderID.
func (s *Service) notifyUnlessBlocked(tx *gorm.DB, event model.NotificationEvent, review model.Review, senderID, recipientID uuid.UUID) error {
	var blockCount int64
	if err := tx.Model(&model.Block{}).Where("blocker_id = ? AND blocked_id = ?", recipientID, senderID).Count(&blockCount).Error; err != nil {
		return fmt.Errorf("find block by user %s: %w", recipientID, err)
	}
	if blockCount > 0 {
		return nil
	}
	return notification.Create(tx, model.Notification{
		UserID: recipientID, Event: event, PlaceID: review.PlaceID, ReviewID: &review.ID, CreatedAt: s.clock.Now(),
	})
}
