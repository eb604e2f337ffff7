package server_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/database/databasetest"
	"tammeni.app/server/internal/servertest"
)

// disconnectDatabase ends and refuses the connections to the test's database, until reconnect is called.
func disconnectDatabase(t *testing.T, s *servertest.Server) (reconnect func()) {
	t.Helper()
	name := databasetest.GetName(t, s.Config.Database.URL)
	allowConnections := func(isAllowed bool) {
		databasetest.ExecOnServer(t, fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", name, isAllowed))
	}
	allowConnections(false)
	s.WaitUntil("the pool has no working connection", func() bool {
		databasetest.ExecOnServer(t, "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity WHERE datname = $1", name)
		return s.DB.Ping(t.Context()) != nil && s.DB.Pool().Stats().OpenConnections == 0
	})

	reconnect = func() { allowConnections(true) }
	t.Cleanup(reconnect)
	return reconnect
}

func TestNodeIsAliveButNotReadyWithoutItsDatabase(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.Anonymous().Get("/readyz").RequireStatus(http.StatusOK)

	disconnectDatabase(t, s)

	s.Anonymous().Get("/healthz").RequireStatus(http.StatusOK)
	s.Anonymous().Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestDatabaseOutageDoesNotSignUsersOut(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)

	disconnectDatabase(t, s)

	user.Get("/me").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	_, refusal := user.TryConnectSocket()
	require.NotNil(t, refusal)
	assert.Equal(t, api.ErrorCodeServiceUnavailable, refusal.Code)
}

func TestNodeRecoversAfterADatabaseOutage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)
	reconnect := disconnectDatabase(t, s)

	reconnect()

	s.WaitUntil("a request succeeds", func() bool { return user.Get("/me").Status == http.StatusOK })
}
