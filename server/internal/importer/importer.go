// Package importer adds cities and fills them from OpenStreetMap, GeoJSON, CSV and GTFS files.
// An import reads its whole file, then writes in one transaction. It never deletes a row.
package importer

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"os"

	"gorm.io/gorm"

	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/importer/dataset"
	"dorobar.app/server/internal/model"
)

// Request names the file to import and the city that receives it.
type Request struct {
	Path     string
	CityName string
	// Progress receives progress and warnings. It may be nil.
	Progress io.Writer
}

// OSMOptions selects what ImportOSM takes from an extract.
type OSMOptions = dataset.OSMOptions

// ImportOSM imports the neighborhoods, places and stops of an OSM PBF extract.
func ImportOSM(ctx context.Context, db *gorm.DB, request Request, options OSMOptions) (Summary, error) {
	return importFile(db.WithContext(ctx), request, func(file *os.File, city model.City) (dataset.Dataset, error) {
		return dataset.ReadOSM(ctx, file, city.CountryCode, options)
	})
}

// ImportNeighborhoods imports the polygons of a GeoJSON file and reassigns the city's places.
func ImportNeighborhoods(ctx context.Context, db *gorm.DB, request Request) (Summary, error) {
	return importFile(db.WithContext(ctx), request, func(file *os.File, _ model.City) (dataset.Dataset, error) {
		return dataset.ReadNeighborhoods(file)
	})
}

// ImportPlaces imports the rows of a CSV file.
func ImportPlaces(ctx context.Context, db *gorm.DB, request Request) (Summary, error) {
	return importFile(db.WithContext(ctx), request, func(file *os.File, city model.City) (dataset.Dataset, error) {
		return dataset.ReadPlaces(file, city.CountryCode, request.getReporter().printWarning)
	})
}

// ImportStops imports a GTFS stops.txt file as stops of one kind.
func ImportStops(ctx context.Context, db *gorm.DB, request Request, kind model.TransitKind) (Summary, error) {
	if kind != model.TransitBus && kind != model.TransitMetro {
		return Summary{}, fmt.Errorf("unknown stop kind %q: expected bus or metro", kind)
	}
	return importFile(db.WithContext(ctx), request, func(file *os.File, _ model.City) (dataset.Dataset, error) {
		return dataset.ReadStops(file, kind, request.getReporter().printWarning)
	})
}

func (r Request) getReporter() progressReporter {
	return progressReporter{writer: cmp.Or(r.Progress, io.Discard)}
}

func importFile(db *gorm.DB, request Request, readFile func(*os.File, model.City) (dataset.Dataset, error)) (Summary, error) {
	city, err := findCity(db, request.CityName)
	if err != nil {
		return Summary{}, err
	}
	file, err := os.Open(request.Path)
	if err != nil {
		return Summary{}, err
	}
	defer file.Close()

	progress := request.getReporter()
	progress.printStage("Reading " + request.Path)
	content, err := readFile(file, city)
	if err != nil {
		return Summary{}, fmt.Errorf("read %s: %w", request.Path, err)
	}
	shuffleRows(content.Places.Rows)
	shuffleRows(content.Stops.Rows)

	var summary Summary
	err = db.Transaction(func(tx *gorm.DB) error {
		summary, err = cityWriter{tx: tx, city: city, progress: progress}.writeDataset(content)
		return err
	})
	return summary, err
}

// cityWriter stores the rows of one import.
type cityWriter struct {
	tx       *gorm.DB
	city     model.City
	progress progressReporter
}

func (w cityWriter) writeDataset(content dataset.Dataset) (summary Summary, err error) {
	// The lock serializes concurrent imports into one city.
	if err := w.tx.Clauses(database.ForUpdate).Take(&w.city).Error; err != nil {
		return Summary{}, fmt.Errorf("lock city %q: %w", w.city.Name, err)
	}
	if summary.Neighborhoods, err = w.writeNeighborhoods(content.Neighborhoods); err != nil {
		return Summary{}, fmt.Errorf("write neighborhoods: %w", err)
	}
	if summary.Neighborhoods.Created+summary.Neighborhoods.Updated > 0 {
		if summary.ReassignedPlaceCount, err = w.reassignPlaces(); err != nil {
			return Summary{}, fmt.Errorf("reassign places: %w", err)
		}
	}
	if summary.Places, err = w.writePlaces(content.Places); err != nil {
		return Summary{}, fmt.Errorf("write places: %w", err)
	}
	if summary.Stops, err = w.writeStops(content.Stops); err != nil {
		return Summary{}, fmt.Errorf("write stops: %w", err)
	}
	// Without current statistics, the planner treats a newly filled table as empty.
	if err := w.tx.Exec("ANALYZE neighborhoods, places, transit_stops").Error; err != nil {
		return Summary{}, fmt.Errorf("analyze tables: %w", err)
	}
	return summary, nil
}
