package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/importer"
	"dorobar.app/server/internal/model"
)

type importFunc func(context.Context, *gorm.DB, importer.Request) (importer.Summary, error)

// configureImport gives command the file argument, the --city flag and the output of every import.
func configureImport(command *cobra.Command, runImport importFunc) *cobra.Command {
	var cityName string
	addRequiredFlag(command, &cityName, "city", "`name` of the city that receives the data")
	command.Args = cobra.ExactArgs(1)
	command.RunE = func(command *cobra.Command, args []string) error {
		request := importer.Request{Path: args[0], CityName: cityName, Progress: command.ErrOrStderr()}
		return runAdminOperation(command, func(db *gorm.DB) (string, error) {
			summary, err := runImport(command.Context(), db, request)
			return summary.String(), err
		})
	}
	return command
}

func newImportOSMCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "osm FILE.osm.pbf",
		Short: "Import places, neighborhoods and stops from an OpenStreetMap extract",
		Long: `Import places, neighborhoods and stops from an OpenStreetMap extract.

Without --neighborhood-level, the place=neighbourhood|quarter|suburb nodes are
the neighborhood centers. Importing a newer extract updates the places that no
owner has claimed and no moderator has changed.`,
		Example: "  dorobar import osm iran.osm.pbf --city Tehran --neighborhood-level 11 --boundary-relation 6663864",
	}
	var options importer.OSMOptions
	command.Flags().IntVar(&options.NeighborhoodLevel, "neighborhood-level", 0, "`admin_level` of the neighborhood boundaries")
	command.Flags().Int64Var(&options.BoundaryRelationID, "boundary-relation", 0, "`ID` of the city's boundary relation; everything outside it is skipped")
	return configureImport(command, func(ctx context.Context, db *gorm.DB, request importer.Request) (importer.Summary, error) {
		return importer.ImportOSM(ctx, db, request, options)
	})
}

func newImportNeighborhoodsCommand() *cobra.Command {
	return configureImport(&cobra.Command{
		Use:   "neighborhoods FILE.geojson",
		Short: "Import neighborhood boundaries from GeoJSON",
		Long: `Import neighborhood boundaries from GeoJSON and reassign the city's places.

The file is a FeatureCollection of Polygon and MultiPolygon features in WGS 84.
Each has the property name, and optionally name_en.`,
		Example: "  dorobar import neighborhoods neighborhoods.geojson --city Tehran",
	}, importer.ImportNeighborhoods)
}

func newImportPlacesCommand() *cobra.Command {
	return configureImport(&cobra.Command{
		Use:   "places FILE.csv",
		Short: "Import places from CSV",
		Long: fmt.Sprintf(`Import places from CSV into a city that has neighborhoods.

Required columns: name, category, lat, lng
Optional columns: id, name_en, address, phone, opening_hours (OpenStreetMap syntax)
Categories: %v

A row updates the place with its id or, without an id, with its name and
coordinates. An invalid row is skipped and reported with its line and column.`, category.All),
		Example: "  dorobar import places places.csv --city Tehran",
	}, importer.ImportPlaces)
}

func newImportStopsCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "stops stops.txt",
		Short: "Import transit stops from a GTFS feed",
		Long: `Import transit stops from the stops.txt file of an unpacked GTFS feed.

Required columns: stop_id, stop_name, stop_lat, stop_lon
Parent stations and entrances are skipped.`,
		Example: "  dorobar import stops stops.txt --city Tehran --kind bus",
	}
	var kind string
	addRequiredFlag(command, &kind, "kind", "`kind` of every stop in the file: bus or metro")
	return configureImport(command, func(ctx context.Context, db *gorm.DB, request importer.Request) (importer.Summary, error) {
		return importer.ImportStops(ctx, db, request, model.TransitKind(kind))
	})
}
