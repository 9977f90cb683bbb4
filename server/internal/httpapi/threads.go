package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
)

func (s *Server) ListThreads(ctx context.Context, request api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	params := request.Params
	page, err := s.Messaging.ListThreads(ctx, getUser(ctx).ID, params.PlaceID, toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListThreads200JSONResponse{Items: mapItems(page.Items, s.toThread), NextCursor: page.NextCursor}, nil
}

func (s *Server) OpenThread(ctx context.Context, request api.OpenThreadRequestObject) (api.OpenThreadResponseObject, error) {
	view, isCreated, err := s.Messaging.OpenThread(ctx, getUser(ctx).ID, request.Body.PlaceID)
	if err != nil {
		return nil, err
	}
	if isCreated {
		return api.OpenThread201JSONResponse(s.toThread(view)), nil
	}
	return api.OpenThread200JSONResponse(s.toThread(view)), nil
}

func (s *Server) GetThread(ctx context.Context, request api.GetThreadRequestObject) (api.GetThreadResponseObject, error) {
	view, err := s.Messaging.GetThread(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetThread200JSONResponse(s.toThread(view)), nil
}

func (s *Server) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	viewerID := getUser(ctx).ID
	page, err := s.Messaging.ListMessages(ctx, viewerID, request.ID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapItems(page.Items, func(row model.Message) api.Message { return toMessage(row, viewerID) })
	return api.ListMessages200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	senderID := getUser(ctx).ID
	message, err := s.Messaging.SendMessage(ctx, senderID, request.ID, request.Body.Body)
	if err != nil {
		return nil, err
	}
	return api.SendMessage201JSONResponse(toMessage(message, senderID)), nil
}

func (s *Server) MarkThreadRead(ctx context.Context, request api.MarkThreadReadRequestObject) (api.MarkThreadReadResponseObject, error) {
	return api.MarkThreadRead204Response{}, s.Messaging.MarkThreadRead(ctx, getUser(ctx).ID, request.ID)
}

func (s *Server) GetUnreadSummary(ctx context.Context, _ api.GetUnreadSummaryRequestObject) (api.GetUnreadSummaryResponseObject, error) {
	messageCount, err := s.Messaging.CountUnreadMessages(ctx, getUser(ctx).ID)
	return api.GetUnreadSummary200JSONResponse{MessageCount: messageCount}, err
}
