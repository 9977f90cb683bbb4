package search

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/textnorm"
)

// setMenuItemNames sets MenuItemName on the matches whose names and category leave a word of text unmatched.
func (s *Service) setMenuItemNames(ctx context.Context, matches []Match, text string) error {
	query := parseQuery(text)
	unmatchedByPlace := map[uuid.UUID]textnorm.Query{}
	for _, match := range matches {
		if row := match.Place; len(query) > 0 && row.CategoryID.IsFood() {
			terms := append(textnorm.ListTerms(place.ListNames(row)...), row.CategoryID.GetSearchToken())
			if unmatched := query.RemoveMatched(terms); len(unmatched) > 0 {
				unmatchedByPlace[row.ID] = unmatched
			}
		}
	}
	if len(unmatchedByPlace) == 0 {
		return nil
	}
	namesByPlace, err := s.listMenuItemNames(ctx, slices.Collect(maps.Keys(unmatchedByPlace)))
	if err != nil {
		return err
	}
	for index, match := range matches {
		matches[index].MenuItemName = selectMenuItem(namesByPlace[match.Place.ID], query, unmatchedByPlace[match.Place.ID])
	}
	return nil
}

func (s *Service) listMenuItemNames(ctx context.Context, placeIDs []uuid.UUID) (map[uuid.UUID][]string, error) {
	var menuItems []model.MenuItem
	err := s.db.WithContext(ctx).Select("place_id", "name").Order("sort_index").Find(&menuItems, "place_id IN ?", placeIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list menu items of search results: %w", err)
	}
	namesByPlace := map[uuid.UUID][]string{}
	for _, menuItem := range menuItems {
		namesByPlace[menuItem.PlaceID] = append(namesByPlace[menuItem.PlaceID], menuItem.Name)
	}
	return namesByPlace, nil
}

// selectMenuItem returns, among the names that match a clause of unmatched,
// the first one that matches the most clauses of query.
func selectMenuItem(names []string, query, unmatched textnorm.Query) *string {
	var bestName *string
	minMissingCount := len(query)
	for index, name := range names {
		terms := textnorm.ListTerms(name)
		missingCount := len(query.RemoveMatched(terms))
		if missingCount < minMissingCount && len(unmatched.RemoveMatched(terms)) < len(unmatched) {
			bestName, minMissingCount = &names[index], missingCount
		}
		if minMissingCount == 0 {
			break
		}
	}
	return bestName
}
