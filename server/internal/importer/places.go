package importer

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/importer/dataset"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/neighborhood"
	"dorobar.app/server/internal/place"
)

// unprotectedCondition is the negation of isProtected. It covers a place that is claimed or
// moderated while the import runs, without locking the places that the import leaves unchanged.
var unprotectedCondition = gorm.Expr("places.owner_id IS NULL AND places.status = ? AND NOT places.is_curated", model.PlaceApproved)

func isProtected(stored *model.Place) bool {
	return stored.OwnerID != nil || stored.Status != model.PlaceApproved || stored.IsCurated
}

// placeWriter compares the places of one source with the stored ones and writes the differences.
type placeWriter struct {
	tx            *gorm.DB
	neighborhoods []model.Neighborhood
	storedByKey   map[string]*model.Place
	counts        Counts
}

func (w cityWriter) writePlaces(records dataset.Records[model.Place]) (Counts, error) {
	if len(records.Rows) == 0 {
		return Counts{Skipped: records.Skipped}, nil
	}
	writer, err := w.newPlaceWriter(records.Rows[0].Source)
	if err != nil {
		return Counts{}, err
	}
	writer.counts.Skipped = records.Skipped

	w.progress.printStage(fmt.Sprintf("Importing places: %d", len(records.Rows)))
	advanceBar := w.progress.startBar(len(records.Rows))
	for batch := range slices.Chunk(records.Rows, batchRowCount) {
		if err := writer.writeBatch(batch); err != nil {
			return Counts{}, err
		}
		advanceBar(len(batch))
	}
	return writer.counts, nil
}

func (w cityWriter) newPlaceWriter(source model.PlaceSource) (*placeWriter, error) {
	neighborhoods, err := w.listNeighborhoods()
	if err != nil {
		return nil, err
	}
	if len(neighborhoods) == 0 {
		return nil, fmt.Errorf("city %q has no neighborhoods: import them first, from GeoJSON or with an OSM neighborhood level", w.city.Name)
	}
	var storedRows []model.Place
	err = w.tx.Omit("search_tokens", "search_words", "open_minutes").Find(&storedRows, "city_id = ? AND source = ? AND source_key IS NOT NULL", w.city.ID, source).Error
	if err != nil {
		return nil, err
	}
	storedByKey := indexRows(storedRows, func(row *model.Place) string { return *row.SourceKey })
	return &placeWriter{tx: w.tx, neighborhoods: neighborhoods, storedByKey: storedByKey}, nil
}

func (w *placeWriter) writeBatch(rows []model.Place) error {
	var newRows, changedRows []model.Place
	for _, row := range rows {
		area, err := neighborhood.SelectByLocation(w.neighborhoods, row.Location)
		switch stored := w.storedByKey[*row.SourceKey]; {
		case err != nil:
			w.counts.Skipped.Add(SkipOutsideCoveredArea, 1)
		case stored == nil:
			row.ID, row.Slug = uuid.New(), place.GenerateUniqueSlug(row)
			newRows = append(newRows, preparePlace(row, area))
		case isProtected(stored):
			w.counts.Skipped.Add(SkipProtected, 1)
		case isListingEqual(&row, stored):
			w.counts.Unchanged++
		default:
			row.ID, row.Slug = stored.ID, stored.Slug
			changedRows = append(changedRows, preparePlace(row, area))
		}
	}

	if err := w.tx.CreateInBatches(newRows, batchRowCount).Error; err != nil {
		return err
	}
	update := upsertRows(w.tx, changedRows, place.ListingColumns, unprotectedCondition)
	w.counts.Created += len(newRows)
	w.counts.Updated += int(update.RowsAffected)
	w.counts.Skipped.Add(SkipProtected, len(changedRows)-int(update.RowsAffected))
	return update.Error
}

func preparePlace(row model.Place, area model.Neighborhood) model.Place {
	row.Status = model.PlaceApproved
	place.SetNeighborhood(&row, area)
	place.SetDerivedColumns(&row, nil) // A place with a menu is curated, so it is never written here.
	return row
}

func isListingEqual(a, b *model.Place) bool {
	return a.CategoryID == b.CategoryID && a.Name == b.Name && isOptionalEqual(a.NameEn, b.NameEn) &&
		a.Location == b.Location && a.Address == b.Address && isOptionalEqual(a.Phone, b.Phone) &&
		slices.Equal(a.Hours, b.Hours)
}
