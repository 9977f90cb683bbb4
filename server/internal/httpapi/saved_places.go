package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
)

func (s *Server) ListSavedPlaces(ctx context.Context, request api.ListSavedPlacesRequestObject) (api.ListSavedPlacesResponseObject, error) {
	page, err := s.Places.ListSavedPlaces(ctx, getUser(ctx).ID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapItems(page.Items, func(row model.SavedPlace) api.Place { return s.toPlace(*row.Place) })
	return api.ListSavedPlaces200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) SavePlace(ctx context.Context, request api.SavePlaceRequestObject) (api.SavePlaceResponseObject, error) {
	return api.SavePlace204Response{}, s.Places.SavePlace(ctx, getUser(ctx).ID, request.ID)
}

func (s *Server) UnsavePlace(ctx context.Context, request api.UnsavePlaceRequestObject) (api.UnsavePlaceResponseObject, error) {
	return api.UnsavePlace204Response{}, s.Places.UnsavePlace(ctx, getUser(ctx).ID, request.ID)
}
