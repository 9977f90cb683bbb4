package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/notification"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/realtime"
)

type messageKey struct {
	Sequence int64 `json:"sequence"`
}

// ListMessages returns the messages of a thread that viewerID can see, newest first.
func (s *Service) ListMessages(ctx context.Context, viewerID, threadID uuid.UUID, request paging.Request) (page paging.Page[model.Message], err error) {
	db := s.db.WithContext(ctx)
	if _, err := findView(db, viewerID, threadID); err != nil {
		return page, err
	}
	query := db.Where("thread_id = ? AND (NOT is_dropped OR sender_id = ?)", threadID, viewerID)
	if request.Cursor != "" {
		key, err := paging.DecodeCursor[messageKey](request.Cursor)
		if err != nil || key.Sequence <= 0 {
			return page, paging.ErrInvalidCursor
		}
		query = query.Where("sequence < ?", key.Sequence)
	}
	var messages []model.Message
	if err := query.Order("sequence DESC").Limit(request.Limit + 1).Find(&messages).Error; err != nil {
		return page, fmt.Errorf("list messages of thread %s: %w", threadID, err)
	}
	return paging.BuildPage(messages, request.Limit, func(message model.Message) messageKey {
		return messageKey{Sequence: message.Sequence}
	})
}

// MarkThreadRead clears the unread count of viewerID and cancels the thread's pending
// notifications and email. The other side is not told.
func (s *Service) MarkThreadRead(ctx context.Context, viewerID, threadID uuid.UUID) error {
	isReplay := true
	err := idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		isReplay = false
		view, err := findView(tx, viewerID, threadID)
		if err != nil {
			return err
		}
		// The update locks the thread, so no message arrives before the statements below.
		if err := tx.Model(&model.Thread{ID: threadID}).Update(getSideColumns(view, viewerID).unreadCount, 0).Error; err != nil {
			return fmt.Errorf("clear unread count of thread %s: %w", threadID, err)
		}
		if err := cancelUnreadEmail(tx, view); err != nil {
			return fmt.Errorf("cancel unread email of thread %s: %w", threadID, err)
		}
		return notification.DeleteForThread(tx, viewerID, threadID)
	})
	if err == nil && !isReplay {
		s.hub.PublishEvent(ctx, realtime.Event{Type: realtime.ThreadRead, UserID: viewerID, ThreadID: &threadID})
	}
	return err
}
