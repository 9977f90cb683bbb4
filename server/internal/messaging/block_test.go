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

func TestBlockedSenderSeesANormalConversation(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()
	firstMessage := conversation.SendMessage(conversation.Member, "Hello")
	expected := getThread(conversation, conversation.Member)
	conversation.BlockPeer(conversation.Owner)

	message := conversation.SendMessage(conversation.Member, "Hello again")

	expected.LastMessage, expected.LastMessageAt = &message, message.CreatedAt
	assert.Equal(t, []api.Thread{expected}, listThreads(conversation.Member, "").Items)
	assert.Equal(t, []api.Message{message, firstMessage}, conversation.ListMessages(conversation.Member))
}

func TestDroppedMessageChangesNothingForRecipientEvenAfterUnblocking(t *testing.T) {
	server := testutil.StartServer(t)
	conversation := server.CreateConversation()
	owner := conversation.Owner
	newerConversation := server.CreateMember().OpenConversation(conversation.Place, owner)
	firstMessage := conversation.SendMessage(conversation.Member, "Hello")
	newerConversation.SendMessage(newerConversation.Member, "Hi")
	expectedInbox := listThreads(owner, "")
	conversation.BlockPeer(owner)

	conversation.SendMessage(conversation.Member, "Dropped")
	owner.Delete(conversation.Path + "/block").RequireStatus(http.StatusNoContent)

	assert.Equal(t, expectedInbox, listThreads(owner, ""))
	assert.Equal(t, []api.Message{firstMessage}, conversation.ListMessages(owner))
	assert.Equal(t, 2, countUnreadMessages(owner))
	assert.Len(t, testutil.ListRows[model.Notification](server), 2)
}

func TestMessageAfterUnblockingIsDelivered(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()
	conversation.BlockPeer(conversation.Member)
	conversation.SendMessage(conversation.Owner, "Dropped")
	conversation.Member.Delete(conversation.Path + "/block").RequireStatus(http.StatusNoContent)

	message := conversation.SendMessage(conversation.Owner, "Delivered")

	assert.Equal(t, []api.Message{message}, conversation.ListMessages(conversation.Member))
}

func TestBlockCoversEveryBusinessOfTheBlocker(t *testing.T) {
	server := testutil.StartServer(t)
	conversation := server.CreateConversation()
	member, owner := conversation.Member, conversation.Owner
	conversation.BlockPeer(owner)
	otherConversation := member.OpenConversation(server.CreatePlace(model.Place{OwnerID: &owner.User.ID}), owner)

	otherConversation.SendMessage(member, "Hello")

	assert.Empty(t, listThreads(owner, "").Items)
	assert.Equal(t, []uuid.UUID{otherConversation.ID}, getThreadIDs(listThreads(member, "")))
}

func TestOnlyTheBlockerSeesTheThreadAsBlocked(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()

	conversation.BlockPeer(conversation.Member)

	assert.True(t, getThread(conversation, conversation.Member).IsBlocked)
	assert.False(t, getThread(conversation, conversation.Owner).IsBlocked)
}

func TestBlockThreadNamesThePeerAsTheThreadDoes(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()

	for viewer, expectedName := range map[*testutil.Client]string{conversation.Member: conversation.Place.Name, conversation.Owner: "Sara"} {
		conversation.BlockPeer(viewer)

		blocks := testutil.Decode[api.BlockList](viewer.Get("/me/blocks"), http.StatusOK).Items
		require.Len(t, blocks, 1)
		assert.Equal(t, expectedName, blocks[0].Name)
	}
}
