package account_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func exportAccount(member *testutil.Client) testutil.JSON {
	return testutil.Decode[testutil.JSON](member.Get("/me/export"), http.StatusOK)
}

func TestExportHasEveryRecordKindInCamelCase(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()
	createEveryRecordKind(server, member, server.CreateMember())

	response := member.Get("/me/export")

	export := testutil.Decode[testutil.JSON](response, http.StatusOK)
	assert.Subset(t, export["profile"], testutil.JSON{"email": member.User.Email, "displayName": member.User.DisplayName})
	for section, expectedFields := range map[string]testutil.JSON{
		"reviews":       {"placeName": "Cafe Narenj", "rating": 4.0, "text": testutil.ReviewText},
		"replies":       {"text": "Reply by Sara"},
		"photos":        {"url": server.URL + "/media/" + testutil.ListRows[model.Photo](server)[0].StorageKey},
		"checkIns":      {"placeName": "Cafe Narenj", "isShared": false},
		"pointEvents":   {"kind": "review", "amount": 10.0},
		"savedPlaces":   {"placeName": "Cafe Narenj"},
		"messages":      {"body": "Message by Sara", "isOwn": true},
		"notifications": {"event": "reviewReceived"},
		"businesses":    {"menuItems": []any{testutil.JSON{"name": "Tea", "price": 500_000.0, "description": nil}}},
		"claims":        {"note": "Claim by Sara"},
		"corrections":   {"note": "Correction by Sara", "placeName": "Cafe Narenj"},
		"reports":       {"reason": "Report by Sara"},
		"blocks":        {"name": "Cafe Narenj"},
	} {
		require.NotEmpty(t, export[section], section)
		assert.Subset(t, export[section].([]any)[0], expectedFields, section)
	}
	assert.NotRegexp(t, `"([A-Z]|\w*_)\w*":`, string(response.Body))
}

func TestExportOmitsOtherMembersRecords(t *testing.T) {
	server := testutil.StartServer(t)
	createEveryRecordKind(server, server.CreateMember(), server.CreateMember())

	export := exportAccount(server.CreateMember())

	assert.Len(t, export["sessions"], 1)
	for section, content := range export {
		if !slices.Contains([]string{"exportedAt", "profile", "sessions"}, section) {
			assert.Equal(t, []any{}, content, section)
		}
	}
}

func TestExportDoesNotIdentifyOwnerOfMessagedAndBlockedBusiness(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()
	owner := server.CreateUser(model.User{Email: "reza@dorobar.test", DisplayName: "Reza", PushToken: new("reza-token")})
	createEveryRecordKind(server, member, owner)

	export := exportAccount(member)

	assert.NotRegexp(t, "(?i)reza|"+owner.User.ID.String(), fmt.Sprint(export))
}

func TestExportHasOnlyMessagesVisibleToMember(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()
	business, owner := server.CreateOwnedPlace(model.Place{})
	thread := createThread(server, member, business)
	createMessage(server, thread, member, model.Message{Body: "received"})
	createMessage(server, thread, member, model.Message{Body: "removed", Status: model.ContentRemoved})
	createMessage(server, thread, member, model.Message{Body: "from blocked sender", IsDropped: true})
	createMessage(server, thread, owner, model.Message{Body: "sent while blocked", IsDropped: true})

	messages := exportAccount(owner)["messages"].([]any)

	require.Len(t, messages, 2)
	assert.Subset(t, messages[0], testutil.JSON{"body": "received", "isOwn": false})
	assert.Subset(t, messages[1], testutil.JSON{"body": "sent while blocked", "status": "visible"})
	assert.NotContains(t, messages[1], "isDropped")
}
