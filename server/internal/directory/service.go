// Package directory lets patients find verified doctors.
package directory

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/slot"
)

// Service reads the doctors and their free slots. It writes nothing.
type Service struct {
	db *database.DB
}

// NewService returns a Service on db.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// ListSpecialties returns every specialty in display order.
func (s *Service) ListSpecialties(ctx context.Context) (api.SpecialtyList, error) {
	specialties, err := doctor.ListSpecialties(s.db.Autocommit(ctx))
	if err != nil {
		return api.SpecialtyList{}, err
	}
	items := make([]api.Specialty, len(specialties))
	for index, specialty := range specialties {
		items[index] = specialty.ToAPI()
	}
	return api.SpecialtyList{Items: items}, nil
}

// GetDoctor returns the doctor's public profile, or not_found unless the doctor is verified.
func (s *Service) GetDoctor(ctx context.Context, doctorID uuid.UUID) (api.Doctor, error) {
	tx := s.db.Autocommit(ctx)
	row, err := doctor.Get(tx, doctorID)
	if err != nil {
		return api.Doctor{}, err
	}
	if !row.IsVerified() {
		return api.Doctor{}, apperror.NotFound("doctor")
	}
	specialty, err := doctor.GetSpecialty(tx, row.SpecialtyID)
	if err != nil {
		return api.Doctor{}, err
	}
	return row.ToAPI(specialty), nil
}

// ListDoctors returns a page of the verified doctors that match params, by next
// free slot and then by id. Doctors without a free slot come last.
func (s *Service) ListDoctors(ctx context.Context, params api.ListDoctorsParams) (api.DoctorList, error) {
	limit := database.GetPageSize(params.Limit)
	tx := s.db.Autocommit(ctx)
	query, err := newListQuery(tx, params)
	if err != nil {
		return api.DoctorList{}, err
	}
	rows, err := query.listRows(tx, limit+1)
	if err != nil {
		return api.DoctorList{}, err
	}
	page, nextCursor := database.Paginate(rows, limit, (*listRow).getSortKey)
	items := make([]api.DoctorListItem, len(page))
	for index, row := range page {
		items[index] = row.toAPI()
	}
	return api.DoctorList{Items: items, NextCursor: nextCursor}, nil
}

func (r *listRow) toAPI() api.DoctorListItem {
	item := r.DoctorListItem
	item.IsVerified, item.NextSlots = true, r.listFirstDaySlots()
	return item
}

// listFirstDaySlots returns the next free slots that share the date of the first.
func (r *listRow) listFirstDaySlots() []api.Slot {
	slots := make([]api.Slot, 0, len(r.nextStartMinutes))
	for _, minute := range r.nextStartMinutes {
		start := slot.FromUnixMinute(minute)
		if len(slots) > 0 && slot.GetDate(start) != slot.GetDate(slots[0].StartsAt) {
			break
		}
		slots = append(slots, api.Slot{StartsAt: start, EndsAt: start.Add(time.Duration(r.SlotMinutes) * time.Minute)})
	}
	return slots
}
