package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"

	"golang.org/x/sync/errgroup"

	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/server"
)

// serve runs one node until ctx ends, and then shuts it down gracefully.
func serve(ctx context.Context, environment map[string]string) error {
	serverConfig, err := config.Load[config.Config](environment)
	if err != nil {
		return err
	}
	providers, err := auth.NewProviders(serverConfig.Google, serverConfig.Apple, clock.System{})
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: serverConfig.LogLevel}))
	// Libraries that use the standard logger then write JSON too.
	slog.SetDefault(logger)

	node, err := server.Open(ctx, server.Options{Config: serverConfig, Clock: clock.System{}, Logger: logger, Providers: providers})
	if err != nil {
		return err
	}
	node.Services.DB.SchedulePeriodicJobs()
	err = errors.Join(listenAndServe(ctx, node, serverConfig.HTTP), node.Close())
	logger.InfoContext(ctx, "stopped")
	return err
}

func listenAndServe(ctx context.Context, node *server.Server, httpConfig config.HTTP) error {
	var listenConfig net.ListenConfig
	apiListener, err := listenConfig.Listen(ctx, "tcp", httpConfig.Address)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS: %w", err)
	}
	defer apiListener.Close()
	metricsListener, err := listenConfig.Listen(ctx, "tcp", httpConfig.MetricsAddress)
	if err != nil {
		return fmt.Errorf("METRICS_ADDRESS: %w", err)
	}
	defer metricsListener.Close()
	node.Services.Logger.InfoContext(ctx, "listening",
		"address", apiListener.Addr().String(), "metrics_address", metricsListener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Serve(ctx, apiListener, node) })
	group.Go(func() error { return server.Serve(ctx, metricsListener, node.NewMetricsHandler()) })
	return group.Wait()
}
