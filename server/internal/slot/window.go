package slot

import (
	"fmt"
	"strconv"
	"strings"
	"time"
)

const minutesPerWeek = 7 * minutesPerDay

// Window is a weekly period of availability in Cairo wall-clock time. Both
// minutes count from midnight. An EndMinute that is not after StartMinute falls
// on the next day.
type Window struct {
	Weekday     time.Weekday
	StartMinute int
	EndMinute   int
}

// CountMinutes returns the wall-clock length of the window.
func (w Window) CountMinutes() int {
	if w.EndMinute > w.StartMinute {
		return w.EndMinute - w.StartMinute
	}
	return w.EndMinute + minutesPerDay - w.StartMinute
}

// Overlaps reports whether the windows share a minute of the week, including
// where a Saturday window runs into Sunday.
func (w Window) Overlaps(other Window) bool {
	return w.containsStartOf(other) || other.containsStartOf(w)
}

func (w Window) containsStartOf(other Window) bool {
	distance := (other.getMinuteOfWeek() - w.getMinuteOfWeek() + minutesPerWeek) % minutesPerWeek
	return distance < w.CountMinutes()
}

func (w Window) getMinuteOfWeek() int {
	return int(w.Weekday)*minutesPerDay + w.StartMinute
}

// resolveInterval returns the instants of the window on the date of wall.
func (w Window) resolveInterval(wall wallClock) Interval {
	start, _ := wall.resolveMinute(w.StartMinute)
	end, _ := wall.resolveMinute(w.StartMinute + w.CountMinutes())
	return Interval{Start: start, End: end}
}

// ParseMinute converts a valid "HH:MM", up to "24:00", to minutes since midnight.
func ParseMinute(wallTime string) int {
	hourText, minuteText, _ := strings.Cut(wallTime, ":")
	hour, _ := strconv.Atoi(hourText)
	minute, _ := strconv.Atoi(minuteText)
	return hour*60 + minute
}

// FormatMinute is the inverse of ParseMinute.
func FormatMinute(minute int) string {
	return fmt.Sprintf("%02d:%02d", minute/60, minute%60)
}
