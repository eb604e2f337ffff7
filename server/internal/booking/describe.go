package booking

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/ledger"
)

// detailQuery joins what nearly every appointment has. Refunds and proposals are
// rare, so it only detects them. Each subquery has a condition that skips it where it cannot match.
const detailQuery = `
	SELECT appointments.id, appointments.patient_id, doctor_id, starts_at, ends_at, appointments.status,
		reason, fee_egp, appointments.reference, call_channel, hold_expires_at, appointments.created_at,
		is_doctor_absent, cancelled_by, cancellation_reason,
		patient_joined_at, doctor_joined_at, patient_present_until, doctor_present_until,
		payment_id, coalesce(payments.status, ''), coalesce(method, ''), sender, reject_reason, reviewed_at, payments.created_at,
		payment_id IS NOT NULL AND EXISTS (SELECT FROM refunds WHERE appointment_id = appointments.id),
		` + upcomingCondition + `
			AND EXISTS (SELECT FROM reassignments WHERE appointment_id = appointments.id AND status = 'proposed'),
		CASE WHEN appointments.doctor_joined_at IS NOT NULL OR appointments.status = 'completed' THEN (
			SELECT id FROM outcomes WHERE appointment_id = appointments.id AND signed_at IS NOT NULL
			ORDER BY signed_at DESC, id DESC LIMIT 1) END,
		` + doctor.SummaryColumns + `
	FROM appointments
	JOIN doctor_summaries ON doctor_user_id = appointments.doctor_id
	LEFT JOIN payments ON payments.id = appointments.payment_id
	WHERE `

// detailRow is a row of detailQuery.
type detailRow struct {
	Appointment
	Doctor              doctor.Summary
	PaymentStatus       api.PaymentStatus
	PaymentMethod       api.TransferMethod
	PaymentSender       encryption.Ciphertext
	PaymentRejectReason encryption.Ciphertext
	PaymentReviewedAt   *time.Time
	PaymentCreatedAt    *time.Time
	HasRefund           bool
	HasProposal         bool
	OutcomeID           *uuid.UUID
}

// listScanTargets follows the columns of detailQuery, line by line.
func (r *detailRow) listScanTargets() []any {
	return append([]any{
		&r.ID, &r.PatientID, &r.DoctorID, &r.StartsAt, &r.EndsAt, &r.Status,
		&r.Reason, &r.FeeEGP, &r.Reference, &r.CallChannel, &r.HoldExpiresAt, &r.CreatedAt,
		&r.IsDoctorAbsent, &r.CancelledBy, &r.CancellationReason,
		&r.PatientJoinedAt, &r.DoctorJoinedAt, &r.PatientPresentUntil, &r.DoctorPresentUntil,
		&r.PaymentID, &r.PaymentStatus, &r.PaymentMethod, &r.PaymentSender, &r.PaymentRejectReason, &r.PaymentReviewedAt, &r.PaymentCreatedAt,
		&r.HasRefund,
		&r.HasProposal,
		&r.OutcomeID,
	}, r.Doctor.ListScanTargets()...)
}

func (r *detailRow) getPayment() ledger.Payment {
	return ledger.Payment{
		ID:            *r.PaymentID,
		AppointmentID: r.ID,
		AmountEGP:     r.FeeEGP,
		Reference:     r.Reference,
		Status:        r.PaymentStatus,
		Method:        r.PaymentMethod,
		Sender:        r.PaymentSender,
		RejectReason:  r.PaymentRejectReason,
		ReviewedAt:    r.PaymentReviewedAt,
		CreatedAt:     *r.PaymentCreatedAt,
	}
}

// Describe returns the appointment as viewerID sees it, or not_found unless that is its patient or doctor.
func (s *Service) Describe(tx *database.Tx, id, viewerID uuid.UUID) (api.Appointment, error) {
	described, err := s.describeWhere(tx, viewerID, "appointments.id = ? AND ? IN (appointments.patient_id, doctor_id)", id, viewerID)
	if err != nil {
		return api.Appointment{}, err
	}
	if len(described) == 0 {
		return api.Appointment{}, apperror.NotFound("appointment")
	}
	return described[0], nil
}

// describeWhere returns appointments as viewerID sees them. clauses is the SQL after
// WHERE, and must select only appointments in which viewerID takes part.
func (s *Service) describeWhere(tx *database.Tx, viewerID uuid.UUID, clauses string, args ...any) ([]api.Appointment, error) {
	rows, err := database.CollectRows(tx.Raw(detailQuery+clauses, args...), (*detailRow).listScanTargets)
	if err != nil {
		return nil, fmt.Errorf("describe appointments where %s: %w", clauses, err)
	}
	patientIDs := []uuid.UUID{}
	for _, row := range rows {
		if !slices.Contains(patientIDs, row.PatientID) {
			patientIDs = append(patientIDs, row.PatientID)
		}
	}
	patients, err := s.patients.GetSummaries(tx, patientIDs)
	if err != nil {
		return nil, err
	}
	described := make([]api.Appointment, len(rows))
	for index, row := range rows {
		described[index] = describeRow(row, viewerID, tx.Now)
		described[index].Patient = patients[row.PatientID]
		if err := s.decryptDetails(row, viewerID, &described[index]); err != nil {
			return nil, err
		}
	}
	return described, s.attachRefundsAndProposals(tx, rows, viewerID, described)
}

func describeRow(row *detailRow, viewerID uuid.UUID, now time.Time) api.Appointment {
	described := api.Appointment{
		ID:                 row.ID,
		PatientID:          row.PatientID,
		DoctorID:           row.DoctorID,
		Doctor:             row.Doctor.ToAPI(),
		Status:             row.Status,
		StartsAt:           row.StartsAt,
		EndsAt:             row.EndsAt,
		FeeEgp:             row.FeeEGP,
		Reference:          row.Reference,
		CreatedAt:          row.CreatedAt,
		ChangeDeadlineAt:   row.getChangeDeadline(),
		CanReschedule:      row.isUpcoming() && row.Doctor.DoctorIsVerified,
		JoinOpensAt:        row.getJoinWindowStart(),
		JoinClosesAt:       row.getJoinDeadline(viewerID),
		NoShowOpensAt:      row.getNoShowStart(),
		CallChannel:        row.CallChannel,
		PatientJoinedAt:    row.PatientJoinedAt,
		DoctorJoinedAt:     row.DoctorJoinedAt,
		IsOtherSideInCall:  row.IsInCall(row.GetOtherParticipantID(viewerID), now),
		IsDoctorAbsent:     row.IsDoctorAbsent,
		CancelledBy:        row.CancelledBy,
		CancellationReason: row.CancellationReason,
		OutcomeID:          row.OutcomeID,
	}
	if row.Status == StatusPendingPayment || row.Status == StatusExpired {
		described.HoldExpiresAt = &row.HoldExpiresAt
	}
	return described
}

// decryptDetails adds the reason, unless the viewer is a doctor who is no longer
// verified, and the payment, if the viewer is the patient.
func (s *Service) decryptDetails(row *detailRow, viewerID uuid.UUID, described *api.Appointment) error {
	isPatient := viewerID == row.PatientID
	if row.Reason != nil && (isPatient || row.Doctor.DoctorIsVerified) {
		reason, err := s.keyring.DecryptString(reasonColumn, row.ID, row.Reason)
		if err != nil {
			return err
		}
		described.Reason = reason
	}
	if isPatient && row.PaymentID != nil {
		payment, err := s.ledger.DescribePayment(row.getPayment())
		if err != nil {
			return err
		}
		described.Payment = &payment
	}
	return nil
}

// attachRefundsAndProposals adds to described, which parallels rows, what only the patient sees.
func (s *Service) attachRefundsAndProposals(tx *database.Tx, rows []*detailRow, viewerID uuid.UUID, described []api.Appointment) error {
	var refundedIDs, proposedIDs []uuid.UUID
	for _, row := range rows {
		if row.PatientID == viewerID && row.HasRefund {
			refundedIDs = append(refundedIDs, row.ID)
		}
		if row.PatientID == viewerID && row.HasProposal && row.isReassignable(tx.Now) {
			proposedIDs = append(proposedIDs, row.ID)
		}
	}
	refunds, err := s.getCurrentRefunds(tx, refundedIDs)
	if err != nil {
		return err
	}
	proposals, err := getLatestReassignments(tx, proposedIDs)
	if err != nil {
		return err
	}
	for index, row := range rows {
		described[index].Refund, described[index].Reassignment = refunds[row.ID], proposals[row.ID]
	}
	return nil
}

// getCurrentRefunds returns, by appointment id, the oldest due refund or else the newest sent one.
func (s *Service) getCurrentRefunds(tx *database.Tx, appointmentIDs []uuid.UUID) (map[uuid.UUID]*api.Refund, error) {
	if len(appointmentIDs) == 0 {
		return nil, nil
	}
	refunds, err := s.ledger.DescribeAppointmentRefunds(tx, appointmentIDs...)
	if err != nil {
		return nil, err
	}
	current := make(map[uuid.UUID]*api.Refund, len(refunds))
	for _, refund := range refunds {
		if earlier := current[refund.AppointmentID]; earlier == nil || earlier.Status == api.RefundStatusSent {
			current[refund.AppointmentID] = &refund
		}
	}
	return current, nil
}
