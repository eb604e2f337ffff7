package slot_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/slot"
)

const (
	minutesPerDay     = 24 * 60
	propertySeedCount = 300
)

// scheduleGenerator favours the hours around Thursday midnight, when Cairo's offset changes.
var scheduleGenerator = rapid.Custom(func(t *rapid.T) slot.Schedule {
	schedule := slot.Schedule{SlotMinutes: rapid.SampledFrom([]int{15, 20, 30}).Draw(t, "slotMinutes")}
	thursdayMidnight := int(time.Friday) * minutesPerDay
	minuteOfWeek := rapid.OneOf(rapid.IntRange(0, 7*minutesPerDay-1), rapid.IntRange(thursdayMidnight-120, thursdayMidnight+120))
	for _, start := range rapid.SliceOfN(minuteOfWeek, 1, 12).Draw(t, "starts") {
		window := slot.Window{
			Weekday:     time.Weekday(start / minutesPerDay),
			StartMinute: start % minutesPerDay,
			EndMinute:   (start + rapid.IntRange(15, 360).Draw(t, "length")) % minutesPerDay,
		}
		if !slices.ContainsFunc(schedule.Windows, window.Overlaps) {
			schedule.Windows = append(schedule.Windows, window)
		}
	}
	return schedule
})

// checkSlots runs check on the slots of seeded random schedules, in the weeks of both offset changes.
func checkSlots(t *testing.T, check func(t *testing.T, schedule slot.Schedule, slots []slot.Interval)) {
	t.Helper()
	for _, firstDate := range []string{"2027-04-25", "2027-10-24"} {
		t.Run(firstDate, func(t *testing.T) {
			first := parseDate(t, firstDate)
			for seed := range propertySeedCount {
				schedule := scheduleGenerator.Example(seed)
				check(t, schedule, schedule.ListSlots(first, first+slot.HorizonDays-1))
			}
		})
	}
}

// containsWallTime reads the wall clock with the standard library, independently of the code under test.
func containsWallTime(window slot.Window, instant time.Time) bool {
	local := instant.In(clock.Cairo)
	daysSinceStart := (int(local.Weekday()-window.Weekday) + 7) % 7
	minute := daysSinceStart*minutesPerDay + local.Hour()*60 + local.Minute()
	return minute >= window.StartMinute && minute < window.StartMinute+window.CountMinutes()
}

// getLastWallMinute returns the last minute of interval. If the clock went back during it, the
// result is the last minute before the change, because the repeated hour belongs to no window.
func getLastWallMinute(interval slot.Interval) time.Time {
	last := interval.End.Add(-time.Minute)
	for last.Format(time.DateTime) < interval.Start.Format(time.DateTime) {
		last = last.Add(-time.Minute)
	}
	return last
}

func TestSlotsAscendWithoutOverlap(t *testing.T) {
	checkSlots(t, func(t *testing.T, schedule slot.Schedule, slots []slot.Interval) {
		for index := 1; index < len(slots); index++ {
			require.False(t, slots[index].Start.Before(slots[index-1].End), "slot %v of %+v", slots[index], schedule)
		}
	})
}

func TestSlotsLieInsideAWindow(t *testing.T) {
	checkSlots(t, func(t *testing.T, schedule slot.Schedule, slots []slot.Interval) {
		for _, interval := range slots {
			isInside := slices.ContainsFunc(schedule.Windows, func(window slot.Window) bool {
				return containsWallTime(window, interval.Start) && containsWallTime(window, getLastWallMinute(interval))
			})
			require.True(t, isInside, "slot %v of %+v", interval, schedule)
		}
	})
}

func TestSlotsLastTheSlotLength(t *testing.T) {
	checkSlots(t, func(t *testing.T, schedule slot.Schedule, slots []slot.Interval) {
		for _, interval := range slots {
			require.Equal(t, time.Duration(schedule.SlotMinutes)*time.Minute, interval.End.Sub(interval.Start), "%+v", schedule)
		}
	})
}

func TestListedSlotsAreFoundAndCovered(t *testing.T) {
	checkSlots(t, func(t *testing.T, schedule slot.Schedule, slots []slot.Interval) {
		for _, interval := range slots {
			_, found := schedule.FindSlot(interval.Start)
			require.True(t, found && schedule.Covers(interval), "slot %v of %+v", interval, schedule)
		}
	})
}
