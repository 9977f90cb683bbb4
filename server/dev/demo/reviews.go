package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/photo"
	"dorobar.app/server/internal/review"
)

// currentMonthDays is the age below which a review always belongs to the current month.
const currentMonthDays = 7

type reviewEntry struct {
	Author  string
	Rating  int
	DaysAgo float64 `yaml:"daysAgo"`
	Text    string
	Photos  []string
	Reply   string
	// Reports are about the review, its last photo or its reply.
	Reports map[model.ReportTargetType][]reportEntry
}

func (s *seeder) createReview(ctx context.Context, reviewedPlace model.Place, entry reviewEntry) error {
	if err := s.setReviewTime(entry.DaysAgo); err != nil {
		return err
	}
	author := s.members[entry.Author]
	row, err := s.services.Reviews.CreateReview(ctx, author.ID, reviewedPlace.ID, review.Input{Rating: entry.Rating, Text: entry.Text})
	if err != nil {
		return err
	}
	lastPhoto, err := s.uploadPhotos(ctx, author, photo.Upload{PlaceID: row.PlaceID, ReviewID: &row.ID}, entry.Photos)
	if err != nil {
		return err
	}
	if err := s.createReply(ctx, reviewedPlace, row.ID, entry.Reply); err != nil {
		return err
	}
	for targetType, reports := range entry.Reports {
		target := model.ReportTarget{TargetType: targetType, TargetID: row.ID}
		if targetType == model.TargetPhoto {
			target.TargetID = lastPhoto.ID
		}
		if err := s.createReports(ctx, target, reports); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createReply(ctx context.Context, reviewedPlace model.Place, reviewID uuid.UUID, text string) error {
	if text == "" {
		return nil
	}
	if reviewedPlace.OwnerID == nil {
		return fmt.Errorf("place %s has a reply but no owner", reviewedPlace.Slug)
	}
	s.advanceToResponse()
	_, err := s.services.Reviews.ReplyToReview(ctx, *reviewedPlace.OwnerID, reviewID, text)
	return err
}

// setReviewTime is setDaysAgo, except that early in a month it scales the latest reviews
// into the part of the month that has passed, so that the leaderboard is never empty.
func (s *seeder) setReviewTime(daysAgo float64) error {
	firstDate, err := s.city.Calendar.GetMonthStart(s.city.Timezone.GetDate(s.Now))
	if err != nil {
		return err
	}
	monthStart := time.Date(firstDate.Year(), firstDate.Month(), firstDate.Day(), 0, 0, 0, 0, s.city.Timezone.GetLocation())
	if daysAgo < currentMonthDays {
		daysAgo *= min(1, float64(s.Now.Sub(monthStart))/float64(currentMonthDays*day))
	}
	s.setDaysAgo(daysAgo)
	return nil
}
