package checkin

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/points"
	"dorobar.app/server/internal/user"
)

// ErrNotShareable reports an attempt to share a check-in at a medical place.
var ErrNotShareable = apperror.New(apperror.KindRuleViolation, "check_in_not_shareable")

// UpdateCheckIn shows or hides one check-in in the feed, whatever the member's default.
func (s *Service) UpdateCheckIn(ctx context.Context, userID, checkInID uuid.UUID, isShared bool) (Visit, error) {
	return idempotency.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Visit, error) {
		visit, err := findOwnForUpdate(tx, userID, checkInID)
		if err != nil {
			return Visit{}, err
		}
		if isShared && !visit.IsShareable {
			return Visit{}, ErrNotShareable
		}
		err = tx.Model(&visit.CheckIn).Update("is_shared", isShared).Error
		return visit, err
	})
}

// DeleteCheckIn deletes a check-in and reverses its points.
func (s *Service) DeleteCheckIn(ctx context.Context, userID, checkInID uuid.UUID) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		visit, err := findOwnForUpdate(tx, userID, checkInID)
		if err != nil {
			return err
		}
		if err := points.ReverseAwards(tx, []uuid.UUID{checkInID}, s.clock.Now()); err != nil {
			return fmt.Errorf("reverse points for check-in %s: %w", checkInID, err)
		}
		if err := tx.Delete(&visit.CheckIn).Error; err != nil {
			return fmt.Errorf("delete check-in %s: %w", checkInID, err)
		}
		return updateReviewVisited(tx, visit.CheckIn)
	})
}

// findOwnForUpdate locks the member and the place. Another member's check-in is not found.
func findOwnForUpdate(tx *gorm.DB, userID, checkInID uuid.UUID) (Visit, error) {
	if _, err := user.FindForUpdate(tx, userID); err != nil {
		return Visit{}, err
	}
	var row model.CheckIn
	if err := tx.Take(&row, "id = ? AND user_id = ?", checkInID, userID).Error; err != nil {
		return Visit{}, err
	}
	visitedPlace, err := place.FindForUpdate(tx, row.PlaceID)
	return newVisit(row, visitedPlace), err
}
