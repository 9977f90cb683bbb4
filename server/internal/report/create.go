package report

import (
	"context"

	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
)

var errOwnContentReport = apperror.New(apperror.KindRuleViolation, "own_content_report")

// CreateReport reports content that reporter can see. A repeat returns the reporter's first report.
func (s *Service) CreateReport(ctx context.Context, reporter model.User, target model.ReportTarget, reason string) (model.Report, error) {
	return idempotency.RunTransaction(ctx, s.db, func(tx *gorm.DB) (model.Report, error) {
		content, listing, err := lockContent(tx, target)
		if err != nil {
			return model.Report{}, err
		}
		if !canSeeContent(reporter, content, listing) {
			return model.Report{}, apperror.ErrNotFound
		}
		if content.AuthorID == reporter.ID {
			return model.Report{}, errOwnContentReport
		}
		var report model.Report
		err = tx.Where(model.Report{ReportTarget: target, ReporterID: reporter.ID}).
			Attrs(model.Report{Reason: reason, Status: model.ReportOpen}).FirstOrCreate(&report).Error
		return report, err
	})
}

func canSeeContent(viewer model.User, content Content, listing model.Place) bool {
	switch {
	case content.IsRemoved:
		return false
	case content.TargetType == model.TargetMessage:
		return viewer.ID == content.AuthorID || (content.RecipientID != nil && viewer.ID == *content.RecipientID)
	default:
		return listing.IsVisibleTo(&viewer)
	}
}
