// Package paging implements cursor paging.
package paging

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"dorobar.app/server/internal/apperror"
)

// ErrInvalidCursor reports a cursor that this server did not issue.
var ErrInvalidCursor = apperror.NewFieldError("cursor", "invalid_cursor")

// Request selects one page. Cursor is empty for the first page.
type Request struct {
	Cursor string
	Limit  int
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// DecodeCursor returns the sort key in cursor, or ErrInvalidCursor.
func DecodeCursor[Key any](cursor string) (Key, error) {
	var key Key
	content, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(content, &key) != nil {
		return key, ErrInvalidCursor
	}
	return key, nil
}

// BuildPage turns up to limit+1 sorted rows into a page. The extra row signals a next page.
func BuildPage[Item, Key any](rows []Item, limit int, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) <= limit {
		return Page[Item]{Items: rows}, nil
	}
	content, err := json.Marshal(getKey(rows[limit-1]))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Item]{Items: rows[:limit], NextCursor: new(base64.RawURLEncoding.EncodeToString(content))}, nil
}
