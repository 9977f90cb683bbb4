package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/moderation"
	"dorobar.app/server/internal/paging"
)

func (s *Server) ListRegistrations(ctx context.Context, request api.ListRegistrationsRequestObject) (api.ListRegistrationsResponseObject, error) {
	page, err := s.Moderation.ListRegistrations(ctx, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListRegistrations200JSONResponse(s.toModerationPlaceList(page, getLanguage(ctx))), nil
}

func (s *Server) SearchModerationPlaces(ctx context.Context, request api.SearchModerationPlacesRequestObject) (api.SearchModerationPlacesResponseObject, error) {
	filter := moderation.PlaceFilter{
		Query:  getOrDefault(request.Params.Q, ""),
		Status: model.PlaceStatus(getOrDefault(request.Params.Status, "")),
	}
	page, err := s.Moderation.SearchPlaces(ctx, filter, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.SearchModerationPlaces200JSONResponse(s.toModerationPlaceList(page, getLanguage(ctx))), nil
}

func (s *Server) GetModerationPlace(ctx context.Context, request api.GetModerationPlaceRequestObject) (api.GetModerationPlaceResponseObject, error) {
	detail, err := s.Moderation.GetPlace(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetModerationPlace200JSONResponse(s.toModerationPlaceDetail(detail, getLanguage(ctx))), nil
}

func (s *Server) EditPlace(ctx context.Context, request api.EditPlaceRequestObject) (api.EditPlaceResponseObject, error) {
	row, err := s.Moderation.EditPlace(ctx, getUser(ctx), request.ID, toListing(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.EditPlace200JSONResponse(s.toPlace(row)), nil
}

func (s *Server) ApprovePlace(ctx context.Context, request api.ApprovePlaceRequestObject) (api.ApprovePlaceResponseObject, error) {
	row, err := s.Moderation.ApprovePlace(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ApprovePlace200JSONResponse(s.toPlace(row)), nil
}

func (s *Server) RejectPlace(ctx context.Context, request api.RejectPlaceRequestObject) (api.RejectPlaceResponseObject, error) {
	row, err := s.Moderation.RejectPlace(ctx, getUser(ctx), request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.RejectPlace200JSONResponse(s.toPlace(row)), nil
}

func (s *Server) HidePlace(ctx context.Context, request api.HidePlaceRequestObject) (api.HidePlaceResponseObject, error) {
	row, err := s.Moderation.HidePlace(ctx, getUser(ctx), request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.HidePlace200JSONResponse(s.toPlace(row)), nil
}

func (s *Server) RestorePlace(ctx context.Context, request api.RestorePlaceRequestObject) (api.RestorePlaceResponseObject, error) {
	row, err := s.Moderation.RestorePlace(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.RestorePlace200JSONResponse(s.toPlace(row)), nil
}

func (s *Server) toModerationPlaceList(page paging.Page[moderation.PlaceItem], language i18n.Language) api.ModerationPlaceList {
	items := mapItems(page.Items, func(item moderation.PlaceItem) api.ModerationPlace {
		return api.ModerationPlace{
			Place:         s.toPlace(item.Place),
			Neighborhood:  toNeighborhood(*item.Place.Neighborhood, language),
			SubmittedAt:   item.Place.SubmittedAt,
			HasDuplicates: item.HasDuplicates,
		}
	})
	return api.ModerationPlaceList{Items: items, NextCursor: page.NextCursor}
}

func (s *Server) toModerationPlaceDetail(detail moderation.PlaceDetail, language i18n.Language) api.ModerationPlaceDetail {
	result := api.ModerationPlaceDetail{
		Place:      s.toPlaceDetail(detail.Detail, language),
		Duplicates: mapItems(detail.Duplicates, s.toSimilarPlace),
	}
	if detail.Owner != nil {
		result.Owner = new(s.toModerationMember(*detail.Owner))
	}
	return result
}
