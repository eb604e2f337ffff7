// Package servertest runs the real server in process, on its own database, and
// provides clients that check every response against the OpenAPI file.
package servertest

import (
	"bytes"
	"io"
	"log/slog"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tammeni.app/server/dev/identityfake"
	"tammeni.app/server/dev/pushfake"
	"tammeni.app/server/dev/sample"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/clock/clocktest"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/database/databasetest"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/server"
)

const (
	// WaitTimeout bounds every wait for a condition. It is generous because a passing test never reaches it.
	WaitTimeout  = 60 * time.Second
	pollInterval = 10 * time.Millisecond
)

// InitialTime is where each test's clock starts: a Sunday at 09:00 in Cairo.
var InitialTime = time.Date(2027, time.March, 7, 9, 0, 0, 0, clock.Cairo)

// Option changes the configuration of a test's server.
type Option func(serverConfig *config.Config)

// Server is one running node. Queued jobs run in the background; periodic jobs
// run only through RunPeriodicJobs.
type Server struct {
	*cluster
	URL      string
	Node     *server.Server
	Services *server.Services
	DB       *database.DB
	Keyring  *encryption.Keyring

	httpServer *httptest.Server
	stopOnce   sync.Once
}

// cluster is what the nodes of one test share.
type cluster struct {
	// Clock is frozen: it moves only when the test moves it.
	Clock         *clocktest.Clock
	Identity      *identityfake.Provider
	Push          *pushfake.Gateway
	Config        config.Config
	BlobDirectory string

	t    testing.TB
	logs logBuffer
}

// New starts a server on a new database and stops it when the test ends.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	shared := &cluster{Clock: clocktest.NewFrozen(InitialTime), Push: pushfake.New(), BlobDirectory: t.TempDir(), t: t}
	shared.Identity = identityfake.Start(shared.Clock)
	t.Cleanup(shared.Identity.Close)
	t.Cleanup(shared.printLogsOfFailure)

	environment := sample.NewEnvironment()
	environment["DATABASE_URL"] = databasetest.Create(t)
	environment["BLOB_URL"] = sample.BuildBlobURL(shared.BlobDirectory)
	var err error
	shared.Config, err = config.Load[config.Config](environment)
	require.NoError(t, err)
	shared.Config.Database.PoolSize = databasetest.PoolSize
	for _, option := range options {
		option(&shared.Config)
	}
	return shared.StartNode()
}

// StartNode starts another node on the same database, blob store and clock.
func (c *cluster) StartNode() *Server {
	c.t.Helper()
	node, err := server.Open(c.t.Context(), server.Options{
		Config:          c.Config,
		Clock:           c.Clock,
		Logger:          slog.New(slog.NewTextHandler(&c.logs, nil)),
		Providers:       c.Identity.NewProviders(),
		WrapPushGateway: c.Push.Wrap,
	})
	require.NoError(c.t, err)
	httpServer := httptest.NewServer(node)
	started := &Server{
		cluster: c, URL: httpServer.URL, Node: node, Services: node.Services,
		DB: node.Services.DB, Keyring: node.Services.Keyring, httpServer: httpServer,
	}
	c.t.Cleanup(started.Stop)
	return started
}

// Stop shuts the node down gracefully. It is idempotent.
func (s *Server) Stop() {
	s.stopOnce.Do(func() {
		s.httpServer.Close()
		require.NoError(s.t, s.Node.Close())
	})
}

// Autocommit returns a Tx for a test's own SQL.
func (s *Server) Autocommit() *database.Tx {
	return s.DB.Autocommit(s.t.Context())
}

// Transact runs work in a transaction and requires it to commit.
func (s *Server) Transact(work func(tx *database.Tx) error) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Transaction(s.t.Context(), work))
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.Autocommit().Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// WaitForBlockedStatements waits until expectedCount statements wait for a lock.
func (s *Server) WaitForBlockedStatements(expectedCount int64) {
	s.t.Helper()
	s.WaitUntil("the statements are blocked", func() bool {
		var rowCount int64
		query := s.Autocommit().Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'")
		require.NoError(s.t, query.Count(&rowCount).Error)
		return rowCount >= expectedCount
	})
}

// RunPeriodicJobs runs every periodic job once, at the clock's time.
func (s *Server) RunPeriodicJobs() {
	s.t.Helper()
	require.NoError(s.t, s.DB.RunPeriodicJobs(s.t.Context()))
}

// WaitForJobs waits until every queued job has succeeded. A failed job is retried at once, without its backoff.
func (s *Server) WaitForJobs() {
	s.t.Helper()
	s.WaitUntil("the job queue is empty", func() bool {
		tx := s.Autocommit()
		require.NoError(s.t, tx.Exec(`
			UPDATE river_job SET state = 'available', scheduled_at = now()
			WHERE state IN ('retryable', 'available') AND (state = 'retryable' OR scheduled_at > now())`).Error)
		var pendingCount int64
		require.NoError(s.t, tx.Table("river_job").Where("finalized_at IS NULL").Count(&pendingCount).Error)
		return pendingCount == 0
	})
}

// WaitUntil polls condition, and fails the test after WaitTimeout.
func (c *cluster) WaitUntil(description string, condition func() bool) {
	c.t.Helper()
	deadline := time.Now().Add(WaitTimeout)
	for !condition() {
		require.True(c.t, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

// GetLogs returns everything that the nodes have logged.
func (c *cluster) GetLogs() string {
	return c.logs.String()
}

func (c *cluster) printLogsOfFailure() {
	if !c.t.Failed() {
		return
	}
	for line := range strings.Lines(c.GetLogs()) {
		if !strings.Contains(line, "level=INFO") {
			_, _ = io.WriteString(c.t.Output(), line)
		}
	}
}

// logBuffer is a bytes.Buffer that is safe for concurrent use.
type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
