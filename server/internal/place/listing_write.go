package place

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/model"
)

var errMenuNotAllowed = apperror.New(apperror.KindRuleViolation, "menu_not_allowed")

// MenuItemInput is one entry of a menu. Price is in rials, and Description may be empty.
type MenuItemInput struct {
	Name        string
	Price       int64
	Description string
}

// CreateListing validates listing and inserts place with it.
func CreateListing(tx *gorm.DB, place *model.Place, listing Listing, now time.Time) error {
	if err := setListing(tx, place, listing); err != nil {
		return err
	}
	if err := Create(tx, place); err != nil {
		return fmt.Errorf("insert place: %w", err)
	}
	if len(listing.MenuItems) == 0 {
		return nil
	}
	return UpdateMenu(tx, place, listing.MenuItems, now)
}

// UpdateListing validates listing and stores it in a locked place.
func UpdateListing(tx *gorm.DB, place *model.Place, listing Listing, now time.Time) error {
	// Clients never receive the menu of a non-food place, so their empty menu does not delete it.
	keepsMenu := listing.MenuItems == nil || (len(listing.MenuItems) == 0 && !place.CategoryID.IsFood())
	if err := setListing(tx, place, listing); err != nil {
		return err
	}
	if err := Update(tx, place); err != nil || keepsMenu {
		return err
	}
	return UpdateMenu(tx, place, listing.MenuItems, now)
}

// UpdateMenu validates inputs and stores them as the menu of a locked place. A non-food place accepts
// only an empty menu, and keeps its stored one for a change back to a food category.
func UpdateMenu(tx *gorm.DB, place *model.Place, inputs []MenuItemInput, now time.Time) error {
	if !place.CategoryID.IsFood() {
		if len(inputs) > 0 {
			return errMenuNotAllowed
		}
		return nil
	}
	menuItems := make([]model.MenuItem, len(inputs))
	for index, input := range inputs {
		if !hasVisibleCharacter(input.Name) {
			return apperror.NewFieldError(fmt.Sprintf("menuItems.%d.name", index), errBlankName.Code)
		}
		menuItems[index] = model.MenuItem{Name: input.Name, Price: input.Price, Description: toOptionalText(input.Description)}
	}
	return ReplaceMenu(tx, place, menuItems, now)
}
