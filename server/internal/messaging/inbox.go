package messaging

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
)

var inboxOrder = paging.TimeOrder[model.ThreadView]{
	TimeColumn: "last_message_at",
	IDColumn:   "id",
	GetKey: func(view model.ThreadView) paging.TimeKey {
		return paging.TimeKey{Time: *view.LastMessageAt, ID: view.ID}
	},
}

// ListThreads returns the threads in which viewerID can see a message, most recent first.
// The optional placeID keeps only the threads of that place.
func (s *Service) ListThreads(ctx context.Context, viewerID uuid.UUID, placeID *uuid.UUID, request paging.Request) (paging.Page[model.ThreadView], error) {
	query := selectViews(s.db.WithContext(ctx), viewerID).Scopes(loadViewDetails).Where("last_message_at IS NOT NULL")
	if placeID != nil {
		query = query.Where("place_id = ?", *placeID)
	}
	return inboxOrder.FindPageInSnapshot(query, request)
}

// GetThread returns a thread of viewerID with its associations.
func (s *Service) GetThread(ctx context.Context, viewerID, threadID uuid.UUID) (model.ThreadView, error) {
	return database.ReadSnapshot(s.db.WithContext(ctx), func(tx *gorm.DB) (model.ThreadView, error) {
		return findView(tx.Scopes(loadViewDetails), viewerID, threadID)
	})
}

// CountUnreadMessages returns the number of unread messages in the threads of viewerID.
func (s *Service) CountUnreadMessages(ctx context.Context, viewerID uuid.UUID) (int, error) {
	var messageCount int
	err := selectViews(s.db.WithContext(ctx), viewerID).Where("unread_count > 0").
		Select("coalesce(sum(unread_count), 0)").Scan(&messageCount).Error
	return messageCount, err
}

// selectViews selects the threads that exist for viewerID. While a place is not approved,
// its threads exist only for its owner, like the place itself.
func selectViews(tx *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return tx.Model(&model.ThreadView{}).Where("viewer_id = ?", viewerID).
		Where("viewer_id <> user_id OR (SELECT status = ? FROM places WHERE places.id = place_id)", model.PlaceApproved)
}

func findView(tx *gorm.DB, viewerID, threadID uuid.UUID) (model.ThreadView, error) {
	var view model.ThreadView
	err := selectViews(tx, viewerID).Take(&view, "id = ?", threadID).Error
	return view, err
}

func loadViewDetails(query *gorm.DB) *gorm.DB {
	return query.Preload("Place").Preload("User").Preload("LastMessage").
		Select("*, EXISTS (SELECT FROM blocks WHERE blocker_id = viewer_id AND blocked_id = peer_id) AS is_peer_blocked")
}
