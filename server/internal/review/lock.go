package review

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
)

// lockReview locks userID and the review's place, then returns the review with that Place.
// The place's lock serializes the changes to its reviews.
func lockReview(tx *gorm.DB, userID, reviewID uuid.UUID) (model.Review, error) {
	var review model.Review
	if err := tx.Select("place_id").Take(&review, "id = ?", reviewID).Error; err != nil {
		return model.Review{}, err
	}
	listing, err := place.LockAsUser(tx, userID, review.PlaceID)
	if err != nil {
		return model.Review{}, err
	}
	err = tx.Take(&review, "id = ? AND (status = 'visible' OR user_id = ?)", reviewID, userID).Error
	review.Place = &listing
	return review, err
}

// lockAsAuthor is lockReview for a change that only the author of a visible review may make.
func lockAsAuthor(tx *gorm.DB, authorID, reviewID uuid.UUID) (model.Review, error) {
	review, err := lockReview(tx, authorID, reviewID)
	switch {
	case err != nil:
		return model.Review{}, err
	case review.UserID != authorID:
		return model.Review{}, apperror.ErrForbidden
	case review.Status == model.ContentRemoved:
		return model.Review{}, errReviewRemoved
	default:
		return review, nil
	}
}

// lockAsOwner is lockReview for a change that only the owner of the reviewed place may make.
func lockAsOwner(tx *gorm.DB, ownerID, reviewID uuid.UUID) (model.Review, error) {
	review, err := lockReview(tx, ownerID, reviewID)
	switch {
	case err != nil:
		return model.Review{}, err
	case !review.Place.IsOwnedBy(ownerID):
		return model.Review{}, apperror.ErrForbidden
	case review.Status == model.ContentRemoved:
		return model.Review{}, apperror.ErrNotFound
	default:
		return review, nil
	}
}
