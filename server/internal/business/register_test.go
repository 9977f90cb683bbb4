package business_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func registerBusiness(client *testutil.Client, overrides testutil.JSON) api.PlaceDetail {
	return testutil.Decode[api.PlaceDetail](client.Post("/businesses", testutil.BuildBusinessInput(overrides)), http.StatusCreated)
}

func TestRegistrationIsPendingAndPrivate(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()

	business := registerBusiness(member, nil)

	assert.EqualValues(t, model.PlacePending, business.Status)
	assert.Equal(t, &member.User.ID, business.OwnerID)
	assert.Nil(t, business.PageURL)
	server.Visitor.Get("/places/" + business.ID.String()).RequireStatus(http.StatusNotFound)
}

func TestRegistrationMakesMemberAnOwnerAndKeepsModerator(t *testing.T) {
	server := testutil.StartServer(t)
	member, moderator := server.CreateMember(), server.CreateModerator()

	registerBusiness(member, nil)
	registerBusiness(moderator, nil)

	assert.Equal(t, model.RoleOwner, testutil.FindRow[model.User](server, member.User.ID).Role)
	assert.Equal(t, model.RoleModerator, testutil.FindRow[model.User](server, moderator.User.ID).Role)
}

func TestReplayedRegistrationCreatesOnePlace(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember().WithHeader("Idempotency-Key", uuid.NewString())

	first, second, third := registerBusiness(member, nil), registerBusiness(member, nil), registerBusiness(member, nil)

	assert.Equal(t, first, second)
	assert.Equal(t, first, third)
	assert.Len(t, testutil.ListRows[model.Place](server), 1)
}

func TestRegistrationNormalizesPhone(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	for _, value := range []string{"۰۲۱۵۵۵۰۰۱۴۲", "982155500142", "+98 21 5550 0142;+98 21 5550 0143"} {
		assert.Equal(t, new("+982155500142"), registerBusiness(member, testutil.JSON{"phone": value}).Phone, value)
	}
}

func TestRegistrationReadsPhoneInCountryOfCity(t *testing.T) {
	server := testutil.StartServer(t)
	berlin := server.CreateCity(model.City{Name: "Berlin", Timezone: "Europe/Berlin", CountryCode: "DE"})
	server.CreateNeighborhood(model.Neighborhood{City: &berlin, Name: "Mitte", Center: geo.Point{Lat: 52.52, Lng: 13.4}})

	business := registerBusiness(server.CreateMember(), testutil.JSON{"lat": 52.52, "lng": 13.4, "phone": "030 23125000"})

	assert.Equal(t, new("+493023125000"), business.Phone)
}

func TestRegistrationStoresEmptyOptionalTextAsNull(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	business := registerBusiness(member, testutil.JSON{
		"nameEn": " ", "phone": "", "menuItems": []testutil.JSON{{"name": "Tea", "price": 1, "description": ""}},
	})

	assert.Nil(t, business.NameEn)
	assert.Nil(t, business.Phone)
	require.Len(t, business.MenuItems, 1)
	assert.Nil(t, business.MenuItems[0].Description)
}

func TestInvalidRegistrationChangesNothing(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()

	for _, testCase := range []struct {
		overrides      testutil.JSON
		expectedStatus int
		expectedCode   string
	}{
		{testutil.JSON{"name": "\u200c\u200b\u3164\u2800"}, http.StatusBadRequest, "blank_name"},
		{testutil.JSON{"phone": "123"}, http.StatusBadRequest, "invalid_phone"},
		{testutil.JSON{"lat": 0, "lng": 0}, http.StatusUnprocessableEntity, "outside_covered_area"},
		{testutil.JSON{"menuItems": []testutil.JSON{{"name": "\u200c", "price": 1}}}, http.StatusBadRequest, "blank_name"},
		{testutil.JSON{"categoryId": "gym", "menuItems": teaMenu}, http.StatusUnprocessableEntity, "menu_not_allowed"},
	} {
		member.Post("/businesses", testutil.BuildBusinessInput(testCase.overrides)).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}

	assert.Empty(t, testutil.ListRows[model.Place](server))
	assert.Equal(t, model.RoleMember, testutil.FindRow[model.User](server, member.User.ID).Role)
}

func TestSlugIsReadable(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	for expected, overrides := range map[string]testutil.JSON{
		"kians-cafe": {"name": "Kian's Café!"},
		"کافه-نارنج": {"name": "کافه نارنج"},
		"toranj":     {"name": "ترنج", "nameEn": "Toranj"},
		"bakery":     {"name": "🥐🥖", "categoryId": "bakery"},
		"a-b":        {"name": "../a?b#"},
	} {
		assert.Equal(t, expected, registerBusiness(member, overrides).Slug)
	}
}

func TestDuplicateNameGetsSlugWithSuffix(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()
	registerBusiness(member, nil)

	assert.Regexp(t, `^cafe-docharkheh-\w{8}$`, registerBusiness(member, nil).Slug)
}

func TestOwnBusinessesArePagedNewestFirstInEveryStatus(t *testing.T) {
	server := testutil.StartServer(t)
	hidden, owner := server.CreateOwnedPlace(model.Place{Status: model.PlaceHidden})
	pending := registerBusiness(owner, nil)
	server.CreateOwnedPlace(model.Place{})

	firstPage := testutil.Decode[api.PlaceList](owner.Get("/me/businesses?limit=1"), http.StatusOK)
	lastPage := testutil.Decode[api.PlaceList](owner.Get("/me/businesses?limit=1&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, pending.ID, firstPage.Items[0].ID)
	assert.Equal(t, hidden.ID, lastPage.Items[0].ID)
	assert.Nil(t, lastPage.NextCursor)
}
