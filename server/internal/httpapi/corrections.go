package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
)

func (s *Server) CreateCorrection(ctx context.Context, request api.CreateCorrectionRequestObject) (api.CreateCorrectionResponseObject, error) {
	row, err := s.Corrections.CreateCorrection(ctx, getUser(ctx).ID, request.ID, toSuggestion(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateCorrection201JSONResponse(s.toCorrection(row)), nil
}

func (s *Server) ListCorrections(ctx context.Context, request api.ListCorrectionsRequestObject) (api.ListCorrectionsResponseObject, error) {
	page, err := s.Corrections.ListPendingCorrections(ctx, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListCorrections200JSONResponse{Items: mapItems(page.Items, s.toModerationCorrection), NextCursor: page.NextCursor}, nil
}

func (s *Server) ApplyCorrection(ctx context.Context, request api.ApplyCorrectionRequestObject) (api.ApplyCorrectionResponseObject, error) {
	return api.ApplyCorrection204Response{}, s.Corrections.ApplyCorrection(ctx, getUser(ctx), request.ID)
}

func (s *Server) RejectCorrection(ctx context.Context, request api.RejectCorrectionRequestObject) (api.RejectCorrectionResponseObject, error) {
	return api.RejectCorrection204Response{}, s.Corrections.RejectCorrection(ctx, getUser(ctx), request.ID, request.Body.Reason)
}

func toSuggestion(input api.CorrectionInput) model.Suggestion {
	return model.Suggestion{
		Kind:  model.CorrectionKind(input.Kind),
		Hours: mapItems(getOrDefault(input.Hours, nil), toInterval),
		Phone: input.Phone,
		Name:  input.Name,
		Lat:   input.Lat,
		Lng:   input.Lng,
		Note:  input.Note,
	}
}

func (s *Server) toCorrection(row model.Correction) api.Correction {
	result := api.Correction{
		CorrectionInput: api.CorrectionInput{
			Kind:  api.CorrectionKind(row.Kind),
			Phone: row.Phone,
			Name:  row.Name,
			Lat:   row.Lat,
			Lng:   row.Lng,
			Note:  row.Note,
		},
		ID:        row.ID,
		Place:     s.toPlace(*row.Place),
		Status:    api.DecisionStatus(row.Status),
		CreatedAt: row.CreatedAt,
	}
	if row.Kind == model.CorrectionHours {
		result.Hours = new(mapItems(row.Hours, toOpeningHours))
	}
	return result
}

func (s *Server) toModerationCorrection(row model.Correction) api.ModerationCorrection {
	return api.ModerationCorrection{Correction: s.toCorrection(row), Author: s.toModerationMember(*row.User)}
}
