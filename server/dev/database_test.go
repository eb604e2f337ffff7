package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/database/databasetest"
	"tammeni.app/server/internal/servertest"
)

func TestPrepareDatabaseCreatesAndLaterReusesItsOwnDatabase(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.ReserveURL(t)
	require.NoError(t, prepareDatabase(t.Context(), databaseURL))
	servertest.New(t, func(c *config.Config) { c.Database.URL = databaseURL }).NewUser(auth.RoleNone)

	assert.NoError(t, prepareDatabase(t.Context(), databaseURL))
}

func TestPrepareDatabaseRefusesADatabaseWithOtherUsers(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.NewUser(auth.RoleNone)

	assert.ErrorContains(t, prepareDatabase(t.Context(), s.Config.Database.URL), "did not create")
}

func TestUnreachableDatabaseGetsAOneLineMessage(t *testing.T) {
	t.Parallel()

	err := prepareDatabase(t.Context(), "postgres:///tammeni_dev?host="+t.TempDir())

	require.ErrorContains(t, err, "cannot reach PostgreSQL")
	assert.NotContains(t, err.Error(), "\n")
}
