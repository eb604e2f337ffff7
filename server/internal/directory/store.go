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
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/slot"
)

// noSlotMinute is the sort key of a doctor without a free slot.
const noSlotMinute = math.MaxInt32

// withSlotsSQL lists doctors who have a free slot. The indexed next_start_minute
// is advanced by a periodic job, so it can lag behind the cutoff. The first branch
// takes the current rows in index order; the second recomputes the few stale ones.
//
// Planning takes longer than running it, so it is written for PostgreSQL to cache
// one good plan: the row count is a literal, the first branch has a single bound
// (estimated as many rows), and the second has two (estimated as few).
const withSlotsSQL = `
SELECT doctor_summaries.*, page.slot_minutes,
       page.start_minutes[first_index : first_index + 2] AS next_start_minutes
FROM (
    (SELECT doctor_id, slot_minutes, start_minutes, next_start_minute
     FROM doctor_free_slots JOIN doctors ON doctors.user_id = doctor_id
     WHERE (next_start_minute, doctor_id) > (@after_minute, @after_id) AND @filter
     ORDER BY next_start_minute, doctor_id LIMIT %[1]d)
    UNION ALL
    (SELECT doctor_id, slot_minutes, start_minutes, current_minute
     FROM doctor_free_slots JOIN doctors ON doctors.user_id = doctor_id,
          LATERAL (SELECT start_minutes[width_bucket(@cutoff - 1, start_minutes) + 1] AS current_minute) AS recomputed
     WHERE next_start_minute BETWEEN 0 AND @cutoff - 1
       AND (current_minute, doctor_id) > (@after_minute, @after_id) AND @filter
     ORDER BY current_minute, doctor_id LIMIT %[1]d)
    ORDER BY next_start_minute, doctor_id LIMIT %[1]d
) AS page
JOIN doctor_summaries ON doctor_user_id = page.doctor_id,
LATERAL width_bucket(page.next_start_minute, page.start_minutes) AS first_index
ORDER BY page.next_start_minute, page.doctor_id`

// withoutSlotsSQL lists the remaining doctors, including those who never saved availability.
const withoutSlotsSQL = `
SELECT doctor_summaries.*, doctors.slot_minutes
FROM doctors
JOIN doctor_summaries ON doctor_user_id = doctors.user_id
LEFT JOIN doctor_free_slots ON doctor_id = doctors.user_id
WHERE (next_start_minute IS NULL
       OR (next_start_minute < @cutoff AND start_minutes[cardinality(start_minutes)] < @cutoff))
  AND doctors.user_id > @after_id AND @filter
ORDER BY doctors.user_id LIMIT @row_count`

type listRow struct {
	doctor.Summary
	SlotMinutes int
	// NextStartMinutes holds up to three free starts, in Unix minutes.
	NextStartMinutes pq.Int32Array `gorm:"type:integer[]"`
}

type sortKey struct {
	NextStartMinute int32     `json:"next_start_minute"`
	DoctorID        uuid.UUID `json:"doctor_id"`
}

func (r listRow) getSortKey() sortKey {
	if len(r.NextStartMinutes) == 0 {
		return sortKey{NextStartMinute: noSlotMinute, DoctorID: r.DoctorUserID}
	}
	return sortKey{NextStartMinute: r.NextStartMinutes[0], DoctorID: r.DoctorUserID}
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

func buildFilter(tx *database.Tx, params api.ListDoctorsParams) (clause.Expr, error) {
	filter := clause.Expr{SQL: "doctors.status = 'verified'"}
	addCondition := func(sql string, value any) {
		filter.SQL += " AND " + sql
		filter.Vars = append(filter.Vars, value)
	}
	if params.Sex != nil {
		addCondition("doctors.sex = ?", *params.Sex)
	}
	if params.MaxFeeEgp != nil {
		addCondition("doctors.fee_egp <= ?", *params.MaxFeeEgp)
	}
	if params.Language != nil {
		addCondition("? = ANY(doctors.languages)", *params.Language)
	}
	if params.Query != nil {
		searchCondition, err := doctor.BuildSearchCondition(tx, *params.Query)
		if err != nil {
			return clause.Expr{}, err
		}
		addCondition("?", searchCondition)
	}
	return filter, nil
}

// addSpecialtyCondition returns the filter with the specialty tested on table, whose index the statement reads.
func (q listQuery) addSpecialtyCondition(table string) clause.Expr {
	if q.specialtyID == nil {
		return q.filter
	}
	return clause.Expr{SQL: "? AND " + table + ".specialty_id = ?", Vars: []any{q.filter, *q.specialtyID}}
}

// listRows returns the first rowCount rows of the query.
func (q listQuery) listRows(tx *database.Tx, rowCount int) ([]listRow, error) {
	rows, err := q.listRowsWithSlots(tx, rowCount)
	if err != nil || len(rows) == rowCount || q.endMinute != noSlotMinute {
		return rows, err
	}
	remainingRows, err := q.listRowsWithoutSlots(tx, rowCount-len(rows))
	return append(rows, remainingRows...), err
}

func (q listQuery) listRowsWithSlots(tx *database.Tx, rowCount int) ([]listRow, error) {
	after := q.after
	if after.NextStartMinute < q.cutoffMinute {
		after = sortKey{NextStartMinute: q.cutoffMinute}
	}
	rows := make([]listRow, 0, rowCount)
	err := tx.Raw(fmt.Sprintf(withSlotsSQL, rowCount), map[string]any{
		"filter":       q.addSpecialtyCondition("doctor_free_slots"),
		"cutoff":       q.cutoffMinute,
		"after_minute": after.NextStartMinute,
		"after_id":     after.DoctorID,
	}).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list doctors with free slots: %w", err)
	}
	return slices.DeleteFunc(rows, func(row listRow) bool { return row.NextStartMinutes[0] >= q.endMinute }), nil
}

func (q listQuery) listRowsWithoutSlots(tx *database.Tx, rowCount int) ([]listRow, error) {
	afterID := uuid.Nil
	if q.after.NextStartMinute == noSlotMinute {
		afterID = q.after.DoctorID
	}
	var rows []listRow
	err := tx.Raw(withoutSlotsSQL, map[string]any{
		"filter":    q.addSpecialtyCondition("doctors"),
		"cutoff":    q.cutoffMinute,
		"after_id":  afterID,
		"row_count": rowCount,
	}).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list doctors without free slots: %w", err)
	}
	return rows, nil
}
