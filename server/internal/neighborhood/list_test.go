package neighborhood_test

import (
	"encoding/base64"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

// triangle contains testutil.Origin.
var triangle = orb.MultiPolygon{{{{51.3, 35.7}, {51.5, 35.7}, {51.4, 35.9}, {51.3, 35.7}}}}

// listNames follows the cursors through pages of two neighborhoods.
func listNames(client *testutil.Client, text string) []string {
	var names []string
	for parameters := (url.Values{"q": {text}, "limit": {"2"}}); ; {
		page := testutil.Decode[api.NeighborhoodList](client.Get("/neighborhoods?"+parameters.Encode()), http.StatusOK)
		for _, item := range page.Items {
			names = append(names, item.Name)
		}
		if page.NextCursor == nil {
			return names
		}
		parameters.Set("cursor", *page.NextCursor)
	}
}

func getCoverage(server *testutil.Server, location geo.Point) *api.Neighborhood {
	response := server.Visitor.Get(fmt.Sprintf("/coverage?lat=%v&lng=%v", location.Lat, location.Lng))
	return testutil.Decode[api.Coverage](response, http.StatusOK).Neighborhood
}

func TestListIsOrderedByCityAndDisplayedName(t *testing.T) {
	server := testutil.StartServer(t)
	shiraz := server.CreateCity(model.City{Name: "Shiraz", NameFa: new("شیراز")})
	server.CreateNeighborhood(model.Neighborhood{Name: "زند", NameEn: new("Zand"), City: &shiraz})
	server.CreateNeighborhood(model.Neighborhood{Name: "پونک", NameEn: new("Punak")})
	server.CreateNeighborhood(model.Neighborhood{Name: "دروس", NameEn: new("darrous")})

	for language, expected := range map[string][]string{
		"en": {"زند", "دروس", "پونک", "ونک"},
		"fa": {"زند", "پونک", "دروس", "ونک"},
	} {
		assert.Equal(t, expected, listNames(server.Visitor.WithHeader("Accept-Language", language), ""), language)
	}
}

func TestListMatchesPrefixesOfBothNames(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreateNeighborhood(model.Neighborhood{Name: "یوسف‌آباد", NameEn: new("Yousef Abad")})

	for _, text := range []string{"يوس", "یوسفاباد", "abad", "yousefabad"} {
		assert.Equal(t, []string{"یوسف‌آباد"}, listNames(server.Visitor, text), text)
	}
}

func TestListRefusesInvalidCursor(t *testing.T) {
	server := testutil.StartServer(t)
	unknownID := base64.RawURLEncoding.EncodeToString([]byte(strconv.Quote(uuid.NewString())))

	for _, cursor := range []string{"corrupt", unknownID} {
		server.Visitor.Get("/neighborhoods?cursor=" + cursor).RequireStatus(http.StatusBadRequest)
	}
}

func TestDetailHasGeoJSONBoundary(t *testing.T) {
	server := testutil.StartServer(t)
	row := server.CreateNeighborhood(model.Neighborhood{Name: "Triangle", Boundary: triangle})

	actual := testutil.Decode[api.NeighborhoodDetail](server.Visitor.Get("/neighborhoods/"+row.ID.String()), http.StatusOK)

	assert.Equal(t, &api.Boundary{
		Type:        "MultiPolygon",
		Coordinates: [][][][]float64{{{{51.3, 35.7}, {51.5, 35.7}, {51.4, 35.9}, {51.3, 35.7}}}},
	}, actual.Boundary)
}

func TestUnknownNeighborhoodIsNotFound(t *testing.T) {
	server := testutil.StartServer(t)

	server.Visitor.Get("/neighborhoods/"+uuid.NewString()).RequireError(http.StatusNotFound, "not_found")
}

func TestCoveragePrefersContainingBoundaryToNearestCenter(t *testing.T) {
	server := testutil.StartServer(t)
	expected := server.CreateNeighborhood(model.Neighborhood{Name: "Triangle", Center: testutil.MoveNorth(5000), Boundary: triangle})

	actual := getCoverage(server, testutil.Origin)

	require.NotNil(t, actual)
	assert.Equal(t, expected.ID, actual.ID)
}

func TestCoverageEndsThreeKilometersFromNearestCenter(t *testing.T) {
	server := testutil.StartServer(t)

	assert.NotNil(t, getCoverage(server, testutil.MoveNorth(2990)))
	assert.Nil(t, getCoverage(server, testutil.MoveNorth(3010)))
}
