package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/normalize"
)

// staffOrder is the key of appointments_active_idx.
const staffOrder = "NOT is_doctor_absent, starts_at, id"

type staffCursor struct {
	IsDoctorAbsent bool
	StartsAt       time.Time
	ID             uuid.UUID
}

// CountReassignQueue returns the number of upcoming appointments whose doctor cannot attend.
func CountReassignQueue(tx *database.Tx) (int, error) {
	return countAppointments(tx, "(NOT is_doctor_absent) IS FALSE AND "+upcomingCondition)
}

// ListForStaff returns a page of the upcoming appointments, absent doctors' first.
// With a reference, it returns that appointment in any status.
func (s *Service) ListForStaff(ctx context.Context, params api.ListStaffAppointmentsParams) (api.StaffAppointmentList, error) {
	tx := s.db.Autocommit(ctx)
	if params.Reference != nil && normalize.Line(*params.Reference) != "" {
		found, err := s.describeForStaffWhere(tx, "reference = ?", normalizeReference(*params.Reference))
		return api.StaffAppointmentList{Items: found}, err
	}
	after, err := database.DecodeCursor[staffCursor](params.Cursor)
	if err != nil {
		return api.StaffAppointmentList{}, err
	}
	clauses, args := upcomingCondition, []any{}
	if after != nil {
		clauses += " AND (" + staffOrder + ") > (?, ?, ?)"
		args = append(args, !after.IsDoctorAbsent, after.StartsAt, after.ID)
	}
	limit := database.GetPageSize(params.Limit)
	// With the limit as a parameter, PostgreSQL would plan the query again for each request.
	clauses += fmt.Sprintf(" ORDER BY %s LIMIT %d", staffOrder, limit+1)
	described, err := s.describeForStaffWhere(tx, clauses, args...)
	if err != nil {
		return api.StaffAppointmentList{}, err
	}
	page, nextCursor := database.Paginate(described, limit, func(last api.StaffAppointment) staffCursor {
		return staffCursor{IsDoctorAbsent: last.IsDoctorAbsent, StartsAt: last.StartsAt, ID: last.ID}
	})
	return api.StaffAppointmentList{Items: page, NextCursor: nextCursor}, nil
}

// GetDetailForStaff returns an appointment with every payment attempt and refund, and without its reason.
func (s *Service) GetDetailForStaff(ctx context.Context, id uuid.UUID) (api.StaffAppointmentDetail, error) {
	tx := s.db.Autocommit(ctx)
	appointment, err := Get(tx, id)
	if err != nil {
		return api.StaffAppointmentDetail{}, err
	}
	described, err := s.DescribeForStaff(tx, []uuid.UUID{id})
	if err != nil {
		return api.StaffAppointmentDetail{}, err
	}
	detail := api.StaffAppointmentDetail{Appointment: described[id]}
	profiles, err := s.patients.GetMany(tx, []uuid.UUID{appointment.PatientID})
	if err != nil {
		return api.StaffAppointmentDetail{}, err
	}
	if profile, exists := profiles[appointment.PatientID]; exists {
		detail.PatientPhone = &profile.Phone
	}
	payments, err := s.ledger.ListAppointmentPayments(tx, id)
	if err != nil {
		return api.StaffAppointmentDetail{}, err
	}
	if detail.Payments, err = s.ledger.DescribePayments(payments); err != nil {
		return api.StaffAppointmentDetail{}, err
	}
	detail.Refunds, err = s.ledger.DescribeAppointmentRefunds(tx, id)
	return detail, err
}

// DescribeForStaff returns the appointments among ids as staff see them, by id.
func (s *Service) DescribeForStaff(tx *database.Tx, ids []uuid.UUID) (map[uuid.UUID]api.StaffAppointment, error) {
	described, err := s.describeForStaffWhere(tx, "id IN ?", ids)
	describedByID := make(map[uuid.UUID]api.StaffAppointment, len(described))
	for _, appointment := range described {
		describedByID[appointment.ID] = appointment
	}
	return describedByID, err
}

// describeForStaffWhere never selects the reason. clauses is the SQL after WHERE.
func (s *Service) describeForStaffWhere(tx *database.Tx, clauses string, args ...any) ([]api.StaffAppointment, error) {
	var rows []struct {
		Appointment
		Doctor doctor.Summary `gorm:"embedded"`
	}
	err := tx.Raw(`
		SELECT id, patient_id, reference, status, starts_at, ends_at, fee_egp, is_doctor_absent, doctor_summaries.*
		FROM appointments JOIN doctor_summaries ON doctor_user_id = doctor_id WHERE `+clauses, args...).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("describe appointments for staff where %s: %w", clauses, err)
	}
	ids, patientIDs := make([]uuid.UUID, len(rows)), make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index], patientIDs[index] = row.ID, row.PatientID
	}
	patients, err := s.patients.GetSummaries(tx, patientIDs)
	if err != nil {
		return nil, err
	}
	proposals, err := getLatestReassignments(tx, ids)
	if err != nil {
		return nil, err
	}
	described := make([]api.StaffAppointment, len(rows))
	for index, row := range rows {
		proposal := proposals[row.ID]
		hasOpenProposal := proposal != nil && proposal.Status == api.ReassignmentStatusProposed
		described[index] = api.StaffAppointment{
			ID:             row.ID,
			Reference:      row.Reference,
			Status:         row.Status,
			StartsAt:       row.StartsAt,
			EndsAt:         row.EndsAt,
			FeeEgp:         row.FeeEGP,
			PatientName:    patients[row.PatientID].FullName,
			Doctor:         row.Doctor.ToAPI(),
			IsDoctorAbsent: row.IsDoctorAbsent,
			CanReassign:    row.isReassignable(tx.Now) && !hasOpenProposal,
			Reassignment:   proposal,
		}
	}
	return described, nil
}
