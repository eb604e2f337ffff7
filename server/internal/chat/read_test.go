package chat_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

func TestUnreadCountHasOnlyTheOtherSidesUnreadMessages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("1", "2", "3")
	f.doctorSocket.SendMessage(f.newRequest("Reply"))

	f.readAsDoctor(1)

	list := listThreads(f.doctor)
	require.Equal(t, 2, list.Items[0].UnreadCount)
	require.Equal(t, 2, list.UnreadCount)
}

func TestReadIsReportedToTheSender(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("Hello")

	f.readAsDoctor(1)

	event := servertest.WaitForEvent[api.MessageReadEvent](f.patientSocket, "message:read")
	require.Equal(t, f.doctor.UserID, event.ReaderID)
	require.EqualValues(t, 1, event.SequenceNumber)
}

func TestReadSetsTheTimeOnReceivedMessagesOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("Question")
	f.doctorSocket.SendMessage(f.newRequest("Answer"))

	f.readAsDoctor(2)

	messages := f.listMessages(f.patient, "?after_sequence_number=0").Items
	require.NotNil(t, messages[0].ReadAt)
	require.Nil(t, messages[1].ReadAt)
}

func TestReadPositionNeverMovesBack(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("1", "2")
	f.readAsDoctor(2)

	f.readAsDoctor(1)

	require.EqualValues(t, 2, f.getThread(f.patient).OtherReadSequenceNumber)
}

func TestReadPositionStopsAtTheLastMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("1")
	f.readAsDoctor(1000)

	f.sendAsPatient("2")

	require.Equal(t, 1, f.getThread(f.doctor).UnreadCount)
}
