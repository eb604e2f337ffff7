package directory

import (
	"context"

	"tammeni.app/server/internal/api"
)

// Handler serves the directory's operations to any signed-in user.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler on service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListSpecialties serves GET /specialties.
func (h *Handler) ListSpecialties(ctx context.Context, _ api.ListSpecialtiesRequestObject) (api.ListSpecialtiesResponseObject, error) {
	specialties, err := h.service.ListSpecialties(ctx)
	return api.ListSpecialties200JSONResponse(specialties), err
}

// ListDoctors serves GET /doctors.
func (h *Handler) ListDoctors(ctx context.Context, request api.ListDoctorsRequestObject) (api.ListDoctorsResponseObject, error) {
	doctors, err := h.service.ListDoctors(ctx, request.Params)
	return api.ListDoctors200JSONResponse(doctors), err
}

// GetDoctor serves GET /doctors/{id}.
func (h *Handler) GetDoctor(ctx context.Context, request api.GetDoctorRequestObject) (api.GetDoctorResponseObject, error) {
	profile, err := h.service.GetDoctor(ctx, request.ID)
	return api.GetDoctor200JSONResponse(profile), err
}
