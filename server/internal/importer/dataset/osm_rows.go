package dataset

import (
	"cmp"
	"strings"
	"unicode"
	"unicode/utf8"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/osmhours"
	"dorobar.app/server/internal/phone"
)

// persianHouseNumberLabel precedes the house number in a Persian address.
const persianHouseNumberLabel = "پلاک"

// phoneKeys are in order of preference.
var phoneKeys = []string{"phone", "contact:phone", "mobile", "contact:mobile", "phone:mobile"}

func (f osmFeature) toNeighborhood() model.Neighborhood {
	return model.Neighborhood{
		SourceKey: f.key,
		Name:      f.getName(),
		NameEn:    f.getEnglishName(),
		Center:    getCenter(f.geometry),
		Boundary:  toMultiPolygon(f.geometry),
	}
}

func (f osmFeature) toStop() model.TransitStop {
	return model.TransitStop{
		SourceKey: f.key,
		Kind:      transitTable.findValue(f.tags),
		Name:      f.getName(),
		NameEn:    f.getEnglishName(),
		Location:  getCenter(f.geometry),
	}
}

func (f osmFeature) toPlace(countryCode string) model.Place {
	week, _ := osmhours.Parse(f.getTag("opening_hours")) // Unreadable hours are stored as unknown.
	return model.Place{
		Source:     model.SourceOSM,
		SourceKey:  new(f.key),
		CategoryID: categoryTable.findValue(f.tags),
		Name:       f.getName(),
		NameEn:     f.getEnglishName(),
		Location:   getCenter(f.geometry),
		Address:    cmp.Or(f.getTag("addr:full"), f.formatStreetAddress(), f.getTag("address")),
		Phone:      f.findPhone(countryCode),
		Hours:      week,
	}
}

func (f osmFeature) getTag(key string) string {
	return normalizeSpace(f.tags.Find(key))
}

func (f osmFeature) getName() string {
	return cmp.Or(f.getTag("name"), f.getTag("name:en"))
}

func (f osmFeature) getEnglishName() *string {
	name := f.getTag("name:en")
	if utf8.RuneCountInString(name) > maxNameLength {
		return nil
	}
	return toOptional(name)
}

func (f osmFeature) findPhone(countryCode string) *string {
	for _, key := range phoneKeys {
		if number, err := phone.Normalize(f.getTag(key), countryCode); err == nil {
			return &number
		}
	}
	return nil
}

// formatStreetAddress puts the house number after a Persian street and before any other.
func (f osmFeature) formatStreetAddress() string {
	street, houseNumber := cmp.Or(f.getTag("addr:street"), f.getTag("addr:place")), f.getTag("addr:housenumber")
	isPersian := strings.ContainsFunc(street, func(r rune) bool { return unicode.Is(unicode.Arabic, r) })
	switch {
	case street == "" || houseNumber == "" || strings.Contains(street, persianHouseNumberLabel):
		return street
	case !isPersian:
		return houseNumber + " " + street
	case strings.IndexFunc(houseNumber, unicode.IsDigit) == 0:
		return street + "، " + persianHouseNumberLabel + " " + houseNumber
	default:
		return street + "، " + houseNumber
	}
}
