package review_test

import (
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

const (
	propertySeed       = 20270109
	roundCount         = 40
	operationsPerRound = 12
	// roundInterval makes the rounds cross a month boundary.
	roundInterval = 18 * time.Hour
)

// mismatchQueries each select the rows whose stored aggregate differs from its source rows.
var mismatchQueries = map[string]string{
	"users.points against point_events": `
		SELECT id FROM users WHERE points <> (SELECT coalesce(sum(amount), 0) FROM point_events WHERE user_id = users.id)`,
	"users.points against contributions": `
		SELECT id FROM users WHERE points <> 10 * review_count
			+ 5 * (SELECT count(*) FROM photos WHERE user_id = users.id AND status = 'visible' AND review_id IS NOT NULL)
			+ 2 * (SELECT count(*) FROM check_ins WHERE user_id = users.id)`,
	"users.review_count": `
		SELECT id FROM users WHERE review_count <> (SELECT count(*) FROM reviews WHERE user_id = users.id AND status = 'visible')`,
	"monthly_totals": `
		SELECT user_id FROM monthly_totals FULL JOIN (
			SELECT user_id, neighborhood_id, date_trunc('month', created_at AT TIME ZONE 'Asia/Tehran')::date AS month_start, sum(amount)
			FROM point_events GROUP BY 1, 2, 3
		) AS expected USING (user_id, neighborhood_id, month_start) WHERE points IS DISTINCT FROM sum`,
	"places.rating_avg, rating_count": `
		SELECT id FROM places WHERE (rating_avg, rating_count) <> (
			SELECT coalesce(sum(rating)::float8 / count(*), 0), count(*) FROM reviews WHERE place_id = places.id AND status = 'visible')`,
	"places.rating_histogram": `
		SELECT id FROM places, generate_series(1, 5) AS stars WHERE (rating_histogram ->> (stars - 1))::integer <> (
			SELECT count(*) FROM reviews WHERE place_id = places.id AND status = 'visible' AND rating = stars)`,
	"places.photo_count, cover_key": `
		SELECT id FROM places WHERE (photo_count, coalesce(cover_key, '')) <> (
			SELECT count(*), coalesce((array_agg(storage_key ORDER BY created_at DESC))[1], '')
			FROM photos WHERE place_id = places.id AND status = 'visible')`,
	"reviews.has_photos": `
		SELECT id FROM reviews WHERE has_photos <> EXISTS (SELECT FROM photos WHERE review_id = reviews.id AND status = 'visible')`,
}

// operands are the random arguments of one operation. Its rows may not exist or may change concurrently.
type operands struct {
	member, moderator                     *testutil.Client
	placeID, reviewID, photoID, checkInID uuid.UUID
	rating                                int
}

type operation struct {
	weight      int
	sendRequest func(operands) testutil.Response
}

var operations = map[string]operation{
	"createReview": {5, func(o operands) testutil.Response { return o.member.PostReview(o.placeID, o.rating) }},
	"updateReview": {2, func(o operands) testutil.Response {
		return o.member.Put("/reviews/"+o.reviewID.String(), testutil.JSON{"rating": o.rating, "text": testutil.ReviewText})
	}},
	"deleteReview":  {1, func(o operands) testutil.Response { return o.member.Delete("/reviews/" + o.reviewID.String()) }},
	"removeReview":  {1, func(o operands) testutil.Response { return o.moderator.RemoveContent("reviews", o.reviewID) }},
	"uploadPhoto":   {7, func(o operands) testutil.Response { return o.member.PostPhoto(o.placeID, &o.reviewID) }},
	"deletePhoto":   {2, func(o operands) testutil.Response { return o.member.Delete("/photos/" + o.photoID.String()) }},
	"removePhoto":   {2, func(o operands) testutil.Response { return o.moderator.RemoveContent("photos", o.photoID) }},
	"createCheckIn": {2, func(o operands) testutil.Response { return postCheckIn(o.member, o.placeID) }},
	"deleteCheckIn": {1, func(o operands) testutil.Response { return o.member.Delete("/checkins/" + o.checkInID.String()) }},
}

func TestAggregatesEqualTheirSourceRowsUnderRandomConcurrentOperations(t *testing.T) {
	server := testutil.StartServer(t)
	random := rand.New(rand.NewPCG(propertySeed, 0))
	moderator, members := server.CreateModerator(), []*testutil.Client{server.CreateMember(), server.CreateMember()}
	operationNames := listWeightedOperationNames()
	successCounts := map[string]int{}
	var placeIDs []uuid.UUID

	for round := range roundCount {
		// A removed review is final, so the places are replaced regularly.
		if round%8 == 0 {
			placeIDs = []uuid.UUID{server.CreatePlace(model.Place{}).ID, server.CreatePlace(model.Place{}).ID}
		}
		names, statuses := make([]string, operationsPerRound), make([]int, operationsPerRound)
		var requests sync.WaitGroup
		for index := range names {
			names[index] = pickItem(random, operationNames)
			arguments := operands{member: pickItem(random, members), moderator: moderator, placeID: pickItem(random, placeIDs), rating: 1 + random.IntN(5)}
			arguments.loadRowIDs(t, server)
			requests.Go(func() { statuses[index] = operations[names[index]].sendRequest(arguments).Status })
		}
		requests.Wait()

		for index, status := range statuses {
			require.Less(t, status, http.StatusInternalServerError, "%s in round %d", names[index], round)
			if status < http.StatusBadRequest {
				successCounts[names[index]]++
			}
		}
		requireConsistentAggregates(t, server, round)
		server.Clock.Advance(roundInterval)
	}
	require.Len(t, successCounts, len(operations), "an operation never succeeded")
	t.Log("successful operations:", successCounts)
}

func requireConsistentAggregates(t *testing.T, server *testutil.Server, round int) {
	for aggregate, query := range mismatchQueries {
		var mismatchedIDs []uuid.UUID
		require.NoError(t, server.DB.Raw(query).Scan(&mismatchedIDs).Error)
		require.Empty(t, mismatchedIDs, "%s after round %d", aggregate, round)
	}
}

// loadRowIDs selects the member's latest rows at the place. The ID of a missing row stays zero.
func (o *operands) loadRowIDs(t *testing.T, server *testutil.Server) {
	row := server.DB.Raw(`SELECT
		(SELECT id FROM reviews WHERE user_id = @userID AND place_id = @placeID),
		(SELECT id FROM photos WHERE user_id = @userID AND place_id = @placeID ORDER BY created_at DESC LIMIT 1),
		(SELECT id FROM check_ins WHERE user_id = @userID AND place_id = @placeID ORDER BY visited_at DESC LIMIT 1)`,
		map[string]any{"userID": o.member.User.ID, "placeID": o.placeID}).Row()
	require.NoError(t, row.Scan(&o.reviewID, &o.photoID, &o.checkInID))
}

func listWeightedOperationNames() (names []string) {
	for _, name := range slices.Sorted(maps.Keys(operations)) {
		names = append(names, slices.Repeat([]string{name}, operations[name].weight)...)
	}
	return names
}

func pickItem[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}
