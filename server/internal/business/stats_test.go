package business_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

// periodStart is 00:00 in Tehran on the first of the 30 dates that end with testutil.StartTime.
var periodStart = time.Date(2026, time.December, 10, 20, 30, 0, 0, time.UTC)

func getStats(owner *testutil.Client, placeID uuid.UUID) api.BusinessStats {
	return testutil.Decode[api.BusinessStats](owner.Get(getBusinessPath(placeID)+"/stats"), http.StatusOK)
}

func TestStatsHaveThirtyDaysEndingWithCityDate(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{})
	server.Clock.Set(time.Date(2027, time.January, 9, 21, 0, 0, 0, time.UTC))

	stats := getStats(owner, business.ID)

	require.Len(t, stats.Days, 30)
	assert.Equal(t, "2026-12-12", stats.Days[0].Date.String())
	assert.Equal(t, "2027-01-10", stats.Days[29].Date.String())
	assert.Equal(t, api.BusinessStats{Days: stats.Days}, stats)
}

func TestStatsSplitCheckInsByPeriod(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{})
	for _, ageDays := range []int{0, 0, 29, 30, 59, 60} {
		visitedAt := testutil.StartTime.AddDate(0, 0, -ageDays)
		testutil.InsertRow(server, model.CheckIn{
			UserID: server.CreateMember().User.ID, PlaceID: business.ID, NeighborhoodID: business.NeighborhoodID,
			VisitedAt: visitedAt, VisitedOn: business.Timezone.GetDate(visitedAt),
		})
	}

	stats := getStats(owner, business.ID)

	assert.Equal(t, 3, stats.CheckInCount)
	assert.Equal(t, 2, stats.PreviousCheckInCount)
	assert.Equal(t, []int{1, 0, 2}, []int{stats.Days[0].CheckInCount, stats.Days[1].CheckInCount, stats.Days[29].CheckInCount})
}

func TestStatsCountVisibleReviewsFromCityMidnight(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{})
	for _, review := range []model.Review{
		{Rating: 1, Status: model.ContentVisible, CreatedAt: periodStart.Add(-time.Second)},
		{Rating: 4, Status: model.ContentVisible, CreatedAt: periodStart},
		{Rating: 5, Status: model.ContentVisible, OwnerReply: new("Thanks"), ReplyAt: &testutil.StartTime},
		{Rating: 1, Status: model.ContentRemoved, RemovalReason: new("Spam")},
	} {
		review.UserID, review.PlaceID, review.NeighborhoodID = server.CreateMember().User.ID, business.ID, business.NeighborhoodID
		review.Text = "Good coffee and quiet tables."
		testutil.InsertRow(server, review)
	}

	stats := getStats(owner, business.ID)

	assert.Equal(t, 2, stats.ReviewCount)
	assert.Equal(t, new(4.5), stats.RatingAvg)
	assert.Equal(t, 2, stats.UnansweredReviewCount)
}

func TestStatsCountSavesOfPeriod(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{})
	for _, createdAt := range []time.Time{periodStart.Add(-time.Second), periodStart} {
		testutil.InsertRow(server, model.SavedPlace{UserID: server.CreateMember().User.ID, PlaceID: business.ID, CreatedAt: createdAt})
	}

	assert.Equal(t, 1, getStats(owner, business.ID).SaveCount)
}

func TestStatsCountMessagesUnreadByOwner(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{})
	for _, unreadCount := range []int{2, 3} {
		testutil.InsertRow(server, model.Thread{
			PlaceID: business.ID, UserID: server.CreateMember().User.ID, OwnerID: owner.User.ID, UnreadForOwner: unreadCount, UnreadForUser: 7,
		})
	}

	assert.Equal(t, 5, getStats(owner, business.ID).UnreadMessageCount)
}
