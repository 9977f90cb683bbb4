package testutil

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/geo"
)

// WriteImportFile returns the path of a temporary file with content.
func WriteImportFile(t testing.TB, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "input")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

// BuildSquare returns a square polygon around center.
func BuildSquare(center geo.Point, halfSideDegrees float64) orb.Polygon {
	return orb.Point{center.Lng, center.Lat}.Bound().Pad(halfSideDegrees).ToPolygon()
}

// BuildNamedFeature returns a GeoJSON feature with the property name.
func BuildNamedFeature(name string, geometry orb.Geometry) *geojson.Feature {
	feature := geojson.NewFeature(geometry)
	feature.Properties["name"] = name
	return feature
}

// EncodeGeoJSON returns the text of a FeatureCollection.
func EncodeGeoJSON(t testing.TB, features ...*geojson.Feature) string {
	t.Helper()
	content, err := (&geojson.FeatureCollection{Features: features}).MarshalJSON()
	require.NoError(t, err)
	return string(content)
}
