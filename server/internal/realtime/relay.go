package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
)

const (
	relayChannel   = "realtime_commands"
	relayQueueSize = 16384
	maxBatchSize   = 1024

	// batchInterval is the pause after each batch. Under load it makes the batches fewer and
	// larger: each costs the database a commit and wakes every node.
	batchInterval    = 5 * time.Millisecond
	retryInterval    = 500 * time.Millisecond
	statementTimeout = 5 * time.Second
	// pingInterval bounds how long a silently broken listener goes unnoticed.
	pingInterval = 15 * time.Second
)

// relayColumn, with the sending node's id, binds a ciphertext to this channel.
var relayColumn = encryption.Column{Table: "realtime", Name: "commands"}

type action string

const (
	actionEmit       action = "emit"
	actionDisconnect action = "disconnect"
	// actionReset drops all sockets after commands were lost, so that their clients catch up.
	actionReset action = "reset"
)

// command is what a node does to its own sockets.
type command struct {
	Action  action          `json:"action"`
	Target  Target          `json:"target,omitempty"`
	Event   string          `json:"event,omitempty"`
	Payload json.RawMessage `json:"payload,omitempty"`
}

// relay exchanges encrypted batches of commands with the other nodes through
// LISTEN and NOTIFY. It uses two connections outside the request pool.
type relay struct {
	nodeID  uuid.UUID
	db      *database.DB
	keyring *encryption.Keyring
	logger  *slog.Logger
	deliver func(command)

	queue         chan *command
	hasOverflowed atomic.Bool
	// sendConnection belongs to the send loop. It is nil until the first batch and after a failure.
	sendConnection *pgx.Conn

	cancel context.CancelFunc
	loops  sync.WaitGroup
}

func newRelay(options Options, deliver func(command)) *relay {
	return &relay{
		nodeID:  database.NewID(),
		db:      options.DB,
		keyring: options.Keyring,
		logger:  options.Logger,
		deliver: deliver,
		queue:   make(chan *command, relayQueueSize),
		cancel:  func() {},
	}
}

// start returns once this node receives the commands of the others.
func (r *relay) start(ctx context.Context) error {
	listener, err := r.openListener(ctx)
	if err != nil {
		return err
	}
	ctx, r.cancel = context.WithCancel(context.WithoutCancel(ctx))
	r.loops.Go(func() { r.runSendLoop(ctx) })
	r.loops.Go(func() { r.runListenLoop(ctx, listener) })
	return nil
}

// stop makes one attempt to send what is queued, and closes both connections.
func (r *relay) stop() {
	r.cancel()
	r.loops.Wait()
}

func (r *relay) enqueue(queued command) {
	select {
	case r.queue <- &queued:
	default:
		r.hasOverflowed.Store(true)
	}
}

func (r *relay) runSendLoop(ctx context.Context) {
	defer r.closeSendConnection()
	for ctx.Err() == nil || len(r.queue) > 0 {
		select {
		case first := <-r.queue:
			batch := r.collectBatch(first)
			for err := r.sendBatch(batch); err != nil; err = r.sendBatch(batch) {
				r.logger.Warn("cannot relay events to other nodes", "error", err)
				r.closeSendConnection()
				if !waitForRetry(ctx) {
					return
				}
			}
			time.Sleep(batchInterval)
		case <-ctx.Done():
		}
	}
}

func (r *relay) collectBatch(first *command) []*command {
	batch := []*command{first}
	for len(batch) < maxBatchSize && len(r.queue) > 0 {
		batch = append(batch, <-r.queue)
	}
	if r.hasOverflowed.Swap(false) {
		r.logger.Warn("relay queue overflowed; other nodes drop their sockets", "queue_size", relayQueueSize)
		batch = append(batch, &command{Action: actionReset})
	}
	return batch
}

func (r *relay) sendBatch(batch []*command) error {
	message, err := r.keyring.EncryptJSON(relayColumn, r.nodeID, batch)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.Background(), statementTimeout)
	defer cancel()
	if r.sendConnection == nil {
		if r.sendConnection, err = r.db.OpenConnection(ctx, "tammeni_relay_sender"); err != nil {
			return err
		}
	}
	_, err = r.sendConnection.Exec(ctx,
		"SELECT pg_notify($1, frame) FROM unnest($2::text[]) AS frame", relayChannel, encodeFrames(r.nodeID, message))
	if err != nil {
		return fmt.Errorf("notify %s: %w", relayChannel, err)
	}
	return nil
}

func (r *relay) closeSendConnection() {
	if r.sendConnection != nil {
		closeConnection(r.sendConnection)
		r.sendConnection = nil
	}
}

func (r *relay) openListener(ctx context.Context) (*pgx.Conn, error) {
	listener, err := r.db.OpenConnection(ctx, "tammeni_relay_listener")
	if err != nil {
		return nil, err
	}
	if _, err := listener.Exec(ctx, "LISTEN "+relayChannel); err != nil {
		closeConnection(listener)
		return nil, fmt.Errorf("listen on %s: %w", relayChannel, err)
	}
	return listener, nil
}

func (r *relay) runListenLoop(ctx context.Context, listener *pgx.Conn) {
	for {
		err := r.receiveCommands(ctx, listener)
		closeConnection(listener)
		if ctx.Err() != nil {
			return
		}
		r.logger.Warn("lost the connection to other nodes", "error", err)
		for listener, err = r.openListener(ctx); err != nil; listener, err = r.openListener(ctx) {
			if !waitForRetry(ctx) {
				return
			}
		}
		// NOTIFY is not durable, so this node's sockets may have missed events.
		r.deliver(command{Action: actionReset})
	}
}

// receiveCommands delivers the other nodes' commands until it fails or ctx ends.
func (r *relay) receiveCommands(ctx context.Context, listener *pgx.Conn) error {
	var frames assembler
	for {
		payload, err := waitForPayload(ctx, listener)
		if err != nil {
			return err
		}
		if strings.HasPrefix(payload, r.nodeID.String()) {
			continue
		}
		batch, err := r.decodeBatch(&frames, payload)
		if err != nil {
			return err
		}
		for _, received := range batch {
			r.deliver(received)
		}
	}
}

// decodeBatch returns no commands until payload completes a message.
func (r *relay) decodeBatch(frames *assembler, payload string) ([]command, error) {
	received, err := parseFrame(payload)
	if err != nil {
		return nil, err
	}
	message, err := frames.add(received)
	if err != nil || message == nil {
		return nil, err
	}
	var batch []command
	if err := r.keyring.DecryptJSON(relayColumn, received.nodeID, message, &batch); err != nil {
		return nil, err
	}
	return batch, nil
}

func waitForPayload(ctx context.Context, listener *pgx.Conn) (string, error) {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, pingInterval)
		notification, err := listener.WaitForNotification(waitCtx)
		cancelWait()
		if err == nil {
			return notification.Payload, nil
		}
		if !errors.Is(err, context.DeadlineExceeded) {
			return "", fmt.Errorf("wait for notification: %w", err)
		}
		pingCtx, cancelPing := context.WithTimeout(ctx, statementTimeout)
		err = listener.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return "", fmt.Errorf("ping listener: %w", err)
		}
	}
}

// waitForRetry reports false if ctx ends before the retry is due.
func waitForRetry(ctx context.Context) bool {
	select {
	case <-time.After(retryInterval):
		return true
	case <-ctx.Done():
		return false
	}
}

func closeConnection(connection *pgx.Conn) {
	ctx, cancel := context.WithTimeout(context.Background(), statementTimeout)
	defer cancel()
	_ = connection.Close(ctx)
}
