// Package webpage serves the public HTML pages, the API reference and the moderator console.
package webpage

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/review"
)

// requestTimeout makes a page show its 503 while PostgreSQL does not respond.
const requestTimeout = 12 * time.Second

// Handler renders the pages.
type Handler struct {
	Places       *place.Service
	Reviews      *review.Service
	PublicURL    string
	ContactEmail string
	Clock        clock.Clock
	Logger       *slog.Logger
}

// staticView is the Content of the staticPages.
type staticView struct {
	ContactEmail string
}

// staticPages maps the path of each page that needs no query to its template name.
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
		router.Match([]string{http.MethodGet, http.MethodHead}, path, limitRequestDuration, handler)
	}
}

func (h *Handler) serveStaticPage(c *gin.Context) {
	data := h.newPage(c, staticPages[c.FullPath()])
	data.Content = staticView{ContactEmail: h.ContactEmail}
	h.renderPage(c, http.StatusOK, data)
}

func limitRequestDuration(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}
