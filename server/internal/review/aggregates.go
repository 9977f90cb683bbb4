package review

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
)

// refreshAggregates recomputes the review count of the locked author and the rating of the locked place.
func refreshAggregates(tx *gorm.DB, review model.Review) error {
	reviewCount := gorm.Expr("(SELECT count(*) FROM reviews WHERE user_id = ? AND status = 'visible')", review.UserID)
	if err := tx.Model(&model.User{ID: review.UserID}).Update("review_count", reviewCount).Error; err != nil {
		return fmt.Errorf("refresh review count of user %s: %w", review.UserID, err)
	}
	return refreshRating(tx, review.PlaceID)
}

// refreshRating recomputes the rating columns of a locked place from its visible reviews.
func refreshRating(tx *gorm.DB, placeID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE places SET (rating_avg, rating_count, rating_histogram) = (
			SELECT coalesce(avg(rating::float8), 0), count(*), jsonb_build_array(
				count(*) FILTER (WHERE rating = 1),
				count(*) FILTER (WHERE rating = 2),
				count(*) FILTER (WHERE rating = 3),
				count(*) FILTER (WHERE rating = 4),
				count(*) FILTER (WHERE rating = 5))
			FROM reviews WHERE place_id = @placeID AND status = 'visible'
		) WHERE id = @placeID`, sql.Named("placeID", placeID)).Error
	if err != nil {
		return fmt.Errorf("refresh rating of place %s: %w", placeID, err)
	}
	return nil
}
