package httpapi

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/realtime"
)

func (s *socket) runWriteLoop(ctx context.Context, events <-chan *realtime.Event) error {
	ticker := time.NewTicker(socketPingInterval)
	defer ticker.Stop()
	for {
		var write func() error
		select {
		case <-ctx.Done():
			return ctx.Err()
		case event := <-events:
			write = func() error { return s.handleHubEvent(ctx, event) }
		case <-s.pings:
			write = s.writePongEvent
		case <-ticker.C:
			write = s.writePingFrame
		}
		if err := s.checkSessionIfDue(ctx); err != nil {
			return err
		}
		if err := write(); err != nil {
			return err
		}
	}
}

// checkSessionIfDue fails only for an ended session, so that sockets outlast a database outage.
func (s *socket) checkSessionIfDue(ctx context.Context) error {
	if s.server.Clock.Now().Sub(s.sessionCheckedAt) < sessionCheckInterval {
		return nil
	}
	if _, err := s.findSession(ctx); errors.Is(err, apperror.ErrUnauthenticated) {
		return err
	}
	return nil
}

func (s *socket) handleHubEvent(ctx context.Context, event *realtime.Event) error {
	switch event.Type {
	case realtime.Subscribed:
		return s.writeReady(ctx)
	case realtime.SessionsChanged:
		_, err := s.findSession(ctx)
		return err
	case realtime.MessageCreated:
		return s.writeEvent(api.ServerEvent{Type: api.ServerEventTypeMessage, Message: new(toMessage(*event.Message, s.userID))})
	case realtime.ThreadRead:
		return s.writeEvent(api.ServerEvent{Type: api.ServerEventTypeThreadRead, ThreadID: event.ThreadID})
	case realtime.PushSent:
		if !s.resentIDs[event.Push.NotificationID] {
			return s.writePush(*event.Push)
		}
	}
	return nil
}

// writeReady tells the app to fetch what it missed, then sends the unacknowledged notifications.
// It checks the session first, because a SessionsChanged event can be among the missed ones.
func (s *socket) writeReady(ctx context.Context) error {
	if _, err := s.findSession(ctx); err != nil {
		return err
	}
	if err := s.writeEvent(api.ServerEvent{Type: api.ServerEventTypeReady}); err != nil {
		return err
	}
	s.resentIDs = map[uuid.UUID]bool{}
	return s.server.Notifications.SendPending(ctx, s.userID, func(push model.Push) error {
		s.resentIDs[push.NotificationID] = true
		return s.writePush(push)
	})
}

func (s *socket) writePush(push model.Push) error {
	return s.writeEvent(api.ServerEvent{Type: api.ServerEventTypeNotification, Notification: new(toNotification(push))})
}

func (s *socket) writePongEvent() error {
	return s.writeEvent(api.ServerEvent{Type: api.ServerEventTypePong})
}

func (s *socket) writePingFrame() error {
	if err := s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout)); err != nil {
		return errors.Join(errConnectionLost, err)
	}
	return nil
}

func (s *socket) writeEvent(event api.ServerEvent) error {
	_ = s.connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)) // Only stores the deadline.
	if err := s.connection.WriteJSON(event); err != nil {
		return errors.Join(errConnectionLost, err)
	}
	return nil
}
