package patient

import (
	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
)

// GetSummaries returns what a doctor sees of each patient, by user id. The summary of a deleted
// patient has only its id.
func (s *Service) GetSummaries(tx *database.Tx, userIDs []uuid.UUID) (map[uuid.UUID]api.PatientSummary, error) {
	profiles, err := s.GetMany(tx, userIDs)
	if err != nil {
		return nil, err
	}
	summaries := make(map[uuid.UUID]api.PatientSummary, len(userIDs))
	for _, userID := range userIDs {
		summary := api.PatientSummary{ID: userID}
		if profile, ok := profiles[userID]; ok {
			summary.FullName, summary.Sex, summary.Age = profile.FullName, &profile.Sex, new(profile.GetAge(tx.Now))
		}
		summaries[userID] = summary
	}
	return summaries, nil
}
