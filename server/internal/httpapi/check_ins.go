package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/checkin"
	"dorobar.app/server/internal/geo"
)

func (s *Server) CreateCheckIn(ctx context.Context, request api.CreateCheckInRequestObject) (api.CreateCheckInResponseObject, error) {
	position := geo.Point{Lat: request.Body.Lat, Lng: request.Body.Lng}
	result, err := s.CheckIns.CreateCheckIn(ctx, getUser(ctx).ID, request.Body.PlaceID, position)
	if err != nil {
		return nil, err
	}
	body := api.CheckInResult{CheckIn: toVisit(result.Visit), PointsAwarded: result.PointsAwarded, VisitCount: result.VisitCount}
	if result.PointsAwarded == 0 {
		return api.CreateCheckIn200JSONResponse(body), nil
	}
	return api.CreateCheckIn201JSONResponse(body), nil
}

func (s *Server) UpdateCheckIn(ctx context.Context, request api.UpdateCheckInRequestObject) (api.UpdateCheckInResponseObject, error) {
	visit, err := s.CheckIns.UpdateCheckIn(ctx, getUser(ctx).ID, request.ID, request.Body.IsShared)
	if err != nil {
		return nil, err
	}
	return api.UpdateCheckIn200JSONResponse(toVisit(visit)), nil
}

func (s *Server) DeleteCheckIn(ctx context.Context, request api.DeleteCheckInRequestObject) (api.DeleteCheckInResponseObject, error) {
	return api.DeleteCheckIn204Response{}, s.CheckIns.DeleteCheckIn(ctx, getUser(ctx).ID, request.ID)
}

func (s *Server) ListDiary(ctx context.Context, request api.ListDiaryRequestObject) (api.ListDiaryResponseObject, error) {
	page, err := s.CheckIns.ListDiary(ctx, getUser(ctx).ID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapItems(page.Items, func(visit checkin.Visit) api.DiaryEntry {
		return api.DiaryEntry{CheckIn: toVisit(visit), Place: s.toPlace(*visit.Place), Rating: visit.Rating}
	})
	return api.ListDiary200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func toVisit(visit checkin.Visit) api.CheckIn {
	return api.CheckIn{
		ID:             visit.ID,
		UserID:         visit.UserID,
		PlaceID:        visit.PlaceID,
		NeighborhoodID: visit.NeighborhoodID,
		VisitedAt:      visit.VisitedAt,
		VisitedOn:      types.Date{Time: visit.VisitedOn},
		IsShared:       visit.IsShared,
		IsShareable:    visit.IsShareable,
	}
}
