package review

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/block"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/notification"
)

// notifyUnlessBlocked notifies recipientID of an event about review, unless that user blocked senderID.
func (s *Service) notifyUnlessBlocked(tx *gorm.DB, event model.NotificationEvent, review model.Review, senderID, recipientID uuid.UUID) error {
	if isBlocked, err := block.Exists(tx, recipientID, senderID); err != nil || isBlocked {
		return err
	}
	return notification.Create(tx, model.Notification{
		UserID: recipientID, Event: event, PlaceID: review.PlaceID, ReviewID: &review.ID, CreatedAt: s.clock.Now(),
	})
}
