package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
)

const sessionKey = "session"

// getGinContext returns the Gin context behind the ctx of a handler.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

func getLanguage(ctx context.Context) i18n.Language {
	return i18n.MatchLanguage(getGinContext(ctx).GetHeader("Accept-Language"))
}

// getSession returns the session of an operation that requires one.
func getSession(ctx context.Context) model.Session {
	return ctx.Value(sessionKey).(model.Session)
}

// getUser returns the caller of an operation that requires a session.
func getUser(ctx context.Context) model.User {
	return *getSession(ctx).User
}

// getViewer returns the caller, or nil for a visitor.
func getViewer(ctx context.Context) *model.User {
	session, _ := ctx.Value(sessionKey).(model.Session)
	return session.User
}
