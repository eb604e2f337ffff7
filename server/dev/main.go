// Command dev runs the real server on loopback with stand-ins handed in: a
// local identity provider, a recording push gateway, a settable clock and
// sample data. It reads the production variables and those of settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"strconv"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"

	"tammeni.app/server/dev/identityfake"
	"tammeni.app/server/dev/pushfake"
	"tammeni.app/server/dev/sample"
	"tammeni.app/server/dev/seed"
	"tammeni.app/server/internal/clock/clocktest"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/server"
)

type settings struct {
	// Port 0 selects a free port.
	Port int `env:"PORT" envDefault:"8080"`
	// ShouldSeed loads the sample data if the database lacks it.
	ShouldSeed bool `env:"DEV_SEED" envDefault:"true"`
	// InitialTime is the clock's first value. The default is the host's time.
	InitialTime time.Time `env:"DEV_NOW"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) (err error) {
	devSettings, serverConfig, err := loadConfiguration()
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort("127.0.0.1", strconv.Itoa(devSettings.Port)))
	if err != nil {
		return fmt.Errorf("PORT: %w", err)
	}
	defer listener.Close()
	if err := prepareDatabase(ctx, serverConfig.Database.URL); err != nil {
		return err
	}

	devClock := clocktest.NewTicking(devSettings.InitialTime)
	identity := identityfake.Start(devClock)
	defer identity.Close()
	push := pushfake.New()

	node, err := server.Open(ctx, server.Options{
		Config:          serverConfig,
		Clock:           devClock,
		Logger:          slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: serverConfig.LogLevel})),
		Providers:       identity.NewProviders(),
		WrapPushGateway: push.Wrap,
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, node.Close()) }()

	if devSettings.ShouldSeed {
		if err := seed.Run(ctx, node.Services, devClock); err != nil {
			return err
		}
	}
	node.Services.DB.SchedulePeriodicJobs()

	routes := devRoutes{services: node.Services, clock: devClock, identity: identity, push: push}
	fmt.Printf("Dev server listening on http://%s\n", listener.Addr())
	return server.Serve(ctx, listener, routes.wrap(node))
}

// loadConfiguration reads the process's environment over the sample values.
func loadConfiguration() (settings, config.Config, error) {
	environment := sample.NewEnvironment()
	environment["DATABASE_URL"] = sample.DatabaseURL
	environment["LOG_LEVEL"] = "warn"
	maps.Copy(environment, env.ToMap(os.Environ()))

	if environment["BLOB_URL"] == "" {
		directory, err := getBlobDirectory(environment["DATABASE_URL"])
		if err != nil {
			return settings{}, config.Config{}, err
		}
		environment["BLOB_URL"] = sample.BuildBlobURL(directory)
	}
	devSettings, settingsErr := config.Load[settings](environment)
	if devSettings.InitialTime.IsZero() {
		devSettings.InitialTime = time.Now()
	}
	serverConfig, configErr := config.Load[config.Config](environment)
	return devSettings, serverConfig, errors.Join(settingsErr, configErr)
}

// getBlobDirectory returns a directory outside the repository, because the
// images belong to the database, which every clone on the machine shares.
func getBlobDirectory(databaseURL string) (string, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return "", fmt.Errorf("DATABASE_URL: %w", err)
	}
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return "", fmt.Errorf("BLOB_URL is not set and there is no cache directory: %w", err)
	}
	return filepath.Join(cacheDirectory, "tammeni", connectionConfig.Database), nil
}
