package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/slot"
)

const daysPerWeek = 7

// toSignCondition leaves out deleted patients, whose outcomes cannot be signed.
const toSignCondition = `appointments.status = 'completed'
	AND NOT EXISTS (SELECT FROM outcomes WHERE appointment_id = appointments.id AND signed_at IS NOT NULL)
	AND EXISTS (SELECT FROM patient_profiles WHERE user_id = appointments.patient_id)`

var conditionByScope = map[api.AppointmentScope]string{
	api.AppointmentScopeUpcoming: activeCondition,
	api.AppointmentScopePast:     "NOT " + activeCondition,
	api.AppointmentScopeToSign:   toSignCondition,
}

type listCursor struct {
	StartsAt time.Time
	ID       uuid.UUID
}

// List returns a page of the viewer's own appointments. The upcoming scope ascends by start; the others descend.
func (s *Service) List(ctx context.Context, viewer auth.Principal, params api.ListAppointmentsParams) (api.AppointmentList, error) {
	after, err := database.DecodeCursor[listCursor](params.Cursor)
	if err != nil {
		return api.AppointmentList{}, err
	}
	clauses, args := "appointments.patient_id = ?", []any{viewer.UserID}
	if viewer.IsDoctor() {
		clauses = "appointments.doctor_id = ?"
	}
	comparison, direction := "<", "DESC"
	if params.Scope != nil {
		clauses += " AND " + conditionByScope[*params.Scope]
		if *params.Scope == api.AppointmentScopeUpcoming {
			comparison, direction = ">", "ASC"
		}
	}
	if after != nil {
		clauses += " AND (starts_at, appointments.id) " + comparison + " (?, ?)"
		args = append(args, after.StartsAt, after.ID)
	}
	limit := database.GetPageSize(params.Limit)
	clauses += fmt.Sprintf(" ORDER BY starts_at %s, appointments.id %s LIMIT ?", direction, direction)

	described, err := s.describeWhere(s.db.Autocommit(ctx), viewer.UserID, clauses, append(args, limit+1)...)
	if err != nil {
		return api.AppointmentList{}, err
	}
	page, nextCursor := database.Paginate(described, limit, func(last api.Appointment) listCursor {
		return listCursor{StartsAt: last.StartsAt, ID: last.ID}
	})
	return api.AppointmentList{Items: page, NextCursor: nextCursor}, nil
}

// CountSchedule returns the counts at the head of the doctor's schedule.
func (s *Service) CountSchedule(ctx context.Context, doctorID uuid.UUID) (api.ScheduleCounts, error) {
	tx := s.db.Autocommit(ctx)
	today := slot.GetDate(tx.Now)
	var counts api.ScheduleCounts
	err := tx.Raw(`
		SELECT count(*) FILTER (WHERE starts_at < ?) AS today_count, count(*) AS week_count,
			(SELECT count(*) FROM appointments WHERE doctor_id = ? AND `+toSignCondition+`) AS to_sign_count
		FROM appointments WHERE doctor_id = ? AND starts_at >= ? AND starts_at < ? AND `+occupyingCondition,
		(today + 1).GetStart(), doctorID, doctorID, today.GetStart(), (today + daysPerWeek).GetStart()).Find(&counts).Error
	if err != nil {
		return api.ScheduleCounts{}, fmt.Errorf("count schedule of doctor %s: %w", doctorID, err)
	}
	return counts, nil
}
