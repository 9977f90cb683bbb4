package importer

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/importer/dataset"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/neighborhood"
)

var neighborhoodColumns = []string{
	"name", "name_en", "center_lat", "center_lng", "boundary", "west", "south", "east", "north", "search_tokens",
}

// listNeighborhoods has a fixed order so that a place equally near to two always gets the same one.
func (w cityWriter) listNeighborhoods() ([]model.Neighborhood, error) {
	var rows []model.Neighborhood
	err := w.tx.Preload("City").Order("source_key").Find(&rows, "city_id = ?", w.city.ID).Error
	return rows, err
}

func (w cityWriter) writeNeighborhoods(records dataset.Records[model.Neighborhood]) (Counts, error) {
	storedRows, err := w.listNeighborhoods()
	if err != nil {
		return Counts{}, err
	}
	matchByKey := matchNeighborhoods(records.Rows, storedRows)

	counts := Counts{Skipped: records.Skipped}
	var changedRows []model.Neighborhood
	for _, row := range records.Rows {
		if stored := matchByKey[row.SourceKey]; stored == nil {
			row.ID, row.CityID = uuid.New(), w.city.ID
			counts.Created++
		} else if row = mergeNeighborhood(*stored, row); isNeighborhoodEqual(row, *stored) {
			counts.Unchanged++
			continue
		} else {
			counts.Updated++
		}
		neighborhood.SetDerivedColumns(&row)
		changedRows = append(changedRows, row)
	}
	return counts, upsertRows(w.tx, changedRows, neighborhoodColumns).Error
}

// matchNeighborhoods maps the source keys of rows to distinct stored neighborhoods. One neighborhood
// has different keys as an OSM node, an OSM boundary and a GeoJSON feature, so a row with a new key
// matches by an identical center, or else by its name and a nearby location.
func matchNeighborhoods(rows, storedRows []model.Neighborhood) map[string]*model.Neighborhood {
	rowByKey := indexRows(rows, func(row *model.Neighborhood) string { return row.SourceKey })
	matchByKey := map[string]*model.Neighborhood{}
	storedByName := map[string][]model.Neighborhood{}
	storedByCenter := map[geo.Point][]model.Neighborhood{}
	for _, stored := range storedRows {
		if rowByKey[stored.SourceKey] != nil {
			matchByKey[stored.SourceKey] = &stored
			continue
		}
		name := dataset.FoldName(stored.Name)
		storedByName[name] = append(storedByName[name], stored)
		storedByCenter[stored.Center] = append(storedByCenter[stored.Center], stored)
	}

	isMatched := map[uuid.UUID]bool{}
	for _, row := range rows {
		if matchByKey[row.SourceKey] != nil {
			continue
		}
		candidates := slices.Concat(storedByName[dataset.FoldName(row.Name)], storedByCenter[row.Center])
		candidates = slices.DeleteFunc(candidates, func(stored model.Neighborhood) bool {
			return isMatched[stored.ID] || areSeparateAreas(stored, row)
		})
		if stored, err := neighborhood.SelectByLocation(candidates, row.Center); err == nil {
			matchByKey[row.SourceKey], isMatched[stored.ID] = &stored, true
		}
	}
	return matchByKey
}

// areSeparateAreas reports whether a and b have boundaries and neither bounding box
// contains the center of the other.
func areSeparateAreas(a, b model.Neighborhood) bool {
	return len(a.Boundary) > 0 && len(b.Boundary) > 0 &&
		!a.Boundary.Bound().Contains(b.Boundary.Bound().Center()) &&
		!b.Boundary.Bound().Contains(a.Boundary.Bound().Center())
}

// mergeNeighborhood applies row to stored, keeping an English name or a boundary that row lacks.
func mergeNeighborhood(stored, row model.Neighborhood) model.Neighborhood {
	stored.Name, stored.NameEn = row.Name, cmp.Or(row.NameEn, stored.NameEn)
	if len(row.Boundary) > 0 || len(stored.Boundary) == 0 {
		stored.Center, stored.Boundary = row.Center, row.Boundary
	}
	return stored
}

func isNeighborhoodEqual(a, b model.Neighborhood) bool {
	return a.Name == b.Name && isOptionalEqual(a.NameEn, b.NameEn) && a.Center == b.Center && a.Boundary.Equal(b.Boundary)
}

// reassignPlaces moves each of the city's places to the neighborhood of its location and returns
// how many moved. A place that is no longer in the covered area keeps its neighborhood.
func (w cityWriter) reassignPlaces() (int, error) {
	neighborhoods, err := w.listNeighborhoods()
	if err != nil {
		return 0, err
	}
	var places []model.Place
	if err := w.tx.Select("id", "neighborhood_id", "lat", "lng").Find(&places, "city_id = ?", w.city.ID).Error; err != nil {
		return 0, err
	}
	placeIDsByNeighborhood := map[uuid.UUID][]uuid.UUID{}
	for _, row := range places {
		if area, err := neighborhood.SelectByLocation(neighborhoods, row.Location); err == nil && area.ID != row.NeighborhoodID {
			placeIDsByNeighborhood[area.ID] = append(placeIDsByNeighborhood[area.ID], row.ID)
		}
	}

	reassignedCount := 0
	for neighborhoodID, placeIDs := range placeIDsByNeighborhood {
		for batch := range slices.Chunk(placeIDs, batchRowCount) {
			if err := w.tx.Model(&model.Place{}).Where("id IN ?", batch).Update("neighborhood_id", neighborhoodID).Error; err != nil {
				return 0, err
			}
		}
		reassignedCount += len(placeIDs)
	}
	return reassignedCount, nil
}
