package booking

import (
	"fmt"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
)

const userActiveCondition = "(patient_id = ? OR doctor_id = ?) AND " + activeCondition

// CountUpcomingAppointments returns the number of upcoming and running appointments of a patient or doctor.
func CountUpcomingAppointments(tx *database.Tx, userID uuid.UUID) (int, error) {
	return countAppointments(tx, userActiveCondition, userID, userID)
}

// CountUpcomingAppointmentsByDoctor is CountUpcomingAppointments for several doctors, by id.
func CountUpcomingAppointmentsByDoctor(tx *database.Tx, doctorIDs []uuid.UUID) (map[uuid.UUID]int, error) {
	var rows []struct {
		DoctorID         uuid.UUID
		AppointmentCount int
	}
	err := tx.Table("appointments").Select("doctor_id, count(*) AS appointment_count").
		Where("doctor_id IN ? AND "+activeCondition, doctorIDs).Group("doctor_id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count upcoming appointments of %d doctors: %w", len(doctorIDs), err)
	}
	counts := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		counts[row.DoctorID] = row.AppointmentCount
	}
	return counts, nil
}

// HasUpcomingAppointments reports whether a patient or doctor has an upcoming or running appointment.
func HasUpcomingAppointments(tx *database.Tx, userID uuid.UUID) (bool, error) {
	appointmentCount, err := CountUpcomingAppointments(tx, userID)
	return appointmentCount > 0, err
}

// SumPrepaidEGP returns the confirmed money that deleting the patient's account would flag for a refund.
func SumPrepaidEGP(tx *database.Tx, patientID uuid.UUID) (int, error) {
	appointments, err := listAppointments(tx, "patient_id = ? AND status IN ('confirmed', 'in_progress')", patientID)
	total := 0
	for _, appointment := range appointments {
		if !appointment.haveBothJoined() {
			total += appointment.FeeEGP
		}
	}
	return total, err
}

// ExportAppointments returns all of the patient's appointments, oldest first.
func (s *Service) ExportAppointments(tx *database.Tx, patientID uuid.UUID) ([]api.Appointment, error) {
	return s.describeWhere(tx, patientID, "appointments.patient_id = ? ORDER BY starts_at", patientID)
}

// ApplyRevocation follows the loss of a doctor's verification: unpaid holds expire,
// and paid appointments go to the head of the staff's list. The caller holds the doctor's lock.
func (s *Service) ApplyRevocation(tx *database.Tx, doctorID uuid.UUID) error {
	if err := s.closeProposals(tx, "to_doctor_id = ?", doctorID); err != nil {
		return err
	}
	return s.changeActiveAppointments(tx, doctorID, func(locked *Locked) error {
		switch {
		case locked.Status == StatusPendingPayment:
			return s.expireAndNotify(tx, locked)
		case locked.isUpcoming() && !locked.IsDoctorAbsent:
			return s.markDoctorAbsent(tx, locked)
		default:
			s.PublishChange(tx, locked.PatientID, doctorID)
			return nil
		}
	})
}

// DeleteUserData ends the active appointments of a patient or doctor, flags the paid
// ones for a refund, and erases the patient's visit reasons or the doctor's
// availability. It locks doctors, so it must come before any other lock of tx.
func (s *Service) DeleteUserData(tx *database.Tx, userID uuid.UUID) error {
	_, err := doctor.Lock(tx, userID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return s.deletePatientData(tx, userID)
	}
	if err != nil {
		return err
	}
	return s.deleteDoctorData(tx, userID)
}

func (s *Service) deletePatientData(tx *database.Tx, patientID uuid.UUID) error {
	active, err := listAppointments(tx, "patient_id = ? AND "+activeCondition, patientID)
	if err != nil {
		return err
	}
	doctorIDs := make([]uuid.UUID, len(active))
	for index, appointment := range active {
		doctorIDs[index] = appointment.DoctorID
	}
	if err := lockDoctors(tx, doctorIDs...); err != nil {
		return err
	}
	// The patient's lock keeps out new bookings. A user without a profile has none.
	err = s.patients.Lock(tx, patientID)
	if apperror.HasCode(err, api.ErrorCodeProfileRequired) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := s.endActiveAppointments(tx, patientID, api.CancelledByPatient); err != nil {
		return err
	}
	err = tx.Exec("UPDATE appointments SET reason = NULL, idempotency_key = NULL, request_fingerprint = NULL WHERE patient_id = ?", patientID).Error
	if err != nil {
		return fmt.Errorf("erase visit reasons of patient %s: %w", patientID, err)
	}
	return nil
}

func (s *Service) deleteDoctorData(tx *database.Tx, doctorID uuid.UUID) error {
	if err := s.closeProposals(tx, "to_doctor_id = ?", doctorID); err != nil {
		return err
	}
	if err := s.endActiveAppointments(tx, doctorID, api.CancelledByDoctor); err != nil {
		return err
	}
	for _, table := range []string{"availability_windows", "time_off_periods", "absences", "doctor_free_slots"} {
		if err := tx.Exec("DELETE FROM "+table+" WHERE doctor_id = ?", doctorID).Error; err != nil {
			return fmt.Errorf("delete %s of doctor %s: %w", table, doctorID, err)
		}
	}
	return nil
}

// endActiveAppointments cancels the user's appointments, except that a visit which both sides joined is completed.
func (s *Service) endActiveAppointments(tx *database.Tx, userID uuid.UUID, by api.CancelledBy) error {
	return s.changeActiveAppointments(tx, userID, func(locked *Locked) error {
		if locked.haveBothJoined() {
			return s.complete(tx, locked)
		}
		return s.cancel(tx, locked, by, api.CancellationReasonAccountDeleted)
	})
}

func (s *Service) changeActiveAppointments(tx *database.Tx, userID uuid.UUID, change func(locked *Locked) error) error {
	appointments, err := listAppointments(tx, userActiveCondition, userID, userID)
	if err != nil {
		return err
	}
	for _, appointment := range appointments {
		locked, err := s.Lock(tx, appointment)
		if err == nil && locked.IsActive() {
			err = change(locked)
		}
		if err != nil {
			return err
		}
	}
	return nil
}
