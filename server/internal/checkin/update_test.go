package checkin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func getCheckInPath(result api.CheckInResult) string {
	return "/checkins/" + result.ID.String()
}

func TestMemberSharesOneCheckInWithSharingOff(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()
	created := member.CreateCheckIn(server.CreatePlace(model.Place{}))

	response := member.Patch(getCheckInPath(created), testutil.JSON{"isShared": true})

	assert.True(t, testutil.Decode[api.CheckIn](response, http.StatusOK).IsShared)
	assert.Len(t, testutil.ListRows[model.FeedEntry](server), 1)
}

func TestMedicalCheckInCannotBeShared(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()
	created := member.CreateCheckIn(server.CreatePlace(model.Place{CategoryID: category.Pharmacy}))

	response := member.Patch(getCheckInPath(created), testutil.JSON{"isShared": true})

	assert.False(t, created.IsShareable)
	response.RequireError(http.StatusUnprocessableEntity, "check_in_not_shareable")
}

func TestAnotherMembersCheckInIsNotFound(t *testing.T) {
	server := testutil.StartServer(t)
	path := getCheckInPath(server.CreateMember().CreateCheckIn(server.CreatePlace(model.Place{})))
	otherMember := server.CreateMember()

	otherMember.Patch(path, testutil.JSON{"isShared": true}).RequireStatus(http.StatusNotFound)
	otherMember.Delete(path).RequireStatus(http.StatusNotFound)
}

func TestDeletionReversesPointsOnce(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()
	member.CreateCheckIn(server.CreatePlace(model.Place{}))
	path := getCheckInPath(member.CreateCheckIn(server.CreatePlace(model.Place{})))

	member.Delete(path).RequireStatus(http.StatusNoContent)
	member.Delete(path).RequireStatus(http.StatusNotFound)

	assert.Equal(t, 2, getUserPoints(server, member))
}

func TestReviewIsVisitedWhileAnyCheckInExists(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})
	review := insertReview(server, member, cafe)
	first := member.CreateCheckIn(cafe)
	server.Clock.Advance(24 * time.Hour)
	second := member.CreateCheckIn(cafe)

	member.Delete(getCheckInPath(first))
	assert.True(t, testutil.FindRow[model.Review](server, review.ID).IsVisited)

	member.Delete(getCheckInPath(second))
	assert.False(t, testutil.FindRow[model.Review](server, review.ID).IsVisited)
}
