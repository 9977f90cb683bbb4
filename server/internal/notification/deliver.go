package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/realtime"
)

const pendingBatchSize = 100

// deliverableCondition withholds a notification that quotes text which its user can no longer
// open: the text was removed, its author was blocked, or its place is not approved.
const deliverableCondition = `CASE event
	WHEN 'messageReceived' THEN (
		SELECT messages.status = 'visible' AND (places.status = 'approved' OR places.owner_id = notifications.user_id)
		   AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = notifications.user_id AND blocked_id = messages.sender_id)
		FROM messages, places WHERE messages.id = message_id AND places.id = notifications.place_id)
	WHEN 'reviewReceived' THEN (
		SELECT reviews.status = 'visible'
		   AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = notifications.user_id AND blocked_id = reviews.user_id)
		FROM reviews WHERE reviews.id = review_id)
	WHEN 'replyReceived' THEN (
		SELECT reviews.status = 'visible' AND reviews.owner_reply IS NOT NULL AND places.status = 'approved'
		   AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = notifications.user_id AND blocked_id = places.owner_id)
		FROM reviews, places WHERE reviews.id = review_id AND places.id = notifications.place_id)
	ELSE true END`

var pendingOrder = paging.TimeOrder[model.Notification]{
	TimeColumn:    "created_at",
	IDColumn:      "id",
	IsOldestFirst: true,
	GetKey:        func(row model.Notification) paging.TimeKey { return paging.TimeKey{Time: row.CreatedAt, ID: row.ID} },
}

// SendPending calls send for each unacknowledged notification of userID, oldest first, until it fails.
func (s *Service) SendPending(ctx context.Context, userID uuid.UUID, send func(model.Push) error) error {
	request := paging.Request{Limit: pendingBatchSize}
	for {
		page, err := s.listDeliverable(ctx, request, "user_id = ?", userID)
		if err != nil {
			return fmt.Errorf("list notifications of user %s: %w", userID, err)
		}
		for _, row := range page.Items {
			if err := send(renderPush(row)); err != nil {
				return err
			}
		}
		if page.NextCursor == nil {
			return nil
		}
		request.Cursor = *page.NextCursor
	}
}

// deliverNotification is the server's push sender. It fails while Redis is down, so that the job
// is retried. When the user has no push token or no open socket, the row waits for SendPending.
func (s *Service) deliverNotification(ctx context.Context, notificationID string) error {
	page, err := s.listDeliverable(ctx, paging.Request{Limit: 1}, "id = ?", notificationID)
	if err != nil {
		return fmt.Errorf("find notification %s: %w", notificationID, err)
	}
	if len(page.Items) == 0 || page.Items[0].User.PushToken == nil {
		return nil
	}
	row := page.Items[0]
	return s.hub.SendEvent(ctx, realtime.Event{Type: realtime.PushSent, UserID: row.UserID, Push: new(renderPush(row))})
}

// listDeliverable loads notifications with the rows that their text needs.
func (s *Service) listDeliverable(ctx context.Context, request paging.Request, condition string, argument any) (paging.Page[model.Notification], error) {
	query := s.db.WithContext(ctx).Preload("User").Preload("Place").Preload("Review.User").Preload("Message.Thread.User").
		Where(condition, argument).Where(deliverableCondition)
	return pendingOrder.FindPageInSnapshot(query, request)
}
