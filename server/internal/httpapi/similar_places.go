package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/similarity"
)

func (s *Server) ListSimilarPlaces(ctx context.Context, request api.ListSimilarPlacesRequestObject) (api.ListSimilarPlacesResponseObject, error) {
	matches, err := s.Businesses.ListSimilarPlaces(ctx, request.Params.Name, geo.Point{Lat: request.Params.Lat, Lng: request.Params.Lng})
	if err != nil {
		return nil, err
	}
	return api.ListSimilarPlaces200JSONResponse{Items: mapItems(matches, s.toSimilarPlace)}, nil
}

func (s *Server) toSimilarPlace(match similarity.Match) api.Place {
	result := s.toPlace(match.Place)
	result.DistanceMeters = &match.DistanceMeters
	return result
}
