package servertest

import (
	"crypto/rand"
	"slices"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
)

// OpenThread returns the client's thread with participant.
func (c *Client) OpenThread(participant *Client) api.Thread {
	c.t.Helper()
	return Decode[api.MessageList](c.Post("/threads", api.ThreadRequest{ParticipantID: participant.UserID})).Thread
}

// NewMessageRequest returns a text message with a new client_message_id.
func NewMessageRequest(threadID uuid.UUID, body string) api.MessageSendRequest {
	return api.MessageSendRequest{ThreadID: threadID, ClientMessageID: rand.Text(), Body: &body}
}

// SendMessage requires the server to accept request, and returns the stored message.
func (s *Socket) SendMessage(request api.MessageSendRequest) api.Message {
	s.t.Helper()
	return *DecodeAcknowledgement[api.MessageSendAcknowledgement](s.Emit("message:send", request)).Message
}

// ListNotifications returns the first page of the client's inbox.
func (c *Client) ListNotifications() api.NotificationList {
	c.t.Helper()
	return Decode[api.NotificationList](c.Get("/notifications"))
}

// WaitForPush waits until the gateway has sent a notification of kind to userID, and returns it.
func (s *Server) WaitForPush(userID uuid.UUID, kind api.NotificationKind) api.Notification {
	s.t.Helper()
	var sends []api.Notification
	index := -1
	s.WaitUntil("the push "+string(kind)+" is sent", func() bool {
		sends = s.Push.GetSends(userID)
		index = slices.IndexFunc(sends, func(send api.Notification) bool { return send.Kind == kind })
		return index >= 0
	})
	return sends[index]
}
