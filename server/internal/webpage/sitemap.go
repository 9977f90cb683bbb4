package webpage

import (
	"context"
	"encoding/xml"
	"fmt"
	"maps"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"

	"dorobar.app/server/internal/apperror"
)

type sitemapEntry struct {
	URL string `xml:"loc"`
}

type sitemapIndex struct {
	XMLName xml.Name       `xml:"http://www.sitemaps.org/schemas/sitemap/0.9 sitemapindex"`
	Entries []sitemapEntry `xml:"sitemap"`
}

type sitemap struct {
	XMLName xml.Name       `xml:"http://www.sitemaps.org/schemas/sitemap/0.9 urlset"`
	Entries []sitemapEntry `xml:"url"`
}

func (h *Handler) serveRobots(c *gin.Context) {
	c.String(http.StatusOK, "User-agent: *\nDisallow: /console\n\nSitemap: %s/sitemap.xml\n", h.PublicURL)
}

func (h *Handler) serveSitemapIndex(c *gin.Context) {
	shardPaths, err := h.listShardPaths(c.Request.Context())
	h.renderSitemap(c, sitemapIndex{Entries: h.buildSitemapEntries(shardPaths)}, err)
}

func (h *Handler) serveSitemap(c *gin.Context) {
	pagePaths, err := h.listPagePaths(c.Request.Context(), c.Request.URL.Path)
	h.renderSitemap(c, sitemap{Entries: h.buildSitemapEntries(pagePaths)}, err)
}

// listShardPaths returns the sitemap files. They are at the root, because a sitemap covers only its own directory.
func (h *Handler) listShardPaths(ctx context.Context) ([]string, error) {
	shardCount, err := h.Places.CountSitemapShards(ctx)
	if err != nil {
		return nil, err
	}
	paths := make([]string, shardCount)
	for index := range paths {
		paths[index] = fmt.Sprintf("/sitemap-%d.xml", index)
	}
	return paths, nil
}

// listPagePaths returns the pages in the sitemap file shardPath. The first file also has the static pages.
func (h *Handler) listPagePaths(ctx context.Context, shardPath string) ([]string, error) {
	shardPaths, err := h.listShardPaths(ctx)
	if err != nil {
		return nil, err
	}
	shardIndex := slices.Index(shardPaths, shardPath)
	if shardIndex < 0 {
		return nil, apperror.ErrNotFound
	}
	var paths []string
	if shardIndex == 0 {
		paths = slices.Sorted(maps.Keys(staticPages))
	}
	slugs, err := h.Places.ListSitemapSlugs(ctx, shardIndex, len(shardPaths))
	for _, slug := range slugs {
		paths = append(paths, getPlacePath(slug))
	}
	return paths, err
}

func (h *Handler) buildSitemapEntries(paths []string) []sitemapEntry {
	entries := make([]sitemapEntry, len(paths))
	for index, entryPath := range paths {
		entries[index].URL = h.PublicURL + entryPath
	}
	return entries
}

func (h *Handler) renderSitemap(c *gin.Context, document any, err error) {
	if err != nil {
		h.renderError(c, err)
		return
	}
	c.Header("Cache-Control", "public, max-age=3600")
	c.XML(http.StatusOK, document)
}
