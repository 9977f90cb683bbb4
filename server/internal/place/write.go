package place

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/model"
)

// ListingColumns are the columns that describe a business, with those derived from them.
var ListingColumns = []string{
	"city_id", "neighborhood_id", "timezone", "category_id", "name", "name_en", "lat", "lng",
	"address", "phone", "hours", "search_tokens", "search_words", "open_minutes",
}

// SetNeighborhood assigns place to neighborhood, whose City must be loaded.
func SetNeighborhood(place *model.Place, neighborhood model.Neighborhood) {
	place.NeighborhoodID = neighborhood.ID
	place.CityID = neighborhood.CityID
	place.Timezone = neighborhood.City.Timezone
}

// Create inserts place and sets its ID and Slug. The slug has a suffix only when the name is taken.
func Create(tx *gorm.DB, place *model.Place) error {
	place.ID = uuid.New()
	place.Slug = buildSlugBase(*place)
	SetDerivedColumns(place, nil)
	insertion := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "slug"}}, DoNothing: true}).Create(place)
	if insertion.Error != nil || insertion.RowsAffected == 1 {
		return insertion.Error
	}
	place.Slug = GenerateUniqueSlug(*place)
	return tx.Create(place).Error
}

// Update stores the ListingColumns of a locked place and marks it as curated.
func Update(tx *gorm.DB, place *model.Place) error {
	var menuItemNames []string
	if err := tx.Model(&model.MenuItem{}).Where("place_id = ?", place.ID).Pluck("name", &menuItemNames).Error; err != nil {
		return fmt.Errorf("list menu of place %s: %w", place.ID, err)
	}
	SetDerivedColumns(place, menuItemNames)
	return UpdateColumns(tx, place, append([]string{"menu_updated_at"}, ListingColumns...)...)
}

// ReplaceMenu stores menuItems, in order, as the menu of a locked place, then calls Update.
func ReplaceMenu(tx *gorm.DB, place *model.Place, menuItems []model.MenuItem, now time.Time) error {
	if err := tx.Delete(&model.MenuItem{}, "place_id = ?", place.ID).Error; err != nil {
		return fmt.Errorf("delete menu of place %s: %w", place.ID, err)
	}
	for index := range menuItems {
		menuItems[index].PlaceID, menuItems[index].SortIndex = place.ID, index
	}
	if len(menuItems) > 0 {
		if err := tx.Create(&menuItems).Error; err != nil {
			return fmt.Errorf("insert menu of place %s: %w", place.ID, err)
		}
	}
	place.MenuUpdatedAt = &now
	return Update(tx, place)
}

// UpdateColumns stores the named columns of a locked place, zero values included, and marks it as curated.
// Any of the ListingColumns needs Update instead.
func UpdateColumns(tx *gorm.DB, place *model.Place, columns ...string) error {
	place.IsCurated = true
	if err := tx.Model(place).Select("is_curated", columns).Updates(place).Error; err != nil {
		return fmt.Errorf("update place %s: %w", place.ID, err)
	}
	return nil
}
