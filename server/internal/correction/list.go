package correction

import (
	"context"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
)

var oldestFirst = paging.TimeOrder[model.Correction]{
	TimeColumn:    "created_at",
	IDColumn:      "id",
	IsOldestFirst: true,
	GetKey:        func(row model.Correction) paging.TimeKey { return paging.TimeKey{Time: row.CreatedAt, ID: row.ID} },
}

// ListPendingCorrections returns the moderators' queue, oldest first, with each Place and User.
func (s *Service) ListPendingCorrections(ctx context.Context, request paging.Request) (paging.Page[model.Correction], error) {
	return oldestFirst.FindPageInSnapshot(s.db.WithContext(ctx).Preload("Place").Preload("User").Where("status = 'pending'"), request)
}
