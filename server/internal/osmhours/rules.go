package osmhours

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/textnorm"
)

// maxValueLength is OpenStreetMap's limit for a tag value, in code points.
const maxValueLength = 255

// The grammar applies to lowercase text without spaces.
const (
	weekdaySyntax  = `(?:sat?|sun?|mon?|tue?|wed?|thu?|fri?)`
	selectorSyntax = `(?:ph|` + weekdaySyntax + `(?:-` + weekdaySyntax + `)?)`
	timeSyntax     = `0?\d?\d:(?:0?[0-5]\d|0)`
	spanSyntax     = timeSyntax + `-` + timeSyntax
)

var (
	// rulePattern captures the first rule's selector, time spans and terminator.
	rulePattern = regexp.MustCompile(`^(?:(` + selectorSyntax + `(?:,` + selectorSyntax + `)*):?)?` +
		`(?:(` + spanSyntax + `(?:,` + spanSyntax + `)*)(?:open)?|off|closed)([;,]|$)`)
	synonymReplacer = strings.NewReplacer("24/7", "00:00-24:00", "–", "-", "—", "-", "،", ",", "؛", ";")
	// weekdayNames is indexed by hours.Interval.Weekday.
	weekdayNames = []string{"sa", "su", "mo", "tu", "we", "th", "fr"}
)

// timeSpan counts minutes from the midnight of the weekday on which it starts.
type timeSpan struct {
	startMinute int
	endMinute   int
}

type rule struct {
	// weekdays is empty when the rule selects only public holidays.
	weekdays    []int
	hasSelector bool
	// spans is empty when the rule closes its weekdays.
	spans []timeSpan
	// isAdditional is set after a comma. After a semicolon, a rule replaces its weekdays' spans.
	isAdditional bool
}

func parseRules(value string) ([]rule, error) {
	if utf8.RuneCountInString(value) > maxValueLength {
		return nil, fmt.Errorf("longer than %d characters", maxValueLength)
	}
	remainder := strings.Join(strings.Fields(strings.ToLower(textnorm.FoldDigits(value))), "")
	remainder = synonymReplacer.Replace(remainder)

	var rules []rule
	for isAdditional := false; remainder != ""; {
		match := rulePattern.FindStringSubmatch(remainder)
		if match == nil {
			return nil, fmt.Errorf("unsupported syntax at %q", remainder)
		}
		selector, spanList, terminator := match[1], match[2], match[3]
		spans, err := parseSpans(spanList)
		if err != nil {
			return nil, err
		}
		rules = append(rules, rule{weekdays: listWeekdays(selector), hasSelector: selector != "", spans: spans, isAdditional: isAdditional})
		remainder, isAdditional = remainder[len(match[0]):], terminator == ","
	}
	return rules, nil
}

func listWeekdays(selector string) []int {
	if selector == "" {
		selector = "sa-fr"
	}
	var weekdays []int
	for weekdayRange := range strings.SplitSeq(selector, ",") {
		if weekdayRange == "ph" {
			continue
		}
		names := strings.Split(weekdayRange, "-")
		first, last := parseWeekday(names[0]), parseWeekday(names[len(names)-1])
		for offset := range (last-first+daysPerWeek)%daysPerWeek + 1 {
			weekdays = append(weekdays, (first+offset)%daysPerWeek)
		}
	}
	return weekdays
}

// parseWeekday converts name, which matches weekdaySyntax, to an hours.Interval.Weekday.
func parseWeekday(name string) int {
	return slices.Index(weekdayNames, name[:2])
}

func parseSpans(spanList string) ([]timeSpan, error) {
	if spanList == "" {
		return nil, nil
	}
	var spans []timeSpan
	for text := range strings.SplitSeq(spanList, ",") {
		start, end, _ := strings.Cut(text, "-")
		span := timeSpan{startMinute: parseMinute(start), endMinute: parseMinute(end)}
		if span.startMinute >= hours.MinutesPerDay || span.endMinute-span.startMinute > hours.MinutesPerDay {
			return nil, fmt.Errorf("time span %q starts after 23:59 or exceeds 24 hours", text)
		}
		spans = append(spans, span)
	}
	return spans, nil
}

// parseMinute converts text, which matches timeSyntax, to minutes from midnight.
func parseMinute(text string) int {
	hourText, minuteText, _ := strings.Cut(text, ":")
	hour, _ := strconv.Atoi(hourText)
	minute, _ := strconv.Atoi(minuteText)
	return hour*60 + minute
}
