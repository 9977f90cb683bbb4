package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/review"
)

func (s *Server) ListPlaceReviews(ctx context.Context, request api.ListPlaceReviewsRequestObject) (api.ListPlaceReviewsResponseObject, error) {
	params := request.Params
	filter := review.Filter(getOrDefault(params.Filter, api.ReviewFilterNewest))
	page, err := s.Reviews.ListPlaceReviews(ctx, request.ID, getViewer(ctx), filter, toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListPlaceReviews200JSONResponse{Items: mapItems(page.Items, s.toReview), NextCursor: page.NextCursor}, nil
}

func (s *Server) ListOwnReviews(ctx context.Context, request api.ListOwnReviewsRequestObject) (api.ListOwnReviewsResponseObject, error) {
	page, err := s.Reviews.ListOwnReviews(ctx, getUser(ctx).ID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListOwnReviews200JSONResponse{Items: mapItems(page.Items, s.toReviewDetail), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetReview(ctx context.Context, request api.GetReviewRequestObject) (api.GetReviewResponseObject, error) {
	row, err := s.Reviews.GetReview(ctx, request.ID, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetReview200JSONResponse(s.toReviewDetail(row)), nil
}

func (s *Server) CreateReview(ctx context.Context, request api.CreateReviewRequestObject) (api.CreateReviewResponseObject, error) {
	row, err := s.Reviews.CreateReview(ctx, getUser(ctx).ID, request.Body.PlaceID, review.Input(request.Body.ReviewInput))
	if err != nil {
		return nil, err
	}
	return api.CreateReview201JSONResponse(s.toReview(row)), nil
}

func (s *Server) UpdateReview(ctx context.Context, request api.UpdateReviewRequestObject) (api.UpdateReviewResponseObject, error) {
	row, err := s.Reviews.UpdateReview(ctx, getUser(ctx).ID, request.ID, review.Input(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateReview200JSONResponse(s.toReview(row)), nil
}

func (s *Server) DeleteReview(ctx context.Context, request api.DeleteReviewRequestObject) (api.DeleteReviewResponseObject, error) {
	return api.DeleteReview204Response{}, s.Reviews.DeleteReview(ctx, getUser(ctx).ID, request.ID)
}

func (s *Server) ReplyToReview(ctx context.Context, request api.ReplyToReviewRequestObject) (api.ReplyToReviewResponseObject, error) {
	row, err := s.Reviews.ReplyToReview(ctx, getUser(ctx).ID, request.ID, request.Body.Text)
	if err != nil {
		return nil, err
	}
	return api.ReplyToReview200JSONResponse(s.toReview(row)), nil
}

func (s *Server) DeleteReply(ctx context.Context, request api.DeleteReplyRequestObject) (api.DeleteReplyResponseObject, error) {
	return api.DeleteReply204Response{}, s.Reviews.DeleteReply(ctx, getUser(ctx).ID, request.ID)
}
