package messaging_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func TestRetryAfterLostResponseHasNoSecondEffect(t *testing.T) {
	server := testutil.StartServer(t)
	conversation := server.CreateConversation()
	sender := conversation.Member.WithHeader("Idempotency-Key", uuid.NewString())
	message := conversation.SendMessage(sender, "Hello")

	replayedMessage := conversation.SendMessage(sender, "Hello")

	assert.Equal(t, message, replayedMessage)
	assert.Len(t, conversation.ListMessages(conversation.Owner), 1)
	assert.Equal(t, 1, countUnreadMessages(conversation.Owner))
	assert.Len(t, testutil.ListRows[model.Notification](server), 1)
}

func TestConcurrentMessagesKeepOrderAndCountsConsistent(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()
	participants := []*testutil.Client{conversation.Member, conversation.Owner}

	var requests sync.WaitGroup
	for _, sender := range slices.Repeat(participants, 10) {
		requests.Go(func() { conversation.SendMessage(sender, "Hello") })
	}
	requests.Wait()

	for _, viewer := range participants {
		messages := conversation.ListMessages(viewer)
		require.Len(t, messages, 20)
		assert.True(t, slices.IsSortedFunc(messages, func(a, b api.Message) int { return b.CreatedAt.Compare(a.CreatedAt) }))
		assert.Equal(t, &messages[0], getThread(conversation, viewer).LastMessage)
		assert.Equal(t, 10, countUnreadMessages(viewer))
	}
}

func TestOlderPageIsUnaffectedByNewMessages(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()
	member, path := conversation.Member, conversation.Path+"/messages?limit=2"
	first, second, third := conversation.SendMessage(member, "1"), conversation.SendMessage(member, "2"), conversation.SendMessage(member, "3")
	firstPage := testutil.Decode[api.MessageList](member.Get(path), http.StatusOK)
	conversation.SendMessage(conversation.Owner, "4")

	secondPage := testutil.Decode[api.MessageList](member.Get(path+"&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, []api.Message{third, second}, firstPage.Items)
	assert.Equal(t, api.MessageList{Items: []api.Message{first}}, secondPage)
}

func TestListMessagesRefusesCorruptCursor(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()

	for _, cursor := range []string{"!", "e30", "bnVsbA"} { // Not base64, {} and null.
		conversation.Member.Get(conversation.Path+"/messages?cursor="+cursor).RequireError(http.StatusBadRequest, "invalid_cursor")
	}
}

func TestRemovedMessageHasNoBody(t *testing.T) {
	server := testutil.StartServer(t)
	conversation := server.CreateConversation()
	message := conversation.SendMessage(conversation.Member, "Abuse")

	require.NoError(t, server.DB.Model(&model.Message{ID: message.ID}).Update("status", model.ContentRemoved).Error)

	assert.Empty(t, conversation.ListMessages(conversation.Owner)[0].Body)
	assert.Empty(t, getThread(conversation, conversation.Owner).LastMessage.Body)
}

func TestMarkThreadReadAffectsOnlyThatReaderAndThread(t *testing.T) {
	server := testutil.StartServer(t)
	conversation := server.CreateConversation()
	otherConversation := server.CreateMember().OpenConversation(conversation.Place, conversation.Owner)
	conversation.SendMessage(conversation.Member, "Hello")
	reply := conversation.SendMessage(conversation.Owner, "Welcome")
	otherMessage := otherConversation.SendMessage(otherConversation.Member, "Hi")

	conversation.MarkRead(conversation.Owner)

	assert.Zero(t, getThread(conversation, conversation.Owner).UnreadForOwner)
	assert.Equal(t, 1, countUnreadMessages(conversation.Owner))
	assert.Equal(t, 1, countUnreadMessages(conversation.Member))
	var pendingMessageIDs []uuid.UUID
	for _, row := range testutil.ListRows[model.Notification](server) {
		pendingMessageIDs = append(pendingMessageIDs, *row.MessageID)
	}
	assert.ElementsMatch(t, []uuid.UUID{reply.ID, otherMessage.ID}, pendingMessageIDs)
}
