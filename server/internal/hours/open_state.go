package hours

import (
	"fmt"
	"slices"
	"time"
)

// Status tells whether a place is open.
type Status string

// Statuses.
const (
	Unknown           Status = "unknown"
	Open              Status = "open"
	Closed            Status = "closed"
	TemporarilyClosed Status = "temporarilyClosed"
)

// OpenState is a place's state at one instant. Next is nil when the weekly hours never change it.
type OpenState struct {
	Status Status
	// Next is the wall-clock time of the next opening or closing.
	Next *Transition
}

// Transition is an opening or a closing.
type Transition struct {
	Weekday int
	// Time is HH:mm.
	Time string
	// DayOffset is 0 for today and 1 for tomorrow.
	DayOffset        int
	RemainingMinutes int
}

// GetOpenState returns the state of week at the wall-clock time of localTime.
func GetOpenState(week Week, localTime time.Time, isTemporarilyClosed bool) OpenState {
	ranges := week.ListOpenRanges()
	switch {
	case isTemporarilyClosed:
		return OpenState{Status: TemporarilyClosed}
	case len(week) == 0:
		return OpenState{Status: Unknown}
	case len(ranges) == 0:
		return OpenState{Status: Closed}
	case ranges[0] == Range{0, MinutesPerWeek}:
		return OpenState{Status: Open}
	}
	// A second week joins a range that crosses Friday midnight and guarantees a range that ends later.
	for _, weekly := range ranges {
		ranges = append(ranges, Range{weekly.Start + MinutesPerWeek, weekly.End + MinutesPerWeek})
	}
	ranges = mergeRanges(ranges)
	currentMinute := GetMinuteOfWeek(localTime)
	next := ranges[slices.IndexFunc(ranges, func(candidate Range) bool { return candidate.End > currentMinute })]
	if next.Start <= currentMinute {
		return OpenState{Status: Open, Next: newTransition(currentMinute, next.End)}
	}
	return OpenState{Status: Closed, Next: newTransition(currentMinute, next.Start)}
}

func newTransition(currentMinute, targetMinute int) *Transition {
	return &Transition{
		Weekday:          targetMinute % MinutesPerWeek / MinutesPerDay,
		Time:             fmt.Sprintf("%02d:%02d", targetMinute%MinutesPerDay/60, targetMinute%60),
		DayOffset:        targetMinute/MinutesPerDay - currentMinute/MinutesPerDay,
		RemainingMinutes: targetMinute - currentMinute,
	}
}
