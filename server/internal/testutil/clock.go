package testutil

import (
	"sync/atomic"
	"time"
)

// StartTime is the initial time of a test server: Saturday 12:00 in Tehran.
var StartTime = time.Date(2027, time.January, 9, 8, 30, 0, 0, time.UTC)

// Clock is a settable clock. Each reading advances it by one microsecond,
// so that consecutive rows have distinct, ordered timestamps.
type Clock struct {
	unixMicroseconds atomic.Int64
}

// Now returns the current test time.
func (c *Clock) Now() time.Time {
	return time.UnixMicro(c.unixMicroseconds.Add(1)).UTC()
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.unixMicroseconds.Store(now.UnixMicro())
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMicroseconds.Add(duration.Microseconds())
}
