package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/category"
)

func (s *Server) ListCategories(ctx context.Context, _ api.ListCategoriesRequestObject) (api.ListCategoriesResponseObject, error) {
	language := getLanguage(ctx)
	items := mapItems(category.All, func(id category.ID) api.Category {
		return api.Category{ID: api.CategoryID(id), Name: id.GetName(language), IsFood: id.IsFood()}
	})
	return api.ListCategories200JSONResponse{Items: items}, nil
}

func (s *Server) GetPlace(ctx context.Context, request api.GetPlaceRequestObject) (api.GetPlaceResponseObject, error) {
	detail, err := s.Places.GetDetail(ctx, request.ID, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetPlace200JSONResponse(s.toPlaceDetail(detail, getLanguage(ctx))), nil
}
