package search_test

import (
	"fmt"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

// summaryDefinitions compute the rows of each summary table from places.
var summaryDefinitions = map[string]string{
	"search_vocabulary": `SELECT string_to_table(search_words, ' '), count(*) FROM places WHERE status = 'approved' GROUP BY 1`,
	"map_cells": `SELECT level, get_cell_index(lng, level), get_cell_index(lat, level), category_id,
			count(*), sum(lat::numeric), sum(lng::numeric)
		FROM places, generate_series(4, 18) AS level WHERE status = 'approved' GROUP BY 1, 2, 3, 4`,
}

func assertSummariesAreCurrent(t *testing.T, server *testutil.Server) {
	t.Helper()
	for table, definition := range summaryDefinitions {
		var differenceCount int
		query := fmt.Sprintf(`WITH expected AS (%s)
			SELECT count(*) FROM ((TABLE expected EXCEPT TABLE %[2]s) UNION ALL (TABLE %[2]s EXCEPT TABLE expected)) AS differences`,
			definition, table)
		require.NoError(t, server.DB.Raw(query).Scan(&differenceCount).Error)
		assert.Zero(t, differenceCount, table)
	}
}

func TestSummariesFollowEveryWriteToPlaces(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreateRandomPlaces(100)

	for _, testCase := range []struct{ name, statement string }{
		{"approval", "UPDATE places SET status = 'approved'"},
		{"hiding", "UPDATE places SET status = 'hidden' WHERE search_words LIKE '%yas%'"},
		{"renaming", "UPDATE places SET search_words = 'renamed' WHERE category_id = 'gym'"},
		{"moving", "UPDATE places SET lat = lat + 0.0005"},
		{"category change", "UPDATE places SET category_id = 'cafe' WHERE category_id = 'pool'"},
		{"upsert", `INSERT INTO places (
				city_id, neighborhood_id, timezone, category_id, name, lat, lng, address, hours, status, slug, source,
				submitted_at, created_at, search_tokens, search_words, open_minutes
			) SELECT city_id, neighborhood_id, timezone, category_id, name, lat, lng + 1, address, hours, status, slug || suffix, source,
				submitted_at, created_at, search_tokens, search_words, open_minutes
			FROM places, unnest(ARRAY['', '-copy']) AS suffix
			ON CONFLICT (slug) DO UPDATE SET lng = excluded.lng`},
		{"deletion", "DELETE FROM places"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			require.NoError(t, server.DB.Exec(testCase.statement).Error)

			assertSummariesAreCurrent(t, server)
		})
	}
}

func TestRatingUpdateQueuesNoSummaryChange(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{})
	tx := server.DB.Begin()
	defer tx.Rollback()

	require.NoError(t, tx.Exec("UPDATE places SET rating_avg = 5, rating_count = 1, photo_count = 1").Error)

	var queuedCount int64
	require.NoError(t, tx.Table("place_change_queue").Count(&queuedCount).Error)
	assert.Zero(t, queuedCount)
}

func TestWritersInOppositeOrderDoNotDeadlock(t *testing.T) {
	server := testutil.StartServer(t)
	var places []model.Place
	for _, name := range []string{"Alborz", "Zagros", "Zagros", "Alborz"} {
		places = append(places, server.CreatePlace(model.Place{Name: name, Status: model.PlacePending}))
	}
	var writers errgroup.Group
	var firstUpdates sync.WaitGroup
	firstUpdates.Add(2)

	for pair := range slices.Chunk(places, 2) {
		writers.Go(func() error {
			return server.DB.Transaction(func(tx *gorm.DB) error {
				assert.NoError(t, tx.Model(&pair[0]).Update("status", model.PlaceApproved).Error)
				firstUpdates.Done()
				firstUpdates.Wait()
				return tx.Model(&pair[1]).Update("status", model.PlaceApproved).Error
			})
		})
	}

	require.NoError(t, writers.Wait())
	assertSummariesAreCurrent(t, server)
}
