// Package realtime serves Socket.IO and delivers events to the sockets of every node.
// Delivery is at most once: a client that reconnects fetches what it missed.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	socketio "github.com/zishang520/socket.io/servers/socket/v3"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/ratelimit"
)

// Events that the hub itself emits.
const (
	// EventSessionReady tells a client that it can start to send.
	EventSessionReady = "session:ready"
	// EventResourceChanged tells a client which of its queries are stale.
	EventResourceChanged = "resource:changed"
)

// Client is one authenticated socket. It carries no role: event handlers
// authorize from the database, because a socket outlives a change of rights.
type Client struct {
	SocketID  string
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// Identity is who a session token belongs to.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	IsStaff   bool
}

// Options configures NewHub.
type Options struct {
	DB      *database.DB
	Keyring *encryption.Keyring
	Logger  *slog.Logger
	// Authenticate resolves the token that a client sends in `auth.token`.
	Authenticate func(ctx context.Context, token string) (Identity, error)
	// EventLimiter counts the events of each user.
	EventLimiter *ratelimit.Limiter
}

// Hub is one node's Socket.IO server. Register handlers and hooks before Start;
// all other methods are safe for concurrent use.
type Hub struct {
	options         Options
	server          *socketio.Server
	httpHandler     http.Handler
	registry        *registry
	relay           *relay
	handlers        map[string]eventHandler
	disconnectHooks []func(ctx context.Context, client Client)

	isClosing atomic.Bool
	// activeWork is read-locked by each running handler and hook, so Close can wait for them.
	activeWork sync.RWMutex
}

// NewHub returns a hub that delivers to other nodes once Start is called.
func NewHub(options Options) *Hub {
	hub := &Hub{options: options, registry: newRegistry(), handlers: map[string]eventHandler{}}
	hub.relay = newRelay(options, hub.deliver)
	hub.server = hub.newSocketServer()
	hub.httpHandler = hub.server.ServeHandler(nil)
	return hub
}

// Start connects this node to the others.
func (h *Hub) Start(ctx context.Context) error {
	return h.relay.start(ctx)
}

// Close drops this node's sockets, whose clients then reconnect to another
// node, and waits for the running handlers. It runs no disconnect hook.
func (h *Hub) Close() {
	h.isClosing.Store(true)
	h.server.Close(nil)
	h.activeWork.Lock()
	defer h.activeWork.Unlock()
	h.relay.stop()
}

// ServeHTTP upgrades a request to a socket.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	h.httpHandler.ServeHTTP(writer, request)
}

// OnDisconnect registers hook to run once for each socket that closes, after
// that socket's last event handler has returned.
func (h *Hub) OnDisconnect(hook func(ctx context.Context, client Client)) {
	h.disconnectHooks = append(h.disconnectHooks, hook)
}

// ListLocalClients returns the sockets that are connected to this node.
func (h *Hub) ListLocalClients() []Client {
	connections := h.registry.listAll()
	clients := make([]Client, len(connections))
	for index, connection := range connections {
		clients[index] = connection.client
	}
	return clients
}

// Publish emits event with the JSON encoding of payload to target, on every
// node. It does not block.
func (h *Hub) Publish(target Target, event string, payload any) {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		h.options.Logger.Error("cannot encode event payload", "event", event, "error", err)
		return
	}
	h.broadcast(command{Action: actionEmit, Target: target, Event: event, Payload: encodedPayload})
}

// PublishAfterCommit is Publish, deferred until tx commits.
func (h *Hub) PublishAfterCommit(tx *database.Tx, target Target, event string, payload any) {
	tx.AfterCommit(func() { h.Publish(target, event, payload) })
}

// PublishChange tells target, after tx commits, to fetch resources again.
func (h *Hub) PublishChange(tx *database.Tx, target Target, resources ...api.Resource) {
	h.PublishAfterCommit(tx, target, EventResourceChanged, api.ResourceChangedEvent{Resources: resources})
}

// DisconnectAfterCommit closes the sockets of target on every node after tx
// commits. Their clients do not reconnect.
func (h *Hub) DisconnectAfterCommit(tx *database.Tx, target Target) {
	tx.AfterCommit(func() { h.broadcast(command{Action: actionDisconnect, Target: target}) })
}

func (h *Hub) broadcast(command command) {
	if len(command.Target) == 0 {
		return
	}
	h.deliver(command)
	h.relay.enqueue(command)
}

// deliver applies command to this node's sockets.
func (h *Hub) deliver(command command) {
	switch command.Action {
	case actionEmit:
		for _, connection := range h.registry.find(command.Target) {
			h.emit(connection, command.Event, command.Payload)
		}
	case actionDisconnect:
		for _, connection := range h.registry.find(command.Target) {
			connection.disconnect()
		}
	case actionReset:
		for _, connection := range h.registry.listAll() {
			connection.dropTransport()
		}
	}
}

func (h *Hub) emit(connection *connection, event string, payload json.RawMessage) {
	if err := connection.socket.Emit(event, payload); err != nil {
		h.options.Logger.Error("cannot emit event", "event", event, "error", err)
	}
}
