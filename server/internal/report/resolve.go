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
)

// decision is a moderator's dismissal or removal of locked content.
type decision struct {
	content     Content
	moderatorID uuid.UUID
	reason      string
	decidedAt   time.Time
}

// DismissReports closes the open reports of target and keeps its content.
func (s *Service) DismissReports(ctx context.Context, moderator model.User, target model.ReportTarget, reason string) error {
	return s.runDecision(ctx, moderator, target, reason, model.AuditReportsDismissed, decision.applyDismissal)
}

// runDecision locks target, calls apply and records action in the audit log, in one transaction.
func (s *Service) runDecision(
	ctx context.Context, moderator model.User, target model.ReportTarget, reason string,
	action model.AuditAction, apply func(decision, *gorm.DB) error,
) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		content, listing, err := lockContent(tx, target)
		if err != nil {
			return err
		}
		if content.IsRemoved {
			return apperror.ErrAlreadyDecided
		}
		if err := apply(decision{content: content, moderatorID: moderator.ID, reason: reason, decidedAt: s.clock.Now()}, tx); err != nil {
			return err
		}
		return audit.RecordAction(tx, moderator, model.AuditEntry{Action: action, TargetID: target.TargetID, TargetName: listing.Name, Reason: &reason})
	})
}

func (d decision) applyDismissal(tx *gorm.DB) error {
	reportCount, err := d.closeReports(tx, matchTarget(d.content.ReportTarget), model.ReportDismissed)
	if err == nil && reportCount == 0 {
		return apperror.ErrAlreadyDecided
	}
	return err
}

// closeReports gives status to the open reports that match condition and returns their number.
func (d decision) closeReports(tx *gorm.DB, condition clause.Expr, status model.ReportStatus) (int64, error) {
	update := tx.Where("status = 'open' AND (?)", condition).
		Updates(model.Report{Status: status, ClosedBy: &d.moderatorID, ClosedAt: &d.decidedAt})
	if update.Error != nil {
		return 0, fmt.Errorf("mark reports of %s as %s: %w", d.content.TargetID, status, update.Error)
	}
	return update.RowsAffected, nil
}
