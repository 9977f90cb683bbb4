package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/search"
)

func (s *Server) SearchPlaces(ctx context.Context, request api.SearchPlacesRequestObject) (api.SearchPlacesResponseObject, error) {
	params := request.Params
	result, err := s.Search.SearchPlaces(ctx, search.Criteria{
		Origin:        geo.Point{Lat: params.Lat, Lng: params.Lng},
		RadiusMeters:  getOrDefault(params.Radius, 0),
		Text:          getOrDefault(params.Q, ""),
		CategoryID:    category.ID(getOrDefault(params.Category, "")),
		IsOpenNow:     getOrDefault(params.OpenNow, false),
		SortsByRating: isRatingSort(params.Sort),
	}, toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	response := api.SearchPlaces200JSONResponse{
		Items:        mapItems(result.Items, s.toMatchedPlace),
		NextCursor:   result.NextCursor,
		RadiusMeters: result.RadiusMeters,
	}
	if result.CorrectedQuery != "" {
		response.CorrectedQuery = &result.CorrectedQuery
	}
	return response, nil
}

func (s *Server) toMatchedPlace(match search.Match) api.Place {
	result := s.toPlace(match.Place)
	result.DistanceMeters = new(match.DistanceMeters)
	result.MatchedMenuItem = match.MenuItemName
	return result
}

func isRatingSort(sort *api.PlaceSort) bool {
	return getOrDefault(sort, api.PlaceSortDistance) == api.PlaceSortRating
}
