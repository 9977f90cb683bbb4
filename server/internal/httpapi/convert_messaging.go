package httpapi

import (
	"github.com/google/uuid"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
)

// toThread omits the other side's unread count, which would reveal a block.
func (s *Server) toThread(view model.ThreadView) api.Thread {
	result := api.Thread{
		ID:            view.ID,
		PlaceID:       view.PlaceID,
		UserID:        view.UserID,
		Place:         s.toPlace(*view.Place),
		Member:        s.toMember(*view.User),
		LastMessageAt: getOrDefault(view.LastMessageAt, view.CreatedAt),
		IsBlocked:     view.IsPeerBlocked,
	}
	if view.IsOwnerSide() {
		result.Role, result.UnreadForOwner = api.ThreadRoleOwner, view.UnreadCount
	} else {
		result.Role, result.UnreadForUser = api.ThreadRoleMember, view.UnreadCount
	}
	if view.LastMessage != nil {
		result.LastMessage = new(toMessage(*view.LastMessage, view.ViewerID))
	}
	return result
}

func toMessage(row model.Message, viewerID uuid.UUID) api.Message {
	result := api.Message{
		ID:        row.ID,
		ThreadID:  row.ThreadID,
		SenderID:  row.SenderID,
		Status:    api.ContentStatus(row.Status),
		CreatedAt: row.CreatedAt,
	}
	if row.Status == model.ContentVisible {
		result.Body = row.Body
	}
	if row.SenderID == viewerID {
		result.IdempotencyKey = row.IdempotencyKey
	}
	return result
}

func toBlock(row model.Block) api.Block {
	result := api.Block{UserID: row.BlockedID, Name: row.Blocked.DisplayName, CreatedAt: row.CreatedAt}
	if row.Place != nil {
		result.Name, result.NameEn = row.Place.Name, row.Place.NameEn
	}
	return result
}

func toNotification(push model.Push) api.Notification {
	return api.Notification{
		ID:        push.NotificationID,
		Kind:      api.NotificationKind(push.Kind),
		Title:     push.Title,
		Body:      push.Body,
		URL:       push.URL,
		ThreadID:  push.ThreadID,
		CreatedAt: push.CreatedAt,
	}
}
