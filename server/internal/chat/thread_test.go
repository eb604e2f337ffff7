package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/servertest"
)

func TestBookingListsOneThreadForBothSides(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	patient, doctor := server.NewPatient(), server.NewBookableDoctor()
	patient.Book(doctor, servertest.DefaultStart)
	patient.Book(doctor, servertest.DefaultStart.Add(time.Hour))

	patientThreads, doctorThreads := listThreads(patient).Items, listThreads(doctor).Items

	require.Len(t, patientThreads, 1)
	require.Equal(t, patientThreads, doctorThreads)
}

func TestThreadNeedsABooking(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	request := api.ThreadRequest{ParticipantID: server.NewBookableDoctor().UserID}

	server.NewPatient().Post("/threads", request).RequireError(http.StatusForbidden, api.ErrorCodeBookingRequired)
}

func TestThreadsPageByLatestActivity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Advance(time.Minute)
	laterPatient := f.NewPatient()
	laterPatient.Book(f.doctor, servertest.DefaultStart.Add(time.Hour))
	f.Clock.Advance(time.Minute)
	f.sendAsPatient("Hello")

	first := servertest.Decode[api.ThreadList](f.doctor.Get("/threads?limit=1"))
	second := servertest.Decode[api.ThreadList](f.doctor.Get("/threads?limit=1&cursor=" + *first.NextCursor))

	require.Equal(t, f.patient.UserID, first.Items[0].Patient.ID)
	require.Equal(t, laterPatient.UserID, second.Items[0].Patient.ID)
}

func TestThreadListHasTheLastMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("First", "Second")

	require.Equal(t, "Second", listThreads(f.doctor).Items[0].LastMessage.Body)
}

func TestHistoryPagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("1", "2", "3")

	first := f.listMessages(f.doctor, "?limit=2")
	second := f.listMessages(f.doctor, "?limit=2&cursor="+*first.NextCursor)

	require.Equal(t, []string{"3", "2"}, listBodies(first))
	require.Equal(t, []string{"1"}, listBodies(second))
}

func TestCatchUpPagesOldestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("1", "2", "3", "4")

	first := f.listMessages(f.doctor, "?after_sequence_number=1&limit=2")
	second := f.listMessages(f.doctor, "?limit=2&cursor="+*first.NextCursor)

	require.Equal(t, []string{"2", "3"}, listBodies(first))
	require.Equal(t, []string{"4"}, listBodies(second))
}

func TestSomeoneElsesThreadIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("Hello")

	for _, outsider := range []*servertest.Client{f.NewPatient(), f.NewVerifiedDoctor(), f.NewStaff()} {
		socket := outsider.ConnectSocket()
		outsider.Get(f.getMessagesPath()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		socket.Emit("message:send", f.newRequest("Hello")).RequireError(api.ErrorCodeNotFound)
		socket.Emit("thread:join", api.ThreadJoinRequest{ThreadID: f.threadID}).RequireError(api.ErrorCodeNotFound)
		socket.Emit("message:read", api.MessageReadRequest{ThreadID: f.threadID, SequenceNumber: 1}).RequireError(api.ErrorCodeNotFound)
	}
}

func TestCancelledAppointmentClosesTheThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("Hello")

	f.cancelAppointment()

	f.patientSocket.Emit("message:send", f.newRequest("Hello")).RequireError(api.ErrorCodeBookingRequired)
	require.Equal(t, new(api.ThreadClosedReasonNoBooking), f.getThread(f.patient).ClosedReason)
}

func TestExpiredHoldIsNotABooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Clock.Set(f.appointment.HoldExpiresAt.Add(time.Minute))
	f.RunPeriodicJobs()

	f.patientSocket.Emit("message:send", f.newRequest("Hello")).RequireError(api.ErrorCodeBookingRequired)
}

func TestClosedThreadWithoutMessagesIsNotListed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.cancelAppointment()

	require.Empty(t, listThreads(f.patient).Items)
}

func TestThreadClosesFourteenDaysAfterTheVisit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.completeAppointment()
	closesAt := f.appointment.EndsAt.Add(followUpPeriod)
	require.True(t, closesAt.Equal(*f.getThread(f.patient).ClosesAt))

	f.Clock.Set(closesAt.Add(-time.Second))
	f.sendAsPatient("Just in time")
	f.Clock.Set(closesAt)

	f.patientSocket.Emit("message:send", f.newRequest("Too late")).RequireError(api.ErrorCodeThreadClosed)
}

func TestClosedThreadStaysReadable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("Hello")
	f.completeAppointment()
	f.Clock.Set(f.appointment.EndsAt.Add(followUpPeriod))

	list := f.listMessages(f.patient, "")

	require.Equal(t, []string{"Hello"}, listBodies(list))
	require.Equal(t, new(api.ThreadClosedReasonFollowUpEnded), list.Thread.ClosedReason)
}

func TestNewBookingReopensTheThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.cancelAppointment()

	f.patient.Book(f.doctor, servertest.DefaultStart)

	require.True(t, f.getThread(f.patient).IsOpen)
}

func TestRevokedDoctorLosesMessaging(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("Hello")

	f.RevokeDoctor(f.doctor)

	require.Equal(t, api.ThreadList{Items: []api.Thread{}}, listThreads(f.doctor))
	f.doctor.Get(f.getMessagesPath()).RequireError(http.StatusForbidden, api.ErrorCodeDoctorNotVerified)
	f.doctorSocket.Emit("message:send", f.newRequest("Hello")).RequireError(api.ErrorCodeDoctorNotVerified)
}

func TestRevocationClosesThePatientsThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("Hello")
	f.completeAppointment()

	f.RevokeDoctor(f.doctor)

	f.patientSocket.Emit("message:send", f.newRequest("Hello")).RequireError(api.ErrorCodeThreadClosed)
	require.Equal(t, new(api.ThreadClosedReasonDoctorUnavailable), f.getThread(f.patient).ClosedReason)
}

func TestExportHasBothSidesInOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("Question")
	f.doctorSocket.SendMessage(f.newRequest("Answer"))

	messages, err := f.Services.Chat.ExportMessages(f.Autocommit(), f.patient.UserID)

	require.NoError(t, err)
	require.Equal(t, []string{"Question", "Answer"}, listBodies(api.MessageList{Items: messages}))
}

func TestDeletionRemovesTheThreadForTheOtherSide(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	message := f.patientSocket.SendMessage(f.newAttachmentRequest(f.patient))
	f.completeAppointment()

	f.Transact(func(tx *database.Tx) error {
		if err := f.Services.Chat.DeleteUserData(tx, f.patient.UserID); err != nil {
			return err
		}
		return f.Services.Auth.DeleteUserData(tx, f.patient.UserID)
	})

	require.Empty(t, listThreads(f.doctor).Items)
	require.Empty(t, f.listMessageNotifications())
	f.WaitForJobs()
	_, err := f.Services.Uploads.Read(t.Context(), *message.AttachmentPath)
	require.True(t, apperror.HasCode(err, api.ErrorCodeNotFound))
}
