package search_test

import (
	"encoding/base64"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func TestRadiusExpandsBelowTenNearbyPlacesForAnyLimit(t *testing.T) {
	for _, testCase := range []struct{ nearbyCount, expectedRadiusMeters, expectedCount int }{
		{9, 10_000, 12},
		{10, 3000, 10},
	} {
		t.Run(fmt.Sprintf("%d nearby", testCase.nearbyCount), func(t *testing.T) {
			server := testutil.StartServer(t)
			createPlacesAt(server, testCase.nearbyCount, 2999.9)
			createPlacesAt(server, 2, 3000.1)
			createPlacesAt(server, 1, 9999.9)
			createPlacesAt(server, 1, 10_000.1)

			for _, limit := range []string{"limit=1", "limit=9", "limit=10", "limit=100"} {
				result := fetchAllPages(server, buildSearchPath(testutil.Origin, limit))

				assert.Equal(t, testCase.expectedRadiusMeters, result.RadiusMeters, limit)
				assert.Len(t, result.Items, testCase.expectedCount, limit)
			}
		})
	}
}

func TestCursorKeepsRadiusWhenPlacesAreAdded(t *testing.T) {
	server := testutil.StartServer(t)
	createPlacesAt(server, 2, 5000)
	firstPage := searchPlaces(server, "limit=1")
	createPlacesAt(server, 10, 100)

	secondPage := searchPlaces(server, "cursor="+*firstPage.NextCursor)

	assert.Equal(t, 10_000, secondPage.RadiusMeters)
	assert.Len(t, secondPage.Items, 1)
}

func TestPagingListsEachPlaceOnOnePointOnce(t *testing.T) {
	server := testutil.StartServer(t)
	createPlacesAt(server, 45, 100)

	for _, parameters := range []string{"limit=4&sort=distance", "limit=4&sort=rating"} {
		var ids []string
		for _, item := range fetchAllPages(server, buildSearchPath(testutil.Origin, parameters)).Items {
			ids = append(ids, item.ID.String())
		}

		assert.Len(t, ids, 45, parameters)
		assert.IsIncreasing(t, ids, parameters)
	}
}

func TestRatingOrderWeighsReviewCountAndPutsUnratedLast(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{Name: "Unrated"})
	server.CreatePlace(model.Place{Name: "Poor", RatingAvg: 1, RatingCount: 200})
	server.CreatePlace(model.Place{Name: "One review", RatingAvg: 5, RatingCount: 1})
	server.CreatePlace(model.Place{Name: "Fifty reviews", RatingAvg: 4, RatingCount: 50, Location: testutil.MoveNorth(900)})

	assert.Equal(t, []string{"Fifty reviews", "One review", "Poor", "Unrated"}, listNames(searchPlaces(server, "sort=rating")))
}

func TestItemHasDistanceAndEveryFieldOfPlacePage(t *testing.T) {
	server := testutil.StartServer(t)
	row, _ := server.CreateOwnedPlace(model.Place{
		NameEn: new("Naderi"), Location: testutil.MoveNorth(750), Address: "Jomhouri Avenue", Phone: new("+982155500142"),
		Hours: hours.Week{{Weekday: 2, Opens: "09:00", Closes: "17:00"}}, ReopensOn: new(testutil.StartTime.AddDate(0, 0, 3)),
		RatingAvg: 4.5, RatingCount: 2, CoverKey: new("cover"),
	})
	expected := testutil.Decode[api.Place](server.Visitor.Get("/places/"+row.ID.String()), http.StatusOK)

	actual := searchPlaces(server, "").Items[0]

	assert.InDelta(t, 750, *actual.DistanceMeters, 1e-6)
	expected.DistanceMeters = actual.DistanceMeters
	assert.Equal(t, expected, actual)
}

func TestInvalidParameterIsNamedInError(t *testing.T) {
	server := testutil.StartServer(t)
	buildCursorPath := func(fields string) string {
		content := fmt.Appendf(nil, `{"id":%q,%s}`, uuid.New(), fields)
		return buildSearchPath(testutil.Origin, "cursor="+base64.RawURLEncoding.EncodeToString(content))
	}

	for _, testCase := range []struct{ expectedField, path string }{
		{"lat", "/places?lat=NaN&lng=51"},
		{"lat", "/places?lat=91&lng=51"},
		{"lng", "/places?lat=35&lng=Inf"},
		{"radius", "/places?lat=35&lng=51&radius=50001"},
		{"cursor", "/places?lat=35&lng=51&cursor=corrupt"},
		{"cursor", buildCursorPath(`"radius":0`)},
		{"cursor", buildCursorPath(`"radius":50001`)},
		{"cursor", buildCursorPath(`"radius":3000,"rating":3000000000`)},
		{"cursor", buildCursorPath(`"radius":3000,"byRating":true`)},
		{"west", "/map/places?lat=35&lng=51&west=52&south=35&east=51&north=36"},
		{"south", "/map/places?lat=35&lng=51&west=51&south=36&east=52&north=35"},
	} {
		response := testutil.Decode[api.ErrorResponse](server.Visitor.Get(testCase.path), http.StatusBadRequest)

		require.NotNil(t, response.Fields, testCase.path)
		assert.Contains(t, *response.Fields, testCase.expectedField, testCase.path)
	}
}

func TestExtremeCoordinatesAreAccepted(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{})

	for _, degrees := range []string{"0", "90", "-90", "1e-300", "5e-324"} {
		for _, path := range []string{
			"/places?lat=%[1]s&lng=%[1]s",
			"/coverage?lat=%[1]s&lng=%[1]s",
			"/map/places?lat=%[1]s&lng=%[1]s&west=%[1]s&south=%[1]s&east=180&north=90",
			"/map/pins?zoom=20&west=%[1]s&south=%[1]s&east=180&north=90",
		} {
			server.Visitor.Get(fmt.Sprintf(path, degrees)).RequireStatus(http.StatusOK)
		}
	}
}
