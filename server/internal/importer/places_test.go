package importer_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dorobar.app/server/internal/account"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/importer"
	"dorobar.app/server/internal/importer/dataset"
	"dorobar.app/server/internal/model"
)

const (
	originalRow = "1,Narenj,cafe,35.7575,51.41"
	renamedRow  = "1,Toranj,cafe,35.7575,51.41"
)

func createCoveredCity(t *testing.T) testCity {
	city := createCity(t)
	city.importNeighborhoods(buildNeighborhood("Vanak", 0))
	return city
}

func assertPlaceWasProtected(t *testing.T, city testCity, counts importer.Counts) {
	t.Helper()
	assert.Equal(t, importer.Counts{Skipped: dataset.SkipCounts{importer.SkipProtected: 1}}, counts)
	assert.Equal(t, "Narenj", listByName[model.Place](city)[0].Name)
}

func TestUpdateChangesOnlyTheListingColumns(t *testing.T) {
	city := createCoveredCity(t)
	city.importPlaces(originalRow)
	require.NoError(t, city.db.Exec("UPDATE places SET rating_avg = 4, rating_count = 1").Error)
	expected := listByName[model.Place](city)
	expected[0].Name = "Toranj"

	counts := city.importPlaces(renamedRow)

	assert.Equal(t, importer.Counts{Updated: 1}, counts)
	assert.Equal(t, expected, listByName[model.Place](city))
}

func TestReorderedRowsWithoutIDsCreateNoDuplicates(t *testing.T) {
	city := createCoveredCity(t)
	city.importPlaces(",Sahar,bakery,35.757,51.41", ",Sahar,bakery,35.759,51.41")

	counts := city.importPlaces(",Sahar,bakery,35.7590,51.41", ",Sahar,bakery,35.7570,51.41")

	assert.Equal(t, importer.Counts{Unchanged: 2}, counts)
}

func TestImportNeverOverwritesAProtectedPlace(t *testing.T) {
	for _, assignment := range []string{"owner_id = (SELECT id FROM users)", "status = 'hidden'", "is_curated = true"} {
		t.Run(assignment, func(t *testing.T) {
			city := createCoveredCity(t)
			city.importPlaces(originalRow)
			_, err := account.FindOrCreate(city.db, "owner@dorobar.test", i18n.English)
			require.NoError(t, err)
			require.NoError(t, city.db.Exec("UPDATE places SET "+assignment).Error)

			counts := city.importPlaces(renamedRow)

			assertPlaceWasProtected(t, city, counts)
		})
	}
}

func TestImportKeepsAPlaceThatIsCuratedBetweenItsReadAndItsWrite(t *testing.T) {
	city := createCoveredCity(t)
	city.importPlaces(originalRow)
	require.NoError(t, city.db.Callback().Create().Before("gorm:create").Register("curate", func(*gorm.DB) {
		require.NoError(t, city.db.Exec("UPDATE places SET is_curated = true").Error)
	}))

	counts := city.importPlaces(renamedRow)

	assertPlaceWasProtected(t, city, counts)
}

func TestImportSkipsPlacesOutsideTheCoveredArea(t *testing.T) {
	city := createCoveredCity(t)

	counts := city.importPlaces(",Within 3 km,cafe,35.78,51.41", ",Beyond 3 km,cafe,35.79,51.41")

	assert.Equal(t, importer.Counts{Created: 1, Skipped: dataset.SkipCounts{importer.SkipOutsideCoveredArea: 1}}, counts)
	assert.Equal(t, "Within 3 km", listByName[model.Place](city)[0].Name)
}

func buildRowsAlongMeridian(rowCount int) []string {
	rows := make([]string, rowCount)
	for index := range rows {
		rows[index] = fmt.Sprintf("%d,Branch,store,35.75%04[1]d,51.41", index)
	}
	return rows
}

func TestSpatiallySortedRowsKeepTheIndexesSmall(t *testing.T) {
	const maxIndexBytes = 10 << 20
	city := createCoveredCity(t)

	city.importPlaces(buildRowsAlongMeridian(500)...)

	var indexBytes int
	require.NoError(t, city.db.Raw("SELECT pg_indexes_size('places')").Scan(&indexBytes).Error)
	assert.Less(t, indexBytes, maxIndexBytes)
}

func TestImportWritesMoreRowsThanOneStatementHolds(t *testing.T) {
	city := createCoveredCity(t)
	rows := buildRowsAlongMeridian(2500)

	counts := city.importPlaces(rows...)

	assert.Equal(t, importer.Counts{Created: len(rows)}, counts)
	assert.Len(t, listByName[model.Place](city), len(rows))
}

func TestImportPlacesRequiresNeighborhoods(t *testing.T) {
	city := createCity(t)

	_, err := importer.ImportPlaces(t.Context(), city.db, city.createRequest("id,name,category,lat,lng\n"+originalRow))

	assert.ErrorContains(t, err, `city "Tehran" has no neighborhoods`)
}
