package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"unicode/utf8"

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
	errInvalidText            = apperror.New(apperror.KindInvalid, "invalid_text")
	errBodyTooLarge           = apperror.New(apperror.KindTooLarge, "body_too_large")
	errUnsupportedContentType = apperror.New(apperror.KindUnsupportedMedia, "unsupported_content_type")
)

// rejectInvalidURLText refuses a path or query that PostgreSQL cannot take as text.
func (s *Server) rejectInvalidURLText(c *gin.Context) {
	query, err := url.QueryUnescape(c.Request.URL.RawQuery)
	if err != nil || !isStorableText(query) || !isStorableText(c.Request.URL.Path) {
		s.writeError(c, errInvalidText)
	}
}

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

func trimJSONBody(request *http.Request) error {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return convertBodyReadError(err)
	}
	if !utf8.Valid(content) {
		return errInvalidText
	}
	var document any
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.UseNumber()
	if !json.Valid(content) || decoder.Decode(&document) != nil {
		return errMalformedRequest
	}
	if document, err = trimJSONValue(document); err != nil {
		return err
	}
	if content, err = json.Marshal(document); err != nil {
		return err
	}
	request.Body, request.ContentLength = io.NopCloser(bytes.NewReader(content)), int64(len(content))
	return nil
}

// trimJSONValue trims every string in value and drops null properties, which count as absent.
func trimJSONValue(value any) (_ any, err error) {
	switch typed := value.(type) {
	case string:
		if !isStorableText(typed) {
			return nil, errInvalidText
		}
		return strings.TrimSpace(typed), nil
	case []any:
		for index := range typed {
			if typed[index], err = trimJSONValue(typed[index]); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for name, property := range typed {
			if property == nil {
				delete(typed, name)
			} else if typed[name], err = trimJSONValue(property); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
