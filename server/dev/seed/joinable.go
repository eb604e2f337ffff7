package seed

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/slot"
)

const (
	joinableSlotMinutes = 15
	// An appointment can be joined for a few more minutes at least while its start
	// lies between these offsets from now.
	earliestJoinableOffset = -25 * time.Minute
	latestJoinableOffset   = 10 * time.Minute
)

// startOffsets are tried in order, since another appointment can occupy the first.
var startOffsets = []time.Duration{5 * time.Minute, latestJoinableOffset, -15 * time.Minute, earliestJoinableOffset}

// ensureJoinableAppointment books patient-1 with doctor-1 unless they can already
// join an appointment. A refusal, such as after doctor-1 was revoked, is only logged.
func (s *seeder) ensureJoinableAppointment(ctx context.Context) error {
	patientID, doctorID := s.getUserID("patient-1"), s.getUserID("doctor-1")
	var joinableCount int64
	err := s.services.DB.Autocommit(ctx).Table("appointments").
		Where("patient_id = ? AND doctor_id = ? AND status IN ('confirmed', 'in_progress') AND NOT is_doctor_absent", patientID, doctorID).
		Where("starts_at BETWEEN ? AND ?", s.now.Add(earliestJoinableOffset), s.now.Add(latestJoinableOffset)).
		Count(&joinableCount).Error
	if err != nil {
		return fmt.Errorf("count joinable appointments: %w", err)
	}
	if joinableCount > 0 {
		return nil
	}
	if err := s.shortenFinishedVisits(ctx, doctorID); err != nil {
		return err
	}
	err = s.bookOutsideAvailability(ctx, doctorID)
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		s.services.Logger.WarnContext(ctx, "no joinable sample appointment was created", "code", refusal.Code)
		return nil
	}
	return err
}

// shortenFinishedVisits frees the rest of a slot whose visit ended early, as it
// does when a developer completes the sample visit and restarts the server. It is
// the seed's only direct write: no service moves a finished visit.
func (s *seeder) shortenFinishedVisits(ctx context.Context, doctorID uuid.UUID) error {
	err := s.services.DB.Autocommit(ctx).Exec(`
		UPDATE appointments SET starts_at = least(starts_at, doctor_joined_at), ends_at = @now
		WHERE doctor_id = @doctor_id AND status IN ('completed', 'no_show') AND doctor_joined_at < @now AND ends_at > @now`,
		map[string]any{"doctor_id": doctorID, "now": s.now}).Error
	if err != nil {
		return fmt.Errorf("shorten finished visits: %w", err)
	}
	return nil
}

// bookOutsideAvailability books the first free one of startOffsets, whatever the
// doctor's hours, and then restores the doctor's availability.
func (s *seeder) bookOutsideAvailability(ctx context.Context, doctorID uuid.UUID) error {
	s.clock.Set(s.now)
	original, err := s.services.Bookings.GetAvailability(ctx, doctorID)
	if err != nil {
		return err
	}
	var bookingErr error
	for _, offset := range startOffsets {
		if bookingErr = s.bookInOwnWindow(ctx, doctorID, s.now.Add(offset).Truncate(time.Minute)); bookingErr == nil {
			break
		}
	}
	s.clock.Set(s.now)
	_, err = s.services.Bookings.SaveAvailability(ctx, doctorID,
		api.AvailabilityRequest{SlotMinutes: original.SlotMinutes, Windows: original.Windows, TimeOff: &original.TimeOff})
	if err != nil {
		return err
	}
	return bookingErr
}

func (s *seeder) bookInOwnWindow(ctx context.Context, doctorID uuid.UUID, start time.Time) error {
	const clockTimeLayout = "15:04"
	s.clock.Set(start.Add(-slot.MinimumNotice - time.Hour))
	start = start.In(clock.Cairo)
	window := api.AvailabilityWindow{
		Weekday:   int(start.Weekday()),
		StartTime: start.Format(clockTimeLayout),
		// Long enough to hold the slot when the clocks change inside it.
		EndTime: start.Add(2 * time.Hour).Format(clockTimeLayout),
	}
	request := api.AvailabilityRequest{SlotMinutes: joinableSlotMinutes, Windows: []api.AvailabilityWindow{window}, TimeOff: &[]api.TimeOff{}}
	if _, err := s.services.Bookings.SaveAvailability(ctx, doctorID, request); err != nil {
		return err
	}
	return s.createAppointmentAt(ctx, sampleAppointment{
		patientSubject: "patient-1",
		doctorSubject:  "doctor-1",
		reason:         "متابعة الضغط بعد أسبوع من العلاج.",
		steps:          []step{s.submitAndConfirmPayment},
	}, start)
}
