package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/moderation"
)

func (s *Server) SearchMembers(ctx context.Context, request api.SearchMembersRequestObject) (api.SearchMembersResponseObject, error) {
	filter := moderation.MemberFilter{Query: getOrDefault(request.Params.Q, ""), IsSuspended: request.Params.Suspended}
	page, err := s.Moderation.SearchMembers(ctx, filter, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.SearchMembers200JSONResponse{Items: mapItems(page.Items, s.toModerationMember), NextCursor: page.NextCursor}, nil
}

func (s *Server) SuspendMember(ctx context.Context, request api.SuspendMemberRequestObject) (api.SuspendMemberResponseObject, error) {
	member, err := s.Moderation.SuspendMember(ctx, getUser(ctx), request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.SuspendMember200JSONResponse(s.toModerationMember(member)), nil
}

func (s *Server) ReinstateMember(ctx context.Context, request api.ReinstateMemberRequestObject) (api.ReinstateMemberResponseObject, error) {
	member, err := s.Moderation.ReinstateMember(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ReinstateMember200JSONResponse(s.toModerationMember(member)), nil
}
