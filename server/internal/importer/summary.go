package importer

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"dorobar.app/server/internal/importer/dataset"
)

// Reasons that a valid place is not written.
const (
	SkipOutsideCoveredArea dataset.SkipReason = "outside the covered area"
	SkipProtected          dataset.SkipReason = "claimed or moderated"
)

// Summary is the result of an import.
type Summary struct {
	Neighborhoods Counts
	Places        Counts
	Stops         Counts
	// ReassignedPlaceCount counts the stored places that moved to another neighborhood.
	ReassignedPlaceCount int
}

// Counts is the outcome of a file's records of one type.
type Counts struct {
	Created   int
	Updated   int
	Unchanged int
	Skipped   dataset.SkipCounts
}

// String returns one line for each type of record in the file and for each skip reason.
func (s Summary) String() string {
	lines := slices.Concat(s.Neighborhoods.formatLines("Neighborhoods"), s.Places.formatLines("Places"), s.Stops.formatLines("Stops"))
	if s.ReassignedPlaceCount > 0 {
		lines = append(lines, fmt.Sprintf("Places reassigned to another neighborhood: %d", s.ReassignedPlaceCount))
	}
	return strings.Join(lines, "\n")
}

func (c Counts) formatLines(label string) []string {
	var reasonLines []string
	skippedCount := 0
	for _, reason := range slices.Sorted(maps.Keys(c.Skipped)) {
		skippedCount += c.Skipped[reason]
		reasonLines = append(reasonLines, fmt.Sprintf("  %s: %d", reason, c.Skipped[reason]))
	}
	if c.Created+c.Updated+c.Unchanged+skippedCount == 0 {
		return nil
	}
	totals := fmt.Sprintf("%s: %d created, %d updated, %d unchanged, %d skipped", label, c.Created, c.Updated, c.Unchanged, skippedCount)
	return append([]string{totals}, reasonLines...)
}
