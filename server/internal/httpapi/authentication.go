package httpapi

import (
	"context"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/auth"
)

func (s *Server) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return api.RequestCode202Response{}, s.Auth.RequestCode(ctx, toSignInRequest(ctx, request.Body.Email))
}

func (s *Server) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	result, err := s.Auth.VerifyCode(ctx, toSignInRequest(ctx, request.Body.Email), request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.VerifyCode200JSONResponse{Token: result.Token, User: s.toUser(result.User, getLanguage(ctx))}, nil
}

func (s *Server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Auth.SignOut(ctx, getSession(ctx))
}

func toSignInRequest(ctx context.Context, email string) auth.SignInRequest {
	return auth.SignInRequest{Email: email, ClientIP: getGinContext(ctx).ClientIP(), Language: getLanguage(ctx)}
}
