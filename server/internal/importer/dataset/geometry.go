package dataset

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"dorobar.app/server/internal/geo"
)

const (
	maxLatDegrees = 90
	maxLngDegrees = 180
	// coordinateUnitsPerDegree is OpenStreetMap's precision, about 1 cm.
	coordinateUnitsPerDegree = 10_000_000
)

var wgs84Bound = orb.Bound{Min: orb.Point{-maxLngDegrees, -maxLatDegrees}, Max: orb.Point{maxLngDegrees, maxLatDegrees}}

func toOrbPoint(location geo.Point) orb.Point {
	return orb.Point{location.Lng, location.Lat}
}

// getCenter returns the centroid of geometry, moved inside a concave area that does not contain it.
func getCenter(geometry orb.Geometry) geo.Point {
	center, _ := planar.CentroidArea(geometry)
	if area := toMultiPolygon(geometry); area != nil && !planar.MultiPolygonContains(area, center) {
		center = findInteriorPoint(area, center)
	}
	rounded := orb.Round(center, coordinateUnitsPerDegree).(orb.Point)
	return geo.Point{Lat: rounded.Lat(), Lng: rounded.Lon()}
}

// findInteriorPoint returns the grid point inside area that is nearest to target, or else target.
func findInteriorPoint(area orb.MultiPolygon, target orb.Point) orb.Point {
	const cellsPerSide = 16
	bound := area.Bound()
	nearest, nearestDistance := target, math.Inf(1)
	for column := range cellsPerSide {
		for row := range cellsPerSide {
			point := orb.Point{
				bound.Left() + (bound.Right()-bound.Left())*(float64(column)+0.5)/cellsPerSide,
				bound.Bottom() + (bound.Top()-bound.Bottom())*(float64(row)+0.5)/cellsPerSide,
			}
			if distance := planar.Distance(point, target); distance < nearestDistance && planar.MultiPolygonContains(area, point) {
				nearest, nearestDistance = point, distance
			}
		}
	}
	return nearest
}

// toMultiPolygon returns nil when geometry is not an area.
func toMultiPolygon(geometry orb.Geometry) orb.MultiPolygon {
	switch area := geometry.(type) {
	case orb.Polygon:
		return orb.MultiPolygon{area}
	case orb.MultiPolygon:
		return area
	default:
		return nil
	}
}
