package demo

import (
	"context"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/photo"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/user"
)

const (
	placeAgeDays = 90
	menuAge      = 3 * day
)

type listingEntry struct {
	Name     string
	NameEn   string `yaml:"nameEn"`
	Category category.ID
	Location geo.Point
	Address  string
	Phone    string
	Hours    openingHours
	Menu     []place.MenuItemInput
	// Owner is empty for an unclaimed place.
	Owner string
	// Photos names the owner's pictures. The first is the cover.
	Photos []string
}

func (e listingEntry) toListing() place.Listing {
	return place.Listing{
		Name: e.Name, NameEn: e.NameEn, CategoryID: e.Category, Location: e.Location,
		Address: e.Address, Phone: e.Phone, Hours: e.Hours.Week, MenuItems: e.Menu,
	}
}

type placeEntry struct {
	listingEntry `yaml:",inline"`
	Reviews      []reviewEntry
}

func (s *seeder) seedPlaces(ctx context.Context) error {
	for _, categoryID := range category.All {
		if err := createFromFile(ctx, "places/"+string(categoryID), s.createPlace); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createPlace(ctx context.Context, entry placeEntry) error {
	s.setDaysAgo(placeAgeDays)
	row := model.Place{Status: model.PlaceApproved, Source: model.SourceCSV}
	if entry.Owner != "" {
		row.OwnerID, row.Source = new(s.members[entry.Owner].ID), model.SourceOwner
		if err := user.GrantOwnerRole(s.db, *row.OwnerID); err != nil {
			return err
		}
	}
	if err := place.CreateListing(s.db, &row, entry.toListing(), s.Now.Add(-menuAge)); err != nil {
		return err
	}
	s.places[entry.NameEn] = row
	if _, err := s.uploadPhotos(ctx, s.members[entry.Owner], photo.Upload{PlaceID: row.ID}, entry.Photos); err != nil {
		return err
	}
	return createEach(ctx, entry.Reviews, func(ctx context.Context, review reviewEntry) error {
		return s.createReview(ctx, row, review)
	})
}
