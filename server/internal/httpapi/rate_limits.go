package httpapi

import (
	"errors"
	"time"

	"github.com/gin-gonic/gin"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/ratelimit"
)

// limitWriteRate limits each member's writes and uploads. Without Redis it allows them,
// because storing a write needs only PostgreSQL.
func (s *Server) limitWriteRate(c *gin.Context, current operation) error {
	viewer := getViewer(c)
	if viewer == nil || !current.isWrite() {
		return nil
	}
	limit := ratelimit.Limit{Name: "writes", Count: s.Settings.RateLimits.WritesPerMinute, Period: time.Minute}
	if current.isUpload() {
		limit = ratelimit.Limit{Name: "uploads", Count: s.Settings.RateLimits.UploadsPerHour, Period: time.Hour}
	}
	err := s.Limiter.CountRequest(c.Request.Context(), limit, viewer.ID.String())
	if errors.Is(err, apperror.ErrUnavailable) {
		s.Logger.Warn("rate limit skipped", "error", err)
		return nil
	}
	return err
}
