// Package clock lets tests and the demo data choose the current time.
package clock

import (
	"time"
)

// Clock tells the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current UTC time at PostgreSQL's microsecond precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
