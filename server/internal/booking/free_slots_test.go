package booking_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/servertest"
	"tammeni.app/server/internal/slot"
)

var sundayBeforeSummerTime = time.Date(2027, time.April, 25, 9, 0, 0, 0, clock.Cairo)

func (f fixture) getNextFreeStart(t *testing.T) time.Time {
	t.Helper()
	var minute int32
	query := f.Autocommit().Raw("SELECT next_start_minute FROM doctor_free_slots WHERE doctor_id = ?", f.doctor.UserID)
	require.NoError(t, query.Scan(&minute).Error)
	return slot.FromUnixMinute(minute)
}

func TestSlotsBeginTwoHoursFromNow(t *testing.T) {
	f := newFixture(t)

	assertSameInstant(t, servertest.InitialTime.Add(2*time.Hour), f.patient.ListSlotStarts(f.doctor)[0])
}

func TestSlotsCoverFourteenDates(t *testing.T) {
	f := newFixture(t)

	assert.Len(t, slices.Compact(formatTimes(f.patient.ListSlotStarts(f.doctor), time.DateOnly)), 14)
}

func TestSlotsCoverFourteenDatesBeforeTheNightlyJob(t *testing.T) {
	f := newFixture(t)

	f.Clock.Advance(24 * time.Hour)

	assert.Len(t, slices.Compact(formatTimes(f.patient.ListSlotStarts(f.doctor), time.DateOnly)), 14)
}

func TestDoctorWithoutAvailabilityHasNoSlots(t *testing.T) {
	f := newFixture(t)

	assert.Empty(t, f.patient.ListSlotStarts(f.NewVerifiedDoctor()))
}

func TestUnverifiedDoctorsSlotsAreHidden(t *testing.T) {
	f := newFixture(t)
	pending := f.NewPendingDoctor()
	pending.SaveAvailability(servertest.NewDailyAvailability("09:00", "21:00"))

	f.patient.Get("/doctors/"+pending.UserID.String()+"/slots").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestShorterSlotsAreOfferedAroundABooking(t *testing.T) {
	f := newFixture(t)
	f.book()

	f.doctor.SaveAvailability(newAvailability(20, newWindow(time.Tuesday, "10:00", "11:00")))

	expected := []string{"9 10:40", "16 10:00", "16 10:20", "16 10:40"}
	assert.Equal(t, expected, formatTimes(f.patient.ListSlotStarts(f.doctor), "2 15:04"))
}

func TestSlotsKeepTheirWallClockTimeIntoSummerTime(t *testing.T) {
	f := newFixtureAt(t, sundayBeforeSummerTime)
	f.doctor.SaveAvailability(servertest.NewDailyAvailability("10:00", "10:30"))

	body := string(f.patient.Get("/doctors/" + f.doctor.UserID.String() + "/slots").Body)

	assert.Contains(t, body, `"starts_at":"2027-04-29T10:00:00+02:00"`)
	assert.Contains(t, body, `"starts_at":"2027-04-30T10:00:00+03:00"`)
}

func TestNonexistentTimesAreNotOffered(t *testing.T) {
	f := newFixtureAt(t, sundayBeforeSummerTime)

	f.doctor.SaveAvailability(newAvailability(30, newWindow(time.Friday, "00:00", "02:00")))

	expected := []string{"Apr 30 01:00", "Apr 30 01:30", "May 7 00:00"}
	assert.Equal(t, expected, formatTimes(f.patient.ListSlotStarts(f.doctor)[:3], "Jan 2 15:04"))
}

func TestWindowPastMidnightContinuesOnTheNextDate(t *testing.T) {
	f := newFixture(t)

	f.doctor.SaveAvailability(newAvailability(30, newWindow(time.Thursday, "22:00", "01:00")))

	expected := []string{"Thu 22:00", "Thu 22:30", "Thu 23:00", "Thu 23:30", "Fri 00:00", "Fri 00:30", "Thu 22:00"}
	assert.Equal(t, expected, formatTimes(f.patient.ListSlotStarts(f.doctor)[:7], "Mon 15:04"))
}

func TestNextFreeStartSkipsABookedSlot(t *testing.T) {
	f := newFixture(t)

	f.patient.Book(f.doctor, servertest.GetWeekTime(time.Sunday, 11, 0))

	assertSameInstant(t, servertest.GetWeekTime(time.Sunday, 11, 30), f.getNextFreeStart(t))
}

func TestJobAdvancesTheNextFreeStart(t *testing.T) {
	f := newFixture(t)

	f.runJobsAt(servertest.GetWeekTime(time.Sunday, 13, 0))

	assertSameInstant(t, servertest.GetWeekTime(time.Sunday, 15, 0), f.getNextFreeStart(t))
}

func TestJobExtendsTheFreeSlotsPastTimeOff(t *testing.T) {
	f := newFixture(t)
	f.doctor.SaveAvailability(newTimeOff(0, 13))

	f.runJobsAt(servertest.GetWeekTime(time.Monday, 0, 1))

	assertSameInstant(t, servertest.InitialTime.AddDate(0, 0, 14), f.getNextFreeStart(t))
}
