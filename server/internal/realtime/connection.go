package realtime

import (
	"context"
	"encoding/json"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	socketio "github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"tammeni.app/server/internal/database"
)

const (
	// MaxEventSize bounds one frame, in bytes. A larger frame closes the socket.
	MaxEventSize = 64 << 10
	// maxPendingEvents bounds the library's queue of a socket's unhandled events.
	maxPendingEvents = 512

	connectTimeout        = 10 * time.Second
	disconnectGracePeriod = 5 * time.Second
	workTimeout           = 10 * time.Second
)

// connection is an authenticated socket of this node.
type connection struct {
	socket            *socketio.Socket
	client            Client
	rooms             Target
	pendingEventCount atomic.Int32
	// workMutex orders the disconnect hooks after the socket's last handler.
	workMutex sync.Mutex
}

// disconnect ends the socket for good. Closing the transport at once would lose
// the disconnect packet, so the client gets time to close it first.
func (c *connection) disconnect() {
	c.socket.Disconnect(false)
	time.AfterFunc(disconnectGracePeriod, c.dropTransport)
}

// dropTransport closes the connection in a way that makes the client reconnect.
func (c *connection) dropTransport() {
	c.socket.Conn().Close(true)
}

func (h *Hub) newSocketServer() *socketio.Server {
	options := socketio.DefaultServerOptions()
	options.SetServeClient(false)
	options.SetTransports(types.NewSet(socketio.WebSocket))
	options.SetMaxHttpBufferSize(MaxEventSize)
	options.SetConnectTimeout(connectTimeout)
	// Any origin is safe because no cookie authenticates a socket. A list would
	// refuse Android, which sends the server's own address as the origin.
	options.SetCors(&types.Cors{Origin: "*"})

	server := socketio.NewServer(nil, options)
	server.Use(h.authorizeConnection)
	_ = server.On("connection", func(args ...any) {
		if socket, ok := args[0].(*socketio.Socket); ok {
			h.acceptConnection(socket)
		}
	})
	return server
}

// authorizeConnection refuses with a connect_error whose message is the error
// code and whose data is the API's Error.
func (h *Hub) authorizeConnection(socket *socketio.Socket, next func(*socketio.ExtendedError)) {
	identity, err := h.authenticate(socket)
	if err != nil {
		appError := database.Classify(err)
		next(socketio.NewExtendedError(string(appError.Code), appError.ToAPI()))
		return
	}
	socket.SetData(identity)
	next(nil)
}

func (h *Hub) authenticate(socket *socketio.Socket) (Identity, error) {
	ctx, cancel := context.WithTimeout(context.Background(), workTimeout)
	defer cancel()
	token, _ := socket.Handshake().Auth["token"].(string)
	return h.options.Authenticate(ctx, token)
}

func (h *Hub) acceptConnection(socket *socketio.Socket) {
	identity, _ := socket.Data().(Identity)
	accepted := newConnection(socket, identity)
	h.registry.add(accepted)

	_ = socket.On("disconnect", func(...any) { h.releaseConnection(accepted) })
	_ = socket.Conn().On("data", func(...any) {
		if accepted.pendingEventCount.Add(1) > maxPendingEvents {
			accepted.dropTransport()
		}
	})
	socket.OnAny(func(args ...any) {
		accepted.pendingEventCount.Add(-1)
		h.receiveEvent(accepted, args)
	})

	if !socket.Connected() {
		h.releaseConnection(accepted)
		return
	}
	// A sign-out between the first check and the registration found no socket to close.
	if _, err := h.authenticate(socket); err != nil || h.isClosing.Load() {
		accepted.dropTransport()
		return
	}
	h.emit(accepted, EventSessionReady, json.RawMessage("{}"))
}

func newConnection(socket *socketio.Socket, identity Identity) *connection {
	client := Client{SocketID: string(socket.Id()), UserID: identity.UserID, SessionID: identity.SessionID}
	rooms := slices.Concat(ToUsers(client.UserID), ToSessions(client.SessionID), ToSocket(client.SocketID))
	if identity.IsStaff {
		rooms = append(rooms, ToStaff()...)
	}
	return &connection{socket: socket, client: client, rooms: rooms}
}

// releaseConnection is idempotent: the library can report one disconnection twice.
func (h *Hub) releaseConnection(released *connection) {
	if !h.registry.remove(released) {
		return
	}
	go h.runWork(released, func(ctx context.Context) {
		for _, hook := range h.disconnectHooks {
			hook(ctx, released.client)
		}
	})
}

// runWork runs work with a timeout, one at a time per connection, and not at all during shutdown.
func (h *Hub) runWork(owner *connection, work func(ctx context.Context)) {
	owner.workMutex.Lock()
	defer owner.workMutex.Unlock()
	h.activeWork.RLock()
	defer h.activeWork.RUnlock()
	if h.isClosing.Load() {
		return
	}
	defer func() {
		if value := recover(); value != nil {
			h.options.Logger.Error("socket work panicked", "error", newPanicError(value))
		}
	}()
	ctx, cancel := context.WithTimeout(context.Background(), workTimeout)
	defer cancel()
	work(ctx)
}
