package review

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/points"
)

var (
	errReviewExists   = apperror.New(apperror.KindConflict, "review_exists")
	errReviewRemoved  = apperror.New(apperror.KindRuleViolation, "review_removed")
	errOwnPlaceReview = apperror.New(apperror.KindRuleViolation, "own_place_review")
)

// Input is the part of a review that its author writes.
type Input struct {
	Rating int
	Text   string
}

// CreateReview stores the review of placeID by authorID, awards its points and notifies the owner.
func (s *Service) CreateReview(ctx context.Context, authorID, placeID uuid.UUID, input Input) (model.Review, error) {
	review, err := idempotency.RunTransaction(ctx, s.db, func(tx *gorm.DB) (model.Review, error) {
		listing, err := place.LockAsUser(tx, authorID, placeID)
		if err != nil {
			return model.Review{}, err
		}
		if err := checkCanReview(tx, authorID, listing); err != nil {
			return model.Review{}, err
		}
		review, err := s.insertReview(tx, authorID, listing, input)
		if err != nil || listing.OwnerID == nil {
			return review, err
		}
		return review, s.notifyUnlessBlocked(tx, model.EventReviewReceived, review, authorID, *listing.OwnerID)
	})
	if err != nil {
		return model.Review{}, err
	}
	err = s.db.WithContext(ctx).Take(&review.User, "id = ?", authorID).Error
	return review, err
}

// UpdateReview replaces the rating and text of a review by authorID. It awards no points.
func (s *Service) UpdateReview(ctx context.Context, authorID, reviewID uuid.UUID, input Input) (model.Review, error) {
	err := idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		review, err := lockAsAuthor(tx, authorID, reviewID)
		if err != nil {
			return err
		}
		changes := model.Review{Rating: input.Rating, Text: input.Text, UpdatedAt: s.clock.Now()}
		if err := tx.Model(&model.Review{ID: reviewID}).Updates(changes).Error; err != nil {
			return fmt.Errorf("update review %s: %w", reviewID, err)
		}
		return refreshRating(tx, review.PlaceID)
	})
	if err != nil {
		return model.Review{}, err
	}
	return findWithContent(s.db.WithContext(ctx), reviewID)
}

func checkCanReview(tx *gorm.DB, authorID uuid.UUID, listing model.Place) error {
	if listing.IsOwnedBy(authorID) {
		return errOwnPlaceReview
	}
	if listing.Status != model.PlaceApproved {
		return apperror.ErrNotFound
	}
	var existing model.Review
	err := tx.Take(&existing, "user_id = ? AND place_id = ?", authorID, listing.ID).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return nil
	case err != nil:
		return fmt.Errorf("find review of place %s: %w", listing.ID, err)
	case existing.Status == model.ContentRemoved:
		return errReviewRemoved
	default:
		conflict := *errReviewExists
		conflict.ReviewID = &existing.ID
		return &conflict
	}
}

func (s *Service) insertReview(tx *gorm.DB, authorID uuid.UUID, listing model.Place, input Input) (model.Review, error) {
	now := s.clock.Now()
	review := model.Review{
		PlaceID: listing.ID, UserID: authorID, NeighborhoodID: listing.NeighborhoodID,
		Rating: input.Rating, Text: input.Text, Status: model.ContentVisible, CreatedAt: now, UpdatedAt: now,
	}
	err := tx.Raw("SELECT EXISTS (SELECT FROM check_ins WHERE user_id = ? AND place_id = ?)", authorID, listing.ID).
		Scan(&review.IsVisited).Error
	if err != nil {
		return model.Review{}, fmt.Errorf("find check-in at place %s: %w", listing.ID, err)
	}
	if err := tx.Create(&review).Error; err != nil {
		return model.Review{}, fmt.Errorf("insert review of place %s: %w", listing.ID, err)
	}
	contribution := points.Contribution{Kind: model.PointReview, SourceID: review.ID, UserID: authorID, NeighborhoodID: listing.NeighborhoodID}
	if err := points.AwardContribution(tx, contribution, now); err != nil {
		return model.Review{}, err
	}
	return review, refreshAggregates(tx, review)
}
