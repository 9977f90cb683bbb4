package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/importer"
	"dorobar.app/server/internal/model"
)

func TestNewNeighborhoodReceivesThePlacesInsideIt(t *testing.T) {
	city := createCoveredCity(t)
	city.importPlaces(",North Cafe,cafe,35.78,51.41", ",Vanak Cafe,cafe,35.7575,51.41")

	summary := city.importNeighborhoods(buildNeighborhood("North", 2500))

	assert.Equal(t, 1, summary.ReassignedPlaceCount)
	places, neighborhoods := listByName[model.Place](city), listByName[model.Neighborhood](city)
	assert.Equal(t, neighborhoods[0].ID, places[0].NeighborhoodID)
	assert.Equal(t, neighborhoods[1].ID, places[1].NeighborhoodID)
}

func TestBoundaryUpdatesTheNearbyCenterOfTheSameName(t *testing.T) {
	city := createCity(t)
	city.importOSM(buildExtract())

	summary := city.importNeighborhoods(buildNeighborhood("Vanak", 0))

	assert.Equal(t, importer.Counts{Updated: 1}, summary.Neighborhoods)
	neighborhoods := listByName[model.Neighborhood](city)
	require.Len(t, neighborhoods, 1)
	assert.InDelta(t, 2*halfSideDegrees, neighborhoods[0].Bounds.North-neighborhoods[0].Bounds.South, 1e-9)
}

func TestCenterDoesNotReplaceAStoredBoundary(t *testing.T) {
	city := createCoveredCity(t)
	expected := listByName[model.Neighborhood](city)

	city.importOSM(buildExtract())

	assert.Equal(t, expected, listByName[model.Neighborhood](city))
}

func TestRenamedBoundaryUpdatesItsNeighborhood(t *testing.T) {
	city := createCoveredCity(t)
	expected := listByName[model.Neighborhood](city)
	expected[0].Name = "ونک"

	city.importNeighborhoods(buildNeighborhood("ونک", 0))

	assert.Equal(t, expected, listByName[model.Neighborhood](city))
}

func TestNeighborhoodsOfOneNameStayDistinctWhenReordered(t *testing.T) {
	city := createCoveredCity(t)

	summary := city.importNeighborhoods(buildNeighborhood("Vanak", 2500), buildNeighborhood("Vanak", 0))

	assert.Equal(t, importer.Counts{Created: 1, Unchanged: 1}, summary.Neighborhoods)
}

func TestAdjacentNeighborhoodOfTheSameNameDoesNotReplaceAStoredOne(t *testing.T) {
	city := createCoveredCity(t)

	summary := city.importNeighborhoods(buildNeighborhood("Vanak", 2500))

	assert.Equal(t, importer.Counts{Created: 1}, summary.Neighborhoods)
}
