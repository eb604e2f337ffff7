//go:build integration

package main_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

func TestIntegrationKilledServersLoseNothing(t *testing.T) {
	const killCount = 4
	load := startMixedLoad(t, newCluster(t))

	for index := range killCount {
		node := &load.nodes[index%len(load.nodes)]
		node.Load().Kill()
		load.waitForProgress()
		node.Store(load.deployment.startServer(t))
	}

	load.stopAndVerify(failureHTTPConnection, failureSocketClosed)
}

func TestIntegrationPostgresRestartLosesNothing(t *testing.T) {
	for _, mode := range []string{"fast", "immediate"} {
		t.Run(mode, func(t *testing.T) {
			postgres := startPostgres(t)
			load := startMixedLoad(t, newClusterOn(t, postgres))

			postgres.stop(t, mode)
			load.waitForFailures(failureUnavailable)
			postgres.start(t)

			load.stopAndVerify(failureUnavailable, failureSocketClosed)
		})
	}
}

func TestIntegrationImageStoreOutageLosesNothing(t *testing.T) {
	load := startMixedLoad(t, newCluster(t))

	load.s3.isFailing.Store(true)
	load.waitForFailures(failureUnavailable)
	load.s3.isFailing.Store(false)

	load.stopAndVerify(failureUnavailable, failureSocketClosed)
}

func TestIntegrationImageStoreOutageAffectsOnlyImages(t *testing.T) {
	c := newCluster(t)
	patient := c.NewPatient().WithURL(c.startNode(t))

	c.s3.isFailing.Store(true)

	patient.PostUpload(api.UploadPurposePaymentProof, bytes.NewReader(servertest.NewJPEG(t, 16, 16))).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	patient.PostBooking(c.NewBookableDoctor(), c.getSlotStart()).RequireStatus(http.StatusCreated)
}

func TestIntegrationEventsCrossNodesAgainAfterAPostgresCrash(t *testing.T) {
	postgres := startPostgres(t)
	v := newSplitVisit(t, newClusterOn(t, postgres))
	sockets := []*servertest.Socket{v.patient.ConnectSocket(), v.doctor.ConnectSocket()}

	postgres.crashAndRestart(t)

	for _, socket := range sockets {
		assert.False(t, socket.WaitForDisconnect(), "the client must reconnect")
	}
	v.requireMessageCrosses(t)
}

func TestIntegrationJobsRunAgainAfterAPostgresCrash(t *testing.T) {
	postgres := startPostgres(t)
	c := newClusterOn(t, postgres)
	patient := c.NewPatient().WithURL(c.startNode(t))
	path := patient.UploadImage(api.UploadPurposeMessageAttachment)

	postgres.crashAndRestart(t)

	patient.Delete("/me").RequireStatus(http.StatusNoContent)
	c.WaitUntil("the job deletes the image", func() bool { return !c.s3.hasObject(path) })
}

func TestIntegrationBackupRestoresIntoAnEmptyDatabase(t *testing.T) {
	postgres := startPostgres(t)
	c := newClusterOn(t, postgres)
	patient := c.NewPatient().WithURL(c.startNode(t))
	expected := patient.BookConfirmed(c.NewBookableDoctor(), c.getSlotStart())
	postgres.run(t, "pg_dump", "--format=custom", "--file=tammeni.dump", postgres.url)
	postgres.run(t, "createdb", "--maintenance-db="+postgres.url, "restored")
	restoredURL := strings.Replace(postgres.url, "/postgres?", "/restored?", 1)

	postgres.run(t, "pg_restore", "--no-owner", "--exit-on-error", "--dbname="+restoredURL, "tammeni.dump")

	c.deployment.Environment["DATABASE_URL"] = restoredURL
	patient = patient.WithURL(c.startNode(t))
	assert.Equal(t, expected, patient.GetAppointment(expected.ID))
	patient.Get("/payments/" + expected.Payment.ID.String() + "/proof").RequireStatus(http.StatusOK)
}
