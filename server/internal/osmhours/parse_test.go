package osmhours_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/osmhours"
)

var weeklyCases = []struct{ name, value, expected string }{
	{"weekday range", "Sa-Su 09:00-17:00", "Sa09:00-17:00,Su09:00-17:00"},
	{"range across the end of the week", "Fr-Sa 09:00-17:00", "Sa09:00-17:00,Fr09:00-17:00"},
	{"weekday list", "Mo, We 09:00-17:00", "Mo09:00-17:00,We09:00-17:00"},
	{"unordered spans", "Sa 16:00-21:00,09:00-13:00", "Sa09:00-13:00,Sa16:00-21:00"},
	{"semicolon replaces", "Sa-Su 09:00-17:00; Su 10:00-12:00", "Sa09:00-17:00,Su10:00-12:00"},
	{"comma adds", "Su 09:00-12:00, Su 14:00-16:00", "Su09:00-12:00,Su14:00-16:00"},
	{"closed weekday", "Th-Fr 09:00-17:00; Fr off", "Th09:00-17:00"},
	{"overnight into a closed weekday", "Fr 18:00-02:00; Sa off", "Fr18:00-02:00"},
	{"closing time past 24:00", "Fr 18:00-26:00", "Fr18:00-02:00"},
	{"whole day", "Tu 00:00-24:00", "Tu00:00-00:00"},
	{"holiday rule", "Sa 09:00-17:00; PH 10:00-12:00", "Sa09:00-17:00"},
	{"holiday in a weekday list", "Th-Fr 09:00-17:00; PH,Fr off", "Th09:00-17:00"},
	{"case, spaces and short hour", " SAT9:00 – 17:00; ", "Sa09:00-17:00"},
	{"Persian digits", "Sa ۰۹:۰۰-۱۷:۳۰", "Sa09:00-17:30"},
	{"always closed", "closed", "off"},
}

var unreadableValues = []string{
	"", "9-17", "Sa-Th", "Fr off", "PH 10:00-12:00", "sunrise-sunset", "Sa 18:00+", "Sa 09:00-21:00+",
	"Mo[1] 09:00-12:00", "Sa 09:00-17:00; Mar 21 off", `Sa 09:00-17:00 "by appointment"`,
	"Sa 09:00-17:00; Sa 12:00-13:00 off", "Sa 09:00-12:00; 14:00-18:00", "Sa 09:00-12:00 || closed",
	"09:60-12:00", "9:3-12:00", "25:00-26:00", "01:00-26:00", "۹ صبح تا ۸ شب", strings.Repeat("Sa 09:00-17:00;", 18),
}

// formatOpenIntervals writes week in the opening_hours syntax.
func formatOpenIntervals(week hours.Week) string {
	weekdayNames := []string{"Sa", "Su", "Mo", "Tu", "We", "Th", "Fr"}
	var rules []string
	for _, interval := range week {
		if !interval.Closed {
			rules = append(rules, fmt.Sprintf("%s%s-%s", weekdayNames[interval.Weekday], interval.Opens, interval.Closes))
		}
	}
	if len(rules) == 0 {
		return "off"
	}
	return strings.Join(rules, ",")
}

func TestParseReadsWeeklyRules(t *testing.T) {
	for _, testCase := range weeklyCases {
		t.Run(testCase.name, func(t *testing.T) {
			week, err := osmhours.Parse(testCase.value)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, formatOpenIntervals(week))
		})
	}
}

func TestParseReadsAlwaysOpen(t *testing.T) {
	for _, value := range []string{"24/7", "00:00-00:00", "Mo-Su 00:00-24:00", "24/7; PH off"} {
		week, err := osmhours.Parse(value)

		require.NoError(t, err, value)
		assert.Equal(t, []hours.Range{{Start: 0, End: hours.MinutesPerWeek}}, week.ListOpenRanges(), value)
	}
}

func TestParseMarksUnlistedWeekdaysClosed(t *testing.T) {
	week, err := osmhours.Parse("Sa-Th 09:00-17:00")

	require.NoError(t, err)
	assert.Contains(t, week, hours.Interval{Weekday: 6, Opens: "00:00", Closes: "00:00", Closed: true})
}

func TestParseReturnsUnknownForValuesThatAreNotExactlyWeekly(t *testing.T) {
	for _, value := range unreadableValues {
		week, err := osmhours.Parse(value)

		assert.Error(t, err, value)
		assert.Empty(t, week, value)
	}
}

func FuzzParse(f *testing.F) {
	const timePattern, maxValueLength = `^([01]\d|2[0-3]):[0-5]\d$`, 255
	for _, testCase := range weeklyCases {
		f.Add(testCase.value)
	}
	for _, value := range unreadableValues {
		f.Add(value)
	}
	f.Fuzz(func(t *testing.T, value string) {
		week, err := osmhours.Parse(value)
		if err != nil {
			require.Empty(t, week)
			return
		}
		weekdays := map[int]bool{}
		for _, interval := range week {
			require.Regexp(t, timePattern, interval.Opens)
			require.Regexp(t, timePattern, interval.Closes)
			weekdays[interval.Weekday] = true
		}
		require.Len(t, weekdays, 7)
		if formatted := formatOpenIntervals(week); len(formatted) <= maxValueLength {
			reparsed, err := osmhours.Parse(formatted)
			require.NoError(t, err)
			require.Equal(t, week, reparsed)
		}
	})
}
