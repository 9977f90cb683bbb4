package checkin_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func getUserPoints(server *testutil.Server, member *testutil.Client) int {
	return testutil.FindRow[model.User](server, member.User.ID).Points
}

func insertReview(server *testutil.Server, member *testutil.Client, place model.Place) model.Review {
	return testutil.InsertRow(server, model.Review{
		UserID: member.User.ID, PlaceID: place.ID, NeighborhoodID: place.NeighborhoodID, Rating: 4, Status: model.ContentVisible,
	})
}

func TestCheckInAtExactly300MetersAwardsPoints(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})

	result := testutil.Decode[api.CheckInResult](member.PostCheckIn(cafe, testutil.MoveNorth(300)), http.StatusCreated)

	assert.Equal(t, 2, result.PointsAwarded)
	assert.Equal(t, 2, getUserPoints(server, member))
}

func TestCheckInBeyond300MetersIsRejected(t *testing.T) {
	server := testutil.StartServer(t)

	response := server.CreateMember().PostCheckIn(server.CreatePlace(model.Place{}), testutil.MoveNorth(300.01))

	assert.Equal(t, "You need to be at the place to check in.", response.RequireError(http.StatusUnprocessableEntity, "too_far").Message)
	assert.Empty(t, testutil.ListRows[model.CheckIn](server))
}

func TestCheckInAtPendingPlaceIsNotFound(t *testing.T) {
	server := testutil.StartServer(t)
	pending := server.CreatePlace(model.Place{Status: model.PlacePending})

	server.CreateMember().PostCheckIn(pending, testutil.MoveNorth(1000)).RequireStatus(http.StatusNotFound)
}

func TestConcurrentRepeatsCreateOneCheckIn(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})

	statuses := make([]int, 4)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = member.PostCheckIn(cafe, cafe.Location).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{201, 200, 200, 200}, statuses)
	assert.Len(t, testutil.ListRows[model.CheckIn](server), 1)
	assert.Equal(t, 2, getUserPoints(server, member))
}

func TestRepeatBeforeLocalMidnightReturnsFirstCheckIn(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})
	first := member.CreateCheckIn(cafe)
	server.Clock.Advance(12*time.Hour - time.Second)

	repeat := testutil.Decode[api.CheckInResult](member.PostCheckIn(cafe, cafe.Location), http.StatusOK)

	assert.Equal(t, api.CheckInResult{CheckIn: first.CheckIn, PointsAwarded: 0, VisitCount: 1}, repeat)
}

func TestCheckInAfterLocalMidnightIsNew(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})
	member.CreateCheckIn(cafe)
	server.Clock.Advance(12 * time.Hour)

	second := member.CreateCheckIn(cafe)

	assert.Equal(t, "2027-01-10", second.VisitedOn.String())
	assert.Equal(t, 2, second.VisitCount)
}

func TestReplayOnLaterDateReturnsFirstResult(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember().WithHeader("Idempotency-Key", uuid.NewString()), server.CreatePlace(model.Place{})
	first := member.CreateCheckIn(cafe)
	server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, first, member.CreateCheckIn(cafe))
	assert.Equal(t, 2, getUserPoints(server, member))
}

func TestCheckInStartsSharedOnlyWithSharingOnAtNonMedicalPlace(t *testing.T) {
	server := testutil.StartServer(t)
	for _, testCase := range []struct {
		sharesCheckIns bool
		categoryID     category.ID
		expected       bool
	}{{true, category.Cafe, true}, {false, category.Cafe, false}, {true, category.Clinic, false}, {true, category.Pharmacy, false}} {
		member := server.CreateUser(model.User{SharesCheckIns: testCase.sharesCheckIns})

		result := member.CreateCheckIn(server.CreatePlace(model.Place{CategoryID: testCase.categoryID}))

		assert.Equal(t, testCase.expected, result.IsShared, "%+v", testCase)
	}
}
