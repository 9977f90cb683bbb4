package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/account"
	"dorobar.app/server/internal/i18n"
)

func (s *Server) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	profile, err := s.Accounts.GetProfile(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.GetAccount200JSONResponse(s.toUser(profile, getLanguage(ctx))), nil
}

func (s *Server) UpdateAccount(ctx context.Context, request api.UpdateAccountRequestObject) (api.UpdateAccountResponseObject, error) {
	profile, err := s.Accounts.UpdateProfile(ctx, getUser(ctx).ID, account.ProfileChanges{
		DisplayName:          request.Body.DisplayName,
		HomeNeighborhoodID:   request.Body.HomeNeighborhoodID,
		SharesCheckIns:       request.Body.SharesCheckIns,
		Language:             (*i18n.Language)(request.Body.Language),
		EmailsUnreadMessages: request.Body.EmailsUnreadMessages,
		PushToken:            request.Body.PushToken,
		AcceptsRules:         getOrDefault(request.Body.AcceptsRules, false),
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateAccount200JSONResponse(s.toUser(profile, getLanguage(ctx))), nil
}

func (s *Server) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, s.Accounts.DeleteAccount(ctx, getUser(ctx).ID)
}

func (s *Server) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	export, err := s.Accounts.ExportData(ctx, getUser(ctx).ID, s.getMediaURL(""))
	return api.ExportAccount200JSONResponse(export), err
}
