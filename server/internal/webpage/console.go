package webpage

import (
	"embed"
	"fmt"
	"io/fs"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
)

const (
	consoleDirectory = "console/dist"
	consoleIndexPath = consoleDirectory + "/index.html"

	// react-native-web injects its styles at run time. %s is PUBLIC_URL, the origin of photo URLs.
	consoleSecurityPolicy = "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' %s blob: data:; " +
		"object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

//go:embed all:console
var consoleFiles embed.FS

// newConsoleHandler serves the single-page app in consoleDirectory of files.
func (h *Handler) newConsoleHandler(files fs.FS) gin.HandlerFunc {
	if !isFile(files, consoleIndexPath) {
		return func(c *gin.Context) { h.renderPage(c, http.StatusServiceUnavailable, h.newPage(c, "console_missing")) }
	}
	return func(c *gin.Context) {
		filePath := consoleDirectory + c.Param("path")
		isHashedAsset := strings.HasPrefix(c.Param("path"), "/assets/")
		if !isFile(files, filePath) {
			if isHashedAsset {
				h.RenderNotFound(c)
				return
			}
			filePath = consoleIndexPath
		}
		c.Header("Content-Security-Policy", fmt.Sprintf(consoleSecurityPolicy, h.PublicURL))
		c.Header("Cache-Control", "no-cache")
		if isHashedAsset {
			c.Header("Cache-Control", immutableCacheControl)
		}
		http.ServeFileFS(c.Writer, c.Request, files, filePath)
	}
}
