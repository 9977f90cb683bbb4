package dataset_test

import (
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/importer/dataset"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

var square = testutil.BuildSquare(testutil.Origin, 0.01)

func readNeighborhoods(t *testing.T, text string) dataset.Records[model.Neighborhood] {
	t.Helper()
	content, err := dataset.ReadNeighborhoods(strings.NewReader(text))
	require.NoError(t, err)
	return content.Neighborhoods
}

func TestReadNeighborhoodsReadsPolygonsAndMultiPolygons(t *testing.T) {
	for _, geometry := range []orb.Geometry{square, orb.MultiPolygon{square}} {
		text := testutil.EncodeGeoJSON(t, testutil.BuildNamedFeature("ونک", geometry))

		actual := getOnlyRow(t, readNeighborhoods(t, text))

		assert.Equal(t, "ونک", actual.Name)
		assert.Equal(t, orb.MultiPolygon{square}, actual.Boundary)
		assert.Equal(t, testutil.Origin, actual.Center)
	}
}

func TestReadNeighborhoodsAcceptsEachSpellingOfTheEnglishNameKey(t *testing.T) {
	for _, key := range []string{"name_en", "nameEn", "name:en", "NAME_EN"} {
		feature := testutil.BuildNamedFeature("ونک", square)
		feature.Properties[key] = "Vanak"

		actual := getOnlyRow(t, readNeighborhoods(t, testutil.EncodeGeoJSON(t, feature)))

		assert.Equal(t, new("Vanak"), actual.NameEn, key)
	}
}

func TestReadNeighborhoodsPutsTheCenterInsideAConcaveBoundary(t *testing.T) {
	concave := orb.Polygon{{{51, 35}, {51.1, 35}, {51.1, 35.01}, {51.01, 35.01}, {51.01, 35.1}, {51, 35.1}, {51, 35}}}
	text := testutil.EncodeGeoJSON(t, testutil.BuildNamedFeature("Vanak", concave))

	center := getOnlyRow(t, readNeighborhoods(t, text)).Center

	assert.True(t, planar.PolygonContains(concave, orb.Point{center.Lng, center.Lat}))
}

func TestReadNeighborhoodsSkipsARepeatedFeature(t *testing.T) {
	feature := testutil.BuildNamedFeature("Vanak", square)

	actual := readNeighborhoods(t, testutil.EncodeGeoJSON(t, feature, feature))

	assert.Len(t, actual.Rows, 1)
	assert.Equal(t, dataset.SkipCounts{dataset.SkipDuplicate: 1}, actual.Skipped)
}

func TestReadNeighborhoodsNamesTheCauseOfAFailure(t *testing.T) {
	encodeFeature := func(name string, geometry orb.Geometry) string {
		return testutil.EncodeGeoJSON(t, testutil.BuildNamedFeature(name, geometry))
	}
	for expected, text := range map[string]string{
		"not a complete GeoJSON":     encodeFeature("Vanak", square)[:50],
		"has no features":            testutil.EncodeGeoJSON(t),
		"found null":                 `{"type":"FeatureCollection","features":[null]}`,
		`feature 1: property "name"`: encodeFeature(" ", square),
		"expected a Polygon":         encodeFeature("Vanak", orb.Point{51.4, 35.7}),
		"expected closed rings":      encodeFeature("Vanak", orb.Polygon{square[0][:4]}),
		"expected WGS 84":            encodeFeature("Vanak", testutil.BuildSquare(geo.Point{Lat: 3_957_000, Lng: 537_000}, 500)),
	} {
		_, err := dataset.ReadNeighborhoods(strings.NewReader(text))

		assert.ErrorContains(t, err, expected)
	}
}
