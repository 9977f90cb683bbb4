package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func TestDatabaseOutageLosesAndDuplicatesNoWrite(t *testing.T) {
	server, proxy := testutil.StartServerWithDatabaseProxy(t)

	senders := interruptWrites(server, server.URL, proxy.Disconnect)
	proxy.Reconnect()

	db := testutil.OpenDatabase(t, server.Environment["DATABASE_URL"])
	for _, current := range senders {
		assert.Equal(t, http.StatusServiceUnavailable, current.failedStatus)
		current.retryFailedMessage(t, server.URL)
		current.assertEachMessageIsStoredOnce(t, db)
	}
}

func TestReadsRecoverAfterDatabaseOutage(t *testing.T) {
	server, proxy := testutil.StartServerWithDatabaseProxy(t)
	paths := []string{"/readyz", "/places?lat=35.7575&lng=51.41", "/b/" + server.CreatePlace(model.Place{}).Slug}
	proxy.Disconnect()
	for _, path := range paths {
		server.Visitor.Get(path).RequireStatus(http.StatusServiceUnavailable)
	}

	proxy.Reconnect()

	for _, path := range paths {
		assert.Eventually(t, func() bool { return server.Visitor.Get(path).Status == http.StatusOK }, waitTimeout, pollInterval, path)
	}
}

func TestWorkerResumesAfterDatabaseOutage(t *testing.T) {
	server, proxy := testutil.StartServerWithDatabaseProxy(t)
	conversation := server.CreateConversation()
	socket := conversation.Owner.ConnectSocket()
	conversation.SendMessage(conversation.Member, "Hello")
	socket.RequireEvent(api.ServerEventTypeMessage)
	proxy.Disconnect()
	server.StartWorker()
	server.WaitForLog("job dispatch failed")

	proxy.Reconnect()

	assert.Equal(t, "Hello", socket.RequireEvent(api.ServerEventTypeNotification).Notification.Body)
}

// A standby is read-only until a failover promotes it.
func TestWriteToReadOnlyDatabaseIsUnavailable(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()
	require.NoError(t, server.DB.Exec("ALTER DATABASE "+server.DB.Migrator().CurrentDatabase()+" SET default_transaction_read_only = on").Error)

	response := member.WithServer(server.StartReplica()).Patch("/me", testutil.JSON{"displayName": "Sara"})

	response.RequireError(http.StatusServiceUnavailable, "unavailable")
}
