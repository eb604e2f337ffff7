package booking

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/careteam"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
)

// Locked is an appointment whose row and doctor are locked until the transaction ends.
type Locked struct {
	Appointment
	doctor doctor.Doctor
	// stored is the row as the database has it; save compares it with Appointment.
	stored Appointment
}

// Lock locks an appointment that was read earlier, reads it again and applies any
// overdue time rule, so that no action depends on when the periodic jobs last ran.
// It returns stale_state if the appointment changed doctor in between.
func (s *Service) Lock(tx *database.Tx, appointment Appointment) (*Locked, error) {
	lockedDoctor, err := doctor.Lock(tx, appointment.DoctorID)
	if err != nil {
		return nil, err
	}
	var current Appointment
	err = tx.Clauses(database.ForNoKeyUpdate).Take(&current, "id = ? AND doctor_id = ?", appointment.ID, appointment.DoctorID).Error
	if database.IsNotFound(err) {
		return nil, apperror.New(api.ErrorCodeStaleState, "appointment %s was reassigned", appointment.ID)
	}
	if err != nil {
		return nil, fmt.Errorf("lock appointment %s: %w", appointment.ID, err)
	}
	locked := &Locked{Appointment: current, doctor: lockedDoctor, stored: current}
	return locked, s.applyTimeRules(tx, locked)
}

func (s *Service) lockForParticipant(tx *database.Tx, id, userID uuid.UUID) (*Locked, error) {
	appointment, err := GetForParticipant(tx, id, userID)
	if err != nil {
		return nil, err
	}
	return s.Lock(tx, appointment)
}

// lockDoctors locks several doctors in the order of their ids.
func lockDoctors(tx *database.Tx, doctorIDs ...uuid.UUID) error {
	sorted := slices.SortedFunc(slices.Values(doctorIDs), func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
	for _, doctorID := range slices.Compact(sorted) {
		if _, err := doctor.Lock(tx, doctorID); err != nil {
			return err
		}
	}
	return nil
}

// transitionTo saves the appointment with status, or returns stale_state if the
// transitions table does not permit it.
func (s *Service) transitionTo(tx *database.Tx, locked *Locked, status Status) error {
	if !CanTransition(locked.Status, status) {
		return apperror.New(api.ErrorCodeStaleState, "appointment %s cannot change from %s to %s", locked.ID, locked.Status, status)
	}
	locked.Status = status
	return s.save(tx, locked)
}

// save writes the appointment and everything that follows from the change: its
// proposal, the free slots, the care team and the open screens.
func (s *Service) save(tx *database.Tx, locked *Locked) error {
	before, after := locked.stored, locked.Appointment
	if err := tx.Save(&after).Error; err != nil {
		return convertWriteError(err, after)
	}
	locked.stored = after
	s.PublishChange(tx, after.PatientID, before.DoctorID, after.DoctorID)

	isReassigned := before.DoctorID != after.DoctorID
	isMoved := isReassigned || !before.StartsAt.Equal(after.StartsAt)
	hasEnded := before.IsActive() && !after.IsActive()
	if before.isUpcoming() && (isMoved || !after.isUpcoming()) {
		if err := s.closeProposals(tx, "appointments.id = ?", after.ID); err != nil {
			return err
		}
	}
	if isMoved || (hasEnded && after.isReleased()) {
		if err := rebuildFreeSlots(tx, before.DoctorID); err != nil {
			return err
		}
	}
	if isReassigned || hasEnded {
		return endUnusedGrant(tx, before.PatientID, before.DoctorID)
	}
	return nil
}

// endUnusedGrant ends the doctor's access if the pair has no upcoming, running or completed appointment.
func endUnusedGrant(tx *database.Tx, patientID, doctorID uuid.UUID) error {
	appointmentCount, err := countAppointments(tx,
		"patient_id = ? AND doctor_id = ? AND status NOT IN ('cancelled', 'expired', 'no_show')", patientID, doctorID)
	if err != nil || appointmentCount > 0 {
		return err
	}
	return careteam.End(tx, patientID, doctorID)
}

func convertWriteError(err error, appointment Appointment) error {
	if database.IsConstraintViolation(err, "appointments_doctor_overlap") {
		return newSlotTakenError(appointment.DoctorID, appointment.StartsAt)
	}
	return fmt.Errorf("write appointment %s: %w", appointment.ID, err)
}

// expire ends an unpaid hold, at its deadline or earlier.
func (s *Service) expire(tx *database.Tx, locked *Locked) error {
	locked.HoldExpiresAt = getEarlier(locked.HoldExpiresAt, tx.Now)
	return s.transitionTo(tx, locked, StatusExpired)
}

func (s *Service) expireAndNotify(tx *database.Tx, locked *Locked) error {
	if err := s.expire(tx, locked); err != nil {
		return err
	}
	return s.Notify(tx, locked.PatientID, api.NotificationKindHoldExpired, locked.ID)
}

// cancel cancels the appointment, flags a confirmed payment for a refund and
// notifies each participant who did not cancel it.
func (s *Service) cancel(tx *database.Tx, locked *Locked, by api.CancelledBy, reason api.CancellationReason) error {
	locked.CancelledBy, locked.CancellationReason = &by, &reason
	if err := s.transitionTo(tx, locked, StatusCancelled); err != nil {
		return err
	}
	if by != api.CancelledByPatient {
		if err := s.Notify(tx, locked.PatientID, api.NotificationKindAppointmentCancelled, locked.ID); err != nil {
			return err
		}
	}
	if by != api.CancelledByDoctor {
		if err := s.Notify(tx, locked.DoctorID, api.NotificationKindAppointmentCancelled, locked.ID); err != nil {
			return err
		}
	}
	return s.flagRefund(tx, locked)
}

func (s *Service) flagRefund(tx *database.Tx, locked *Locked) error {
	if locked.PaymentID == nil {
		return nil
	}
	isFlagged, err := s.ledger.FlagRefund(tx, *locked.PaymentID)
	if err != nil || !isFlagged {
		return err
	}
	return s.Notify(tx, locked.PatientID, api.NotificationKindRefundDue, locked.ID)
}
