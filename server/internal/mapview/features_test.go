package mapview_test

import (
	"fmt"
	"math"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

var globalBounds = geo.Bounds{West: -180, South: -90, East: 180, North: 90}

func buildPinsPath(bounds geo.Bounds, zoom int) string {
	return fmt.Sprintf("/map/pins?%s&zoom=%d", testutil.FormatBounds(bounds), zoom)
}

func getFeatures(server *testutil.Server, path string) api.MapFeatures {
	return testutil.Decode[api.MapFeatures](server.Visitor.Get(path), http.StatusOK)
}

// getFeaturesAtOrigin requests a view of one tile around testutil.Origin.
func getFeaturesAtOrigin(server *testutil.Server, zoom int) api.MapFeatures {
	origin := testutil.Origin
	bounds := geo.Bounds{West: origin.Lng, South: origin.Lat, East: origin.Lng, North: origin.Lat}
	return getFeatures(server, buildPinsPath(padBounds(bounds, math.Ldexp(180, -zoom)), zoom))
}

func padBounds(bounds geo.Bounds, degrees float64) geo.Bounds {
	return geo.Bounds{West: bounds.West - degrees, South: bounds.South - degrees, East: bounds.East + degrees, North: bounds.North + degrees}
}

func countPlaces(features api.MapFeatures) int {
	placeCount := len(features.Pins)
	for _, cluster := range features.Clusters {
		placeCount += cluster.PlaceCount
	}
	return placeCount
}

func toPin(row model.Place) api.MapPin {
	return api.MapPin{ID: row.ID, CategoryID: api.CategoryID(row.CategoryID), Lat: row.Location.Lat, Lng: row.Location.Lng}
}

func collectPins(places []model.Place, bounds geo.Bounds, categoryID category.ID) map[uuid.UUID]api.MapPin {
	pins := map[uuid.UUID]api.MapPin{}
	for _, row := range places {
		if bounds.Contains(row.Location) && (categoryID == "" || row.CategoryID == categoryID) {
			pins[row.ID] = toPin(row)
		}
	}
	return pins
}

func TestCountsCoverPlacesInAnyView(t *testing.T) {
	server := testutil.StartServer(t)
	places := server.CreateRandomPlaces(1500)

	testutil.CheckProperty(t, func(t *rapid.T) {
		visiblePlace := places[rapid.IntRange(0, len(places)-1).Draw(t, "placeIndex")]
		bounds := testutil.DrawBounds(t, visiblePlace.Location)
		path := buildPinsPath(bounds, rapid.IntRange(0, 24).Draw(t, "zoom"))
		var categoryID category.ID
		if rapid.Bool().Draw(t, "hasCategory") {
			categoryID = visiblePlace.CategoryID
			path += "&category=" + string(categoryID)
		}
		maxCellDegrees := max(bounds.East-bounds.West, bounds.North-bounds.South) / 3
		coveredPins := collectPins(places, padBounds(bounds, maxCellDegrees), categoryID)

		features := getFeatures(server, path)

		require.LessOrEqual(t, len(features.Pins)+len(features.Clusters), 300)
		require.GreaterOrEqual(t, countPlaces(features), len(collectPins(places, bounds, categoryID)))
		require.LessOrEqual(t, countPlaces(features), len(coveredPins))
		for _, pin := range features.Pins {
			require.Equal(t, coveredPins[pin.ID], pin)
			delete(coveredPins, pin.ID)
		}
	})
}

func TestGlobalViewCountsEachPlaceOnceAtEveryZoom(t *testing.T) {
	server := testutil.StartServer(t)
	places := server.CreateRandomPlaces(400)
	server.CreatePlace(model.Place{Location: geo.Point{Lat: -90, Lng: -180}})
	server.CreatePlace(model.Place{Location: geo.Point{Lat: 90, Lng: 180}})

	for zoom := range 25 {
		assert.Equal(t, len(places)+2, countPlaces(getFeatures(server, buildPinsPath(globalBounds, zoom))), "zoom %d", zoom)
	}
}

func TestCellWithOnePlaceIsPin(t *testing.T) {
	server := testutil.StartServer(t)
	gym := server.CreatePlace(model.Place{CategoryID: category.Gym})
	server.CreatePlace(model.Place{CategoryID: category.Cafe})
	server.CreatePlace(model.Place{CategoryID: category.Gym, Status: model.PlaceHidden})

	features := getFeatures(server, buildPinsPath(globalBounds, 0)+"&category=gym")

	assert.Equal(t, api.MapFeatures{Pins: []api.MapPin{toPin(gym)}, Clusters: []api.MapCluster{}}, features)
}

func TestClusterIsAtCentroidOfItsPlaces(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{Location: geo.Point{Lat: 35, Lng: 51}})
	server.CreatePlace(model.Place{Location: geo.Point{Lat: 36, Lng: 52}, CategoryID: category.Gym})

	features := getFeatures(server, buildPinsPath(globalBounds, 0))

	assert.Equal(t, []api.MapCluster{{Lat: 35.5, Lng: 51.5, PlaceCount: 2}}, features.Clusters)
}

func TestZoomingInSplitsCluster(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{})
	server.CreatePlace(model.Place{Location: testutil.MoveNorth(400)})

	assert.Len(t, getFeaturesAtOrigin(server, 8).Clusters, 1)
	assert.Len(t, getFeaturesAtOrigin(server, 14).Pins, 2)
}

func TestPlacesOnOnePointArePinsAtStreetZoom(t *testing.T) {
	server := testutil.StartServer(t)
	expected := []api.MapPin{toPin(server.CreatePlace(model.Place{})), toPin(server.CreatePlace(model.Place{}))}

	assert.ElementsMatch(t, expected, getFeaturesAtOrigin(server, 16).Pins)
}

func TestPlacesOnOnePointBeyondFeatureLimitAreOneCluster(t *testing.T) {
	server := testutil.StartServer(t)
	places := server.CreateRandomPlaces(400)
	require.NoError(t, server.DB.Exec("UPDATE places SET lat = @Lat, lng = @Lng", testutil.Origin).Error)
	adjacentPlace := server.CreatePlace(model.Place{Location: testutil.MoveNorth(50)})

	features := getFeaturesAtOrigin(server, 18)

	assert.Equal(t, []api.MapPin{toPin(adjacentPlace)}, features.Pins)
	require.Len(t, features.Clusters, 1)
	assert.Equal(t, len(places), features.Clusters[0].PlaceCount)
}

func TestInvertedBoundsAreRefused(t *testing.T) {
	server := testutil.StartServer(t)

	for expectedCode, bounds := range map[string]geo.Bounds{
		"inverted_longitudes": {West: 52, South: 35, East: 51, North: 36},
		"inverted_latitudes":  {West: 51, South: 36, East: 52, North: 35},
	} {
		server.Visitor.Get(buildPinsPath(bounds, 10)).RequireError(http.StatusBadRequest, expectedCode)
	}
}
