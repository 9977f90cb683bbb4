package search_test

import (
	"fmt"
	"net/http"
	"net/url"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func buildSearchPath(origin geo.Point, parameters string) string {
	return fmt.Sprintf("/places?lat=%v&lng=%v&%s", origin.Lat, origin.Lng, parameters)
}

func searchPlaces(server *testutil.Server, parameters string) api.SearchResult {
	return testutil.Decode[api.SearchResult](server.Visitor.Get(buildSearchPath(testutil.Origin, parameters)), http.StatusOK)
}

func searchText(server *testutil.Server, text string) api.SearchResult {
	return searchPlaces(server, "q="+url.QueryEscape(text))
}

// fetchAllPages returns the last page of path with the items of every page.
func fetchAllPages(server *testutil.Server, path string) api.SearchResult {
	var items []api.Place
	for pagePath := path; ; {
		page := testutil.Decode[api.SearchResult](server.Visitor.Get(pagePath), http.StatusOK)
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			page.Items = items
			return page
		}
		pagePath = path + "&cursor=" + *page.NextCursor
	}
}

func listNames(result api.SearchResult) []string {
	var names []string
	for _, item := range result.Items {
		names = append(names, item.Name)
	}
	return names
}

func createPlacesAt(server *testutil.Server, placeCount int, distanceMeters float64) {
	for range placeCount {
		server.CreatePlace(model.Place{Location: testutil.MoveNorth(distanceMeters)})
	}
}
