package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/health"
)

func (s *Server) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{Status: string(health.StatusOK)}, nil
}

func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	status, err := s.Health.CheckReadiness(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetReadiness200JSONResponse{Status: string(status)}, nil
}

func (s *Server) CheckReachability(context.Context, api.CheckReachabilityRequestObject) (api.CheckReachabilityResponseObject, error) {
	return api.CheckReachability204Response{}, nil
}

func (s *Server) GetAppConfig(ctx context.Context, _ api.GetAppConfigRequestObject) (api.GetAppConfigResponseObject, error) {
	ride := s.Settings.Ride
	languageQuery := "?lang=" + string(getLanguage(ctx))
	return api.GetAppConfig200JSONResponse{
		Ride: api.RideProvider{
			Name:            ride.Name,
			URLTemplate:     ride.URLTemplate,
			AndroidStoreURL: ride.AndroidStoreURL,
			IosStoreURL:     ride.IOSStoreURL,
		},
		RulesURL:           s.Settings.PublicURL + "/rules" + languageQuery,
		PrivacyURL:         s.Settings.PublicURL + "/privacy" + languageQuery,
		AccountDeletionURL: s.Settings.PublicURL + "/delete-account" + languageQuery,
	}, nil
}
