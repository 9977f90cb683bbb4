package messaging_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func listThreads(viewer *testutil.Client, query string) api.ThreadList {
	return testutil.Decode[api.ThreadList](viewer.Get("/threads"+query), http.StatusOK)
}

func getThreadIDs(list api.ThreadList) (threadIDs []uuid.UUID) {
	for _, thread := range list.Items {
		threadIDs = append(threadIDs, thread.ID)
	}
	return threadIDs
}

func getThread(conversation testutil.Conversation, viewer *testutil.Client) api.Thread {
	return testutil.Decode[api.Thread](viewer.Get(conversation.Path), http.StatusOK)
}

func countUnreadMessages(viewer *testutil.Client) int {
	return testutil.Decode[api.UnreadSummary](viewer.Get("/me/unread"), http.StatusOK).MessageCount
}

func TestInboxShowsThreadFromTheViewersSide(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()
	conversation.SendMessage(conversation.Member, "Hello")
	lastMessage := conversation.SendMessage(conversation.Member, "Are you open?")

	inbox := listThreads(conversation.Owner, "")

	require.Len(t, inbox.Items, 1)
	thread := inbox.Items[0]
	assert.Equal(t, api.ThreadRoleOwner, thread.Role)
	assert.Equal(t, "Sara", thread.Member.DisplayName)
	assert.Equal(t, conversation.Place.Name, thread.Place.Name)
	assert.Equal(t, &lastMessage, thread.LastMessage)
	assert.Equal(t, lastMessage.CreatedAt, thread.LastMessageAt)
	assert.Equal(t, 2, thread.UnreadForOwner)
}

func TestThreadOmitsUnreadCountOfTheOtherSide(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()
	conversation.SendMessage(conversation.Member, "Hello")
	conversation.SendMessage(conversation.Owner, "Welcome")

	memberThread, ownerThread := getThread(conversation, conversation.Member), getThread(conversation, conversation.Owner)

	assert.Equal(t, []int{1, 0}, []int{memberThread.UnreadForUser, memberThread.UnreadForOwner})
	assert.Equal(t, []int{0, 1}, []int{ownerThread.UnreadForUser, ownerThread.UnreadForOwner})
}

func TestInboxOmitsThreadWithoutMessages(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()

	assert.Empty(t, listThreads(conversation.Member, "").Items)
	assert.Empty(t, listThreads(conversation.Owner, "").Items)
}

func TestInboxOfUserWhoIsBothOwnerAndMember(t *testing.T) {
	server := testutil.StartServer(t)
	first := server.CreateConversation()
	viewer := first.Owner
	second := viewer.OpenConversation(server.CreateOwnedPlace(model.Place{}))
	third := server.CreateMember().OpenConversation(first.Place, viewer)
	first.SendMessage(first.Member, "1")
	third.SendMessage(third.Member, "2")
	second.SendMessage(second.Owner, "3")
	first.SendMessage(viewer, "4")

	t.Run("pages through both roles by last message", func(t *testing.T) {
		firstPage := listThreads(viewer, "?limit=2")
		secondPage := listThreads(viewer, "?limit=2&cursor="+*firstPage.NextCursor)

		assert.Equal(t, []uuid.UUID{first.ID, second.ID}, getThreadIDs(firstPage))
		assert.Equal(t, []uuid.UUID{third.ID}, getThreadIDs(secondPage))
		assert.Nil(t, secondPage.NextCursor)
	})
	t.Run("filters by place", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{first.ID, third.ID}, getThreadIDs(listThreads(viewer, "?placeId="+first.Place.ID.String())))
	})
	t.Run("counts unread messages of both roles", func(t *testing.T) {
		assert.Equal(t, 3, countUnreadMessages(viewer))
	})
}

func TestThreadIsNotFoundForNonParticipants(t *testing.T) {
	server := testutil.StartServer(t)
	conversation := server.CreateConversation()
	conversation.SendMessage(conversation.Member, "Hello")

	for _, viewer := range []*testutil.Client{server.CreateMember(), server.CreateModerator()} {
		requireThreadNotFound(t, conversation, viewer)
	}
}

func requireThreadNotFound(t *testing.T, conversation testutil.Conversation, viewer *testutil.Client) {
	t.Helper()
	viewer.Get(conversation.Path).RequireStatus(http.StatusNotFound)
	viewer.Get(conversation.Path + "/messages").RequireStatus(http.StatusNotFound)
	viewer.Post(conversation.Path+"/messages", testutil.JSON{"body": "Hello"}).RequireStatus(http.StatusNotFound)
	viewer.Post(conversation.Path+"/read", nil).RequireStatus(http.StatusNotFound)
	viewer.Put(conversation.Path+"/block", nil).RequireStatus(http.StatusNotFound)
	viewer.Delete(conversation.Path + "/block").RequireStatus(http.StatusNotFound)
	require.Empty(t, listThreads(viewer, "?placeId="+conversation.Place.ID.String()).Items)
	require.Zero(t, countUnreadMessages(viewer))
}

func TestThreadOfHiddenPlace(t *testing.T) {
	server := testutil.StartServer(t)
	conversation := server.CreateConversation()
	message := conversation.SendMessage(conversation.Owner, "Your order is ready")
	require.NoError(t, server.DB.Model(&conversation.Place).Update("status", model.PlaceHidden).Error)

	t.Run("is not found for the member", func(t *testing.T) {
		requireThreadNotFound(t, conversation, conversation.Member)
	})
	t.Run("is read-only for the owner", func(t *testing.T) {
		response := conversation.Owner.Post(conversation.Path+"/messages", testutil.JSON{"body": "Hello"})

		response.RequireError(http.StatusUnprocessableEntity, "thread_place_unlisted")
		assert.Len(t, listThreads(conversation.Owner, "").Items, 1)
		assert.Equal(t, []api.Message{message}, conversation.ListMessages(conversation.Owner))
	})
	t.Run("returns when the place is restored", func(t *testing.T) {
		require.NoError(t, server.DB.Model(&conversation.Place).Update("status", model.PlaceApproved).Error)

		assert.Equal(t, []api.Message{message}, conversation.ListMessages(conversation.Member))
		assert.Equal(t, 1, countUnreadMessages(conversation.Member))
	})
}
