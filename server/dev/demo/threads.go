package demo

import (
	"context"

	"github.com/google/uuid"

	"dorobar.app/server/internal/model"
)

type threadEntry struct {
	Place    string
	Member   string
	Messages []messageEntry
}

type messageEntry struct {
	Sender  string
	DaysAgo float64 `yaml:"daysAgo"`
	Body    string
	IsRead  bool `yaml:"isRead"`
	Reports []reportEntry
}

func (s *seeder) seedThreads(ctx context.Context) error {
	return createFromFile(ctx, "threads", s.createThread)
}

func (s *seeder) createThread(ctx context.Context, entry threadEntry) error {
	s.setDaysAgo(entry.Messages[0].DaysAgo)
	view, _, err := s.services.Messaging.OpenThread(ctx, s.members[entry.Member].ID, s.places[entry.Place].ID)
	if err != nil {
		return err
	}
	var thread model.Thread
	if err := s.db.Take(&thread, "id = ?", view.ID).Error; err != nil {
		return err
	}
	return createEach(ctx, entry.Messages, func(ctx context.Context, message messageEntry) error {
		return s.createMessage(ctx, thread, message)
	})
}

func (s *seeder) createMessage(ctx context.Context, thread model.Thread, entry messageEntry) error {
	s.setDaysAgo(entry.DaysAgo)
	message, err := s.services.Messaging.SendMessage(ctx, s.members[entry.Sender].ID, thread.ID, entry.Body)
	if err != nil {
		return err
	}
	for _, participantID := range []uuid.UUID{thread.UserID, thread.OwnerID} {
		if entry.IsRead || participantID == message.SenderID {
			if err := s.services.Messaging.MarkThreadRead(ctx, participantID, thread.ID); err != nil {
				return err
			}
		}
	}
	return s.createReports(ctx, model.ReportTarget{TargetType: model.TargetMessage, TargetID: message.ID}, entry.Reports)
}
