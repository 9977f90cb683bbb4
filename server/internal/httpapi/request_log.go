package httpapi

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequest logs the route pattern, not the URL, whose query string holds coordinates.
func (s *Server) logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()
	s.Logger.LogAttrs(c.Request.Context(), slog.LevelInfo, "request",
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Float64("durationMs", float64(time.Since(startTime).Microseconds())/1000),
	)
}
