package search

import (
	"cmp"
	"context"
	"slices"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/paging"
)

// A search without an area covers NearbyRadiusMeters, or ExpandedRadiusMeters when
// fewer than minNearbyCount places match within the former.
const (
	NearbyRadiusMeters   = 3_000
	ExpandedRadiusMeters = 10_000
	minNearbyCount       = 10
)

// Result is one page of matches.
type Result struct {
	paging.Page[Match]
	// RadiusMeters is the radius that was applied, or 0 for a search within bounds.
	RadiusMeters int
	// CorrectedQuery is the spelling that was searched because the text matched nothing, or empty.
	CorrectedQuery string
}

// SearchPlaces returns a page of the approved places that match criteria.
// It selects the radius when criteria has neither RadiusMeters nor Bounds.
func (s *Service) SearchPlaces(ctx context.Context, criteria Criteria, page paging.Request) (Result, error) {
	if criteria.Bounds != nil {
		if err := criteria.Bounds.Validate(); err != nil {
			return Result{}, err
		}
	}
	findRows := s.findFirstRows
	if page.Cursor != "" {
		findRows = s.findNextRows
	}
	result, err := findRows(ctx, criteria, page)
	if err != nil {
		return Result{}, err
	}
	result.Page, err = paging.BuildPage(result.Items, page.Limit, func(last Match) cursor {
		return cursor{last.sortKey, criteria.SortsByRating, result.RadiusMeters, result.CorrectedQuery}
	})
	if err != nil {
		return Result{}, err
	}
	return result, s.setMenuItemNames(ctx, result.Items, cmp.Or(result.CorrectedQuery, criteria.Text))
}

// findFirstRows searches for the text and then, while nothing matches, for its corrections.
func (s *Service) findFirstRows(ctx context.Context, criteria Criteria, page paging.Request) (Result, error) {
	result, err := s.findInArea(ctx, criteria, page.Limit+1)
	if err != nil || len(result.Items) > 0 {
		return result, err
	}
	corrections, err := s.listCorrections(ctx, criteria.Text)
	if err != nil {
		return Result{}, err
	}
	for _, correction := range corrections {
		criteria.Text = correction
		corrected, err := s.findInArea(ctx, criteria, page.Limit+1)
		if err != nil || len(corrected.Items) > 0 {
			corrected.CorrectedQuery = correction
			return corrected, err
		}
	}
	return result, nil
}

func (s *Service) findNextRows(ctx context.Context, criteria Criteria, page paging.Request) (Result, error) {
	previous, err := decodeCursor(page.Cursor, criteria)
	if err != nil {
		return Result{}, err
	}
	criteria.RadiusMeters = previous.RadiusMeters
	criteria.Text = cmp.Or(previous.CorrectedQuery, criteria.Text)
	result := Result{RadiusMeters: previous.RadiusMeters, CorrectedQuery: previous.CorrectedQuery}
	result.Items, err = s.findMatches(ctx, criteria, &previous.SortKey, page.Limit+1)
	return result, err
}

func (s *Service) findInArea(ctx context.Context, criteria Criteria, rowCount int) (Result, error) {
	if criteria.Bounds == nil && criteria.RadiusMeters == 0 {
		return s.findNearby(ctx, criteria, rowCount)
	}
	matches, err := s.findMatches(ctx, criteria, nil, rowCount)
	return Result{Page: paging.Page[Match]{Items: matches}, RadiusMeters: criteria.RadiusMeters}, err
}

// findNearby selects the radius from the nearest matches. In distance order, they are also the result.
func (s *Service) findNearby(ctx context.Context, criteria Criteria, rowCount int) (Result, error) {
	nearestCriteria := criteria
	nearestCriteria.RadiusMeters, nearestCriteria.SortsByRating = ExpandedRadiusMeters, false
	result, err := s.findInArea(ctx, nearestCriteria, max(rowCount, minNearbyCount))
	if err != nil || len(result.Items) == 0 {
		return result, err
	}
	if len(result.Items) >= minNearbyCount && !exceedsNearbyRadius(result.Items[minNearbyCount-1]) {
		result.RadiusMeters = NearbyRadiusMeters
		result.Items = slices.DeleteFunc(result.Items, exceedsNearbyRadius)
	}
	if criteria.SortsByRating {
		criteria.RadiusMeters = result.RadiusMeters
		return s.findInArea(ctx, criteria, rowCount)
	}
	return result, nil
}

func exceedsNearbyRadius(match Match) bool {
	return match.sortKey.ChordMeters > geo.GetChordMeters(NearbyRadiusMeters)
}
