package review

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/user"
)

// Filter selects and orders a place's reviews.
type Filter string

// Filters. Each lists the newest first among reviews of equal rank.
const (
	FilterNewest          Filter = "newest"
	FilterVisited         Filter = "visited"
	FilterWithPhotos      Filter = "withPhotos"
	FilterLowest          Filter = "lowest"
	FilterUnansweredFirst Filter = "unansweredFirst"
)

// GetReview returns a review with its Place. viewer is nil for a visitor.
// A removed review exists only for its author and moderators.
func (s *Service) GetReview(ctx context.Context, reviewID uuid.UUID, viewer *model.User) (model.Review, error) {
	query := s.db.WithContext(ctx).Preload("Place").Scopes(user.ExcludeBlocked(viewer, "user_id"))
	review, err := findWithContent(query, reviewID)
	if err != nil {
		return model.Review{}, err
	}
	canSeeRemoved := viewer != nil && (viewer.ID == review.UserID || viewer.Role == model.RoleModerator)
	if !review.Place.IsVisibleTo(viewer) || (review.Status == model.ContentRemoved && !canSeeRemoved) {
		return model.Review{}, apperror.ErrNotFound
	}
	return review, nil
}

// ListPlaceReviews returns a place's visible reviews, without those of authors that viewer blocked.
func (s *Service) ListPlaceReviews(
	ctx context.Context, placeID uuid.UUID, viewer *model.User, filter Filter, request paging.Request,
) (paging.Page[model.Review], error) {
	db := s.db.WithContext(ctx)
	if _, err := place.FindVisible(db, placeID, viewer); err != nil {
		return paging.Page[model.Review]{}, err
	}
	// The status is a literal so that a prepared statement's generic plan can use the partial indexes.
	query := db.Scopes(PreloadContent, user.ExcludeBlocked(viewer, "user_id")).Where("place_id = ? AND status = 'visible'", placeID)
	return database.ReadSnapshot(query, func(tx *gorm.DB) (paging.Page[model.Review], error) { return filter.findPage(tx, request) })
}

func (f Filter) findPage(query *gorm.DB, request paging.Request) (paging.Page[model.Review], error) {
	switch f {
	case FilterVisited:
		return newestOrder.FindPage(query.Where("is_visited"), request)
	case FilterWithPhotos:
		return newestOrder.FindPage(query.Where("has_photos"), request)
	case FilterLowest:
		return lowestOrder.findPage(query, request)
	case FilterUnansweredFirst:
		return unansweredFirstOrder.findPage(query, request)
	default:
		return newestOrder.FindPage(query, request)
	}
}

// ListOwnReviews returns the reviews of approved places by authorID, removed ones included, each with its Place.
func (s *Service) ListOwnReviews(ctx context.Context, authorID uuid.UUID, request paging.Request) (paging.Page[model.Review], error) {
	query := s.db.WithContext(ctx).Scopes(PreloadContent, place.PreloadApproved("reviews.place_id")).Where("user_id = ?", authorID)
	return newestOrder.FindPageInSnapshot(query, request)
}

func findWithContent(query *gorm.DB, reviewID uuid.UUID) (model.Review, error) {
	return database.ReadSnapshot(query, func(tx *gorm.DB) (review model.Review, err error) {
		err = tx.Scopes(PreloadContent).Take(&review, "id = ?", reviewID).Error
		return review, err
	})
}
