package mapview

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
)

const (
	maxFeatureCount = 300
	// streetZoom is the zoom from which places are clustered only to stay within maxFeatureCount.
	streetZoom = 16
)

// View is the visible part of the map. An empty CategoryID selects every category.
type View struct {
	Bounds     geo.Bounds
	Zoom       float64
	CategoryID category.ID
}

// Feature is a pin when PlaceCount is 1, else a cluster at the centroid of its places.
type Feature struct {
	Location   geo.Point `gorm:"embedded"`
	PlaceCount int
	// PlaceID and CategoryID are set for a pin.
	PlaceID    uuid.UUID
	CategoryID category.ID
}

// ListFeatures returns at most maxFeatureCount features that count each approved place in view once.
// A grid cell on the edge of the view can also count places outside it.
func (s *Service) ListFeatures(ctx context.Context, view View) ([]Feature, error) {
	if err := view.Bounds.Validate(); err != nil {
		return nil, err
	}
	db := s.db.WithContext(ctx)
	if view.Zoom >= streetZoom {
		var pins []Feature
		err := view.selectVisiblePlaces(db).Select("lat, lng, 1 AS place_count, id AS place_id, category_id").
			Limit(maxFeatureCount + 1).Scan(&pins).Error
		if err != nil {
			return nil, fmt.Errorf("list map pins: %w", err)
		}
		if len(pins) <= maxFeatureCount {
			return pins, nil
		}
	}
	return listCellFeatures(db, view)
}

// listCellFeatures returns one feature for each non-empty cell.
func listCellFeatures(db *gorm.DB, view View) ([]Feature, error) {
	// The centroid of a cell with one place is that place's location.
	onlyPlace := view.selectPlaces(db).Select("id, category_id, lat, lng").
		Where("cell.place_count = 1 AND position <@ cube_enlarge(sphere_point(cell.lat, cell.lng), 1, 3)").
		Order("position <-> sphere_point(cell.lat, cell.lng)")
	var features []Feature
	err := db.Raw(`
		SELECT coalesce(pin.lat, cell.lat) AS lat, coalesce(pin.lng, cell.lng) AS lng,
			cell.place_count, pin.id AS place_id, pin.category_id
		FROM (?) AS cell LEFT JOIN LATERAL (? LIMIT 1) AS pin ON true`,
		view.selectCellTotals(db), onlyPlace,
	).Scan(&features).Error
	if err != nil {
		return nil, fmt.Errorf("list map cells: %w", err)
	}
	return features, nil
}

// selectCellTotals selects the place_count and the centroid of each cell. A view
// finer than maxStoredLevel spans a few streets, so its places are grouped directly.
func (v View) selectCellTotals(db *gorm.DB) *gorm.DB {
	cells := selectCells(v.Bounds, v.Zoom)
	if cells.level > maxStoredLevel {
		return v.selectVisiblePlaces(db).Select("count(*) AS place_count, avg(lat) AS lat, avg(lng) AS lng").
			Group(fmt.Sprintf("get_cell_index(lng, %[1]d), get_cell_index(lat, %[1]d)", cells.level))
	}
	// Listing each x makes the range of y an index boundary.
	return v.filterByCategory(db.Table("map_cells")).
		Select(`sum(place_count) AS place_count,
			(sum(lat_sum) / sum(place_count))::float8 AS lat, (sum(lng_sum) / sum(place_count))::float8 AS lng`).
		Where("level = ? AND x = ANY (ARRAY(SELECT generate_series(?::integer, ?::integer))) AND y BETWEEN ? AND ?",
			cells.level, cells.minX, cells.maxX, cells.minY, cells.maxY).
		Group("x, y")
}

func (v View) selectVisiblePlaces(db *gorm.DB) *gorm.DB {
	return v.selectPlaces(db).Where("is_in_bounds(position, lat, lng, @West, @South, @East, @North)", v.Bounds)
}

// selectPlaces keeps the status a literal, since a generic plan cannot match a parameter to a partial index.
func (v View) selectPlaces(db *gorm.DB) *gorm.DB {
	return v.filterByCategory(db.Table("places").Where("status = 'approved'"))
}

func (v View) filterByCategory(query *gorm.DB) *gorm.DB {
	if v.CategoryID == "" {
		return query
	}
	return query.Where("category_id = ?", v.CategoryID)
}
