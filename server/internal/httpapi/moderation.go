package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
)

func (s *Server) GetModerationSummary(ctx context.Context, _ api.GetModerationSummaryRequestObject) (api.GetModerationSummaryResponseObject, error) {
	summary, err := s.Moderation.GetSummary(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetModerationSummary200JSONResponse{
		RegistrationCount: summary.RegistrationCount,
		ClaimCount:        summary.ClaimCount,
		CorrectionCount:   summary.CorrectionCount,
		ReportCount:       summary.ReportCount,
	}, nil
}

func (s *Server) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	page, err := s.Moderation.ListAuditEntries(ctx, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListAuditEntries200JSONResponse{Items: mapItems(page.Items, toAuditEntry), NextCursor: page.NextCursor}, nil
}

func toAuditEntry(row model.AuditEntry) api.AuditEntry {
	return api.AuditEntry{
		ID:            row.ID,
		Action:        api.AuditAction(row.Action),
		ModeratorName: row.ModeratorName,
		TargetID:      row.TargetID,
		TargetName:    row.TargetName,
		Reason:        row.Reason,
		CreatedAt:     row.CreatedAt,
	}
}
