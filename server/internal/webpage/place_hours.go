package webpage

import (
	"slices"
	"time"

	"dorobar.app/server/internal/hours"
)

const closesSoonMinutes = 60

// openStateView is the text "Open · until 23:30". Tone is the CSS class of Label.
type openStateView struct {
	Tone   string
	Label  string
	Detail string
}

// hoursRow is a run of consecutive weekdays with equal hours.
type hoursRow struct {
	FirstDay string
	// LastDay is empty for a single weekday.
	LastDay   string
	Intervals []string
	HasToday  bool
}

func (f formatter) describeOpenState(state hours.OpenState) openStateView {
	view := openStateView{Tone: string(state.Status), Label: f.translate("hours." + string(state.Status))}
	isOpen, next := state.Status == hours.Open, state.Next
	if next == nil {
		if isOpen {
			view.Label = f.translate("hours.allDay")
		}
		return view
	}
	if isOpen && next.RemainingMinutes <= closesSoonMinutes {
		return openStateView{Tone: "closesSoon", Label: f.translate("hours.closesSoon"), Detail: f.language.LocalizeDigits(next.Time)}
	}
	messageID := "hours.opensOnDay"
	switch {
	case isOpen && next.RemainingMinutes < hours.MinutesPerDay:
		messageID = "hours.until"
	case isOpen:
		messageID = "hours.untilDay"
	case next.DayOffset == 0:
		messageID = "hours.opensToday"
	case next.DayOffset == 1:
		messageID = "hours.opensTomorrow"
	}
	view.Detail = f.translate(messageID, "Time", f.language.LocalizeDigits(next.Time), "Weekday", f.formatWeekday(next.Weekday))
	return view
}

func (f formatter) buildHoursRows(week hours.Week, localTime time.Time) []hoursRow {
	var rows []hoursRow
	for weekday := range 7 {
		intervals := f.formatIntervals(week, weekday)
		if lastIndex := len(rows) - 1; lastIndex >= 0 && slices.Equal(rows[lastIndex].Intervals, intervals) {
			rows[lastIndex].LastDay = f.formatWeekday(weekday)
		} else {
			rows = append(rows, hoursRow{FirstDay: f.formatWeekday(weekday), Intervals: intervals})
		}
		if weekday == hours.GetMinuteOfWeek(localTime)/hours.MinutesPerDay {
			rows[len(rows)-1].HasToday = true
		}
	}
	return rows
}

func (f formatter) formatIntervals(week hours.Week, weekday int) []string {
	var texts []string
	for _, interval := range week {
		if interval.Weekday != weekday || interval.Closed {
			continue
		}
		if isAllDay(interval) {
			return []string{f.translate("hours.allDay")}
		}
		texts = append(texts, f.language.LocalizeDigits(f.translate("range", "Start", interval.Opens, "End", interval.Closes)))
	}
	if len(texts) == 0 {
		return []string{f.translate("hours.closed")}
	}
	slices.Sort(texts)
	return texts
}

func (f formatter) formatWeekday(weekday int) string {
	return f.translate("weekday." + getWeekdayName(weekday))
}

// getWeekdayName returns the English name of weekday, which is 0 for Saturday.
func getWeekdayName(weekday int) string {
	return ((time.Saturday + time.Weekday(weekday)) % 7).String()
}

func isAllDay(interval hours.Interval) bool {
	return interval.Opens == "00:00" && interval.Closes == "00:00"
}
