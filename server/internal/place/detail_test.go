package place_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func getPlace(client *testutil.Client, placeID uuid.UUID) api.PlaceDetail {
	return testutil.Decode[api.PlaceDetail](client.Get("/places/"+placeID.String()), http.StatusOK)
}

func TestDetailListsMenuInOrder(t *testing.T) {
	server := testutil.StartServer(t)
	restaurant := server.CreatePlace(model.Place{CategoryID: category.Restaurant},
		model.MenuItem{Name: "Tahchin", Price: 4_200_000_000}, model.MenuItem{Name: "Doogh", Price: 0})

	menuItems := getPlace(server.Visitor, restaurant.ID).MenuItems

	require.Len(t, menuItems, 2)
	assert.Equal(t, api.MenuItem{ID: menuItems[0].ID, Name: "Tahchin", Price: 4_200_000_000}, menuItems[0])
	assert.Equal(t, api.MenuItem{ID: menuItems[1].ID, Name: "Doogh", Price: 0}, menuItems[1])
}

func TestDetailOfNonFoodPlaceHasNoMenu(t *testing.T) {
	server := testutil.StartServer(t)
	gym := server.CreatePlace(model.Place{CategoryID: category.Gym}, model.MenuItem{Name: "Shake"})

	assert.Empty(t, getPlace(server.Visitor, gym.ID).MenuItems)
}

func TestDetailNamesNeighborhoodAndCity(t *testing.T) {
	server := testutil.StartServer(t)
	cafe := server.CreatePlace(model.Place{})

	actual := getPlace(server.Visitor, cafe.ID).Neighborhood

	assert.Equal(t, api.Neighborhood{
		ID: server.Neighborhood.ID, Name: "ونک", NameEn: new("Vanak"), City: "Tehran",
		CenterLat: testutil.Origin.Lat, CenterLng: testutil.Origin.Lng,
	}, actual)
}

func TestDetailHasHoursWithCityOffset(t *testing.T) {
	server := testutil.StartServer(t)
	cafe := server.CreatePlace(model.Place{Hours: hours.Week{{Weekday: 0, Opens: "09:00", Closes: "17:00"}}})

	detail := getPlace(server.Visitor, cafe.ID)

	assert.Equal(t, []api.OpeningHours{{Weekday: 0, Opens: "09:00", Closes: "17:00"}}, detail.Hours)
	assert.Equal(t, "+03:30", detail.UtcOffset)
}

func TestDetailFormatsPhoneNationally(t *testing.T) {
	server := testutil.StartServer(t)
	cafe := server.CreatePlace(model.Place{Phone: new("+982155500142")})

	assert.Equal(t, new("021 5550 0142"), getPlace(server.Visitor, cafe.ID).FormattedPhone)
}

func TestDetailTellsOwnerApart(t *testing.T) {
	server := testutil.StartServer(t)
	cafe, owner := server.CreateOwnedPlace(model.Place{})

	assert.Equal(t, &api.PlaceViewer{IsOwner: true}, getPlace(owner, cafe.ID).Viewer)
	assert.Equal(t, &api.PlaceViewer{}, getPlace(server.CreateMember(), cafe.ID).Viewer)
}

func TestUnapprovedPlaceExistsOnlyForOwnerAndModerators(t *testing.T) {
	server := testutil.StartServer(t)
	for _, status := range []model.PlaceStatus{model.PlacePending, model.PlaceRejected, model.PlaceHidden} {
		business, owner := server.CreateOwnedPlace(model.Place{Status: status})
		path := "/places/" + business.ID.String()

		server.Visitor.Get(path).RequireError(http.StatusNotFound, "not_found")
		server.CreateMember().Get(path).RequireError(http.StatusNotFound, "not_found")
		owner.Get(path).RequireStatus(http.StatusOK)
		server.CreateModerator().Get(path).RequireStatus(http.StatusOK)
	}
}
