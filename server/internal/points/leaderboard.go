package points

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
)

// Leaderboard is one page of a Period's ranking. OwnEntry is nil unless the viewer is ranked.
type Leaderboard struct {
	Period
	paging.Page[Entry]
	OwnEntry *OwnEntry
}

// UserStats holds the figures of a member's profile.
type UserStats struct {
	// Rank is this month's rank in the home neighborhood, or nil.
	Rank              *int
	VisitedPlaceCount int
	Level             Level
	// NextLevel is nil at the highest level.
	NextLevel *Level
}

// GetLeaderboard ranks the members with a positive total this month. A tie goes to the earlier last event.
func (s *Service) GetLeaderboard(
	ctx context.Context, neighborhoodID uuid.UUID, viewer *model.User, request paging.Request,
) (leaderboard Leaderboard, err error) {
	db := s.db.WithContext(ctx)
	if leaderboard.Period, err = findPeriod(db, neighborhoodID, s.clock.Now()); err != nil {
		return Leaderboard{}, err
	}
	if leaderboard.Page, err = leaderboard.listEntries(db, request); err != nil || viewer == nil {
		return leaderboard, err
	}
	own, err := leaderboard.findOwnEntry(db, *viewer)
	if errors.Is(err, errUnranked) {
		return leaderboard, nil
	}
	leaderboard.OwnEntry = &own
	return leaderboard, err
}

// GetUserStats returns the rank, level progress and visited place count of member.
func (s *Service) GetUserStats(ctx context.Context, member model.User) (UserStats, error) {
	db := s.db.WithContext(ctx)
	stats := UserStats{Level: GetLevel(member.Points), NextLevel: getNextLevel(member.Points)}
	err := db.Raw("SELECT count(DISTINCT place_id) FROM check_ins WHERE user_id = ?", member.ID).Find(&stats.VisitedPlaceCount).Error
	if err != nil || member.HomeNeighborhoodID == nil {
		return stats, err
	}
	period, err := findPeriod(db, *member.HomeNeighborhoodID, s.clock.Now())
	if err != nil {
		return UserStats{}, fmt.Errorf("find period of neighborhood %s: %w", member.HomeNeighborhoodID, err)
	}
	own, err := period.findOwnEntry(db, member)
	if errors.Is(err, errUnranked) {
		return stats, nil
	}
	stats.Rank = &own.Rank
	return stats, err
}
