package messaging

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/jobs"
	"dorobar.app/server/internal/mail"
	"dorobar.app/server/internal/model"
)

const (
	// unreadEmailJob takes the ID of the first message of a run of unread messages.
	unreadEmailJob   jobs.Type = "messaging:unread-email"
	unreadEmailDelay           = 10 * time.Minute
)

func (s *Service) processUnreadEmail(ctx context.Context, messageID string) error {
	db := s.db.WithContext(ctx)
	var message model.Message
	lookup := db.Preload("Thread").Find(&message, "id = ? AND awaits_email", messageID)
	if lookup.Error != nil || message.Thread == nil {
		return lookup.Error
	}
	// ErrRecordNotFound means that the thread no longer exists for the recipient.
	if err := s.sendUnreadEmail(ctx, message); err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return err
	}
	return db.Model(&model.Message{ID: message.ID}).Update("awaits_email", false).Error
}

func (s *Service) sendUnreadEmail(ctx context.Context, message model.Message) error {
	recipientID := message.Thread.UserID
	if recipientID == message.SenderID {
		recipientID = message.Thread.OwnerID
	}
	view, err := s.GetThread(ctx, recipientID, message.ThreadID)
	if err != nil {
		return err
	}
	var recipient model.User
	if err := s.db.WithContext(ctx).Take(&recipient, "id = ?", recipientID).Error; err != nil {
		return err
	}
	if !recipient.EmailsUnreadMessages || recipient.SuspendedAt != nil || view.IsPeerBlocked || view.UnreadCount == 0 {
		return nil
	}
	return s.mailSender.SendMessage(ctx, buildUnreadEmail(recipient, view))
}

// buildUnreadEmail names the sender and omits the messages' text, which stays in the app.
func buildUnreadEmail(recipient model.User, view model.ThreadView) mail.Message {
	language := recipient.Language
	placeName := language.SelectName(view.Place.Name, view.Place.NameEn)
	params, bodyID := i18n.Params{"Sender": placeName}, "unreadEmail.memberBody"
	if view.IsOwnerSide() {
		params, bodyID = i18n.Params{"Sender": view.User.DisplayName, "Place": placeName}, "unreadEmail.ownerBody"
	}
	subject := language.TranslatePlural("unreadEmail.subject", view.UnreadCount, params)
	return mail.Message{
		To:       recipient.Email,
		Language: language,
		Subject:  subject,
		Heading:  subject,
		Body:     language.Translate(bodyID, params),
		Footer:   language.Translate("unreadEmail.footer", nil),
	}
}

func cancelUnreadEmail(tx *gorm.DB, view model.ThreadView) error {
	return tx.Model(&model.Message{}).Where("thread_id = ? AND sender_id = ? AND awaits_email", view.ID, view.PeerID).
		Update("awaits_email", false).Error
}
