package audit_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/audit"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/servertest"
)

const actionRead audit.Action = "record.read"

func TestGetLatestTimesReturnsEachActorsLastAction(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	entry := audit.Entry{ActorID: s.NewStaff().UserID, Action: actionRead, SubjectID: database.NewID()}
	require.NoError(t, audit.Record(s.Autocommit(), entry))
	s.Clock.Advance(time.Hour)
	require.NoError(t, audit.Record(s.Autocommit(), entry))

	latestTimes, err := audit.GetLatestTimes(s.Autocommit(), actionRead, entry.SubjectID)

	require.NoError(t, err)
	assert.Equal(t, map[uuid.UUID]time.Time{entry.ActorID: s.Clock.Now()}, latestTimes)
}

func TestDatabaseRefusesToChangeTheLog(t *testing.T) {
	t.Parallel()
	tx := servertest.New(t).Autocommit()
	require.NoError(t, audit.Record(tx, audit.Entry{Action: actionRead, SubjectID: database.NewID()}))

	for _, statement := range []string{"UPDATE audit_entries SET action = 'other'", "DELETE FROM audit_entries", "TRUNCATE audit_entries"} {
		assert.ErrorContains(t, tx.Exec(statement).Error, "append-only", statement)
	}
}
