package demo

import (
	"sync/atomic"
	"time"
)

const (
	day              = 24 * time.Hour
	maxResponseDelay = 20 * time.Hour
)

// settableClock dates what the services write. Each reading advances it by one microsecond,
// so that rows keep the order in which they were created.
type settableClock struct {
	unixMicroseconds atomic.Int64
}

func (c *settableClock) Now() time.Time {
	return time.UnixMicro(c.unixMicroseconds.Add(1)).UTC()
}

func (c *settableClock) setTime(instant time.Time) {
	c.unixMicroseconds.Store(instant.UnixMicro())
}

// setDaysAgo moves the clock to daysAgo days before Options.Now.
func (s *seeder) setDaysAgo(daysAgo float64) {
	s.clock.setTime(s.Now.Add(-time.Duration(daysAgo * float64(day))))
}

// advanceToResponse moves the clock to a plausible time for a reply, report or decision,
// which is never after Options.Now.
func (s *seeder) advanceToResponse() {
	current := s.clock.Now()
	s.clock.setTime(current.Add(min(maxResponseDelay, s.Now.Sub(current)/2)))
}
