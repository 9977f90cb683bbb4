// Package osmhours reads the weekly subset of OpenStreetMap's opening_hours syntax.
package osmhours

import (
	"cmp"
	"errors"
	"fmt"
	"slices"

	"dorobar.app/server/internal/hours"
)

const (
	daysPerWeek = 7
	midnight    = "00:00"
)

// Parse returns the weekly hours of value, with at least one row for each weekday.
// It ignores public-holiday rules and returns an error for any other rule that is not weekly,
// such as a month, sunrise or an open end. An interval that passes midnight belongs to the
// weekday on which it opens, so a later rule for the next weekday does not shorten it.
func Parse(value string) (hours.Week, error) {
	rules, err := parseRules(value)
	if err != nil {
		return nil, err
	}
	rules = slices.DeleteFunc(rules, func(r rule) bool { return len(r.weekdays) == 0 })
	// "Fr off" alone says nothing about the other weekdays.
	if !slices.ContainsFunc(rules, func(r rule) bool { return len(r.spans) > 0 || !r.hasSelector }) {
		return nil, errors.New("no weekly opening times")
	}

	var spansByWeekday [daysPerWeek][]timeSpan
	for index, current := range rules {
		// In "Mo-Fr 09:00-12:00; 14:00-18:00", the second rule may add to the first or replace it.
		if index > 0 && rules[index-1].hasSelector && !current.hasSelector {
			return nil, errors.New("a rule without weekdays follows a rule with weekdays")
		}
		for _, weekday := range current.weekdays {
			if !current.isAdditional || len(current.spans) == 0 {
				spansByWeekday[weekday] = nil
			}
			spansByWeekday[weekday] = append(spansByWeekday[weekday], current.spans...)
		}
	}
	return buildWeek(spansByWeekday), nil
}

func buildWeek(spansByWeekday [daysPerWeek][]timeSpan) hours.Week {
	week := make(hours.Week, 0, daysPerWeek)
	for weekday, spans := range spansByWeekday {
		if len(spans) == 0 {
			week = append(week, hours.Interval{Weekday: weekday, Opens: midnight, Closes: midnight, Closed: true})
		}
		slices.SortFunc(spans, func(a, b timeSpan) int {
			return cmp.Or(cmp.Compare(a.startMinute, b.startMinute), cmp.Compare(a.endMinute, b.endMinute))
		})
		for _, span := range slices.Compact(spans) {
			week = append(week, hours.Interval{Weekday: weekday, Opens: formatTime(span.startMinute), Closes: formatTime(span.endMinute)})
		}
	}
	return week
}

func formatTime(minute int) string {
	return fmt.Sprintf("%02d:%02d", minute/60%24, minute%60)
}
