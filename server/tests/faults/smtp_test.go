package faults_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/internal/testutil"
)

const testEmail = "sara@dorobar.test"

// startServerWithSMTPProxy returns a server that reaches its Mailbox through the returned proxy.
func startServerWithSMTPProxy(t *testing.T) (*testutil.Server, *testutil.Proxy) {
	server := testutil.StartServer(t)
	proxy := testutil.StartProxy(t, "tcp", fmt.Sprintf("127.0.0.1:%d", server.Mailbox.Port))
	server.Environment["SMTP_PORT"] = proxy.Port
	return server.StartReplica(), proxy
}

func TestCodeRequestsDuringSMTPOutageDoNotCountTowardAddressLimit(t *testing.T) {
	server, proxy := startServerWithSMTPProxy(t)
	proxy.Disconnect()
	for range 6 {
		server.Visitor.Post("/auth/request", testutil.JSON{"email": testEmail}).RequireError(http.StatusServiceUnavailable, "unavailable")
	}

	proxy.Reconnect()

	assert.Equal(t, testEmail, server.Visitor.SignIn(testEmail).User.Email)
}

func TestUnreadEmailIsSentOnceAfterSMTPOutage(t *testing.T) {
	server, proxy := startServerWithSMTPProxy(t)
	conversation := server.CreateConversation()
	server.StartWorker()
	conversation.SendMessage(conversation.Member, "Hello")
	server.WaitForDueJobs()
	proxy.Disconnect()
	server.Clock.Advance(10 * time.Minute)
	server.WaitForLog("job failed")

	proxy.Reconnect()
	server.Clock.Advance(time.Minute)
	server.WaitForDueJobs()

	assert.Len(t, server.Mailbox.ListEmails(conversation.Owner.User.Email), 1)
}
