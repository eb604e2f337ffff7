// Package clocktest provides a settable clock for tests and the dev server.
package clocktest

import (
	"sync"
	"time"

	"tammeni.app/server/internal/clock"
)

// Clock is a clock.Clock that can be set. It is safe for concurrent use.
type Clock struct {
	isTicking bool

	mutex   sync.RWMutex
	instant time.Time
	setAt   time.Time
}

// NewFrozen returns a Clock that changes only through Set and Advance.
func NewFrozen(instant time.Time) *Clock {
	return &Clock{instant: instant}
}

// NewTicking returns a Clock that runs at real speed from the last instant set.
func NewTicking(instant time.Time) *Clock {
	return &Clock{isTicking: true, instant: instant, setAt: time.Now()}
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.RLock()
	defer c.mutex.RUnlock()
	if c.isTicking {
		return clock.Normalize(c.instant.Add(time.Since(c.setAt)))
	}
	return clock.Normalize(c.instant)
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.instant, c.setAt = instant, time.Now()
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.instant = c.instant.Add(duration)
}
