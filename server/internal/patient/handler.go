package patient

import (
	"context"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/auth"
)

// Handler serves a patient's own profile.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler for service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetPatientProfile serves GET /me/patient-profile.
func (h *Handler) GetPatientProfile(ctx context.Context, _ api.GetPatientProfileRequestObject) (api.GetPatientProfileResponseObject, error) {
	principal, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	profile, err := h.service.Get(h.service.db.Autocommit(ctx), principal.UserID)
	if apperror.HasCode(err, api.ErrorCodeProfileRequired) {
		return nil, apperror.NotFound("patient profile")
	}
	if err != nil {
		return nil, err
	}
	return api.GetPatientProfile200JSONResponse(profile.ToAPI()), nil
}

// SavePatientProfile serves PUT /me/patient-profile.
func (h *Handler) SavePatientProfile(ctx context.Context, request api.SavePatientProfileRequestObject) (api.SavePatientProfileResponseObject, error) {
	principal, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	profile, err := h.service.Save(ctx, principal.UserID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SavePatientProfile200JSONResponse(profile.ToAPI()), nil
}
