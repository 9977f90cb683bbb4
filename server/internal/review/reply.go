package review

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
)

// ReplyToReview writes or edits the reply of ownerID. Only a new reply notifies the review's author.
func (s *Service) ReplyToReview(ctx context.Context, ownerID, reviewID uuid.UUID, text string) (model.Review, error) {
	err := idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		review, err := lockAsOwner(tx, ownerID, reviewID)
		if err != nil {
			return err
		}
		changes := model.Review{OwnerReply: &text, ReplyAt: new(s.clock.Now())}
		if err := tx.Model(&model.Review{ID: reviewID}).Updates(changes).Error; err != nil {
			return fmt.Errorf("store reply to review %s: %w", reviewID, err)
		}
		if review.OwnerReply != nil {
			return nil
		}
		// The reports of a removed reply have the same target, and would prevent reports of this one.
		if err := tx.Delete(&model.Report{}, "target_type = ? AND target_id = ?", model.TargetReply, reviewID).Error; err != nil {
			return fmt.Errorf("delete reports of previous reply to review %s: %w", reviewID, err)
		}
		return s.notifyUnlessBlocked(tx, model.EventReplyReceived, review, ownerID, review.UserID)
	})
	if err != nil {
		return model.Review{}, err
	}
	return findWithContent(s.db.WithContext(ctx), reviewID)
}

// DeleteReply deletes the reply of ownerID to a review, if there is one.
func (s *Service) DeleteReply(ctx context.Context, ownerID, reviewID uuid.UUID) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if _, err := lockAsOwner(tx, ownerID, reviewID); err != nil {
			return err
		}
		return ClearReply(tx, reviewID)
	})
}

// ClearReply deletes the reply to a review. The caller holds the place's lock.
func ClearReply(tx *gorm.DB, reviewID uuid.UUID) error {
	return clearReplies(tx, gorm.Expr("id = ?", reviewID))
}

// clearReplies deletes the replies to the reviews that match condition,
// with their open reports and pending notifications.
func clearReplies(tx *gorm.DB, condition clause.Expr) error {
	err := tx.Exec(`
		WITH cleared AS (
			UPDATE reviews SET owner_reply = NULL, reply_at = NULL WHERE reply_at IS NOT NULL AND ? RETURNING id
		), deleted_reports AS (
			DELETE FROM reports WHERE status = 'open' AND target_type = ? AND target_id IN (SELECT id FROM cleared)
		)
		DELETE FROM notifications WHERE event = ? AND review_id IN (SELECT id FROM cleared)`,
		condition, model.TargetReply, model.EventReplyReceived).Error
	if err != nil {
		return fmt.Errorf("clear replies: %w", err)
	}
	return nil
}
