package httpapi

import (
	"context"

	"dorobar.app/server/api"
)

func (s *Server) ListBlocks(ctx context.Context, request api.ListBlocksRequestObject) (api.ListBlocksResponseObject, error) {
	page, err := s.Blocks.ListBlocks(ctx, getUser(ctx).ID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListBlocks200JSONResponse{Items: mapItems(page.Items, toBlock), NextCursor: page.NextCursor}, nil
}

func (s *Server) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	return api.BlockUser204Response{}, s.Blocks.BlockUser(ctx, getUser(ctx).ID, request.ID, request.Params.PlaceID)
}

func (s *Server) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	return api.UnblockUser204Response{}, s.Blocks.UnblockUser(ctx, getUser(ctx).ID, request.ID)
}

func (s *Server) BlockThread(ctx context.Context, request api.BlockThreadRequestObject) (api.BlockThreadResponseObject, error) {
	return api.BlockThread204Response{}, s.Messaging.BlockThread(ctx, getUser(ctx).ID, request.ID)
}

func (s *Server) UnblockThread(ctx context.Context, request api.UnblockThreadRequestObject) (api.UnblockThreadResponseObject, error) {
	return api.UnblockThread204Response{}, s.Messaging.UnblockThread(ctx, getUser(ctx).ID, request.ID)
}
