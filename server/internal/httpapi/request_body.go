package httpapi

import (
	"errors"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/i18n"
)

const (
	bytesPerMegabyte = 1 << 20
	maxJSONBytes     = 1 * bytesPerMegabyte
	// maxUploadBytes is a 10 MB file plus the multipart framing and the other fields.
	maxUploadBytes = 10*bytesPerMegabyte + 64<<10
)

var (
	errBodyTooLarge           = apperror.New(apperror.KindTooLarge, "body_too_large")
	errUnsupportedContentType = apperror.New(apperror.KindUnsupportedMedia, "unsupported_content_type")
)

// prepareBody checks the body's type and size, and trims the strings of a JSON body
// so that the OpenAPI length limits apply to the text that is stored.
func prepareBody(c *gin.Context, current operation) error {
	switch {
	case current.isUpload():
		return limitBody(c, gin.MIMEMultipartPOSTForm, maxUploadBytes)
	case current.acceptsContentType(gin.MIMEJSON):
		if err := limitBody(c, gin.MIMEJSON, maxJSONBytes); err != nil {
			return err
		}
		return trimJSONBody(c.Request)
	default:
		return nil
	}
}

func limitBody(c *gin.Context, contentType string, maxBytes int64) error {
	switch {
	case c.Request.ContentLength == 0:
		return errMalformedRequest
	case c.Request.ContentLength > maxBytes:
		return newBodyTooLargeError(maxBytes)
	case c.ContentType() != contentType:
		return errUnsupportedContentType.WithParams(i18n.Params{"ContentType": contentType})
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	return nil
}

// convertBodyReadError returns the client-facing error for a failure to read a request body.
func convertBodyReadError(err error) error {
	if maxBytesError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newBodyTooLargeError(maxBytesError.Limit)
	}
	return errMalformedRequest
}

func newBodyTooLargeError(maxBytes int64) error {
	return errBodyTooLarge.WithParams(i18n.Params{"Megabytes": strconv.FormatInt(maxBytes/bytesPerMegabyte, 10)})
}
