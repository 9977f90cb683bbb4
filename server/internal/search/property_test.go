package search_test

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

// bruteForceSearch is a drawn request without an area, and its expected places in order.
type bruteForceSearch struct {
	origin     geo.Point
	parameters string
	places     []model.Place
}

func drawSearch(t *rapid.T, places []model.Place) bruteForceSearch {
	origin := places[rapid.IntRange(0, len(places)-1).Draw(t, "originIndex")].Location
	origin.Lat += rapid.Float64Range(-0.1, 0.1).Draw(t, "latOffset")
	limit := rapid.SampledFrom([]int{100, 20, 7}).Draw(t, "limit")
	result := bruteForceSearch{origin, fmt.Sprintf("lat=%v&lng=%v&limit=%d", origin.Lat, origin.Lng, limit), slices.Clone(places)}
	slices.SortFunc(result.places, func(a, b model.Place) int {
		return cmp.Or(cmp.Compare(result.getDistanceMeters(a), result.getDistanceMeters(b)), slices.Compare(a.ID[:], b.ID[:]))
	})
	if rapid.Bool().Draw(t, "sortsByRating") {
		result.parameters += "&sort=rating"
		slices.SortStableFunc(result.places, func(a, b model.Place) int { return cmp.Compare(getRatingScore(b), getRatingScore(a)) })
	}
	if rapid.Bool().Draw(t, "hasCategory") {
		categoryID := rapid.SampledFrom(category.All).Draw(t, "category")
		result.addFilter("&category="+string(categoryID), func(row model.Place) bool { return row.CategoryID == categoryID })
	}
	return result
}

func getRatingScore(row model.Place) float64 {
	if row.RatingCount == 0 {
		return 0
	}
	return (row.RatingAvg*float64(row.RatingCount) + 15) / float64(row.RatingCount+5)
}

func (s *bruteForceSearch) getDistanceMeters(row model.Place) float64 {
	return geo.GetDistanceMeters(s.origin, row.Location)
}

func (s *bruteForceSearch) addFilter(parameter string, isMatch func(model.Place) bool) {
	s.parameters += parameter
	s.places = slices.DeleteFunc(s.places, func(row model.Place) bool { return !isMatch(row) })
}

func (s *bruteForceSearch) listWithin(radiusMeters int) []model.Place {
	return slices.DeleteFunc(slices.Clone(s.places), func(row model.Place) bool { return s.getDistanceMeters(row) > float64(radiusMeters) })
}

func requireSamePlaces(t *rapid.T, expected []model.Place, actual []api.Place) {
	require.Equal(t, len(expected), len(actual))
	for index, item := range actual {
		require.Equal(t, expected[index].ID, item.ID, "index %d", index)
	}
}

func TestSearchEqualsBruteForceAcrossPages(t *testing.T) {
	server := testutil.StartServer(t)
	places := server.CreateRandomPlaces(400)
	// Whole name words are now rare, and the prefixes of category words stay frequent.
	require.NoError(t, server.Services.Search.RefreshPlanner(t.Context()))

	testutil.CheckProperty(t, func(t *rapid.T) {
		expected := drawSearch(t, places)
		if rapid.Bool().Draw(t, "hasText") {
			word := rapid.SampledFrom(testutil.RandomNameWords).Draw(t, "word")
			prefix := word[:rapid.IntRange(1, len(word)).Draw(t, "prefixLength")]
			expected.addFilter("&q="+prefix, func(row model.Place) bool { return strings.Contains(" "+row.Name, " "+prefix) })
		}
		radiusMeters := 3000
		if rapid.Bool().Draw(t, "hasRadius") {
			radiusMeters = 100 * rapid.IntRange(1, 500).Draw(t, "radiusHectometers")
			expected.parameters += fmt.Sprintf("&radius=%d", radiusMeters)
		} else if len(expected.listWithin(radiusMeters)) < 10 {
			radiusMeters = 10_000
		}

		actual := fetchAllPages(server, "/places?"+expected.parameters)

		require.Equal(t, radiusMeters, actual.RadiusMeters)
		requireSamePlaces(t, expected.listWithin(radiusMeters), actual.Items)
	})
}

func TestMapListEqualsBruteForceAcrossPages(t *testing.T) {
	server := testutil.StartServer(t)
	places := server.CreateRandomPlaces(400)

	testutil.CheckProperty(t, func(t *rapid.T) {
		expected := drawSearch(t, places)
		bounds := testutil.DrawBounds(t, places[rapid.IntRange(0, len(places)-1).Draw(t, "placeIndex")].Location)
		expected.addFilter("&"+testutil.FormatBounds(bounds), func(row model.Place) bool { return bounds.Contains(row.Location) })

		actual := fetchAllPages(server, "/map/places?"+expected.parameters)

		requireSamePlaces(t, expected.places, actual.Items)
	})
}
