package paging_test

import (
	"encoding/base64"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dorobar.app/server/internal/paging"
)

func encodeCursor(content string) string {
	return base64.RawURLEncoding.EncodeToString([]byte(content))
}

func encodeTimeCursor(timestamp string) string {
	return encodeCursor(fmt.Sprintf(`{"time":%q,"id":%q}`, timestamp, uuid.New()))
}

func FuzzDecodeCursor(f *testing.F) {
	f.Add(encodeTimeCursor("2027-01-01T00:00:00Z"))
	f.Add(encodeCursor(`{"time":1e999}`))
	f.Fuzz(func(t *testing.T, cursor string) {
		if _, err := paging.DecodeCursor[paging.TimeKey](cursor); err != nil {
			assert.ErrorIs(t, err, paging.ErrInvalidCursor)
		}
	})
}
