package webpage

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"net/http"
	"net/url"
	"strings"

	"github.com/boombuler/barcode"
	"github.com/boombuler/barcode/qr"
	"github.com/gin-gonic/gin"
)

const (
	qrModulePixels = 16
	// qrQuietZoneModules is the blank margin that ISO/IEC 18004 requires on each side.
	qrQuietZoneModules = 4
)

func (h *Handler) servePoster(c *gin.Context) {
	data, _, err := h.loadPlacePage(c, "poster")
	if err != nil {
		h.renderError(c, err)
		return
	}
	h.renderPage(c, http.StatusOK, data)
}

// GetDisplayURL returns the page's address as a person types it: unescaped and without the scheme.
func (v *placeView) GetDisplayURL() (string, error) {
	_, address, _ := strings.Cut(v.URL, "://")
	return url.PathUnescape(address)
}

func (h *Handler) serveQRCode(c *gin.Context) {
	content, err := h.buildQRCode(c.Request.Context(), c.Param("slug"))
	if err != nil {
		h.renderError(c, err)
		return
	}
	c.Data(http.StatusOK, "image/png", content)
}

// buildQRCode returns a PNG that encodes the page URL of an approved place.
func (h *Handler) buildQRCode(ctx context.Context, slug string) ([]byte, error) {
	if _, err := h.Places.GetPublicDetail(ctx, slug); err != nil {
		return nil, err
	}
	code, err := qr.Encode(h.PublicURL+getPlacePath(slug), qr.M, qr.Auto)
	if err != nil {
		return nil, fmt.Errorf("encode QR code of slug %q: %w", slug, err)
	}
	sidePixels := code.Bounds().Dx() * qrModulePixels
	if code, err = barcode.Scale(code, sidePixels, sidePixels); err != nil {
		return nil, fmt.Errorf("scale QR code to %d pixels: %w", sidePixels, err)
	}
	canvas := image.NewPaletted(code.Bounds().Inset(-qrQuietZoneModules*qrModulePixels), color.Palette{color.White, color.Black})
	draw.Draw(canvas, code.Bounds(), code, image.Point{}, draw.Src)
	var content bytes.Buffer
	err = png.Encode(&content, canvas)
	return content.Bytes(), err
}
