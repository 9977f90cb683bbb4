package business_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

var teaMenu = []testutil.JSON{{"name": "Tea", "price": 500_000}}

func getBusinessPath(placeID uuid.UUID) string {
	return "/businesses/" + placeID.String()
}

func updateBusiness(owner *testutil.Client, placeID uuid.UUID, overrides testutil.JSON) api.PlaceDetail {
	return testutil.Decode[api.PlaceDetail](owner.Put(getBusinessPath(placeID), testutil.BuildBusinessInput(overrides)), http.StatusOK)
}

func putClosure(owner *testutil.Client, placeID uuid.UUID, reopensOn string) testutil.Response {
	return owner.Put(getBusinessPath(placeID)+"/closure", testutil.JSON{"reopensOn": reopensOn})
}

func putMenu(owner *testutil.Client, placeID uuid.UUID, menuItems []testutil.JSON) testutil.Response {
	return owner.Put(getBusinessPath(placeID)+"/menu", testutil.JSON{"menuItems": menuItems})
}

func TestEditSavesZeroValues(t *testing.T) {
	owner := testutil.StartServer(t).CreateMember()
	business := registerBusiness(owner, testutil.JSON{
		"phone": "02155500142", "menuItems": teaMenu,
		"hours": []testutil.JSON{{"weekday": 3, "opens": "09:00", "closes": "17:00", "closed": true}},
	})

	actual := updateBusiness(owner, business.ID, testutil.JSON{
		"address": "", "menuItems": []testutil.JSON{{"name": "Tea", "price": 0}},
		"hours": []testutil.JSON{{"weekday": 0, "opens": "09:00", "closes": "17:00", "closed": false}},
	})

	assert.Equal(t, []api.OpeningHours{{Weekday: 0, Opens: "09:00", Closes: "17:00"}}, actual.Hours)
	assert.Zero(t, actual.MenuItems[0].Price)
	assert.Empty(t, actual.Address)
	assert.Nil(t, actual.Phone)
}

func TestRenameKeepsSlug(t *testing.T) {
	business, owner := testutil.StartServer(t).CreateOwnedPlace(model.Place{Name: "Narenj"})

	actual := updateBusiness(owner, business.ID, testutil.JSON{"name": "Toranj"})

	assert.Equal(t, "Toranj", actual.Name)
	assert.Equal(t, "narenj", actual.Slug)
}

func TestMovedBusinessChangesNeighborhood(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{})
	tajrish := server.CreateNeighborhood(model.Neighborhood{Name: "Tajrish", Center: testutil.MoveNorth(5000)})

	assert.Equal(t, tajrish.ID, updateBusiness(owner, business.ID, testutil.JSON{"lat": tajrish.Center.Lat}).NeighborhoodID)
}

func TestEditResubmitsRejectedBusiness(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{Status: model.PlaceRejected, StatusReason: new("Wrong pin")})
	server.Clock.Advance(time.Hour)

	actual := updateBusiness(owner, business.ID, nil)

	assert.EqualValues(t, model.PlacePending, actual.Status)
	assert.Nil(t, actual.StatusReason)
	assert.WithinDuration(t, server.Clock.Now(), testutil.FindRow[model.Place](server, business.ID).SubmittedAt, time.Second)
}

func TestEditKeepsEveryOtherStatus(t *testing.T) {
	server := testutil.StartServer(t)
	for _, status := range []model.PlaceStatus{model.PlacePending, model.PlaceApproved, model.PlaceHidden} {
		business, owner := server.CreateOwnedPlace(model.Place{Status: status})

		updateBusiness(owner, business.ID, nil)

		stored := testutil.FindRow[model.Place](server, business.ID)
		assert.Equal(t, status, stored.Status)
		assert.Equal(t, business.SubmittedAt, stored.SubmittedAt)
	}
}

func TestOnlyOwnerManagesBusiness(t *testing.T) {
	server := testutil.StartServer(t)
	_, otherOwner := server.CreateOwnedPlace(model.Place{})
	for status, expectedStatus := range map[model.PlaceStatus]int{
		model.PlaceApproved: http.StatusForbidden,
		model.PlacePending:  http.StatusNotFound,
		model.PlaceRejected: http.StatusNotFound,
		model.PlaceHidden:   http.StatusNotFound,
	} {
		business, _ := server.CreateOwnedPlace(model.Place{Status: status})
		path := getBusinessPath(business.ID)

		otherOwner.Put(path, testutil.BuildBusinessInput(nil)).RequireStatus(expectedStatus)
		putMenu(otherOwner, business.ID, teaMenu).RequireStatus(expectedStatus)
		putClosure(otherOwner, business.ID, "2027-02-01").RequireStatus(expectedStatus)
		otherOwner.Delete(path + "/closure").RequireStatus(expectedStatus)
		otherOwner.Get(path + "/stats").RequireStatus(expectedStatus)
	}
}

func TestEditWithoutMenuItemsKeepsMenu(t *testing.T) {
	owner := testutil.StartServer(t).CreateMember()
	business := registerBusiness(owner, testutil.JSON{"menuItems": teaMenu})

	assert.Equal(t, business.MenuItems, updateBusiness(owner, business.ID, nil).MenuItems)
}

func TestEditWithEmptyMenuItemsClearsMenu(t *testing.T) {
	owner := testutil.StartServer(t).CreateMember()
	business := registerBusiness(owner, testutil.JSON{"menuItems": teaMenu})

	assert.Empty(t, updateBusiness(owner, business.ID, testutil.JSON{"menuItems": []testutil.JSON{}}).MenuItems)
}

func TestCategoryChangeKeepsStoredMenu(t *testing.T) {
	owner := testutil.StartServer(t).CreateMember()
	business := registerBusiness(owner, testutil.JSON{"menuItems": teaMenu})

	store := updateBusiness(owner, business.ID, testutil.JSON{"categoryId": "store", "menuItems": []testutil.JSON{}})
	cafe := updateBusiness(owner, business.ID, testutil.JSON{"categoryId": "cafe", "menuItems": store.MenuItems})

	assert.Empty(t, store.MenuItems)
	assert.Equal(t, business.MenuItems, cafe.MenuItems)
}

func TestMenuIsReplacedInOrder(t *testing.T) {
	owner := testutil.StartServer(t).CreateMember()
	business := registerBusiness(owner, testutil.JSON{"menuItems": teaMenu})

	response := putMenu(owner, business.ID, []testutil.JSON{{"name": "Tahchin", "price": 4_200_000_000}, {"name": "Doogh", "price": 1}})

	menuItems := testutil.Decode[api.PlaceDetail](response, http.StatusOK).MenuItems
	require.Len(t, menuItems, 2)
	assert.Equal(t, []string{"Tahchin", "Doogh"}, []string{menuItems[0].Name, menuItems[1].Name})
	assert.EqualValues(t, 4_200_000_000, menuItems[0].Price)
}

func TestNonFoodBusinessAcceptsOnlyEmptyMenu(t *testing.T) {
	gym, owner := testutil.StartServer(t).CreateOwnedPlace(model.Place{CategoryID: category.Gym})

	putMenu(owner, gym.ID, teaMenu).RequireError(http.StatusUnprocessableEntity, "menu_not_allowed")
	putMenu(owner, gym.ID, []testutil.JSON{}).RequireStatus(http.StatusOK)
}

func TestClosureIsValidatedAgainstCityDate(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{})
	server.Clock.Set(time.Date(2027, time.January, 9, 21, 0, 0, 0, time.UTC)) // January 10 in Tehran.

	for _, reopensOn := range []string{"2027-01-09", "2027-01-10", "2028-01-11"} {
		putClosure(owner, business.ID, reopensOn).RequireError(http.StatusBadRequest, "invalid_reopening_date")
	}
	for _, reopensOn := range []string{"2027-01-11", "2028-01-10"} {
		actual := testutil.Decode[api.PlaceDetail](putClosure(owner, business.ID, reopensOn), http.StatusOK)
		assert.Equal(t, reopensOn, actual.ReopensOn.String())
	}
}

func TestDeletingClosureReopensBusiness(t *testing.T) {
	business, owner := testutil.StartServer(t).CreateOwnedPlace(model.Place{})
	putClosure(owner, business.ID, "2027-02-01").RequireStatus(http.StatusOK)

	response := owner.Delete(getBusinessPath(business.ID) + "/closure")

	assert.Nil(t, testutil.Decode[api.PlaceDetail](response, http.StatusOK).ReopensOn)
}
