package similarity_test

import (
	"fmt"
	"math"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func listSimilarPlaces(server *testutil.Server, name string) []api.Place {
	path := fmt.Sprintf("/similar-places?name=%s&lat=%v&lng=%v", url.QueryEscape(name), testutil.Origin.Lat, testutil.Origin.Lng)
	return testutil.Decode[api.PlaceList](server.Visitor.Get(path), http.StatusOK).Items
}

func TestSimilarPlacesMatchEitherName(t *testing.T) {
	server := testutil.StartServer(t)
	cafe := server.CreatePlace(model.Place{Name: "کافه دوچرخه", NameEn: new("Docharkheh Cafe")})
	server.CreatePlace(model.Place{Name: "کافه نارنج", NameEn: new("Narenj Cafe")})

	for _, name := range []string{"Cafe Docharkheh", "دوچرخه"} {
		places := listSimilarPlaces(server, name)

		require.Len(t, places, 1, name)
		assert.Equal(t, cafe.ID, places[0].ID)
	}
}

func TestSimilarPlacesOmitDistantAndUnapprovedPlaces(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{Name: "Narenj", Location: testutil.MoveNorth(301)})
	for _, status := range []model.PlaceStatus{model.PlacePending, model.PlaceRejected, model.PlaceHidden} {
		server.CreatePlace(model.Place{Name: "Narenj", Status: status})
	}

	assert.Empty(t, listSimilarPlaces(server, "Narenj"))
}

func TestSimilarPlacesAreTheNearestFive(t *testing.T) {
	server := testutil.StartServer(t)
	for _, distanceMeters := range []float64{299, 20, 250, 100, 150, 200} {
		server.CreatePlace(model.Place{Name: "Narenj", Location: testutil.MoveNorth(distanceMeters)})
	}

	var distancesMeters []float64
	for _, similar := range listSimilarPlaces(server, "Narenj") {
		distancesMeters = append(distancesMeters, math.Round(*similar.DistanceMeters))
	}

	assert.Equal(t, []float64{20, 100, 150, 200, 250}, distancesMeters)
}
