package testutil

import (
	"encoding/binary"
	"math"
	"slices"
	"strings"

	"google.golang.org/protobuf/encoding/protowire"

	"dorobar.app/server/internal/geo"
)

const pbfUnitsPerDegree = 1e7

// OSMFile builds an OSM PBF file. Tags are written as key=value.
// The field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
type OSMFile struct {
	stringTable            []string
	nodes, ways, relations []byte
	lastID                 int64
}

// AddNode adds a node and returns its ID.
func (f *OSMFile) AddNode(location geo.Point, tags ...string) int64 {
	f.lastID++
	var keysAndValues []byte
	for _, tag := range tags {
		keysAndValues = append(keysAndValues, f.internStrings(strings.SplitN(tag, "=", 2)...)...)
	}
	denseNodes := encodeField(2,
		encodeField(1, encodeDeltas(f.lastID)),
		encodeField(8, encodeDeltas(int64(math.Round(location.Lat*pbfUnitsPerDegree)))),
		encodeField(9, encodeDeltas(int64(math.Round(location.Lng*pbfUnitsPerDegree)))),
		encodeField(10, keysAndValues, []byte{0}))
	f.nodes = append(f.nodes, encodeField(2, denseNodes)...)
	return f.lastID
}

// AddWay adds a way and returns its ID.
func (f *OSMFile) AddWay(nodeIDs []int64, tags ...string) int64 {
	way := encodeField(3, f.encodeIDAndTags(tags), encodeField(8, encodeDeltas(nodeIDs...)))
	f.ways = append(f.ways, encodeField(2, way)...)
	return f.lastID
}

// AddRelation adds a relation of outer ways and returns its ID.
func (f *OSMFile) AddRelation(wayIDs []int64, tags ...string) int64 {
	const wayMemberType = 1
	relation := encodeField(4, f.encodeIDAndTags(tags),
		encodeField(8, slices.Repeat(f.internStrings("outer"), len(wayIDs))),
		encodeField(9, encodeDeltas(wayIDs...)),
		encodeField(10, slices.Repeat([]byte{wayMemberType}, len(wayIDs))))
	f.relations = append(f.relations, encodeField(2, relation)...)
	return f.lastID
}

// AddRing adds the corners of a square and returns their IDs, with the first repeated at the end.
func (f *OSMFile) AddRing(center geo.Point, halfSideDegrees float64) []int64 {
	var nodeIDs []int64
	for _, corner := range BuildSquare(center, halfSideDegrees)[0][1:] {
		nodeIDs = append(nodeIDs, f.AddNode(geo.Point{Lat: corner.Lat(), Lng: corner.Lon()}))
	}
	return append(nodeIDs, nodeIDs[0])
}

// AddBoundary adds a square boundary relation that consists of two open ways and returns its ID.
func (f *OSMFile) AddBoundary(center geo.Point, halfSideDegrees float64, tags ...string) int64 {
	ring := f.AddRing(center, halfSideDegrees)
	tags = append(tags, "boundary=administrative")
	wayIDs := []int64{f.AddWay(ring[:3], tags...), f.AddWay(ring[2:], tags...)}
	return f.AddRelation(wayIDs, append(tags, "type=boundary")...)
}

// Encode returns the file's content.
func (f *OSMFile) Encode() string {
	stringTable := encodeField(1) // Index 0 is reserved.
	for _, text := range f.stringTable {
		stringTable = append(stringTable, encodeField(1, []byte(text))...)
	}
	return encodeBlock("OSMHeader", encodeField(4, []byte("DenseNodes"))) +
		encodeBlock("OSMData", encodeField(1, stringTable), f.nodes, f.ways, f.relations)
}

func (f *OSMFile) encodeIDAndTags(tags []string) []byte {
	f.lastID++
	var keys, values []byte
	for _, tag := range tags {
		key, value, _ := strings.Cut(tag, "=")
		keys, values = append(keys, f.internStrings(key)...), append(values, f.internStrings(value)...)
	}
	return slices.Concat(encodeInteger(1, f.lastID), encodeField(2, keys), encodeField(3, values))
}

// internStrings appends texts to the string table and returns their packed indexes.
func (f *OSMFile) internStrings(texts ...string) []byte {
	var indexes []byte
	for _, text := range texts {
		f.stringTable = append(f.stringTable, text)
		indexes = protowire.AppendVarint(indexes, uint64(len(f.stringTable)))
	}
	return indexes
}

func encodeBlock(blockType string, parts ...[]byte) string {
	blob := encodeField(1, parts...)
	header := slices.Concat(encodeField(1, []byte(blockType)), encodeInteger(3, int64(len(blob))))
	return string(slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(header))), header, blob))
}

func encodeField(number protowire.Number, parts ...[]byte) []byte {
	return protowire.AppendBytes(protowire.AppendTag(nil, number, protowire.BytesType), slices.Concat(parts...))
}

func encodeInteger(number protowire.Number, value int64) []byte {
	return protowire.AppendVarint(protowire.AppendTag(nil, number, protowire.VarintType), uint64(value))
}

func encodeDeltas(values ...int64) []byte {
	var packed []byte
	var previous int64
	for _, value := range values {
		packed, previous = protowire.AppendVarint(packed, protowire.EncodeZigZag(value-previous)), value
	}
	return packed
}
