package place

import (
	"fmt"
	"strings"

	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/neighborhood"
	"dorobar.app/server/internal/phone"
	"dorobar.app/server/internal/textnorm"
)

var (
	errBlankName   = apperror.NewFieldError("name", "blank_name")
	errOutsideCity = apperror.New(apperror.KindRuleViolation, "outside_city")
)

// Listing is a business as its owner or a moderator enters it. NameEn and Phone may be empty.
type Listing struct {
	Name       string
	NameEn     string
	CategoryID category.ID
	Location   geo.Point
	Address    string
	Phone      string
	Hours      hours.Week
	// MenuItems is nil to keep the stored menu.
	MenuItems []MenuItemInput
}

// setListing validates every field of listing except the menu and assigns it to place.
func setListing(tx *gorm.DB, place *model.Place, listing Listing) error {
	place.NameEn = toOptionalText(listing.NameEn)
	place.CategoryID = listing.CategoryID
	place.Address = listing.Address
	place.Hours = listing.Hours
	if err := SetName(place, listing.Name); err != nil {
		return err
	}
	if err := SetLocation(tx, place, listing.Location); err != nil {
		return err
	}
	return SetPhone(tx, place, listing.Phone)
}

// SetName assigns a name that has a visible character. Update stores it.
func SetName(place *model.Place, name string) error {
	if !hasVisibleCharacter(name) {
		return errBlankName
	}
	place.Name = name
	return nil
}

// SetLocation assigns a covered location and its neighborhood. Update stores them.
func SetLocation(tx *gorm.DB, place *model.Place, location geo.Point) error {
	isImported := place.SourceKey != nil
	if isImported && place.Location == location {
		return nil
	}
	area, err := neighborhood.FindByLocation(tx, location)
	if err != nil {
		return err
	}
	// Imports identify a place by CityID and SourceKey, so another CityID would duplicate it.
	if isImported && area.CityID != place.CityID {
		return errOutsideCity
	}
	place.Location = location
	SetNeighborhood(place, area)
	return nil
}

// SetPhone assigns value, read as a number in the country of the place's city. Update stores it.
// An empty value removes the number.
func SetPhone(tx *gorm.DB, place *model.Place, value string) error {
	if value == "" {
		place.Phone = nil
		return nil
	}
	var city model.City
	if err := tx.Take(&city, "id = ?", place.CityID).Error; err != nil {
		return fmt.Errorf("find city %s: %w", place.CityID, err)
	}
	number, err := phone.Normalize(value, city.CountryCode)
	if err != nil {
		return err
	}
	place.Phone = &number
	return nil
}

func toOptionalText(text string) *string {
	if !hasVisibleCharacter(text) {
		return nil
	}
	return &text
}

func hasVisibleCharacter(text string) bool {
	return strings.TrimFunc(text, textnorm.IsInvisible) != ""
}
