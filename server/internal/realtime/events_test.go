package realtime_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/realtime"
	"dorobar.app/server/internal/testutil"
)

func TestMessageReachesBothSidesOnAnotherReplica(t *testing.T) {
	server := testutil.StartServer(t)
	replica := server.StartReplica()
	conversation := server.CreateConversation()
	memberSocket := conversation.Member.WithServer(replica).ConnectSocket()
	ownerSocket := conversation.Owner.WithServer(replica).ConnectSocket()

	message := conversation.SendMessage(conversation.Member, "Hello")

	assert.Equal(t, &message, memberSocket.RequireEvent(api.ServerEventTypeMessage).Message)
	assert.Equal(t, &message, ownerSocket.RequireEvent(api.ServerEventTypeMessage).Message)
}

func TestMessageEventShowsIdempotencyKeyOnlyToSender(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()
	memberSocket, ownerSocket := conversation.Member.ConnectSocket(), conversation.Owner.ConnectSocket()
	key := uuid.New()

	conversation.SendMessage(conversation.Member.WithHeader("Idempotency-Key", key.String()), "Hello")

	assert.Equal(t, &key, memberSocket.RequireEvent(api.ServerEventTypeMessage).Message.IdempotencyKey)
	assert.Nil(t, ownerSocket.RequireEvent(api.ServerEventTypeMessage).Message.IdempotencyKey)
}

// Events arrive in order, so these tests prove that one is absent by expecting a later one first.
func TestThreadReadReachesOnlyTheReadersSockets(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()
	memberSocket, ownerSocket := conversation.Member.ConnectSocket(), conversation.Owner.ConnectSocket()

	conversation.MarkRead(conversation.Owner)
	conversation.SendMessage(conversation.Owner, "Hello")

	assert.Equal(t, &conversation.ID, ownerSocket.RequireEvent(api.ServerEventTypeThreadRead).ThreadID)
	memberSocket.RequireEvent(api.ServerEventTypeMessage)
}

func TestDroppedMessageReachesOnlyTheSendersSockets(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()
	memberSocket, ownerSocket := conversation.Member.ConnectSocket(), conversation.Owner.ConnectSocket()
	conversation.BlockPeer(conversation.Owner)

	message := conversation.SendMessage(conversation.Member, "Hello")
	conversation.MarkRead(conversation.Owner)

	assert.Equal(t, &message, memberSocket.RequireEvent(api.ServerEventTypeMessage).Message)
	ownerSocket.RequireEvent(api.ServerEventTypeThreadRead)
}

func TestReplayedMessagePublishesNoSecondEvent(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()
	socket := conversation.Owner.ConnectSocket()
	sender := conversation.Member.WithHeader("Idempotency-Key", uuid.NewString())

	conversation.SendMessage(sender, "Hello")
	conversation.SendMessage(sender, "Hello")
	conversation.MarkRead(conversation.Owner)

	socket.RequireEvent(api.ServerEventTypeMessage)
	socket.RequireEvent(api.ServerEventTypeThreadRead)
}

func TestSlowClientIsDroppedWithoutBlockingOthers(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()
	slowSocket, fastSocket := member.ConnectSocket(), member.ConnectSocket()
	// The events exceed the kernel's socket buffers and then the send buffer.
	const eventCount = 400
	message := model.Message{Body: strings.Repeat("x", 64<<10), Status: model.ContentVisible}

	for range eventCount {
		server.Hub.PublishEvent(t.Context(), realtime.Event{Type: realtime.MessageCreated, UserID: member.User.ID, Message: &message})
		fastSocket.RequireEvent(api.ServerEventTypeMessage)
	}

	err := slowSocket.Connection.SetReadDeadline(time.Now().Add(time.Minute))
	for err == nil {
		_, _, err = slowSocket.Connection.ReadMessage()
	}
	// The close frame is missing when the blocked write has timed out.
	require.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater, websocket.CloseAbnormalClosure), "error: %v", err)
	fastSocket.RequirePong()
}
