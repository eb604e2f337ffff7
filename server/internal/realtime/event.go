package realtime

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"runtime/debug"
	"slices"

	"github.com/oapi-codegen/runtime"
	socketio "github.com/zishang520/socket.io/servers/socket/v3"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/contract"
	"tammeni.app/server/internal/database"
)

type eventHandler func(ctx context.Context, client Client, payload any) (any, error)

// Handle registers handle for event. The payload is validated against the
// OpenAPI schema named schemaName. The acknowledgement is the handler's result,
// or {error} if it fails. The events of one socket are handled in order.
func Handle[Payload, Result any](
	hub *Hub, event, schemaName string,
	handle func(ctx context.Context, client Client, payload Payload) (Result, error),
) {
	schema := contract.MustGetSchema(schemaName)
	hub.handlers[event] = func(ctx context.Context, client Client, value any) (any, error) {
		if err := schema.Validate(value); err != nil {
			return nil, err
		}
		var payload Payload
		if err := bindPayload(value, &payload); err != nil {
			return nil, apperror.New(api.ErrorCodeInvalidRequest, "the payload does not match the schema %s", schemaName)
		}
		return handle(ctx, client, payload)
	}
}

// bindPayload copies value to the struct at target. Unlike json.Unmarshal, the binder matches names
// exactly, as validation does. It refuses a float64 from 1e6 up as an integer, so the value is
// decoded again with json.Number.
func bindPayload(value, target any) error {
	encoded, err := json.Marshal(value)
	if err != nil {
		return err
	}
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	decoder.UseNumber()
	var valueWithNumbers any
	if err := decoder.Decode(&valueWithNumbers); err != nil {
		return err
	}
	return runtime.BindJSONValue(valueWithNumbers, target)
}

// ListEvents returns the names of the events that clients can send, sorted.
func (h *Hub) ListEvents() []string {
	return slices.Sorted(maps.Keys(h.handlers))
}

// receiveEvent takes the library's arguments: the event name, the payloads, and
// the acknowledgement callback if the client asked for one.
func (h *Hub) receiveEvent(sender *connection, args []any) {
	if len(args) == 0 {
		return
	}
	acknowledge, hasAcknowledgement := args[len(args)-1].(socketio.Ack)
	if hasAcknowledgement {
		args = args[:len(args)-1]
	}
	var event string
	var payload any
	if len(args) > 0 {
		event, _ = args[0].(string)
	}
	if len(args) > 1 {
		payload = args[1]
	}

	h.runWork(sender, func(ctx context.Context) {
		// Events that were queued behind a disconnection or a sign-out are dropped.
		if !sender.socket.Connected() {
			return
		}
		result, err := h.callHandler(ctx, sender.client, event, payload)
		if err != nil {
			result = h.buildErrorAcknowledgement(sender.client, event, err)
		}
		if hasAcknowledgement {
			acknowledge([]any{result}, nil)
		}
	})
}

func (h *Hub) callHandler(ctx context.Context, client Client, event string, payload any) (result any, err error) {
	// A panic would otherwise leave the client without an acknowledgement.
	defer func() {
		if value := recover(); value != nil {
			err = newPanicError(value)
		}
	}()
	if err := h.options.EventLimiter.Take(ctx, client.UserID.String()); err != nil {
		return nil, err
	}
	handler, ok := h.handlers[event]
	if !ok {
		return nil, apperror.NotFound("event")
	}
	return handler(ctx, client, payload)
}

func (h *Hub) buildErrorAcknowledgement(client Client, event string, err error) api.Acknowledgement {
	appError := database.Classify(err)
	if appError.Status() >= http.StatusInternalServerError {
		h.options.Logger.Error("event failed", "event", event, "user_id", client.UserID, "error", appError)
	}
	return api.Acknowledgement{Error: new(appError.ToAPI())}
}

func newPanicError(value any) error {
	return fmt.Errorf("panic: %v\n%s", value, debug.Stack())
}
