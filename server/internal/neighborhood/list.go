package neighborhood

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/textnorm"
)

// sortKeys order by the displayed names. ICU is needed because code point order misplaces پ, چ, ژ, ک and گ.
var sortKeys = map[i18n.Language]string{
	i18n.English: `"City".name COLLATE "en-x-icu", coalesce(name_en, neighborhoods.name) COLLATE "en-x-icu", neighborhoods.id`,
	i18n.Persian: `coalesce(name_fa, "City".name) COLLATE "fa-x-icu", neighborhoods.name COLLATE "fa-x-icu", neighborhoods.id`,
}

// Get returns a neighborhood with its city and boundary.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (model.Neighborhood, error) {
	var row model.Neighborhood
	err := s.db.WithContext(ctx).Joins("City").Take(&row, "neighborhoods.id = ?", id).Error
	return row, err
}

// GetByLocation returns the neighborhood of location with its city, or ErrOutsideCoveredArea.
func (s *Service) GetByLocation(ctx context.Context, location geo.Point) (model.Neighborhood, error) {
	return FindByLocation(s.db.WithContext(ctx), location)
}

// List returns the neighborhoods whose names match text, with their cities and without boundaries.
func (s *Service) List(ctx context.Context, text string, language i18n.Language, page paging.Request) (paging.Page[model.Neighborhood], error) {
	sortKey := sortKeys[language]
	query := s.db.WithContext(ctx).Omit("boundary").Joins("City").Order(sortKey).Limit(page.Limit + 1)
	if textQuery := textnorm.BuildSearchQuery(text); textQuery != "" {
		query = query.Where("search_tokens @@ ?::tsquery", textQuery)
	}
	if page.Cursor != "" {
		lastID, err := s.decodeCursor(ctx, page.Cursor)
		if err != nil {
			return paging.Page[model.Neighborhood]{}, err
		}
		query = query.Where(fmt.Sprintf(`(%[1]s) > (
			SELECT %[1]s FROM neighborhoods JOIN cities "City" ON "City".id = city_id WHERE neighborhoods.id = ?
		)`, sortKey), lastID)
	}
	var rows []model.Neighborhood
	if err := query.Find(&rows).Error; err != nil {
		return paging.Page[model.Neighborhood]{}, fmt.Errorf("list neighborhoods: %w", err)
	}
	return paging.BuildPage(rows, page.Limit, func(row model.Neighborhood) uuid.UUID { return row.ID })
}

// decodeCursor returns the ID of an existing neighborhood. Names could exceed the cursor's length limit.
func (s *Service) decodeCursor(ctx context.Context, cursor string) (uuid.UUID, error) {
	id, err := paging.DecodeCursor[uuid.UUID](cursor)
	if err != nil {
		return id, err
	}
	if _, err = s.Get(ctx, id); errors.Is(err, gorm.ErrRecordNotFound) {
		return id, paging.ErrInvalidCursor
	}
	return id, err
}
