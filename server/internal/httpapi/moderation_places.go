package httpapi

import (
	"context"

	"dorobar.app/server/api"
)

func (s *Server) EditPlace(ctx context.Context, request api.EditPlaceRequestObject) (api.EditPlaceResponseObject, error) {
	row, err := s.Moderation.EditPlace(ctx, getUser(ctx), request.ID, toListing(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.EditPlace200JSONResponse(s.toPlace(row)), nil
}

func (s *Server) ApprovePlace(ctx context.Context, request api.ApprovePlaceRequestObject) (api.ApprovePlaceResponseObject, error) {
	row, err := s.Moderation.ApprovePlace(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ApprovePlace200JSONResponse(s.toPlace(row)), nil
}

func (s *Server) RejectPlace(ctx context.Context, request api.RejectPlaceRequestObject) (api.RejectPlaceResponseObject, error) {
	row, err := s.Moderation.RejectPlace(ctx, getUser(ctx), request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.RejectPlace200JSONResponse(s.toPlace(row)), nil
}

func (s *Server) HidePlace(ctx context.Context, request api.HidePlaceRequestObject) (api.HidePlaceResponseObject, error) {
	row, err := s.Moderation.HidePlace(ctx, getUser(ctx), request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.HidePlace200JSONResponse(s.toPlace(row)), nil
}

func (s *Server) RestorePlace(ctx context.Context, request api.RestorePlaceRequestObject) (api.RestorePlaceResponseObject, error) {
	row, err := s.Moderation.RestorePlace(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.RestorePlace200JSONResponse(s.toPlace(row)), nil
}
