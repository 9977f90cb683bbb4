package business

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/user"
)

var newestFirst = paging.TimeOrder[model.Place]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey:     func(row model.Place) paging.TimeKey { return paging.TimeKey{Time: row.CreatedAt, ID: row.ID} },
}

// RegisterBusiness creates a pending place that belongs to owner.
func (s *Service) RegisterBusiness(ctx context.Context, owner model.User, listing place.Listing) (place.Detail, error) {
	placeID, err := idempotency.RunTransaction(ctx, s.db, func(tx *gorm.DB) (uuid.UUID, error) {
		if _, err := user.FindForUpdate(tx, owner.ID); err != nil {
			return uuid.Nil, err
		}
		if err := user.GrantOwnerRole(tx, owner.ID); err != nil {
			return uuid.Nil, err
		}
		business := model.Place{OwnerID: &owner.ID, Status: model.PlacePending, Source: model.SourceOwner, IsCurated: true}
		err := place.CreateListing(tx, &business, listing, s.clock.Now())
		return business.ID, err
	})
	if err != nil {
		return place.Detail{}, err
	}
	return s.places.GetDetail(ctx, placeID, &owner)
}

// ListOwnBusinesses returns the places of ownerID in every status, newest first.
func (s *Service) ListOwnBusinesses(ctx context.Context, ownerID uuid.UUID, request paging.Request) (paging.Page[model.Place], error) {
	return newestFirst.FindPage(s.db.WithContext(ctx).Where("owner_id = ?", ownerID), request)
}
