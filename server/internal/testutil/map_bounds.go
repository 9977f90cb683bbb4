package testutil

import (
	"fmt"
	"math"

	"pgregory.net/rapid"

	"dorobar.app/server/internal/geo"
)

// FormatBounds returns bounds as the query parameters of the map routes.
func FormatBounds(bounds geo.Bounds) string {
	return fmt.Sprintf("west=%v&south=%v&east=%v&north=%v", bounds.West, bounds.South, bounds.East, bounds.North)
}

// DrawBounds draws bounds that contain point, from the size of a building to the whole world.
func DrawBounds(t *rapid.T, point geo.Point) geo.Bounds {
	scaleDegrees := math.Ldexp(1, rapid.IntRange(-10, 14).Draw(t, "scaleExponent")-6)
	drawMargin := func() float64 { return scaleDegrees * float64(4-rapid.IntRange(0, 4).Draw(t, "margin")) }
	return geo.Bounds{
		West:  max(point.Lng-drawMargin(), -180),
		South: max(point.Lat-drawMargin(), -90),
		East:  min(point.Lng+drawMargin(), 180),
		North: min(point.Lat+drawMargin(), 90),
	}
}
