package dataset

import (
	"context"
	"errors"
	"fmt"
	"io"
	"runtime"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmgeojson"
	"github.com/paulmach/osm/osmpbf"
)

// osmFeature is a node, way or relation.
type osmFeature struct {
	// key is the type and the ID, as in node/42.
	key  string
	tags osm.Tags
	// geometry is nil when the file lacks a member or a ring is not closed.
	geometry orb.Geometry
}

// featureSelector reports whether an import needs a node, way or relation. Decoders call it concurrently.
type featureSelector func(element osm.Element, tags osm.Tags) bool

// scanObjects returns the selected objects and their members. It reads file once for each object
// type, from relations down to nodes, so that memory holds nothing else of a large extract.
func scanObjects(ctx context.Context, file io.ReadSeeker, isSelected featureSelector) (*osm.OSM, error) {
	objects := &osm.OSM{}
	isMember := map[osm.FeatureID]bool{}
	for _, objectType := range []osm.Type{osm.TypeRelation, osm.TypeWay, osm.TypeNode} {
		elements, err := scanElements(ctx, file, objectType, func(element osm.Element, tags osm.Tags) bool {
			return isMember[element.FeatureID()] || isSelected(element, tags)
		})
		if err != nil {
			return nil, describeScanError(err)
		}
		for _, element := range elements {
			objects.Append(element)
			for _, memberID := range listMemberIDs(element) {
				isMember[memberID] = true
			}
		}
	}
	return objects, nil
}

func scanElements(ctx context.Context, file io.ReadSeeker, objectType osm.Type, isSelected featureSelector) (osm.Objects, error) {
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return nil, err
	}
	scanner := osmpbf.New(ctx, file, runtime.GOMAXPROCS(0))
	defer scanner.Close()
	scanner.SkipRelations = objectType != osm.TypeRelation
	scanner.SkipWays = objectType != osm.TypeWay
	scanner.SkipNodes = objectType != osm.TypeNode
	scanner.FilterRelation = func(relation *osm.Relation) bool { return isSelected(relation, relation.Tags) }
	scanner.FilterWay = func(way *osm.Way) bool { return isSelected(way, way.Tags) }
	scanner.FilterNode = func(node *osm.Node) bool { return isSelected(node, node.Tags) }

	var elements osm.Objects
	for scanner.Scan() {
		elements = append(elements, scanner.Object())
	}
	return elements, scanner.Err()
}

func listMemberIDs(object osm.Object) osm.FeatureIDs {
	switch parent := object.(type) {
	case *osm.Relation:
		return parent.Members.FeatureIDs()
	case *osm.Way:
		return parent.Nodes.FeatureIDs()
	default:
		return nil
	}
}

func describeScanError(err error) error {
	switch {
	case errors.Is(err, context.Canceled):
		return err
	case errors.Is(err, io.ErrUnexpectedEOF):
		return fmt.Errorf("the OSM PBF file is truncated: %w", err)
	default:
		return fmt.Errorf("not a valid OSM PBF file: %w", err)
	}
}

// osmExtract holds scanned objects with their assembled geometries.
type osmExtract struct {
	objects       *osm.OSM
	geometryByKey map[string]orb.Geometry
}

func assembleGeometries(objects *osm.OSM) (osmExtract, error) {
	collection, err := osmgeojson.Convert(objects, osmgeojson.NoMeta(true), osmgeojson.NoRelationMembership(true))
	if err != nil {
		return osmExtract{}, fmt.Errorf("assemble geometries: %w", err)
	}
	extract := osmExtract{objects: objects, geometryByKey: map[string]orb.Geometry{}}
	for _, feature := range collection.Features {
		if isIncomplete := feature.Properties.MustBool("tainted", false); !isIncomplete {
			extract.geometryByKey[feature.ID.(string)] = feature.Geometry
		}
	}
	return extract, nil
}

// listFeatures returns the selected nodes, then ways, then relations.
func (e osmExtract) listFeatures(isSelected featureSelector) []osmFeature {
	var features []osmFeature
	appendSelected := func(element osm.Element, tags osm.Tags) {
		if isSelected(element, tags) {
			key := element.FeatureID().String()
			features = append(features, osmFeature{key: key, tags: tags, geometry: e.geometryByKey[key]})
		}
	}
	for _, node := range e.objects.Nodes {
		appendSelected(node, node.Tags)
	}
	for _, way := range e.objects.Ways {
		appendSelected(way, way.Tags)
	}
	for _, relation := range e.objects.Relations {
		appendSelected(relation, relation.Tags)
	}
	return features
}
