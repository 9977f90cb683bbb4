package dataset

import (
	"cmp"
	"fmt"
	"io"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/osmhours"
	"dorobar.app/server/internal/phone"
)

var (
	requiredPlaceColumns = []string{"name", "category", "lat", "lng"}
	optionalPlaceColumns = []string{"id", "name_en", "address", "phone", "opening_hours"}
	categoryByFoldedName = indexCategories()
)

// ReadPlaces reads a CSV file of places. A row with an unreadable phone or opening_hours is kept
// without that value. countryCode is the region of phone numbers without a country prefix.
func ReadPlaces(file io.Reader, countryCode string, warn WarningHandler) (Dataset, error) {
	table, err := openTable(file, requiredPlaceColumns, optionalPlaceColumns)
	if err != nil {
		return Dataset{}, err
	}
	for _, column := range table.listUnknownColumns() {
		warn(fmt.Errorf("column %q is not one of the optional columns %v; column ignored", column, optionalPlaceColumns))
	}
	places, err := parseRows(table, warn, placeParser{countryCode: countryCode, warn: warn}.parseRow)
	return Dataset{Places: places}, err
}

type placeParser struct {
	countryCode string
	warn        WarningHandler
}

func (p placeParser) parseRow(row csvRow) (model.Place, string, error) {
	categoryID, categoryError := parseCategory(row)
	location, locationError := row.parseLocation("lat", "lng")
	err := cmp.Or(
		row.checkLength("name", 1, maxNameLength),
		categoryError,
		locationError,
		row.checkLength("id", 0, maxIDLength),
		row.checkLength("name_en", 0, maxNameLength),
		row.checkLength("address", 0, maxAddressLength),
	)
	if err != nil {
		return model.Place{}, "", err
	}
	key := buildNaturalKey(row.getText("name"), location)
	if id := row.getCode("id"); id != "" {
		key = "id/" + id
	}
	return model.Place{
		Source:     model.SourceCSV,
		SourceKey:  &key,
		CategoryID: categoryID,
		Name:       row.getText("name"),
		NameEn:     toOptional(row.getText("name_en")),
		Location:   location,
		Address:    row.getText("address"),
		Phone:      p.parsePhone(row),
		Hours:      p.parseHours(row),
	}, key, nil
}

func (p placeParser) parsePhone(row csvRow) *string {
	value := row.getText("phone")
	number, err := phone.Normalize(value, p.countryCode)
	if err != nil && value != "" {
		p.warn(fmt.Errorf("%w; value ignored", row.newCellError("phone", "a phone number with its area code")))
	}
	return toOptional(number)
}

func (p placeParser) parseHours(row csvRow) hours.Week {
	value := row.getText("opening_hours")
	week, err := osmhours.Parse(value)
	if err != nil && value != "" {
		p.warn(fmt.Errorf("%w (%w); value ignored", row.newCellError("opening_hours", "weekly hours such as Sa-Th 09:00-21:00"), err))
	}
	return week
}

func parseCategory(row csvRow) (category.ID, error) {
	categoryID, ok := categoryByFoldedName[FoldName(row.getText("category"))]
	if !ok {
		return "", row.newCellError("category", fmt.Sprintf("one of %v", category.All))
	}
	return categoryID, nil
}

// indexCategories maps the ID and the display names of each category to the ID.
func indexCategories() map[string]category.ID {
	categories := map[string]category.ID{}
	for _, categoryID := range category.All {
		categories[string(categoryID)] = categoryID
		for _, language := range i18n.Languages {
			categories[FoldName(categoryID.GetName(language))] = categoryID
		}
	}
	return categories
}
