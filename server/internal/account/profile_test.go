package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func updateProfile(member *testutil.Client, changes testutil.JSON) api.User {
	return testutil.Decode[api.User](member.Patch("/me", changes), http.StatusOK)
}

func getProfile(member *testutil.Client) api.User {
	return testutil.Decode[api.User](member.Get("/me"), http.StatusOK)
}

func TestUpdateStoresEveryField(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateUser(model.User{EmailsUnreadMessages: true})

	profile := updateProfile(member, testutil.JSON{
		"displayName": "Sara", "homeNeighborhoodId": server.Neighborhood.ID, "sharesCheckIns": true,
		"acceptsRules": true, "language": "fa", "emailsUnreadMessages": false, "pushToken": "device-token",
	})

	assert.Equal(t, "Sara", profile.DisplayName)
	assert.Equal(t, server.Neighborhood.ID, profile.HomeNeighborhood.ID)
	assert.True(t, profile.SharesCheckIns)
	assert.True(t, profile.AcceptsRules)
	assert.EqualValues(t, "fa", profile.Language)
	assert.False(t, profile.EmailsUnreadMessages)
	assert.Equal(t, new("device-token"), testutil.FindRow[model.User](server, profile.ID).PushToken)
	assert.Equal(t, profile, getProfile(member))
}

func TestUpdateKeepsOmittedAndReadOnlyFields(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateUser(model.User{SharesCheckIns: true, HomeNeighborhoodID: &server.Neighborhood.ID})
	expected := getProfile(member)

	for _, changes := range []testutil.JSON{
		{}, {"homeNeighborhoodId": nil}, {"role": "moderator", "points": 500, "email": "other@dorobar.test"}, {"DISPLAYNAME": "x"},
	} {
		assert.Equal(t, expected, updateProfile(member, changes), "changes %v", changes)
	}
}

func TestUpdateChangesOnlyTheCaller(t *testing.T) {
	server := testutil.StartServer(t)
	otherMember := server.CreateMember()
	expected := getProfile(otherMember)

	updateProfile(server.CreateMember(), testutil.JSON{"displayName": "Sara", "acceptsRules": true})

	assert.Equal(t, expected, getProfile(otherMember))
}

func TestFirstRulesAcceptanceIsKept(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateUser(model.User{RulesAcceptedAt: &testutil.StartTime})

	updateProfile(member, testutil.JSON{"acceptsRules": false})
	updateProfile(member, testutil.JSON{"acceptsRules": true})

	assert.Equal(t, &testutil.StartTime, testutil.FindRow[model.User](server, member.User.ID).RulesAcceptedAt)
}

func TestUnknownHomeNeighborhoodChangesNothing(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	response := member.Patch("/me", testutil.JSON{"displayName": "Sara", "homeNeighborhoodId": uuid.New()})

	assert.Contains(t, *response.RequireError(http.StatusBadRequest, "unknown_home_neighborhood").Fields, "homeNeighborhoodId")
	assert.Equal(t, member.User.DisplayName, getProfile(member).DisplayName)
}

func TestDisplayNameNeedsVisibleCharacters(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	for _, displayName := range []string{"\u200c\u200c", "\u200b \u200f", "\u3164\u3164", "\u2800\u2800", "\u064e\u064e", "\x01\x02", "a\u200b"} {
		response := member.Patch("/me", testutil.JSON{"displayName": displayName})

		assert.Contains(t, *response.RequireError(http.StatusBadRequest, "invalid_display_name").Fields, "displayName")
	}
}

func TestDisplayNameIsOneLineWithoutControlCharacters(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	for displayName, expected := range map[string]string{
		"Sara\r\n  Karimi": "Sara Karimi", "\u202eSara\a": "Sara", "علی\u200cرضا": "علی\u200cرضا", "🌸🌸": "🌸🌸",
	} {
		assert.Equal(t, expected, updateProfile(member, testutil.JSON{"displayName": displayName}).DisplayName)
	}
}
