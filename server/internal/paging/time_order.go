package paging

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/database"
)

// The years that a cursor issued by this server can have.
const minCursorYear, maxCursorYear = 1970, 2999

// TimeKey is the sort key of a list ordered by a timestamp, with an ID that breaks ties.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// IsValid reports whether a decoded key can be that of a stored row.
func (k TimeKey) IsValid() bool {
	return k.ID != uuid.Nil && k.Time.Year() >= minCursorYear && k.Time.Year() <= maxCursorYear
}

// TimeOrder describes a list ordered by a TimeKey. The column names are constants, never user input.
type TimeOrder[Item any] struct {
	TimeColumn    string
	IDColumn      string
	IsOldestFirst bool
	GetKey        func(Item) TimeKey
}

// FindPageInSnapshot is FindPage for a query that preloads rows which a concurrent request can delete, such as users.
func (o TimeOrder[Item]) FindPageInSnapshot(query *gorm.DB, request Request) (Page[Item], error) {
	return database.ReadSnapshot(query, func(tx *gorm.DB) (Page[Item], error) { return o.FindPage(tx, request) })
}

// FindPage returns the requested page of query's rows.
func (o TimeOrder[Item]) FindPage(query *gorm.DB, request Request) (Page[Item], error) {
	operator, direction := "<", "DESC"
	if o.IsOldestFirst {
		operator, direction = ">", "ASC"
	}
	if request.Cursor != "" {
		key, err := DecodeCursor[TimeKey](request.Cursor)
		if err != nil || !key.IsValid() {
			return Page[Item]{}, ErrInvalidCursor
		}
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", o.TimeColumn, o.IDColumn, operator), key.Time, key.ID)
	}
	var rows []Item
	order := fmt.Sprintf("%s %s, %s %s", o.TimeColumn, direction, o.IDColumn, direction)
	if err := query.Order(order).Limit(request.Limit + 1).Find(&rows).Error; err != nil {
		return Page[Item]{}, err
	}
	return BuildPage(rows, request.Limit, o.GetKey)
}
