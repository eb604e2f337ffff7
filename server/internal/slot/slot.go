// Package slot turns weekly Cairo wall-clock hours into instants: a doctor's
// bookable slots, and the hours in which staff confirm transfers. It is pure time
// arithmetic, with no storage and no clock of its own.
package slot

import (
	"slices"
	"time"
)

const (
	// MinimumNotice is the least elapsed time between a booking and its start.
	MinimumNotice = 2 * time.Hour
	// HorizonDays is the number of dates, from today, on which slots are offered.
	HorizonDays = 14
)

// Interval is the half-open range of instants [Start, End).
type Interval struct {
	Start time.Time
	End   time.Time
}

// NewDateInterval returns the instants of the Cairo dates first to last, inclusive.
func NewDateInterval(first, last Date) Interval {
	return Interval{Start: first.GetStart(), End: (last + 1).GetStart()}
}

// Overlaps reports whether the intervals share an instant.
func (i Interval) Overlaps(other Interval) bool {
	return i.Start.Before(other.End) && other.Start.Before(i.End)
}

// OverlapsAny reports whether the interval overlaps one of others.
func (i Interval) OverlapsAny(others []Interval) bool {
	return slices.ContainsFunc(others, i.Overlaps)
}

// Schedule is a doctor's availability. Its windows must not overlap.
type Schedule struct {
	SlotMinutes int
	Windows     []Window
	TimeOff     []Interval
}

// ListSlots returns the slots that start on the dates first to last, inclusive, in
// ascending order. A start time that does not exist is skipped, and a repeated one
// is listed once, at its first occurrence.
func (s Schedule) ListSlots(first, last Date) []Interval {
	bounds := NewDateInterval(first, last)
	var slots []Interval
	// A window of the day before may run past midnight into the first date.
	for date := first - 1; date <= last; date++ {
		weekday := date.GetWeekday()
		for _, window := range s.Windows {
			if window.Weekday == weekday {
				slots = s.appendWindowSlots(slots, window, newWallClock(date))
			}
		}
	}
	slots = slices.DeleteFunc(slots, func(slot Interval) bool {
		return slot.Start.Before(bounds.Start) || !slot.Start.Before(bounds.End) || slot.OverlapsAny(s.TimeOff)
	})
	slices.SortFunc(slots, func(a, b Interval) int { return a.Start.Compare(b.Start) })
	return slots
}

func (s Schedule) appendWindowSlots(slots []Interval, window Window, wall wallClock) []Interval {
	windowEnd := window.resolveInterval(wall).End
	lastStartMinute := window.StartMinute + window.CountMinutes() - s.SlotMinutes
	for minute := window.StartMinute; minute <= lastStartMinute; minute += s.SlotMinutes {
		start, exists := wall.resolveMinute(minute)
		end := start.Add(time.Duration(s.SlotMinutes) * time.Minute)
		if exists && !end.After(windowEnd) {
			slots = append(slots, Interval{Start: start, End: end})
		}
	}
	return slots
}

// FindSlot returns the slot that starts exactly at start.
func (s Schedule) FindSlot(start time.Time) (Interval, bool) {
	date := GetDate(start)
	for _, slot := range s.ListSlots(date, date) {
		if slot.Start.Equal(start) {
			return slot, true
		}
	}
	return Interval{}, false
}

// Covers reports whether the doctor works for the whole of interval, whatever the
// slot length. Adjacent windows count as one.
func (s Schedule) Covers(interval Interval) bool {
	if interval.OverlapsAny(s.TimeOff) {
		return false
	}
	coveredUntil := interval.Start
	for _, period := range s.listPeriods(GetDate(interval.Start)-1, GetDate(interval.End)) {
		if !period.Start.After(coveredUntil) && period.End.After(coveredUntil) {
			coveredUntil = period.End
		}
	}
	return !coveredUntil.Before(interval.End)
}

// listPeriods returns the instants of the windows that start on the dates first to
// last, in ascending order.
func (s Schedule) listPeriods(first, last Date) []Interval {
	var periods []Interval
	for date := first; date <= last; date++ {
		for _, window := range s.Windows {
			if window.Weekday == date.GetWeekday() {
				periods = append(periods, window.resolveInterval(newWallClock(date)))
			}
		}
	}
	slices.SortFunc(periods, func(a, b Interval) int { return a.Start.Compare(b.Start) })
	return periods
}

// GetHorizon returns the first and last dates on which slots are offered at now.
func GetHorizon(now time.Time) (first, last Date) {
	today := GetDate(now)
	return today, today + HorizonDays - 1
}

// GetCutoffMinute returns the earliest start, in Unix minutes, that can be booked at now.
func GetCutoffMinute(now time.Time) int32 {
	return ToUnixMinute(now.Add(MinimumNotice + time.Minute - time.Nanosecond))
}

// IsBookable reports whether start is past the minimum notice and inside the horizon at now.
func IsBookable(start, now time.Time) bool {
	_, last := GetHorizon(now)
	return !start.Before(now.Add(MinimumNotice)) && GetDate(start) <= last
}
