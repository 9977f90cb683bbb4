// Package hours models weekly opening hours. The week starts on Saturday at 00:00.
package hours

import (
	"cmp"
	"slices"
	"time"
)

// Lengths of the day and the week.
const (
	MinutesPerDay  = 24 * 60
	MinutesPerWeek = 7 * MinutesPerDay
)

// Interval is one opening period. Opens and Closes are valid HH:mm times.
// Closes before Opens runs into the next day; Closes equal to Opens is 24 hours.
type Interval struct {
	// Weekday is 0 for Saturday to 6 for Friday.
	Weekday int    `json:"weekday"`
	Opens   string `json:"opens"`
	Closes  string `json:"closes"`
	// Closed overrides the times.
	Closed bool `json:"closed,omitempty"`
}

// Week is a place's opening hours. An empty Week means unknown, not closed.
type Week []Interval

// Range is the minutes of the week from Start up to, but excluding, End.
type Range struct {
	Start int
	End   int
}

// ListOpenRanges returns the open minutes as sorted, disjoint ranges within one week.
func (w Week) ListOpenRanges() []Range {
	var ranges []Range
	for _, interval := range w {
		if interval.Closed {
			continue
		}
		start := interval.Weekday*MinutesPerDay + parseMinuteOfDay(interval.Opens)
		end := interval.Weekday*MinutesPerDay + parseMinuteOfDay(interval.Closes)
		if end <= start {
			end += MinutesPerDay
		}
		ranges = append(ranges, Range{start, min(end, MinutesPerWeek)})
		if end > MinutesPerWeek {
			ranges = append(ranges, Range{0, end - MinutesPerWeek})
		}
	}
	return mergeRanges(ranges)
}

// GetMinuteOfWeek returns the minutes from Saturday 00:00 to the wall-clock time of localTime.
func GetMinuteOfWeek(localTime time.Time) int {
	weekday := (int(localTime.Weekday()) + 1) % 7
	return weekday*MinutesPerDay + localTime.Hour()*60 + localTime.Minute()
}

func mergeRanges(ranges []Range) []Range {
	slices.SortFunc(ranges, func(a, b Range) int { return cmp.Compare(a.Start, b.Start) })
	var merged []Range
	for _, next := range ranges {
		if lastIndex := len(merged) - 1; lastIndex >= 0 && next.Start <= merged[lastIndex].End {
			merged[lastIndex].End = max(merged[lastIndex].End, next.End)
		} else {
			merged = append(merged, next)
		}
	}
	return merged
}

func parseMinuteOfDay(timeOfDay string) int {
	parsed, _ := time.Parse("15:04", timeOfDay) // Validated before it is stored.
	return parsed.Hour()*60 + parsed.Minute()
}
