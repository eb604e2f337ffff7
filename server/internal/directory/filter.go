package directory

import (
	"fmt"

	"github.com/lib/pq"
	"gorm.io/gorm/clause"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
)

// maxSelectiveMatchCount is about where sorting the matches costs as much as testing doctors in slot order.
const maxSelectiveMatchCount = 100

const verifiedCondition = "doctors.status = 'verified'"

// firstMatchesSQL reads only up to its limit. MATERIALIZED hides that limit from the
// planner, which would otherwise prefer a table scan that it expects to end early to an index.
const firstMatchesSQL = `
WITH matches AS MATERIALIZED (SELECT user_id FROM doctors WHERE ?)
SELECT ARRAY(SELECT user_id FROM matches LIMIT ?)`

// buildFilter returns the condition on doctors for every parameter but the specialty and the date.
func buildFilter(tx *database.Tx, params api.ListDoctorsParams) (clause.Expr, error) {
	filter := clause.Expr{SQL: verifiedCondition}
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
	if len(filter.Vars) == 0 {
		return filter, nil
	}
	return resolveSelectiveFilter(tx, filter)
}

// resolveSelectiveFilter replaces a filter that few doctors match with their ids. The list tests
// doctors in slot order until its page is full, which for such a filter would read all of them.
func resolveSelectiveFilter(tx *database.Tx, filter clause.Expr) (clause.Expr, error) {
	var matchIDs pq.StringArray
	err := tx.Raw(firstMatchesSQL, filter, maxSelectiveMatchCount+1).Row().Scan(&matchIDs)
	switch {
	case err != nil:
		return clause.Expr{}, fmt.Errorf("list the doctors that match a filter: %w", err)
	case len(matchIDs) == 0:
		return clause.Expr{SQL: "false"}, nil
	case len(matchIDs) <= maxSelectiveMatchCount:
		// A match can be revoked or deleted before the page is read.
		return clause.Expr{SQL: verifiedCondition + " AND doctors.user_id = ANY(?)", Vars: []any{matchIDs}}, nil
	default:
		return filter, nil
	}
}
