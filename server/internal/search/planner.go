package search

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/textnorm"
)

// maxRarePlaceCount is about the number of matches at which sorting all of them costs as much as a KNN scan.
const maxRarePlaceCount = 500

// Planner selects the index of a text search. A stale Planner is slower, never wrong.
// The zero value treats every token as frequent.
type Planner struct {
	isFrequentByToken map[string]bool
}

// LoadPlanner reads the frequent word prefixes from the vocabulary.
func LoadPlanner(db *gorm.DB) (*Planner, error) {
	var tokens []string
	err := db.Raw(`
		SELECT left(word, prefix_length) AS token
		FROM search_vocabulary, generate_series(1, length(word)) AS prefix_length
		GROUP BY token HAVING sum(place_count) > ?`, maxRarePlaceCount).Scan(&tokens).Error
	if err != nil {
		return nil, fmt.Errorf("list frequent search tokens: %w", err)
	}
	planner := &Planner{isFrequentByToken: map[string]bool{}}
	for _, token := range tokens {
		planner.isFrequentByToken[token] = true
	}
	for _, categoryID := range category.All {
		planner.isFrequentByToken[categoryID.GetSearchToken()] = true
	}
	return planner, nil
}

// isRare reports whether a clause of query has no frequent token, so that few places can match.
func (p *Planner) isRare(query textnorm.Query) bool {
	return p.isFrequentByToken != nil && slices.ContainsFunc(query, func(clause textnorm.Clause) bool {
		return !slices.ContainsFunc(clause, func(token string) bool { return p.isFrequentByToken[token] })
	})
}

// RefreshPlanner replaces the service's Planner with a current one.
func (s *Service) RefreshPlanner(ctx context.Context) error {
	planner, err := LoadPlanner(s.db.WithContext(ctx))
	if err != nil {
		return err
	}
	s.planner.Store(planner)
	return nil
}
