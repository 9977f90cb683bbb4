package feed

import (
	"context"
	"time"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
)

const (
	popularRadiusMeters  = 3000.0
	popularPeriod        = 7 * 24 * time.Hour
	maxPopularPlaceCount = 10
)

// PopularPlace is a place with the number of its feed entries in popularPeriod.
type PopularPlace struct {
	model.Place
	ActivityCount int
}

// ListPopularPlaces returns the most active approved places near origin. Ties go to the nearer place.
func (s *Service) ListPopularPlaces(ctx context.Context, origin geo.Point) ([]PopularPlace, error) {
	var rows []PopularPlace
	err := s.db.WithContext(ctx).Raw(`
		SELECT places.*, activity_count
		FROM (
			SELECT place_id, count(*) AS activity_count
			FROM feed_entries, sphere_point(@lat, @lng) AS origin
			WHERE sort_time > @since AND position <@ cube_enlarge(origin, @radius, 3) AND position <-> origin <= @radius
			GROUP BY place_id
		) AS activity
		JOIN places ON places.id = place_id AND status = 'approved'
		ORDER BY activity_count DESC, position <-> sphere_point(@lat, @lng), places.id
		LIMIT @limit`,
		map[string]any{
			"lat": origin.Lat, "lng": origin.Lng, "radius": popularRadiusMeters,
			"since": s.clock.Now().Add(-popularPeriod), "limit": maxPopularPlaceCount,
		}).Find(&rows).Error
	return rows, err
}
