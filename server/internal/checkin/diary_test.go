package checkin_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func listDiary(member *testutil.Client, query string) api.DiaryEntryList {
	return testutil.Decode[api.DiaryEntryList](member.Get("/me/checkins?"+query), http.StatusOK)
}

func TestDiaryPagesOwnVisitsNewestFirstWithRatings(t *testing.T) {
	server := testutil.StartServer(t)
	member, reviewed := server.CreateMember(), server.CreatePlace(model.Place{Name: "Reviewed"})
	insertReview(server, member, reviewed)
	member.CreateCheckIn(reviewed)
	member.CreateCheckIn(server.CreatePlace(model.Place{Name: "Newest"}))
	server.CreateMember().CreateCheckIn(reviewed)

	firstPage := listDiary(member, "limit=1")
	secondPage := listDiary(member, "limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, "Newest", firstPage.Items[0].Place.Name)
	assert.Nil(t, firstPage.Items[0].Rating)
	assert.Equal(t, new(4), secondPage.Items[0].Rating)
	assert.Nil(t, secondPage.NextCursor)
}

func TestDiaryOmitsHiddenPlaces(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})
	member.CreateCheckIn(cafe)

	require.NoError(t, server.DB.Model(&cafe).Update("status", model.PlaceHidden).Error)

	assert.Empty(t, listDiary(member, "").Items)
}
