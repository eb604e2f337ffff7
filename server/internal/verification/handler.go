package verification

import (
	"bytes"
	"context"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
)

// Handler serves the operations on credentials and their review.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler on service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetCredentials serves GET /me/credentials.
func (h *Handler) GetCredentials(ctx context.Context, _ api.GetCredentialsRequestObject) (api.GetCredentialsResponseObject, error) {
	caller, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	saved, err := h.service.GetCredentials(ctx, caller.UserID)
	return api.GetCredentials200JSONResponse(saved), err
}

// SaveCredentialsDraft serves PUT /me/credentials/draft.
func (h *Handler) SaveCredentialsDraft(ctx context.Context, request api.SaveCredentialsDraftRequestObject) (api.SaveCredentialsDraftResponseObject, error) {
	caller, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	saved, err := h.service.SaveDraft(ctx, caller.UserID, *request.Body)
	return api.SaveCredentialsDraft200JSONResponse(saved), err
}

// SubmitCredentials serves PUT /me/credentials.
func (h *Handler) SubmitCredentials(ctx context.Context, request api.SubmitCredentialsRequestObject) (api.SubmitCredentialsResponseObject, error) {
	caller, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	saved, err := h.service.Submit(ctx, caller.UserID, *request.Body)
	return api.SubmitCredentials200JSONResponse(saved), err
}

// GetDoctorPhoto serves GET /doctors/{id}/photo.
func (h *Handler) GetDoctorPhoto(ctx context.Context, request api.GetDoctorPhotoRequestObject) (api.GetDoctorPhotoResponseObject, error) {
	caller, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	image, err := h.service.ReadPhoto(ctx, caller, request.ID)
	return api.GetDoctorPhoto200ImageJpegResponse{Body: bytes.NewReader(image), ContentLength: int64(len(image))}, err
}

// GetDoctorLicense serves GET /doctors/{id}/license.
func (h *Handler) GetDoctorLicense(ctx context.Context, request api.GetDoctorLicenseRequestObject) (api.GetDoctorLicenseResponseObject, error) {
	caller, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	image, err := h.service.ReadLicense(ctx, caller, request.ID)
	return api.GetDoctorLicense200ImageJpegResponse{Body: bytes.NewReader(image), ContentLength: int64(len(image))}, err
}

// GetStaffSummary serves GET /staff/summary.
func (h *Handler) GetStaffSummary(ctx context.Context, _ api.GetStaffSummaryRequestObject) (api.GetStaffSummaryResponseObject, error) {
	if _, err := auth.RequireStaff(ctx); err != nil {
		return nil, err
	}
	summary, err := h.service.GetStaffSummary(ctx)
	return api.GetStaffSummary200JSONResponse(summary), err
}

// ListStaffDoctors serves GET /staff/doctors.
func (h *Handler) ListStaffDoctors(ctx context.Context, request api.ListStaffDoctorsRequestObject) (api.ListStaffDoctorsResponseObject, error) {
	if _, err := auth.RequireStaff(ctx); err != nil {
		return nil, err
	}
	doctors, err := h.service.ListStaffDoctors(ctx, request.Params)
	return api.ListStaffDoctors200JSONResponse(doctors), err
}

// GetStaffDoctor serves GET /staff/doctors/{id}.
func (h *Handler) GetStaffDoctor(ctx context.Context, request api.GetStaffDoctorRequestObject) (api.GetStaffDoctorResponseObject, error) {
	if _, err := auth.RequireStaff(ctx); err != nil {
		return nil, err
	}
	staffDoctor, err := h.service.GetStaffDoctor(ctx, request.ID)
	return api.GetStaffDoctor200JSONResponse(staffDoctor), err
}

// ApproveDoctor serves POST /staff/doctors/{id}/approve.
func (h *Handler) ApproveDoctor(ctx context.Context, request api.ApproveDoctorRequestObject) (api.ApproveDoctorResponseObject, error) {
	caller, err := auth.RequireStaff(ctx)
	if err != nil {
		return nil, err
	}
	staffDoctor, err := h.service.Approve(ctx, caller.UserID, request.ID, request.Body.SubmittedAt)
	return api.ApproveDoctor200JSONResponse(staffDoctor), err
}

// RejectDoctor serves POST /staff/doctors/{id}/reject.
func (h *Handler) RejectDoctor(ctx context.Context, request api.RejectDoctorRequestObject) (api.RejectDoctorResponseObject, error) {
	caller, err := auth.RequireStaff(ctx)
	if err != nil {
		return nil, err
	}
	staffDoctor, err := h.service.Reject(ctx, caller.UserID, request.ID, request.Body.Reason)
	return api.RejectDoctor200JSONResponse(staffDoctor), err
}

// RevokeDoctor serves POST /staff/doctors/{id}/revoke.
func (h *Handler) RevokeDoctor(ctx context.Context, request api.RevokeDoctorRequestObject) (api.RevokeDoctorResponseObject, error) {
	caller, err := auth.RequireStaff(ctx)
	if err != nil {
		return nil, err
	}
	staffDoctor, err := h.service.Revoke(ctx, caller.UserID, request.ID, request.Body.Reason)
	return api.RevokeDoctor200JSONResponse(staffDoctor), err
}
