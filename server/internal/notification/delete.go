package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
)

// AcknowledgeNotification deletes a notification of userID, so that it is not sent again.
// Any other notificationID is ignored.
func (s *Service) AcknowledgeNotification(ctx context.Context, userID, notificationID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&model.Notification{}, "id = ? AND user_id = ?", notificationID, userID).Error
}

// DeleteForThread deletes the pending notifications of userID about the messages of threadID.
func DeleteForThread(tx *gorm.DB, userID, threadID uuid.UUID) error {
	err := tx.Delete(&model.Notification{},
		"user_id = ? AND (SELECT thread_id FROM messages WHERE messages.id = message_id) = ?", userID, threadID).Error
	if err != nil {
		return fmt.Errorf("delete notifications of thread %s: %w", threadID, err)
	}
	return nil
}
