package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/mapview"
	"dorobar.app/server/internal/search"
)

func (s *Server) GetMapPins(ctx context.Context, request api.GetMapPinsRequestObject) (api.GetMapPinsResponseObject, error) {
	params := request.Params
	features, err := s.Map.ListFeatures(ctx, mapview.View{
		Bounds:     geo.Bounds{West: params.West, South: params.South, East: params.East, North: params.North},
		Zoom:       params.Zoom,
		CategoryID: category.ID(getOrDefault(params.Category, "")),
	})
	if err != nil {
		return nil, err
	}
	response := api.GetMapPins200JSONResponse{Pins: []api.MapPin{}, Clusters: []api.MapCluster{}}
	for _, feature := range features {
		lat, lng := feature.Location.Lat, feature.Location.Lng
		if feature.PlaceCount == 1 {
			pin := api.MapPin{ID: feature.PlaceID, CategoryID: api.CategoryID(feature.CategoryID), Lat: lat, Lng: lng}
			response.Pins = append(response.Pins, pin)
		} else {
			response.Clusters = append(response.Clusters, api.MapCluster{Lat: lat, Lng: lng, PlaceCount: feature.PlaceCount})
		}
	}
	return response, nil
}

func (s *Server) ListMapPlaces(ctx context.Context, request api.ListMapPlacesRequestObject) (api.ListMapPlacesResponseObject, error) {
	params := request.Params
	result, err := s.Search.SearchPlaces(ctx, search.Criteria{
		Origin:        geo.Point{Lat: params.Lat, Lng: params.Lng},
		Bounds:        &geo.Bounds{West: params.West, South: params.South, East: params.East, North: params.North},
		CategoryID:    category.ID(getOrDefault(params.Category, "")),
		SortsByRating: isRatingSort(params.Sort),
	}, toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListMapPlaces200JSONResponse{Items: mapItems(result.Items, s.toMatchedPlace), NextCursor: result.NextCursor}, nil
}
