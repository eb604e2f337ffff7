package directory_test

import (
	"bytes"
	"cmp"
	"math"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/servertest"
	"tammeni.app/server/internal/slot"
)

const doctorCount = 5000

// insertDoctorsSQL gives each doctor 0 to 6 free starts, scattered over 14 hours.
const insertDoctorsSQL = `
WITH numbered AS (
    SELECT gen_random_uuid() AS id, number,
           ARRAY(SELECT DISTINCT @first_minute + 5 * ((number * 7919 + position * position * 31) % 168)
                 FROM generate_series(1, number % 7) AS position ORDER BY 1) AS starts
    FROM generate_series(1, @doctor_count) AS number
), new_users AS (
    INSERT INTO users (id, auth_provider, auth_id, role, locale, created_at)
    SELECT id, 'google', id, 'doctor', 'ar', @now FROM numbered
), new_doctors AS (
    INSERT INTO doctors (user_id, full_name_ar, full_name_en, sex, specialty_id, syndicate_no, license_image_path,
                         years_experience, fee_egp, bio_ar, bio_en, languages, status, submitted_at, search_text)
    SELECT id, 'طبيب', 'Doctor', 'male', number % 20 + 1, number, '', 5, 300, '', '', '{ar}', 'verified', @now, '' FROM numbered
)
INSERT INTO doctor_free_slots (doctor_id, specialty_id, first_date, start_minutes, next_start_minute)
SELECT id, number % 20 + 1, @today, starts, starts[1] FROM numbered`

type freeSlotsRow struct {
	DoctorID     uuid.UUID
	StartMinutes pq.Int32Array `gorm:"type:integer[]"`
}

func insertDoctors(t testing.TB, s *servertest.Server) []freeSlotsRow {
	t.Helper()
	tx := s.Autocommit()
	require.NoError(t, tx.Exec(insertDoctorsSQL, map[string]any{
		"doctor_count": doctorCount,
		"first_minute": slot.GetCutoffMinute(tx.Now),
		"now":          tx.Now,
		"today":        slot.GetDate(tx.Now).ToTime(),
	}).Error)
	require.NoError(t, tx.Exec("ANALYZE").Error)
	var rows []freeSlotsRow
	require.NoError(t, tx.Table("doctor_free_slots").Find(&rows).Error)
	return rows
}

// sortByNextStart is the reference order, computed without the indexed column.
func sortByNextStart(rows []freeSlotsRow, now time.Time) []uuid.UUID {
	getNextStart := func(row freeSlotsRow) int32 {
		index, _ := slices.BinarySearch(row.StartMinutes, slot.GetCutoffMinute(now))
		if index == len(row.StartMinutes) {
			return math.MaxInt32
		}
		return row.StartMinutes[index]
	}
	slices.SortFunc(rows, func(a, b freeSlotsRow) int {
		return cmp.Or(cmp.Compare(getNextStart(a), getNextStart(b)), bytes.Compare(a.DoctorID[:], b.DoctorID[:]))
	})
	return listRowIDs(rows)
}

func listRowIDs(rows []freeSlotsRow) []uuid.UUID {
	ids := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index] = row.DoctorID
	}
	return ids
}

func TestListOf5000DoctorsStaysSortedAsTheClockMoves(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	rows, patient := insertDoctors(t, s), s.NewPatient()
	requireSorted := func(stage string) {
		isSorted := slices.Equal(sortByNextStart(rows, s.Clock.Now()), listDoctorIDs(patient, "limit=100"))
		require.True(t, isSorted, "the order differs from the reference %s", stage)
	}

	requireSorted("at the start")
	s.Clock.Advance(6*time.Hour + 30*time.Second)
	requireSorted("while the index lags the clock")
	s.RunPeriodicJobs()
	requireSorted("after the index advanced")
}

func TestFilteredListStaysSortedWhateverTheNumberOfMatches(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	rows, patient := insertDoctors(t, s), s.NewPatient()
	s.Clock.Advance(6 * time.Hour)
	// Row N gets a fee of N, so max_fee_egp is also the number of matches.
	require.NoError(t, s.Autocommit().Exec(`
		UPDATE doctors SET fee_egp = position
		FROM unnest(?::uuid[]) WITH ORDINALITY AS ordered (id, position) WHERE user_id = id`, pq.Array(listRowIDs(rows))).Error)

	for _, matchCount := range []int{99, 100, 101, 1000} {
		expectedIDs := sortByNextStart(slices.Clone(rows[:matchCount]), s.Clock.Now())
		require.Equal(t, expectedIDs, listDoctorIDs(patient, "limit=30&max_fee_egp="+strconv.Itoa(matchCount)))
	}
}
