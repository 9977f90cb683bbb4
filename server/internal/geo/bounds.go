package geo

import (
	"dorobar.app/server/internal/apperror"
)

// Errors of inverted bounds.
var (
	ErrInvertedLongitudes = apperror.NewFieldError("west", "inverted_longitudes")
	ErrInvertedLatitudes  = apperror.NewFieldError("south", "inverted_latitudes")
)

// Bounds is a bounding box in degrees. It includes its edges and does not cross the antimeridian.
type Bounds struct {
	West  float64
	South float64
	East  float64
	North float64
}

// Validate returns an error when West exceeds East or South exceeds North.
func (b Bounds) Validate() error {
	if b.West > b.East {
		return ErrInvertedLongitudes
	}
	if b.South > b.North {
		return ErrInvertedLatitudes
	}
	return nil
}

// Contains reports whether point lies within the bounds.
func (b Bounds) Contains(point Point) bool {
	return point.Lng >= b.West && point.Lng <= b.East && point.Lat >= b.South && point.Lat <= b.North
}
