package slot_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/slot"
)

func TestGetNextWorkingTime(t *testing.T) {
	hours := slot.WorkingHours{
		Weekdays:     []time.Weekday{time.Sunday, time.Monday, time.Tuesday, time.Wednesday, time.Thursday},
		StartMinute:  9 * 60,
		EndMinute:    21 * 60,
		ClosureDates: []slot.Date{parseDate(t, "2027-03-10")},
	}
	cases := map[string]struct{ now, expected string }{
		"during the hours":        {"2027-03-08T20:59:00+02:00", "2027-03-08T20:59:00+02:00"},
		"before opening":          {"2027-03-08T03:00:00+02:00", "2027-03-08T09:00:00+02:00"},
		"at closing time":         {"2027-03-08T21:00:00+02:00", "2027-03-09T09:00:00+02:00"},
		"on a closure date":       {"2027-03-10T12:00:00+02:00", "2027-03-11T09:00:00+02:00"},
		"on Thursday night":       {"2027-03-11T22:00:00+02:00", "2027-03-14T09:00:00+02:00"},
		"across an offset change": {"2027-04-29T22:00:00+02:00", "2027-05-02T09:00:00+03:00"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual := hours.GetNextWorkingTime(parseInstant(t, testCase.now))

			assert.Equal(t, testCase.expected, actual.Format(time.RFC3339))
		})
	}
}
