// Package server wires the features together and serves them over HTTP.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers file:// bucket URLs.
	_ "gocloud.dev/blob/s3blob"   // Registers s3:// bucket URLs.

	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/notification"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderSize     = 32 << 10
	// shutdownTimeout bounds each of two waits: for running requests, then for running jobs.
	shutdownTimeout = 12 * time.Second
)

// Options is what an entry point hands to the server.
type Options struct {
	Config    config.Config
	Clock     clock.Clock
	Logger    *slog.Logger
	Providers auth.Providers
	// WrapPushGateway, if set, decorates the production gateway.
	WrapPushGateway func(notification.PushGateway) notification.PushGateway
}

// Server is one stateless node. It implements http.Handler.
type Server struct {
	http.Handler
	Services *Services

	bucket   *blob.Bucket
	limiters limiters
	metrics  *metrics
}

// Open connects to a migrated database and to the blob store, and starts the
// event relay and the job workers. The caller must call Close.
func Open(ctx context.Context, options Options) (*Server, error) {
	db, err := database.Open(ctx, database.Options{
		URL:      options.Config.Database.URL,
		PoolSize: options.Config.Database.PoolSize,
		Clock:    options.Clock,
		Logger:   options.Logger,
	})
	if err != nil {
		return nil, err
	}
	server := &Server{Services: &Services{Config: options.Config, Clock: options.Clock, Logger: options.Logger, DB: db}}
	if err := server.start(ctx, options); err != nil {
		return nil, errors.Join(err, server.Close())
	}
	return server, nil
}

func (s *Server) start(ctx context.Context, options Options) error {
	services := s.Services
	hasPendingMigrations, err := database.HasPendingMigrations(ctx, services.DB.Pool())
	if err != nil {
		return err
	}
	if hasPendingMigrations {
		return errors.New("the database has pending migrations: run `tammeni migrate`")
	}
	if services.Keyring, err = encryption.OpenKeyring(ctx, services.DB, options.Config.Encryption.ListMasterKeys()); err != nil {
		return err
	}
	if s.bucket, err = blob.OpenBucket(ctx, options.Config.BlobURL); err != nil {
		return fmt.Errorf("BLOB_URL: %w", err)
	}
	if s.limiters, err = newLimiters(options.Config.Limits); err != nil {
		return err
	}

	services.createFeatures(options, s.bucket, s.limiters.events)
	s.metrics = newMetrics(services)
	if s.Handler, err = s.newRouter(newHandlers(services)); err != nil {
		return err
	}
	if err := services.Hub.Start(ctx); err != nil {
		return err
	}
	return services.DB.StartJobs(ctx)
}

// Close drops the sockets, waits for the running jobs and releases every
// connection. Call it after the last HTTP request has been answered.
func (s *Server) Close() error {
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()

	errs := []error{s.Services.DB.StopJobs(ctx)}
	if s.Services.Hub != nil {
		s.Services.Hub.Close()
	}
	if s.bucket != nil {
		errs = append(errs, s.bucket.Close())
	}
	errs = append(errs, s.limiters.close(ctx), s.Services.DB.Close())
	return errors.Join(errs...)
}

// Serve answers requests on listener until ctx ends. It then stops accepting
// connections and waits for the running requests.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       uploadTimeout,
		WriteTimeout:      uploadTimeout + requestTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderSize,
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- httpServer.Serve(listener) }()

	select {
	case err := <-serveErr:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := httpServer.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("wait for running requests: %w", err), httpServer.Close())
	}
	return nil
}
