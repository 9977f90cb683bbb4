package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/notification"
	"dorobar.app/server/internal/testutil"
)

func TestMessageSentWhileRedisIsDownIsNotifiedAfterRedisReturns(t *testing.T) {
	redisServer := testutil.StartRedisServer(t)
	server := testutil.StartServerWith(t, map[string]string{"REDIS_URL": redisServer.URL})
	server.StartWorker()
	conversation := server.CreateConversation()
	socket := conversation.Owner.ConnectSocket()

	redisServer.Stop()
	message := conversation.SendMessage(conversation.Member, "Hello")
	require.Equal(t, []api.Message{message}, conversation.ListMessages(conversation.Owner))
	redisServer.Start()

	socket.RequireEvent(api.ServerEventTypeReady)
	assert.Equal(t, "Hello", socket.RequireEvent(api.ServerEventTypeNotification).Notification.Body)
	requireNoFurtherPush(server, conversation, socket)
}

func TestDeliveryJobFailsWhileRedisIsDown(t *testing.T) {
	redisServer := testutil.StartRedisServer(t)
	server := testutil.StartServerWith(t, map[string]string{"REDIS_URL": redisServer.URL})
	conversation := server.CreateConversation()
	conversation.SendMessage(conversation.Member, "Hello")
	notificationID := testutil.ListRows[model.Notification](server)[0].ID.String()
	require.NoError(t, notification.DeliverNotification(server.Services.Notifications, t.Context(), notificationID))

	redisServer.Stop()

	assert.Error(t, notification.DeliverNotification(server.Services.Notifications, t.Context(), notificationID))
}
