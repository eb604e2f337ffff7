package realtime_test

import (
	"context"
	"fmt"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/realtime"
	"tammeni.app/server/internal/servertest"
)

const sampleEvent = "sample:event"

// samplePayload has the schema Health: one required string.
var samplePayload = api.Health{Status: "ok"}

// handleSampleEvent registers a handler that calls observe and then acknowledges with its payload.
func handleSampleEvent(s *servertest.Server, observe func(client realtime.Client, payload api.Health)) {
	realtime.Handle(s.Services.Hub, sampleEvent, "Health",
		func(_ context.Context, client realtime.Client, payload api.Health) (api.Health, error) {
			observe(client, payload)
			return payload, nil
		})
}

func connectToEchoHandler(t *testing.T, options ...servertest.Option) *servertest.Socket {
	t.Helper()
	s := servertest.New(t, options...)
	handleSampleEvent(s, func(realtime.Client, api.Health) {})
	return s.NewUser(auth.RoleNone).ConnectSocket()
}

func TestSocketWithoutASessionIsRefused(t *testing.T) {
	t.Parallel()

	_, refusal := servertest.New(t).Anonymous().TryConnectSocket()

	require.NotNil(t, refusal)
	assert.Equal(t, api.ErrorCodeUnauthenticated, refusal.Code)
}

func TestSocketFromAnyOriginIsAccepted(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RoleNone)

	_, refusal := user.WithHeader("Origin", "https://api.tammeni.example").TryConnectSocket()

	assert.Nil(t, refusal)
}

func TestPayloadCanHoldALargeInteger(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	realtime.Handle(s.Services.Hub, sampleEvent, "MessageReadRequest",
		func(_ context.Context, _ realtime.Client, payload api.MessageReadRequest) (api.MessageReadRequest, error) {
			return payload, nil
		})
	expected := api.MessageReadRequest{SequenceNumber: 1_000_000}

	acknowledgement := s.NewUser(auth.RoleNone).ConnectSocket().Emit(sampleEvent, expected)

	assert.Equal(t, expected, servertest.DecodeAcknowledgement[api.MessageReadRequest](acknowledgement))
}

func TestAcknowledgementIsTheHandlersResult(t *testing.T) {
	t.Parallel()

	acknowledgement := connectToEchoHandler(t).Emit(sampleEvent, samplePayload)

	assert.Equal(t, samplePayload, servertest.DecodeAcknowledgement[api.Health](acknowledgement))
}

func TestPayloadIsValidatedAgainstTheSchema(t *testing.T) {
	t.Parallel()
	socket := connectToEchoHandler(t)

	for _, payload := range []any{nil, "text", []int{1}, map[string]any{}, map[string]any{"status": 1}} {
		socket.Emit(sampleEvent, payload).RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestEventWithoutNameOrPayloadLeavesTheSocketOpen(t *testing.T) {
	t.Parallel()
	socket := connectToEchoHandler(t)

	require.NoError(t, socket.SendFrame(`42[1]`))
	require.NoError(t, socket.SendFrame(`42["sample:event"]`))

	socket.Emit(sampleEvent, samplePayload).RequireSuccess()
}

func TestPanickingHandlerIsAcknowledged(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	handleSampleEvent(s, func(realtime.Client, api.Health) { panic("sample") })

	s.NewUser(auth.RoleNone).ConnectSocket().Emit(sampleEvent, samplePayload).RequireError(api.ErrorCodeInternalError)
}

func TestEventsOfOneSocketAreHandledInOrder(t *testing.T) {
	t.Parallel()
	const eventCount = 200
	s := servertest.New(t)
	statuses := make(chan string, eventCount)
	handleSampleEvent(s, func(_ realtime.Client, payload api.Health) { statuses <- payload.Status })
	socket := s.NewUser(auth.RoleNone).ConnectSocket()

	for index := range eventCount {
		require.NoError(t, socket.SendFrame(fmt.Sprintf(`42[%q,{"status":"%d"}]`, sampleEvent, index)))
	}

	s.WaitUntil("every event is handled", func() bool { return len(statuses) == eventCount })
	for index := range eventCount {
		require.Equal(t, strconv.Itoa(index), <-statuses)
	}
}

func TestEventsPastTheRateLimitAreRefused(t *testing.T) {
	t.Parallel()
	socket := connectToEchoHandler(t, func(c *config.Config) { c.Limits.EventsPerMinute = 1 })
	socket.Emit(sampleEvent, samplePayload).RequireSuccess()

	socket.Emit(sampleEvent, samplePayload).RequireError(api.ErrorCodeRateLimited)
}

func TestOversizedFrameClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := connectToEchoHandler(t)

	// The write fails if the server closes before it has read the whole frame.
	_ = socket.SendFrame(fmt.Sprintf(`42[%q,%q]`, sampleEvent, strings.Repeat("x", realtime.MaxEventSize)))

	assert.False(t, socket.WaitForDisconnect())
}

func TestUnboundedBacklogClosesTheSocket(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	unblock := make(chan struct{})
	defer close(unblock)
	handleSampleEvent(s, func(realtime.Client, api.Health) { <-unblock })
	socket := s.NewUser(auth.RoleNone).ConnectSocket()

	for range 1000 {
		_ = socket.SendFrame(`42["sample:event",{"status":"ok"}]`)
	}

	assert.False(t, socket.WaitForDisconnect())
}

func TestDisconnectHookReceivesTheClient(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	disconnectedClients := make(chan realtime.Client, 1)
	s.Services.Hub.OnDisconnect(func(_ context.Context, client realtime.Client) { disconnectedClients <- client })
	socket := s.NewUser(auth.RoleNone).ConnectSocket()
	connectedClient := s.Services.Hub.ListLocalClients()[0]

	socket.Close()

	s.WaitUntil("the hook runs", func() bool { return len(disconnectedClients) == 1 })
	assert.Equal(t, connectedClient, <-disconnectedClients)
	assert.Empty(t, s.Services.Hub.ListLocalClients())
}

func TestShutdownLetsClientsReconnectAndRunsNoHook(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.Services.Hub.OnDisconnect(func(context.Context, realtime.Client) { t.Error("the hook ran") })
	socket := s.NewUser(auth.RoleNone).ConnectSocket()

	s.Stop()

	assert.False(t, socket.WaitForDisconnect())
}
