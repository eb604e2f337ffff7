package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/realtime"
)

// RecordJoin admits a participant to the call and sets in_progress. It takes the
// doctor's lock, so it must be the first lock of tx. Anyone else gets not_found.
func (s *Service) RecordJoin(tx *database.Tx, id, userID uuid.UUID) (Appointment, error) {
	locked, err := s.lockForParticipant(tx, id, userID)
	if err != nil {
		return Appointment{}, err
	}
	joinedAt := &locked.PatientJoinedAt
	if userID == locked.DoctorID {
		joinedAt = &locked.DoctorJoinedAt
		if err := locked.checkDoctorIsVerified(); err != nil {
			return Appointment{}, err
		}
	}
	if err := locked.checkJoin(userID, tx.Now); err != nil {
		return Appointment{}, err
	}
	if *joinedAt != nil {
		return locked.Appointment, nil
	}
	*joinedAt = new(tx.Now)
	if locked.Status == StatusInProgress {
		err = s.save(tx, locked)
	} else {
		err = s.transitionTo(tx, locked, StatusInProgress)
	}
	return locked.Appointment, err
}

func (l *Locked) checkJoin(userID uuid.UUID, now time.Time) error {
	switch {
	case !l.IsActive() || now.After(l.getJoinDeadline(userID)):
		return apperror.New(api.ErrorCodeJoinClosed, "the call of appointment %s is closed; its status is %s", l.ID, l.Status)
	case l.IsDoctorAbsent || !l.doctor.IsVerified():
		// A join would end the patient's right to reschedule or cancel.
		return newDoctorUnavailableError(l.DoctorID)
	case l.Status != StatusConfirmed && l.Status != StatusInProgress:
		return apperror.New(api.ErrorCodeJoinNotOpen, "appointment %s is %s, not confirmed", l.ID, l.Status)
	case now.Before(l.getJoinWindowStart()):
		return apperror.New(api.ErrorCodeJoinNotOpen, "join_opens_at is %s", l.getJoinWindowStart().Format(time.RFC3339))
	default:
		return nil
	}
}

// SetPresence records that the participant counts as in the call until the given
// instant; tx.Now ends the presence. The other side's screens refresh when that
// changes whether the participant is in the call. It takes no doctor's lock.
func (s *Service) SetPresence(tx *database.Tx, id, userID uuid.UUID, until time.Time) error {
	appointment, err := GetForParticipant(tx, id, userID)
	if err != nil {
		return err
	}
	column := "patient_present_until"
	if userID == appointment.DoctorID {
		column = "doctor_present_until"
	}
	if err := tx.Model(&Appointment{ID: id}).Update(column, until).Error; err != nil {
		return fmt.Errorf("set %s of appointment %s: %w", column, id, err)
	}
	if appointment.IsInCall(userID, tx.Now) != until.After(tx.Now) {
		s.hub.PublishChange(tx, realtime.ToUsers(appointment.GetOtherParticipantID(userID)), api.ResourceAppointments)
	}
	return nil
}

// Complete closes a visit that both participants joined.
func (s *Service) Complete(ctx context.Context, id, doctorID uuid.UUID) (api.Appointment, error) {
	return s.changeAppointment(ctx, id, doctorID, func(tx *database.Tx, locked *Locked) error {
		if err := locked.checkDoctorIsVerified(); err != nil {
			return err
		}
		if locked.IsActive() && !locked.haveBothJoined() {
			return apperror.New(api.ErrorCodeBothMustJoin, "the patient or the doctor has not joined appointment %s", id)
		}
		return s.complete(tx, locked)
	})
}

func (s *Service) complete(tx *database.Tx, locked *Locked) error {
	if err := s.transitionTo(tx, locked, StatusCompleted); err != nil {
		return err
	}
	return s.Notify(tx, locked.PatientID, api.NotificationKindAppointmentCompleted, locked.ID)
}

// MarkNoShow closes a visit that the patient never joined while the doctor waited.
func (s *Service) MarkNoShow(ctx context.Context, id, doctorID uuid.UUID) (api.Appointment, error) {
	return s.changeAppointment(ctx, id, doctorID, func(tx *database.Tx, locked *Locked) error {
		if err := locked.checkDoctorIsVerified(); err != nil {
			return err
		}
		hasDoctorWaited := locked.DoctorPresentUntil != nil &&
			!getEarlier(*locked.DoctorPresentUntil, tx.Now).Before(locked.getNoShowStart())
		if locked.IsActive() && (!hasDoctorWaited || locked.PatientJoinedAt != nil) {
			return apperror.New(api.ErrorCodeNoShowNotAllowed,
				"no_show needs the doctor in the call at or after %s and no join by the patient", locked.getNoShowStart().Format(time.RFC3339))
		}
		if err := s.transitionTo(tx, locked, StatusNoShow); err != nil {
			return err
		}
		return s.Notify(tx, locked.PatientID, api.NotificationKindAppointmentMissed, locked.ID)
	})
}
