package chat

import (
	"bytes"
	"context"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/database"
)

// Handler serves the thread and message routes.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler backed by service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListThreads serves GET /threads.
func (h *Handler) ListThreads(ctx context.Context, request api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	list, err := h.service.ListThreads(ctx, principal.UserID, request.Params.Cursor, database.GetPageSize(request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListThreads200JSONResponse(list), nil
}

// OpenThread serves POST /threads.
func (h *Handler) OpenThread(ctx context.Context, request api.OpenThreadRequestObject) (api.OpenThreadResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	list, err := h.service.OpenThread(ctx, principal.UserID, request.Body.ParticipantID, database.GetPageSize(nil))
	if err != nil {
		return nil, err
	}
	return api.OpenThread200JSONResponse(list), nil
}

// ListMessages serves GET /threads/{id}/messages.
func (h *Handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	list, err := h.service.ListMessages(ctx, principal.UserID, request.ID, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListMessages200JSONResponse(list), nil
}

// GetMessageAttachment serves GET /messages/{id}/attachment.
func (h *Handler) GetMessageAttachment(
	ctx context.Context, request api.GetMessageAttachmentRequestObject,
) (api.GetMessageAttachmentResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	image, err := h.service.ReadAttachment(ctx, principal.UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetMessageAttachment200ImageJpegResponse{Body: bytes.NewReader(image), ContentLength: int64(len(image))}, nil
}
