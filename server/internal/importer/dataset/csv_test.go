package dataset_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/importer/dataset"
	"dorobar.app/server/internal/model"
)

const (
	placesHeader = "id,name,name_en,category,lat,lng,address,phone,opening_hours\n"
	placeRows    = "1,کافه نارنج,Narenj Cafe,cafe,35.7575,51.41,نسترن,02155500142,Sa 09:00-17:00\n" +
		",Sahar,,bakery,35.76,51.42,,,\n"
	placesCSV = placesHeader + placeRows
)

type warningLog []string

func (l *warningLog) addWarning(warning error) {
	*l = append(*l, warning.Error())
}

func readPlaces(t *testing.T, text string) (dataset.Records[model.Place], warningLog) {
	t.Helper()
	var warnings warningLog
	content, err := dataset.ReadPlaces(strings.NewReader(text), "IR", warnings.addWarning)
	require.NoError(t, err)
	return content.Places, warnings
}

func TestReadPlacesConvertsEveryColumn(t *testing.T) {
	places, warnings := readPlaces(t, placesCSV)

	require.Len(t, places.Rows, 2)
	actual := places.Rows[0]
	assert.Equal(t, "کافه نارنج", actual.Name)
	assert.Equal(t, new("Narenj Cafe"), actual.NameEn)
	assert.Equal(t, category.Cafe, actual.CategoryID)
	assert.Equal(t, geo.Point{Lat: 35.7575, Lng: 51.41}, actual.Location)
	assert.Equal(t, "نسترن", actual.Address)
	assert.Equal(t, new("+982155500142"), actual.Phone)
	assert.Equal(t, []hours.Range{{Start: 540, End: 1020}}, actual.Hours.ListOpenRanges())
	assert.Empty(t, warnings)
}

func TestReadPlacesReadsSpreadsheetVariantsLikeTheCleanFile(t *testing.T) {
	expected, _ := readPlaces(t, placesCSV)
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(placesCSV)
	require.NoError(t, err)

	for name, text := range map[string]string{
		"byte-order mark":    "\ufeff" + placesCSV,
		"UTF-16":             utf16Text,
		"CRLF":               strings.ReplaceAll(placesCSV, "\n", "\r\n"),
		"CR":                 strings.ReplaceAll(placesCSV, "\n", "\r"),
		"id with a fraction": strings.Replace(placesCSV, "\n1,", "\n1.0,", 1),
		"no final newline":   strings.TrimSpace(placesCSV),
		"tabs":               strings.ReplaceAll(placesCSV, ",", "\t"),
		"decimal commas":     strings.NewReplacer(",", ";", ".", ",").Replace(placesCSV),
		"padded cells":       strings.ReplaceAll(placesCSV, ",", " , "),
		"header spelling":    strings.ToUpper(strings.ReplaceAll(placesHeader, "_", " ")) + placeRows,
		"empty rows":         placesHeader + "\n,,,,,,,,\n" + placeRows + " \n",
		"title rows":         "sep=,\nThe \"best\" places; 2027\n,,,\n" + placesCSV,
		"empty last column":  strings.ReplaceAll(placesCSV, "\n", ",\n"),
		"Persian digits":     strings.ReplaceAll(i18n.Persian.LocalizeDigits(placesCSV), ".", "٫"),
		"category names":     strings.NewReplacer("cafe", "CAFE", "bakery", "نانوايي").Replace(placesCSV),
	} {
		t.Run(name, func(t *testing.T) {
			actual, warnings := readPlaces(t, text)

			assert.Equal(t, expected, actual)
			assert.Empty(t, warnings)
		})
	}
}

func TestReadPlacesSkipsABadRowAndReportsItsLineAndColumn(t *testing.T) {
	for row, expected := range map[string]string{
		",,,cafe,35.7,51.4,,,":                "line 6, column name:",
		",Sample,,bank,35.7,51.4,,,":          "line 6, column category:",
		",Sample,,cafe,91,51.4,,,":            "line 6, column lat:",
		",Sample,,cafe,35.7,NaN,,,":           "line 6, column lng:",
		",Sample,,cafe,35.7,51.4,No 1,A,,Sa":  "line 6, column 10:",
		"۱,Sample,,cafe,35.7,51.4,,,":         "line 6: duplicate of line 3",
		",SAHAR,,bakery,35.76000,51.42000,,,": "line 6: duplicate of line 4",
	} {
		places, warnings := readPlaces(t, "Title\n"+placesCSV+"\n"+row+"\n")

		assert.Len(t, places.Rows, 2, row)
		assert.Len(t, places.Skipped, 1, row)
		require.Len(t, warnings, 1, row)
		assert.Contains(t, warnings[0], expected)
	}
}

func TestReadPlacesKeepsARowWithoutItsUnreadablePhoneAndHours(t *testing.T) {
	places, warnings := readPlaces(t, placesHeader+",Sample,,cafe,35.7,51.4,,88776655,sunrise-sunset\n")

	actual := getOnlyRow(t, places)
	assert.Nil(t, actual.Phone)
	assert.Empty(t, actual.Hours)
	require.Len(t, warnings, 2)
	assert.Contains(t, warnings[0], "line 2, column phone:")
	assert.Contains(t, warnings[1], "line 2, column opening_hours:")
}

func TestReadPlacesReportsAnUnknownColumn(t *testing.T) {
	_, warnings := readPlaces(t, strings.Replace(placesCSV, "phone", "telephone", 1))

	require.Len(t, warnings, 1)
	assert.Contains(t, warnings[0], `column "telephone"`)
}

func TestReadPlacesNamesTheCauseOfAFailure(t *testing.T) {
	for expected, text := range map[string]string{
		"the file is empty":             "\n",
		"no valid rows":                 placesHeader,
		"required columns: category":    strings.Replace(placesCSV, "category", "type", 1),
		"column name twice":             strings.Replace(placesCSV, "name_en", "Name", 1),
		"saved as UTF-8":                placesCSV + ",\xe4\xc7\xe4,,bakery,35.7,51.4,,,\n",
		"line 4: the file is truncated": placesCSV + ",Sample,,cafe,35.7,51",
		`missing " in quoted-field`:     placesCSV + `,"Sample`,
	} {
		_, err := dataset.ReadPlaces(strings.NewReader(text), "IR", new(warningLog).addWarning)

		assert.ErrorContains(t, err, expected)
	}
}

func TestReadStopsLeavesOutStationsEntrancesAndPathwayNodes(t *testing.T) {
	const text = "stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station\n" +
		"S,Vanak,35.75,51.41,1,\nE,Vanak,35.75,51.41,2,S\nN,,,,3,S\nP,Vanak,35.75,51.41,0,S\nQ,Park,35.76,51.42,,\n"
	var warnings warningLog

	content, err := dataset.ReadStops(strings.NewReader(text), model.TransitMetro, warnings.addWarning)

	require.NoError(t, err)
	assert.Equal(t, []model.TransitStop{
		{SourceKey: "metro/P", Kind: model.TransitMetro, Name: "Vanak", Location: geo.Point{Lat: 35.75, Lng: 51.41}},
		{SourceKey: "metro/Q", Kind: model.TransitMetro, Name: "Park", Location: geo.Point{Lat: 35.76, Lng: 51.42}},
	}, content.Stops.Rows)
	assert.Equal(t, dataset.SkipCounts{dataset.SkipNotStop: 3}, content.Stops.Skipped)
	assert.Empty(t, warnings)
}
