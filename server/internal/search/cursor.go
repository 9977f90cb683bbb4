package search

import (
	"github.com/google/uuid"

	"dorobar.app/server/internal/paging"
)

// maxRadiusMeters is the API's limit for the radius parameter.
const maxRadiusMeters = 50_000

// cursor holds the last place of a page and the decisions of the first page, which later pages keep.
type cursor struct {
	SortKey
	SortsByRating  bool   `json:"byRating,omitempty"`
	RadiusMeters   int    `json:"radius,omitempty"`
	CorrectedQuery string `json:"q,omitempty"`
}

// decodeCursor returns paging.ErrInvalidCursor unless encoded can continue a list with criteria.
func decodeCursor(encoded string, criteria Criteria) (cursor, error) {
	decoded, err := paging.DecodeCursor[cursor](encoded)
	hasArea := criteria.Bounds != nil || (decoded.RadiusMeters > 0 && decoded.RadiusMeters <= maxRadiusMeters)
	if err != nil || !hasArea || decoded.ID == uuid.Nil || decoded.SortsByRating != criteria.SortsByRating {
		return cursor{}, paging.ErrInvalidCursor
	}
	return decoded, nil
}
