package feed_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func listPopularPlaces(server *testutil.Server) []api.PopularPlace {
	path := fmt.Sprintf("/popular-places?lat=%f&lng=%f", testutil.Origin.Lat, testutil.Origin.Lng)
	return testutil.Decode[api.PopularPlaceList](server.Visitor.Get(path), http.StatusOK).Items
}

func TestPopularPlacesAreOrderedByActivityCount(t *testing.T) {
	server := testutil.StartServer(t)
	resident := createResident(server, server.Neighborhood)
	mostActive := server.CreatePlace(model.Place{Location: testutil.MoveNorth(2900)})
	resident.CreateCheckIn(server.CreatePlace(model.Place{}))
	resident.CreateCheckIn(mostActive)
	insertReview(server, resident, mostActive)

	items := listPopularPlaces(server)

	require.Len(t, items, 2)
	assert.Equal(t, mostActive.ID, items[0].ID)
	assert.Equal(t, 2, items[0].ActivityCount)
	assert.InDelta(t, 2900, *items[0].DistanceMeters, 0.01)
}

func TestPopularPlacesIgnoreIneligibleActivity(t *testing.T) {
	server := testutil.StartServer(t)
	insertReview(server, server.CreateMember(), server.CreatePlace(model.Place{Name: "Expired"}))
	server.Clock.Advance(7 * 24 * time.Hour)
	member := server.CreateMember()
	member.CreateCheckIn(server.CreatePlace(model.Place{Name: "Private check-in"}))
	insertReview(server, member, server.CreatePlace(model.Place{Name: "Distant", Location: testutil.MoveNorth(3100)}))
	insertReview(server, member, server.CreatePlace(model.Place{Name: "Hidden", Status: model.PlaceHidden}))
	insertReview(server, server.CreateUser(model.User{SuspendedAt: &testutil.StartTime}), server.CreatePlace(model.Place{Name: "Suspended author"}))

	assert.Empty(t, listPopularPlaces(server))
}
