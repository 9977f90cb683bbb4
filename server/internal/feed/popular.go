package feed

import (
	"context"
	"time"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/user"
)

const (
	popularRadiusMeters  = 3000.0
	popularPeriod        = 7 * 24 * time.Hour
	maxPopularPlaceCount = 10
	popularOrder         = "activity_count DESC, chord_meters, place_id"
)

// PopularPlace is a place with the number of its feed entries in popularPeriod.
type PopularPlace struct {
	model.Place
	ActivityCount int
}

// ListPopularPlaces returns the most active approved places near origin. Ties go to the nearer place.
func (s *Service) ListPopularPlaces(ctx context.Context, origin geo.Point) ([]PopularPlace, error) {
	db := s.db.WithContext(ctx)
	activity := db.Model(&model.FeedEntry{}).
		Select("place_id, count(*) AS activity_count, min(position <-> origin) AS chord_meters").
		Joins("CROSS JOIN sphere_point(?, ?) AS origin", origin.Lat, origin.Lng).
		Where("sort_time > ?", s.clock.Now().Add(-popularPeriod)).
		Where("position <@ cube_enlarge(origin, ?, 3) AND position <-> origin <= ?", popularRadiusMeters, popularRadiusMeters).
		Scopes(user.ExcludeSuspended("user_id")).
		Group("place_id").
		Order(popularOrder) // Sorted before the join, which then stops at the limit.
	var rows []PopularPlace
	err := db.Raw(`
		SELECT places.*, activity_count
		FROM (?) AS activity JOIN places ON places.id = place_id AND status = 'approved'
		ORDER BY `+popularOrder+`
		LIMIT ?`, activity, maxPopularPlaceCount).Find(&rows).Error
	return rows, err
}
