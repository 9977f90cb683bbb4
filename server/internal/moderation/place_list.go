package moderation

import (
	"context"
	"database/sql"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/similarity"
	"dorobar.app/server/internal/textnorm"
	"dorobar.app/server/internal/user"
)

var registrationOrder = paging.TimeOrder[model.Place]{
	TimeColumn:    "places.submitted_at",
	IDColumn:      "places.id",
	IsOldestFirst: true,
	GetKey:        func(row model.Place) paging.TimeKey { return paging.TimeKey{Time: row.SubmittedAt, ID: row.ID} },
}

// PlaceFilter selects places. Its zero value selects all of them.
type PlaceFilter struct {
	Query  string
	Status model.PlaceStatus
}

// PlaceItem is a list row. Place has its Neighborhood and that neighborhood's City loaded.
type PlaceItem struct {
	Place model.Place
	// HasDuplicates is computed for pending places only.
	HasDuplicates bool
}

// PlaceDetail is a place's page with what a moderator needs to decide on it.
type PlaceDetail struct {
	place.Detail
	// Owner is nil for an unclaimed place.
	Owner      *model.User
	Duplicates []similarity.Match
}

// ListRegistrations returns the pending places in the order of their submission.
func (s *Service) ListRegistrations(ctx context.Context, request paging.Request) (paging.Page[PlaceItem], error) {
	query := s.db.WithContext(ctx).Scopes(place.JoinNeighborhood).Where("places.status = 'pending'")
	page, err := registrationOrder.FindPage(query, request)
	if err != nil {
		return paging.Page[PlaceItem]{}, err
	}
	return s.flagDuplicates(ctx, page)
}

// SearchPlaces returns the places that match filter. They are ordered by ID,
// because any other order would need one more index that every import maintains.
func (s *Service) SearchPlaces(ctx context.Context, filter PlaceFilter, request paging.Request) (paging.Page[PlaceItem], error) {
	query := s.db.WithContext(ctx).Scopes(place.JoinNeighborhood)
	if filter.Status != "" {
		query = query.Where("places.status = ?", filter.Status)
	}
	if strings.TrimSpace(filter.Query) != "" {
		// Approved and other places have separate partial indexes; each branch selects one.
		query = query.Where(`(
			(places.status = 'approved' AND places.search_tokens @@ CAST(@tokens AS tsquery)) OR
			(places.status <> 'approved' AND places.search_tokens @@ CAST(@tokens AS tsquery))
		)`, sql.Named("tokens", textnorm.BuildSearchQuery(filter.Query)))
	}
	if request.Cursor != "" {
		lastID, err := paging.DecodeCursor[uuid.UUID](request.Cursor)
		if err != nil || lastID == uuid.Nil {
			return paging.Page[PlaceItem]{}, paging.ErrInvalidCursor
		}
		query = query.Where("places.id > ?", lastID)
	}
	var rows []model.Place
	if err := query.Order("places.id").Limit(request.Limit + 1).Find(&rows).Error; err != nil {
		return paging.Page[PlaceItem]{}, fmt.Errorf("search places: %w", err)
	}
	page, err := paging.BuildPage(rows, request.Limit, func(row model.Place) uuid.UUID { return row.ID })
	if err != nil {
		return paging.Page[PlaceItem]{}, err
	}
	return s.flagDuplicates(ctx, page)
}

// GetPlace returns a place of any status with its owner and possible duplicates.
func (s *Service) GetPlace(ctx context.Context, moderator model.User, placeID uuid.UUID) (PlaceDetail, error) {
	detail, err := s.places.GetDetail(ctx, placeID, &moderator)
	if err != nil {
		return PlaceDetail{}, err
	}
	db := s.db.WithContext(ctx)
	matchesByID, err := similarity.FindMatches(db, detail.Place)
	if err != nil {
		return PlaceDetail{}, err
	}
	result := PlaceDetail{Detail: detail, Duplicates: matchesByID[placeID]}
	if ownerID := detail.Place.OwnerID; ownerID != nil {
		owner, err := user.FindWithHome(db, *ownerID)
		if err != nil {
			return PlaceDetail{}, err
		}
		result.Owner = &owner
	}
	return result, nil
}

func (s *Service) flagDuplicates(ctx context.Context, page paging.Page[model.Place]) (paging.Page[PlaceItem], error) {
	var pendingPlaces []model.Place
	for _, row := range page.Items {
		if row.Status == model.PlacePending {
			pendingPlaces = append(pendingPlaces, row)
		}
	}
	matchesByID, err := similarity.FindMatches(s.db.WithContext(ctx), pendingPlaces...)
	if err != nil {
		return paging.Page[PlaceItem]{}, err
	}
	items := make([]PlaceItem, len(page.Items))
	for index, row := range page.Items {
		items[index] = PlaceItem{Place: row, HasDuplicates: len(matchesByID[row.ID]) > 0}
	}
	return paging.Page[PlaceItem]{Items: items, NextCursor: page.NextCursor}, nil
}
