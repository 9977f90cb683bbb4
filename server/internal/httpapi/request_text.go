package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"dorobar.app/server/internal/apperror"
)

var errInvalidText = apperror.New(apperror.KindInvalid, "invalid_text")

// rejectInvalidURLText refuses a path or query that PostgreSQL cannot take as text.
func (s *Server) rejectInvalidURLText(c *gin.Context) {
	query, err := url.QueryUnescape(c.Request.URL.RawQuery)
	if err != nil || !isStorableText(query) || !isStorableText(c.Request.URL.Path) {
		s.writeError(c, errInvalidText)
	}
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
