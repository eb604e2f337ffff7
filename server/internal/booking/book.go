package booking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/careteam"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/normalize"
	"tammeni.app/server/internal/slot"
)

const maxUnconfirmedCount = 3

// Book holds a slot for the patient and grants the doctor access to the record.
// A repeated idempotencyKey returns the appointment that it first created.
func (s *Service) Book(ctx context.Context, patientID uuid.UUID, request api.AppointmentRequest, idempotencyKey *string) (api.Appointment, error) {
	var appointment Appointment
	err := s.db.Transaction(ctx, func(tx *database.Tx) (err error) {
		appointment, err = s.book(tx, patientID, request, idempotencyKey)
		return err
	})
	if err != nil {
		return api.Appointment{}, err
	}
	return s.Describe(s.db.Autocommit(ctx), appointment.ID, patientID)
}

func (s *Service) book(tx *database.Tx, patientID uuid.UUID, request api.AppointmentRequest, idempotencyKey *string) (Appointment, error) {
	lockedDoctor, err := doctor.Lock(tx, request.DoctorID)
	if err != nil {
		return Appointment{}, err
	}
	existing, err := s.lockPatientAppointments(tx, patientID, idempotencyKey)
	if err != nil {
		return Appointment{}, err
	}
	if first, err := findFirstResult(existing, request, idempotencyKey); first != nil {
		return *first, err
	}
	if !lockedDoctor.IsVerified() {
		return Appointment{}, apperror.NotFound("doctor")
	}
	current, err := s.getSettledCalendar(tx, request.DoctorID)
	if err != nil {
		return Appointment{}, err
	}
	interval, err := findFreeSlot(current, existing, request.StartsAt, tx.Now, uuid.Nil)
	if err != nil {
		return Appointment{}, err
	}
	if countUnconfirmed(existing, tx.Now) >= maxUnconfirmedCount {
		return Appointment{}, apperror.New(api.ErrorCodeTooManyUnconfirmed, "the patient has %d unconfirmed appointments", maxUnconfirmedCount)
	}
	if request.FeeEgp != lockedDoctor.FeeEGP {
		return Appointment{}, apperror.New(api.ErrorCodeFeeChanged, "fee_egp is %d, not %d", lockedDoctor.FeeEGP, request.FeeEgp)
	}
	appointment := s.newHold(tx.Now, patientID, request, interval, idempotencyKey)
	return appointment, s.storeHold(tx, &appointment, current)
}

// lockPatientAppointments locks the patient, which keeps the result current, and
// returns the active appointments and the one with idempotencyKey.
func (s *Service) lockPatientAppointments(tx *database.Tx, patientID uuid.UUID, idempotencyKey *string) ([]Appointment, error) {
	if err := s.patients.Lock(tx, patientID); err != nil {
		return nil, err
	}
	return listAppointments(tx, "patient_id = ? AND ("+activeCondition+" OR idempotency_key = ?)", patientID, idempotencyKey)
}

// findFirstResult returns the appointment that idempotencyKey created, or nil. The
// error is idempotency_key_reused if that was for another doctor or start.
func findFirstResult(existing []Appointment, request api.AppointmentRequest, idempotencyKey *string) (*Appointment, error) {
	for _, appointment := range existing {
		if idempotencyKey == nil || appointment.IdempotencyKey == nil || *appointment.IdempotencyKey != *idempotencyKey {
			continue
		}
		if *appointment.RequestFingerprint != buildRequestFingerprint(request) {
			return &appointment, apperror.New(api.ErrorCodeIdempotencyKeyReused, "the Idempotency-Key was used with another doctor_id or starts_at")
		}
		return &appointment, nil
	}
	return nil, nil
}

func buildRequestFingerprint(request api.AppointmentRequest) string {
	return fmt.Sprintf("%s/%d", request.DoctorID, request.StartsAt.Unix())
}

// findFreeSlot returns the slot at start if neither the doctor nor the patient has
// another appointment in it. movedID is the appointment being rescheduled, if any.
func findFreeSlot(current calendar, patientAppointments []Appointment, start, now time.Time, movedID uuid.UUID) (slot.Interval, error) {
	interval, err := current.findOfferedSlot(start, now)
	if err != nil {
		return slot.Interval{}, err
	}
	hasPatientOverlap := slices.ContainsFunc(patientAppointments, func(other Appointment) bool {
		return other.ID != movedID && other.IsActive() && !other.isHoldOverdue(now) && other.getInterval().Overlaps(interval)
	})
	if hasPatientOverlap {
		return slot.Interval{}, apperror.New(api.ErrorCodePatientOverlap, "the patient has another appointment at starts_at %s", start.Format(time.RFC3339))
	}
	if current.isBooked(interval, movedID) {
		return slot.Interval{}, newSlotTakenError(current.DoctorID, start)
	}
	return interval, nil
}

func countUnconfirmed(appointments []Appointment, now time.Time) int {
	unconfirmedCount := 0
	for _, appointment := range appointments {
		isHeld := appointment.Status == StatusPendingPayment && !appointment.isHoldOverdue(now)
		if isHeld || appointment.Status == StatusPaymentSubmitted {
			unconfirmedCount++
		}
	}
	return unconfirmedCount
}

func (s *Service) newHold(now time.Time, patientID uuid.UUID, request api.AppointmentRequest, interval slot.Interval, idempotencyKey *string) Appointment {
	appointment := Appointment{
		ID:             database.NewID(),
		PatientID:      patientID,
		DoctorID:       request.DoctorID,
		StartsAt:       interval.Start,
		EndsAt:         interval.End,
		Status:         StatusPendingPayment,
		FeeEGP:         request.FeeEgp,
		CallChannel:    database.NewID().String(),
		IdempotencyKey: idempotencyKey,
		CreatedAt:      now,
	}
	appointment.setHoldDeadline(now.Add(holdDuration))
	if request.Reason != nil {
		appointment.Reason = s.keyring.EncryptString(reasonColumn, appointment.ID, normalize.Multiline(*request.Reason))
	}
	if idempotencyKey != nil {
		appointment.RequestFingerprint = new(buildRequestFingerprint(request))
	}
	return appointment
}

// storeHold inserts the appointment into the doctor's calendar, which current shows without it.
func (s *Service) storeHold(tx *database.Tx, appointment *Appointment, current calendar) error {
	if err := insertWithNewReference(tx, appointment); err != nil {
		return err
	}
	current.Bookings = append(current.Bookings, calendarEntry{AppointmentID: appointment.ID, StartsAt: appointment.StartsAt, EndsAt: appointment.EndsAt})
	if err := storeFreeSlots(tx, current); err != nil {
		return err
	}
	if err := careteam.Grant(tx, appointment.PatientID, appointment.DoctorID); err != nil {
		return err
	}
	s.publishToParticipants(tx, appointment.PatientID, appointment.DoctorID)
	return s.Notify(tx, appointment.DoctorID, api.NotificationKindAppointmentBooked, appointment.ID)
}

// insertWithNewReference draws references until one is unused.
func insertWithNewReference(tx *database.Tx, appointment *Appointment) error {
	skipUsedReference := clause.OnConflict{Columns: []clause.Column{{Name: "reference"}}, DoNothing: true}
	for {
		appointment.Reference = generateReference()
		result := tx.Clauses(skipUsedReference).Create(appointment)
		if result.Error != nil {
			return convertWriteError(result.Error, *appointment)
		}
		if result.RowsAffected == 1 {
			return nil
		}
	}
}
