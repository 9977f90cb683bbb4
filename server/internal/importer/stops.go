package importer

import (
	"github.com/google/uuid"

	"dorobar.app/server/internal/importer/dataset"
	"dorobar.app/server/internal/model"
)

var stopColumns = []string{"kind", "name", "name_en", "lat", "lng"}

func (w cityWriter) writeStops(records dataset.Records[model.TransitStop]) (Counts, error) {
	var storedRows []model.TransitStop
	if err := w.tx.Find(&storedRows, "city_id = ?", w.city.ID).Error; err != nil {
		return Counts{}, err
	}
	storedByKey := indexRows(storedRows, func(row *model.TransitStop) string { return row.SourceKey })

	counts := Counts{Skipped: records.Skipped}
	var changedRows []model.TransitStop
	for _, row := range records.Rows {
		switch stored := storedByKey[row.SourceKey]; {
		case stored == nil:
			row.ID = uuid.New()
			counts.Created++
		case isStopEqual(row, *stored):
			counts.Unchanged++
			continue
		default:
			row.ID = stored.ID
			counts.Updated++
		}
		row.CityID = w.city.ID
		changedRows = append(changedRows, row)
	}
	return counts, upsertRows(w.tx, changedRows, stopColumns).Error
}

func isStopEqual(a, b model.TransitStop) bool {
	return a.Kind == b.Kind && a.Name == b.Name && isOptionalEqual(a.NameEn, b.NameEn) && a.Location == b.Location
}
