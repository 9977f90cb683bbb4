package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/block"
	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/jobs"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/notification"
	"dorobar.app/server/internal/realtime"
)

// ErrPlaceUnlisted refuses an owner's message while the place is not approved,
// because the member cannot open the thread.
var ErrPlaceUnlisted = apperror.New(apperror.KindRuleViolation, "thread_place_unlisted")

// SendMessage appends body to a thread of senderID. When the recipient has blocked the sender,
// it succeeds in the same way, but the message exists only for the sender.
func (s *Service) SendMessage(ctx context.Context, senderID, threadID uuid.UUID, body string) (model.Message, error) {
	var message model.Message
	var view model.ThreadView
	messageID, err := idempotency.RunTransaction(ctx, s.db, func(tx *gorm.DB) (_ uuid.UUID, err error) {
		if view, err = findView(tx.Preload("Place"), senderID, threadID); err != nil {
			return uuid.Nil, err
		}
		if view.Place.Status != model.PlaceApproved {
			return uuid.Nil, ErrPlaceUnlisted
		}
		message = model.Message{ThreadID: threadID, SenderID: senderID, Body: body, Status: model.ContentVisible}
		if request, ok := idempotency.GetRequest(ctx); ok {
			message.IdempotencyKey = &request.Key
		}
		err = s.appendMessage(tx, view, &message)
		return message.ID, err
	})
	if err != nil {
		return model.Message{}, err
	}
	if isReplay := message.ID != messageID; isReplay {
		err = s.db.WithContext(ctx).Take(&message, "id = ?", messageID).Error
		return message, err
	}
	s.hub.PublishEvent(ctx, realtime.Event{Type: realtime.MessageCreated, UserID: senderID, Message: &message})
	if !message.IsDropped {
		s.hub.PublishEvent(ctx, realtime.Event{Type: realtime.MessageCreated, UserID: view.PeerID, Message: &message})
	}
	return message, nil
}

// appendMessage inserts message under the thread's lock, so its sequence and time follow commit order.
func (s *Service) appendMessage(tx *gorm.DB, view model.ThreadView, message *model.Message) error {
	peerUnreadCount, err := lockThread(tx, view)
	if err != nil {
		return fmt.Errorf("lock thread %s: %w", view.ID, err)
	}
	if message.IsDropped, err = block.Exists(tx, view.PeerID, view.ViewerID); err != nil {
		return err
	}
	message.AwaitsEmail = !message.IsDropped && peerUnreadCount == 0
	message.CreatedAt = s.clock.Now()
	if err := tx.Create(message).Error; err != nil {
		return fmt.Errorf("create message in thread %s: %w", view.ID, err)
	}
	if err := updateInboxes(tx, view, *message); err != nil {
		return fmt.Errorf("update thread %s: %w", view.ID, err)
	}
	if message.IsDropped {
		return nil
	}
	return notifyPeer(tx, view, *message)
}

// lockThread locks the participants before the thread, so that it cannot deadlock
// with the deletion of an account, which cascades from the user to the thread.
func lockThread(tx *gorm.DB, view model.ThreadView) (peerUnreadCount int, err error) {
	if err := tx.Exec("SELECT FROM users WHERE id IN (?, ?) FOR KEY SHARE", view.ViewerID, view.PeerID).Error; err != nil {
		return 0, err
	}
	err = tx.Model(&model.Thread{}).Clauses(database.ForUpdate).Select(getSideColumns(view, view.PeerID).unreadCount).
		Take(&peerUnreadCount, "id = ?", view.ID).Error
	return peerUnreadCount, err
}

func updateInboxes(tx *gorm.DB, view model.ThreadView, message model.Message) error {
	sender, recipient := getSideColumns(view, view.ViewerID), getSideColumns(view, view.PeerID)
	values := map[string]any{sender.lastMessageID: message.ID, sender.lastMessageAt: message.CreatedAt}
	if !message.IsDropped {
		values[recipient.lastMessageID] = message.ID
		values[recipient.lastMessageAt] = message.CreatedAt
		values[recipient.unreadCount] = gorm.Expr(recipient.unreadCount + " + 1")
	}
	return tx.Model(&model.Thread{ID: view.ID}).Updates(values).Error
}

func notifyPeer(tx *gorm.DB, view model.ThreadView, message model.Message) error {
	if message.AwaitsEmail {
		if err := jobs.Schedule(tx, unreadEmailJob, message.ID.String(), message.CreatedAt.Add(unreadEmailDelay)); err != nil {
			return err
		}
	}
	return notification.Create(tx, model.Notification{
		UserID: view.PeerID, Event: model.EventMessageReceived, PlaceID: view.PlaceID, MessageID: &message.ID,
	})
}
