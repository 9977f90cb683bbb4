// Package geo computes distances on the sphere.
package geo

import (
	"fmt"
	"math"
)

// EarthRadiusMeters is the mean radius. The SQL function sphere_point uses the same value.
const EarthRadiusMeters = 6_371_008.8

// Point is a WGS 84 position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// GetDistanceMeters returns the haversine distance between two points.
func GetDistanceMeters(from, to Point) float64 {
	latSine := math.Sin(toRadians(to.Lat-from.Lat) / 2)
	lngSine := math.Sin(toRadians(to.Lng-from.Lng) / 2)
	haversine := latSine*latSine + math.Cos(toRadians(from.Lat))*math.Cos(toRadians(to.Lat))*lngSine*lngSine
	return 2 * EarthRadiusMeters * math.Asin(math.Sqrt(min(haversine, 1)))
}

// GetChordMeters returns the straight-line length between two points that are distanceMeters apart.
func GetChordMeters(distanceMeters float64) float64 {
	return 2 * EarthRadiusMeters * math.Sin(distanceMeters/(2*EarthRadiusMeters))
}

// FormatCube returns the value of the SQL function sphere_point as a cube literal.
// As a query parameter it is parsed once, whereas a generic plan calls the function for each row.
func (p Point) FormatCube() string {
	latSine, latCosine := math.Sincos(toRadians(p.Lat))
	lngSine, lngCosine := math.Sincos(toRadians(p.Lng))
	return fmt.Sprintf("(%g,%g,%g)",
		EarthRadiusMeters*latCosine*lngCosine, EarthRadiusMeters*latCosine*lngSine, EarthRadiusMeters*latSine)
}

func toRadians(degrees float64) float64 {
	return degrees * math.Pi / 180
}
