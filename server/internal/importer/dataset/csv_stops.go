package dataset

import (
	"cmp"
	"errors"
	"fmt"
	"io"

	"dorobar.app/server/internal/model"
)

var errNotStop = errors.New("location_type is not a stop")

// ReadStops reads a GTFS stops.txt file as stops of one kind. It leaves out the parent stations,
// entrances, pathway nodes and boarding areas, which would duplicate their stops.
func ReadStops(file io.Reader, kind model.TransitKind, warn WarningHandler) (Dataset, error) {
	table, err := openTable(file, []string{"stop_id", "stop_name", "stop_lat", "stop_lon"}, []string{"location_type"})
	if err != nil {
		return Dataset{}, err
	}
	stops, err := parseRows(table, warn, func(row csvRow) (model.TransitStop, string, error) {
		stop, err := parseStop(row, kind)
		return stop, stop.SourceKey, err
	})
	return Dataset{Stops: stops}, err
}

func parseStop(row csvRow, kind model.TransitKind) (model.TransitStop, error) {
	location, locationError := row.parseLocation("stop_lat", "stop_lon")
	err := cmp.Or(
		checkLocationType(row),
		row.checkLength("stop_id", 1, maxIDLength),
		row.checkLength("stop_name", 1, maxNameLength),
		locationError,
	)
	if err != nil {
		return model.TransitStop{}, err
	}
	return model.TransitStop{
		// A city's bus and metro feeds can use the same stop_id.
		SourceKey: fmt.Sprintf("%s/%s", kind, row.getCode("stop_id")),
		Kind:      kind,
		Name:      row.getText("stop_name"),
		Location:  location,
	}, nil
}

func checkLocationType(row csvRow) error {
	switch row.getCode("location_type") {
	case "", "0":
		return nil
	case "1", "2", "3", "4":
		return errNotStop
	default:
		return row.newCellError("location_type", "0 to 4")
	}
}
