package points

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
)

// Amounts holds the points of each kind of contribution.
var Amounts = map[model.PointKind]int{model.PointReview: 10, model.PointPhoto: 5, model.PointCheckIn: 2}

// Contribution is a review, photo or check-in that earns points in NeighborhoodID.
type Contribution struct {
	Kind           model.PointKind
	SourceID       uuid.UUID
	UserID         uuid.UUID
	NeighborhoodID uuid.UUID
}

// AwardContribution records the points of contribution. The caller holds the user's row lock.
func AwardContribution(tx *gorm.DB, contribution Contribution, now time.Time) error {
	return appendEvent(tx, model.PointEvent{
		UserID:         contribution.UserID,
		NeighborhoodID: contribution.NeighborhoodID,
		SourceID:       contribution.SourceID,
		Kind:           contribution.Kind,
		Amount:         Amounts[contribution.Kind],
		CreatedAt:      now,
	})
}

// ReverseAwards records a negative event for each award of sourceIDs that has none yet.
// The caller holds the row lock of the user who earned them.
func ReverseAwards(tx *gorm.DB, sourceIDs []uuid.UUID, now time.Time) error {
	var awards []model.PointEvent
	err := tx.Where("source_id IN ? AND amount > 0", sourceIDs).
		Where("NOT EXISTS (SELECT FROM point_events reversal WHERE reversal.source_id = point_events.source_id AND reversal.amount < 0)").
		Find(&awards).Error
	if err != nil {
		return fmt.Errorf("find awards to reverse: %w", err)
	}
	for _, award := range awards {
		reversal := award
		reversal.ID, reversal.Amount, reversal.CreatedAt = 0, -award.Amount, now
		if err := appendEvent(tx, reversal); err != nil {
			return err
		}
	}
	return nil
}

// appendEvent is the only writer of point_events, users.points and monthly_totals.
func appendEvent(tx *gorm.DB, event model.PointEvent) error {
	if err := tx.Create(&event).Error; err != nil {
		return fmt.Errorf("insert point event for source %s: %w", event.SourceID, err)
	}
	if err := tx.Model(&model.User{ID: event.UserID}).Update("points", gorm.Expr("points + ?", event.Amount)).Error; err != nil {
		return fmt.Errorf("update points of user %s: %w", event.UserID, err)
	}
	period, err := findPeriod(tx, event.NeighborhoodID, event.CreatedAt)
	if err != nil {
		return fmt.Errorf("find period of neighborhood %s: %w", event.NeighborhoodID, err)
	}
	return tx.Exec(`
		INSERT INTO monthly_totals (user_id, neighborhood_id, month_start, points, last_event_at)
		VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (user_id, neighborhood_id, month_start) DO UPDATE
		SET points = monthly_totals.points + excluded.points,
		    last_event_at = greatest(monthly_totals.last_event_at, excluded.last_event_at)`,
		event.UserID, event.NeighborhoodID, period.MonthStart, event.Amount, event.CreatedAt).Error
}
