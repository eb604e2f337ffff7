package slot

import (
	"slices"
	"time"
)

// WorkingHours are a team's hours in Cairo wall-clock time. Weekdays must not be
// empty, and StartMinute must be before EndMinute.
type WorkingHours struct {
	Weekdays     []time.Weekday
	StartMinute  int
	EndMinute    int
	ClosureDates []Date
}

// GetNextWorkingTime returns now if the team is at work, and otherwise the instant
// at which it next starts.
func (h WorkingHours) GetNextWorkingTime(now time.Time) time.Time {
	for date := GetDate(now); ; date++ {
		if !slices.Contains(h.Weekdays, date.GetWeekday()) || slices.Contains(h.ClosureDates, date) {
			continue
		}
		period := Window{StartMinute: h.StartMinute, EndMinute: h.EndMinute}.resolveInterval(newWallClock(date))
		if now.Before(period.Start) {
			return period.Start
		}
		if now.Before(period.End) {
			return now
		}
	}
}
