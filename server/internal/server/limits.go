package server

import (
	"context"
	"errors"
	"time"

	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/ratelimit"
)

const (
	// MaxJSONBodySize bounds a JSON request body, in bytes.
	MaxJSONBodySize = 128 << 10

	requestTimeout = 15 * time.Second
	// uploadTimeout allows for a slow mobile uplink.
	uploadTimeout = 3 * time.Minute
)

// limiters count by user id, except anonymousRequests, which counts by IP address.
type limiters struct {
	requests          *ratelimit.Limiter
	uploads           *ratelimit.Limiter
	events            *ratelimit.Limiter
	anonymousRequests *ratelimit.Limiter
}

func newLimiters(limits config.Limits) (limiters, error) {
	requests, requestsErr := ratelimit.New("requests", limits.RequestsPerMinute)
	uploads, uploadsErr := ratelimit.New("uploads", limits.UploadsPerMinute)
	events, eventsErr := ratelimit.New("events", limits.EventsPerMinute)
	anonymousRequests, anonymousErr := ratelimit.New("requests without a session", limits.AnonymousRequestsPerMinute)
	return limiters{requests: requests, uploads: uploads, events: events, anonymousRequests: anonymousRequests},
		errors.Join(requestsErr, uploadsErr, eventsErr, anonymousErr)
}

func (l limiters) close(ctx context.Context) error {
	var errs []error
	for _, limiter := range []*ratelimit.Limiter{l.requests, l.uploads, l.events, l.anonymousRequests} {
		if limiter != nil {
			errs = append(errs, limiter.Close(ctx))
		}
	}
	return errors.Join(errs...)
}
