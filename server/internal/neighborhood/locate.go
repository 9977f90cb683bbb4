package neighborhood

import (
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
)

const maxCenterDistanceMeters = 3000

// ErrOutsideCoveredArea reports a location that belongs to no neighborhood.
var ErrOutsideCoveredArea = apperror.New(apperror.KindRuleViolation, "outside_covered_area")

// FindByLocation returns the neighborhood of location with its city, or ErrOutsideCoveredArea.
func FindByLocation(tx *gorm.DB, location geo.Point) (model.Neighborhood, error) {
	var candidates []model.Neighborhood
	err := tx.Joins("City").Where(`neighborhoods.id IN (
		(SELECT id FROM neighborhoods WHERE west <= @Lng AND east >= @Lng AND south <= @Lat AND north >= @Lat)
		UNION ALL
		(SELECT id FROM neighborhoods ORDER BY position <-> sphere_point(@Lat, @Lng) LIMIT 1)
	)`, location).Find(&candidates).Error
	if err != nil {
		return model.Neighborhood{}, fmt.Errorf("find neighborhood candidates: %w", err)
	}
	return SelectByLocation(candidates, location)
}

// SelectByLocation returns the candidate whose boundary contains location, else the one with the
// nearest center within maxCenterDistanceMeters, else ErrOutsideCoveredArea.
// Among overlapping boundaries, the nearest center wins.
func SelectByLocation(candidates []model.Neighborhood, location geo.Point) (model.Neighborhood, error) {
	var containing []model.Neighborhood
	for index := range candidates {
		if containsLocation(&candidates[index], location) {
			containing = append(containing, candidates[index])
		}
	}
	if len(containing) > 0 {
		return selectNearest(containing, location, geo.EarthRadiusMeters)
	}
	return selectNearest(candidates, location, maxCenterDistanceMeters)
}

func containsLocation(candidate *model.Neighborhood, location geo.Point) bool {
	return candidate.Bounds.Contains(location) &&
		planar.MultiPolygonContains(candidate.Boundary, orb.Point{location.Lng, location.Lat})
}

func selectNearest(candidates []model.Neighborhood, location geo.Point, maxDistanceMeters float64) (model.Neighborhood, error) {
	nearestIndex := -1
	for index := range candidates {
		if distanceMeters := geo.GetDistanceMeters(location, candidates[index].Center); distanceMeters <= maxDistanceMeters {
			nearestIndex, maxDistanceMeters = index, distanceMeters
		}
	}
	if nearestIndex < 0 {
		return model.Neighborhood{}, ErrOutsideCoveredArea
	}
	return candidates[nearestIndex], nil
}
