package booking

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/slot"
)

// maxSlotLength bounds how long before an interval an overlapping appointment can start.
const maxSlotLength = 30 * time.Minute

// calendarQuery reads all that decides whether doctors are free, in one round trip.
const calendarQuery = `
	SELECT user_id AS doctor_id, slot_minutes,
		(SELECT json_agg(windows) FROM (
			SELECT weekday, start_minute, end_minute FROM availability_windows
			WHERE doctor_id = user_id ORDER BY weekday, start_minute) windows) AS windows,
		(SELECT json_agg(time_off) FROM (
			SELECT start_date, end_date FROM time_off_periods
			WHERE doctor_id = user_id AND end_date >= ? ORDER BY start_date) time_off) AS time_off,
		(SELECT json_agg(absences) FROM (
			SELECT starts_at, ends_at FROM absences WHERE doctor_id = user_id AND ends_at > ?) absences) AS absences,
		(SELECT json_agg(bookings) FROM (
			SELECT id, starts_at, ends_at, status = 'pending_payment' AND hold_expires_at <= ? AS is_hold_overdue
			FROM appointments
			WHERE doctor_id = user_id AND starts_at > ? AND starts_at < ? AND ` + occupyingCondition + `) bookings) AS bookings
	FROM doctors WHERE `

// calendar is a doctor's availability and what occupies it during some interval.
type calendar struct {
	DoctorID    uuid.UUID
	SlotMinutes int
	Windows     []availabilityWindow `gorm:"serializer:json"`
	TimeOff     []api.TimeOff        `gorm:"serializer:json"`
	Absences    []calendarEntry      `gorm:"serializer:json"`
	Bookings    []calendarEntry      `gorm:"serializer:json"`
}

type calendarEntry struct {
	AppointmentID uuid.UUID `json:"id"`
	StartsAt      time.Time `json:"starts_at"`
	EndsAt        time.Time `json:"ends_at"`
	IsHoldOverdue bool      `json:"is_hold_overdue"`
}

func (e calendarEntry) getInterval() slot.Interval {
	return slot.Interval{Start: e.StartsAt, End: e.EndsAt}
}

// listCalendars returns the calendars, during bounds, of the doctors that match condition.
func listCalendars(tx *database.Tx, bounds slot.Interval, condition string, args ...any) ([]calendar, error) {
	boundsArgs := []any{slot.GetDate(bounds.Start).ToTime(), bounds.Start, tx.Now, bounds.Start.Add(-maxSlotLength), bounds.End}
	var calendars []calendar
	if err := tx.Raw(calendarQuery+condition, append(boundsArgs, args...)...).Find(&calendars).Error; err != nil {
		return nil, fmt.Errorf("list calendars where %s: %w", condition, err)
	}
	return calendars, nil
}

// getCalendar returns the doctor's calendar for the dates on which slots are offered.
func getCalendar(tx *database.Tx, doctorID uuid.UUID) (calendar, error) {
	bounds := slot.NewDateInterval(slot.GetHorizon(tx.Now))
	bounds.End = bounds.End.Add(maxSlotLength)
	calendars, err := listCalendars(tx, bounds, "user_id = ?", doctorID)
	if err != nil {
		return calendar{}, err
	}
	if len(calendars) == 0 {
		return calendar{}, apperror.NotFound("doctor")
	}
	return calendars[0], nil
}

// getSettledCalendar is getCalendar after the doctor's overdue holds have expired,
// so that their slots can be booked before the periodic job runs. The caller
// holds the doctor's lock.
func (s *Service) getSettledCalendar(tx *database.Tx, doctorID uuid.UUID) (calendar, error) {
	settled, err := getCalendar(tx, doctorID)
	if err != nil {
		return calendar{}, err
	}
	for _, entry := range settled.Bookings {
		if entry.IsHoldOverdue {
			if _, err := s.Lock(tx, Appointment{ID: entry.AppointmentID, DoctorID: doctorID}); err != nil {
				return calendar{}, err
			}
		}
	}
	settled.Bookings = slices.DeleteFunc(settled.Bookings, func(entry calendarEntry) bool { return entry.IsHoldOverdue })
	return settled, nil
}

// buildSchedule counts reported absences as time off.
func (c calendar) buildSchedule() slot.Schedule {
	schedule := slot.Schedule{SlotMinutes: c.SlotMinutes}
	for _, window := range c.Windows {
		schedule.Windows = append(schedule.Windows, window.toSlotWindow())
	}
	for _, period := range c.TimeOff {
		schedule.TimeOff = append(schedule.TimeOff, slot.NewDateInterval(slot.ToDate(period.StartDate.Time), slot.ToDate(period.EndDate.Time)))
	}
	for _, absence := range c.Absences {
		schedule.TimeOff = append(schedule.TimeOff, absence.getInterval())
	}
	return schedule
}

// isBooked reports whether an appointment other than ignoredID overlaps interval.
func (c calendar) isBooked(interval slot.Interval, ignoredID uuid.UUID) bool {
	return slices.ContainsFunc(c.Bookings, func(entry calendarEntry) bool {
		return entry.getInterval().Overlaps(interval) && entry.AppointmentID != ignoredID && !entry.IsHoldOverdue
	})
}

// isFree reports whether the doctor works and has no appointment for the whole of interval.
func (c calendar) isFree(interval slot.Interval) bool {
	return c.buildSchedule().Covers(interval) && !c.isBooked(interval, uuid.Nil)
}

// listFreeStarts returns the starts of the unbooked slots on the offered dates, in
// Unix minutes. It does not apply the minimum notice, which moves with the clock.
func (c calendar) listFreeStarts(now time.Time) []int32 {
	starts := []int32{}
	for _, interval := range c.buildSchedule().ListSlots(slot.GetHorizon(now)) {
		if !c.isBooked(interval, uuid.Nil) {
			starts = append(starts, slot.ToUnixMinute(interval.Start))
		}
	}
	return starts
}

// findOfferedSlot returns the slot that starts at start, booked or not, or slot_unavailable.
func (c calendar) findOfferedSlot(start, now time.Time) (slot.Interval, error) {
	if slot.IsBookable(start, now) {
		if interval, found := c.buildSchedule().FindSlot(start); found {
			return interval, nil
		}
	}
	return slot.Interval{}, apperror.New(api.ErrorCodeSlotUnavailable,
		"doctor %s offers no slot at starts_at %s", c.DoctorID, start.Format(time.RFC3339))
}

func newSlotTakenError(doctorID uuid.UUID, start time.Time) error {
	return apperror.New(api.ErrorCodeSlotTaken, "doctor %s is not free at starts_at %s", doctorID, start.Format(time.RFC3339))
}
