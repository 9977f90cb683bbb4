package testutil

import (
	"maps"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/model"
)

// BuildBusinessInput returns a valid BusinessInput of a cafe at Origin, with overrides applied.
func BuildBusinessInput(overrides JSON) JSON {
	input := JSON{
		"name": "Cafe Docharkheh", "categoryId": "cafe", "lat": Origin.Lat, "lng": Origin.Lng,
		"address": "42 Asadabadi St", "hours": []JSON{},
	}
	maps.Copy(input, overrides)
	return input
}

// DecideConcurrently posts a reason to each of paths at once, as separate moderators. It requires
// one success, whose index it returns, and the error already_decided for every other request.
func (s *Server) DecideConcurrently(paths ...string) int {
	s.t.Helper()
	responses := make([]Response, len(paths))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, path := range paths {
		moderator := s.CreateModerator()
		group.Go(func() {
			<-start
			responses[index] = moderator.Post(path, JSON{"reason": "Checked"})
		})
	}
	close(start)
	group.Wait()

	var successIndexes []int
	for index, response := range responses {
		if response.Status < http.StatusBadRequest {
			successIndexes = append(successIndexes, index)
		} else {
			response.RequireError(http.StatusConflict, "already_decided")
		}
	}
	require.Len(s.t, successIndexes, 1)
	return successIndexes[0]
}

// ListAuditActions returns the actions in the audit log, oldest first.
func (s *Server) ListAuditActions() (actions []model.AuditAction) {
	require.NoError(s.t, s.DB.Model(&model.AuditEntry{}).Order("created_at").Pluck("action", &actions).Error)
	return actions
}

// ListNotificationEvents returns the events of the stored notifications of userID, oldest first.
func (s *Server) ListNotificationEvents(userID uuid.UUID) (events []model.NotificationEvent) {
	require.NoError(s.t, s.DB.Model(&model.Notification{}).Where("user_id = ?", userID).Order("created_at").Pluck("event", &events).Error)
	return events
}
