package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/servertest"
)

func deleteUser(s *servertest.Server, user *servertest.Client) {
	s.Transact(func(tx *database.Tx) error { return s.Services.Auth.DeleteUserData(tx, user.UserID) })
}

func TestRoleCanChangeBeforeAProfileIsSaved(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RolePatient)

	user.Patch("/me", api.UserUpdate{Role: new(api.RoleDoctor)}).RequireStatus(http.StatusOK)

	assert.Equal(t, new(api.RoleDoctor), servertest.Decode[api.User](user.Get("/me")).Role)
}

func TestRoleIsLockedAfterAProfileIsSaved(t *testing.T) {
	t.Parallel()
	patient := servertest.New(t).NewPatient()

	patient.Patch("/me", api.UserUpdate{Role: new(api.RoleDoctor)}).RequireError(http.StatusConflict, api.ErrorCodeRoleLocked)
}

func TestRepeatingALockedRoleSucceeds(t *testing.T) {
	t.Parallel()
	patient := servertest.New(t).NewPatient()

	patient.Patch("/me", api.UserUpdate{Role: new(api.RolePatient)}).RequireStatus(http.StatusOK)
}

func TestLocaleChangesWithoutARole(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RoleNone)

	user.Patch("/me", api.UserUpdate{Locale: new(api.LocaleEn)}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.LocaleEn, servertest.Decode[api.User](user.Get("/me")).Locale)
}

func TestUserCannotSetTheStaffFlag(t *testing.T) {
	t.Parallel()
	user := servertest.New(t).NewUser(auth.RoleNone)

	user.Patch("/me", map[string]any{"is_staff": true})

	assert.False(t, servertest.Decode[api.User](user.Get("/me")).IsStaff)
}

func TestDeletionEndsEverySession(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)
	otherDevice := user.NewSession()
	socket := otherDevice.ConnectSocket()

	deleteUser(s, user)

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
	otherDevice.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.True(t, socket.WaitForDisconnect())
}

func TestSignInAfterDeletionCreatesANewUser(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	deletedUser := s.SignIn("subject")
	deleteUser(s, deletedUser)

	assert.NotEqual(t, deletedUser.UserID, s.SignIn("subject").UserID)
}
