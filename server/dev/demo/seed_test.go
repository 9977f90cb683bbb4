package demo_test

import (
	"io"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/dev/demo"
	"dorobar.app/server/internal/config"
	"dorobar.app/server/internal/feed"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/moderation"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/search"
	"dorobar.app/server/internal/testutil"
)

var (
	previewPosition = geo.Point{Lat: 35.7246, Lng: 51.4069}
	firstPage       = paging.Request{Limit: 20}
	// earlyInMonth is 00:10 on 1 Bahman 1405 in Tehran, when the least activity counts for the leaderboard.
	earlyInMonth = time.Date(2027, time.January, 20, 20, 40, 0, 0, time.UTC)
)

func startEmptyServer(t *testing.T) *testutil.Server {
	server := testutil.StartServer(t)
	require.NoError(t, server.DB.Exec("DELETE FROM neighborhoods; DELETE FROM cities").Error)
	return server
}

func seedServer(t *testing.T, server *testutil.Server, dataDirectory string) error {
	settings, err := config.Load(server.Environment)
	require.NoError(t, err)
	return demo.Seed(t.Context(), demo.Options{Settings: settings, Now: server.Clock.Now(), DataDirectory: dataDirectory, Progress: io.Discard})
}

func TestSeedPopulates(t *testing.T) {
	server := startEmptyServer(t)
	server.Clock.Set(earlyInMonth)

	require.NoError(t, seedServer(t, server, ""))

	var member model.User
	require.NoError(t, server.DB.Take(&member, "email = 'member@dorobar.test'").Error)
	t.Run("search", func(t *testing.T) {
		result, err := server.Services.Search.SearchPlaces(t.Context(), search.Criteria{Origin: previewPosition}, firstPage)
		require.NoError(t, err)
		require.Len(t, result.Items, firstPage.Limit)
		assert.Equal(t, new("Narenj Kitchen"), result.Items[0].Place.NameEn)
		assert.NotNil(t, result.Items[0].Place.CoverKey)
	})
	t.Run("feed", func(t *testing.T) {
		page, err := server.Services.Feed.GetFeed(t.Context(), *member.HomeNeighborhoodID, feed.FilterAll, &member, firstPage)
		require.NoError(t, err)
		assert.Len(t, page.Items, firstPage.Limit)
	})
	t.Run("leaderboard", func(t *testing.T) {
		stats, err := server.Services.Points.GetUserStats(t.Context(), member)
		require.NoError(t, err)
		assert.Equal(t, new(12), stats.Rank)
	})
	t.Run("inbox", func(t *testing.T) {
		unreadCount, err := server.Services.Messaging.CountUnreadMessages(t.Context(), member.ID)
		require.NoError(t, err)
		assert.Equal(t, 3, unreadCount)
	})
	t.Run("moderation queues", func(t *testing.T) {
		summary, err := server.Services.Moderation.GetSummary(t.Context())
		require.NoError(t, err)
		assert.Equal(t, moderation.Summary{RegistrationCount: 5, ClaimCount: 2, CorrectionCount: 3, ReportCount: 4}, summary)
	})
}

func TestSeedSkipsDatabaseWithData(t *testing.T) {
	server := testutil.StartServer(t)

	require.NoError(t, seedServer(t, server, ""))

	assert.Empty(t, testutil.ListRows[model.User](server))
}

func TestDiscardIncompleteSeedDeletesRowsOfFailedSeed(t *testing.T) {
	server := startEmptyServer(t)
	require.ErrorContains(t, seedServer(t, server, t.TempDir()), "DEV_DATA_DIR")
	require.NotEmpty(t, testutil.ListRows[model.City](server))

	require.NoError(t, demo.DiscardIncompleteSeed(server.DB))

	assert.Empty(t, testutil.ListRows[model.City](server))
}

func TestDiscardIncompleteSeedKeepsOtherData(t *testing.T) {
	server := testutil.StartServer(t)

	require.NoError(t, demo.DiscardIncompleteSeed(server.DB))

	assert.NotEmpty(t, testutil.ListRows[model.City](server))
}
