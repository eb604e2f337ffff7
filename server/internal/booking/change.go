package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
)

type absence struct {
	ID       uuid.UUID
	DoctorID uuid.UUID
	StartsAt time.Time
	EndsAt   time.Time
}

// Reschedule moves the patient's appointment to another slot of its doctor. The
// status, fee, reference and payment stay, and a hold is never extended.
func (s *Service) Reschedule(ctx context.Context, id, patientID uuid.UUID, start time.Time) (api.Appointment, error) {
	return s.changeAppointment(ctx, id, patientID, func(tx *database.Tx, locked *Locked) error {
		if !locked.isUpcoming() {
			return locked.newStaleStateError("reschedule")
		}
		if start.Equal(locked.StartsAt) && !locked.IsDoctorAbsent {
			// A retry of a reschedule that succeeded.
			return nil
		}
		if !locked.doctor.IsVerified() {
			return newDoctorUnavailableError(locked.DoctorID)
		}
		if err := locked.checkChangeDeadline(tx.Now); err != nil {
			return err
		}
		return s.moveToSlot(tx, locked, start)
	})
}

func (s *Service) moveToSlot(tx *database.Tx, locked *Locked, start time.Time) error {
	existing, err := s.lockPatientAppointments(tx, locked.PatientID, nil)
	if err != nil {
		return err
	}
	current, err := s.getSettledCalendar(tx, locked.DoctorID)
	if err != nil {
		return err
	}
	interval, err := findFreeSlot(current, existing, start, tx.Now, locked.ID)
	if err != nil {
		return err
	}
	locked.StartsAt, locked.EndsAt, locked.IsDoctorAbsent = interval.Start, interval.End, false
	locked.setHoldDeadline(locked.HoldExpiresAt)
	if err := s.save(tx, locked); err != nil {
		return err
	}
	return s.Notify(tx, locked.DoctorID, api.NotificationKindAppointmentRescheduled, locked.ID)
}

// Cancel cancels the patient's appointment. After the change deadline only an
// unpaid hold can be released, and it then expires.
func (s *Service) Cancel(ctx context.Context, id, patientID uuid.UUID) (api.Appointment, error) {
	return s.changeAppointment(ctx, id, patientID, func(tx *database.Tx, locked *Locked) error {
		if !locked.isUpcoming() {
			return locked.newStaleStateError("cancel")
		}
		if err := locked.checkChangeDeadline(tx.Now); err != nil {
			if locked.Status == StatusPendingPayment {
				return s.expire(tx, locked)
			}
			return err
		}
		reason := api.CancellationReasonPatientRequest
		if locked.IsDoctorAbsent {
			reason = api.CancellationReasonDoctorAbsent
		}
		return s.cancel(tx, locked, api.CancelledByPatient, reason)
	})
}

// ReportAbsence records that the doctor cannot attend, and closes that time for good.
func (s *Service) ReportAbsence(ctx context.Context, id, doctorID uuid.UUID) (api.Appointment, error) {
	return s.changeAppointment(ctx, id, doctorID, func(tx *database.Tx, locked *Locked) error {
		if err := locked.checkDoctorIsVerified(); err != nil {
			return err
		}
		if !locked.isUpcoming() || locked.IsDoctorAbsent {
			return locked.newStaleStateError("report an absence for")
		}
		err := tx.Create(&absence{ID: database.NewID(), DoctorID: doctorID, StartsAt: locked.StartsAt, EndsAt: locked.EndsAt}).Error
		if err != nil {
			return fmt.Errorf("store absence of doctor %s: %w", doctorID, err)
		}
		return s.markDoctorAbsent(tx, locked)
	})
}

func (s *Service) markDoctorAbsent(tx *database.Tx, locked *Locked) error {
	locked.IsDoctorAbsent = true
	if err := s.save(tx, locked); err != nil {
		return err
	}
	return s.Notify(tx, locked.PatientID, api.NotificationKindDoctorAbsent, locked.ID)
}

func (a Appointment) checkChangeDeadline(now time.Time) error {
	if deadline := a.getChangeDeadline(); now.After(deadline) {
		return apperror.New(api.ErrorCodeChangeDeadlinePassed, "change_deadline_at %s has passed", deadline.Format(time.RFC3339))
	}
	return nil
}

// checkDoctorIsVerified guards an action of the doctor.
func (l *Locked) checkDoctorIsVerified() error {
	if !l.doctor.IsVerified() {
		return apperror.New(api.ErrorCodeDoctorNotVerified, "doctor %s is not verified", l.DoctorID)
	}
	return nil
}

func newDoctorUnavailableError(doctorID uuid.UUID) error {
	return apperror.New(api.ErrorCodeDoctorUnavailable, "doctor %s cannot take the appointment", doctorID)
}
