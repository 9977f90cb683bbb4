package place

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/model"
)

const maxDetailPhotoCount = 10

// Detail is everything that a place page shows, except its reviews.
type Detail struct {
	// Place has its Neighborhood and that neighborhood's City loaded.
	Place        model.Place
	MenuItems    []model.MenuItem
	Photos       []model.Photo
	TransitStops []NearbyStop
	// Viewer is nil for a visitor.
	Viewer *ViewerState
}

// ViewerState is a signed-in user's relation to a place.
type ViewerState struct {
	IsOwner         bool
	IsSaved         bool
	HasPendingClaim bool
	ReviewID        *uuid.UUID
}

// GetDetail returns the page of a place that exists for viewer, which is nil for a visitor.
func (s *Service) GetDetail(ctx context.Context, placeID uuid.UUID, viewer *model.User) (Detail, error) {
	db := s.db.WithContext(ctx)
	var place model.Place
	if err := db.Scopes(JoinNeighborhood).Take(&place, "places.id = ?", placeID).Error; err != nil {
		return Detail{}, err
	}
	return loadDetail(db, place, viewer)
}

// GetPublicDetail returns the page of the approved place with the given slug.
func (s *Service) GetPublicDetail(ctx context.Context, slug string) (Detail, error) {
	db := s.db.WithContext(ctx)
	var place model.Place
	if err := db.Scopes(JoinNeighborhood).Take(&place, "places.slug = ?", slug).Error; err != nil {
		return Detail{}, err
	}
	return loadDetail(db, place, nil)
}

// JoinNeighborhood is a GORM scope that loads Place.Neighborhood and its City, without the boundary.
func JoinNeighborhood(query *gorm.DB) *gorm.DB {
	return query.Joins("Neighborhood", query.Session(&gorm.Session{NewDB: true}).Omit("boundary", "search_tokens")).
		Joins("Neighborhood.City")
}

func loadDetail(db *gorm.DB, place model.Place, viewer *model.User) (detail Detail, err error) {
	if !place.IsVisibleTo(viewer) {
		return Detail{}, apperror.ErrNotFound
	}
	detail.Place = place
	if place.CategoryID.IsFood() {
		if err := db.Order("sort_index").Find(&detail.MenuItems, "place_id = ?", place.ID).Error; err != nil {
			return Detail{}, fmt.Errorf("list menu of place %s: %w", place.ID, err)
		}
	}
	if detail.Photos, err = listLeadingPhotos(db, place); err != nil {
		return Detail{}, fmt.Errorf("list photos of place %s: %w", place.ID, err)
	}
	if detail.TransitStops, err = listNearbyStops(db, place.Location); err != nil {
		return Detail{}, fmt.Errorf("list stops near place %s: %w", place.ID, err)
	}
	if viewer != nil {
		if detail.Viewer, err = getViewerState(db, place, viewer.ID); err != nil {
			return Detail{}, fmt.Errorf("get viewer state of place %s: %w", place.ID, err)
		}
	}
	return detail, nil
}

// listLeadingPhotos returns the cover followed by the newest photos.
func listLeadingPhotos(db *gorm.DB, place model.Place) ([]model.Photo, error) {
	var photos []model.Photo
	err := db.Raw(`
		SELECT * FROM (
			SELECT * FROM photos WHERE storage_key = @coverKey AND status = 'visible'
			UNION
			(SELECT * FROM photos WHERE place_id = @placeID AND status = 'visible' ORDER BY created_at DESC, id DESC LIMIT @limit)
		) AS leading_photos
		ORDER BY storage_key = @coverKey DESC, created_at DESC, id DESC
		LIMIT @limit`,
		sql.Named("coverKey", place.CoverKey), sql.Named("placeID", place.ID), sql.Named("limit", maxDetailPhotoCount),
	).Find(&photos).Error
	return photos, err
}

func getViewerState(db *gorm.DB, place model.Place, userID uuid.UUID) (*ViewerState, error) {
	var state ViewerState
	err := db.Raw(`
		SELECT EXISTS (SELECT FROM saved_places WHERE user_id = @userID AND place_id = @placeID) AS is_saved,
		       EXISTS (SELECT FROM claims WHERE user_id = @userID AND place_id = @placeID AND status = 'pending') AS has_pending_claim,
		       (SELECT id FROM reviews WHERE user_id = @userID AND place_id = @placeID) AS review_id`,
		sql.Named("userID", userID), sql.Named("placeID", place.ID),
	).Find(&state).Error
	state.IsOwner = place.IsOwnedBy(userID)
	return &state, err
}
