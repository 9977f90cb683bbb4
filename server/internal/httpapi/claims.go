package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
)

func (s *Server) CreateClaim(ctx context.Context, request api.CreateClaimRequestObject) (api.CreateClaimResponseObject, error) {
	row, err := s.Claims.CreateClaim(ctx, getUser(ctx).ID, request.ID, request.Body.Note)
	if err != nil {
		return nil, err
	}
	return api.CreateClaim201JSONResponse(s.toClaim(row)), nil
}

func (s *Server) ListOwnClaims(ctx context.Context, request api.ListOwnClaimsRequestObject) (api.ListOwnClaimsResponseObject, error) {
	page, err := s.Claims.ListOwnClaims(ctx, getUser(ctx).ID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListOwnClaims200JSONResponse{Items: mapItems(page.Items, s.toClaim), NextCursor: page.NextCursor}, nil
}

func (s *Server) ListClaims(ctx context.Context, request api.ListClaimsRequestObject) (api.ListClaimsResponseObject, error) {
	page, err := s.Claims.ListPendingClaims(ctx, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListClaims200JSONResponse{Items: mapItems(page.Items, s.toModerationClaim), NextCursor: page.NextCursor}, nil
}

func (s *Server) ApproveClaim(ctx context.Context, request api.ApproveClaimRequestObject) (api.ApproveClaimResponseObject, error) {
	return api.ApproveClaim204Response{}, s.Claims.ApproveClaim(ctx, getUser(ctx), request.ID)
}

func (s *Server) RejectClaim(ctx context.Context, request api.RejectClaimRequestObject) (api.RejectClaimResponseObject, error) {
	return api.RejectClaim204Response{}, s.Claims.RejectClaim(ctx, getUser(ctx), request.ID, request.Body.Reason)
}

func (s *Server) toClaim(row model.Claim) api.Claim {
	return api.Claim{
		ID:           row.ID,
		Place:        s.toPlace(*row.Place),
		Note:         row.Note,
		Status:       api.DecisionStatus(row.Status),
		StatusReason: row.StatusReason,
		CreatedAt:    row.CreatedAt,
	}
}

func (s *Server) toModerationClaim(row model.Claim) api.ModerationClaim {
	return api.ModerationClaim{Claim: s.toClaim(row), Claimant: s.toModerationMember(*row.User)}
}
