//go:build integration

package main_test

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/bench/socketclient"
	"tammeni.app/server/dev/serverprocess"
	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

const (
	workerCount = 8
	retryDelay  = 50 * time.Millisecond
)

// The failures that a fault can cause. Any other error code is recorded under its own name.
const (
	failureHTTPConnection = "HTTP connection error"
	failureSocketClosed   = "socket closed"
	failureUnavailable    = string(api.ErrorCodeServiceUnavailable)
)

// mixedLoad is a few patients who each book, pay, send a message and cancel, in a loop, on two nodes.
// Like the app, they repeat a failed request with the same key; each attempt goes to the other node.
type mixedLoad struct {
	cluster
	t          *testing.T
	staff      *servertest.Client
	image      []byte
	nodes      [2]atomic.Pointer[serverprocess.Process]
	workers    []*worker
	running    sync.WaitGroup
	isStopping atomic.Bool

	mutex         sync.Mutex
	failureCounts map[string]int
}

// worker is one patient. Only its goroutine touches the fields other than iterationCount until the load stops.
type worker struct {
	load            *mixedLoad
	patient, doctor *servertest.Client
	socket          *socketclient.Socket
	attemptCount    int
	iterationCount  atomic.Int64

	// What the server acknowledged.
	appointmentIDs, paymentIDs []uuid.UUID
	clientMessageIDs           []string
}

func startMixedLoad(t *testing.T, c cluster) *mixedLoad {
	t.Helper()
	load := &mixedLoad{cluster: c, t: t, staff: c.NewStaff(), image: servertest.NewJPEG(t, 16, 16), failureCounts: map[string]int{}}
	for index := range load.nodes {
		load.nodes[index].Store(c.deployment.startServer(t))
	}
	for index := range workerCount {
		load.workers = append(load.workers, &worker{load: load, patient: c.NewPatient(), doctor: c.NewBookableDoctor(), attemptCount: index})
	}
	// The test's context ends before this runs, which stops the workers of a failed test.
	t.Cleanup(load.running.Wait)
	for _, started := range load.workers {
		load.running.Go(func() { started.run(t.Context()) })
	}
	load.waitForProgress()
	return load
}

// waitForProgress waits until every worker has run a whole iteration that began after this call.
func (l *mixedLoad) waitForProgress() {
	l.t.Helper()
	expectedCounts := make([]int64, len(l.workers))
	for index, current := range l.workers {
		expectedCounts[index] = current.iterationCount.Load() + 2
	}
	for index, current := range l.workers {
		l.WaitUntil("the load makes progress", func() bool { return current.iterationCount.Load() >= expectedCounts[index] || l.t.Failed() })
	}
}

func (l *mixedLoad) recordFailure(failure string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.failureCounts[failure]++
}

func (l *mixedLoad) waitForFailures(failure string) {
	l.t.Helper()
	l.WaitUntil("clients get "+failure, func() bool {
		l.mutex.Lock()
		defer l.mutex.Unlock()
		return l.failureCounts[failure] >= workerCount
	})
}

// stopAndVerify requires that the load recovers, that the database holds exactly what was
// acknowledged, and that clients saw no failure other than allowedFailures.
func (l *mixedLoad) stopAndVerify(allowedFailures ...string) {
	l.t.Helper()
	l.waitForProgress()
	l.isStopping.Store(true)
	l.running.Wait()

	var appointmentIDs, paymentIDs []uuid.UUID
	var clientMessageIDs []string
	for _, stopped := range l.workers {
		appointmentIDs = append(appointmentIDs, stopped.appointmentIDs...)
		paymentIDs = append(paymentIDs, stopped.paymentIDs...)
		clientMessageIDs = append(clientMessageIDs, stopped.clientMessageIDs...)
	}
	assert.ElementsMatch(l.t, appointmentIDs, listColumn[uuid.UUID](l, "appointments", "id"), "appointments")
	assert.ElementsMatch(l.t, paymentIDs, listColumn[uuid.UUID](l, "payments", "id"), "payments")
	assert.ElementsMatch(l.t, paymentIDs, listColumn[uuid.UUID](l, "refunds", "payment_id"), "refunds")
	assert.ElementsMatch(l.t, clientMessageIDs, listColumn[string](l, "messages", "client_message_id"), "messages")
	for _, proofPath := range listColumn[string](l, "payments", "proof_path") {
		assert.True(l.t, l.s3.hasObject(proofPath), "the image store lacks %s", proofPath)
	}
	for failure := range l.failureCounts {
		assert.Contains(l.t, allowedFailures, failure)
	}
	l.t.Logf("%d bookings, payments, messages and refunds; failed attempts: %v", len(appointmentIDs), l.failureCounts)
}

func listColumn[T any](l *mixedLoad, table, column string) []T {
	var values []T
	require.NoError(l.t, l.Autocommit().Table(table).Pluck(column, &values).Error)
	return values
}

func (w *worker) run(ctx context.Context) {
	defer w.closeSocket()
	for !w.load.isStopping.Load() && ctx.Err() == nil && !w.load.t.Failed() {
		var appointment api.Appointment
		var upload api.Upload
		var payment api.Payment
		var messages api.MessageList
		withKey := w.patient.WithHeader("Idempotency-Key", rand.Text())

		w.post(ctx, withKey, "/appointments", servertest.NewAppointmentRequest(w.doctor, w.load.getSlotStart()), &appointment)
		appointmentPath := "/appointments/" + appointment.ID.String()
		w.post(ctx, w.patient.WithHeader("Content-Type", "image/jpeg"), "/uploads?purpose=payment_proof", w.load.image, &upload)
		proof := api.PaymentRequest{ProofPath: upload.Path, Method: api.TransferMethodInstapay, Sender: "salma@instapay"}
		w.post(ctx, withKey, appointmentPath+"/payments", proof, &payment)
		w.post(ctx, w.load.staff, "/staff/payments/"+payment.ID.String()+"/confirm", nil, new(any), api.ErrorCodeAlreadyReviewed)
		w.post(ctx, w.patient, "/threads", api.ThreadRequest{ParticipantID: w.doctor.UserID}, &messages)
		message := servertest.NewMessageRequest(messages.Thread.ID, "Hello")
		w.retry(ctx, func(url string, _ bool) string { return w.sendMessage(ctx, url, message) })
		w.post(ctx, w.patient, appointmentPath+"/cancel", nil, new(any), api.ErrorCodeStaleState)

		w.appointmentIDs, w.paymentIDs = append(w.appointmentIDs, appointment.ID), append(w.paymentIDs, payment.ID)
		w.clientMessageIDs = append(w.clientMessageIDs, message.ClientMessageID)
		w.iterationCount.Add(1)
	}
}

// retry repeats attempt until it returns no failure. It fails the test if that takes longer than WaitTimeout.
func (w *worker) retry(ctx context.Context, attempt func(url string, isRepeat bool) (failure string)) {
	deadline := time.Now().Add(servertest.WaitTimeout)
	for isRepeat := false; ctx.Err() == nil && !w.load.t.Failed(); isRepeat = true {
		w.attemptCount++
		failure := attempt(w.load.nodes[w.attemptCount%len(w.load.nodes)].Load().URL, isRepeat)
		if failure == "" {
			return
		}
		w.load.recordFailure(failure)
		assert.True(w.load.t, time.Now().Before(deadline), "a request still fails with %s", failure)
		time.Sleep(retryDelay)
	}
}

// post sends body, which is an image if it is a []byte. A request without an idempotency key
// answers one of repeatCodes when an earlier attempt took effect but lost its response.
func (w *worker) post(ctx context.Context, client *servertest.Client, path string, body, result any, repeatCodes ...api.ErrorCode) {
	w.retry(ctx, func(url string, isRepeat bool) string {
		content := body
		if image, isImage := body.([]byte); isImage {
			content = bytes.NewReader(image)
		}
		response, err := client.WithURL(url).TrySend(http.MethodPost, path, content)
		if err != nil {
			return failureHTTPConnection
		}
		code := response.GetError().Code
		if code == "" {
			assert.NoError(w.load.t, json.Unmarshal(response.Body, result))
		}
		if isRepeat && slices.Contains(repeatCodes, code) {
			return ""
		}
		return string(code)
	})
}

func (w *worker) sendMessage(ctx context.Context, url string, message api.MessageSendRequest) (failure string) {
	var err error
	if w.socket == nil {
		w.socket, err = socketclient.Connect(ctx, url, w.patient.Token)
	}
	if err == nil {
		err = w.socket.Emit("message:send", message)
	}
	if err == nil {
		return ""
	}
	w.closeSocket()
	if refusal, isRefusal := errors.AsType[*socketclient.RefusalError](err); isRefusal {
		return string(refusal.Body.Code)
	}
	return failureSocketClosed
}

func (w *worker) closeSocket() {
	if w.socket != nil {
		w.socket.Close()
		w.socket = nil
	}
}
