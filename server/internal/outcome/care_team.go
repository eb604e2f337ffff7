package outcome

import (
	"context"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/audit"
	"tammeni.app/server/internal/careteam"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/realtime"
)

// ListCareTeam returns the doctors who have access, then those whose access the patient revoked.
func (s *Service) ListCareTeam(ctx context.Context, patientID uuid.UUID) (api.CareTeam, error) {
	members, err := ExportCareTeam(s.db.Autocommit(ctx), patientID)
	return api.CareTeam{Items: members}, err
}

// RevokeAccess ends the doctor's access to the record. Their visits and thread are unaffected.
func (s *Service) RevokeAccess(ctx context.Context, patientID, doctorID uuid.UUID) error {
	return s.changeAccess(ctx, patientID, doctorID, careteam.Revoke)
}

// RestoreAccess undoes RevokeAccess. Only a booking adds a doctor to the care team.
func (s *Service) RestoreAccess(ctx context.Context, patientID, doctorID uuid.UUID) error {
	return s.changeAccess(ctx, patientID, doctorID, careteam.Restore)
}

func (s *Service) changeAccess(ctx context.Context, patientID, doctorID uuid.UUID, change func(tx *database.Tx, patientID, doctorID uuid.UUID) error) error {
	tx := s.db.Autocommit(ctx)
	if err := change(tx, patientID, doctorID); err != nil {
		return err
	}
	s.hub.PublishChange(tx, realtime.ToUsers(patientID, doctorID), api.ResourceCareTeam, api.ResourceOutcomes)
	return nil
}

// ExportCareTeam returns the patient's care team with each doctor's latest read of the record.
func ExportCareTeam(tx *database.Tx, patientID uuid.UUID) ([]api.CareTeamMember, error) {
	members, err := careteam.ListMembers(tx, patientID)
	if err != nil {
		return nil, err
	}
	doctorIDs := make([]uuid.UUID, len(members))
	for index, member := range members {
		doctorIDs[index] = member.DoctorID
	}
	summaries, err := doctor.GetSummaries(tx, doctorIDs)
	if err != nil {
		return nil, err
	}
	readTimes, err := audit.GetLatestTimes(tx, actionReadRecord, patientID)
	if err != nil {
		return nil, err
	}
	items := make([]api.CareTeamMember, len(members))
	for index, member := range members {
		items[index] = api.CareTeamMember{
			DoctorID:  member.DoctorID,
			Doctor:    summaries[member.DoctorID],
			GrantedAt: member.GrantedAt,
			RevokedAt: member.RevokedAt,
		}
		if readAt, found := readTimes[member.DoctorID]; found {
			items[index].LastOpenedAt = &readAt
		}
	}
	return items, nil
}
