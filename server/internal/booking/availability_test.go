package booking_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/servertest"
	"tammeni.app/server/internal/slot"
)

func newAvailability(slotMinutes api.SlotMinutes, windows ...api.AvailabilityWindow) api.AvailabilityRequest {
	return api.AvailabilityRequest{SlotMinutes: slotMinutes, Windows: append([]api.AvailabilityWindow{}, windows...)}
}

func newWindow(weekday time.Weekday, startTime, endTime string) api.AvailabilityWindow {
	return api.AvailabilityWindow{Weekday: int(weekday), StartTime: startTime, EndTime: endTime}
}

// newTimeOff returns daily availability with time off between two dates, counted in days from the first Sunday.
func newTimeOff(firstDay, lastDay int) api.AvailabilityRequest {
	sunday := slot.GetDate(servertest.InitialTime).ToTime()
	request := servertest.NewDailyAvailability("09:00", "21:00")
	request.TimeOff = &[]api.TimeOff{{
		StartDate: openapitypes.Date{Time: sunday.AddDate(0, 0, firstDay)},
		EndDate:   openapitypes.Date{Time: sunday.AddDate(0, 0, lastDay)},
	}}
	return request
}

func (f fixture) getAvailability() api.Availability {
	return servertest.Decode[api.Availability](f.doctor.Get("/me/availability"))
}

func TestSavedAvailabilityIsReturned(t *testing.T) {
	f := newFixture(t)
	request := newAvailability(20, newWindow(time.Monday, "18:00", "24:00"), newWindow(time.Thursday, "22:00", "01:00"))
	request.TimeOff = newTimeOff(3, 4).TimeOff

	f.doctor.SaveAvailability(request)

	assert.Equal(t, api.Availability{SlotMinutes: 20, Windows: request.Windows, TimeOff: *request.TimeOff}, f.getAvailability())
}

func TestAvailabilityIsEmptyBeforeCredentials(t *testing.T) {
	f := newFixture(t)
	f.doctor = f.NewUser(auth.RoleDoctor)

	assert.Equal(t, api.Availability{SlotMinutes: 30, Windows: []api.AvailabilityWindow{}, TimeOff: []api.TimeOff{}}, f.getAvailability())
}

func TestSavingAvailabilityNeedsCredentials(t *testing.T) {
	f := newFixture(t)

	f.NewUser(auth.RoleDoctor).Put("/me/availability", newAvailability(30)).RequireError(http.StatusConflict, api.ErrorCodeProfileRequired)
}

func TestInvalidAvailabilityIsRefusedAtItsField(t *testing.T) {
	f := newFixture(t)
	cases := map[string]struct {
		request      api.AvailabilityRequest
		field        string
		expectedCode api.FieldErrorCode
	}{
		"overlapping windows": {
			newAvailability(30, newWindow(time.Monday, "09:00", "12:00"), newWindow(time.Monday, "11:00", "13:00")),
			"windows.1.start_time", api.FieldErrorCodeWindowsOverlap,
		},
		"an overlap past midnight": {
			newAvailability(30, newWindow(time.Saturday, "22:00", "02:00"), newWindow(time.Sunday, "01:00", "03:00")),
			"windows.1.start_time", api.FieldErrorCodeWindowsOverlap,
		},
		"a window shorter than a slot": {newAvailability(30, newWindow(time.Monday, "09:00", "09:20")), "windows.0.end_time", api.FieldErrorCodeWindowTooShort},
		"an empty window":              {newAvailability(30, newWindow(time.Monday, "09:00", "09:00")), "windows.0.end_time", api.FieldErrorCodeWindowTooShort},
		"reversed time off":            {newTimeOff(3, 2), "time_off.0.end_date", api.FieldErrorCodeEndBeforeStart},
		"time off that has ended":      {newTimeOff(-3, -1), "time_off.0.end_date", api.FieldErrorCodeInThePast},
		"time off for decades":         {newTimeOff(1, 9000), "time_off.0.end_date", api.FieldErrorCodeTooLarge},
		"time off since decades":       {newTimeOff(-9000, 1), "time_off.0.start_date", api.FieldErrorCodeInThePast},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f.doctor.WithT(t).Put("/me/availability", testCase.request).RequireFieldError(testCase.field, testCase.expectedCode)
		})
	}
}

func TestOmittedTimeOffIsKept(t *testing.T) {
	f := newFixture(t)
	f.doctor.SaveAvailability(newTimeOff(2, 2))

	f.doctor.SaveAvailability(servertest.NewDailyAvailability("10:00", "12:00"))

	assert.Len(t, f.getAvailability().TimeOff, 1)
}

func TestEndedTimeOffIsNotListed(t *testing.T) {
	f := newFixture(t)
	f.doctor.SaveAvailability(newTimeOff(0, 1))

	f.Clock.Set(defaultStart)

	assert.Empty(t, f.getAvailability().TimeOff)
}

func TestTimeOffRemovesItsSlots(t *testing.T) {
	f := newFixture(t)

	f.doctor.SaveAvailability(newTimeOff(1, 12))

	dates := slices.Compact(formatTimes(f.patient.ListSlotStarts(f.doctor), time.DateOnly))
	assert.Equal(t, []string{"2027-03-07", "2027-03-20"}, dates)
}

func TestTimeOffNeverMovesAnAppointment(t *testing.T) {
	f := newFixture(t)
	appointment := f.bookConfirmed()

	f.doctor.SaveAvailability(newTimeOff(2, 2))

	assert.Equal(t, appointment, f.reload(appointment))
}

func TestPreviewListsTheAppointmentsOutsideTheNewHours(t *testing.T) {
	f := newFixture(t)
	outside := f.book()
	f.patient.Book(f.doctor, servertest.GetWeekTime(time.Tuesday, 15, 0))

	preview := servertest.Decode[api.AvailabilityPreview](f.doctor.Post("/me/availability/preview", servertest.NewDailyAvailability("14:00", "16:00")))

	assert.Equal(t, []uuid.UUID{outside.ID}, listIDs(preview.AffectedAppointments))
}

func TestPreviewShowsTheSlotsThatSavingOffers(t *testing.T) {
	f := newFixture(t)
	f.book()
	request := newAvailability(20, newWindow(time.Tuesday, "10:00", "11:00"))

	preview := servertest.Decode[api.AvailabilityPreview](f.doctor.Post("/me/availability/preview", request))

	f.doctor.SaveAvailability(request)
	assert.Equal(t, servertest.Decode[api.SlotList](f.patient.Get("/doctors/"+f.doctor.UserID.String()+"/slots")).Items, preview.Slots)
}

func TestPreviewSavesNothing(t *testing.T) {
	f := newFixture(t)
	expected := f.getAvailability()

	f.doctor.Post("/me/availability/preview", newAvailability(15)).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, f.getAvailability())
}
