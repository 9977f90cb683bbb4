package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/apperror"
)

func (s *socket) readToken() (string, error) {
	event, err := s.readEvent(socketAuthenticationTimeout)
	if err != nil {
		return "", err
	}
	if event.Type != api.ClientEventTypeAuthenticate || event.Token == nil {
		return "", apperror.ErrUnauthenticated
	}
	return *event.Token, nil
}

func (s *socket) runReadLoop(ctx context.Context) error {
	s.connection.SetPongHandler(func(string) error {
		return s.connection.SetReadDeadline(time.Now().Add(socketReadTimeout))
	})
	for {
		event, err := s.readEvent(socketReadTimeout)
		if err != nil {
			return err
		}
		if err := s.handleClientEvent(ctx, event); err != nil {
			return err
		}
	}
}

// handleClientEvent ignores a repeated authenticate and the event types of newer apps.
func (s *socket) handleClientEvent(ctx context.Context, event api.ClientEvent) error {
	switch event.Type {
	case api.ClientEventTypePing:
		select {
		case s.pings <- struct{}{}:
		case <-ctx.Done():
			return ctx.Err()
		}
	case api.ClientEventTypeAcknowledge:
		if event.NotificationID == nil {
			return errInvalidFrame
		}
		return s.server.Notifications.AcknowledgeNotification(ctx, s.userID, *event.NotificationID)
	}
	return nil
}

func (s *socket) readEvent(timeout time.Duration) (event api.ClientEvent, err error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return event, errors.Join(errConnectionLost, err)
	}
	_, content, err := s.connection.ReadMessage()
	if err != nil {
		return event, errors.Join(errConnectionLost, err)
	}
	if json.Unmarshal(content, &event) != nil {
		return event, errInvalidFrame
	}
	return event, nil
}
