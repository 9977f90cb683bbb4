package checkin

import (
	"context"

	"github.com/google/uuid"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/place"
)

var diaryOrder = paging.TimeOrder[model.CheckIn]{
	TimeColumn: "check_ins.visited_at",
	IDColumn:   "check_ins.id",
	GetKey:     func(row model.CheckIn) paging.TimeKey { return paging.TimeKey{Time: row.VisitedAt, ID: row.ID} },
}

// ListDiary returns a member's visits to approved places, newest first, with Place and Rating loaded.
func (s *Service) ListDiary(ctx context.Context, userID uuid.UUID, request paging.Request) (paging.Page[Visit], error) {
	query := s.db.WithContext(ctx).
		Select("check_ins.*, reviews.rating").
		Joins("LEFT JOIN reviews ON (reviews.user_id, reviews.place_id) = (check_ins.user_id, check_ins.place_id) AND reviews.status = 'visible'").
		Scopes(place.PreloadApproved("check_ins.place_id")).
		Where("check_ins.user_id = ?", userID)
	rows, err := diaryOrder.FindPage(query, request)
	page := paging.Page[Visit]{NextCursor: rows.NextCursor}
	for _, row := range rows.Items {
		page.Items = append(page.Items, newVisit(row, *row.Place))
	}
	return page, err
}
