package outcome

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/audit"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/careteam"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/realtime"
)

// actionReadRecord is audited with the patient as its subject.
const actionReadRecord audit.Action = "record.read"

// Get returns a draft to its author, and a signed outcome to its patient and their
// care team. Its author gets record_not_shared without a grant; others get not_found.
func (s *Service) Get(ctx context.Context, caller auth.Principal, outcomeID uuid.UUID) (api.Outcome, error) {
	tx := s.db.Autocommit(ctx)
	row, err := getRow(tx, outcomeID)
	if err != nil {
		return api.Outcome{}, err
	}
	isAuthor := row.DoctorID == caller.UserID
	switch {
	case row.isSigned() && row.PatientID == caller.UserID:
	case row.isSigned() && caller.IsDoctor():
		err = s.openRecord(tx, row.PatientID, caller.UserID)
	case isAuthor:
		_, err = doctor.RequireVerified(tx, caller.UserID)
	default:
		err = apperror.NotFound("outcome")
	}
	if !isAuthor && (apperror.HasCode(err, api.ErrorCodeRecordNotShared) || apperror.HasCode(err, api.ErrorCodeDoctorNotVerified)) {
		err = apperror.NotFound("outcome")
	}
	if err != nil {
		return api.Outcome{}, err
	}
	return s.describeRow(row)
}

// ListRecord returns a page of a patient's signed outcomes, newest first. A patient
// reads their own; a doctor names the patient and needs an active grant.
func (s *Service) ListRecord(ctx context.Context, caller auth.Principal, params api.ListOutcomesParams) (api.OutcomeList, error) {
	limit := database.GetPageSize(params.Limit)
	after, err := database.DecodeCursor[recordSortKey](params.Cursor)
	if err != nil {
		return api.OutcomeList{}, err
	}
	tx := s.db.Autocommit(ctx)
	patientID, err := s.authorizeRecord(tx, caller, params.PatientID)
	if err != nil {
		return api.OutcomeList{}, err
	}
	rows, err := listSignedRows(tx, patientID, after, limit+1)
	if err != nil {
		return api.OutcomeList{}, err
	}
	page, nextCursor := database.Paginate(rows, limit, func(last outcomeRow) recordSortKey {
		return recordSortKey{SignedAt: *last.SignedAt, ID: last.ID}
	})
	items, err := s.describeRows(page)
	return api.OutcomeList{Items: items, NextCursor: nextCursor}, err
}

// ListForAppointment returns what a participant may read of a visit's outcomes. The
// patient gets the signed ones; the doctor gets the draft, and with a grant the signed ones.
func (s *Service) ListForAppointment(ctx context.Context, userID, appointmentID uuid.UUID) (api.OutcomeList, error) {
	tx := s.db.Autocommit(ctx)
	visit, err := booking.GetForParticipant(tx, appointmentID, userID)
	if err != nil {
		return api.OutcomeList{}, err
	}
	rows, err := listAppointmentRows(tx, appointmentID)
	if err != nil {
		return api.OutcomeList{}, err
	}
	if userID == visit.PatientID {
		rows = slices.DeleteFunc(rows, func(row outcomeRow) bool { return !row.isSigned() })
	} else if rows, err = s.filterForAuthor(tx, visit, rows); err != nil {
		return api.OutcomeList{}, err
	}
	items, err := s.describeRows(rows)
	return api.OutcomeList{Items: items}, err
}

// ExportOutcomes returns all of the patient's signed outcomes, newest first.
func (s *Service) ExportOutcomes(tx *database.Tx, patientID uuid.UUID) ([]api.Outcome, error) {
	rows, err := listSignedRows(tx, patientID, nil, -1)
	if err != nil {
		return nil, err
	}
	return s.describeRows(rows)
}

func (s *Service) filterForAuthor(tx *database.Tx, visit booking.Appointment, rows []outcomeRow) ([]outcomeRow, error) {
	if !slices.ContainsFunc(rows, outcomeRow.isSigned) {
		_, err := doctor.RequireVerified(tx, visit.DoctorID)
		return rows, err
	}
	err := s.openRecord(tx, visit.PatientID, visit.DoctorID)
	if apperror.HasCode(err, api.ErrorCodeRecordNotShared) {
		return slices.DeleteFunc(rows, outcomeRow.isSigned), nil
	}
	return rows, err
}

// authorizeRecord returns the id of the patient whose record caller asks for and may read.
func (s *Service) authorizeRecord(tx *database.Tx, caller auth.Principal, patientID *uuid.UUID) (uuid.UUID, error) {
	switch {
	case caller.IsPatient() && (patientID == nil || *patientID == caller.UserID):
		return caller.UserID, nil
	case !caller.IsDoctor():
		return uuid.Nil, apperror.Forbidden("a record is readable by its patient and their care team only")
	case patientID == nil:
		return uuid.Nil, apperror.Invalid("patient_id", api.FieldErrorCodeRequired)
	default:
		return *patientID, s.openRecord(tx, *patientID, caller.UserID)
	}
}

// openRecord audits a doctor's read of the patient's record. It returns
// doctor_not_verified or record_not_shared when the read is not allowed.
func (s *Service) openRecord(tx *database.Tx, patientID, doctorID uuid.UUID) error {
	if _, err := doctor.RequireVerified(tx, doctorID); err != nil {
		return err
	}
	hasAccess, err := careteam.HasAccess(tx, patientID, doctorID)
	if err != nil {
		return err
	}
	if !hasAccess {
		return apperror.New(api.ErrorCodeRecordNotShared, "doctor %s has no active grant from the patient", doctorID)
	}
	if err := audit.Record(tx, audit.Entry{ActorID: doctorID, Action: actionReadRecord, SubjectID: patientID}); err != nil {
		return err
	}
	s.hub.PublishChange(tx, realtime.ToUsers(patientID), api.ResourceCareTeam)
	return nil
}
