package correction_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

var (
	nameInput   = testutil.JSON{"kind": "name", "name": "Toranj"}
	closedInput = testutil.JSON{"kind": "closed"}
)

func postCorrection(member *testutil.Client, placeID uuid.UUID, input testutil.JSON) testutil.Response {
	return member.Post("/places/"+placeID.String()+"/corrections", input)
}

func createCorrection(member *testutil.Client, placeID uuid.UUID, input testutil.JSON) api.Correction {
	return testutil.Decode[api.Correction](postCorrection(member, placeID, input), http.StatusCreated)
}

func getDecisionPath(correction api.Correction, decision string) string {
	return "/moderation/corrections/" + correction.ID.String() + "/" + decision
}

// applyCorrection returns the stored place afterwards.
func applyCorrection(server *testutil.Server, correction api.Correction) model.Place {
	server.CreateModerator().Post(getDecisionPath(correction, "apply"), nil).RequireStatus(http.StatusNoContent)
	return testutil.FindRow[model.Place](server, correction.Place.ID)
}

func TestCorrectionNeedsValidValueOfItsKind(t *testing.T) {
	server := testutil.StartServer(t)
	cafe := server.CreatePlace(model.Place{NameEn: new("Narenj")})

	for _, testCase := range []struct {
		input         testutil.JSON
		expectedField string
	}{
		{testutil.JSON{"kind": "hours", "hours": []testutil.JSON{}}, "hours"},
		{testutil.JSON{"kind": "phone", "name": "Toranj"}, "phone"},
		{testutil.JSON{"kind": "phone", "phone": "123"}, "phone"},
		{testutil.JSON{"kind": "name"}, "name"},
		{testutil.JSON{"kind": "name", "name": "\u200c"}, "name"},
		{testutil.JSON{"kind": "location", "lng": 51.41}, "lat"},
		{testutil.JSON{"kind": "location", "lat": 35.75}, "lng"},
	} {
		failure := testutil.Decode[api.ErrorResponse](postCorrection(server.CreateMember(), cafe.ID, testCase.input), http.StatusBadRequest)

		assert.Contains(t, *failure.Fields, testCase.expectedField)
	}
}

func TestCorrectedLocationMustStayInCity(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember(), server.CreatePlace(model.Place{Source: model.SourceCSV, SourceKey: new("1")})
	karaj := server.CreateCity(model.City{Name: "Karaj"})
	server.CreateNeighborhood(model.Neighborhood{City: &karaj, Name: "Azimiyeh", Center: geo.Point{Lat: 35.83, Lng: 51}})

	postCorrection(member, cafe.ID, testutil.JSON{"kind": "location", "lat": 0, "lng": 0}).
		RequireError(http.StatusUnprocessableEntity, "outside_covered_area")
	postCorrection(member, cafe.ID, testutil.JSON{"kind": "location", "lat": 35.83, "lng": 51}).
		RequireError(http.StatusUnprocessableEntity, "outside_city")
}

func TestCorrectionKeepsOnlyNormalizedValueOfItsKind(t *testing.T) {
	server := testutil.StartServer(t)
	input := testutil.JSON{"kind": "phone", "phone": "۰۲۱۵۵۵۰۰۱۴۲", "name": "Toranj", "lat": 1, "note": ""}

	correction := createCorrection(server.CreateMember(), server.CreatePlace(model.Place{}).ID, input)

	assert.Equal(t, api.CorrectionInput{Kind: "phone", Phone: new("+982155500142")}, correction.CorrectionInput)
	assert.Nil(t, correction.Place.Phone)
}

func TestUnapprovedPlaceTakesNoCorrection(t *testing.T) {
	server := testutil.StartServer(t)
	pending := server.CreatePlace(model.Place{Status: model.PlacePending})

	postCorrection(server.CreateMember(), pending.ID, nameInput).RequireError(http.StatusNotFound, "not_found")
}

func TestReplayedCorrectionReturnsFirstResult(t *testing.T) {
	server := testutil.StartServer(t)
	member, cafe := server.CreateMember().WithHeader("Idempotency-Key", uuid.NewString()), server.CreatePlace(model.Place{})
	expected := createCorrection(member, cafe.ID, nameInput)

	assert.Equal(t, expected, createCorrection(member, cafe.ID, nameInput))
}

func TestAppliedCorrectionChangesOneFactAndCuratesPlace(t *testing.T) {
	server := testutil.StartServer(t)
	tajrish := server.CreateNeighborhood(model.Neighborhood{Name: "Tajrish", Center: testutil.MoveNorth(5000)})
	week := hours.Week{{Weekday: 0, Opens: "09:00", Closes: "17:00"}}

	for _, testCase := range []struct {
		input       testutil.JSON
		setExpected func(*model.Place)
	}{
		{testutil.JSON{"kind": "hours", "hours": week}, func(row *model.Place) { row.Hours = week }},
		{testutil.JSON{"kind": "phone", "phone": "02155500142"}, func(row *model.Place) { row.Phone = new("+982155500142") }},
		{nameInput, func(row *model.Place) { row.Name = "Toranj" }},
		{
			testutil.JSON{"kind": "location", "lat": tajrish.Center.Lat, "lng": tajrish.Center.Lng},
			func(row *model.Place) { row.Location, row.NeighborhoodID = tajrish.Center, tajrish.ID },
		},
	} {
		expected := testutil.FindRow[model.Place](server, server.CreatePlace(model.Place{}).ID)
		expected.IsCurated = true
		testCase.setExpected(&expected)

		actual := applyCorrection(server, createCorrection(server.CreateMember(), expected.ID, testCase.input))

		assert.Equal(t, expected, actual)
	}
}

func TestNameCorrectionReplacesNameOfItsScript(t *testing.T) {
	server := testutil.StartServer(t)

	for _, testCase := range []struct{ name, suggestion, expectedName, expectedNameEn string }{
		{"نارنج", "Toranj", "نارنج", "Toranj"},
		{"نارنج", "ترنج", "ترنج", "Narenj"},
		{"Narenj", "Toranj", "Toranj", "Toranj"},
	} {
		cafe := server.CreatePlace(model.Place{Name: testCase.name, NameEn: new("Narenj")})

		actual := applyCorrection(server, createCorrection(server.CreateMember(), cafe.ID, testutil.JSON{"kind": "name", "name": testCase.suggestion}))

		assert.Equal(t, testCase.expectedName, actual.Name)
		assert.Equal(t, testCase.expectedNameEn, *actual.NameEn)
	}
}

func TestClosedCorrectionHidesPlaceAndNotifiesAuthorAndOwner(t *testing.T) {
	server := testutil.StartServer(t)
	cafe, owner := server.CreateOwnedPlace(model.Place{})
	author := server.CreateMember()

	actual := applyCorrection(server, createCorrection(author, cafe.ID, closedInput))

	assert.Equal(t, model.PlaceHidden, actual.Status)
	assert.Equal(t, new("Reported as permanently closed."), actual.StatusReason)
	assert.True(t, actual.IsCurated)
	assert.Equal(t, []model.NotificationEvent{model.EventPlaceHidden}, server.ListNotificationEvents(owner.User.ID))
	assert.Equal(t, []model.NotificationEvent{model.EventCorrectionApplied}, server.ListNotificationEvents(author.User.ID))
}

func TestTwoClosedCorrectionsHidePlaceOnce(t *testing.T) {
	server := testutil.StartServer(t)
	cafe := server.CreatePlace(model.Place{})
	first, second := createCorrection(server.CreateMember(), cafe.ID, closedInput), createCorrection(server.CreateMember(), cafe.ID, closedInput)

	applyCorrection(server, first)
	applyCorrection(server, second)

	assert.Equal(t, []model.AuditAction{model.AuditPlaceHidden, model.AuditCorrectionApplied, model.AuditCorrectionApplied}, server.ListAuditActions())
}

func TestRejectedCorrectionLeavesPlaceUnchanged(t *testing.T) {
	server := testutil.StartServer(t)
	author, expected := server.CreateMember(), testutil.FindRow[model.Place](server, server.CreatePlace(model.Place{}).ID)
	correction := createCorrection(author, expected.ID, nameInput)

	server.CreateModerator().Post(getDecisionPath(correction, "reject"), testutil.JSON{"reason": "Wrong"}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, testutil.FindRow[model.Place](server, expected.ID))
	assert.Equal(t, []model.AuditAction{model.AuditCorrectionRejected}, server.ListAuditActions())
	assert.Equal(t, []model.NotificationEvent{model.EventCorrectionRejected}, server.ListNotificationEvents(author.User.ID))
}

func TestConcurrentDecisionsOnCorrectionHaveOneOutcome(t *testing.T) {
	server := testutil.StartServer(t)
	correction := createCorrection(server.CreateMember(), server.CreatePlace(model.Place{}).ID, nameInput)

	successIndex := server.DecideConcurrently(getDecisionPath(correction, "apply"), getDecisionPath(correction, "reject"))

	assert.Equal(t, successIndex == 0, testutil.FindRow[model.Place](server, correction.Place.ID).Name == "Toranj")
	assert.Len(t, server.ListAuditActions(), 1)
}

func TestQueueListsPendingCorrectionsOldestFirst(t *testing.T) {
	server := testutil.StartServer(t)
	author, cafe := server.CreateMember(), server.CreatePlace(model.Place{})
	applyCorrection(server, createCorrection(author, cafe.ID, nameInput))
	older := createCorrection(author, cafe.ID, testutil.JSON{"kind": "hours", "hours": hours.Week{{Opens: "09:00", Closes: "17:00"}}})
	newer := createCorrection(author, cafe.ID, closedInput)

	queue := testutil.Decode[api.ModerationCorrectionList](server.CreateModerator().Get("/moderation/corrections"), http.StatusOK).Items

	require.Len(t, queue, 2)
	assert.Equal(t, []api.Correction{older, newer}, []api.Correction{queue[0].Correction, queue[1].Correction})
	assert.Equal(t, author.User.ID, queue[0].Author.ID)
}
