package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/servertest"
)

func TestRequestWithoutValidTokenIsUnauthenticated(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	token := s.NewUser(auth.RoleNone).Token

	for name, header := range map[string]string{
		"no header":     "",
		"empty token":   "Bearer ",
		"unknown token": "Bearer unknown",
		"no scheme":     token,
	} {
		t.Run(name, func(t *testing.T) {
			s.Anonymous().WithT(t).WithHeader("Authorization", header).Get("/me").
				RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
		})
	}
}

func TestSessionTokenIsNotStored(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)

	var storedValue []byte
	require.NoError(t, s.Autocommit().Raw("SELECT token_hash FROM sessions").Row().Scan(&storedValue))

	assert.NotContains(t, string(storedValue), user.Token)
}

func TestSignOutEndsTheSession(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RoleNone)

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RoleNone)
	otherDevice := user.NewSession()
	otherSocket := otherDevice.ConnectSocket()

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	otherDevice.Get("/me").RequireStatus(http.StatusOK)
	otherSocket.Emit("unknown", nil).RequireError(api.ErrorCodeNotFound)
}

func TestSignOutDisconnectsSocketsOnEveryNode(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)
	localSocket, remoteSocket := user.ConnectSocket(), user.WithNode(s.StartNode()).ConnectSocket()

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.True(t, localSocket.WaitForDisconnect())
	assert.True(t, remoteSocket.WaitForDisconnect())
}

func TestSessionExpiresAfterThirtyDaysWithoutUse(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)

	s.Clock.Advance(30 * 24 * time.Hour)

	user.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestUseExtendsTheSession(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)
	s.Clock.Advance(auth.SessionIdleTimeout - time.Second)
	user.Get("/me").RequireStatus(http.StatusOK)

	s.Clock.Advance(auth.SessionIdleTimeout - time.Second)

	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestRequestOfRecentlyUsedSessionWritesNothing(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)
	s.Clock.Advance(time.Minute)

	user.Get("/me").RequireStatus(http.StatusOK)

	var lastUsedAt time.Time
	require.NoError(t, s.Autocommit().Raw("SELECT last_used_at FROM sessions").Row().Scan(&lastUsedAt))
	assert.Equal(t, servertest.InitialTime, lastUsedAt)
}

func TestPeriodicJobDeletesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.NewUser(auth.RoleNone)
	s.Clock.Advance(auth.SessionIdleTimeout)
	activeUser := s.NewUser(auth.RoleNone)

	s.RunPeriodicJobs()

	assert.Equal(t, 1, s.CountRows("sessions"))
	activeUser.Get("/me").RequireStatus(http.StatusOK)
}
