// Package dataset reads OpenStreetMap, GeoJSON, CSV and GTFS files into unsaved model rows.
package dataset

import (
	"fmt"
	"io"
	"strings"
	"unicode"

	"golang.org/x/text/encoding"
	unicodeencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/textnorm"
)

// The limits of the API's BusinessInput, in code points, so that an owner can save an imported place.
const (
	maxNameLength    = 120
	maxAddressLength = 300
)

// SkipReason says why a record was not imported.
type SkipReason string

// Reasons that a reader skips a record.
const (
	SkipNoName          SkipReason = "no name"
	SkipLongName        SkipReason = "name too long"
	SkipNoGeometry      SkipReason = "incomplete geometry"
	SkipOutsideBoundary SkipReason = "outside the boundary relation"
	SkipPrivate         SkipReason = "private access"
	SkipNotInService    SkipReason = "not in service"
	SkipDuplicate       SkipReason = "duplicate in the file"
	SkipInvalidRow      SkipReason = "invalid row"
	SkipNotStop         SkipReason = "station, entrance or pathway node"
)

// Dataset is the content of one file.
type Dataset struct {
	Neighborhoods Records[model.Neighborhood]
	Places        Records[model.Place]
	Stops         Records[model.TransitStop]
}

// Records holds the rows of one table, whose source keys are unique, and counts the records left out.
type Records[Row any] struct {
	Rows    []Row
	Skipped SkipCounts
}

// SkipCounts counts skipped records by reason.
type SkipCounts map[SkipReason]int

// Add counts recordCount more records for reason.
func (c *SkipCounts) Add(reason SkipReason, recordCount int) {
	if recordCount == 0 {
		return
	}
	if *c == nil {
		*c = SkipCounts{}
	}
	(*c)[reason] += recordCount
}

// FoldName returns the form in which two spellings of one name are equal.
func FoldName(name string) string {
	return strings.Join(textnorm.SplitWords(name), "")
}

// buildNaturalKey identifies a record that has no ID by its name and its location to about 1 m.
func buildNaturalKey(name string, location geo.Point) string {
	return fmt.Sprintf("%s@%.5f,%.5f", FoldName(name), location.Lat, location.Lng)
}

// readText decodes UTF-8, or the Unicode encoding that a byte-order mark names.
func readText(file io.Reader) ([]byte, error) {
	text, err := io.ReadAll(transform.NewReader(file, transform.Chain(unicodeencoding.BOMOverride(transform.Nop), encoding.UTF8Validator)))
	if err != nil {
		return nil, fmt.Errorf("expected a text file saved as UTF-8: %w", err)
	}
	return text, nil
}

// normalizeSpace trims text and replaces each run of white space and control characters with a space.
func normalizeSpace(text string) string {
	isSeparator := func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) }
	return strings.Join(strings.FieldsFunc(text, isSeparator), " ")
}

func toOptional(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
