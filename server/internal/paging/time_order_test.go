package paging_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/testutil"
)

const rowCount = 12

// rowSource has rows in groups of four with equal times.
const rowSource = `(SELECT timestamptz '2027-01-01' + (n / 4) * interval '1 microsecond' AS time, md5(n::text)::uuid AS id
	FROM generate_series(0, ? - 1) n) AS source`

func findPage(db *gorm.DB, isOldestFirst bool, request paging.Request) (paging.Page[paging.TimeKey], error) {
	order := paging.TimeOrder[paging.TimeKey]{
		TimeColumn: "time", IDColumn: "id", IsOldestFirst: isOldestFirst,
		GetKey: func(row paging.TimeKey) paging.TimeKey { return row },
	}
	return order.FindPage(db.Table(rowSource, rowCount), request)
}

func TestPagesCoverEveryRowOnceDespiteEqualTimes(t *testing.T) {
	db := testutil.OpenDatabase(t, testutil.CreateDatabase(t))
	for _, isOldestFirst := range []bool{false, true} {
		allRows, err := findPage(db, isOldestFirst, paging.Request{Limit: rowCount})
		require.NoError(t, err)
		require.Equal(t, isOldestFirst, allRows.Items[0].Time.Before(allRows.Items[rowCount-1].Time))

		cursor := new("")
		for expected := range slices.Chunk(allRows.Items, 3) {
			page, err := findPage(db, isOldestFirst, paging.Request{Cursor: *cursor, Limit: 3})
			require.NoError(t, err)
			assert.Equal(t, expected, page.Items)
			cursor = page.NextCursor
		}
		assert.Nil(t, cursor)
	}
}

func TestCorruptCursorIsInvalidInput(t *testing.T) {
	db := testutil.OpenDatabase(t, testutil.CreateDatabase(t))
	for name, cursor := range map[string]string{
		"not base64": "!", "not JSON": encodeCursor("{"), "array": encodeCursor("[]"), "null": encodeCursor("null"),
		"no ID":       encodeCursor(`{"time":"2027-01-01T00:00:00Z"}`),
		"year 0":      encodeTimeCursor("0000-01-01T00:00:00+23:00"),
		"year 9999":   encodeTimeCursor("9999-12-31T23:59:59Z"),
		"year 300000": encodeTimeCursor("300000-01-01T00:00:00Z"),
	} {
		_, err := findPage(db, false, paging.Request{Cursor: cursor, Limit: 1})

		assert.ErrorIs(t, err, paging.ErrInvalidCursor, name)
	}
}
