//go:build integration

package main_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

// splitVisit is a confirmed appointment whose patient and doctor call different processes.
type splitVisit struct {
	cluster
	patient, doctor       *servertest.Client
	patientURL, doctorURL string
	appointment           api.Appointment
}

func newSplitVisit(t *testing.T, c cluster) splitVisit {
	t.Helper()
	v := splitVisit{cluster: c, patientURL: c.startNode(t), doctorURL: c.startNode(t)}
	v.patient, v.doctor = c.NewPatient().WithURL(v.patientURL), c.NewBookableDoctor().WithURL(v.doctorURL)
	v.appointment = v.patient.BookConfirmed(v.doctor, c.getSlotStart())
	return v
}

// moveToNow replaces moving the clock, which the production binary does not allow.
func (v splitVisit) moveToNow(t *testing.T) {
	t.Helper()
	require.NoError(t, v.Autocommit().Exec("UPDATE appointments SET starts_at = now(), ends_at = now() + interval '30 minutes'").Error)
}

// enterCall joins and sends the first update, as the app does.
func (v splitVisit) enterCall(client *servertest.Client) (*servertest.Socket, uuid.UUID) {
	access := servertest.Decode[api.CallAccess](client.PostAppointmentAction(v.appointment.ID, "join", nil))
	socket := client.ConnectSocket()
	socket.Emit("call:update", api.CallUpdate{
		CallChannel: access.CallChannel, ConnectionID: access.ConnectionID, MediaState: api.CallMediaState{VideoState: api.CallVideoStateActive},
	}).RequireSuccess()
	return socket, access.ConnectionID
}

func (v splitVisit) requireMessageCrosses(t *testing.T) {
	t.Helper()
	doctorSocket := v.doctor.ConnectSocket()
	sent := v.patient.ConnectSocket().SendMessage(servertest.NewMessageRequest(v.patient.OpenThread(v.doctor).ID, "Hello"))
	require.Equal(t, sent.ID, servertest.WaitForEvent[api.Message](doctorSocket, "message:new").ID)
}

func TestIntegrationMessageCrossesNodes(t *testing.T) {
	newSplitVisit(t, newCluster(t)).requireMessageCrosses(t)
}

func TestIntegrationNotificationReachesBothNodes(t *testing.T) {
	v := newSplitVisit(t, newCluster(t))
	v.WaitForJobs()
	v.doctor.Put("/me/push-token", api.PushTokenRequest{Token: "token"}).RequireStatus(http.StatusNoContent)
	// Either node can work the push job, so the doctor listens on both.
	sockets := []*servertest.Socket{v.doctor.ConnectSocket(), v.doctor.WithURL(v.patientURL).ConnectSocket()}

	v.patient.PostAppointmentAction(v.appointment.ID, "cancel", nil).RequireStatus(http.StatusOK)

	for _, socket := range sockets {
		assert.Equal(t, api.NotificationKindAppointmentCancelled, servertest.WaitForEvent[api.Notification](socket, "notification:new").Kind)
	}
}

func TestIntegrationPresenceCrossesNodes(t *testing.T) {
	v := newSplitVisit(t, newCluster(t))
	v.moveToNow(t)
	doctorSocket, _ := v.enterCall(v.doctor)

	_, patientConnectionID := v.enterCall(v.patient)

	participant := servertest.WaitForEvent[api.CallParticipant](doctorSocket, "call:participant")
	assert.Equal(t, patientConnectionID, participant.ConnectionID)
	assert.Equal(t, api.CallPresencePresent, participant.Presence)
}

func TestIntegrationCallSignalCrossesNodes(t *testing.T) {
	v := newSplitVisit(t, newCluster(t))
	v.moveToNow(t)
	doctorSocket, doctorConnectionID := v.enterCall(v.doctor)
	patientSocket, patientConnectionID := v.enterCall(v.patient)
	// The offer is larger than one NOTIFY payload.
	offer := api.CallSignal{
		CallChannel: v.appointment.CallChannel, ConnectionID: doctorConnectionID, RecipientConnectionID: patientConnectionID,
		Type: api.CallSignalTypeOffer, Generation: 1, OfferNumber: 1, Sdp: new(strings.Repeat("a=x\r\n", 4000)),
	}

	doctorSocket.Emit("call:signal", offer).RequireSuccess()

	assert.Equal(t, offer, servertest.WaitForEvent[api.CallSignal](patientSocket, "call:signal"))
}

func TestIntegrationSignOutDisconnectsTheSocketOnAnotherNode(t *testing.T) {
	c := newCluster(t)
	patient := c.NewPatient()
	socket := patient.WithURL(c.startNode(t)).ConnectSocket()

	patient.WithURL(c.startNode(t)).Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.True(t, socket.WaitForDisconnect(), "the client must not reconnect")
}

func TestIntegrationImageUploadedOnOneNodeIsReadOnAnother(t *testing.T) {
	v := newSplitVisit(t, newCluster(t))
	proofPath := "/payments/" + v.appointment.Payment.ID.String() + "/proof"

	proof := v.patient.WithURL(v.doctorURL).Get(proofPath).RequireStatus(http.StatusOK)

	assert.Equal(t, "image/jpeg", http.DetectContentType(proof.Body))
}

func TestIntegrationDeletedAccountLeavesNoImageInS3(t *testing.T) {
	c := newCluster(t)
	patient := c.NewPatient().WithURL(c.startNode(t))
	path := patient.UploadImage(api.UploadPurposeMessageAttachment)
	require.True(t, c.s3.hasObject(path))

	patient.Delete("/me").RequireStatus(http.StatusNoContent)

	c.WaitUntil("the image is deleted", func() bool { return !c.s3.hasObject(path) })
}

func TestIntegrationPeriodicJobsTakeEffectOnceOnTwoNodes(t *testing.T) {
	c := newCluster(t)
	c.Clock.Set(time.Now().AddDate(0, 0, -10))
	unpaidPatient, paidPatient := c.NewPatient(), c.NewPatient()
	unpaidPatient.Book(c.NewBookableDoctor(), c.getSlotStart())
	paidPatient.BookConfirmed(c.NewBookableDoctor(), c.getSlotStart())
	paidPatient.UploadImage(api.UploadPurposeMessageAttachment)
	// Only the elected node schedules the jobs. The lock holds its run back until a second run competes with it.
	lock := c.Autocommit().Begin()
	defer lock.Rollback()
	require.NoError(t, lock.Exec("LOCK TABLE doctors, uploads IN EXCLUSIVE MODE").Error)
	c.Clock.Set(time.Now())
	c.startNode(t)
	c.startNode(t)
	var secondRun errgroup.Group
	secondRun.Go(func() error { return c.DB.RunPeriodicJobs(t.Context()) })
	c.WaitUntil("the elected node's run has started", func() bool {
		return c.countRowsWhere(t, "river_job", "kind = 'periodic' AND state = 'running'") > 0
	})

	require.NoError(t, lock.Rollback().Error)

	require.NoError(t, secondRun.Wait())
	c.waitForPeriodicJobs(t)
	assert.Equal(t, 1, c.countRowsWhere(t, "notifications", "kind = 'hold_expired'"))
	assert.Equal(t, 1, c.countRowsWhere(t, "notifications", "kind = 'refund_due'"))
	assert.Equal(t, 1, c.CountRows("refunds"))
	assert.Equal(t, 1, c.countRowsWhere(t, "river_job", "kind = 'delete_blobs'"))
	assert.Zero(t, c.countRowsWhere(t, "river_job", "errors IS NOT NULL"), "failed jobs")
}

func TestIntegrationAnotherNodeTakesOverThePeriodicJobs(t *testing.T) {
	c := newCluster(t)
	leader := c.deployment.startServer(t)
	c.waitForPeriodicJobs(t)
	leader.Kill()
	c.Clock.Set(time.Now().AddDate(0, 0, -10))
	c.NewPatient().Book(c.NewBookableDoctor(), c.getSlotStart())

	c.startNode(t)

	c.WaitUntil("the hold expires", func() bool { return c.countRowsWhere(t, "appointments", "status = 'expired'") == 1 })
}

// waitForPeriodicJobs waits until the first run, which enqueues every periodic job at once, has ended.
func (c cluster) waitForPeriodicJobs(t *testing.T) {
	t.Helper()
	c.WaitUntil("the periodic jobs are enqueued", func() bool { return c.countRowsWhere(t, "river_job", "kind = 'periodic'") > 0 })
	c.WaitForJobs()
}

func (c cluster) countRowsWhere(t *testing.T, table, condition string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, c.Autocommit().Table(table).Where(condition).Count(&rowCount).Error)
	return int(rowCount)
}
