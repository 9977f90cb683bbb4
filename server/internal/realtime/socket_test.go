package realtime_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

const closeUnauthenticated = 4401

func TestSocketProtocol(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()

	t.Run("accepts the token in the first frame, from any origin", func(*testing.T) {
		socket := server.Visitor.WithHeader("Origin", "https://other.test").DialSocket()

		socket.SendEvent(api.ClientEvent{Type: api.ClientEventTypeAuthenticate, Token: &member.Token})

		socket.RequireEvent(api.ServerEventTypeReady)
	})
	t.Run("ignores an authenticate frame after the header", func(*testing.T) {
		socket := member.ConnectSocket()

		socket.SendEvent(api.ClientEvent{Type: api.ClientEventTypeAuthenticate, Token: &member.Token})

		socket.RequirePong()
	})
	t.Run("refuses an invalid token in the header", func(*testing.T) {
		server.Visitor.WithToken("invalid").DialSocket().RequireClose(closeUnauthenticated)
	})
	t.Run("refuses a request that is not an upgrade", func(*testing.T) {
		member.Get("/ws").RequireError(http.StatusBadRequest, "malformed_request")
	})
	for name, testCase := range map[string]struct {
		frame        string
		expectedCode int
	}{
		"has an invalid token": {`{"type":"authenticate","token":"invalid"}`, closeUnauthenticated},
		"has no token":         {`{"type":"authenticate"}`, closeUnauthenticated},
		"is not authenticate":  {`{"type":"ping"}`, closeUnauthenticated},
		"is not JSON":          {`hello`, websocket.ClosePolicyViolation},
		"is too large":         {strings.Repeat("x", 2000), websocket.CloseMessageTooBig},
	} {
		t.Run("closes when the first frame "+name, func(t *testing.T) {
			socket := server.Visitor.DialSocket()

			require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte(testCase.frame)))

			socket.RequireClose(testCase.expectedCode)
		})
	}
}

func TestSignOutClosesOnlyTheSocketOfItsSession(t *testing.T) {
	server := testutil.StartServer(t)
	conversation := server.CreateConversation()
	member := conversation.Member
	otherToken, err := server.Services.Auth.CreateSession(server.DB, member.User.ID)
	require.NoError(t, err)
	socket := member.WithServer(server.StartReplica()).ConnectSocket()
	otherSocket := member.WithToken(otherToken).ConnectSocket()

	member.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)
	conversation.SendMessage(conversation.Owner, "Hello")

	socket.RequireClose(closeUnauthenticated)
	otherSocket.RequireEvent(api.ServerEventTypeMessage)
}

func TestPeriodicCheckClosesSocketWhenSessionEndedWithoutEvent(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()
	socket := member.ConnectSocket()
	require.NoError(t, server.DB.Delete(&model.Session{}, "user_id = ?", member.User.ID).Error)

	server.Clock.Advance(time.Minute)
	socket.SendEvent(api.ClientEvent{Type: api.ClientEventTypePing})

	socket.RequireClose(closeUnauthenticated)
}

func TestOpenSocketOutlastsDatabaseOutage(t *testing.T) {
	server := testutil.StartServer(t)
	socket := server.CreateMember().ConnectSocket()

	require.NoError(t, database.Close(server.DB))
	server.Clock.Advance(time.Minute)

	socket.RequirePong()
}

func TestNewSocketIsNotReportedUnauthenticatedDuringDatabaseOutage(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()

	require.NoError(t, database.Close(server.DB))

	member.DialSocket().RequireClose(websocket.CloseInternalServerErr)
}
