package webpage

import (
	"bytes"
	"context"
	"errors"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/paging"
)

const pageSecurityPolicy = "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; " +
	"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

// page is the data of templates/layout.gohtml. Content is the data of the template Name.
type page struct {
	Name        string
	Language    i18n.Language
	Title       string
	Description string
	// BaseURL is the page's absolute URL without a query.
	BaseURL      string
	CanonicalURL string
	Content      any
}

// newPage returns a page in the language of ?lang=, or else of Accept-Language.
func (h *Handler) newPage(c *gin.Context, name string) page {
	baseURL := h.PublicURL + c.Request.URL.EscapedPath()
	result := page{Name: name, Language: i18n.MatchLanguage(c.GetHeader("Accept-Language")), BaseURL: baseURL, CanonicalURL: baseURL}
	if requested := i18n.Language(c.Query("lang")); slices.Contains(i18n.Languages, requested) {
		result.Language, result.CanonicalURL = requested, baseURL+"?lang="+string(requested)
	}
	format := formatter{result.Language}
	result.Title, result.Description = format.translate(name+".title"), format.translate("description")
	return result
}

func (h *Handler) renderPage(c *gin.Context, status int, data page) {
	var body bytes.Buffer
	if err := templates[data.Language][data.Name].Execute(&body, data); err != nil {
		h.Logger.Error("render page", "name", data.Name, "error", err)
		c.Status(http.StatusInternalServerError)
		return
	}
	c.Header("Content-Security-Policy", pageSecurityPolicy)
	c.Header("Referrer-Policy", "same-origin")
	// A hidden place or a removed review must disappear at once.
	c.Header("Cache-Control", "private, no-cache")
	c.Data(status, "text/html; charset=utf-8", body.Bytes())
}

// RenderNotFound writes the not-found page.
func (h *Handler) RenderNotFound(c *gin.Context) {
	h.renderPage(c, http.StatusNotFound, h.newPage(c, "not_found"))
}

func (h *Handler) renderError(c *gin.Context, err error) {
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, apperror.ErrNotFound):
		h.RenderNotFound(c)
	case errors.Is(err, paging.ErrInvalidCursor):
		h.renderPage(c, http.StatusBadRequest, h.newPage(c, "not_found"))
	default:
		if !errors.Is(err, context.Canceled) {
			h.Logger.Error("page failed", "route", c.FullPath(), "error", err)
		}
		h.renderPage(c, http.StatusServiceUnavailable, h.newPage(c, "unavailable"))
	}
}
