package webpage

import (
	"embed"
	"fmt"
	"hash/crc32"
	"io/fs"
	"net/http"

	"github.com/gin-gonic/gin"
)

const immutableCacheControl = "public, max-age=31536000, immutable"

//go:embed assets
var assetFiles embed.FS

// getAssetPath returns a URL path that changes with the asset's content.
func getAssetPath(name string) (string, error) {
	content, err := assetFiles.ReadFile("assets/" + name)
	return fmt.Sprintf("/assets/%s?v=%x", name, crc32.ChecksumIEEE(content)), err
}

func (h *Handler) serveAsset(c *gin.Context) {
	filePath := "assets/" + c.Param("name")
	if !isFile(assetFiles, filePath) {
		h.RenderNotFound(c)
		return
	}
	c.Header("Cache-Control", immutableCacheControl)
	http.ServeFileFS(c.Writer, c.Request, assetFiles, filePath)
}

func redirectToFavicon(c *gin.Context) {
	c.Redirect(http.StatusFound, "/assets/favicon.svg")
}

func isFile(files fs.FS, filePath string) bool {
	info, err := fs.Stat(files, filePath)
	return err == nil && !info.IsDir()
}
