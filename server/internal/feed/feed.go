package feed

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/review"
	"dorobar.app/server/internal/user"
)

// Filter selects whose activity a neighborhood's feed holds.
type Filter string

// Filters.
const (
	FilterAll       Filter = "all"
	FilterPlaces    Filter = "places"
	FilterResidents Filter = "residents"
)

// filterQueries select the entries of each filter. FilterAll is a disjoint union rather than
// an OR, so that PostgreSQL merges two ordered index scans and stops at the limit.
var filterQueries = map[Filter]string{
	FilterPlaces:    "SELECT * FROM feed_entries WHERE place_neighborhood_id = @id",
	FilterResidents: "SELECT * FROM feed_entries WHERE home_neighborhood_id = @id",
	FilterAll: `
		SELECT * FROM (
			SELECT *, place_neighborhood_id AS feed_id, false AS is_duplicate FROM feed_entries
			UNION ALL
			SELECT *, home_neighborhood_id, home_neighborhood_id = place_neighborhood_id FROM feed_entries
		) AS both_filters WHERE NOT is_duplicate AND feed_id = @id`,
}

var feedOrder = paging.TimeOrder[model.FeedEntry]{
	TimeColumn: "sort_time",
	IDColumn:   "id",
	GetKey:     func(entry model.FeedEntry) paging.TimeKey { return paging.TimeKey{Time: entry.SortTime, ID: entry.ID} },
}

// GetFeed returns a neighborhood's activity for viewer, which is nil for a visitor. Dates are newest first.
// Within a date, reviews precede check-ins, which are in the order of their random IDs.
func (s *Service) GetFeed(
	ctx context.Context, neighborhoodID uuid.UUID, filter Filter, viewer *model.User, request paging.Request,
) (paging.Page[model.FeedEntry], error) {
	return database.ReadSnapshot(s.db.WithContext(ctx), func(tx *gorm.DB) (paging.Page[model.FeedEntry], error) {
		if err := tx.Select("id").Take(&model.Neighborhood{}, "id = ?", neighborhoodID).Error; err != nil {
			return paging.Page[model.FeedEntry]{}, err
		}
		query := tx.Table("(?) AS entries", tx.Raw(filterQueries[filter], sql.Named("id", neighborhoodID))).
			Scopes(place.PreloadApproved("entries.place_id"), user.ExcludeBlocked(viewer, "user_id"), user.ExcludeSuspended("user_id")).
			Preload("User").
			Preload("Review", review.PreloadContent)
		return feedOrder.FindPage(query, request)
	})
}
