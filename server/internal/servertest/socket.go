package servertest

import (
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/realtime"
)

// Packet prefixes of Engine.IO 4 and Socket.IO 5. The client speaks the
// protocol directly, so that a test sees the wire order and can send bad frames.
const (
	packetOpen            = "0"
	packetPing            = "2"
	packetPong            = "3"
	packetConnect         = "40"
	packetDisconnect      = "41"
	packetEvent           = "42"
	packetAcknowledgement = "43"
	packetConnectError    = "44"
)

// Socket is a Socket.IO connection that records what it receives.
type Socket struct {
	t          testing.TB
	server     *Server
	connection *websocket.Conn

	mutex               sync.Mutex
	events              map[string][]json.RawMessage
	acknowledgements    map[int]json.RawMessage
	emitCount           int
	connectError        *api.Error
	wasToldToDisconnect bool
	isClosed            bool
}

// ConnectSocket connects as the client's session and waits for session:ready.
func (c *Client) ConnectSocket() *Socket {
	c.t.Helper()
	socket, refusal := c.TryConnectSocket()
	require.Nil(c.t, refusal, "the server refused the socket")
	return socket
}

// TryConnectSocket is ConnectSocket that returns the server's refusal, if there is one.
func (c *Client) TryConnectSocket() (*Socket, *api.Error) {
	c.t.Helper()
	address := "ws" + strings.TrimPrefix(c.url, "http") + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := websocket.DefaultDialer.DialContext(c.t.Context(), address, c.header)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())

	socket := &Socket{
		t: c.t, server: c.server, connection: connection,
		events: map[string][]json.RawMessage{}, acknowledgements: map[int]json.RawMessage{},
	}
	c.t.Cleanup(socket.Close)
	go socket.readPackets(c.Token)

	var refusal *api.Error
	socket.waitUntil("the socket is ready or refused", func() bool {
		refusal = socket.connectError
		return refusal != nil || len(socket.events[realtime.EventSessionReady]) > 0
	})
	return socket, refusal
}

// Close drops the connection, as a lost network does.
func (s *Socket) Close() {
	_ = s.connection.Close()
}

// SendFrame sends text as one WebSocket frame.
func (s *Socket) SendFrame(text string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.connection.WriteMessage(websocket.TextMessage, []byte(text))
}

// Emit sends event and waits for its acknowledgement.
func (s *Socket) Emit(event string, payload any) *Acknowledgement {
	s.t.Helper()
	encoded, err := json.Marshal([]any{event, payload})
	require.NoError(s.t, err)
	s.mutex.Lock()
	s.emitCount++
	id := s.emitCount
	s.mutex.Unlock()
	require.NoError(s.t, s.SendFrame(fmt.Sprintf("%s%d%s", packetEvent, id, encoded)))

	acknowledgement := &Acknowledgement{t: s.t, event: event}
	s.waitUntil(event+" is acknowledged", func() bool {
		acknowledgement.Body = s.acknowledgements[id]
		return acknowledgement.Body != nil
	})
	var envelope api.Acknowledgement
	require.NoError(s.t, json.Unmarshal(acknowledgement.Body, &envelope))
	acknowledgement.Error = envelope.Error
	return acknowledgement
}

// WaitForDisconnect waits until the connection closes. It reports whether the
// server ended the socket for good; otherwise a real client would reconnect.
func (s *Socket) WaitForDisconnect() (isFinal bool) {
	s.t.Helper()
	s.waitUntil("the socket is closed", func() bool {
		isFinal = s.wasToldToDisconnect
		return s.isClosed
	})
	return isFinal
}

// WaitForEvent consumes and returns the oldest payload of event, waiting for one if needed.
func WaitForEvent[T any](socket *Socket, event string) T {
	socket.t.Helper()
	var encoded json.RawMessage
	socket.waitUntil(event+" arrives", func() bool {
		if pending := socket.events[event]; len(pending) > 0 {
			encoded, socket.events[event] = pending[0], pending[1:]
		}
		return encoded != nil
	})
	var payload T
	require.NoError(socket.t, json.Unmarshal(encoded, &payload))
	return payload
}

// ListPendingEvents returns the unconsumed payloads of event. A round trip comes
// first, so the result has everything that the socket's node had already emitted.
func (s *Socket) ListPendingEvents(event string) []json.RawMessage {
	s.t.Helper()
	s.Emit("round-trip", nil)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.events[event])
}

// waitUntil evaluates condition under the mutex, and fails early if the socket closes first.
func (s *Socket) waitUntil(description string, condition func() bool) {
	s.t.Helper()
	var isMet bool
	s.server.WaitUntil(description, func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		isMet = condition()
		return isMet || s.isClosed
	})
	require.True(s.t, isMet, "the socket closed while waiting until %s", description)
}

func (s *Socket) readPackets(token string) {
	for {
		_, frame, err := s.connection.ReadMessage()
		if err != nil {
			s.mutex.Lock()
			s.isClosed = true
			s.mutex.Unlock()
			return
		}
		// A failed write closes the connection, which the next read reports.
		switch packet := string(frame); {
		case strings.HasPrefix(packet, packetOpen):
			_ = s.SendFrame(fmt.Sprintf(`%s{"token":%q}`, packetConnect, token))
		case packet == packetPing:
			_ = s.SendFrame(packetPong)
		default:
			s.recordPacket(packet)
		}
	}
}

func (s *Socket) recordPacket(packet string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if packet == packetDisconnect {
		s.wasToldToDisconnect = true
		s.Close()
	} else if data, ok := strings.CutPrefix(packet, packetConnectError); ok {
		var refusal struct {
			Data api.Error `json:"data"`
		}
		_ = json.Unmarshal([]byte(data), &refusal)
		s.connectError = &refusal.Data
	} else if data, ok := strings.CutPrefix(packet, packetEvent); ok {
		var event string
		var payload json.RawMessage
		_ = json.Unmarshal([]byte(data), &[]any{&event, &payload})
		s.events[event] = append(s.events[event], payload)
	} else if data, ok := strings.CutPrefix(packet, packetAcknowledgement); ok {
		encodedID, arguments, _ := strings.Cut(data, "[")
		id, _ := strconv.Atoi(encodedID)
		s.acknowledgements[id] = json.RawMessage(strings.TrimSuffix(arguments, "]"))
	}
}

// Acknowledgement is the server's answer to an event.
type Acknowledgement struct {
	Body json.RawMessage
	// Error is nil if the event succeeded.
	Error *api.Error

	t     testing.TB
	event string
}

// RequireSuccess stops the test if the server refused the event.
func (a *Acknowledgement) RequireSuccess() {
	a.t.Helper()
	require.Nil(a.t, a.Error, "%s: %s", a.event, a.Body)
}

// RequireError stops the test unless the server refused the event with expectedCode.
func (a *Acknowledgement) RequireError(expectedCode api.ErrorCode) {
	a.t.Helper()
	require.NotNil(a.t, a.Error, "%s: %s", a.event, a.Body)
	require.Equal(a.t, expectedCode, a.Error.Code, "%s: %s", a.event, a.Body)
}

// DecodeAcknowledgement requires success and returns the decoded acknowledgement.
func DecodeAcknowledgement[T any](acknowledgement *Acknowledgement) T {
	acknowledgement.t.Helper()
	acknowledgement.RequireSuccess()
	var body T
	require.NoError(acknowledgement.t, json.Unmarshal(acknowledgement.Body, &body))
	return body
}
