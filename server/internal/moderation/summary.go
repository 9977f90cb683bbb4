package moderation

import (
	"context"
)

// Summary holds the length of each queue.
type Summary struct {
	RegistrationCount int
	ClaimCount        int
	CorrectionCount   int
	// ReportCount is the number of targets with an open report.
	ReportCount int
}

// GetSummary counts the items that await a decision.
func (s *Service) GetSummary(ctx context.Context) (Summary, error) {
	var summary Summary
	err := s.db.WithContext(ctx).Raw(`
		SELECT (SELECT count(*) FROM places WHERE status = 'pending') AS registration_count,
		       (SELECT count(*) FROM claims WHERE status = 'pending') AS claim_count,
		       (SELECT count(*) FROM corrections WHERE status = 'pending') AS correction_count,
		       (SELECT count(DISTINCT (target_type, target_id)) FROM reports WHERE status = 'open') AS report_count`,
	).Find(&summary).Error
	return summary, err
}
