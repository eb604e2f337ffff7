package booking

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
)

type reassignment struct {
	ID            uuid.UUID
	AppointmentID uuid.UUID
	FromDoctorID  uuid.UUID
	ToDoctorID    uuid.UUID
	Status        api.ReassignmentStatus
	CreatedBy     uuid.UUID
	CreatedAt     time.Time
}

func insertProposal(tx *database.Tx, proposal reassignment) error {
	err := tx.Create(&proposal).Error
	if database.IsConstraintViolation(err, "reassignments_open_proposal_key") {
		return apperror.New(api.ErrorCodeProposalAlreadyOpen, "appointment %s has an open proposal", proposal.AppointmentID)
	}
	if err != nil {
		return fmt.Errorf("insert proposal for appointment %s: %w", proposal.AppointmentID, err)
	}
	return nil
}

// getPatientReassignment returns not_found unless the reassignment is for one of the patient's appointments.
func getPatientReassignment(tx *database.Tx, id, patientID uuid.UUID) (reassignment, error) {
	var row reassignment
	err := tx.Joins("JOIN appointments ON appointments.id = appointment_id").
		Take(&row, "reassignments.id = ? AND patient_id = ?", id, patientID).Error
	if database.IsNotFound(err) {
		return reassignment{}, apperror.NotFound("reassignment")
	}
	if err != nil {
		return reassignment{}, fmt.Errorf("get reassignment %s: %w", id, err)
	}
	return row, nil
}

// getLatestReassignments returns the newest proposal of each appointment that has one, by appointment id.
func getLatestReassignments(tx *database.Tx, appointmentIDs []uuid.UUID) (map[uuid.UUID]*api.Reassignment, error) {
	if len(appointmentIDs) == 0 {
		return nil, nil
	}
	var rows []struct {
		Reassignment reassignment   `gorm:"embedded"`
		ToDoctor     doctor.Summary `gorm:"embedded"`
	}
	err := tx.Raw(`
		SELECT DISTINCT ON (appointment_id) reassignments.*, doctor_summaries.*
		FROM reassignments JOIN doctor_summaries ON doctor_user_id = to_doctor_id
		WHERE appointment_id IN ?
		ORDER BY appointment_id, status = 'proposed' DESC, created_at DESC, id DESC`, appointmentIDs).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("get reassignments of %d appointments: %w", len(appointmentIDs), err)
	}
	latest := make(map[uuid.UUID]*api.Reassignment, len(rows))
	for _, row := range rows {
		proposal := row.Reassignment
		latest[proposal.AppointmentID] = &api.Reassignment{
			ID:            proposal.ID,
			AppointmentID: proposal.AppointmentID,
			FromDoctorID:  proposal.FromDoctorID,
			ToDoctorID:    proposal.ToDoctorID,
			ToDoctor:      row.ToDoctor.ToAPI(),
			Status:        proposal.Status,
			CreatedAt:     proposal.CreatedAt,
		}
	}
	return latest, nil
}

// closeProposals closes the open proposals that match condition, which may name
// columns of reassignments and appointments.
func (s *Service) closeProposals(tx *database.Tx, condition string, args ...any) error {
	var patientIDs []uuid.UUID
	err := tx.Raw(`
		UPDATE reassignments SET status = 'closed' FROM appointments
		WHERE appointments.id = appointment_id AND reassignments.status = 'proposed' AND `+condition+`
		RETURNING patient_id`, args...).Find(&patientIDs).Error
	if err != nil {
		return fmt.Errorf("close proposals where %s: %w", condition, err)
	}
	if len(patientIDs) > 0 {
		s.PublishChange(tx, patientIDs...)
	}
	return nil
}
