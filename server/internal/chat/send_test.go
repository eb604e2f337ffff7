package chat_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/servertest"
)

func TestMessageSentBeforeThreadJoinIsStoredAndDelivered(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	sent := f.patientSocket.SendMessage(f.newRequest("Hello"))

	require.Equal(t, sent, servertest.WaitForEvent[api.Message](f.doctorSocket, "message:new"))
	require.Equal(t, []string{"Hello"}, listBodies(f.listMessages(f.doctor, "")))
}

func TestMessageReachesARecipientOnAnotherNode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	remoteSocket := f.doctor.WithNode(f.StartNode()).ConnectSocket()

	sent := f.patientSocket.SendMessage(f.newRequest("Hello"))

	require.Equal(t, sent.ID, servertest.WaitForEvent[api.Message](remoteSocket, "message:new").ID)
}

func TestMessageReachesNobodyElse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherSocket := f.NewPatient().ConnectSocket()

	f.sendAsPatient("Hello")

	require.Empty(t, otherSocket.ListPendingEvents("message:new"))
}

func TestRepeatedSendReturnsTheFirstMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.newRequest("Hello")
	first := f.patientSocket.SendMessage(request)

	repeated := f.patientSocket.SendMessage(request)

	require.Equal(t, first.ID, repeated.ID)
	require.Len(t, f.doctorSocket.ListPendingEvents("message:new"), 1)
}

func TestRepeatedSendLeavesNoGapInTheSequence(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.newRequest("Hello")
	f.patientSocket.SendMessage(request)
	f.patientSocket.SendMessage(request)

	require.EqualValues(t, 2, f.patientSocket.SendMessage(f.newRequest("Next")).SequenceNumber)
}

func TestRepeatedSendSucceedsAfterTheThreadHasClosed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.newAttachmentRequest(f.patient)
	first := f.patientSocket.SendMessage(request)
	f.cancelAppointment()

	require.Equal(t, first.ID, f.patientSocket.SendMessage(request).ID)
}

func TestClientMessageIDOfAnotherThreadIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherDoctor := f.NewBookableDoctor()
	f.patient.Book(otherDoctor, servertest.DefaultStart.AddDate(0, 0, 1))
	request := f.newRequest("Hello")
	f.patientSocket.SendMessage(request)

	request.ThreadID = f.patient.OpenThread(otherDoctor).ID

	f.patientSocket.Emit("message:send", request).RequireError(api.ErrorCodeIdempotencyKeyReused)
}

func TestConcurrentSendsGetConsecutiveSequenceNumbers(t *testing.T) {
	t.Parallel()
	const messagesPerSocket = 10
	f := newFixture(t)
	sockets := []*servertest.Socket{f.patientSocket, f.doctorSocket, f.patient.ConnectSocket(), f.doctor.ConnectSocket()}

	var senders sync.WaitGroup
	for _, socket := range sockets {
		senders.Go(func() {
			for range messagesPerSocket {
				socket.Emit("message:send", f.newRequest("Hello"))
			}
		})
	}
	senders.Wait()

	messages := f.listMessages(f.patient, "?after_sequence_number=0&limit=100").Items
	require.Len(t, messages, len(sockets)*messagesPerSocket)
	for index, message := range messages {
		require.EqualValues(t, index+1, message.SequenceNumber)
	}
}

func TestAcceptedBodies(t *testing.T) {
	t.Parallel()
	const mixedScript = "خذ Panadol 500 mg مرتين يوميا."
	const markup = `<b>1 < 2</b> '; --`
	tests := map[string]struct{ body, expected string }{
		"2,000 Arabic letters":       {strings.Repeat("م", 2000), strings.Repeat("م", 2000)},
		"2,000 emoji":                {strings.Repeat("😀", 2000), strings.Repeat("😀", 2000)},
		"mixed scripts get no marks": {mixedScript, mixedScript},
		"markup stays text":          {markup, markup},
		"stray spaces and marks":     {" \u200fHello\x00\n", "Hello"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)

			f.sendAsPatient(test.body)

			require.Equal(t, []string{test.expected}, listBodies(f.listMessages(f.doctor, "")))
		})
	}
}

func TestRefusedRequests(t *testing.T) {
	t.Parallel()
	tests := map[string]struct {
		edit     func(request *api.MessageSendRequest)
		expected api.ErrorCode
	}{
		"no body":           {func(r *api.MessageSendRequest) { r.Body = nil }, api.ErrorCodeMessageEmpty},
		"blank body":        {func(r *api.MessageSendRequest) { r.Body = new(" \u200f\n") }, api.ErrorCodeMessageEmpty},
		"2,001 letters":     {func(r *api.MessageSendRequest) { r.Body = new(strings.Repeat("م", 2001)) }, api.ErrorCodeMessageTooLong},
		"NUL in the id":     {func(r *api.MessageSendRequest) { r.ClientMessageID = "a\x00" }, api.ErrorCodeInvalidRequest},
		"unknown image":     {func(r *api.MessageSendRequest) { r.AttachmentPath = new("missing\x00") }, api.ErrorCodeInvalidAttachment},
		"unknown thread id": {func(r *api.MessageSendRequest) { r.ThreadID[0] ^= 1 }, api.ErrorCodeNotFound},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			request := f.newRequest("Hello")
			test.edit(&request)

			f.patientSocket.Emit("message:send", request).RequireError(test.expected)

			require.Zero(t, f.CountRows("messages"))
		})
	}
}

func TestSendPastTheRateIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(serverConfig *config.Config) { serverConfig.Limits.EventsPerMinute = 1 })

	f.WaitUntil("a send is rate limited", func() bool {
		refusal := f.patientSocket.Emit("message:send", f.newRequest("Hello")).Error
		return refusal != nil && refusal.Code == api.ErrorCodeRateLimited
	})
}

func TestBodyIsEncryptedAtRest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendAsPatient("chest pain")

	var storedBody []byte
	require.NoError(t, f.Autocommit().Raw("SELECT body FROM messages").Row().Scan(&storedBody))

	require.NotContains(t, string(storedBody), "chest pain")
}

func TestRecipientReadsAnAttachment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	message := f.patientSocket.SendMessage(f.newAttachmentRequest(f.patient))

	response := f.doctor.Get("/messages/" + message.ID.String() + "/attachment").RequireStatus(http.StatusOK)

	require.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
}

func TestAttachmentIsHiddenFromOthers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	message := f.patientSocket.SendMessage(f.newAttachmentRequest(f.patient))

	for _, outsider := range []*servertest.Client{f.NewPatient(), f.NewVerifiedDoctor(), f.NewStaff()} {
		outsider.Get("/messages/"+message.ID.String()+"/attachment").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestSomeoneElsesUploadIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.patientSocket.Emit("message:send", f.newAttachmentRequest(f.doctor)).RequireError(api.ErrorCodeInvalidAttachment)
}

func TestUploadOfAnotherMessageIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.newAttachmentRequest(f.patient)
	f.patientSocket.SendMessage(request)

	request.ClientMessageID = "another"

	f.patientSocket.Emit("message:send", request).RequireError(api.ErrorCodeInvalidAttachment)
}
