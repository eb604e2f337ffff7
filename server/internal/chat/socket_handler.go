package chat

import (
	"context"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/realtime"
)

const (
	eventMessageSend = "message:send"
	eventMessageNew  = "message:new"
	eventMessageRead = "message:read"
	eventThreadJoin  = "thread:join"
	eventThreadLeave = "thread:leave"
)

// RegisterSocketEvents makes hub route the chat events to h.
func (h *Handler) RegisterSocketEvents(hub *realtime.Hub) {
	realtime.Handle(hub, eventMessageSend, "MessageSendRequest", h.sendMessage)
	realtime.Handle(hub, eventMessageRead, "MessageReadRequest", h.markRead)
	realtime.Handle(hub, eventThreadJoin, "ThreadJoinRequest", h.joinThread)
	realtime.Handle(hub, eventThreadLeave, "ThreadJoinRequest", h.leaveThread)
	hub.OnDisconnect(h.service.deleteSocketViewer)
}

func (h *Handler) sendMessage(ctx context.Context, client realtime.Client, request api.MessageSendRequest) (api.MessageSendAcknowledgement, error) {
	message, err := h.service.SendMessage(ctx, client, request)
	return api.MessageSendAcknowledgement{Message: &message}, err
}

func (h *Handler) markRead(ctx context.Context, client realtime.Client, request api.MessageReadRequest) (api.Acknowledgement, error) {
	return api.Acknowledgement{}, h.service.MarkRead(ctx, client.UserID, request.ThreadID, request.SequenceNumber)
}

func (h *Handler) joinThread(ctx context.Context, client realtime.Client, request api.ThreadJoinRequest) (api.ThreadJoinAcknowledgement, error) {
	lastSequenceNumber, err := h.service.JoinThread(ctx, client, request.ThreadID)
	return api.ThreadJoinAcknowledgement{LastSequenceNumber: &lastSequenceNumber}, err
}

func (h *Handler) leaveThread(ctx context.Context, client realtime.Client, request api.ThreadJoinRequest) (api.Acknowledgement, error) {
	return api.Acknowledgement{}, h.service.LeaveThread(ctx, client, request.ThreadID)
}
