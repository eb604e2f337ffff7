package chat_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

func (f *fixture) joinThread(socket *servertest.Socket) api.ThreadJoinAcknowledgement {
	acknowledgement := socket.Emit("thread:join", api.ThreadJoinRequest{ThreadID: f.threadID})
	return servertest.DecodeAcknowledgement[api.ThreadJoinAcknowledgement](acknowledgement)
}

// listMessageNotifications returns the doctor's notifications about messages.
func (f *fixture) listMessageNotifications() []api.Notification {
	return slices.DeleteFunc(f.doctor.ListNotifications().Items, func(notification api.Notification) bool {
		return notification.Kind != api.NotificationKindMessageReceived
	})
}

func TestJoinReturnsTheLastSequenceNumber(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("1", "2")

	require.EqualValues(t, 2, *f.joinThread(f.doctorSocket).LastSequenceNumber)
}

func TestAwayRecipientGetsOneNotificationPerThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.joinThread(f.patientSocket)

	f.sendAsPatient("1", "2")
	f.patientSocket.SendMessage(f.newAttachmentRequest(f.patient))

	require.Len(t, f.listMessageNotifications(), 1)
	require.Equal(t, &f.threadID, f.WaitForPush(f.doctor.UserID, api.NotificationKindMessageReceived).ThreadID)
}

func TestSendersOwnNotificationDoesNotSuppressTheRecipients(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.doctorSocket.SendMessage(f.newRequest("Question"))

	f.sendAsPatient("Answer")

	require.Len(t, f.listMessageNotifications(), 1)
}

func TestReadingTheThreadMarksItsNotificationAsRead(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("Hello")

	f.readAsDoctor(1)

	require.NotNil(t, f.listMessageNotifications()[0].ReadAt)
}

func TestMessageAfterReadingNotifiesAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("1")
	f.readAsDoctor(1)

	f.sendAsPatient("2")

	require.Len(t, f.listMessageNotifications(), 2)
}

func TestRecipientWithTheThreadOnScreenIsNotNotified(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.joinThread(f.doctorSocket)

	f.sendAsPatient("Hello")
	f.patientSocket.SendMessage(f.newAttachmentRequest(f.patient))

	require.Empty(t, f.listMessageNotifications())
}

func TestRecipientIsNotifiedOnceNoLongerViewing(t *testing.T) {
	t.Parallel()
	tests := map[string]func(f *fixture){
		"left the thread": func(f *fixture) {
			f.doctorSocket.Emit("thread:leave", api.ThreadJoinRequest{ThreadID: f.threadID}).RequireSuccess()
		},
		"disconnected": func(f *fixture) {
			f.doctorSocket.Close()
			f.WaitUntil("the viewer is deleted", func() bool { return f.CountRows("thread_viewers") == 0 })
		},
		"did not renew the lease": func(f *fixture) { f.Clock.Advance(45 * time.Second) },
	}
	for name, stopViewing := range tests {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.joinThread(f.doctorSocket)
			stopViewing(f)

			f.sendAsPatient("Hello")

			require.Len(t, f.listMessageNotifications(), 1)
		})
	}
}

func TestPeriodicJobDeletesExpiredViewers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.joinThread(f.doctorSocket)
	f.Clock.Advance(time.Minute)

	f.RunPeriodicJobs()

	require.Zero(t, f.CountRows("thread_viewers"))
}
