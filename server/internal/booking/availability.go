package booking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/realtime"
	"tammeni.app/server/internal/slot"
)

// maxTimeOffDistanceDays bounds how far from today a time-off date can be, which catches a mistyped year.
const maxTimeOffDistanceDays = 5 * 365

type availabilityWindow struct {
	ID          uuid.UUID `json:"-"`
	DoctorID    uuid.UUID `json:"-"`
	Weekday     int       `json:"weekday"`
	StartMinute int       `json:"start_minute"`
	EndMinute   int       `json:"end_minute"`
}

func (w availabilityWindow) toSlotWindow() slot.Window {
	return slot.Window{Weekday: time.Weekday(w.Weekday), StartMinute: w.StartMinute, EndMinute: w.EndMinute}
}

type timeOffPeriod struct {
	ID        uuid.UUID
	DoctorID  uuid.UUID
	StartDate time.Time
	EndDate   time.Time
}

// HasAvailability reports whether the doctor has saved at least one window.
func HasAvailability(tx *database.Tx, doctorID uuid.UUID) (bool, error) {
	var rowCount int64
	if err := tx.Model(&availabilityWindow{}).Where("doctor_id = ?", doctorID).Count(&rowCount).Error; err != nil {
		return false, fmt.Errorf("count windows of doctor %s: %w", doctorID, err)
	}
	return rowCount > 0, nil
}

// GetAvailability returns the doctor's windows and the time off that has not ended.
func (s *Service) GetAvailability(ctx context.Context, doctorID uuid.UUID) (api.Availability, error) {
	current, err := getOwnCalendar(s.db.Autocommit(ctx), doctorID)
	if err != nil {
		return api.Availability{}, err
	}
	availability := api.Availability{
		SlotMinutes: api.SlotMinutes(current.SlotMinutes),
		Windows:     make([]api.AvailabilityWindow, len(current.Windows)),
		TimeOff:     append([]api.TimeOff{}, current.TimeOff...),
	}
	for index, window := range current.Windows {
		availability.Windows[index] = api.AvailabilityWindow{
			Weekday:   window.Weekday,
			StartTime: slot.FormatMinute(window.StartMinute),
			EndTime:   slot.FormatMinute(window.EndMinute),
		}
	}
	return availability, nil
}

// SaveAvailability replaces the doctor's availability and moves no appointment.
// It returns profile_required until the doctor has submitted credentials.
func (s *Service) SaveAvailability(ctx context.Context, doctorID uuid.UUID, request api.AvailabilityRequest) (api.Availability, error) {
	err := s.db.Transaction(ctx, func(tx *database.Tx) error {
		_, err := doctor.Lock(tx, doctorID)
		if apperror.HasCode(err, api.ErrorCodeNotFound) {
			return apperror.New(api.ErrorCodeProfileRequired, "doctor %s has not submitted credentials", doctorID)
		}
		if err != nil {
			return err
		}
		requested, err := buildRequestedCalendar(tx, doctorID, request)
		if err != nil {
			return err
		}
		s.hub.PublishChange(tx, realtime.ToUsers(doctorID), api.ResourceCredentials)
		return storeAvailability(tx, requested)
	})
	if err != nil {
		return api.Availability{}, err
	}
	return s.GetAvailability(ctx, doctorID)
}

// PreviewAvailability returns the slots that request would offer, and the
// upcoming appointments that it would leave outside the doctor's hours.
func (s *Service) PreviewAvailability(ctx context.Context, doctorID uuid.UUID, request api.AvailabilityRequest) (api.AvailabilityPreview, error) {
	tx := s.db.Autocommit(ctx)
	requested, err := buildRequestedCalendar(tx, doctorID, request)
	if err != nil {
		return api.AvailabilityPreview{}, err
	}
	upcoming, err := s.describeWhere(tx, doctorID,
		"appointments.doctor_id = ? AND NOT is_doctor_absent AND "+upcomingCondition+" ORDER BY starts_at", doctorID)
	if err != nil {
		return api.AvailabilityPreview{}, err
	}
	schedule := requested.buildSchedule()
	return api.AvailabilityPreview{
		Slots: convertStartsToSlots(dropStartsBeforeCutoff(requested.listFreeStarts(tx.Now), tx.Now), requested.SlotMinutes),
		AffectedAppointments: slices.DeleteFunc(upcoming, func(appointment api.Appointment) bool {
			return schedule.Covers(slot.Interval{Start: appointment.StartsAt, End: appointment.EndsAt})
		}),
	}, nil
}

// getOwnCalendar is getCalendar with an empty result for a doctor who has not submitted credentials.
func getOwnCalendar(tx *database.Tx, doctorID uuid.UUID) (calendar, error) {
	current, err := getCalendar(tx, doctorID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return calendar{DoctorID: doctorID, SlotMinutes: doctor.DefaultSlotMinutes}, nil
	}
	return current, err
}

// buildRequestedCalendar validates request and returns the doctor's calendar with it applied.
func buildRequestedCalendar(tx *database.Tx, doctorID uuid.UUID, request api.AvailabilityRequest) (calendar, error) {
	requested, err := getOwnCalendar(tx, doctorID)
	if err != nil {
		return calendar{}, err
	}
	fields := apperror.Fields{}
	requested.SlotMinutes = int(request.SlotMinutes)
	requested.Windows = parseWindows(request, fields)
	if request.TimeOff != nil {
		requested.TimeOff = *request.TimeOff
		validateTimeOff(requested.TimeOff, slot.GetDate(tx.Now), fields)
	}
	return requested, fields.Err()
}

// parseWindows returns the windows of request, and adds their errors to fields.
func parseWindows(request api.AvailabilityRequest, fields apperror.Fields) []availabilityWindow {
	var windows []availabilityWindow
	for index, requested := range request.Windows {
		window := availabilityWindow{
			Weekday:     requested.Weekday,
			StartMinute: slot.ParseMinute(requested.StartTime),
			EndMinute:   slot.ParseMinute(requested.EndTime),
		}
		overlaps := func(earlier availabilityWindow) bool { return earlier.toSlotWindow().Overlaps(window.toSlotWindow()) }
		switch {
		case window.StartMinute == window.EndMinute, window.toSlotWindow().CountMinutes() < int(request.SlotMinutes):
			fields[fmt.Sprintf("windows.%d.end_time", index)] = api.FieldErrorCodeWindowTooShort
		case slices.ContainsFunc(windows, overlaps):
			fields[fmt.Sprintf("windows.%d.start_time", index)] = api.FieldErrorCodeWindowsOverlap
		default:
			windows = append(windows, window)
		}
	}
	return windows
}

func validateTimeOff(periods []api.TimeOff, today slot.Date, fields apperror.Fields) {
	for index, period := range periods {
		start, end := slot.ToDate(period.StartDate.Time), slot.ToDate(period.EndDate.Time)
		endField := fmt.Sprintf("time_off.%d.end_date", index)
		switch {
		case end < start:
			fields[endField] = api.FieldErrorCodeEndBeforeStart
		case end < today:
			fields[endField] = api.FieldErrorCodeInThePast
		case end > today+maxTimeOffDistanceDays:
			fields[endField] = api.FieldErrorCodeTooLarge
		case start < today-maxTimeOffDistanceDays:
			fields[fmt.Sprintf("time_off.%d.start_date", index)] = api.FieldErrorCodeInThePast
		}
	}
}

// storeAvailability replaces the doctor's slot length, windows, time off and free slots with those of requested.
func storeAvailability(tx *database.Tx, requested calendar) error {
	doctorID := requested.DoctorID
	windows := slices.Clone(requested.Windows)
	for index := range windows {
		windows[index].ID, windows[index].DoctorID = database.NewID(), doctorID
	}
	periods := make([]timeOffPeriod, len(requested.TimeOff))
	for index, period := range requested.TimeOff {
		periods[index] = timeOffPeriod{ID: database.NewID(), DoctorID: doctorID, StartDate: period.StartDate.Time, EndDate: period.EndDate.Time}
	}
	if err := replaceDoctorRows(tx, doctorID, windows); err != nil {
		return err
	}
	if err := replaceDoctorRows(tx, doctorID, periods); err != nil {
		return err
	}
	if err := doctor.SetSlotMinutes(tx, doctorID, requested.SlotMinutes); err != nil {
		return err
	}
	return storeFreeSlots(tx, requested)
}

func replaceDoctorRows[Row any](tx *database.Tx, doctorID uuid.UUID, rows []Row) error {
	err := tx.Delete(new(Row), "doctor_id = ?", doctorID).Error
	if err == nil && len(rows) > 0 {
		err = tx.Create(&rows).Error
	}
	if err != nil {
		return fmt.Errorf("replace %T of doctor %s: %w", rows, doctorID, err)
	}
	return nil
}
