package moderation_test

import (
	"encoding/base64"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func listPlaces(moderator *testutil.Client, path string) api.ModerationPlaceList {
	return testutil.Decode[api.ModerationPlaceList](moderator.Get(path), http.StatusOK)
}

func listPlaceNames(list api.ModerationPlaceList) (names []string) {
	for _, item := range list.Items {
		names = append(names, item.Name)
	}
	return names
}

func TestRegistrationsArePagedInSubmissionOrder(t *testing.T) {
	server := testutil.StartServer(t)
	moderator := server.CreateModerator()
	server.CreatePlace(model.Place{Name: "Resubmitted", Status: model.PlacePending, SubmittedAt: testutil.StartTime.Add(time.Hour)})
	server.CreatePlace(model.Place{Name: "Pending", Status: model.PlacePending})
	server.CreatePlace(model.Place{Name: "Approved"})

	firstPage := listPlaces(moderator, "/moderation/registrations?limit=1")
	lastPage := listPlaces(moderator, "/moderation/registrations?cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"Pending"}, listPlaceNames(firstPage))
	assert.Equal(t, []string{"Resubmitted"}, listPlaceNames(lastPage))
}

func TestRegistrationsFlagNearbyDuplicates(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{Name: "Docharkheh Cafe"})
	server.CreatePlace(model.Place{Name: "Cafe Narenj", Status: model.PlacePending})
	server.CreatePlace(model.Place{Name: "کافه دوچرخه", NameEn: new("Cafe Docharkheh"), Status: model.PlacePending})
	server.CreatePlace(model.Place{Name: "Cafe Docharkheh", Status: model.PlacePending, Location: testutil.MoveNorth(1000)})

	var duplicateFlags []bool
	for _, item := range listPlaces(server.CreateModerator(), "/moderation/registrations").Items {
		duplicateFlags = append(duplicateFlags, item.HasDuplicates)
	}

	assert.Equal(t, []bool{false, true, false}, duplicateFlags)
}

func TestPlaceDetailHasOwnerAndDuplicatesOtherThanItself(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{Name: "Cafe Docharkheh"})
	duplicate := server.CreatePlace(model.Place{Name: "Docharkheh Cafe", Location: testutil.MoveNorth(20)})

	detail := testutil.Decode[api.ModerationPlaceDetail](server.CreateModerator().Get(getPlacePath(business.ID)), http.StatusOK)

	assert.Equal(t, owner.User.ID, detail.Owner.ID)
	require.Len(t, detail.Duplicates, 1)
	assert.Equal(t, duplicate.ID, detail.Duplicates[0].ID)
	assert.InDelta(t, 20, *detail.Duplicates[0].DistanceMeters, 0.01)
}

func TestPlaceSearchFiltersByTextAndStatus(t *testing.T) {
	server := testutil.StartServer(t)
	moderator := server.CreateModerator()
	server.CreatePlace(model.Place{Name: "Narenj"})
	server.CreatePlace(model.Place{Name: "Narenjestan", Status: model.PlaceHidden})
	server.CreatePlace(model.Place{Name: "کیک یزدی", Status: model.PlacePending})

	for query, expected := range map[string][]string{
		"q=+":                             {"Narenj", "Narenjestan", "کیک یزدی"},
		"q=NAR":                           {"Narenj", "Narenjestan"},
		"q=nar&status=approved":           {"Narenj"},
		"status=hidden":                   {"Narenjestan"},
		"q=" + url.QueryEscape("كيك"):     {"کیک یزدی"},
		"q=%25":                           nil,
		"q=" + url.QueryEscape(`a & !b\`): nil,
	} {
		assert.ElementsMatch(t, expected, listPlaceNames(listPlaces(moderator, "/moderation/places?"+query)), query)
	}
}

func TestPlaceSearchPagesWithoutRepeats(t *testing.T) {
	server := testutil.StartServer(t)
	moderator := server.CreateModerator()
	expected := []string{"Narenj", "Toranj", "Limoo"}
	for _, name := range expected {
		server.CreatePlace(model.Place{Name: name})
	}

	firstPage := listPlaces(moderator, "/moderation/places?limit=2")
	lastPage := listPlaces(moderator, "/moderation/places?cursor="+*firstPage.NextCursor)

	assert.ElementsMatch(t, expected, append(listPlaceNames(firstPage), listPlaceNames(lastPage)...))
}

func TestListsRefuseCorruptCursor(t *testing.T) {
	moderator := testutil.StartServer(t).CreateModerator()

	for _, list := range []string{"registrations", "places", "claims", "corrections", "members", "audit-log"} {
		for _, content := range []string{"corrupt", "null", "{}"} {
			cursor := base64.RawURLEncoding.EncodeToString([]byte(content))
			moderator.Get("/moderation/"+list+"?cursor="+cursor).RequireError(http.StatusBadRequest, "invalid_cursor")
		}
	}
}

func TestSummaryCountsUndecidedItemsAndReportedTargets(t *testing.T) {
	server := testutil.StartServer(t)
	cafe := server.CreatePlace(model.Place{})
	server.CreatePlace(model.Place{Status: model.PlacePending})
	review := server.CreateMember().CreateReview(cafe.ID, 1)
	for _, status := range []model.DecisionStatus{model.DecisionPending, model.DecisionPending, model.DecisionRejected} {
		member := server.CreateMember()
		testutil.InsertRow(server, model.Claim{PlaceID: cafe.ID, UserID: member.User.ID, Status: status})
		testutil.InsertRow(server, model.Correction{
			PlaceID: cafe.ID, UserID: member.User.ID, Status: status, Suggestion: model.Suggestion{Kind: model.CorrectionClosed},
		})
		member.Post("/reports", testutil.JSON{"targetType": "review", "targetId": review.ID, "reason": "Spam"}).RequireStatus(http.StatusCreated)
	}

	summary := testutil.Decode[api.ModerationSummary](server.CreateModerator().Get("/moderation/summary"), http.StatusOK)

	assert.Equal(t, api.ModerationSummary{RegistrationCount: 1, ClaimCount: 2, CorrectionCount: 2, ReportCount: 1}, summary)
}
