package outcome

import (
	"context"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
)

// Handler serves the operations on outcomes and the care team.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler on service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// SaveOutcomeDraft serves POST /appointments/{id}/outcomes.
func (h *Handler) SaveOutcomeDraft(ctx context.Context, request api.SaveOutcomeDraftRequestObject) (api.SaveOutcomeDraftResponseObject, error) {
	caller, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	draft, err := h.service.SaveDraft(ctx, caller.UserID, request.ID, *request.Body)
	return api.SaveOutcomeDraft200JSONResponse(draft), err
}

// DeleteOutcomeDraft serves DELETE /outcomes/{id}.
func (h *Handler) DeleteOutcomeDraft(ctx context.Context, request api.DeleteOutcomeDraftRequestObject) (api.DeleteOutcomeDraftResponseObject, error) {
	caller, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	return api.DeleteOutcomeDraft204Response{}, h.service.DeleteDraft(ctx, caller.UserID, request.ID)
}

// SignOutcome serves POST /outcomes/{id}/sign.
func (h *Handler) SignOutcome(ctx context.Context, request api.SignOutcomeRequestObject) (api.SignOutcomeResponseObject, error) {
	caller, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	outcome, err := h.service.Sign(ctx, caller.UserID, request.ID, request.Params.UpdatedAt)
	return api.SignOutcome200JSONResponse(outcome), err
}

// GetOutcome serves GET /outcomes/{id}.
func (h *Handler) GetOutcome(ctx context.Context, request api.GetOutcomeRequestObject) (api.GetOutcomeResponseObject, error) {
	caller, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	outcome, err := h.service.Get(ctx, caller, request.ID)
	return api.GetOutcome200JSONResponse(outcome), err
}

// ListOutcomes serves GET /outcomes.
func (h *Handler) ListOutcomes(ctx context.Context, request api.ListOutcomesRequestObject) (api.ListOutcomesResponseObject, error) {
	caller, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	outcomes, err := h.service.ListRecord(ctx, caller, request.Params)
	return api.ListOutcomes200JSONResponse(outcomes), err
}

// ListAppointmentOutcomes serves GET /appointments/{id}/outcomes.
func (h *Handler) ListAppointmentOutcomes(ctx context.Context, request api.ListAppointmentOutcomesRequestObject) (api.ListAppointmentOutcomesResponseObject, error) {
	caller, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	outcomes, err := h.service.ListForAppointment(ctx, caller.UserID, request.ID)
	return api.ListAppointmentOutcomes200JSONResponse(outcomes), err
}

// ListCareTeam serves GET /care-team.
func (h *Handler) ListCareTeam(ctx context.Context, _ api.ListCareTeamRequestObject) (api.ListCareTeamResponseObject, error) {
	caller, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	careTeam, err := h.service.ListCareTeam(ctx, caller.UserID)
	return api.ListCareTeam200JSONResponse(careTeam), err
}

// GrantAccess serves PUT /care-team/{doctor_id}.
func (h *Handler) GrantAccess(ctx context.Context, request api.GrantAccessRequestObject) (api.GrantAccessResponseObject, error) {
	caller, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	return api.GrantAccess204Response{}, h.service.RestoreAccess(ctx, caller.UserID, request.DoctorID)
}

// RevokeAccess serves DELETE /care-team/{doctor_id}.
func (h *Handler) RevokeAccess(ctx context.Context, request api.RevokeAccessRequestObject) (api.RevokeAccessResponseObject, error) {
	caller, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	return api.RevokeAccess204Response{}, h.service.RevokeAccess(ctx, caller.UserID, request.DoctorID)
}
