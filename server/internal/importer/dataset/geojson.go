package dataset

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"unicode/utf8"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"

	"dorobar.app/server/internal/model"
)

const minRingPositionCount = 4

// ReadNeighborhoods reads a GeoJSON FeatureCollection of named polygons. One invalid feature
// fails the whole file, because its places would be assigned to the adjacent neighborhoods.
func ReadNeighborhoods(file io.Reader) (Dataset, error) {
	text, err := readText(file)
	if err != nil {
		return Dataset{}, err
	}
	collection, err := geojson.UnmarshalFeatureCollection(text)
	if err != nil {
		return Dataset{}, fmt.Errorf("not a complete GeoJSON FeatureCollection: %w", err)
	}
	if len(collection.Features) == 0 {
		return Dataset{}, errors.New("the GeoJSON FeatureCollection has no features")
	}

	var neighborhoods Records[model.Neighborhood]
	seenKeys := map[string]bool{}
	for index, feature := range collection.Features {
		row, err := parseNeighborhood(feature)
		if err != nil {
			return Dataset{}, fmt.Errorf("feature %d: %w", index+1, err)
		}
		if seenKeys[row.SourceKey] {
			neighborhoods.Skipped.Add(SkipDuplicate, 1)
			continue
		}
		seenKeys[row.SourceKey] = true
		neighborhoods.Rows = append(neighborhoods.Rows, row)
	}
	return Dataset{Neighborhoods: neighborhoods}, nil
}

func parseNeighborhood(feature *geojson.Feature) (model.Neighborhood, error) {
	if feature == nil {
		return model.Neighborhood{}, errors.New("expected a Feature, found null")
	}
	name := getProperty(feature.Properties, "name")
	if name == "" || utf8.RuneCountInString(name) > maxNameLength {
		return model.Neighborhood{}, fmt.Errorf(`property "name": expected a string of 1 to %d characters`, maxNameLength)
	}
	boundary := toMultiPolygon(feature.Geometry)
	if err := validateBoundary(boundary); err != nil {
		return model.Neighborhood{}, fmt.Errorf("geometry of %q: %w", name, err)
	}
	center := getCenter(boundary)
	return model.Neighborhood{
		// Feature IDs are often row numbers, which another export assigns to other neighborhoods.
		SourceKey: buildNaturalKey(name, center),
		Name:      name,
		NameEn:    toOptional(getProperty(feature.Properties, "name_en")),
		Center:    center,
		Boundary:  boundary,
	}, nil
}

// getProperty ignores the key's case and punctuation, so name_en also finds nameEn and name:en.
func getProperty(properties geojson.Properties, key string) string {
	var value string
	for _, candidate := range slices.Sorted(maps.Keys(properties)) {
		if text, isString := properties[candidate].(string); isString && FoldName(candidate) == FoldName(key) {
			value = cmp.Or(normalizeSpace(text), value)
		}
	}
	return value
}

func validateBoundary(boundary orb.MultiPolygon) error {
	if len(boundary) == 0 || slices.ContainsFunc(boundary, func(polygon orb.Polygon) bool { return len(polygon) == 0 }) {
		return errors.New("expected a Polygon or MultiPolygon with coordinates")
	}
	for _, ring := range slices.Concat(boundary...) {
		if len(ring) < minRingPositionCount || !ring.Closed() {
			return fmt.Errorf("expected closed rings of %d or more positions", minRingPositionCount)
		}
		for _, position := range ring {
			if !wgs84Bound.Contains(position) {
				return fmt.Errorf("expected WGS 84 longitude and latitude, found %.1f, %.1f", position.X(), position.Y())
			}
		}
	}
	return nil
}
