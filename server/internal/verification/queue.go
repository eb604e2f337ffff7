package verification

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
)

type queueSortKey struct {
	SubmittedAt time.Time `json:"submitted_at"`
	DoctorID    uuid.UUID `json:"doctor_id"`
}

// GetStaffDoctor returns a doctor's submitted credentials. Only staff may call it.
func (s *Service) GetStaffDoctor(ctx context.Context, doctorID uuid.UUID) (api.StaffDoctor, error) {
	tx := s.db.Autocommit(ctx)
	row, err := doctor.Get(tx, doctorID)
	if err != nil {
		return api.StaffDoctor{}, err
	}
	if row.Status == api.DoctorStatusDraft {
		return api.StaffDoctor{}, apperror.NotFound("doctor")
	}
	items, err := describeForStaff(tx, []doctor.Doctor{row})
	if err != nil {
		return api.StaffDoctor{}, err
	}
	return items[0], nil
}

// ListStaffDoctors returns a page of the doctors in one status, oldest submission
// first. The query is a syndicate number or search terms. Only staff may call it.
func (s *Service) ListStaffDoctors(ctx context.Context, params api.ListStaffDoctorsParams) (api.StaffDoctorList, error) {
	limit := database.GetPageSize(params.Limit)
	tx := s.db.Autocommit(ctx)
	query, err := buildQueueQuery(tx, params)
	if err != nil {
		return api.StaffDoctorList{}, err
	}
	var rows []doctor.Doctor
	if err := query.Order("submitted_at, user_id").Limit(limit + 1).Find(&rows).Error; err != nil {
		return api.StaffDoctorList{}, fmt.Errorf("list doctors for staff: %w", err)
	}
	page, nextCursor := database.Paginate(rows, limit, func(last doctor.Doctor) queueSortKey {
		return queueSortKey{SubmittedAt: last.SubmittedAt, DoctorID: last.UserID}
	})
	items, err := describeForStaff(tx, page)
	return api.StaffDoctorList{Items: items, NextCursor: nextCursor}, err
}

func buildQueueQuery(tx *database.Tx, params api.ListStaffDoctorsParams) (*gorm.DB, error) {
	status := api.DoctorStatusPendingReview
	if params.Status != nil {
		status = *params.Status
	}
	// The only rows in status draft are those of deleted accounts.
	query := tx.Where("status = ? AND status <> 'draft'", status)

	after, err := database.DecodeCursor[queueSortKey](params.Cursor)
	if err != nil {
		return nil, err
	}
	if after != nil {
		query = query.Where("(submitted_at, user_id) > (?, ?)", after.SubmittedAt, after.DoctorID)
	}

	if params.Query == nil {
		return query, nil
	}
	if number := normalizeSyndicateNumber(*params.Query); syndicateNumberPattern.MatchString(number) {
		return query.Where("ltrim(syndicate_no, '0') LIKE ?", trimLeadingZeros(number)+"%"), nil
	}
	searchCondition, err := doctor.BuildSearchCondition(tx, *params.Query)
	return query.Where(searchCondition), err
}

func describeForStaff(tx *database.Tx, rows []doctor.Doctor) ([]api.StaffDoctor, error) {
	specialties, err := doctor.ListSpecialties(tx)
	if err != nil {
		return nil, err
	}
	holders, err := listNumberHolders(tx, rows)
	if err != nil {
		return nil, err
	}
	doctorIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		doctorIDs[index] = row.UserID
	}
	upcomingCounts, err := booking.CountUpcomingAppointmentsByDoctor(tx, doctorIDs)
	if err != nil {
		return nil, err
	}
	items := make([]api.StaffDoctor, len(rows))
	for index, row := range rows {
		specialtyIndex := slices.IndexFunc(specialties, func(specialty doctor.Specialty) bool { return specialty.ID == row.SpecialtyID })
		items[index] = api.StaffDoctor{
			Doctor:                   row.ToAPI(specialties[specialtyIndex]),
			Status:                   row.Status,
			LicenseImagePath:         row.LicenseImagePath,
			SubmittedAt:              row.SubmittedAt,
			RejectReason:             row.RejectReason,
			IsRevoked:                row.IsRevoked,
			DuplicateDoctors:         selectDuplicates(holders, row),
			UpcomingAppointmentCount: upcomingCounts[row.UserID],
		}
	}
	return items, nil
}

// numberHolder is a verified or pending doctor with their syndicate number, without leading zeros.
type numberHolder struct {
	doctor.Summary
	Number string
}

func listNumberHolders(tx *database.Tx, rows []doctor.Doctor) ([]numberHolder, error) {
	numbers := make([]string, len(rows))
	for index, row := range rows {
		numbers[index] = trimLeadingZeros(row.SyndicateNo)
	}
	var holders []numberHolder
	err := tx.Raw(`
		SELECT doctor_summaries.*, ltrim(syndicate_no, '0') AS number
		FROM doctors JOIN doctor_summaries ON doctor_user_id = user_id
		WHERE ltrim(syndicate_no, '0') IN ? AND status IN ('verified', 'pending_review')
		ORDER BY submitted_at, user_id`, numbers).Find(&holders).Error
	if err != nil {
		return nil, fmt.Errorf("list holders of syndicate numbers: %w", err)
	}
	return holders, nil
}

func selectDuplicates(holders []numberHolder, row doctor.Doctor) []api.DoctorSummary {
	duplicates := []api.DoctorSummary{}
	for _, holder := range holders {
		if holder.Number == trimLeadingZeros(row.SyndicateNo) && holder.DoctorUserID != row.UserID {
			duplicates = append(duplicates, holder.ToAPI())
		}
	}
	return duplicates
}

func trimLeadingZeros(number string) string {
	return strings.TrimLeft(number, "0")
}
