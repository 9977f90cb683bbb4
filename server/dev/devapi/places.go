package devapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/user"
)

type placeInput struct {
	place.Listing
	geo.Point
	OwnerID *uuid.UUID
	Source  model.PlaceSource
}

type placeOutput struct {
	ID   uuid.UUID `json:"id"`
	Slug string    `json:"slug"`
}

func (r routes) createPlace(ctx context.Context, input placeInput) (placeOutput, error) {
	input.Location = input.Point
	row := model.Place{OwnerID: input.OwnerID, Status: model.PlaceApproved, Source: cmp.Or(input.Source, model.SourceOwner)}
	err := r.server.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if input.OwnerID != nil {
			if err := user.GrantOwnerRole(tx, *input.OwnerID); err != nil {
				return err
			}
		}
		return place.CreateListing(tx, &row, input.Listing, tx.NowFunc())
	})
	return placeOutput{ID: row.ID, Slug: row.Slug}, err
}
