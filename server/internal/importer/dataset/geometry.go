package dataset

import (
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

func getCentroid(geometry orb.Geometry) geo.Point {
	centroid, _ := planar.CentroidArea(geometry)
	rounded := orb.Round(centroid, coordinateUnitsPerDegree).(orb.Point)
	return geo.Point{Lat: rounded.Lat(), Lng: rounded.Lon()}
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
