package booking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/slot"
)

// ListSlots returns a verified doctor's free slots, or not_found for any other id.
func (s *Service) ListSlots(ctx context.Context, doctorID uuid.UUID) ([]api.Slot, error) {
	tx := s.db.Autocommit(ctx)
	var slotMinutes int
	var starts pq.Int32Array
	// starts is nil if the doctor has no row, or if it has not been extended since midnight.
	err := tx.Raw(`
		SELECT slot_minutes, start_minutes FROM doctors
		LEFT JOIN doctor_free_slots ON doctor_id = user_id AND first_date = ?
		WHERE user_id = ? AND status = 'verified'`, slot.GetDate(tx.Now).ToTime(), doctorID).Row().Scan(&slotMinutes, &starts)
	if database.IsNotFound(err) {
		return nil, apperror.NotFound("doctor")
	}
	if err != nil {
		return nil, fmt.Errorf("get free slots of doctor %s: %w", doctorID, err)
	}
	if starts == nil {
		current, err := getCalendar(tx, doctorID)
		if err != nil {
			return nil, err
		}
		starts = current.listFreeStarts(tx.Now)
	}
	return convertStartsToSlots(dropStartsBeforeCutoff(starts, tx.Now), slotMinutes), nil
}

func dropStartsBeforeCutoff(starts []int32, now time.Time) []int32 {
	index, _ := slices.BinarySearch(starts, slot.GetCutoffMinute(now))
	return starts[index:]
}

func convertStartsToSlots(starts []int32, slotMinutes int) []api.Slot {
	slots := make([]api.Slot, len(starts))
	for index, minute := range starts {
		start := slot.FromUnixMinute(minute)
		slots[index] = api.Slot{StartsAt: start, EndsAt: start.Add(time.Duration(slotMinutes) * time.Minute)}
	}
	return slots
}

// rebuildFreeSlots recomputes the doctor's row of doctor_free_slots. The caller holds the doctor's lock.
func rebuildFreeSlots(tx *database.Tx, doctorID uuid.UUID) error {
	current, err := getCalendar(tx, doctorID)
	if err != nil {
		return err
	}
	return storeFreeSlots(tx, current)
}

func storeFreeSlots(tx *database.Tx, current calendar) error {
	starts := current.listFreeStarts(tx.Now)
	var nextStart *int32
	if bookable := dropStartsBeforeCutoff(starts, tx.Now); len(bookable) > 0 {
		nextStart = &bookable[0]
	}
	err := tx.Exec(`
		INSERT INTO doctor_free_slots (doctor_id, specialty_id, first_date, start_minutes, next_start_minute)
		SELECT user_id, specialty_id, ?, ?, ? FROM doctors WHERE user_id = ?
		ON CONFLICT (doctor_id) DO UPDATE SET first_date = excluded.first_date,
			start_minutes = excluded.start_minutes, next_start_minute = excluded.next_start_minute`,
		slot.GetDate(tx.Now).ToTime(), pq.Int32Array(starts), nextStart, current.DoctorID).Error
	if err != nil {
		return fmt.Errorf("store free slots of doctor %s: %w", current.DoctorID, err)
	}
	return nil
}

// extendFreeSlots is the periodic job that adds the new last date after each Cairo midnight.
func (s *Service) extendFreeSlots(ctx context.Context) error {
	read := s.db.Autocommit(ctx)
	var doctorIDs []uuid.UUID
	err := read.Table("doctor_free_slots").Where("first_date <> ?", slot.GetDate(read.Now).ToTime()).Pluck("doctor_id", &doctorIDs).Error
	if err != nil {
		return fmt.Errorf("list doctors with outdated free slots: %w", err)
	}
	for _, doctorID := range doctorIDs {
		err := s.db.Transaction(ctx, func(tx *database.Tx) error {
			if _, err := doctor.Lock(tx, doctorID); err != nil {
				return err
			}
			return rebuildFreeSlots(tx, doctorID)
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// advanceNextFreeSlots is the periodic job that moves next_start_minute past the
// minimum notice. It skips locked rows, which their writer is rebuilding.
func (s *Service) advanceNextFreeSlots(ctx context.Context) error {
	tx := s.db.Autocommit(ctx)
	cutoff := slot.GetCutoffMinute(tx.Now)
	// width_bucket counts the elements that are not greater than its first argument.
	err := tx.Exec(`
		UPDATE doctor_free_slots SET next_start_minute = start_minutes[width_bucket(?::integer, start_minutes) + 1]
		WHERE doctor_id IN (
			SELECT doctor_id FROM doctor_free_slots WHERE next_start_minute < ? FOR NO KEY UPDATE SKIP LOCKED)`,
		cutoff-1, cutoff).Error
	if err != nil {
		return fmt.Errorf("advance next free slots to minute %d: %w", cutoff, err)
	}
	return nil
}
