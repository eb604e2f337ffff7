// Package pushfake provides a notification.PushGateway that records sends and can be made to fail.
package pushfake

import (
	"context"
	"errors"
	"slices"
	"sync"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/notification"
)

// ErrUnavailable is what Send returns while the gateway is set to fail.
var ErrUnavailable = errors.New("push gateway is set to fail")

// Gateway records each send and forwards it, so a running app still receives its notifications.
// It is safe for concurrent use.
type Gateway struct {
	notification.PushGateway

	mutex        sync.Mutex
	isFailing    bool
	failureCount int
	sendsByUser  map[uuid.UUID][]api.Notification
}

// New returns a Gateway without a delegate. Call Wrap before the first use.
func New() *Gateway {
	return &Gateway{sendsByUser: map[uuid.UUID][]api.Notification{}}
}

// Wrap makes g forward to delegate, and returns g.
func (g *Gateway) Wrap(delegate notification.PushGateway) notification.PushGateway {
	g.PushGateway = delegate
	return g
}

// Send implements notification.PushGateway.
func (g *Gateway) Send(ctx context.Context, userID uuid.UUID, payload api.Notification) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.isFailing {
		g.failureCount++
		return ErrUnavailable
	}
	if err := g.PushGateway.Send(ctx, userID, payload); err != nil {
		return err
	}
	g.sendsByUser[userID] = append(g.sendsByUser[userID], payload)
	return nil
}

// SetFailing sets whether Send returns ErrUnavailable.
func (g *Gateway) SetFailing(isFailing bool) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.isFailing = isFailing
}

// GetFailureCount returns how many times Send has returned ErrUnavailable.
func (g *Gateway) GetFailureCount() int {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.failureCount
}

// GetSends returns the successful sends to userID, oldest first.
func (g *Gateway) GetSends(userID uuid.UUID) []api.Notification {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.sendsByUser[userID])
}
