package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/notification"
	"dorobar.app/server/internal/photo"
	"dorobar.app/server/internal/review"
)

// dismissalConflictWindow is how long a dismissal refuses another moderator's removal, which
// then comes from the same queue item. A later removal is a deliberate new decision.
const dismissalConflictWindow = 10 * time.Minute

var removalActions = map[model.ReportTargetType]model.AuditAction{
	model.TargetReview:  model.AuditReviewRemoved,
	model.TargetPhoto:   model.AuditPhotoRemoved,
	model.TargetReply:   model.AuditReplyRemoved,
	model.TargetMessage: model.AuditMessageRemoved,
}

// removalEvents has no entry for a message, whose removal shows in its thread.
var removalEvents = map[model.ReportTargetType]model.NotificationEvent{
	model.TargetReview: model.EventReviewRemoved,
	model.TargetPhoto:  model.EventPhotoRemoved,
	model.TargetReply:  model.EventReplyRemoved,
}

// RemoveContent removes target, whether or not it was reported, upholds its open reports and notifies its author.
func (s *Service) RemoveContent(ctx context.Context, moderator model.User, target model.ReportTarget, reason string) error {
	return s.runDecision(ctx, moderator, target, reason, removalActions[target.TargetType], decision.applyRemoval)
}

func (d decision) applyRemoval(tx *gorm.DB) error {
	if err := d.checkDismissalConflict(tx); err != nil {
		return err
	}
	if err := d.upholdReports(tx); err != nil {
		return err
	}
	if err := d.markRemoved(tx); err != nil {
		return err
	}
	return d.notifyAuthor(tx)
}

// checkDismissalConflict refuses content that another moderator has just kept and nobody has reported since.
func (d decision) checkDismissalConflict(tx *gorm.DB) error {
	var hasConflict bool
	err := tx.Raw(`
		SELECT count(*) FILTER (WHERE status = 'open') = 0
		   AND count(*) FILTER (WHERE status = 'dismissed' AND closed_by <> ? AND closed_at > ?) > 0
		FROM reports WHERE ?`,
		d.moderatorID, d.decidedAt.Add(-dismissalConflictWindow), matchTarget(d.content.ReportTarget)).Scan(&hasConflict).Error
	if hasConflict {
		return apperror.ErrAlreadyDecided
	}
	return err
}

// upholdReports closes the open reports of the content, and for a review those of its photos.
// The author's count grows by one per reported contribution, however many reports it had.
func (d decision) upholdReports(tx *gorm.DB) error {
	condition := matchTarget(d.content.ReportTarget)
	if d.content.TargetType == model.TargetReview {
		condition = gorm.Expr("? OR photo_id = ANY (ARRAY(SELECT id FROM photos WHERE review_id = ?))", condition, d.content.TargetID)
	}
	reportCount, err := d.closeReports(tx, condition, model.ReportUpheld)
	if err != nil || reportCount == 0 {
		return err
	}
	return tx.Model(&model.User{ID: d.content.AuthorID}).Update("upheld_report_count", gorm.Expr("upheld_report_count + 1")).Error
}

func (d decision) markRemoved(tx *gorm.DB) error {
	switch targetID := d.content.TargetID; d.content.TargetType {
	case model.TargetReview:
		return review.MarkRemoved(tx, targetID, d.reason, d.decidedAt)
	case model.TargetPhoto:
		return photo.MarkRemoved(tx, targetID, d.decidedAt)
	case model.TargetReply:
		return review.ClearReply(tx, targetID)
	default:
		return markMessageRemoved(tx, targetID)
	}
}

// markMessageRemoved also deletes the message's pending notification, which would show its body.
func markMessageRemoved(tx *gorm.DB, messageID uuid.UUID) error {
	if err := tx.Model(&model.Message{ID: messageID}).Update("status", model.ContentRemoved).Error; err != nil {
		return fmt.Errorf("remove message %s: %w", messageID, err)
	}
	return tx.Delete(&model.Notification{}, "message_id = ?", messageID).Error
}

func (d decision) notifyAuthor(tx *gorm.DB) error {
	event, ok := removalEvents[d.content.TargetType]
	if !ok {
		return nil
	}
	return notification.Create(tx, model.Notification{
		UserID: d.content.AuthorID, Event: event, PlaceID: d.content.PlaceID, ReviewID: d.content.ReviewID,
		Reason: &d.reason, CreatedAt: d.decidedAt,
	})
}
