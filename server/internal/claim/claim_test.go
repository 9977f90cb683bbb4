package claim_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

var reasonInput = testutil.JSON{"reason": "No answer on the phone"}

func postClaim(member *testutil.Client, placeID uuid.UUID) testutil.Response {
	return member.Post("/places/"+placeID.String()+"/claims", testutil.JSON{"note": "Call the shop and ask for Kian."})
}

func createClaim(member *testutil.Client, placeID uuid.UUID) api.Claim {
	return testutil.Decode[api.Claim](postClaim(member, placeID), http.StatusCreated)
}

func getDecisionPath(claim api.Claim, decision string) string {
	return "/moderation/claims/" + claim.ID.String() + "/" + decision
}

func approveClaim(server *testutil.Server, claim api.Claim) {
	server.CreateModerator().Post(getDecisionPath(claim, "approve"), nil).RequireStatus(http.StatusNoContent)
}

func rejectClaim(server *testutil.Server, claim api.Claim) {
	server.CreateModerator().Post(getDecisionPath(claim, "reject"), reasonInput).RequireStatus(http.StatusNoContent)
}

func listOwnClaims(member *testutil.Client) []api.Claim {
	return testutil.Decode[api.ClaimList](member.Get("/me/claims"), http.StatusOK).Items
}

func TestOnlyApprovedUnownedPlaceCanBeClaimed(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()
	owned, _ := server.CreateOwnedPlace(model.Place{})
	hidden := server.CreatePlace(model.Place{Status: model.PlaceHidden})

	postClaim(member, owned.ID).RequireError(http.StatusConflict, "place_has_owner")
	postClaim(member, hidden.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestSecondPendingClaimIsRefused(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})
	createClaim(member, cafe.ID)

	postClaim(member, cafe.ID).RequireError(http.StatusConflict, "claim_pending")
}

func TestReplayedClaimReturnsFirstResult(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember().WithHeader("Idempotency-Key", uuid.NewString()), server.CreatePlace(model.Place{})
	expected := createClaim(member, cafe.ID)

	assert.Equal(t, expected, createClaim(member, cafe.ID))
}

func TestApprovalMakesClaimantTheOwner(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})

	approveClaim(server, createClaim(member, cafe.ID))

	stored := testutil.FindRow[model.Place](server, cafe.ID)
	assert.True(t, stored.IsOwnedBy(member.User.ID))
	assert.True(t, stored.IsCurated)
	assert.Equal(t, model.RoleOwner, testutil.FindRow[model.User](server, member.User.ID).Role)
	assert.Equal(t, []model.AuditAction{model.AuditClaimApproved}, server.ListAuditActions())
	assert.Equal(t, []model.NotificationEvent{model.EventClaimApproved}, server.ListNotificationEvents(member.User.ID))
	assert.Empty(t, listOwnClaims(member))
}

func TestApprovalWithdrawsReviewOfClaimant(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})
	member.CreateReview(cafe.ID, 5)
	server.CreateMember().CreateReview(cafe.ID, 3)

	approveClaim(server, createClaim(member, cafe.ID))

	assert.Equal(t, 3.0, testutil.FindRow[model.Place](server, cafe.ID).RatingAvg)
	assert.Zero(t, testutil.FindRow[model.User](server, member.User.ID).Points)
}

func TestApprovalRejectsCompetingClaimInClaimantsLanguage(t *testing.T) {
	server := testutil.StartServer(t)
	competitor, cafe := server.CreateUser(model.User{Language: i18n.Persian}), server.CreatePlace(model.Place{})
	createClaim(competitor, cafe.ID)

	approveClaim(server, createClaim(server.CreateMember(), cafe.ID))

	assert.Equal(t, new("مالکیت شخص دیگری تأیید شد."), listOwnClaims(competitor)[0].StatusReason)
	assert.Equal(t, []model.NotificationEvent{model.EventClaimRejected}, server.ListNotificationEvents(competitor.User.ID))
}

func TestRejectionGivesClaimantTheReason(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})

	rejectClaim(server, createClaim(member, cafe.ID))

	claim := listOwnClaims(member)[0]
	assert.EqualValues(t, model.DecisionRejected, claim.Status)
	assert.Equal(t, reasonInput["reason"], *claim.StatusReason)
	assert.Nil(t, claim.Place.OwnerID)
	assert.Equal(t, []model.AuditAction{model.AuditClaimRejected}, server.ListAuditActions())
	assert.Equal(t, []model.NotificationEvent{model.EventClaimRejected}, server.ListNotificationEvents(member.User.ID))
}

func TestNewClaimSupersedesRejectedClaim(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})
	rejectClaim(server, createClaim(member, cafe.ID))
	createClaim(server.CreateMember(), cafe.ID)

	latest := createClaim(member, cafe.ID)

	assert.Equal(t, []api.Claim{latest}, listOwnClaims(member))
}

func TestClaimOfHiddenPlaceIsUnlistedAndStaysPending(t *testing.T) {
	server := testutil.StartServer(t)
	member, moderator, cafe := server.CreateMember(), server.CreateModerator(), server.CreatePlace(model.Place{})
	claim := createClaim(member, cafe.ID)
	moderator.Post("/moderation/places/"+cafe.ID.String()+"/hide", reasonInput).RequireStatus(http.StatusOK)

	moderator.Post(getDecisionPath(claim, "approve"), nil).RequireError(http.StatusUnprocessableEntity, "claimed_place_hidden")

	assert.Equal(t, model.DecisionPending, testutil.FindRow[model.Claim](server, claim.ID).Status)
	assert.Empty(t, listOwnClaims(member))
}

func TestConcurrentDecisionsOnClaimHaveOneOutcome(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})
	claim := createClaim(member, cafe.ID)

	successIndex := server.DecideConcurrently(getDecisionPath(claim, "approve"), getDecisionPath(claim, "reject"))

	assert.Equal(t, successIndex == 0, testutil.FindRow[model.Place](server, cafe.ID).IsOwnedBy(member.User.ID))
	assert.Len(t, server.ListAuditActions(), 1)
	assert.Len(t, server.ListNotificationEvents(member.User.ID), 1)
}

func TestConcurrentApprovalsOfCompetingClaimsSetOneOwner(t *testing.T) {
	server := testutil.StartServer(t)
	cafe := server.CreatePlace(model.Place{})
	members := []*testutil.Client{server.CreateMember(), server.CreateMember()}
	firstClaim, secondClaim := createClaim(members[0], cafe.ID), createClaim(members[1], cafe.ID)

	successIndex := server.DecideConcurrently(getDecisionPath(firstClaim, "approve"), getDecisionPath(secondClaim, "approve"))

	assert.True(t, testutil.FindRow[model.Place](server, cafe.ID).IsOwnedBy(members[successIndex].User.ID))
}

func TestQueueListsPendingClaimsOldestFirst(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{})
	rejectClaim(server, createClaim(member, cafe.ID))
	older, newer := createClaim(member, cafe.ID), createClaim(server.CreateMember(), cafe.ID)

	queue := testutil.Decode[api.ModerationClaimList](server.CreateModerator().Get("/moderation/claims"), http.StatusOK).Items

	require.Len(t, queue, 2)
	assert.Equal(t, []api.Claim{older, newer}, []api.Claim{queue[0].Claim, queue[1].Claim})
	assert.Equal(t, member.User.ID, queue[0].Claimant.ID)
}
