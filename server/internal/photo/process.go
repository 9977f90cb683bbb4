package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"net/http"
	"strconv"

	"github.com/disintegration/imaging"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/i18n"
)

const (
	maxMegapixels = 50
	maxPixelCount = maxMegapixels * 1_000_000
	// maxSourceEdgePixels is JPEG's own limit. Resampling allocates about 100 bytes per pixel
	// of an edge, which would be gigabytes for a one-row PNG within maxPixelCount.
	maxSourceEdgePixels  = 65_535
	maxConcurrentDecodes = 4

	imageEdgePixels     = 1600
	thumbnailEdgePixels = 480
	jpegQuality         = 82
)

var (
	errUnsupportedImage = apperror.New(apperror.KindUnsupportedMedia, "unsupported_image")
	errImageTooLarge    = apperror.New(apperror.KindTooLarge, "image_too_large")
	errCorruptImage     = apperror.NewFieldError("file", "corrupt_image")
)

// processedImage is an upload re-encoded as two JPEGs without metadata.
type processedImage struct {
	content          []byte
	thumbnailContent []byte
	size             image.Point
}

// processImage validates content, applies its EXIF orientation and scales it down.
func (s *Service) processImage(ctx context.Context, content []byte) (processedImage, error) {
	pixelCount, err := readPixelCount(content)
	if err != nil {
		return processedImage{}, err
	}
	weight := max(pixelCount, maxPixelCount/maxConcurrentDecodes)
	if err := s.decodeSemaphore.Acquire(ctx, weight); err != nil {
		return processedImage{}, apperror.WrapUnavailable(err)
	}
	defer s.decodeSemaphore.Release(weight)

	source, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return processedImage{}, errCorruptImage
	}
	scaled := imaging.Fit(source, imageEdgePixels, imageEdgePixels, imaging.CatmullRom)
	result := processedImage{size: scaled.Bounds().Size()}
	if !scaled.Opaque() {
		scaled = imaging.Overlay(imaging.New(result.size.X, result.size.Y, color.White), scaled, image.Point{}, 1)
	}
	if result.content, err = encodeJPEG(scaled); err != nil {
		return processedImage{}, err
	}
	result.thumbnailContent, err = encodeJPEG(imaging.Fit(scaled, thumbnailEdgePixels, thumbnailEdgePixels, imaging.CatmullRom))
	return result, err
}

// readPixelCount checks the format and dimensions in the header of content, without decoding it.
func readPixelCount(content []byte) (int64, error) {
	// Package imaging also registers the GIF, BMP and TIFF decoders, which must not see uploads.
	if contentType := http.DetectContentType(content); contentType != "image/jpeg" && contentType != "image/png" {
		return 0, errUnsupportedImage
	}
	header, _, err := image.DecodeConfig(bytes.NewReader(content))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return 0, errCorruptImage
	}
	if pixelCount > maxPixelCount || max(header.Width, header.Height) > maxSourceEdgePixels {
		return 0, errImageTooLarge.WithParams(i18n.Params{"Megapixels": strconv.Itoa(maxMegapixels)})
	}
	return pixelCount, nil
}

func encodeJPEG(source image.Image) ([]byte, error) {
	var content bytes.Buffer
	if err := imaging.Encode(&content, source, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return content.Bytes(), nil
}
