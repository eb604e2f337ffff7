package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivertype"
)

const (
	// River fetches at most this many jobs every 100 ms, so it also bounds the rate of pushes.
	maxConcurrentJobs = 100
	jobTimeout        = time.Minute
	// jobRescueDelay is when the job of a killed node is retried. River's default is an hour.
	jobRescueDelay = 2 * jobTimeout
)

// jobQueue is the River client with the workers and periodic jobs that features registered.
type jobQueue struct {
	client       *river.Client[*sql.Tx]
	listenerPool *pgxpool.Pool
	workers      *river.Workers
	periodicJobs []periodicJob
}

type periodicJob struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

type periodicJobArgs struct {
	Name string `json:"name"`
}

func (periodicJobArgs) Kind() string { return "periodic" }

func newJobQueue(db *DB) (*jobQueue, error) {
	listenerPool, err := newListenerPool(db)
	if err != nil {
		return nil, err
	}
	queue := &jobQueue{listenerPool: listenerPool, workers: river.NewWorkers()}
	queue.registerPeriodicWorker()

	queue.client, err = river.NewClient(riverdatabasesql.NewWithPgxListener(db.pool, listenerPool), &river.Config{
		ErrorHandler:         jobErrorLogger{logger: db.logger},
		JobTimeout:           jobTimeout,
		Logger:               db.logger,
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxConcurrentJobs}},
		RescueStuckJobsAfter: jobRescueDelay,
		Workers:              queue.workers,
	})
	if err != nil {
		listenerPool.Close()
		return nil, fmt.Errorf("create job client: %w", err)
	}
	return queue, nil
}

func newListenerPool(db *DB) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(db.connectionConfig.ConnString())
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	poolConfig.MaxConns = 1
	pool, err := pgxpool.NewWithConfig(context.Background(), poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create job listener pool: %w", err)
	}
	return pool, nil
}

func (q *jobQueue) registerPeriodicWorker() {
	river.AddWorker(q.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[periodicJobArgs]) error {
		for _, candidate := range q.periodicJobs {
			if candidate.name == job.Args.Name {
				return candidate.run(ctx)
			}
		}
		return fmt.Errorf("periodic job %q is not registered", job.Args.Name)
	}))
}

// RegisterWorker makes work the handler of jobs whose arguments have type T.
// A job is retried with backoff until work returns nil, so work must be
// idempotent. Call it before StartJobs.
func RegisterWorker[T river.JobArgs](db *DB, work func(ctx context.Context, args T) error) {
	river.AddWorker(db.jobs.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[T]) error {
		return work(ctx, job.Args)
	}))
}

// RegisterPeriodicJob makes one node call run at start and then at every
// interval. run must be idempotent. Call it before StartJobs.
func (db *DB) RegisterPeriodicJob(name string, interval time.Duration, run func(ctx context.Context) error) {
	db.jobs.periodicJobs = append(db.jobs.periodicJobs, periodicJob{name: name, interval: interval, run: run})
}

// SchedulePeriodicJobs puts the registered periodic jobs on their schedules.
// Without this call they run only through RunPeriodicJobs.
func (db *DB) SchedulePeriodicJobs() {
	for _, job := range db.jobs.periodicJobs {
		newArgs := func() (river.JobArgs, *river.InsertOpts) {
			// The next scheduled run is the retry.
			return periodicJobArgs{Name: job.name}, &river.InsertOpts{MaxAttempts: 1}
		}
		db.jobs.client.PeriodicJobs().Add(
			river.NewPeriodicJob(river.PeriodicInterval(job.interval), newArgs, &river.PeriodicJobOpts{RunOnStart: true}))
	}
}

// RunPeriodicJobs runs every periodic job once, in registration order.
func (db *DB) RunPeriodicJobs(ctx context.Context) error {
	var errs []error
	for _, job := range db.jobs.periodicJobs {
		if err := job.run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("run periodic job %q: %w", job.name, err))
		}
	}
	return errors.Join(errs...)
}

// StartJobs starts working the queue. Jobs run until StopJobs, also after ctx ends.
func (db *DB) StartJobs(ctx context.Context) error {
	if err := db.jobs.client.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start job client: %w", err)
	}
	return nil
}

// StopJobs stops fetching jobs and waits, until ctx ends, for the running ones.
func (db *DB) StopJobs(ctx context.Context) error {
	if err := db.jobs.client.Stop(ctx); err != nil {
		return fmt.Errorf("stop job client: %w", err)
	}
	return nil
}

// Enqueue inserts a job that becomes visible when tx commits. Job arguments are
// stored as plaintext, so they hold identifiers only.
func (tx *Tx) Enqueue(args river.JobArgs) error {
	var err error
	if transaction, ok := tx.Statement.ConnPool.(*sql.Tx); ok {
		_, err = tx.jobs.client.InsertTx(tx.Context(), transaction, args, nil)
	} else {
		_, err = tx.jobs.client.Insert(tx.Context(), args, nil)
	}
	if err != nil {
		return fmt.Errorf("enqueue %s job: %w", args.Kind(), err)
	}
	return nil
}

// jobErrorLogger logs failed attempts and leaves the retry policy to River.
type jobErrorLogger struct {
	logger *slog.Logger
}

func (l jobErrorLogger) HandleError(ctx context.Context, job *rivertype.JobRow, err error) *river.ErrorHandlerResult {
	l.logger.WarnContext(ctx, "job failed", "kind", job.Kind, "args", string(job.EncodedArgs), "attempt", job.Attempt, "error", err)
	return nil
}

func (l jobErrorLogger) HandlePanic(ctx context.Context, job *rivertype.JobRow, panicValue any, stack string) *river.ErrorHandlerResult {
	l.logger.ErrorContext(ctx, "job panicked", "kind", job.Kind, "attempt", job.Attempt, "panic", panicValue, "stack", stack)
	return nil
}
