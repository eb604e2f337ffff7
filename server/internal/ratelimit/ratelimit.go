// Package ratelimit limits the rate and the concurrency of actions per key, in this node's memory.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
)

const idleKeyLifetime = 5 * time.Minute

// Limiter allows each key a fixed number of actions per minute of real time.
type Limiter struct {
	store      limiter.Store
	actionName string
}

// New returns a Limiter. actionName is the plural noun that its errors use.
func New(actionName string, limitPerMinute uint64) (*Limiter, error) {
	store, err := memorystore.New(&memorystore.Config{
		Tokens:        limitPerMinute,
		Interval:      time.Minute,
		SweepInterval: idleKeyLifetime,
		SweepMinTTL:   idleKeyLifetime,
	})
	if err != nil {
		return nil, fmt.Errorf("create rate limiter for %s: %w", actionName, err)
	}
	return &Limiter{store: store, actionName: actionName}, nil
}

// Take counts one action of key. It returns rate_limited past the limit.
func (l *Limiter) Take(ctx context.Context, key string) error {
	limit, _, _, isAllowed, err := l.store.Take(ctx, key)
	if err != nil {
		return apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "the server is shutting down")
	}
	if !isAllowed {
		return apperror.New(api.ErrorCodeRateLimited, "more than %d %s per minute", limit, l.actionName)
	}
	return nil
}

// Close stops the goroutine that evicts idle keys.
func (l *Limiter) Close(ctx context.Context) error {
	return l.store.Close(ctx)
}
