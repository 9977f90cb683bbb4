package moderation_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

var reasonInput = testutil.JSON{"reason": "Spam"}

var decisionCases = []struct {
	decision       string
	from, to       model.PlaceStatus
	expectedReason *string
	expectedAction model.AuditAction
	expectedEvent  model.NotificationEvent
}{
	{"approve", model.PlacePending, model.PlaceApproved, nil, model.AuditPlaceApproved, model.EventPlaceApproved},
	{"reject", model.PlacePending, model.PlaceRejected, new("Spam"), model.AuditPlaceRejected, model.EventPlaceRejected},
	{"hide", model.PlaceApproved, model.PlaceHidden, new("Spam"), model.AuditPlaceHidden, model.EventPlaceHidden},
	{"restore", model.PlaceHidden, model.PlaceApproved, nil, model.AuditPlaceRestored, model.EventPlaceRestored},
}

func getPlacePath(placeID uuid.UUID) string {
	return "/moderation/places/" + placeID.String()
}

func getLatestAuditEntry(moderator *testutil.Client) api.AuditEntry {
	return testutil.Decode[api.AuditEntryList](moderator.Get("/moderation/audit-log"), http.StatusOK).Items[0]
}

func TestPlaceDecisionIsStoredAuditedAndNotified(t *testing.T) {
	server := testutil.StartServer(t)
	moderator := server.CreateModerator()
	for _, testCase := range decisionCases {
		business, owner := server.CreateOwnedPlace(model.Place{Status: testCase.from, StatusReason: new("Earlier reason")})

		actual := testutil.Decode[api.Place](moderator.Post(getPlacePath(business.ID)+"/"+testCase.decision, reasonInput), http.StatusOK)

		assert.EqualValues(t, testCase.to, actual.Status)
		assert.Equal(t, testCase.expectedReason, actual.StatusReason)
		assert.True(t, testutil.FindRow[model.Place](server, business.ID).IsCurated)
		assert.Equal(t, []model.NotificationEvent{testCase.expectedEvent}, server.ListNotificationEvents(owner.User.ID))
		entry := getLatestAuditEntry(moderator)
		assert.Equal(t, api.AuditEntry{
			ID: entry.ID, CreatedAt: entry.CreatedAt, Action: api.AuditAction(testCase.expectedAction),
			ModeratorName: "Test Moderator", TargetID: business.ID, TargetName: business.Name, Reason: testCase.expectedReason,
		}, entry)
	}
}

func TestRegistrationAppearsInSearchAfterApproval(t *testing.T) {
	server := testutil.StartServer(t)
	business := testutil.Decode[api.PlaceDetail](server.CreateMember().Post("/businesses", testutil.BuildBusinessInput(nil)), http.StatusCreated)
	searchPath := fmt.Sprintf("/places?q=docharkheh&lat=%v&lng=%v", business.Lat, business.Lng)
	require.Empty(t, testutil.Decode[api.PlaceList](server.Visitor.Get(searchPath), http.StatusOK).Items)

	server.CreateModerator().Post(getPlacePath(business.ID)+"/approve", nil).RequireStatus(http.StatusOK)

	assert.Len(t, testutil.Decode[api.PlaceList](server.Visitor.Get(searchPath), http.StatusOK).Items, 1)
}

func TestPlaceDecisionInAnyOtherStatusIsRefused(t *testing.T) {
	server := testutil.StartServer(t)
	moderator := server.CreateModerator()
	for _, status := range []model.PlaceStatus{model.PlacePending, model.PlaceApproved, model.PlaceRejected, model.PlaceHidden} {
		path := getPlacePath(server.CreatePlace(model.Place{Status: status}).ID)
		for _, testCase := range decisionCases {
			if testCase.from != status {
				moderator.Post(path+"/"+testCase.decision, reasonInput).RequireError(http.StatusConflict, "already_decided")
			}
		}
	}

	assert.Empty(t, server.ListAuditActions())
}

func TestConcurrentDecisionsOnRegistrationHaveOneOutcome(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{Status: model.PlacePending})
	path := getPlacePath(business.ID)

	successIndex := server.DecideConcurrently(path+"/approve", path+"/approve", path+"/reject", path+"/reject")

	assert.Equal(t, successIndex < 2, testutil.FindRow[model.Place](server, business.ID).Status == model.PlaceApproved)
	assert.Len(t, server.ListAuditActions(), 1)
	assert.Len(t, server.ListNotificationEvents(owner.User.ID), 1)
}

func TestReplayedApprovalSucceedsWithoutSecondEffect(t *testing.T) {
	server := testutil.StartServer(t)
	moderator := server.CreateModerator().WithHeader("Idempotency-Key", uuid.NewString())
	path := getPlacePath(server.CreatePlace(model.Place{Status: model.PlacePending}).ID) + "/approve"
	moderator.Post(path, nil).RequireStatus(http.StatusOK)

	moderator.Post(path, nil).RequireStatus(http.StatusOK)

	assert.Len(t, server.ListAuditActions(), 1)
}

func TestModeratorEditCuratesPlaceAndKeepsStatus(t *testing.T) {
	server := testutil.StartServer(t)
	business := server.CreatePlace(model.Place{Status: model.PlaceRejected})

	response := server.CreateModerator().Put(getPlacePath(business.ID), testutil.BuildBusinessInput(testutil.JSON{"name": "Toranj"}))

	actual := testutil.Decode[api.Place](response, http.StatusOK)
	assert.Equal(t, "Toranj", actual.Name)
	assert.EqualValues(t, model.PlaceRejected, actual.Status)
	assert.True(t, testutil.FindRow[model.Place](server, business.ID).IsCurated)
	assert.Equal(t, []model.AuditAction{model.AuditPlaceEdited}, server.ListAuditActions())
}
