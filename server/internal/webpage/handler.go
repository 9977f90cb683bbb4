// Package webpage serves the public HTML pages, the API reference and the moderator console.
package webpage

import (
	"log/slog"
	"net/http"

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

// staticPages maps the path of each page without data to its template name.
var staticPages = map[string]string{"/": "home", "/rules": "rules", "/privacy": "privacy", "/delete-account": "delete_account"}

// RegisterRoutes adds the pages to router.
func (h *Handler) RegisterRoutes(router gin.IRouter) {
	serveConsole := h.newConsoleHandler(consoleFiles)
	routes := map[string]gin.HandlerFunc{
		"/b/:slug":        h.servePlace,
		"/b/:slug/qr":     h.servePoster,
		"/b/:slug/qr.png": h.serveQRCode,
		"/robots.txt":     h.serveRobots,
		"/sitemap.xml":    h.serveSitemapIndex,
		"/sitemap-:shard": h.serveSitemap,
		"/docs":           h.serveReference,
		"/openapi.yaml":   serveSpec,
		"/assets/:name":   h.serveAsset,
		"/favicon.ico":    redirectToFavicon,
		"/console":        serveConsole,
		"/console/*path":  serveConsole,
	}
	for path := range staticPages {
		routes[path] = h.serveStaticPage
	}
	for path, handler := range routes {
		router.Match([]string{http.MethodGet, http.MethodHead}, path, handler)
	}
}

func (h *Handler) serveStaticPage(c *gin.Context) {
	h.renderPage(c, http.StatusOK, h.newPage(c, staticPages[c.FullPath()]))
}
