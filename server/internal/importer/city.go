package importer

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/nyaruka/phonenumbers"
	"gorm.io/gorm"

	"dorobar.app/server/internal/localtime"
	"dorobar.app/server/internal/model"
)

var errUnknownCity = errors.New("unknown city")

// CityInput describes a city to add.
type CityInput struct {
	Name string
	// NameFa is the optional Persian name.
	NameFa string
	// Timezone is an IANA name.
	Timezone string
	// CountryCode is an ISO 3166-1 alpha-2 code.
	CountryCode string
	// Calendar is gregorian, the default, or persian.
	Calendar string
}

// AddCity creates a city. When a city of that name exists with the same time zone, country and
// calendar, AddCity returns it, with NameFa updated if input has one.
func AddCity(ctx context.Context, db *gorm.DB, input CityInput) (model.City, error) {
	city, err := input.toCity()
	if err != nil {
		return model.City{}, err
	}
	db = db.WithContext(ctx)
	stored, err := findCity(db, city.Name)
	if errors.Is(err, errUnknownCity) {
		err = db.Create(&city).Error
		return city, err
	}
	if err != nil {
		return model.City{}, err
	}
	if stored.Timezone != city.Timezone || stored.CountryCode != city.CountryCode || stored.Calendar != city.Calendar {
		return model.City{}, fmt.Errorf("city %q already exists with time zone %s, country %s and calendar %s",
			stored.Name, stored.Timezone, stored.CountryCode, stored.Calendar)
	}
	err = db.Model(&stored).Update("name_fa", cmp.Or(city.NameFa, stored.NameFa)).Error
	return stored, err
}

func (input CityInput) toCity() (model.City, error) {
	zone, err := localtime.ParseZone(input.Timezone)
	if err != nil {
		return model.City{}, err
	}
	city := model.City{
		Name:        strings.TrimSpace(input.Name),
		Timezone:    zone,
		CountryCode: strings.ToUpper(input.CountryCode),
		Calendar:    cmp.Or(localtime.Calendar(input.Calendar), localtime.Gregorian),
	}
	if nameFa := strings.TrimSpace(input.NameFa); nameFa != "" {
		city.NameFa = &nameFa
	}
	switch {
	case city.Name == "":
		return model.City{}, errors.New("the city name is empty")
	case !phonenumbers.GetSupportedRegions()[city.CountryCode]:
		return model.City{}, fmt.Errorf("unknown country %q: expected a two-letter ISO 3166 code such as IR", input.CountryCode)
	case city.Calendar != localtime.Gregorian && city.Calendar != localtime.Persian:
		return model.City{}, fmt.Errorf("unknown calendar %q: expected gregorian or persian", input.Calendar)
	default:
		return city, nil
	}
}

func findCity(db *gorm.DB, name string) (model.City, error) {
	var city model.City
	err := db.Take(&city, "lower(name) = lower(?)", strings.TrimSpace(name)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.City{}, fmt.Errorf(`%w %q: create it with "dorobar city add"`, errUnknownCity, name)
	}
	return city, err
}
