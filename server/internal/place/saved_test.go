package place_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func getSavedPlacePath(row model.Place) string {
	return "/me/saved-places/" + row.ID.String()
}

func listSavedPlaces(member *testutil.Client, query string) api.PlaceList {
	return testutil.Decode[api.PlaceList](member.Get("/me/saved-places?"+query), http.StatusOK)
}

func TestSavedPlacesArePagedByFirstSaveNewestFirst(t *testing.T) {
	server := testutil.StartServer(t)
	member, older, newer := server.CreateMember(), server.CreatePlace(model.Place{}), server.CreatePlace(model.Place{})
	for _, row := range []model.Place{older, newer, older} {
		member.Put(getSavedPlacePath(row), nil).RequireStatus(http.StatusNoContent)
	}

	firstPage := listSavedPlaces(member, "limit=1")
	secondPage := listSavedPlaces(member, "limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, newer.ID, firstPage.Items[0].ID)
	assert.Equal(t, older.ID, secondPage.Items[0].ID)
	assert.Nil(t, secondPage.NextCursor)
}

func TestUnsaveRemovesOnlyOwnBookmark(t *testing.T) {
	server := testutil.StartServer(t)
	member, otherMember, path := server.CreateMember(), server.CreateMember(), getSavedPlacePath(server.CreatePlace(model.Place{}))
	member.Put(path, nil)
	otherMember.Put(path, nil)

	member.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listSavedPlaces(member, "").Items)
	assert.Len(t, listSavedPlaces(otherMember, "").Items, 1)
}

func TestHiddenPlaceIsNeitherListedNorSaved(t *testing.T) {
	server := testutil.StartServer(t)
	member, hidden := server.CreateMember(), server.CreatePlace(model.Place{Status: model.PlaceHidden})
	testutil.InsertRow(server, model.SavedPlace{UserID: member.User.ID, PlaceID: hidden.ID})

	assert.Empty(t, listSavedPlaces(member, "").Items)
	member.Put(getSavedPlacePath(hidden), nil).RequireStatus(http.StatusNotFound)
}
