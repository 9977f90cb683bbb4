package business

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
)

const periodDays = 30

// Stats describes the last periodDays dates of the business's city, today included.
type Stats struct {
	Totals
	// Days has one entry per date, oldest first.
	Days         []DailyActivity
	CheckInCount int
	// PreviousCheckInCount covers the periodDays dates before Days.
	PreviousCheckInCount int
}

// Totals counts reviews, saves and messages.
type Totals struct {
	ReviewCount int
	// RatingAvg is nil when ReviewCount is 0.
	RatingAvg *float64
	SaveCount int
	// UnansweredReviewCount and UnreadMessageCount are not limited to the period.
	UnansweredReviewCount int
	UnreadMessageCount    int
}

// DailyActivity is the number of check-ins on one date.
type DailyActivity struct {
	Date         time.Time
	CheckInCount int
}

// GetStats returns the recent activity at a business of owner.
func (s *Service) GetStats(ctx context.Context, owner model.User, placeID uuid.UUID) (Stats, error) {
	db := s.db.WithContext(ctx)
	business, err := place.FindVisible(db, placeID, &owner)
	if err != nil {
		return Stats{}, err
	}
	if err := place.CheckOwner(business, owner); err != nil {
		return Stats{}, err
	}
	days, err := listDailyActivity(db, placeID, business.Timezone.GetDate(s.clock.Now()), 2*periodDays)
	if err != nil {
		return Stats{}, fmt.Errorf("count check-ins of place %s: %w", placeID, err)
	}
	previousDays, currentDays := days[:periodDays], days[periodDays:]
	year, month, day := currentDays[0].Date.Date()
	totals, err := getTotals(db, placeID, time.Date(year, month, day, 0, 0, 0, 0, business.Timezone.GetLocation()))
	if err != nil {
		return Stats{}, fmt.Errorf("get totals of place %s: %w", placeID, err)
	}
	return Stats{
		Totals:               totals,
		Days:                 currentDays,
		CheckInCount:         sumCheckIns(currentDays),
		PreviousCheckInCount: sumCheckIns(previousDays),
	}, nil
}

// listDailyActivity returns dayCount consecutive dates that end with lastDate.
func listDailyActivity(db *gorm.DB, placeID uuid.UUID, lastDate time.Time, dayCount int) ([]DailyActivity, error) {
	var days []DailyActivity
	err := db.Raw(`
		SELECT date, (SELECT count(*) FROM check_ins WHERE place_id = ? AND visited_on = date) AS check_in_count
		FROM (SELECT CAST(? AS date) - generate_series(0, CAST(? AS integer) - 1) AS date) AS dates
		ORDER BY date`,
		placeID, lastDate, dayCount,
	).Find(&days).Error
	return days, err
}

func getTotals(db *gorm.DB, placeID uuid.UUID, periodStart time.Time) (Totals, error) {
	var totals Totals
	err := db.Raw(`
		SELECT count(*) FILTER (WHERE created_at >= @periodStart) AS review_count,
		       avg(rating) FILTER (WHERE created_at >= @periodStart) AS rating_avg,
		       count(*) FILTER (WHERE owner_reply IS NULL) AS unanswered_review_count,
		       (SELECT count(*) FROM saved_places WHERE place_id = @placeID AND created_at >= @periodStart) AS save_count,
		       (SELECT coalesce(sum(unread_for_owner), 0) FROM threads WHERE place_id = @placeID) AS unread_message_count
		FROM reviews
		WHERE place_id = @placeID AND status = 'visible'`,
		sql.Named("placeID", placeID), sql.Named("periodStart", periodStart),
	).Find(&totals).Error
	return totals, err
}

func sumCheckIns(days []DailyActivity) int {
	checkInCount := 0
	for _, day := range days {
		checkInCount += day.CheckInCount
	}
	return checkInCount
}
