package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/points"
)

func (s *Server) GetLeaderboard(ctx context.Context, request api.GetLeaderboardRequestObject) (api.GetLeaderboardResponseObject, error) {
	leaderboard, err := s.Points.GetLeaderboard(ctx, request.ID, getViewer(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	response := api.GetLeaderboard200JSONResponse{
		Items:             mapItems(leaderboard.Items, s.toLeaderboardEntry),
		NextCursor:        leaderboard.NextCursor,
		Calendar:          api.Calendar(leaderboard.Calendar),
		MonthStart:        types.Date{Time: leaderboard.MonthStart},
		RemainingDayCount: leaderboard.RemainingDayCount,
	}
	if own := leaderboard.OwnEntry; own != nil {
		response.OwnEntry, response.PointsToNextRank = new(s.toLeaderboardEntry(own.Entry)), own.PointsToNextRank
	}
	return response, nil
}

func (s *Server) GetUserStats(ctx context.Context, _ api.GetUserStatsRequestObject) (api.GetUserStatsResponseObject, error) {
	stats, err := s.Points.GetUserStats(ctx, getUser(ctx))
	if err != nil {
		return nil, err
	}
	response := api.GetUserStats200JSONResponse{Rank: stats.Rank, VisitedPlaceCount: stats.VisitedPlaceCount, LevelPoints: stats.Level.MinPoints}
	if next := stats.NextLevel; next != nil {
		response.NextLevel, response.NextLevelPoints = new(api.Level(next.Name)), &next.MinPoints
	}
	return response, nil
}

func (s *Server) toLeaderboardEntry(entry points.Entry) api.LeaderboardEntry {
	return api.LeaderboardEntry{Rank: entry.Rank, Points: entry.Points, User: s.toMember(entry.User)}
}
