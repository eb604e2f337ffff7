package directory

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/database/databasetest"
	"tammeni.app/server/internal/doctor"
)

// openLargeDirectory returns a database with enough doctors that the planner prefers an index to a table scan.
func openLargeDirectory(t *testing.T) *database.Tx {
	t.Helper()
	tx := databasetest.Open(t, clock.System{}).Autocommit(t.Context())
	require.NoError(t, tx.Exec(`
		WITH accounts AS (
			INSERT INTO users (id, auth_provider, auth_id, locale, created_at)
			SELECT gen_random_uuid(), 'google', number, 'ar', now() FROM generate_series(1, 5000) AS number
			RETURNING id, auth_id)
		INSERT INTO doctors (user_id, full_name_ar, full_name_en, sex, specialty_id, syndicate_no, license_image_path,
			years_experience, fee_egp, bio_ar, bio_en, languages, status, submitted_at, search_text)
		SELECT id, 'منى حسن', 'Mona Hassan', 'female', 1, auth_id, 'license', 10, 450, repeat('ب', 200), '', '{ar}',
			'verified', now(), ' hassan mona حسن مني' FROM accounts`).Error)
	require.NoError(t, tx.Exec("ANALYZE doctors").Error)
	return tx
}

func explainFirstMatches(t *testing.T, tx *database.Tx, condition clause.Expr) string {
	t.Helper()
	filter := clause.Expr{SQL: verifiedCondition + " AND ?", Vars: []any{condition}}
	var planLines []string
	require.NoError(t, tx.Raw("EXPLAIN "+firstMatchesSQL, filter, maxSelectiveMatchCount+1).Find(&planLines).Error)
	return strings.Join(planLines, "\n")
}

func TestRareNameIsFoundByIndex(t *testing.T) {
	t.Parallel()
	tx := openLargeDirectory(t)
	condition, err := doctor.BuildSearchCondition(tx, "Zakaria")
	require.NoError(t, err)

	assert.Contains(t, explainFirstMatches(t, tx, condition), "doctors_verified_search_text_idx")
}

func TestRareFeeIsFoundByIndex(t *testing.T) {
	t.Parallel()
	tx := openLargeDirectory(t)
	condition := clause.Expr{SQL: "doctors.fee_egp <= ?", Vars: []any{100}}

	assert.Contains(t, explainFirstMatches(t, tx, condition), "doctors_verified_fee_idx")
}
