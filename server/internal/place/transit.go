package place

import (
	"cmp"
	"slices"
	"strings"

	"gorm.io/gorm"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/textnorm"
)

// NearbyStop is a transit stop with its distance from a place.
type NearbyStop struct {
	model.TransitStop
	DistanceMeters float64
}

type stopRule struct {
	kind         model.TransitKind
	radiusMeters float64
	maxCount     int
}

var stopRules = []stopRule{
	{kind: model.TransitBus, radiusMeters: 1000, maxCount: 3},
	{kind: model.TransitMetro, radiusMeters: 2000, maxCount: 2},
}

// listNearbyStops returns the stops that stopRules select, nearest first.
func listNearbyStops(db *gorm.DB, location geo.Point) ([]NearbyStop, error) {
	var stops []NearbyStop
	for _, rule := range stopRules {
		var candidates []model.TransitStop
		err := db.Raw(`
			SELECT id, kind, name, name_en, lat, lng
			FROM transit_stops, sphere_point(?, ?) AS origin
			WHERE kind = ? AND position <@ cube_enlarge(origin, ?, 3)
			ORDER BY position <-> origin, id`,
			location.Lat, location.Lng, rule.kind, rule.radiusMeters).Find(&candidates).Error
		if err != nil {
			return nil, err
		}
		stops = append(stops, rule.selectStops(candidates, location)...)
	}
	slices.SortStableFunc(stops, func(a, b NearbyStop) int { return cmp.Compare(a.DistanceMeters, b.DistanceMeters) })
	return stops, nil
}

// selectStops keeps the nearest stop of each name from candidates, which are sorted by distance.
func (r stopRule) selectStops(candidates []model.TransitStop, location geo.Point) []NearbyStop {
	var stops []NearbyStop
	seenNames := map[string]bool{}
	for _, candidate := range candidates {
		distanceMeters := geo.GetDistanceMeters(location, candidate.Location)
		if distanceMeters > r.radiusMeters || len(stops) == r.maxCount {
			break
		}
		if name := strings.Join(textnorm.SplitWords(candidate.Name), ""); !seenNames[name] {
			seenNames[name] = true
			stops = append(stops, NearbyStop{TransitStop: candidate, DistanceMeters: distanceMeters})
		}
	}
	return stops
}
