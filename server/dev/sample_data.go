package main

import (
	"context"

	"tammeni.app/server/dev/seed"
	"tammeni.app/server/internal/clock/clocktest"
	"tammeni.app/server/internal/server"
)

func loadSampleData(ctx context.Context, services *server.Services, devClock *clocktest.Clock) error {
	return seed.Run(ctx, services, devClock)
}
