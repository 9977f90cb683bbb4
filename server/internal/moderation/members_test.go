package moderation_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func getMemberPath(member *testutil.Client) string {
	return "/moderation/members/" + member.User.ID.String()
}

func suspendMember(moderator, member *testutil.Client) api.ModerationMember {
	return testutil.Decode[api.ModerationMember](moderator.Post(getMemberPath(member)+"/suspend", reasonInput), http.StatusOK)
}

func TestSuspensionEndsSessions(t *testing.T) {
	server := testutil.StartServer(t)
	moderator, member := server.CreateModerator(), server.CreateMember()

	suspended := suspendMember(moderator, member)

	assert.NotNil(t, suspended.SuspendedAt)
	assert.Equal(t, new("Spam"), suspended.SuspensionReason)
	assert.Len(t, testutil.ListRows[model.Session](server), 1)
	member.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestSuspensionClosesSockets(t *testing.T) {
	const closeCodeUnauthenticated = 4401
	server := testutil.StartServer(t)
	member := server.CreateMember()
	socket := member.ConnectSocket()

	suspendMember(server.CreateModerator(), member)

	socket.RequireClose(closeCodeUnauthenticated)
}

func TestReinstatedMemberCanSignIn(t *testing.T) {
	server := testutil.StartServer(t)
	moderator, member := server.CreateModerator(), server.CreateMember()
	suspendMember(moderator, member)

	reinstated := testutil.Decode[api.ModerationMember](moderator.Post(getMemberPath(member)+"/reinstate", nil), http.StatusOK)

	assert.Nil(t, reinstated.SuspendedAt)
	assert.Nil(t, reinstated.SuspensionReason)
	assert.Equal(t, []model.AuditAction{model.AuditMemberSuspended, model.AuditMemberReinstated}, server.ListAuditActions())
	server.Visitor.SignIn(member.User.Email).Get("/me").RequireStatus(http.StatusOK)
}

func TestModeratorCannotBeSuspended(t *testing.T) {
	server := testutil.StartServer(t)

	response := server.CreateModerator().Post(getMemberPath(server.CreateModerator())+"/suspend", reasonInput)

	response.RequireError(http.StatusUnprocessableEntity, "cannot_suspend_moderator")
}

func TestConcurrentDecisionsOnMemberHaveOneOutcome(t *testing.T) {
	server := testutil.StartServer(t)
	path := getMemberPath(server.CreateMember())

	server.DecideConcurrently(path+"/suspend", path+"/suspend")
	server.DecideConcurrently(path+"/reinstate", path+"/reinstate")

	assert.Len(t, server.ListAuditActions(), 2)
}

func TestMemberSearchMatchesNamePartOrWholeEmail(t *testing.T) {
	server := testutil.StartServer(t)
	moderator := server.CreateModerator()
	server.CreateUser(model.User{DisplayName: "Kian D.", Email: "owner@dorobar.test"})
	server.CreateUser(model.User{DisplayName: "100% Local", SuspendedAt: &testutil.StartTime})
	server.CreateUser(model.User{DisplayName: "کیان"})

	for query, expected := range map[string][]string{
		"q=kian+":                      {"Kian D."},
		"q=Owner@Dorobar.test":         {"Kian D."},
		"q=owner@dorobar":              nil,
		"q=" + url.QueryEscape("كيان"): {"کیان"},
		"q=%25":                        {"100% Local"},
		"q=_":                          nil,
		"q=%5C":                        nil,
		"q=kian&suspended=true":        nil,
		"suspended=true":               {"100% Local"},
		"suspended=false":              {"کیان", "Kian D.", "Test Moderator"},
	} {
		response := moderator.Get("/moderation/members?" + query)

		var names []string
		for _, member := range testutil.Decode[api.ModerationMemberList](response, http.StatusOK).Items {
			names = append(names, member.DisplayName)
		}
		assert.Equal(t, expected, names, query)
		assert.NotContains(t, string(response.Body), "@")
	}
}
