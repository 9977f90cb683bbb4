package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/audit"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/notification"
	"dorobar.app/server/internal/photo"
	"dorobar.app/server/internal/review"
)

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

// DismissReports closes the open reports of target and keeps its content.
func (s *Service) DismissReports(ctx context.Context, moderator model.User, target model.ReportTarget, reason string) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		_, listing, err := lockContent(tx, target)
		if err != nil {
			return err
		}
		reportCount, err := closeReports(tx, matchTarget(target), model.ReportDismissed)
		if err != nil {
			return err
		}
		if reportCount == 0 {
			return apperror.ErrAlreadyDecided
		}
		return audit.RecordAction(tx, moderator, model.AuditEntry{
			Action: model.AuditReportsDismissed, TargetID: target.TargetID, TargetName: listing.Name, Reason: &reason,
		})
	})
}

// RemoveContent removes target, whether or not it was reported, upholds its open reports and notifies its author.
func (s *Service) RemoveContent(ctx context.Context, moderator model.User, target model.ReportTarget, reason string) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		content, listing, err := lockContent(tx, target)
		if err != nil {
			return err
		}
		if content.IsRemoved {
			return apperror.ErrAlreadyDecided
		}
		if err := upholdReports(tx, content); err != nil {
			return err
		}
		now := s.clock.Now()
		if err := markRemoved(tx, target, reason, now); err != nil {
			return err
		}
		if err := notifyAuthor(tx, content, reason, now); err != nil {
			return err
		}
		return audit.RecordAction(tx, moderator, model.AuditEntry{
			Action: removalActions[target.TargetType], TargetID: target.TargetID, TargetName: listing.Name, Reason: &reason,
		})
	})
}

// upholdReports closes the open reports of content, and for a review those of its photos.
// The author's count grows by one per reported contribution, however many reports it had.
func upholdReports(tx *gorm.DB, content Content) error {
	condition := matchTarget(content.ReportTarget)
	if content.TargetType == model.TargetReview {
		condition = gorm.Expr("? OR photo_id = ANY (ARRAY(SELECT id FROM photos WHERE review_id = ?))", condition, content.TargetID)
	}
	reportCount, err := closeReports(tx, condition, model.ReportUpheld)
	if err != nil || reportCount == 0 {
		return err
	}
	return tx.Model(&model.User{ID: content.AuthorID}).Update("upheld_report_count", gorm.Expr("upheld_report_count + 1")).Error
}

// closeReports gives status to the open reports that match condition and returns their number.
func closeReports(tx *gorm.DB, condition clause.Expr, status model.ReportStatus) (int64, error) {
	update := tx.Model(&model.Report{}).Where("status = 'open' AND (?)", condition).Update("status", status)
	if update.Error != nil {
		return 0, fmt.Errorf("mark reports as %s: %w", status, update.Error)
	}
	return update.RowsAffected, nil
}

func markRemoved(tx *gorm.DB, target model.ReportTarget, reason string, now time.Time) error {
	switch target.TargetType {
	case model.TargetReview:
		return review.MarkRemoved(tx, target.TargetID, reason, now)
	case model.TargetPhoto:
		return photo.MarkRemoved(tx, target.TargetID, now)
	case model.TargetReply:
		return review.ClearReply(tx, target.TargetID)
	default:
		return markMessageRemoved(tx, target.TargetID)
	}
}

// markMessageRemoved also deletes the message's pending notification, which would show its body.
func markMessageRemoved(tx *gorm.DB, messageID uuid.UUID) error {
	if err := tx.Model(&model.Message{ID: messageID}).Update("status", model.ContentRemoved).Error; err != nil {
		return fmt.Errorf("remove message %s: %w", messageID, err)
	}
	return tx.Delete(&model.Notification{}, "message_id = ?", messageID).Error
}

func notifyAuthor(tx *gorm.DB, content Content, reason string, now time.Time) error {
	event, ok := removalEvents[content.TargetType]
	if !ok {
		return nil
	}
	return notification.Create(tx, model.Notification{
		UserID: content.AuthorID, Event: event, PlaceID: content.PlaceID, ReviewID: content.ReviewID, Reason: &reason, CreatedAt: now,
	})
}
