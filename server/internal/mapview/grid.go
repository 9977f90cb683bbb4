package mapview

import (
	"math"

	"dorobar.app/server/internal/geo"
)

// The grid of a level has cells of 360 / 2^level degrees.
const (
	// minLevel covers the whole world with fewer than maxFeatureCount cells.
	minLevel = 4
	// maxStoredLevel is the finest level in map_cells, about 150 m.
	maxStoredLevel = 18
	maxLevel       = 27
	// zoomLevelOffset makes a cell 64 points wide on a map with 512-point tiles.
	zoomLevelOffset = 3
)

// cellRange is the cells of one level that intersect an area. It includes its maximums.
type cellRange struct {
	level, minX, maxX, minY, maxY int
}

// selectCells returns at most maxFeatureCount cells that cover bounds. zoom only chooses between
// the two finest levels within that limit, so a zoom that contradicts bounds does no harm.
func selectCells(bounds geo.Bounds, zoom float64) cellRange {
	level := maxLevel
	for getCellRange(bounds, level).countCells() > maxFeatureCount {
		level--
	}
	if level > max(int(math.Round(zoom))+zoomLevelOffset, minLevel) {
		level--
	}
	return getCellRange(bounds, level)
}

func getCellRange(bounds geo.Bounds, level int) cellRange {
	return cellRange{
		level: level,
		minX:  getCellIndex(bounds.West, level),
		maxX:  getCellIndex(bounds.East, level),
		minY:  getCellIndex(bounds.South, level),
		maxY:  getCellIndex(bounds.North, level),
	}
}

func (r cellRange) countCells() int {
	return (r.maxX - r.minX + 1) * (r.maxY - r.minY + 1)
}

// getCellIndex equals the SQL function get_cell_index.
func getCellIndex(degrees float64, level int) int {
	return int(math.Ldexp((degrees+180)/360, level))
}
