package main

import (
	"context"

	"tammeni.app/server/internal/clock/clocktest"
	"tammeni.app/server/internal/server"
)

func loadSampleData(context.Context, *server.Services, *clocktest.Clock) error {
	return nil
}
