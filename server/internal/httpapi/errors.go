package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/i18n"
)

var errMalformedRequest = apperror.New(apperror.KindInvalid, "malformed_request")

var statusByKind = map[apperror.Kind]int{
	apperror.KindInternal:         http.StatusInternalServerError,
	apperror.KindInvalid:          http.StatusBadRequest,
	apperror.KindUnauthenticated:  http.StatusUnauthorized,
	apperror.KindForbidden:        http.StatusForbidden,
	apperror.KindNotFound:         http.StatusNotFound,
	apperror.KindConflict:         http.StatusConflict,
	apperror.KindTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.KindUnsupportedMedia: http.StatusUnsupportedMediaType,
	apperror.KindRuleViolation:    http.StatusUnprocessableEntity,
	apperror.KindRateLimited:      http.StatusTooManyRequests,
	apperror.KindUnavailable:      http.StatusServiceUnavailable,
}

// writeError is the only writer of error responses.
func (s *Server) writeError(c *gin.Context, err error) {
	if c.Writer.Written() {
		s.Logger.Warn("response interrupted", "route", c.FullPath(), "error", err)
		c.Abort()
		return
	}
	if violations, ok := errors.AsType[schemaViolations](err); ok {
		c.AbortWithStatusJSON(http.StatusBadRequest, violations.toResponse(getLanguage(c)))
		return
	}
	appError := classifyError(err)
	status := statusByKind[appError.Kind]
	if status >= http.StatusInternalServerError && !errors.Is(c.Request.Context().Err(), context.Canceled) {
		s.Logger.Error("request failed", "route", c.FullPath(), "error", err)
	}
	if appError.Kind == apperror.KindRateLimited {
		c.Header("Retry-After", strconv.Itoa(max(1, int(math.Ceil(appError.RetryAfter.Seconds())))))
	}
	c.AbortWithStatusJSON(status, toErrorResponse(appError, getLanguage(c)))
}

// handlePanic logs by itself, because the panic canceled the request's context, which silences writeError.
func (s *Server) handlePanic(c *gin.Context, value any) {
	s.Logger.Error("request panicked", "route", c.FullPath(), "value", value, "stack", string(debug.Stack()))
	s.writeError(c, apperror.ErrInternal)
}

func classifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	switch {
	// A foreign key violation means that a concurrent request deleted the referenced row.
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, gorm.ErrForeignKeyViolated):
		return apperror.ErrNotFound
	case database.IsTransient(err):
		return apperror.ErrUnavailable
	default:
		return apperror.ErrInternal
	}
}

func toErrorResponse(appError *apperror.Error, language i18n.Language) api.ErrorResponse {
	params := i18n.Params{}
	for name, value := range appError.Params {
		params[name] = language.LocalizeDigits(value)
	}
	response := api.ErrorResponse{
		Code:     appError.Code,
		Message:  language.Translate("error."+appError.Code, params),
		ReviewID: appError.ReviewID,
	}
	if appError.Field != "" {
		response.Fields = &map[string]string{appError.Field: response.Message}
	}
	return response
}
