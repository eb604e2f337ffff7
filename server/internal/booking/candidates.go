package booking

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/slot"
)

// calendarBatchSize is how many colleagues' calendars one statement reads.
const calendarBatchSize = 25

// colleague is another verified doctor of a specialty, and the cursor of the candidate list.
type colleague struct {
	YearsExperience int
	UserID          uuid.UUID
}

// ListCandidates returns a page of the doctors who could take the appointment, most experienced first.
func (s *Service) ListCandidates(
	ctx context.Context, appointmentID uuid.UUID, params api.ListReassignmentCandidatesParams,
) (api.DoctorSummaryList, error) {
	after, err := database.DecodeCursor[colleague](params.Cursor)
	if err != nil {
		return api.DoctorSummaryList{}, err
	}
	tx, limit := s.db.Autocommit(ctx), database.GetPageSize(params.Limit)
	appointment, err := Get(tx, appointmentID)
	if err != nil || !appointment.isReassignable(tx.Now) {
		return api.DoctorSummaryList{Items: []api.DoctorSummary{}}, err
	}
	colleagues, err := listColleagues(tx, appointment.DoctorID, after)
	if err != nil {
		return api.DoctorSummaryList{}, err
	}
	candidates, err := selectFreeColleagues(tx, colleagues, appointment.getInterval(), limit+1)
	if err != nil {
		return api.DoctorSummaryList{}, err
	}
	page, nextCursor := database.Paginate(candidates, limit, func(last colleague) colleague { return last })
	summaries, err := doctor.GetSummaries(tx, listUserIDs(page))
	if err != nil {
		return api.DoctorSummaryList{}, err
	}
	items := make([]api.DoctorSummary, len(page))
	for index, candidate := range page {
		items[index] = summaries[candidate.UserID]
	}
	return api.DoctorSummaryList{Items: items, NextCursor: nextCursor}, nil
}

func listColleagues(tx *database.Tx, doctorID uuid.UUID, after *colleague) ([]colleague, error) {
	if after == nil {
		after = &colleague{YearsExperience: math.MaxInt32}
	}
	var colleagues []colleague
	err := tx.Raw(`
		SELECT years_experience, user_id FROM doctors
		WHERE status = 'verified' AND user_id <> ? AND specialty_id = (SELECT specialty_id FROM doctors WHERE user_id = ?)
			AND (-years_experience, user_id) > (-CAST(? AS bigint), ?)
		ORDER BY -years_experience, user_id`, doctorID, doctorID, after.YearsExperience, after.UserID).Find(&colleagues).Error
	if err != nil {
		return nil, fmt.Errorf("list colleagues of doctor %s: %w", doctorID, err)
	}
	return colleagues, nil
}

// selectFreeColleagues returns those who are free during interval, in order. It reads
// no more calendars once it has found minimumCount.
func selectFreeColleagues(tx *database.Tx, colleagues []colleague, interval slot.Interval, minimumCount int) ([]colleague, error) {
	var free []colleague
	for batch := range slices.Chunk(colleagues, calendarBatchSize) {
		calendars, err := listCalendars(tx, interval, "user_id = ANY(?)", pq.Array(listUserIDs(batch)))
		if err != nil {
			return nil, err
		}
		isFreeByID := make(map[uuid.UUID]bool, len(calendars))
		for _, current := range calendars {
			isFreeByID[current.DoctorID] = current.isFree(interval)
		}
		for _, member := range batch {
			if isFreeByID[member.UserID] {
				free = append(free, member)
			}
		}
		if len(free) >= minimumCount {
			break
		}
	}
	return free, nil
}

func listUserIDs(colleagues []colleague) []uuid.UUID {
	userIDs := make([]uuid.UUID, len(colleagues))
	for index, member := range colleagues {
		userIDs[index] = member.UserID
	}
	return userIDs
}
