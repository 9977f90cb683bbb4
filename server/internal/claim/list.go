package claim

import (
	"context"

	"github.com/google/uuid"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
)

var (
	newestFirst = paging.TimeOrder[model.Claim]{TimeColumn: "created_at", IDColumn: "id", GetKey: getSortKey}
	oldestFirst = paging.TimeOrder[model.Claim]{TimeColumn: "created_at", IDColumn: "id", GetKey: getSortKey, IsOldestFirst: true}
)

// ListOwnClaims returns the latest claim of userID to each approved place, with that Place,
// newest first. Approved claims are omitted, because their places are the user's businesses.
func (s *Service) ListOwnClaims(ctx context.Context, userID uuid.UUID, request paging.Request) (paging.Page[model.Claim], error) {
	query := s.db.WithContext(ctx).Preload("Place").
		Where("user_id = ? AND status <> 'approved'", userID).
		Where("EXISTS (SELECT FROM places WHERE places.id = claims.place_id AND places.status = 'approved')").
		Where(`NOT EXISTS (
			SELECT FROM claims AS later
			WHERE later.user_id = claims.user_id AND later.place_id = claims.place_id AND later.created_at > claims.created_at
		)`)
	return newestFirst.FindPage(query, request)
}

// ListPendingClaims returns the moderators' queue, oldest first, with each Place and User.
func (s *Service) ListPendingClaims(ctx context.Context, request paging.Request) (paging.Page[model.Claim], error) {
	return oldestFirst.FindPageInSnapshot(s.db.WithContext(ctx).Preload("Place").Preload("User").Where("status = 'pending'"), request)
}

func getSortKey(claim model.Claim) paging.TimeKey {
	return paging.TimeKey{Time: claim.CreatedAt, ID: claim.ID}
}
