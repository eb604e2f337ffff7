package slot

import (
	"time"

	"tammeni.app/server/internal/clock"
)

const (
	minutesPerDay = 24 * 60
	secondsPerDay = minutesPerDay * 60
)

// Date is a calendar date, counted in days since 1970-01-01. Adding 1 gives the
// next date, whether the day has 23, 24 or 25 hours.
type Date int

// GetDate returns the date in Cairo at instant.
func GetDate(instant time.Time) Date {
	return ToDate(instant.In(clock.Cairo))
}

// ToDate returns the year, month and day of value in its own location. It
// converts a parsed "2006-01-02" or a scanned SQL date.
func ToDate(value time.Time) Date {
	year, month, day := value.Date()
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// ToTime returns midnight UTC of the date, the form that SQL and JSON dates take.
func (d Date) ToTime() time.Time {
	return time.Unix(int64(d)*secondsPerDay, 0).UTC()
}

// GetWeekday returns the day of the week.
func (d Date) GetWeekday() time.Weekday {
	return d.ToTime().Weekday()
}

// GetStart returns the first instant of the date in Cairo. That is 01:00 on the
// day that daylight saving time begins.
func (d Date) GetStart() time.Time {
	start, _ := newWallClock(d).resolveMinute(0)
	return start
}

// wallClock converts the Cairo wall-clock times of one date, and of the next, to
// instants. time.Date cannot do this: it moves a nonexistent time silently and
// may choose the second occurrence of a repeated one.
type wallClock struct {
	midnightUTC  time.Time
	transition   time.Time // The next change of UTC offset; zero if there is none.
	offsetBefore time.Duration
	offsetAfter  time.Duration
}

func newWallClock(date Date) wallClock {
	dayBefore := (date - 1).ToTime().In(clock.Cairo)
	_, transition := dayBefore.ZoneBounds()
	return wallClock{
		midnightUTC:  date.ToTime(),
		transition:   transition,
		offsetBefore: getOffset(dayBefore),
		offsetAfter:  getOffset(transition),
	}
}

// resolveMinute returns the first instant at which the wall clock shows minute,
// counted from the date's midnight. For a time that the clock skips, it returns
// the instant of the skip and false.
func (w wallClock) resolveMinute(minute int) (instant time.Time, exists bool) {
	wallTime := w.midnightUTC.Add(time.Duration(minute) * time.Minute)
	if first := wallTime.Add(-w.offsetBefore); w.transition.IsZero() || first.Before(w.transition) {
		return first.In(clock.Cairo), true
	}
	if second := wallTime.Add(-w.offsetAfter); !second.Before(w.transition) {
		return second.In(clock.Cairo), true
	}
	return w.transition, false
}

func getOffset(instant time.Time) time.Duration {
	_, seconds := instant.Zone()
	return time.Duration(seconds) * time.Second
}

// ToUnixMinute returns the whole minutes since the Unix epoch, the compact form
// in which free start times are stored.
func ToUnixMinute(instant time.Time) int32 {
	return int32(instant.Unix() / 60) //nolint:gosec // An int32 of minutes lasts until the year 6053.
}

// FromUnixMinute is the inverse of ToUnixMinute. The result is in Cairo's zone.
func FromUnixMinute(minute int32) time.Time {
	return time.Unix(int64(minute)*60, 0).In(clock.Cairo)
}
