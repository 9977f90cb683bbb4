package devapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/localtime"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/neighborhood"
)

type neighborhoodInput struct {
	geo.Point
	Name     string
	NameEn   *string
	Calendar localtime.Calendar
}

type neighborhoodOutput struct {
	ID uuid.UUID `json:"id"`
}

func (r routes) createNeighborhood(ctx context.Context, input neighborhoodInput) (neighborhoodOutput, error) {
	db := r.server.DB.WithContext(ctx)
	city, err := findOrCreateCity(db, cmp.Or(input.Calendar, localtime.Gregorian))
	if err != nil {
		return neighborhoodOutput{}, err
	}
	row := model.Neighborhood{CityID: city.ID, SourceKey: uuid.NewString(), Name: input.Name, NameEn: input.NameEn, Center: input.Point}
	neighborhood.SetDerivedColumns(&row)
	err = db.Create(&row).Error
	return neighborhoodOutput{ID: row.ID}, err
}

// findOrCreateCity returns the one city of calendar. City names are unique, so only the Gregorian
// one is plain "Tehran", and only when the demo data's Persian city does not have that name.
func findOrCreateCity(db *gorm.DB, calendar localtime.Calendar) (model.City, error) {
	if calendar == localtime.Gregorian {
		if err := insertCity(db, "Tehran", calendar); err != nil {
			return model.City{}, err
		}
	}
	var city model.City
	if search := db.Limit(1).Find(&city, "calendar = ?", calendar); search.Error != nil || search.RowsAffected > 0 {
		return city, search.Error
	}
	if err := insertCity(db, "Tehran ("+string(calendar)+")", calendar); err != nil {
		return city, err
	}
	err := db.Take(&city, "calendar = ?", calendar).Error
	return city, err
}

// insertCity does nothing when a city has the name.
func insertCity(db *gorm.DB, name string, calendar localtime.Calendar) error {
	city := model.City{Name: name, NameFa: new("تهران"), Timezone: "Asia/Tehran", CountryCode: "IR", Calendar: calendar}
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(&city).Error
}
