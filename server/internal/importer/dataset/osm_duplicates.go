package dataset

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/quadtree"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
)

const maxDuplicateDistanceMeters = 30

// indexedPoint is the location of the row at rowIndex.
type indexedPoint struct {
	orb.Pointer
	rowIndex int
}

// mergeDuplicatePlaces keeps the first of the objects that map one business, such as a node and
// its building, and fills its missing details from the others.
func mergeDuplicatePlaces(places Records[model.Place]) Records[model.Place] {
	merged := Records[model.Place]{Skipped: places.Skipped}
	tree := quadtree.New(wgs84Bound)
	for _, row := range places.Rows {
		point := toOrbPoint(row.Location)
		nearby := tree.InBound(nil, orbgeo.NewBoundAroundPoint(point, maxDuplicateDistanceMeters))
		matchIndex := slices.IndexFunc(nearby, func(candidate orb.Pointer) bool {
			return isSameBusiness(&merged.Rows[candidate.(indexedPoint).rowIndex], &row)
		})
		if matchIndex >= 0 {
			fillMissingDetails(&merged.Rows[nearby[matchIndex].(indexedPoint).rowIndex], &row)
			merged.Skipped.Add(SkipDuplicate, 1)
			continue
		}
		_ = tree.Add(indexedPoint{Pointer: point, rowIndex: len(merged.Rows)}) // Fails only outside wgs84Bound.
		merged.Rows = append(merged.Rows, row)
	}
	return merged
}

func isSameBusiness(a, b *model.Place) bool {
	hasOtherPhone := a.Phone != nil && b.Phone != nil && *a.Phone != *b.Phone
	return a.CategoryID == b.CategoryID && !hasOtherPhone && FoldName(a.Name) == FoldName(b.Name) &&
		geo.GetDistanceMeters(a.Location, b.Location) <= maxDuplicateDistanceMeters
}

func fillMissingDetails(target, duplicate *model.Place) {
	target.NameEn = cmp.Or(target.NameEn, duplicate.NameEn)
	target.Address = cmp.Or(target.Address, duplicate.Address)
	target.Phone = cmp.Or(target.Phone, duplicate.Phone)
	if len(target.Hours) == 0 {
		target.Hours = duplicate.Hours
	}
}
