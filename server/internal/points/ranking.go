package points

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/localtime"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/user"
)

// Period is one calendar month of one neighborhood.
type Period struct {
	NeighborhoodID    uuid.UUID
	Calendar          localtime.Calendar
	MonthStart        time.Time
	RemainingDayCount int
}

// Entry is a member's position in a Period. Ranks start at 1 and are unique.
type Entry struct {
	Rank   int
	Points int
	User   model.User
}

// OwnEntry is the caller's Entry. PointsToNextRank is nil at rank 1.
type OwnEntry struct {
	Entry
	PointsToNextRank *int
}

// rankCursor holds a rank instead of the sort key, whose last_event_at can be the time of a check-in.
type rankCursor struct {
	Rank int `json:"rank"`
}

var errUnranked = errors.New("member has no positive total in the period")

// findPeriod returns the month that contains instant in the neighborhood's city.
func findPeriod(tx *gorm.DB, neighborhoodID uuid.UUID, instant time.Time) (Period, error) {
	var city model.City
	if err := tx.Take(&city, "id = (SELECT city_id FROM neighborhoods WHERE id = ?)", neighborhoodID).Error; err != nil {
		return Period{}, err
	}
	date := city.Timezone.GetDate(instant)
	monthStart, err := city.Calendar.GetMonthStart(date)
	if err != nil {
		return Period{}, err
	}
	remainingDayCount, err := city.Calendar.CountRemainingDays(date)
	return Period{NeighborhoodID: neighborhoodID, Calendar: city.Calendar, MonthStart: monthStart, RemainingDayCount: remainingDayCount}, err
}

func (p Period) selectRankedTotals(db *gorm.DB) *gorm.DB {
	return db.Model(&model.MonthlyTotal{}).
		Where("neighborhood_id = ? AND month_start = ? AND monthly_totals.points > 0", p.NeighborhoodID, p.MonthStart).
		Scopes(user.ExcludeSuspended("user_id"))
}

func (p Period) listEntries(db *gorm.DB, request paging.Request) (page paging.Page[Entry], err error) {
	var cursor rankCursor
	if request.Cursor != "" {
		if cursor, err = paging.DecodeCursor[rankCursor](request.Cursor); err != nil || cursor.Rank < 1 {
			return page, paging.ErrInvalidCursor
		}
	}
	const order = "monthly_totals.points DESC, last_event_at, user_id"
	pageTotals := p.selectRankedTotals(db).Order(order).Offset(cursor.Rank).Limit(request.Limit + 1)
	var totals []model.MonthlyTotal
	if err := db.Table("(?) AS monthly_totals", pageTotals).Joins("User").Order(order).Find(&totals).Error; err != nil {
		return page, err
	}
	entries := make([]Entry, len(totals))
	for index, total := range totals {
		entries[index] = Entry{Rank: cursor.Rank + index + 1, Points: total.Points, User: *total.User}
	}
	return paging.BuildPage(entries, request.Limit, func(entry Entry) rankCursor { return rankCursor{Rank: entry.Rank} })
}

// findOwnEntry returns the position of member, or errUnranked.
func (p Period) findOwnEntry(db *gorm.DB, member model.User) (OwnEntry, error) {
	var total model.MonthlyTotal
	err := p.selectRankedTotals(db).Take(&total, "user_id = ?", member.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return OwnEntry{}, errUnranked
	} else if err != nil {
		return OwnEntry{}, err
	}
	var higher struct {
		MemberCount int
		MinPoints   int
	}
	err = p.selectRankedTotals(db).
		Select("count(*) AS member_count, min(points) AS min_points").
		Where("points >= ? AND (points > ? OR (last_event_at, user_id) < (?, ?))", total.Points, total.Points, total.LastEventAt, member.ID).
		Find(&higher).Error
	own := OwnEntry{Entry: Entry{Rank: higher.MemberCount + 1, Points: total.Points, User: member}}
	if higher.MemberCount > 0 {
		// Equal points are not enough, because a tie goes to the earlier last event.
		own.PointsToNextRank = new(higher.MinPoints - total.Points + 1)
	}
	return own, err
}
