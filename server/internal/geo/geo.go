// Package geo computes distances on the sphere.
package geo

import (
	"math"
)

// EarthRadiusMeters is the mean radius. The SQL function sphere_point uses the same value.
const EarthRadiusMeters = 6_371_008.8

// Point is a WGS 84 position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// Bounds is a bounding box in degrees.
type Bounds struct {
	West  float64
	South float64
	East  float64
	North float64
}

// GetDistanceMeters returns the haversine distance between two points.
func GetDistanceMeters(from, to Point) float64 {
	latSine := math.Sin(toRadians(to.Lat-from.Lat) / 2)
	lngSine := math.Sin(toRadians(to.Lng-from.Lng) / 2)
	haversine := latSine*latSine + math.Cos(toRadians(from.Lat))*math.Cos(toRadians(to.Lat))*lngSine*lngSine
	return 2 * EarthRadiusMeters * math.Asin(math.Sqrt(min(haversine, 1)))
}

func toRadians(degrees float64) float64 {
	return degrees * math.Pi / 180
}
