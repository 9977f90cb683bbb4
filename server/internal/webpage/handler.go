// Package webpage serves the public HTML pages, the API reference and the moderator console.
package webpage

import (
	"log/slog"

	"github.com/gin-gonic/gin"

	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/review"
)

// Handler renders the pages.
type Handler struct {
	Places    *place.Service
	Reviews   *review.Service
	PublicURL string
	Clock     clock.Clock
	Logger    *slog.Logger
}

// RegisterRoutes adds the pages to router.
func (h *Handler) RegisterRoutes(router gin.IRouter) {}
