package dataset_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/importer/dataset"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func readOSM(t *testing.T, file *testutil.OSMFile, options dataset.OSMOptions) dataset.Dataset {
	t.Helper()
	content, err := dataset.ReadOSM(t.Context(), strings.NewReader(file.Encode()), "IR", options)
	require.NoError(t, err)
	return content
}

func readNode(t *testing.T, tags ...string) dataset.Dataset {
	t.Helper()
	var file testutil.OSMFile
	file.AddNode(testutil.Origin, tags...)
	return readOSM(t, &file, dataset.OSMOptions{})
}

func getOnlyRow[Row any](t *testing.T, records dataset.Records[Row]) Row {
	t.Helper()
	require.Len(t, records.Rows, 1)
	return records.Rows[0]
}

func TestReadOSMConvertsTheTagsOfAPlace(t *testing.T) {
	content := readNode(t, "amenity=cafe", "name= کافه\nكتاب‌خوان ", "name:en=Reader Cafe",
		"phone=55500142", "contact:phone=۰۲۱۵۵۵۰۰۱۴۲", "opening_hours=Sa 09:00-17:00")

	actual := getOnlyRow(t, content.Places)
	assert.Equal(t, "node/1", *actual.SourceKey)
	assert.Equal(t, "کافه كتاب‌خوان", actual.Name)
	assert.Equal(t, new("Reader Cafe"), actual.NameEn)
	assert.Equal(t, new("+982155500142"), actual.Phone)
	assert.Equal(t, testutil.Origin, actual.Location)
	assert.Equal(t, []hours.Range{{Start: 540, End: 1020}}, actual.Hours.ListOpenRanges())
}

func TestReadOSMSelectsTheMostSpecificCategory(t *testing.T) {
	for tags, expected := range map[string]category.ID{
		"amenity=fast_food shop=yes":           category.Restaurant,
		"healthcare=pharmacy":                  category.Pharmacy,
		"healthcare=laboratory":                category.Clinic,
		"shop=bakery;coffee":                   category.Bakery,
		"shop=greengrocer":                     category.Grocery,
		"shop=carpet":                          category.Store,
		"shop=hairdresser":                     category.Salon,
		"craft=shoemaker":                      category.Repair,
		"leisure=sports_centre":                category.Gym,
		"leisure=sports_centre sport=swimming": category.Pool,
	} {
		content := readNode(t, strings.Fields(tags+" name=Sample")...)

		assert.Equal(t, expected, getOnlyRow(t, content.Places).CategoryID, tags)
	}
}

func TestReadOSMFormatsAddresses(t *testing.T) {
	for expected, tags := range map[string][]string{
		"":                  {"addr:housenumber=12"},
		"12 Rue Verte":      {"addr:street=Rue Verte", "addr:housenumber=12"},
		"نسترن، پلاک ۱۲":    {"addr:street=نسترن", "addr:housenumber=۱۲"},
		"نسترن، پلاک 14":    {"addr:street=نسترن", "addr:housenumber=پلاک 14"},
		"نسترن پلاک ۱۶":     {"addr:street=نسترن پلاک ۱۶", "addr:housenumber=16"},
		"Unit 3, Rue Verte": {"addr:full=Unit 3, Rue Verte", "addr:street=Rue Verte"},
	} {
		content := readNode(t, append(tags, "shop=books", "name=Sample")...)

		assert.Equal(t, expected, getOnlyRow(t, content.Places).Address)
	}
}

func TestReadOSMLocatesWaysAndRelationsAtTheirCentroids(t *testing.T) {
	var file testutil.OSMFile
	wayID := file.AddWay(file.AddRing(testutil.Origin, 0.001), "shop=mall", "name=Mall")
	outerWayID := file.AddWay(file.AddRing(testutil.Origin, 0.002))
	relationID := file.AddRelation([]int64{outerWayID}, "type=multipolygon", "amenity=hospital", "name=Hospital")

	places := readOSM(t, &file, dataset.OSMOptions{}).Places.Rows

	require.Len(t, places, 2)
	for index, expectedKey := range []string{fmt.Sprint("way/", wayID), fmt.Sprint("relation/", relationID)} {
		assert.Equal(t, expectedKey, *places[index].SourceKey)
		assert.Equal(t, testutil.Origin, places[index].Location)
	}
}

func TestReadOSMCountsSkippedPlacesByReason(t *testing.T) {
	const missingNodeID = 999
	var file testutil.OSMFile
	file.AddNode(testutil.Origin, "amenity=cafe")
	file.AddNode(testutil.Origin, "amenity=cafe", "name="+strings.Repeat("ن", 121))
	file.AddNode(testutil.Origin, "shop=vacant", "name=Vacant")
	file.AddNode(testutil.Origin, "leisure=swimming_pool", "access=private", "name=Private")
	file.AddWay(append(file.AddRing(testutil.Origin, 0.001), missingNodeID), "shop=mall", "name=Clipped")

	places := readOSM(t, &file, dataset.OSMOptions{}).Places

	assert.Empty(t, places.Rows)
	assert.Equal(t, dataset.SkipCounts{
		dataset.SkipNoName: 1, dataset.SkipLongName: 1, dataset.SkipNotInService: 1, dataset.SkipPrivate: 1, dataset.SkipNoGeometry: 1,
	}, places.Skipped)
}

func TestReadOSMMergesANodeWithItsBuilding(t *testing.T) {
	var file testutil.OSMFile
	file.AddNode(testutil.MoveNorth(20), "shop=bakery", "name=کیک یزدی")
	file.AddWay(file.AddRing(testutil.Origin, 0.001), "shop=bakery", "name=كيك يزدي", "phone=02155500142")

	places := readOSM(t, &file, dataset.OSMOptions{}).Places

	assert.Equal(t, new("+982155500142"), getOnlyRow(t, places).Phone)
	assert.Equal(t, dataset.SkipCounts{dataset.SkipDuplicate: 1}, places.Skipped)
}

func TestReadOSMKeepsDistinctBusinessesOfOneName(t *testing.T) {
	var file testutil.OSMFile
	file.AddNode(testutil.Origin, "shop=bakery", "name=Sahar", "phone=02155500142")
	file.AddNode(testutil.Origin, "shop=bakery", "name=Sahar", "phone=02155500143")
	file.AddNode(testutil.Origin, "amenity=cafe", "name=Sahar")
	file.AddNode(testutil.MoveNorth(35), "shop=bakery", "name=Sahar")

	assert.Len(t, readOSM(t, &file, dataset.OSMOptions{}).Places.Rows, 4)
}

func TestReadOSMKeepsOnlyStopsInService(t *testing.T) {
	var file testutil.OSMFile
	file.AddNode(testutil.Origin, "highway=bus_stop", "name=Bus")
	file.AddNode(testutil.Origin, "railway=station", "station=subway", "name=Metro")
	file.AddNode(testutil.Origin, "railway=proposed", "station=subway", "name=Proposed")
	file.AddNode(testutil.Origin, "railway=station", "station=subway", "construction=yes", "name=Unfinished")
	file.AddNode(testutil.Origin, "railway=station", "name=Intercity")

	assert.Equal(t, []model.TransitStop{
		{SourceKey: "node/1", Kind: model.TransitBus, Name: "Bus", Location: testutil.Origin},
		{SourceKey: "node/2", Kind: model.TransitMetro, Name: "Metro", Location: testutil.Origin},
	}, readOSM(t, &file, dataset.OSMOptions{}).Stops.Rows)
}

func TestReadOSMSelectsNeighborhoodsByLevel(t *testing.T) {
	var file testutil.OSMFile
	file.AddNode(testutil.Origin, "place=quarter", "name=Center")
	file.AddBoundary(testutil.Origin, 0.01, "admin_level=11", "name=Ward")
	file.AddBoundary(testutil.Origin, 0.05, "admin_level=9", "name=District")

	for level, expectedName := range map[int]string{0: "Center", 9: "District", 11: "Ward"} {
		neighborhoods := readOSM(t, &file, dataset.OSMOptions{NeighborhoodLevel: level}).Neighborhoods

		actual := getOnlyRow(t, neighborhoods)
		assert.Equal(t, expectedName, actual.Name)
		assert.Equal(t, testutil.Origin, actual.Center)
		assert.Equal(t, level != 0, actual.Boundary != nil)
		assert.Empty(t, neighborhoods.Skipped)
	}
}

func TestReadOSMSkipsEverythingOutsideTheBoundaryRelation(t *testing.T) {
	var file testutil.OSMFile
	file.AddNode(testutil.Origin, "amenity=cafe", "name=Inside")
	file.AddNode(testutil.MoveNorth(2000), "amenity=cafe", "highway=bus_stop", "place=suburb", "name=Outside")
	boundaryID := file.AddBoundary(testutil.Origin, 0.01, "name=City")

	content := readOSM(t, &file, dataset.OSMOptions{BoundaryRelationID: boundaryID})

	assert.Equal(t, "Inside", getOnlyRow(t, content.Places).Name)
	for _, skipped := range []dataset.SkipCounts{content.Places.Skipped, content.Stops.Skipped, content.Neighborhoods.Skipped} {
		assert.Equal(t, dataset.SkipCounts{dataset.SkipOutsideBoundary: 1}, skipped)
	}
}

func TestReadOSMNamesTheCauseOfAFailure(t *testing.T) {
	var file testutil.OSMFile
	file.AddNode(testutil.Origin, "amenity=cafe", "name=Sample")
	openWayID := file.AddWay(file.AddRing(testutil.Origin, 0.01)[:3])
	openRelationID := file.AddRelation([]int64{openWayID}, "type=boundary", "name=City")
	valid := file.Encode()

	for _, testCase := range []struct {
		content  string
		options  dataset.OSMOptions
		expected string
	}{
		{content: "", expected: "is empty"},
		{content: valid[:4], expected: "is empty"},
		{content: valid[:len(valid)-5], expected: "is truncated"},
		{content: `<?xml version="1.0"?><osm/>`, expected: "not a valid OSM PBF file"},
		{valid, dataset.OSMOptions{NeighborhoodLevel: 11}, "admin_level=11"},
		{valid, dataset.OSMOptions{BoundaryRelationID: 999}, "relation 999 is not in the file"},
		{valid, dataset.OSMOptions{BoundaryRelationID: openRelationID}, "not a complete polygon"},
	} {
		_, err := dataset.ReadOSM(t.Context(), strings.NewReader(testCase.content), "IR", testCase.options)

		assert.ErrorContains(t, err, testCase.expected)
	}
}
