package photo

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
)

// RefreshPlace recomputes the photo count and the cover of a locked place.
// The cover is the owner's choice, else the owner's first photo, else the newest review photo.
func RefreshPlace(tx *gorm.DB, placeID uuid.UUID) error {
	err := tx.Exec(`
		WITH visible AS NOT MATERIALIZED (SELECT * FROM photos WHERE place_id = @placeID AND status = 'visible')
		UPDATE places SET
			photo_count = (SELECT count(*) FROM visible),
			cover_photo_id = (SELECT id FROM visible WHERE id = places.cover_photo_id),
			cover_key = coalesce(
				(SELECT storage_key FROM visible WHERE id = places.cover_photo_id),
				(SELECT storage_key FROM visible WHERE review_id IS NULL ORDER BY created_at, id LIMIT 1),
				(SELECT storage_key FROM visible ORDER BY created_at DESC, id DESC LIMIT 1))
		WHERE id = @placeID`, sql.Named("placeID", placeID)).Error
	if err != nil {
		return fmt.Errorf("refresh photo columns of place %s: %w", placeID, err)
	}
	return nil
}

// refreshAggregates recomputes the columns of the photo's review and locked place that depend on photos.
func refreshAggregates(tx *gorm.DB, photo model.Photo) error {
	if photo.ReviewID != nil {
		err := tx.Exec(`
			UPDATE reviews SET has_photos = EXISTS (SELECT FROM photos WHERE review_id = reviews.id AND status = 'visible')
			WHERE id = ?`, photo.ReviewID).Error
		if err != nil {
			return fmt.Errorf("refresh has_photos of review %s: %w", photo.ReviewID, err)
		}
	}
	return RefreshPlace(tx, photo.PlaceID)
}
