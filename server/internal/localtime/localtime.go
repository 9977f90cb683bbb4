// Package localtime converts instants to a city's local time, date and month.
// A date is a time.Time at midnight UTC, as PostgreSQL's date type scans.
package localtime

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Zones must load on hosts without a time zone database.

	"github.com/jalaali/go-jalaali"
)

// Zone is an IANA time zone name that ParseZone accepted.
type Zone string

// Calendar defines where a month starts.
type Calendar string

// Calendars.
const (
	Gregorian Calendar = "gregorian"
	Persian   Calendar = "persian"
)

// locationCache maps Zone to *time.Location; time.LoadLocation reads a file on every call.
var locationCache sync.Map

// ParseZone validates an IANA time zone name.
func ParseZone(name string) (Zone, error) {
	if _, err := time.LoadLocation(name); err != nil || name == "" || name == "Local" {
		return "", fmt.Errorf("unknown time zone %q: expected an IANA name such as Asia/Tehran", name)
	}
	return Zone(name), nil
}

// GetLocation returns the zone's rules. It panics on a name that ParseZone would refuse.
func (z Zone) GetLocation() *time.Location {
	if location, ok := locationCache.Load(z); ok {
		return location.(*time.Location)
	}
	location, err := time.LoadLocation(string(z))
	if err != nil {
		panic(err)
	}
	locationCache.Store(z, location)
	return location
}

// GetTime returns instant as wall-clock time in the zone.
func (z Zone) GetTime(instant time.Time) time.Time {
	return instant.In(z.GetLocation())
}

// GetDate returns the zone's date at instant.
func (z Zone) GetDate(instant time.Time) time.Time {
	year, month, day := z.GetTime(instant).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// FormatOffset returns the zone's UTC offset at instant, as in +03:30.
func (z Zone) FormatOffset(instant time.Time) string {
	return z.GetTime(instant).Format("-07:00")
}

// GetMonthStart returns the first date of the calendar month that contains date.
func (c Calendar) GetMonthStart(date time.Time) (time.Time, error) {
	dayOfMonth := date.Day()
	if c == Persian {
		var err error
		if _, _, dayOfMonth, err = jalaali.ToJalaali(date.Date()); err != nil {
			return time.Time{}, fmt.Errorf("convert %s to the Persian calendar: %w", date.Format(time.DateOnly), err)
		}
	}
	return date.AddDate(0, 0, 1-dayOfMonth), nil
}

// CountRemainingDays returns the number of days after date in its calendar month.
func (c Calendar) CountRemainingDays(date time.Time) (int, error) {
	const maxMonthDayCount = 31
	monthStart, err := c.GetMonthStart(date)
	if err != nil {
		return 0, err
	}
	nextMonthStart, err := c.GetMonthStart(monthStart.AddDate(0, 0, maxMonthDayCount))
	if err != nil {
		return 0, err
	}
	return int(nextMonthStart.Sub(date).Hours()/24) - 1, nil
}
