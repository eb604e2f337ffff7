package realtime_test

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/realtime"
	"tammeni.app/server/internal/servertest"
)

func TestEventReachesEachSocketOfTheUserOnce(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)
	sockets := []*servertest.Socket{user.ConnectSocket(), user.WithNode(s.StartNode()).ConnectSocket()}

	s.Services.Hub.Publish(realtime.ToUsers(user.UserID, user.UserID), sampleEvent, 1)
	s.Services.Hub.Publish(realtime.ToUsers(user.UserID), sampleEvent, 2)

	for _, socket := range sockets {
		assert.Equal(t, 1, servertest.WaitForEvent[int](socket, sampleEvent))
		assert.Equal(t, 2, servertest.WaitForEvent[int](socket, sampleEvent))
		assert.Empty(t, socket.ListPendingEvents(sampleEvent))
	}
}

func TestEventDoesNotReachOtherTargets(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	socket := s.NewUser(auth.RoleNone).ConnectSocket()

	for _, target := range []realtime.Target{
		realtime.ToUsers(), realtime.ToUsers(database.NewID()), realtime.ToSessions(database.NewID()),
		realtime.ToSocket("other"), realtime.ToStaff(),
	} {
		s.Services.Hub.Publish(target, sampleEvent, samplePayload)
	}

	assert.Empty(t, socket.ListPendingEvents(sampleEvent))
}

func TestEventReachesStaff(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	socket := s.NewStaff().ConnectSocket()

	s.Services.Hub.Publish(realtime.ToStaff(), sampleEvent, samplePayload)

	assert.Len(t, socket.ListPendingEvents(sampleEvent), 1)
}

func TestRolledBackTransactionPublishesNothing(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)
	socket := user.ConnectSocket()

	require.Error(t, s.DB.Transaction(t.Context(), func(tx *database.Tx) error {
		s.Services.Hub.PublishAfterCommit(tx, realtime.ToUsers(user.UserID), sampleEvent, samplePayload)
		return errors.New("roll back")
	}))

	assert.Empty(t, socket.ListPendingEvents(sampleEvent))
}

func TestBurstCrossesNodesInOrder(t *testing.T) {
	t.Parallel()
	const eventCount = 3000
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)
	socket := user.WithNode(s.StartNode()).ConnectSocket()

	for index := range eventCount {
		s.Services.Hub.Publish(realtime.ToUsers(user.UserID), sampleEvent, index)
	}

	for index := range eventCount {
		require.Equal(t, index, servertest.WaitForEvent[int](socket, sampleEvent))
	}
}

func TestEventLargerThanANotificationCrossesNodes(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)
	socket := user.WithNode(s.StartNode()).ConnectSocket()
	payload := strings.Repeat("ع", 20_000)

	s.Services.Hub.Publish(realtime.ToUsers(user.UserID), sampleEvent, payload)

	assert.Equal(t, payload, servertest.WaitForEvent[string](socket, sampleEvent))
}

func TestStoppingNodeSendsItsQueuedEvents(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)
	socket := user.ConnectSocket()
	stoppingNode := s.StartNode()

	stoppingNode.Services.Hub.Publish(realtime.ToUsers(user.UserID), sampleEvent, 1)
	stoppingNode.Stop()

	assert.Equal(t, 1, servertest.WaitForEvent[int](socket, sampleEvent))
}

// terminateConnections ends the test database's connections with the given application name.
func terminateConnections(t *testing.T, s *servertest.Server, applicationName string) {
	t.Helper()
	result := s.Autocommit().Exec(
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = ?", applicationName)
	require.NoError(t, result.Error)
	require.Positive(t, result.RowsAffected)
}

func TestNodeDropsItsSocketsAfterItsListenerReconnects(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	socket := s.NewUser(auth.RoleNone).ConnectSocket()

	terminateConnections(t, s, "tammeni_relay_listener")

	assert.False(t, socket.WaitForDisconnect())
}

func TestEventIsResentAfterTheSendConnectionFails(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)
	socket := user.WithNode(s.StartNode()).ConnectSocket()
	s.Services.Hub.Publish(realtime.ToUsers(user.UserID), "sample:first", 1)
	servertest.WaitForEvent[int](socket, "sample:first")
	terminateConnections(t, s, "tammeni_relay_sender")

	s.Services.Hub.Publish(realtime.ToUsers(user.UserID), sampleEvent, 2)

	assert.Equal(t, 2, servertest.WaitForEvent[int](socket, sampleEvent))
}
