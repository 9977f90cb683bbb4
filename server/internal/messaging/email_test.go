package messaging_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func startServerWithWorker(t *testing.T) (*testutil.Server, testutil.Conversation) {
	server := testutil.StartServer(t)
	server.StartWorker()
	return server, server.CreateConversation()
}

func runJobsAfter(server *testutil.Server, delay time.Duration) {
	server.Clock.Advance(delay)
	server.WaitForDueJobs()
}

func TestUnreadEmailIsSentAfterTenMinutes(t *testing.T) {
	server, conversation := startServerWithWorker(t)
	conversation.SendMessage(conversation.Member, "Private text")

	runJobsAfter(server, 9*time.Minute)
	require.Empty(t, server.Mailbox.ListEmails(conversation.Owner.User.Email))
	runJobsAfter(server, time.Minute)

	emails := server.Mailbox.ListEmails(conversation.Owner.User.Email)
	require.Len(t, emails, 1)
	assert.Equal(t, "Unread message from Sara", emails[0].Subject)
	assert.Contains(t, emails[0].Text, "Sara wrote to Cafe Narenj.")
	assert.NotContains(t, emails[0].Text, "Private text")
}

func TestEachUnreadRunSendsOneEmail(t *testing.T) {
	server, conversation := startServerWithWorker(t)
	conversation.SendMessage(conversation.Member, "1")
	conversation.SendMessage(conversation.Member, "2")
	runJobsAfter(server, 10*time.Minute)
	conversation.SendMessage(conversation.Member, "3")
	runJobsAfter(server, 10*time.Minute)
	require.Len(t, server.Mailbox.ListEmails(conversation.Owner.User.Email), 1)

	conversation.MarkRead(conversation.Owner)
	conversation.SendMessage(conversation.Member, "4")
	runJobsAfter(server, 10*time.Minute)

	assert.Len(t, server.Mailbox.ListEmails(conversation.Owner.User.Email), 2)
}

func TestReadingRestartsTheEmailDelay(t *testing.T) {
	server, conversation := startServerWithWorker(t)
	conversation.SendMessage(conversation.Member, "1")
	runJobsAfter(server, 9*time.Minute)
	conversation.MarkRead(conversation.Owner)
	conversation.SendMessage(conversation.Member, "2")

	runJobsAfter(server, 2*time.Minute)

	assert.Empty(t, server.Mailbox.ListEmails(conversation.Owner.User.Email))
}

func TestUnreadEmailNamesTheBusinessInTheMembersLanguage(t *testing.T) {
	server, conversation := startServerWithWorker(t)
	require.NoError(t, server.DB.Model(&conversation.Member.User).Update("language", i18n.Persian).Error)
	conversation.SendMessage(conversation.Owner, "1")
	conversation.SendMessage(conversation.Owner, "2")

	runJobsAfter(server, 10*time.Minute)

	emails := server.Mailbox.ListEmails(conversation.Member.User.Email)
	require.Len(t, emails, 1)
	assert.Equal(t, "۲ پیام خوانده‌نشده از کافه نارنج", emails[0].Subject)
}

func TestSenderNameStaysInsideTheSubjectHeader(t *testing.T) {
	server, conversation := startServerWithWorker(t)
	const displayName = "Sara\r\nX-Extra: 1"
	require.NoError(t, server.DB.Model(&conversation.Member.User).Update("display_name", displayName).Error)
	conversation.SendMessage(conversation.Member, "Hello")

	runJobsAfter(server, 10*time.Minute)

	emails := server.Mailbox.ListEmails(conversation.Owner.User.Email)
	require.Len(t, emails, 1)
	assert.Equal(t, "Unread message from "+displayName, emails[0].Subject)
}

func TestUnreadEmailIsNotSent(t *testing.T) {
	server, optedOut := startServerWithWorker(t)
	dropped, blockedLater := server.CreateConversation(), server.CreateConversation()
	suspended, hidden := server.CreateConversation(), server.CreateConversation()
	cases := map[string]testutil.Conversation{
		"when the setting is off":         optedOut,
		"for a dropped message":           dropped,
		"when the sender is now blocked":  blockedLater,
		"when the recipient is suspended": suspended,
		"when the place is hidden":        hidden,
	}
	dropped.BlockPeer(dropped.Member)
	for _, conversation := range cases {
		conversation.SendMessage(conversation.Owner, "Hello")
	}
	require.NoError(t, server.Services.Messaging.UnblockThread(t.Context(), dropped.Member.User.ID, dropped.ID))
	blockedLater.BlockPeer(blockedLater.Member)
	require.NoError(t, server.DB.Model(&optedOut.Member.User).Update("emails_unread_messages", false).Error)
	require.NoError(t, server.DB.Model(&suspended.Member.User).Update("suspended_at", server.Clock.Now()).Error)
	require.NoError(t, server.DB.Model(&hidden.Place).Update("status", model.PlaceHidden).Error)

	runJobsAfter(server, 10*time.Minute)

	for name, conversation := range cases {
		assert.Empty(t, server.Mailbox.ListEmails(conversation.Member.User.Email), name)
	}
}
