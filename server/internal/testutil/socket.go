package testutil

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
)

const socketReadTimeout = 30 * time.Second

// Socket is a WebSocket client. Every event is validated against the OpenAPI file.
type Socket struct {
	Connection *websocket.Conn

	t testing.TB
}

// DialSocket opens a WebSocket with the client's headers and reads nothing.
func (c *Client) DialSocket() *Socket {
	t := c.server.t
	socketURL := strings.Replace(c.server.URL, "http", "ws", 1) + "/ws"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, c.header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Connection: connection, t: t}
}

// ConnectSocket opens the client's WebSocket and waits until it is idle after ready.
// The user must have no pending notification; use DialSocket to receive those.
func (c *Client) ConnectSocket() *Socket {
	socket := c.DialSocket()
	socket.RequireEvent(api.ServerEventTypeReady)
	socket.RequirePong()
	return socket
}

// SendEvent sends one frame.
func (s *Socket) SendEvent(event api.ClientEvent) {
	require.NoError(s.t, s.Connection.WriteJSON(event))
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() (event api.ServerEvent) {
	s.t.Helper()
	content, err := s.readFrame()
	require.NoError(s.t, err)
	spec, err := api.LoadSpec()
	require.NoError(s.t, err)
	var fields any
	require.NoError(s.t, json.Unmarshal(content, &fields))
	require.NoError(s.t, spec.Components.Schemas["ServerEvent"].Value.VisitJSON(fields))
	require.NoError(s.t, json.Unmarshal(content, &event))
	return event
}

// RequireEvent returns the next event and fails the test unless it has the expected type.
func (s *Socket) RequireEvent(expected api.ServerEventType) api.ServerEvent {
	s.t.Helper()
	event := s.ReadEvent()
	require.Equal(s.t, expected, event.Type)
	return event
}

// RequirePong sends a ping and fails the test unless the next event is its pong.
// The server has then handled every earlier frame.
func (s *Socket) RequirePong() {
	s.t.Helper()
	s.SendEvent(api.ClientEvent{Type: api.ClientEventTypePing})
	s.RequireEvent(api.ServerEventTypePong)
}

// RequireClose fails the test unless the next frame closes the socket with expectedCode.
func (s *Socket) RequireClose(expectedCode int) {
	s.t.Helper()
	content, err := s.readFrame()
	require.True(s.t, websocket.IsCloseError(err, expectedCode), "expected close code %d; frame %q, error %v", expectedCode, content, err)
}

func (s *Socket) readFrame() ([]byte, error) {
	require.NoError(s.t, s.Connection.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	_, content, err := s.Connection.ReadMessage()
	return content, err
}
