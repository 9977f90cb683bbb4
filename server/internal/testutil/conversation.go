package testutil

import (
	"net/http"

	"github.com/google/uuid"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
)

// Conversation is a thread and its two participants.
type Conversation struct {
	ID uuid.UUID
	// Path is /threads/{ID}.
	Path   string
	Place  model.Place
	Member *Client
	Owner  *Client
}

// CreateConversation opens an empty thread between a new member, Sara, and a new business, Cafe Narenj.
// Both participants have a push token and receive unread-message emails.
func (s *Server) CreateConversation() Conversation {
	member := s.CreateUser(model.User{DisplayName: "Sara", PushToken: new(uuid.NewString()), EmailsUnreadMessages: true})
	owner := s.CreateUser(model.User{DisplayName: "Reza", Role: model.RoleOwner, PushToken: new(uuid.NewString()), EmailsUnreadMessages: true})
	business := s.CreatePlace(model.Place{Name: "کافه نارنج", NameEn: new("Cafe Narenj"), OwnerID: &owner.User.ID})
	return member.OpenConversation(business, owner)
}

// OpenConversation opens the client's thread with business, which belongs to owner.
func (c *Client) OpenConversation(business model.Place, owner *Client) Conversation {
	thread := Decode[api.Thread](c.Post("/threads", JSON{"placeId": business.ID}), http.StatusCreated)
	return Conversation{ID: thread.ID, Path: "/threads/" + thread.ID.String(), Place: business, Member: c, Owner: owner}
}

// SendMessage sends body as sender and fails the test unless it is accepted.
func (c Conversation) SendMessage(sender *Client, body string) api.Message {
	return Decode[api.Message](sender.Post(c.Path+"/messages", JSON{"body": body}), http.StatusCreated)
}

// ListMessages returns the newest 100 messages that viewer sees.
func (c Conversation) ListMessages(viewer *Client) []api.Message {
	return Decode[api.MessageList](viewer.Get(c.Path+"/messages?limit=100"), http.StatusOK).Items
}

// MarkRead marks the thread as read by viewer.
func (c Conversation) MarkRead(viewer *Client) {
	viewer.Post(c.Path+"/read", nil).RequireStatus(http.StatusNoContent)
}

// BlockPeer makes viewer block the other participant.
func (c Conversation) BlockPeer(viewer *Client) {
	viewer.Put(c.Path+"/block", nil).RequireStatus(http.StatusNoContent)
}
