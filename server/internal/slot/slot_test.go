package slot_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/slot"
)

func parseDate(t *testing.T, value string) slot.Date {
	t.Helper()
	parsed, err := time.Parse(time.DateOnly, value)
	require.NoError(t, err)
	return slot.ToDate(parsed)
}

func parseInstant(t *testing.T, value string) time.Time {
	t.Helper()
	parsed, err := time.Parse(time.RFC3339, value)
	require.NoError(t, err)
	return parsed
}

func newWindow(weekday time.Weekday, startHour, endHour int) slot.Window {
	return slot.Window{Weekday: weekday, StartMinute: startHour * 60, EndMinute: endHour * 60}
}

func newSchedule(windows ...slot.Window) slot.Schedule {
	return slot.Schedule{SlotMinutes: 30, Windows: windows}
}

func listStarts(t *testing.T, schedule slot.Schedule, first, last string) []string {
	t.Helper()
	starts := []string{}
	for _, interval := range schedule.ListSlots(parseDate(t, first), parseDate(t, last)) {
		starts = append(starts, interval.Start.Format("Mon 15:04 -07"))
	}
	return starts
}

func TestListSlotsOffersWholeSlotsOnly(t *testing.T) {
	schedule := newSchedule(slot.Window{Weekday: time.Monday, StartMinute: 600, EndMinute: 675})

	assert.Equal(t, []string{"Mon 10:00 +02", "Mon 10:30 +02"}, listStarts(t, schedule, "2027-03-08", "2027-03-08"))
}

func TestListSlotsKeepsTheWallClockTimeAcrossAnOffsetChange(t *testing.T) {
	schedule := newSchedule(
		slot.Window{Weekday: time.Thursday, StartMinute: 600, EndMinute: 630},
		slot.Window{Weekday: time.Friday, StartMinute: 600, EndMinute: 630},
	)

	assert.Equal(t, []string{"Thu 10:00 +02", "Fri 10:00 +03"}, listStarts(t, schedule, "2027-04-25", "2027-05-01"))
}

func TestListSlotsSkipsNonexistentTimes(t *testing.T) {
	schedule := newSchedule(newWindow(time.Friday, 0, 2))

	assert.Equal(t, []string{"Fri 01:00 +03", "Fri 01:30 +03"}, listStarts(t, schedule, "2027-04-30", "2027-04-30"))
}

func TestListSlotsOffersARepeatedTimeAtItsFirstOccurrence(t *testing.T) {
	schedule := newSchedule(newWindow(time.Thursday, 23, 1))

	expected := []string{"Thu 23:00 +03", "Thu 23:30 +03", "Fri 00:00 +02", "Fri 00:30 +02"}
	assert.Equal(t, expected, listStarts(t, schedule, "2027-10-28", "2027-10-29"))
}

func TestListSlotsPutsSlotsPastMidnightUnderTheNextDate(t *testing.T) {
	schedule := newSchedule(newWindow(time.Thursday, 22, 1))

	assert.Len(t, listStarts(t, schedule, "2027-03-11", "2027-03-11"), 4)
	assert.Equal(t, []string{"Fri 00:00 +02", "Fri 00:30 +02"}, listStarts(t, schedule, "2027-03-12", "2027-03-12"))
}

func TestListSlotsFillsAWindowThatEndsAtMidnight(t *testing.T) {
	schedule := newSchedule(newWindow(time.Thursday, 23, 0))

	assert.Equal(t, []string{"Thu 23:00 +02", "Thu 23:30 +02"}, listStarts(t, schedule, "2027-04-29", "2027-04-30"))
}

func TestListSlotsLeavesOutTimeOff(t *testing.T) {
	schedule := newSchedule(newWindow(time.Thursday, 23, 1))
	friday := parseDate(t, "2027-03-12")
	schedule.TimeOff = []slot.Interval{slot.NewDateInterval(friday, friday)}

	assert.Equal(t, []string{"Thu 23:00 +02", "Thu 23:30 +02"}, listStarts(t, schedule, "2027-03-11", "2027-03-12"))
}

func TestFindSlotRefusesAStartOffTheGrid(t *testing.T) {
	_, found := newSchedule(newWindow(time.Monday, 10, 12)).FindSlot(parseInstant(t, "2027-03-08T10:15:00+02:00"))

	assert.False(t, found)
}

func TestCovers(t *testing.T) {
	schedule := newSchedule(newWindow(time.Monday, 11, 12), newWindow(time.Monday, 10, 11), newWindow(time.Monday, 23, 1))
	cases := map[string]struct {
		start    string
		expected bool
	}{
		"off the slot grid":       {"2027-03-08T10:10:00+02:00", true},
		"across adjacent windows": {"2027-03-08T10:45:00+02:00", true},
		"past midnight":           {"2027-03-09T00:15:00+02:00", true},
		"starting too early":      {"2027-03-08T09:45:00+02:00", false},
		"ending too late":         {"2027-03-08T11:45:00+02:00", false},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			start := parseInstant(t, testCase.start)

			assert.Equal(t, testCase.expected, schedule.Covers(slot.Interval{Start: start, End: start.Add(30 * time.Minute)}))
		})
	}
}

func TestWindowOverlaps(t *testing.T) {
	cases := map[string]struct {
		first, second slot.Window
		expected      bool
	}{
		"adjacent":             {newWindow(time.Monday, 9, 12), newWindow(time.Monday, 12, 14), false},
		"on different days":    {newWindow(time.Monday, 9, 12), newWindow(time.Tuesday, 9, 12), false},
		"nested":               {newWindow(time.Monday, 9, 17), newWindow(time.Monday, 12, 14), true},
		"past midnight":        {newWindow(time.Monday, 22, 2), newWindow(time.Tuesday, 1, 3), true},
		"Saturday into Sunday": {newWindow(time.Saturday, 22, 2), newWindow(time.Sunday, 1, 3), true},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testCase.first.Overlaps(testCase.second))
			assert.Equal(t, testCase.expected, testCase.second.Overlaps(testCase.first))
		})
	}
}

func TestIsBookable(t *testing.T) {
	now := parseInstant(t, "2027-04-29T23:00:00+02:00")
	cases := map[string]struct {
		start    string
		expected bool
	}{
		"two wall-clock hours but one elapsed": {"2027-04-30T01:00:00+03:00", false},
		"exactly two elapsed hours":            {"2027-04-30T02:00:00+03:00", true},
		"on the fourteenth date":               {"2027-05-12T23:30:00+03:00", true},
		"on the fifteenth date":                {"2027-05-13T00:00:00+03:00", false},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, slot.IsBookable(parseInstant(t, testCase.start), now))
		})
	}
}

func TestGetCutoffMinuteRoundsUp(t *testing.T) {
	cutoff := slot.GetCutoffMinute(parseInstant(t, "2027-03-08T10:00:01+02:00"))

	assert.Equal(t, "12:01", slot.FromUnixMinute(cutoff).Format("15:04"))
}
