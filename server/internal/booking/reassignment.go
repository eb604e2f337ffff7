package booking

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/audit"
	"tammeni.app/server/internal/careteam"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
)

const actionProposeReassignment audit.Action = "reassignment.propose"

// Propose offers the patient another doctor. The proposal does not hold that doctor's slot.
func (s *Service) Propose(ctx context.Context, staffID uuid.UUID, request api.ReassignmentRequest) (api.Reassignment, error) {
	var proposed map[uuid.UUID]*api.Reassignment
	err := s.db.Transaction(ctx, func(tx *database.Tx) error {
		appointment, err := Get(tx, request.AppointmentID)
		if err != nil {
			return err
		}
		locked, err := s.lockWithCandidate(tx, appointment, request.ToDoctorID)
		if err != nil {
			return err
		}
		if err := s.propose(tx, locked, request.ToDoctorID, staffID); err != nil {
			return err
		}
		proposed, err = getLatestReassignments(tx, []uuid.UUID{locked.ID})
		return err
	})
	if err != nil {
		return api.Reassignment{}, err
	}
	return *proposed[request.AppointmentID], nil
}

func (s *Service) propose(tx *database.Tx, locked *Locked, toDoctorID, staffID uuid.UUID) error {
	if !locked.isReassignable(tx.Now) {
		return locked.newStaleStateError("reassign")
	}
	proposal := reassignment{
		ID:            database.NewID(),
		AppointmentID: locked.ID,
		FromDoctorID:  locked.DoctorID,
		ToDoctorID:    toDoctorID,
		Status:        api.ReassignmentStatusProposed,
		CreatedBy:     staffID,
		CreatedAt:     tx.Now,
	}
	if err := insertProposal(tx, proposal); err != nil {
		return err
	}
	if err := s.checkCandidate(tx, locked, toDoctorID); err != nil {
		return err
	}
	if err := audit.Record(tx, audit.Entry{ActorID: staffID, Action: actionProposeReassignment, SubjectID: proposal.ID}); err != nil {
		return err
	}
	s.PublishChange(tx, locked.PatientID)
	return s.Notify(tx, locked.PatientID, api.NotificationKindReassignmentProposed, locked.ID)
}

// Accept moves the patient's appointment and the care-team grant to the proposed
// doctor. If that doctor is no longer free, it closes the proposal, so that staff
// can send another, and returns slot_taken or doctor_unavailable.
func (s *Service) Accept(ctx context.Context, id, patientID uuid.UUID) (api.Appointment, error) {
	proposal, err := getPatientReassignment(s.db.Autocommit(ctx), id, patientID)
	if err != nil {
		return api.Appointment{}, err
	}
	err = s.db.Transaction(ctx, func(tx *database.Tx) error { return s.accept(tx, proposal) })
	if apperror.HasCode(err, api.ErrorCodeSlotTaken) || apperror.HasCode(err, api.ErrorCodeDoctorUnavailable) {
		return api.Appointment{}, cmp.Or(s.closeProposals(s.db.Autocommit(ctx), "reassignments.id = ?", id), err)
	}
	if err != nil {
		return api.Appointment{}, err
	}
	return s.Describe(s.db.Autocommit(ctx), proposal.AppointmentID, patientID)
}

func (s *Service) accept(tx *database.Tx, proposal reassignment) error {
	locked, err := s.answerProposal(tx, proposal, api.ReassignmentStatusAccepted)
	if err != nil {
		return err
	}
	if err := s.checkCandidate(tx, locked, proposal.ToDoctorID); err != nil {
		return err
	}
	locked.DoctorID, locked.IsDoctorAbsent = proposal.ToDoctorID, false
	if err := s.save(tx, locked); err != nil {
		return err
	}
	if err := rebuildFreeSlots(tx, proposal.ToDoctorID); err != nil {
		return err
	}
	if err := careteam.Grant(tx, locked.PatientID, proposal.ToDoctorID); err != nil {
		return err
	}
	if err := s.Notify(tx, proposal.FromDoctorID, api.NotificationKindReassignedFromYou, locked.ID); err != nil {
		return err
	}
	return s.Notify(tx, proposal.ToDoctorID, api.NotificationKindReassignedToYou, locked.ID)
}

// Decline closes the patient's proposal and leaves the appointment as it was.
func (s *Service) Decline(ctx context.Context, id, patientID uuid.UUID) (api.Appointment, error) {
	proposal, err := getPatientReassignment(s.db.Autocommit(ctx), id, patientID)
	if err != nil {
		return api.Appointment{}, err
	}
	err = s.db.Transaction(ctx, func(tx *database.Tx) error {
		s.PublishChange(tx, patientID)
		_, err := s.answerProposal(tx, proposal, api.ReassignmentStatusDeclined)
		return err
	})
	if err != nil {
		return api.Appointment{}, err
	}
	return s.Describe(s.db.Autocommit(ctx), proposal.AppointmentID, patientID)
}

// answerProposal locks the appointment and gives the proposal its final status, or returns proposal_closed.
func (s *Service) answerProposal(tx *database.Tx, proposal reassignment, status api.ReassignmentStatus) (*Locked, error) {
	closedError := apperror.New(api.ErrorCodeProposalClosed, "reassignment %s is no longer open", proposal.ID)
	locked, err := s.lockWithCandidate(tx, Appointment{ID: proposal.AppointmentID, DoctorID: proposal.FromDoctorID}, proposal.ToDoctorID)
	if apperror.HasCode(err, api.ErrorCodeStaleState) {
		return nil, closedError
	}
	if err != nil {
		return nil, err
	}
	result := tx.Model(&proposal).Where("status = 'proposed'").Update("status", status)
	if result.Error != nil {
		return nil, fmt.Errorf("set reassignment %s to %s: %w", proposal.ID, status, result.Error)
	}
	if result.RowsAffected == 0 || !locked.isReassignable(tx.Now) {
		return nil, closedError
	}
	return locked, nil
}

func (s *Service) lockWithCandidate(tx *database.Tx, appointment Appointment, candidateID uuid.UUID) (*Locked, error) {
	if err := lockDoctors(tx, appointment.DoctorID, candidateID); err != nil {
		return nil, err
	}
	return s.Lock(tx, appointment)
}

// checkCandidate returns doctor_unavailable unless the candidate is another verified
// doctor of the same specialty, and slot_taken unless they are free for the whole interval.
func (s *Service) checkCandidate(tx *database.Tx, locked *Locked, candidateID uuid.UUID) error {
	candidate, err := doctor.Get(tx, candidateID)
	if err != nil {
		return err
	}
	if candidateID == locked.DoctorID || !candidate.IsVerified() || candidate.SpecialtyID != locked.doctor.SpecialtyID {
		return newDoctorUnavailableError(candidateID)
	}
	current, err := s.getSettledCalendar(tx, candidateID)
	if err != nil {
		return err
	}
	if !current.isFree(locked.getInterval()) {
		return newSlotTakenError(candidateID, locked.StartsAt)
	}
	return nil
}

func (a Appointment) isReassignable(now time.Time) bool {
	return a.isUpcoming() && now.Before(a.StartsAt)
}

// closeStartedProposals is the periodic job that closes the proposals of appointments that have started.
func (s *Service) closeStartedProposals(ctx context.Context) error {
	tx := s.db.Autocommit(ctx)
	return s.closeProposals(tx, "appointments.starts_at <= ?", tx.Now)
}
