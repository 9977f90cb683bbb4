package importer_test

import (
	"strings"
	"testing"

	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"dorobar.app/server/internal/importer"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

const (
	cityName = "Tehran"
	// halfSideDegrees makes a square neighborhood reach about 1,100 m north of its center.
	halfSideDegrees = 0.01
)

// testCity is an empty city in its own database.
type testCity struct {
	t  *testing.T
	db *gorm.DB
}

func createCity(t *testing.T) testCity {
	db := testutil.OpenDatabase(t, testutil.CreateDatabase(t))
	_, err := importer.AddCity(t.Context(), db, importer.CityInput{Name: cityName, Timezone: "Asia/Tehran", CountryCode: "IR"})
	require.NoError(t, err)
	return testCity{t: t, db: db}
}

func (c testCity) createRequest(content string) importer.Request {
	return importer.Request{Path: testutil.WriteImportFile(c.t, content), CityName: cityName}
}

func (c testCity) importOSM(file *testutil.OSMFile) importer.Summary {
	summary, err := importer.ImportOSM(c.t.Context(), c.db, c.createRequest(file.Encode()), importer.OSMOptions{})
	require.NoError(c.t, err)
	return summary
}

func (c testCity) importNeighborhoods(features ...*geojson.Feature) importer.Summary {
	summary, err := importer.ImportNeighborhoods(c.t.Context(), c.db, c.createRequest(testutil.EncodeGeoJSON(c.t, features...)))
	require.NoError(c.t, err)
	return summary
}

func (c testCity) importPlaces(rows ...string) importer.Counts {
	summary, err := importer.ImportPlaces(c.t.Context(), c.db, c.createRequest("id,name,category,lat,lng\n"+strings.Join(rows, "\n")))
	require.NoError(c.t, err)
	return summary.Places
}

func (c testCity) importStop(kind model.TransitKind, row string) importer.Counts {
	summary, err := importer.ImportStops(c.t.Context(), c.db, c.createRequest("stop_id,stop_name,stop_lat,stop_lon\n"+row), kind)
	require.NoError(c.t, err)
	return summary.Stops
}

func listByName[Row any](city testCity) []Row {
	var rows []Row
	require.NoError(city.t, city.db.Order("name").Find(&rows).Error)
	return rows
}

func buildNeighborhood(name string, northMeters float64) *geojson.Feature {
	return testutil.BuildNamedFeature(name, testutil.BuildSquare(testutil.MoveNorth(northMeters), halfSideDegrees))
}

func buildExtract() *testutil.OSMFile {
	var file testutil.OSMFile
	file.AddNode(testutil.MoveNorth(100), "place=neighbourhood", "name=Vanak")
	file.AddNode(testutil.Origin, "amenity=cafe", "name=Narenj", "opening_hours=Sa 09:00-17:00", "phone=02155500142")
	file.AddNode(testutil.Origin, "highway=bus_stop", "name=Park")
	return &file
}

func TestImportOSMStoresASearchableApprovedPlace(t *testing.T) {
	city := createCity(t)

	summary := city.importOSM(buildExtract())

	created := importer.Counts{Created: 1}
	assert.Equal(t, importer.Summary{Neighborhoods: created, Places: created, Stops: created}, summary)
	var actual model.Place
	require.NoError(t, city.db.Preload("Neighborhood").Take(&actual, "search_words LIKE '%narenj%' AND open_minutes @> 540").Error)
	assert.Equal(t, model.PlaceApproved, actual.Status)
	assert.Equal(t, model.SourceOSM, actual.Source)
	assert.Equal(t, "Vanak", actual.Neighborhood.Name)
	assert.EqualValues(t, "Asia/Tehran", actual.Timezone)
}

func TestRepeatedOSMImportChangesNothing(t *testing.T) {
	city := createCity(t)
	city.importOSM(buildExtract())
	expected := listByName[model.Place](city)

	summary := city.importOSM(buildExtract())

	unchanged := importer.Counts{Unchanged: 1}
	assert.Equal(t, importer.Summary{Neighborhoods: unchanged, Places: unchanged, Stops: unchanged}, summary)
	assert.Equal(t, expected, listByName[model.Place](city))
}

func TestConcurrentImportsCreateNoDuplicates(t *testing.T) {
	city := createCity(t)
	request := city.createRequest(buildExtract().Encode())

	var group errgroup.Group
	for range 3 {
		group.Go(func() error {
			_, err := importer.ImportOSM(t.Context(), city.db, request, importer.OSMOptions{})
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Len(t, listByName[model.Place](city), 1)
}

func TestFailedWriteRollsBackTheWholeImport(t *testing.T) {
	city := createCity(t)
	require.NoError(t, city.db.Exec("ALTER TABLE transit_stops ADD CHECK (false)").Error)

	_, err := importer.ImportOSM(t.Context(), city.db, city.createRequest(buildExtract().Encode()), importer.OSMOptions{})

	require.ErrorContains(t, err, "write stops")
	assert.Empty(t, listByName[model.Neighborhood](city))
	assert.Empty(t, listByName[model.Place](city))
}

func TestImportStopsUpdatesTheStopWithTheSameID(t *testing.T) {
	city := createCity(t)
	city.importStop(model.TransitBus, "1,Park,35.75,51.41")

	counts := city.importStop(model.TransitBus, "1,Square,35.75,51.41")

	assert.Equal(t, importer.Counts{Updated: 1}, counts)
	assert.Equal(t, "Square", listByName[model.TransitStop](city)[0].Name)
}

func TestImportStopsSeparatesTheIDsOfEachKind(t *testing.T) {
	city := createCity(t)
	city.importStop(model.TransitBus, "1,Park,35.75,51.41")

	city.importStop(model.TransitMetro, "1,Square,35.76,51.42")

	assert.Len(t, listByName[model.TransitStop](city), 2)
}
