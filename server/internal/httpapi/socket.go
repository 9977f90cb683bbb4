package httpapi

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/realtime"
)

const (
	socketAuthenticationTimeout = 10 * time.Second
	socketWriteTimeout          = 10 * time.Second
	socketPingInterval          = 25 * time.Second
	// socketReadTimeout ends a connection that has answered neither of two pings.
	socketReadTimeout = 2*socketPingInterval + socketWriteTimeout
	// sessionCheckInterval bounds how long a socket gets events after a lost SessionsChanged event.
	sessionCheckInterval = time.Minute
	maxClientFrameBytes  = 1024

	// closeUnauthenticated makes the app end its session, so no other failure may use it.
	closeUnauthenticated = 4401
)

var (
	errInvalidFrame   = errors.New("frame is not a ClientEvent")
	errConnectionLost = errors.New("connection closed or timed out")
)

// socketWriteBuffers lets idle sockets hold no write buffer.
var socketWriteBuffers sync.Pool

// socket is one WebSocket connection. It has one read loop and one write loop.
type socket struct {
	server     *Server
	connection *websocket.Conn
	token      string
	userID     uuid.UUID
	// pings passes each ping event from the read loop to the write loop.
	pings chan struct{}

	// Only the write loop uses the fields below.
	sessionCheckedAt time.Time
	// resentIDs holds the notifications sent after ready, whose delivery job may still publish them.
	resentIDs map[uuid.UUID]bool
}

func (s *Server) connectSocket(c *gin.Context) {
	upgrader := websocket.Upgrader{
		HandshakeTimeout: socketWriteTimeout,
		WriteBufferPool:  &socketWriteBuffers,
		// Browsers attach no credentials by themselves here, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(http.ResponseWriter, *http.Request, int, error) { s.writeError(c, errMalformedRequest) },
	}
	c.Status(http.StatusSwitchingProtocols) // For the request log; Upgrade writes the response itself.
	// Upgrade clears the deadlines that http.Server set on the connection.
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer connection.Close()
	connection.SetReadLimit(maxClientFrameBytes)
	client := &socket{server: s, connection: connection, token: getBearerToken(c), pings: make(chan struct{})}
	client.serve(context.WithoutCancel(c.Request.Context()))
}

func (s *socket) serve(ctx context.Context) {
	if err := s.authenticate(ctx); err != nil {
		s.writeClose(err)
		return
	}
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	events, unsubscribe := s.server.Hub.Subscribe(s.userID, cancel)
	defer unsubscribe()
	go func() { cancel(s.runReadLoop(ctx)) }()
	cancel(s.runWriteLoop(ctx, events))
	s.writeClose(context.Cause(ctx))
}

func (s *socket) authenticate(ctx context.Context) (err error) {
	if s.token == "" {
		if s.token, err = s.readToken(); err != nil {
			return err
		}
	}
	session, err := s.findSession(ctx)
	s.userID = session.UserID
	return err
}

func (s *socket) findSession(ctx context.Context) (model.Session, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	s.sessionCheckedAt = s.server.Clock.Now()
	return s.server.Auth.FindSession(ctx, s.token)
}

func (s *socket) writeClose(cause error) {
	code := getCloseCode(cause)
	if code == websocket.CloseInternalServerErr {
		s.server.Logger.Error("socket failed", "error", cause)
	}
	// The write fails when the client has already gone.
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(socketWriteTimeout))
}

func getCloseCode(cause error) int {
	switch {
	case errors.Is(cause, apperror.ErrUnauthenticated):
		return closeUnauthenticated
	case errors.Is(cause, errInvalidFrame):
		return websocket.ClosePolicyViolation
	case errors.Is(cause, errConnectionLost), errors.Is(cause, realtime.ErrHubStopped):
		return websocket.CloseGoingAway
	case errors.Is(cause, realtime.ErrSlowSubscriber):
		return websocket.CloseTryAgainLater
	default:
		return websocket.CloseInternalServerErr
	}
}
