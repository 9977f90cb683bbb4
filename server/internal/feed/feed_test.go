package feed_test

import (
	"bytes"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/testutil"
)

func getFeedPath(area model.Neighborhood) string {
	return "/neighborhoods/" + area.ID.String() + "/feed"
}

// listFeedItems follows the cursor through pages of two items.
func listFeedItems(client *testutil.Client, area model.Neighborhood, filter string) (items []api.FeedItem) {
	path := getFeedPath(area) + "?limit=2&filter=" + filter
	for cursorQuery := ""; ; {
		page := testutil.Decode[api.FeedItemList](client.Get(path+cursorQuery), http.StatusOK)
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		cursorQuery = "&cursor=" + *page.NextCursor
	}
}

func listFeedIDs(client *testutil.Client, area model.Neighborhood, filter string) (ids []uuid.UUID) {
	for _, item := range listFeedItems(client, area, filter) {
		ids = append(ids, item.ID)
	}
	return ids
}

func createResident(server *testutil.Server, home model.Neighborhood) *testutil.Client {
	return server.CreateUser(model.User{SharesCheckIns: true, HomeNeighborhoodID: &home.ID})
}

func createDistantNeighborhood(server *testutil.Server) model.Neighborhood {
	return server.CreateNeighborhood(model.Neighborhood{Name: "Tajrish", Center: testutil.MoveNorth(8000)})
}

func insertReview(server *testutil.Server, author *testutil.Client, place model.Place) uuid.UUID {
	row := model.Review{PlaceID: place.ID, UserID: author.User.ID, NeighborhoodID: place.NeighborhoodID, Rating: 5, Status: model.ContentVisible}
	return testutil.InsertRow(server, row).ID
}

func TestFiltersSelectLocalPlacesAndResidents(t *testing.T) {
	server := testutil.StartServer(t)
	distant := createDistantNeighborhood(server)
	resident, nonResident := createResident(server, server.Neighborhood), server.CreateMember()
	localPlace, distantPlace := server.CreatePlace(model.Place{}), server.CreatePlace(model.Place{Location: distant.Center})
	residentLocalID, residentDistantID := insertReview(server, resident, localPlace), insertReview(server, resident, distantPlace)
	nonResidentLocalID := insertReview(server, nonResident, localPlace)
	insertReview(server, nonResident, distantPlace)

	for filter, expected := range map[string][]uuid.UUID{
		"all":       {nonResidentLocalID, residentDistantID, residentLocalID},
		"places":    {nonResidentLocalID, residentLocalID},
		"residents": {residentDistantID, residentLocalID},
	} {
		assert.Equal(t, expected, listFeedIDs(server.Visitor, server.Neighborhood, filter), filter)
	}
}

func TestFeedFollowsChangedNeighborhoods(t *testing.T) {
	server := testutil.StartServer(t)
	distant := createDistantNeighborhood(server)
	reviewID := insertReview(server, createResident(server, server.Neighborhood), server.CreatePlace(model.Place{}))

	require.NoError(t, server.DB.Exec("UPDATE users SET home_neighborhood_id = ?", distant.ID).Error)
	require.NoError(t, server.DB.Exec("UPDATE places SET neighborhood_id = ?", distant.ID).Error)

	assert.Empty(t, listFeedIDs(server.Visitor, server.Neighborhood, "all"))
	assert.Equal(t, []uuid.UUID{reviewID}, listFeedIDs(server.Visitor, distant, "all"))
}

func TestOrderWithinDateIsIndependentOfCheckInTime(t *testing.T) {
	server := testutil.StartServer(t)
	cafe := server.CreatePlace(model.Place{})
	var reviewIDs, checkInIDs []uuid.UUID
	for range 6 {
		resident := createResident(server, server.Neighborhood)
		reviewIDs = slices.Insert(reviewIDs, 0, insertReview(server, resident, cafe))
		checkInIDs = append(checkInIDs, resident.CreateCheckIn(cafe).ID)
		server.Clock.Advance(time.Hour)
	}
	slices.SortFunc(checkInIDs, func(a, b uuid.UUID) int { return bytes.Compare(b[:], a[:]) })

	assert.Equal(t, slices.Concat(reviewIDs, checkInIDs), listFeedIDs(server.Visitor, server.Neighborhood, "all"))
}

func TestCheckInItemAndCursorHoldOnlyLocalDate(t *testing.T) {
	server := testutil.StartServer(t)
	resident := createResident(server, server.Neighborhood)
	server.Clock.Advance(13 * time.Hour)
	resident.CreateCheckIn(server.CreatePlace(model.Place{}))
	resident.CreateCheckIn(server.CreatePlace(model.Place{}))

	page := testutil.Decode[api.FeedItemList](server.Visitor.Get(getFeedPath(server.Neighborhood)+"?limit=1"), http.StatusOK)

	key, err := paging.DecodeCursor[paging.TimeKey](*page.NextCursor)
	require.NoError(t, err)
	assert.Equal(t, "2027-01-10 00:00:00", server.City.Timezone.GetTime(key.Time).Format(time.DateTime))
	assert.Equal(t, "2027-01-10", page.Items[0].OccurredOn.String())
}

func TestFeedDropsActivityThatBecomesHidden(t *testing.T) {
	for statement, expected := range map[string][]api.FeedItemKind{
		"UPDATE users SET shares_check_ins = false": {api.FeedItemKindReview},
		"UPDATE check_ins SET is_shared = false":    {api.FeedItemKindReview},
		"DELETE FROM check_ins":                     {api.FeedItemKindReview},
		"UPDATE reviews SET status = 'removed'":     {api.FeedItemKindCheckin},
		"UPDATE places SET status = 'hidden'":       nil,
		"UPDATE users SET suspended_at = now()":     nil,
		"DELETE FROM users":                         nil,
	} {
		t.Run(statement, func(t *testing.T) {
			server := testutil.StartServer(t)
			resident, cafe := createResident(server, server.Neighborhood), server.CreatePlace(model.Place{})
			resident.CreateCheckIn(cafe)
			insertReview(server, resident, cafe)

			require.NoError(t, server.DB.Exec(statement).Error)

			var actual []api.FeedItemKind
			for _, item := range listFeedItems(server.Visitor, server.Neighborhood, "all") {
				actual = append(actual, item.Kind)
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func TestCategoryChangeHidesCheckInsOnlyForMedicalCategories(t *testing.T) {
	server := testutil.StartServer(t)
	resident := createResident(server, server.Neighborhood)
	for _, categoryID := range category.All {
		cafe := server.CreatePlace(model.Place{})
		checkInID := resident.CreateCheckIn(cafe).ID

		require.NoError(t, server.DB.Model(&cafe).Update("category_id", categoryID).Error)

		isListed := slices.Contains(listFeedIDs(server.Visitor, server.Neighborhood, "all"), checkInID)
		assert.Equal(t, !categoryID.IsMedical(), isListed, categoryID)
	}
}

func TestBlockedAuthorIsHiddenOnlyFromBlocker(t *testing.T) {
	server := testutil.StartServer(t)
	author, blocker := createResident(server, server.Neighborhood), server.CreateMember()
	author.CreateCheckIn(server.CreatePlace(model.Place{}))

	testutil.InsertRow(server, model.Block{BlockerID: blocker.User.ID, BlockedID: author.User.ID})

	assert.Empty(t, listFeedIDs(blocker, server.Neighborhood, "all"))
	assert.Len(t, listFeedIDs(server.CreateMember(), server.Neighborhood, "all"), 1)
}

func TestFeedRejectsUnknownNeighborhoodAndCorruptCursor(t *testing.T) {
	server := testutil.StartServer(t)

	server.Visitor.Get(getFeedPath(model.Neighborhood{ID: uuid.New()})).RequireStatus(http.StatusNotFound)
	server.Visitor.Get(getFeedPath(server.Neighborhood)+"?cursor=e30").RequireError(http.StatusBadRequest, "invalid_cursor")
}
