package dataset

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strconv"
	"unicode/utf8"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/osm"

	"dorobar.app/server/internal/model"
)

var isNeighborhoodCenter = matchTag("place", "neighbourhood", "quarter", "suburb")

// OSMOptions selects what ReadOSM takes from an extract.
type OSMOptions struct {
	// NeighborhoodLevel is the admin_level of the neighborhoods' boundaries.
	// When it is 0, place=neighbourhood|quarter|suburb nodes are the neighborhoods' centers.
	NeighborhoodLevel int
	// BoundaryRelationID, unless it is 0, names the relation outside which everything is skipped.
	BoundaryRelationID int64
}

// ReadOSM reads the neighborhoods, places and stops of an OSM PBF extract.
// countryCode is the region of phone numbers without a country prefix.
func ReadOSM(ctx context.Context, file io.ReadSeeker, countryCode string, options OSMOptions) (Dataset, error) {
	objects, err := scanObjects(ctx, file, options.isRequired)
	if err != nil {
		return Dataset{}, err
	}
	if len(objects.Nodes) == 0 {
		return Dataset{}, errors.New("the OSM PBF file is empty or has no businesses, neighborhoods or stops")
	}
	extract, err := assembleGeometries(objects)
	if err != nil {
		return Dataset{}, err
	}
	boundary, err := options.findBoundary(extract)
	if err != nil {
		return Dataset{}, err
	}
	neighborhoods := convertFeatures(extract.listFeatures(options.isNeighborhood), boundary, osmFeature.toNeighborhood)
	if options.NeighborhoodLevel != 0 && len(neighborhoods.Rows) == 0 {
		return Dataset{}, fmt.Errorf("no neighborhood boundary has admin_level=%d", options.NeighborhoodLevel)
	}
	toPlace := func(feature osmFeature) model.Place { return feature.toPlace(countryCode) }
	return Dataset{
		Neighborhoods: neighborhoods,
		Places:        mergeDuplicatePlaces(convertFeatures(extract.listFeatures(isPlace), boundary, toPlace)),
		Stops:         convertFeatures(extract.listFeatures(isStop), boundary, osmFeature.toStop),
	}, nil
}

func isPlace(_ osm.Element, tags osm.Tags) bool {
	return categoryTable.findValue(tags) != ""
}

func isStop(_ osm.Element, tags osm.Tags) bool {
	return transitTable.findValue(tags) != ""
}

func (o OSMOptions) isRequired(element osm.Element, tags osm.Tags) bool {
	return len(tags) > 0 &&
		(isPlace(element, tags) || isStop(element, tags) || o.isNeighborhood(element, tags) || o.isBoundary(element, tags))
}

func (o OSMOptions) isNeighborhood(element osm.Element, tags osm.Tags) bool {
	_, isNode := element.(*osm.Node)
	if o.NeighborhoodLevel == 0 {
		return isNode && isNeighborhoodCenter(tags)
	}
	// The open ways that make up a boundary repeat its tags.
	if way, isWay := element.(*osm.Way); isNode || isWay && !way.Polygon() {
		return false
	}
	return tags.Find("boundary") == "administrative" && tags.Find("admin_level") == strconv.Itoa(o.NeighborhoodLevel)
}

func (o OSMOptions) isBoundary(element osm.Element, _ osm.Tags) bool {
	relation, isRelation := element.(*osm.Relation)
	return isRelation && int64(relation.ID) == o.BoundaryRelationID
}

// findBoundary returns nil when BoundaryRelationID is 0.
func (o OSMOptions) findBoundary(extract osmExtract) (orb.MultiPolygon, error) {
	if o.BoundaryRelationID == 0 {
		return nil, nil
	}
	features := extract.listFeatures(o.isBoundary)
	if len(features) == 0 {
		return nil, fmt.Errorf("boundary relation %d is not in the file", o.BoundaryRelationID)
	}
	boundary := toMultiPolygon(features[0].geometry)
	if boundary == nil {
		return nil, fmt.Errorf("boundary relation %d is not a complete polygon in the file", o.BoundaryRelationID)
	}
	return boundary, nil
}

func convertFeatures[Row any](features []osmFeature, boundary orb.MultiPolygon, toRow func(osmFeature) Row) Records[Row] {
	var records Records[Row]
	for _, feature := range features {
		if reason := feature.findSkipReason(boundary); reason != "" {
			records.Skipped.Add(reason, 1)
		} else {
			records.Rows = append(records.Rows, toRow(feature))
		}
	}
	return records
}

// findSkipReason returns "" when the feature can be imported.
func (f osmFeature) findSkipReason(boundary orb.MultiPolygon) SkipReason {
	switch {
	case f.geometry == nil:
		return SkipNoGeometry
	case boundary != nil && !planar.MultiPolygonContains(boundary, toOrbPoint(getCenter(f.geometry))):
		return SkipOutsideBoundary
	case f.getName() == "":
		return SkipNoName
	case utf8.RuneCountInString(f.getName()) > maxNameLength:
		return SkipLongName
	default:
		return exclusionTable.findValue(f.tags)
	}
}
