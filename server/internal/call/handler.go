package call

import (
	"bytes"
	"context"
	"crypto/rand"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
)

const connectionCheckByteCount = 64 << 10

// Handler serves the HTTP routes of calls.
type Handler struct {
	service *Service
	// connectionCheckBody is random, so that no proxy can compress it.
	connectionCheckBody []byte
}

// NewHandler returns a Handler for service.
func NewHandler(service *Service) *Handler {
	body := make([]byte, connectionCheckByteCount)
	rand.Read(body)
	return &Handler{service: service, connectionCheckBody: body}
}

// JoinCall admits the appointment's patient or doctor to its call.
func (h *Handler) JoinCall(ctx context.Context, request api.JoinCallRequestObject) (api.JoinCallResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	access, err := h.service.Join(ctx, request.ID, principal.UserID)
	if err != nil {
		return nil, err
	}
	return api.JoinCall200JSONResponse(access), nil
}

// GetConnectionCheck returns the bytes whose download the app times.
func (h *Handler) GetConnectionCheck(
	context.Context, api.GetConnectionCheckRequestObject,
) (api.GetConnectionCheckResponseObject, error) {
	return api.GetConnectionCheck200ApplicationOctetStreamResponse{
		Body:          bytes.NewReader(h.connectionCheckBody),
		ContentLength: connectionCheckByteCount,
	}, nil
}
