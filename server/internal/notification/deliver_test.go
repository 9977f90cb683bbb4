package notification_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/notification"
	"dorobar.app/server/internal/testutil"
)

// receivePending returns the notifications that a new connection of client gets.
func receivePending(client *testutil.Client) (notifications []api.Notification) {
	socket := client.DialSocket()
	socket.RequireEvent(api.ServerEventTypeReady)
	socket.SendEvent(api.ClientEvent{Type: api.ClientEventTypePing})
	for event := socket.ReadEvent(); event.Type != api.ServerEventTypePong; event = socket.ReadEvent() {
		if event.Notification != nil {
			notifications = append(notifications, *event.Notification)
		}
	}
	return notifications
}

func acknowledgeNotification(socket *testutil.Socket, notificationID uuid.UUID) {
	socket.SendEvent(api.ClientEvent{Type: api.ClientEventTypeAcknowledge, NotificationID: &notificationID})
	socket.RequirePong()
}

// requireNoFurtherPush expects a threadRead event, which is published after any push, as the next event.
func requireNoFurtherPush(server *testutil.Server, conversation testutil.Conversation, ownerSocket *testutil.Socket) {
	server.WaitForDueJobs()
	conversation.MarkRead(conversation.Owner)
	ownerSocket.RequireEvent(api.ServerEventTypeThreadRead)
}

func TestSenderPushesNewMessageToOpenSocket(t *testing.T) {
	server := testutil.StartServer(t)
	server.StartWorker()
	conversation := server.CreateConversation()
	socket := conversation.Owner.ConnectSocket()

	conversation.SendMessage(conversation.Member, "Open <today> & {{.Place}}?")

	socket.RequireEvent(api.ServerEventTypeMessage)
	actual := socket.RequireEvent(api.ServerEventTypeNotification).Notification
	row := testutil.ListRows[model.Notification](server)[0]
	assert.Equal(t, &api.Notification{
		ID:        row.ID,
		Kind:      api.NotificationKindMessage,
		Title:     "Sara (Cafe Narenj)",
		Body:      "Open <today> & {{.Place}}?",
		URL:       "dorobar://threads/" + conversation.ID.String(),
		ThreadID:  &conversation.ID,
		CreatedAt: row.CreatedAt,
	}, actual)
}

func TestNotificationOfUserWithoutPushTokenWaitsForTheNextConnection(t *testing.T) {
	server := testutil.StartServer(t)
	server.StartWorker()
	conversation := server.CreateMember().OpenConversation(server.CreateOwnedPlace(model.Place{}))
	socket := conversation.Owner.ConnectSocket()

	conversation.SendMessage(conversation.Member, "Hello")

	socket.RequireEvent(api.ServerEventTypeMessage)
	server.WaitForDueJobs()
	assert.Len(t, receivePending(conversation.Owner), 1)
	requireNoFurtherPush(server, conversation, socket)
}

func TestEveryPendingNotificationIsSentOldestFirstAtEachConnection(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{})
	var expectedIDs []uuid.UUID
	for range 150 {
		row := model.Notification{UserID: owner.User.ID, Event: model.EventPlaceApproved, PlaceID: business.ID}
		expectedIDs = append(expectedIDs, testutil.InsertRow(server, row).ID)
	}

	for range 2 {
		var actualIDs []uuid.UUID
		for _, received := range receivePending(owner) {
			actualIDs = append(actualIDs, received.ID)
		}
		assert.Equal(t, expectedIDs, actualIDs)
	}
}

func TestNotificationSentAtConnectionIsNotRepeatedByItsJob(t *testing.T) {
	server := testutil.StartServer(t)
	conversation := server.CreateConversation()
	row := model.Notification{UserID: conversation.Owner.User.ID, Event: model.EventPlaceApproved, PlaceID: conversation.Place.ID}
	require.NoError(t, notification.Create(server.DB, row))
	socket := conversation.Owner.DialSocket()
	socket.RequireEvent(api.ServerEventTypeReady)
	socket.RequireEvent(api.ServerEventTypeNotification)

	server.StartWorker()

	requireNoFurtherPush(server, conversation, socket)
}

func TestOnlyTheRecipientsAcknowledgementDeletesNotification(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{})
	ownerSocket := owner.ConnectSocket()
	row := testutil.InsertRow(server, model.Notification{UserID: owner.User.ID, Event: model.EventPlaceApproved, PlaceID: business.ID})

	acknowledgeNotification(server.CreateMember().ConnectSocket(), row.ID)
	require.Len(t, receivePending(owner), 1)
	acknowledgeNotification(ownerSocket, row.ID)

	assert.Empty(t, receivePending(owner))
}
