package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/feed"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
)

func (s *Server) GetFeed(ctx context.Context, request api.GetFeedRequestObject) (api.GetFeedResponseObject, error) {
	params := request.Params
	filter := getOrDefault((*feed.Filter)(params.Filter), feed.FilterAll)
	page, err := s.Feed.GetFeed(ctx, request.ID, filter, getViewer(ctx), toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return api.GetFeed200JSONResponse{Items: mapItems(page.Items, s.toFeedItem), NextCursor: page.NextCursor}, nil
}

func (s *Server) ListPopularPlaces(ctx context.Context, request api.ListPopularPlacesRequestObject) (api.ListPopularPlacesResponseObject, error) {
	origin := geo.Point{Lat: request.Params.Lat, Lng: request.Params.Lng}
	rows, err := s.Feed.ListPopularPlaces(ctx, origin)
	if err != nil {
		return nil, err
	}
	items := mapItems(rows, func(row feed.PopularPlace) api.PopularPlace {
		item := api.PopularPlace{Place: s.toPlace(row.Place), ActivityCount: row.ActivityCount}
		item.DistanceMeters = new(geo.GetDistanceMeters(origin, row.Location))
		return item
	})
	return api.ListPopularPlaces200JSONResponse{Items: items}, nil
}

func (s *Server) toFeedItem(entry model.FeedEntry) api.FeedItem {
	item := api.FeedItem{
		ID:         entry.ID,
		Kind:       api.FeedItemKindCheckin,
		OccurredOn: types.Date{Time: entry.Place.Timezone.GetDate(entry.SortTime)},
		Author:     s.toMember(*entry.User),
		Place:      s.toPlace(*entry.Place),
	}
	if entry.Review != nil {
		item.Kind, item.Review = api.FeedItemKindReview, new(s.toReview(*entry.Review))
	}
	return item
}
