package points_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/localtime"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/points"
	"dorobar.app/server/internal/testutil"
)

func getLeaderboardPath(area model.Neighborhood) string {
	return "/neighborhoods/" + area.ID.String() + "/leaderboard?"
}

func getLeaderboard(client *testutil.Client, area model.Neighborhood, query string) api.Leaderboard {
	return testutil.Decode[api.Leaderboard](client.Get(getLeaderboardPath(area)+query), http.StatusOK)
}

// createRankedMember returns a resident of area who has the points of reviewCount reviews there.
func createRankedMember(t *testing.T, server *testutil.Server, area model.Neighborhood, name string, reviewCount int) *testutil.Client {
	member := server.CreateUser(model.User{DisplayName: name, HomeNeighborhoodID: &area.ID})
	for range reviewCount {
		contribution := points.Contribution{Kind: model.PointReview, SourceID: uuid.New(), UserID: member.User.ID, NeighborhoodID: area.ID}
		require.NoError(t, points.AwardContribution(server.DB, contribution, server.Clock.Now()))
	}
	return member
}

func formatEntries(entries ...api.LeaderboardEntry) (lines []string) {
	for _, entry := range entries {
		lines = append(lines, fmt.Sprintf("%d %s %d", entry.Rank, entry.User.DisplayName, entry.Points))
	}
	return lines
}

func TestLeaderboard(t *testing.T) {
	server := testutil.StartServer(t)
	area := server.Neighborhood
	second := createRankedMember(t, server, area, "Arash", 1)
	third := createRankedMember(t, server, area, "Babak", 1)
	first := createRankedMember(t, server, area, "Sara", 3)

	t.Run("orders by points, then by the earlier last event", func(t *testing.T) {
		assert.Equal(t, []string{"1 Sara 30", "2 Arash 10", "3 Babak 10"}, formatEntries(getLeaderboard(server.Visitor, area, "").Items...))
	})
	t.Run("has the own entry on every page", func(t *testing.T) {
		firstPage := getLeaderboard(third, area, "limit=1")
		secondPage := getLeaderboard(third, area, "limit=1&cursor="+*firstPage.NextCursor)

		assert.Equal(t, []string{"2 Arash 10"}, formatEntries(secondPage.Items...))
		assert.Equal(t, []string{"3 Babak 10", "3 Babak 10"}, formatEntries(*firstPage.OwnEntry, *secondPage.OwnEntry))
	})
	t.Run("counts the points that pass the next rank", func(t *testing.T) {
		assert.Nil(t, getLeaderboard(first, area, "").PointsToNextRank)
		assert.Equal(t, new(21), getLeaderboard(second, area, "").PointsToNextRank)
		assert.Equal(t, new(1), getLeaderboard(third, area, "").PointsToNextRank)
	})
	t.Run("rejects a cursor without a rank", func(*testing.T) {
		server.Visitor.Get(getLeaderboardPath(area)+"cursor=e30").RequireError(http.StatusBadRequest, "invalid_cursor")
	})
	t.Run("is not found for an unknown neighborhood", func(*testing.T) {
		server.Visitor.Get(getLeaderboardPath(model.Neighborhood{ID: uuid.New()})).RequireStatus(http.StatusNotFound)
	})
}

func TestLeaderboardOmitsZeroTotals(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()
	member.Delete("/checkins/" + member.CreateCheckIn(server.CreatePlace(model.Place{})).ID.String())

	leaderboard := getLeaderboard(member, server.Neighborhood, "")

	assert.Empty(t, leaderboard.Items)
	assert.Nil(t, leaderboard.OwnEntry)
}

func TestSuspendedMemberHoldsNoRank(t *testing.T) {
	server := testutil.StartServer(t)
	suspended := createRankedMember(t, server, server.Neighborhood, "Suspended", 2)
	member := createRankedMember(t, server, server.Neighborhood, "Sara", 1)
	require.NoError(t, server.DB.Model(&suspended.User).Update("suspended_at", server.Clock.Now()).Error)

	leaderboard := getLeaderboard(member, server.Neighborhood, "")

	assert.Equal(t, []string{"1 Sara 10"}, formatEntries(leaderboard.Items...))
	assert.Equal(t, 1, leaderboard.OwnEntry.Rank)
}

func TestLeaderboardResetsAtLocalMidnightOfCalendarMonth(t *testing.T) {
	server := testutil.StartServer(t)
	for _, testCase := range []struct {
		name                       string
		calendar                   localtime.Calendar
		monthStart, nextMonthStart string
		nextMonthDayCount          int
	}{
		{"Gregorian month", localtime.Gregorian, "2027-01-01", "2027-02-01", 28},
		{"Gregorian leap February", localtime.Gregorian, "2028-01-01", "2028-02-01", 29},
		{"Esfand of common year 1405", localtime.Persian, "2027-01-21", "2027-02-20", 29},
		{"Nowruz after common year 1405", localtime.Persian, "2027-02-20", "2027-03-21", 31},
		{"Esfand of leap year 1408", localtime.Persian, "2030-01-20", "2030-02-19", 30},
		{"Nowruz after leap year 1408", localtime.Persian, "2030-02-19", "2030-03-21", 31},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			city := server.CreateCity(model.City{Name: testCase.name, Calendar: testCase.calendar})
			area := server.CreateNeighborhood(model.Neighborhood{Name: "Center", City: &city})
			midnight, err := time.ParseInLocation(time.DateOnly, testCase.nextMonthStart, city.Timezone.GetLocation())
			require.NoError(t, err)
			server.Clock.Set(midnight.Add(-time.Second))
			createRankedMember(t, server, area, "Sara", 1)

			before := getLeaderboard(server.Visitor, area, "")
			server.Clock.Set(midnight)
			after := getLeaderboard(server.Visitor, area, "")

			assert.Len(t, before.Items, 1)
			assert.Equal(t, testCase.monthStart, before.MonthStart.String())
			assert.Zero(t, before.RemainingDayCount)
			assert.Empty(t, after.Items)
			assert.Equal(t, testCase.nextMonthStart, after.MonthStart.String())
			assert.Equal(t, testCase.nextMonthDayCount-1, after.RemainingDayCount)
		})
	}
}

func TestUserStatsHoldRankProgressAndDistinctPlaceCount(t *testing.T) {
	server := testutil.StartServer(t)
	createRankedMember(t, server, server.Neighborhood, "Sara", 6)
	member, cafe := createRankedMember(t, server, server.Neighborhood, "Arash", 5), server.CreatePlace(model.Place{})
	member.CreateCheckIn(cafe)
	server.Clock.Advance(24 * time.Hour)
	member.CreateCheckIn(cafe)

	actual := testutil.Decode[api.UserStats](member.Get("/me/stats"), http.StatusOK)

	expected := api.UserStats{Rank: new(2), VisitedPlaceCount: 1, LevelPoints: 50, NextLevel: new(api.LevelInsider), NextLevelPoints: new(150)}
	assert.Equal(t, expected, actual)
}

func TestUserStatsOmitNextLevelAtHighestLevel(t *testing.T) {
	member := testutil.StartServer(t).CreateUser(model.User{Points: 500})

	assert.Equal(t, api.UserStats{LevelPoints: 500}, testutil.Decode[api.UserStats](member.Get("/me/stats"), http.StatusOK))
}
