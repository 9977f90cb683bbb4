package devapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/neighborhood"
	"dorobar.app/server/internal/phone"
	"dorobar.app/server/internal/place"
)

type placeInput struct {
	geo.Point
	Name       string
	NameEn     *string
	CategoryID category.ID
	Address    string
	Phone      string
	Hours      hours.Week
	MenuItems  []model.MenuItem
	OwnerID    *uuid.UUID
	Source     model.PlaceSource
}

type placeOutput struct {
	ID   uuid.UUID `json:"id"`
	Slug string    `json:"slug"`
}

func (r routes) createPlace(ctx context.Context, input placeInput) (placeOutput, error) {
	db := r.server.DB.WithContext(ctx)
	row, err := buildPlace(db, input)
	if err != nil {
		return placeOutput{}, err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&model.User{}).Where("id = ? AND role = ?", input.OwnerID, model.RoleMember).Update("role", model.RoleOwner).Error
		if err != nil {
			return err
		}
		if err := place.Create(tx, &row); err != nil || len(input.MenuItems) == 0 {
			return err
		}
		return place.ReplaceMenu(tx, &row, input.MenuItems, tx.NowFunc())
	})
	return placeOutput{ID: row.ID, Slug: row.Slug}, err
}

func buildPlace(db *gorm.DB, input placeInput) (model.Place, error) {
	row := model.Place{
		Name: input.Name, NameEn: input.NameEn, CategoryID: input.CategoryID, Location: input.Point,
		Address: input.Address, Hours: input.Hours, OwnerID: input.OwnerID,
		Status: model.PlaceApproved, Source: cmp.Or(input.Source, model.SourceOwner),
	}
	area, err := neighborhood.FindByLocation(db, input.Point)
	if err != nil {
		return row, err
	}
	place.SetNeighborhood(&row, area)
	if input.Phone == "" {
		return row, nil
	}
	number, err := phone.Normalize(input.Phone, area.City.CountryCode)
	row.Phone = &number
	return row, err
}
