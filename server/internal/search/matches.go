package search

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/goccy/go-json"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
)

// PlaceColumns are the columns of a list item, in the order of scanMatch.
const PlaceColumns = `id, neighborhood_id, timezone, category_id, name, name_en, lat, lng, address, phone,
	hours, reopens_on, owner_id, slug, rating_avg, rating_count, cover_key, created_at`

// Match is one result. Place holds only the fields that lists show.
type Match struct {
	Place          model.Place
	DistanceMeters float64
	// MenuItemName is the menu item that matched the text when the names and the category did not.
	MenuItemName *string

	sortKey SortKey
}

// findMatches scans rows by hand: GORM's reflection would cost more than the query.
func (s *Service) findMatches(ctx context.Context, criteria Criteria, after *SortKey, rowCount int) ([]Match, error) {
	statement := s.planner.Load().BuildStatement(criteria, after, rowCount, s.clock.Now())
	rows, err := s.searchDB.ConnPool.QueryContext(ctx, statement.SQL, statement.Args...)
	if err != nil {
		return nil, fmt.Errorf("search places: %w", err)
	}
	defer rows.Close()
	matches := make([]Match, 0, rowCount)
	for rows.Next() {
		matches = append(matches, Match{})
		if err := scanMatch(rows, criteria.Origin, &matches[len(matches)-1]); err != nil {
			return nil, fmt.Errorf("scan search result: %w", err)
		}
	}
	return matches, rows.Err()
}

func scanMatch(rows *sql.Rows, origin geo.Point, match *Match) error {
	place := &match.Place
	var hoursJSON sql.RawBytes
	err := rows.Scan(
		&place.ID, &place.NeighborhoodID, &place.Timezone, &place.CategoryID, &place.Name, &place.NameEn,
		&place.Location.Lat, &place.Location.Lng, &place.Address, &place.Phone, &hoursJSON, &place.ReopensOn,
		&place.OwnerID, &place.Slug, &place.RatingAvg, &place.RatingCount, &place.CoverKey, &place.CreatedAt,
		&match.sortKey.RatingDeficit, &match.sortKey.ChordMeters,
	)
	if err != nil {
		return err
	}
	place.Status = model.PlaceApproved
	match.sortKey.ID = place.ID
	match.DistanceMeters = geo.GetDistanceMeters(origin, place.Location)
	return json.Unmarshal(hoursJSON, &place.Hours)
}
