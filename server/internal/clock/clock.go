// Package clock provides the current time and the product's time zone.
package clock

import (
	"time"
	_ "time/tzdata" // Hosts without a zoneinfo directory still need Cairo's DST rules.
)

// Cairo is the time zone of every instant that the server reads or returns.
var Cairo = mustLoadLocation("Africa/Cairo")

// Clock is the source of time for all product rules.
type Clock interface {
	// Now returns the current instant in the form that Normalize produces.
	Now() time.Time
}

// System is the Clock of the host.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return Normalize(time.Now())
}

// Normalize returns instant in Cairo's zone and at PostgreSQL's precision,
// so that it is equal to itself after a round trip through the database.
func Normalize(instant time.Time) time.Time {
	return instant.Truncate(time.Microsecond).In(Cairo)
}

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}
