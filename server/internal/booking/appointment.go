package booking

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/slot"
)

// The time rules. All are elapsed time, not wall-clock time.
const (
	holdDuration          = 24 * time.Hour
	holdEndBeforeStart    = time.Hour
	minimumResubmitTime   = 2 * time.Hour
	changeNotice          = 12 * time.Hour
	joinOpensBeforeStart  = 10 * time.Minute
	joinClosesAfterStart  = 30 * time.Minute
	rejoinClosesAfterEnd  = 15 * time.Minute
	noShowOpensAfterStart = 15 * time.Minute
	visitClosesAfterEnd   = 24 * time.Hour
)

var reasonColumn = encryption.Column{Table: "appointments", Name: "reason"}

// Appointment is a row of appointments.
type Appointment struct {
	ID            uuid.UUID
	PatientID     uuid.UUID
	DoctorID      uuid.UUID
	StartsAt      time.Time
	EndsAt        time.Time
	Status        Status
	Reason        encryption.Ciphertext
	FeeEGP        int `gorm:"column:fee_egp"`
	Reference     string
	CallChannel   string
	HoldExpiresAt time.Time
	// PaymentID is the latest attempt.
	PaymentID *uuid.UUID
	// IsDoctorAbsent is set when the doctor reports an absence or loses the verification.
	IsDoctorAbsent      bool
	CancelledBy         *api.CancelledBy
	CancellationReason  *api.CancellationReason
	PatientJoinedAt     *time.Time
	DoctorJoinedAt      *time.Time
	PatientPresentUntil *time.Time
	DoctorPresentUntil  *time.Time
	IdempotencyKey      *string
	// RequestFingerprint identifies the request that IdempotencyKey came with.
	RequestFingerprint *string
	CreatedAt          time.Time
}

// Get returns the appointment whoever it belongs to, or not_found.
func Get(tx *database.Tx, id uuid.UUID) (Appointment, error) {
	return takeAppointment(tx, "id = ?", id)
}

// GetForPatient returns not_found unless the appointment is the patient's.
func GetForPatient(tx *database.Tx, id, patientID uuid.UUID) (Appointment, error) {
	return takeAppointment(tx, "id = ? AND patient_id = ?", id, patientID)
}

// GetForParticipant returns not_found unless the user is the appointment's patient or doctor.
func GetForParticipant(tx *database.Tx, id, userID uuid.UUID) (Appointment, error) {
	return takeAppointment(tx, "id = ? AND ? IN (patient_id, doctor_id)", id, userID)
}

// GetByCallChannel is GetForParticipant for a call channel.
func GetByCallChannel(tx *database.Tx, callChannel string, userID uuid.UUID) (Appointment, error) {
	return takeAppointment(tx, "call_channel = ? AND ? IN (patient_id, doctor_id)", callChannel, userID)
}

func takeAppointment(tx *database.Tx, condition string, args ...any) (Appointment, error) {
	var appointment Appointment
	err := tx.Where(condition, args...).Take(&appointment).Error
	if database.IsNotFound(err) {
		return Appointment{}, apperror.NotFound("appointment")
	}
	if err != nil {
		return Appointment{}, fmt.Errorf("get appointment where %s: %w", condition, err)
	}
	return appointment, nil
}

func listAppointments(tx *database.Tx, condition string, args ...any) ([]Appointment, error) {
	var appointments []Appointment
	if err := tx.Where(condition, args...).Order("starts_at").Find(&appointments).Error; err != nil {
		return nil, fmt.Errorf("list appointments where %s: %w", condition, err)
	}
	return appointments, nil
}

func countAppointments(tx *database.Tx, condition string, args ...any) (int, error) {
	var rowCount int64
	if err := tx.Model(&Appointment{}).Where(condition, args...).Count(&rowCount).Error; err != nil {
		return 0, fmt.Errorf("count appointments where %s: %w", condition, err)
	}
	return int(rowCount), nil
}

func (a Appointment) getInterval() slot.Interval {
	return slot.Interval{Start: a.StartsAt, End: a.EndsAt}
}

// setHoldDeadline sets the hold's deadline, but no later than the start allows.
func (a *Appointment) setHoldDeadline(deadline time.Time) {
	a.HoldExpiresAt = getEarlier(deadline, a.StartsAt.Add(-holdEndBeforeStart))
}

func (a Appointment) isHoldOverdue(now time.Time) bool {
	return a.Status == StatusPendingPayment && !now.Before(a.HoldExpiresAt)
}

// getChangeDeadline returns the last instant at which the patient can reschedule or cancel.
func (a Appointment) getChangeDeadline() time.Time {
	if a.IsDoctorAbsent {
		return a.getJoinWindowEnd()
	}
	return a.StartsAt.Add(-changeNotice)
}

func (a Appointment) getJoinWindowStart() time.Time {
	return a.StartsAt.Add(-joinOpensBeforeStart)
}

func (a Appointment) getJoinWindowEnd() time.Time {
	return a.StartsAt.Add(joinClosesAfterStart)
}

// getJoinDeadline returns the last instant at which the participant can join or rejoin.
func (a Appointment) getJoinDeadline(userID uuid.UUID) time.Time {
	joinedAt := a.PatientJoinedAt
	if userID == a.DoctorID {
		joinedAt = a.DoctorJoinedAt
	}
	if joinedAt == nil {
		return a.getJoinWindowEnd()
	}
	return getLater(a.getJoinWindowEnd(), a.EndsAt.Add(rejoinClosesAfterEnd))
}

func (a Appointment) getNoShowStart() time.Time {
	return a.StartsAt.Add(noShowOpensAfterStart)
}

func (a Appointment) haveBothJoined() bool {
	return a.PatientJoinedAt != nil && a.DoctorJoinedAt != nil
}

// GetOtherParticipantID returns the doctor's id for the patient, and the patient's for the doctor.
func (a Appointment) GetOtherParticipantID(userID uuid.UUID) uuid.UUID {
	if userID == a.DoctorID {
		return a.PatientID
	}
	return a.DoctorID
}

// IsInCall reports whether the participant is in the call at now.
func (a Appointment) IsInCall(userID uuid.UUID, now time.Time) bool {
	presentUntil := a.PatientPresentUntil
	if userID == a.DoctorID {
		presentUntil = a.DoctorPresentUntil
	}
	return presentUntil != nil && presentUntil.After(now)
}

func getEarlier(a, b time.Time) time.Time {
	if a.Before(b) {
		return a
	}
	return b
}

func getLater(a, b time.Time) time.Time {
	if a.After(b) {
		return a
	}
	return b
}
