package upload

import (
	"context"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
)

// Handler serves image uploads.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler for service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// CreateUpload serves POST /uploads.
func (h *Handler) CreateUpload(ctx context.Context, request api.CreateUploadRequestObject) (api.CreateUploadResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	path, err := h.service.Create(ctx, principal.UserID, request.Params.Purpose, request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateUpload201JSONResponse{Path: path}, nil
}
