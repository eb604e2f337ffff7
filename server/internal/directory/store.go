package directory

import (
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm/clause"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/slot"
)

// noSlotMinute is the sort key of a doctor without a free slot.
const noSlotMinute = math.MaxInt32

// A statement selects these and then the next starts, which is the order of listRow.listScanTargets.
const (
	doctorColumns    = "user_id, full_name_ar, full_name_en, sex, years_experience, fee_egp, photo_path, slot_minutes"
	specialtyColumns = "specialties.id, slug, name_ar, name_en"
)

// withSlotsSQL lists doctors who have a free slot. The indexed next_start_minute
// is advanced by a periodic job, so it can lag behind the cutoff. The first branch
// takes the current rows in index order; the second recomputes and sorts the stale ones.
// Both read doctors only until the page is full.
//
// Planning takes longer than running it, so it is written for PostgreSQL to cache
// one good plan. The row count is a literal. The first branch has a single bound
// (estimated as many rows) and the second has two (estimated as few). The bounds
// are subqueries: a planner that saw their values would prefer a new plan for each request.
const withSlotsSQL = `
SELECT ` + doctorColumns + `, ` + specialtyColumns + `,
       start_minutes[width_bucket(next_start_minute, start_minutes) : width_bucket(next_start_minute, start_minutes) + 2]
FROM (
    (SELECT ` + doctorColumns + `, doctors.specialty_id, start_minutes, next_start_minute
     FROM doctor_free_slots JOIN doctors ON user_id = doctor_id
     WHERE (next_start_minute, doctor_id) > ((SELECT CAST(@after_minute AS integer)), @after_id)
       AND @specialty_filter AND @filter
     ORDER BY next_start_minute, doctor_id LIMIT %[1]d)
    UNION ALL
    (SELECT ` + doctorColumns + `, doctors.specialty_id, start_minutes, current_minute
     FROM (SELECT doctor_id, start_minutes, start_minutes[width_bucket(@cutoff - 1, start_minutes) + 1] AS current_minute
           FROM doctor_free_slots WHERE next_start_minute BETWEEN 0 AND (SELECT @cutoff - 1) AND @specialty_filter
           ORDER BY current_minute, doctor_id) AS stale
     JOIN doctors ON user_id = doctor_id
     WHERE (current_minute, doctor_id) > (@after_minute, @after_id) AND @filter
     ORDER BY current_minute, doctor_id LIMIT %[1]d)
    ORDER BY next_start_minute, user_id LIMIT %[1]d
) AS page
JOIN specialties ON specialties.id = specialty_id
ORDER BY next_start_minute, user_id`

// withoutSlotsSQL lists the remaining doctors, including those who never saved availability.
const withoutSlotsSQL = `
SELECT ` + doctorColumns + `, ` + specialtyColumns + `, NULL::integer[]
FROM doctors
JOIN specialties ON specialties.id = doctors.specialty_id
LEFT JOIN doctor_free_slots ON doctor_id = user_id
WHERE (next_start_minute IS NULL
       OR (next_start_minute < @cutoff AND start_minutes[cardinality(start_minutes)] < @cutoff))
  AND user_id > @after_id AND @specialty_filter AND @filter
ORDER BY user_id LIMIT @row_count`

type listRow struct {
	api.DoctorListItem
	// nextStartMinutes holds up to three free starts, in Unix minutes.
	nextStartMinutes pq.Int32Array
}

func (r *listRow) listScanTargets() []any {
	return []any{
		&r.ID, &r.FullNameAr, &r.FullNameEn, &r.Sex, &r.YearsExperience, &r.FeeEgp, &r.PhotoPath, &r.SlotMinutes,
		&r.Specialty.ID, &r.Specialty.Slug, &r.Specialty.NameAr, &r.Specialty.NameEn,
		&r.nextStartMinutes,
	}
}

type sortKey struct {
	NextStartMinute int32     `json:"next_start_minute"`
	DoctorID        uuid.UUID `json:"doctor_id"`
}

func (r *listRow) getSortKey() sortKey {
	if len(r.nextStartMinutes) == 0 {
		return sortKey{NextStartMinute: noSlotMinute, DoctorID: r.ID}
	}
	return sortKey{NextStartMinute: r.nextStartMinutes[0], DoctorID: r.ID}
}

// listQuery selects the doctors that match filter and specialtyID, sort after the key
// after, and whose next start lies in [cutoffMinute, endMinute). An endMinute of
// noSlotMinute also selects the doctors without a free slot.
type listQuery struct {
	filter       clause.Expr
	specialtyID  *int
	after        sortKey
	cutoffMinute int32
	endMinute    int32
}

func newListQuery(tx *database.Tx, params api.ListDoctorsParams) (listQuery, error) {
	after, err := database.DecodeCursor[sortKey](params.Cursor)
	if err != nil {
		return listQuery{}, err
	}
	filter, err := buildFilter(tx, params)
	if err != nil {
		return listQuery{}, err
	}
	query := listQuery{filter: filter, specialtyID: params.SpecialtyID, cutoffMinute: slot.GetCutoffMinute(tx.Now), endMinute: noSlotMinute}
	if after != nil {
		query.after = *after
	}
	if params.AvailableToday != nil && *params.AvailableToday {
		query.endMinute = slot.ToUnixMinute((slot.GetDate(tx.Now) + 1).GetStart())
	}
	return query, nil
}

// buildSpecialtyFilter tests the specialty on table, whose index the statement reads.
func (q listQuery) buildSpecialtyFilter(table string) clause.Expr {
	if q.specialtyID == nil {
		return clause.Expr{SQL: "true"}
	}
	return clause.Expr{SQL: table + ".specialty_id = ?", Vars: []any{*q.specialtyID}}
}

// listRows returns the first rowCount rows of the query.
func (q listQuery) listRows(tx *database.Tx, rowCount int) ([]*listRow, error) {
	rows, err := q.listRowsWithSlots(tx, rowCount)
	if err != nil || len(rows) == rowCount || q.endMinute != noSlotMinute {
		return rows, err
	}
	remainingRows, err := q.listRowsWithoutSlots(tx, rowCount-len(rows))
	return append(rows, remainingRows...), err
}

func (q listQuery) listRowsWithSlots(tx *database.Tx, rowCount int) ([]*listRow, error) {
	after := q.after
	if after.NextStartMinute < q.cutoffMinute {
		after = sortKey{NextStartMinute: q.cutoffMinute}
	}
	rows, err := database.CollectRows(tx.Raw(fmt.Sprintf(withSlotsSQL, rowCount), map[string]any{
		"filter":           q.filter,
		"specialty_filter": q.buildSpecialtyFilter("doctor_free_slots"),
		"cutoff":           q.cutoffMinute,
		"after_minute":     after.NextStartMinute,
		"after_id":         after.DoctorID,
	}), (*listRow).listScanTargets)
	if err != nil {
		return nil, fmt.Errorf("list doctors with free slots: %w", err)
	}
	return slices.DeleteFunc(rows, func(row *listRow) bool { return row.nextStartMinutes[0] >= q.endMinute }), nil
}

func (q listQuery) listRowsWithoutSlots(tx *database.Tx, rowCount int) ([]*listRow, error) {
	afterID := uuid.Nil
	if q.after.NextStartMinute == noSlotMinute {
		afterID = q.after.DoctorID
	}
	rows, err := database.CollectRows(tx.Raw(withoutSlotsSQL, map[string]any{
		"filter":           q.filter,
		"specialty_filter": q.buildSpecialtyFilter("doctors"),
		"cutoff":           q.cutoffMinute,
		"after_id":         afterID,
		"row_count":        rowCount,
	}), (*listRow).listScanTargets)
	if err != nil {
		return nil, fmt.Errorf("list doctors without free slots: %w", err)
	}
	return rows, nil
}
