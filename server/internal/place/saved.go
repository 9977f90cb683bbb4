package place

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
)

var savedOrder = paging.TimeOrder[model.SavedPlace]{
	TimeColumn: "created_at",
	IDColumn:   "place_id",
	GetKey:     func(row model.SavedPlace) paging.TimeKey { return paging.TimeKey{Time: row.CreatedAt, ID: row.PlaceID} },
}

// SavePlace bookmarks an approved place. Saving it again changes nothing.
func (s *Service) SavePlace(ctx context.Context, userID, placeID uuid.UUID) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if _, err := FindApproved(tx, placeID); err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.SavedPlace{UserID: userID, PlaceID: placeID}).Error
	})
}

// UnsavePlace removes a bookmark, if it exists.
func (s *Service) UnsavePlace(ctx context.Context, userID, placeID uuid.UUID) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		return tx.Delete(&model.SavedPlace{}, "user_id = ? AND place_id = ?", userID, placeID).Error
	})
}

// ListSavedPlaces returns a member's bookmarks of approved places, newest first, with Place loaded.
func (s *Service) ListSavedPlaces(ctx context.Context, userID uuid.UUID, request paging.Request) (paging.Page[model.SavedPlace], error) {
	query := s.db.WithContext(ctx).Scopes(PreloadApproved("saved_places.place_id")).Where("user_id = ?", userID)
	return savedOrder.FindPage(query, request)
}

// PreloadApproved is a GORM scope that keeps the rows whose placeColumn is an approved place, and loads their Place.
// The scalar subquery is a lookup per row, so the list's own index still serves its order and limit.
// The comparison is inside the subquery: outside it, PostgreSQL expects 0.5% of the rows to match and sorts them all.
func PreloadApproved(placeColumn string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Preload("Place").Where("(SELECT status = 'approved' FROM places WHERE places.id = " + placeColumn + ")")
	}
}
