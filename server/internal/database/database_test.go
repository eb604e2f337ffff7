package database_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/database/databasetest"
)

var errRollback = errors.New("roll back")

type sampleJobArgs struct{ Name string }

func (sampleJobArgs) Kind() string { return "sample" }

func startJobs(t *testing.T, db *database.DB) {
	t.Helper()
	require.NoError(t, db.StartJobs(t.Context()))
	t.Cleanup(func() { require.NoError(t, db.StopJobs(context.WithoutCancel(t.Context()))) })
}

func TestInstantsAreScannedInCairoTime(t *testing.T) {
	t.Parallel()
	tx := databasetest.Open(t, clock.System{}).Autocommit(t.Context())

	var instant time.Time
	require.NoError(t, tx.Raw("SELECT timestamptz '2027-04-30 07:00Z'").Scan(&instant).Error)

	assert.Equal(t, "2027-04-30T10:00:00+03:00", instant.Format(time.RFC3339))
}

func TestAfterCommitActionSeesTheCommittedRows(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, clock.System{})
	var isVisible bool

	require.NoError(t, db.Transaction(t.Context(), func(tx *database.Tx) error {
		tx.AfterCommit(func() { db.Autocommit(t.Context()).Raw("SELECT to_regclass('sample') IS NOT NULL").Scan(&isVisible) })
		return tx.Exec("CREATE TABLE sample ()").Error
	}))

	assert.True(t, isVisible)
}

func TestAfterCommitActionDoesNotRunAfterARollback(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, clock.System{})

	err := db.Transaction(t.Context(), func(tx *database.Tx) error {
		tx.AfterCommit(func() { t.Error("the action ran") })
		return errRollback
	})

	assert.ErrorIs(t, err, errRollback)
}

func TestJobRunsAfterItsTransactionCommits(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, clock.System{})
	names := make(chan string, 1)
	database.RegisterWorker(db, func(_ context.Context, args sampleJobArgs) error {
		names <- args.Name
		return nil
	})
	startJobs(t, db)

	require.NoError(t, db.Transaction(t.Context(), func(tx *database.Tx) error { return tx.Enqueue(sampleJobArgs{Name: "first"}) }))

	assert.Equal(t, "first", <-names)
}

func TestRollbackDiscardsItsJob(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, clock.System{})
	database.RegisterWorker(db, func(context.Context, sampleJobArgs) error { return nil })

	require.ErrorIs(t, db.Transaction(t.Context(), func(tx *database.Tx) error {
		require.NoError(t, tx.Enqueue(sampleJobArgs{}))
		return errRollback
	}), errRollback)

	var jobCount int64
	require.NoError(t, db.Autocommit(t.Context()).Table("river_job").Count(&jobCount).Error)
	assert.Zero(t, jobCount)
}

func TestScheduledPeriodicJobRunsAtStart(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, clock.System{})
	runs := make(chan struct{}, 1)
	db.RegisterPeriodicJob("sample", time.Hour, func(context.Context) error {
		runs <- struct{}{}
		return nil
	})
	startJobs(t, db)

	db.SchedulePeriodicJobs()

	assert.Eventually(t, func() bool { return len(runs) == 1 }, time.Minute, 10*time.Millisecond)
}

func TestIsConstraintViolationMatchesByName(t *testing.T) {
	t.Parallel()
	tx := databasetest.Open(t, clock.System{}).Autocommit(t.Context())

	err := tx.Exec("INSERT INTO encryption_keys VALUES (1, '', now()), (1, '', now())").Error

	assert.True(t, database.IsConstraintViolation(err, "encryption_keys_pkey"))
	assert.False(t, database.IsConstraintViolation(err, "users_pkey"))
}

func TestClassify(t *testing.T) {
	t.Parallel()
	tx := databasetest.Open(t, clock.System{}).Autocommit(t.Context())

	for name, test := range map[string]struct {
		err          error
		expectedCode api.ErrorCode
	}{
		"NUL in text":       {tx.Exec("SELECT ?::text", "\x00").Error, api.ErrorCodeInvalidRequest},
		"closed connection": {tx.Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error, api.ErrorCodeServiceUnavailable},
		"timeout":           {context.DeadlineExceeded, api.ErrorCodeServiceUnavailable},
		"programming error": {errRollback, api.ErrorCodeInternalError},
	} {
		assert.Equal(t, test.expectedCode, database.Classify(test.err).Code, name)
	}
}
