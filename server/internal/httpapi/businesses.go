package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/business"
	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/place"
)

func (s *Server) ListOwnBusinesses(ctx context.Context, request api.ListOwnBusinessesRequestObject) (api.ListOwnBusinessesResponseObject, error) {
	page, err := s.Businesses.ListOwnBusinesses(ctx, getUser(ctx).ID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListOwnBusinesses200JSONResponse{Items: mapItems(page.Items, s.toPlace), NextCursor: page.NextCursor}, nil
}

func (s *Server) RegisterBusiness(ctx context.Context, request api.RegisterBusinessRequestObject) (api.RegisterBusinessResponseObject, error) {
	detail, err := s.Businesses.RegisterBusiness(ctx, getUser(ctx), toListing(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.RegisterBusiness201JSONResponse(s.toPlaceDetail(detail, getLanguage(ctx))), nil
}

func (s *Server) UpdateBusiness(ctx context.Context, request api.UpdateBusinessRequestObject) (api.UpdateBusinessResponseObject, error) {
	detail, err := s.Businesses.UpdateBusiness(ctx, getUser(ctx), request.ID, toListing(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateBusiness200JSONResponse(s.toPlaceDetail(detail, getLanguage(ctx))), nil
}

func (s *Server) ReplaceMenu(ctx context.Context, request api.ReplaceMenuRequestObject) (api.ReplaceMenuResponseObject, error) {
	detail, err := s.Businesses.ReplaceMenu(ctx, getUser(ctx), request.ID, mapItems(request.Body.MenuItems, toMenuItemInput))
	if err != nil {
		return nil, err
	}
	return api.ReplaceMenu200JSONResponse(s.toPlaceDetail(detail, getLanguage(ctx))), nil
}

func (s *Server) SetClosure(ctx context.Context, request api.SetClosureRequestObject) (api.SetClosureResponseObject, error) {
	detail, err := s.Businesses.SetClosure(ctx, getUser(ctx), request.ID, request.Body.ReopensOn.Time)
	if err != nil {
		return nil, err
	}
	return api.SetClosure200JSONResponse(s.toPlaceDetail(detail, getLanguage(ctx))), nil
}

func (s *Server) DeleteClosure(ctx context.Context, request api.DeleteClosureRequestObject) (api.DeleteClosureResponseObject, error) {
	detail, err := s.Businesses.DeleteClosure(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.DeleteClosure200JSONResponse(s.toPlaceDetail(detail, getLanguage(ctx))), nil
}

func (s *Server) GetBusinessStats(ctx context.Context, request api.GetBusinessStatsRequestObject) (api.GetBusinessStatsResponseObject, error) {
	stats, err := s.Businesses.GetStats(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetBusinessStats200JSONResponse{
		CheckInCount:          stats.CheckInCount,
		PreviousCheckInCount:  stats.PreviousCheckInCount,
		ReviewCount:           stats.ReviewCount,
		RatingAvg:             stats.RatingAvg,
		SaveCount:             stats.SaveCount,
		UnansweredReviewCount: stats.UnansweredReviewCount,
		UnreadMessageCount:    stats.UnreadMessageCount,
		Days:                  mapItems(stats.Days, toDailyActivity),
	}, nil
}

func toDailyActivity(day business.DailyActivity) api.DailyActivity {
	return api.DailyActivity{Date: types.Date{Time: day.Date}, CheckInCount: day.CheckInCount}
}

func toListing(input api.BusinessInput) place.Listing {
	listing := place.Listing{
		Name:       input.Name,
		NameEn:     getOrDefault(input.NameEn, ""),
		CategoryID: category.ID(input.CategoryID),
		Location:   geo.Point{Lat: input.Lat, Lng: input.Lng},
		Address:    input.Address,
		Phone:      getOrDefault(input.Phone, ""),
		Hours:      mapItems(input.Hours, toInterval),
	}
	if input.MenuItems != nil {
		listing.MenuItems = mapItems(*input.MenuItems, toMenuItemInput)
	}
	return listing
}

func toInterval(input api.OpeningHours) hours.Interval {
	return hours.Interval{Weekday: input.Weekday, Opens: input.Opens, Closes: input.Closes, Closed: input.Closed}
}

func toMenuItemInput(input api.MenuItemInput) place.MenuItemInput {
	return place.MenuItemInput{Name: input.Name, Price: input.Price, Description: getOrDefault(input.Description, "")}
}
