package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/report"
)

func (s *Server) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	row, err := s.Reports.CreateReport(ctx, getUser(ctx), toReportTarget(*request.Body), request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.CreateReport201JSONResponse(toReport(row)), nil
}

func (s *Server) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	page, err := s.Reports.ListGroups(ctx, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListReports200JSONResponse{Items: mapItems(page.Items, s.toReportGroup), NextCursor: page.NextCursor}, nil
}

func (s *Server) DismissReports(ctx context.Context, request api.DismissReportsRequestObject) (api.DismissReportsResponseObject, error) {
	return api.DismissReports204Response{}, s.Reports.DismissReports(ctx, getUser(ctx), toReportTarget(*request.Body), request.Body.Reason)
}

func (s *Server) RemoveReview(ctx context.Context, request api.RemoveReviewRequestObject) (api.RemoveReviewResponseObject, error) {
	target := model.ReportTarget{TargetType: model.TargetReview, TargetID: request.ID}
	return api.RemoveReview204Response{}, s.Reports.RemoveContent(ctx, getUser(ctx), target, request.Body.Reason)
}

func (s *Server) RemovePhoto(ctx context.Context, request api.RemovePhotoRequestObject) (api.RemovePhotoResponseObject, error) {
	target := model.ReportTarget{TargetType: model.TargetPhoto, TargetID: request.ID}
	return api.RemovePhoto204Response{}, s.Reports.RemoveContent(ctx, getUser(ctx), target, request.Body.Reason)
}

func (s *Server) RemoveReply(ctx context.Context, request api.RemoveReplyRequestObject) (api.RemoveReplyResponseObject, error) {
	target := model.ReportTarget{TargetType: model.TargetReply, TargetID: request.ID}
	return api.RemoveReply204Response{}, s.Reports.RemoveContent(ctx, getUser(ctx), target, request.Body.Reason)
}

func (s *Server) RemoveMessage(ctx context.Context, request api.RemoveMessageRequestObject) (api.RemoveMessageResponseObject, error) {
	target := model.ReportTarget{TargetType: model.TargetMessage, TargetID: request.ID}
	return api.RemoveMessage204Response{}, s.Reports.RemoveContent(ctx, getUser(ctx), target, request.Body.Reason)
}

func toReportTarget(input api.ReportInput) model.ReportTarget {
	return model.ReportTarget{TargetType: model.ReportTargetType(input.TargetType), TargetID: input.TargetID}
}

func toReport(row model.Report) api.Report {
	return api.Report{
		ID:         row.ID,
		TargetType: api.ReportTargetType(row.TargetType),
		TargetID:   row.TargetID,
		ReporterID: row.ReporterID,
		Reason:     row.Reason,
		CreatedAt:  row.CreatedAt,
	}
}

func (s *Server) toReportGroup(group report.Group) api.ReportGroup {
	return api.ReportGroup{
		TargetType:  api.ReportTargetType(group.TargetType),
		TargetID:    group.TargetID,
		Place:       s.toPlace(*group.Place),
		Author:      s.toModerationMember(*group.Author),
		Text:        group.Text,
		Rating:      group.Rating,
		Photos:      mapItems(group.Photos, s.toPhoto),
		ReportCount: group.ReportCount,
		Reports:     mapItems(group.Reports, toReport),
	}
}
