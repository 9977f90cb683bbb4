package httpapi

import (
	"dorobar.app/server/api"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/points"
	"dorobar.app/server/internal/storage"
)

func (s *Server) toMember(row model.User) api.Member {
	result := api.Member{
		ID:          row.ID,
		DisplayName: row.DisplayName,
		Level:       api.Level(points.GetLevel(row.Points).Name),
		ReviewCount: row.ReviewCount,
	}
	if row.AvatarKey != nil {
		result.AvatarURL = new(s.getMediaURL(storage.GetThumbnailKey(*row.AvatarKey)))
	}
	return result
}

// toUser converts the caller's own account, loaded by user.FindWithHome.
func (s *Server) toUser(row model.User, language i18n.Language) api.User {
	result := api.User{
		Member:               s.toMember(row),
		Email:                row.Email,
		HomeNeighborhoodID:   row.HomeNeighborhoodID,
		Points:               row.Points,
		Role:                 api.Role(row.Role),
		SharesCheckIns:       row.SharesCheckIns,
		AcceptsRules:         row.RulesAcceptedAt != nil,
		Language:             api.Language(row.Language),
		EmailsUnreadMessages: row.EmailsUnreadMessages,
		CreatedAt:            row.CreatedAt,
	}
	if row.HomeNeighborhood != nil {
		result.HomeNeighborhood = new(toNeighborhood(*row.HomeNeighborhood, language))
	}
	return result
}

func (s *Server) toModerationMember(row model.User) api.ModerationMember {
	return api.ModerationMember{
		Member:            s.toMember(row),
		Role:              api.Role(row.Role),
		Points:            row.Points,
		UpheldReportCount: row.UpheldReportCount,
		CreatedAt:         row.CreatedAt,
		SuspendedAt:       row.SuspendedAt,
		SuspensionReason:  row.SuspensionReason,
	}
}
