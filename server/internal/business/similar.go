package business

import (
	"context"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/similarity"
)

// ListSimilarPlaces returns the places that a business with name at location may duplicate, nearest first.
func (s *Service) ListSimilarPlaces(ctx context.Context, name string, location geo.Point) ([]similarity.Match, error) {
	subject := model.Place{Name: name, Location: location}
	matchesByID, err := similarity.FindMatches(s.db.WithContext(ctx), subject)
	return matchesByID[subject.ID], err
}
