package httpapi

import (
	"context"
	"errors"

	"github.com/paulmach/orb"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/neighborhood"
)

func (s *Server) ListNeighborhoods(ctx context.Context, request api.ListNeighborhoodsRequestObject) (api.ListNeighborhoodsResponseObject, error) {
	params, language := request.Params, getLanguage(ctx)
	page, err := s.Neighborhoods.List(ctx, getOrDefault(params.Q, ""), language, toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapItems(page.Items, func(row model.Neighborhood) api.Neighborhood { return toNeighborhood(row, language) })
	return api.ListNeighborhoods200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) GetNeighborhood(ctx context.Context, request api.GetNeighborhoodRequestObject) (api.GetNeighborhoodResponseObject, error) {
	row, err := s.Neighborhoods.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	response := api.GetNeighborhood200JSONResponse{Neighborhood: toNeighborhood(row, getLanguage(ctx))}
	if len(row.Boundary) > 0 {
		response.Boundary = &api.Boundary{Type: row.Boundary.GeoJSONType(), Coordinates: mapItems(row.Boundary, toPolygonCoordinates)}
	}
	return response, nil
}

func (s *Server) GetCoverage(ctx context.Context, request api.GetCoverageRequestObject) (api.GetCoverageResponseObject, error) {
	row, err := s.Neighborhoods.GetByLocation(ctx, geo.Point{Lat: request.Params.Lat, Lng: request.Params.Lng})
	if errors.Is(err, neighborhood.ErrOutsideCoveredArea) {
		return api.GetCoverage200JSONResponse{}, nil
	}
	if err != nil {
		return nil, err
	}
	return api.GetCoverage200JSONResponse{Neighborhood: new(toNeighborhood(row, getLanguage(ctx)))}, nil
}

func toPolygonCoordinates(polygon orb.Polygon) [][][]float64 {
	return mapItems(polygon, func(ring orb.Ring) [][]float64 {
		return mapItems(ring, func(point orb.Point) []float64 { return point[:] })
	})
}
