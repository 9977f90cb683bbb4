package moderation

import (
	"context"

	"github.com/google/uuid"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/similarity"
	"dorobar.app/server/internal/user"
)

var registrationOrder = paging.TimeOrder[model.Place]{
	TimeColumn:    "places.submitted_at",
	IDColumn:      "places.id",
	IsOldestFirst: true,
	GetKey:        func(row model.Place) paging.TimeKey { return paging.TimeKey{Time: row.SubmittedAt, ID: row.ID} },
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
