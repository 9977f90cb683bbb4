package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/model"
)

const (
	historyDays    = 60
	firstVisitHour = 7
	lastVisitHour  = 23
	// saveIntervalDays separates the saved places of one member.
	saveIntervalDays = 4
)

type visitEntry struct {
	Place        string
	DaysAgo      int `yaml:"daysAgo"`
	IntervalDays int `yaml:"intervalDays"`
}

func (s *seeder) seedVisits(ctx context.Context) error {
	return createFromFile(ctx, "members", func(ctx context.Context, entry memberEntry) error {
		return createEach(ctx, entry.Visits, func(ctx context.Context, visit visitEntry) error {
			return s.createCheckIns(ctx, s.members[entry.Key], visit)
		})
	})
}

// createCheckIns skips the days on which the place is closed.
func (s *seeder) createCheckIns(ctx context.Context, member model.User, visit visitEntry) error {
	visitedPlace, ok := s.places[visit.Place]
	if !ok || visit.IntervalDays < 1 {
		return fmt.Errorf("expected a known place and a positive intervalDays, found %+v", visit)
	}
	for daysAgo := visit.DaysAgo; daysAgo < historyDays; daysAgo += visit.IntervalDays {
		openTimes := s.listOpenTimes(visitedPlace.Hours, daysAgo)
		if len(openTimes) == 0 {
			continue
		}
		s.clock.setTime(openTimes[rand.IntN(len(openTimes))])
		if _, err := s.services.CheckIns.CreateCheckIn(ctx, member.ID, visitedPlace.ID, visitedPlace.Location); err != nil {
			return err
		}
	}
	return nil
}

// listOpenTimes returns each past daytime minute of the local date daysAgo in which week is open.
func (s *seeder) listOpenTimes(week hours.Week, daysAgo int) []time.Time {
	localNow := s.city.Timezone.GetTime(s.Now)
	year, month, dayOfMonth := localNow.Date()
	openRanges := week.ListOpenRanges()
	var openTimes []time.Time
	candidate := time.Date(year, month, dayOfMonth-daysAgo, firstVisitHour, 0, 0, 0, localNow.Location())
	for ; candidate.Hour() < lastVisitHour && candidate.Before(s.Now); candidate = candidate.Add(time.Minute) {
		minute := hours.GetMinuteOfWeek(candidate)
		if slices.ContainsFunc(openRanges, func(open hours.Range) bool { return open.Start <= minute && minute < open.End }) {
			openTimes = append(openTimes, candidate)
		}
	}
	return openTimes
}

func (s *seeder) seedSavedPlaces(ctx context.Context) error {
	return createFromFile(ctx, "members", func(ctx context.Context, entry memberEntry) error {
		for index, name := range entry.SavedPlaces {
			s.setDaysAgo(float64((index + 1) * saveIntervalDays))
			if err := s.services.Places.SavePlace(ctx, s.members[entry.Key].ID, s.places[name].ID); err != nil {
				return fmt.Errorf("save place %q: %w", name, err)
			}
		}
		return nil
	})
}
