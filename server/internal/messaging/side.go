package messaging

import (
	"github.com/google/uuid"

	"dorobar.app/server/internal/model"
)

// sideColumns names the columns of the threads table that belong to one participant.
type sideColumns struct {
	unreadCount   string
	lastMessageID string
	lastMessageAt string
}

func getSideColumns(view model.ThreadView, participantID uuid.UUID) sideColumns {
	if participantID == view.UserID {
		return sideColumns{"unread_for_user", "last_message_id_for_user", "last_message_at_for_user"}
	}
	return sideColumns{"unread_for_owner", "last_message_id_for_owner", "last_message_at_for_owner"}
}
