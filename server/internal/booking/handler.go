package booking

import (
	"context"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
)

// Handler serves the availability, appointment and reassignment routes.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler for service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListSlots serves GET /doctors/{id}/slots.
func (h *Handler) ListSlots(ctx context.Context, request api.ListSlotsRequestObject) (api.ListSlotsResponseObject, error) {
	if _, err := auth.RequireUser(ctx); err != nil {
		return nil, err
	}
	slots, err := h.service.ListSlots(ctx, request.ID)
	return api.ListSlots200JSONResponse{Items: slots}, err
}

// GetAvailability serves GET /me/availability.
func (h *Handler) GetAvailability(ctx context.Context, _ api.GetAvailabilityRequestObject) (api.GetAvailabilityResponseObject, error) {
	principal, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	availability, err := h.service.GetAvailability(ctx, principal.UserID)
	return api.GetAvailability200JSONResponse(availability), err
}

// SaveAvailability serves PUT /me/availability.
func (h *Handler) SaveAvailability(ctx context.Context, request api.SaveAvailabilityRequestObject) (api.SaveAvailabilityResponseObject, error) {
	principal, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	availability, err := h.service.SaveAvailability(ctx, principal.UserID, *request.Body)
	return api.SaveAvailability200JSONResponse(availability), err
}

// PreviewAvailability serves POST /me/availability/preview.
func (h *Handler) PreviewAvailability(ctx context.Context, request api.PreviewAvailabilityRequestObject) (api.PreviewAvailabilityResponseObject, error) {
	principal, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	preview, err := h.service.PreviewAvailability(ctx, principal.UserID, *request.Body)
	return api.PreviewAvailability200JSONResponse(preview), err
}

// GetScheduleCounts serves GET /me/schedule-counts.
func (h *Handler) GetScheduleCounts(ctx context.Context, _ api.GetScheduleCountsRequestObject) (api.GetScheduleCountsResponseObject, error) {
	principal, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	counts, err := h.service.CountSchedule(ctx, principal.UserID)
	return api.GetScheduleCounts200JSONResponse(counts), err
}

// ListAppointments serves GET /appointments.
func (h *Handler) ListAppointments(ctx context.Context, request api.ListAppointmentsRequestObject) (api.ListAppointmentsResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	page, err := h.service.List(ctx, principal, request.Params)
	return api.ListAppointments200JSONResponse(page), err
}

// CreateAppointment serves POST /appointments.
func (h *Handler) CreateAppointment(ctx context.Context, request api.CreateAppointmentRequestObject) (api.CreateAppointmentResponseObject, error) {
	principal, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	appointment, err := h.service.Book(ctx, principal.UserID, *request.Body, request.Params.IdempotencyKey)
	return api.CreateAppointment201JSONResponse(appointment), err
}

// GetAppointment serves GET /appointments/{id}.
func (h *Handler) GetAppointment(ctx context.Context, request api.GetAppointmentRequestObject) (api.GetAppointmentResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	appointment, err := h.service.Describe(h.service.db.Autocommit(ctx), request.ID, principal.UserID)
	return api.GetAppointment200JSONResponse(appointment), err
}

// RescheduleAppointment serves POST /appointments/{id}/reschedule.
func (h *Handler) RescheduleAppointment(ctx context.Context, request api.RescheduleAppointmentRequestObject) (api.RescheduleAppointmentResponseObject, error) {
	principal, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	appointment, err := h.service.Reschedule(ctx, request.ID, principal.UserID, request.Body.StartsAt)
	return api.RescheduleAppointment200JSONResponse(appointment), err
}

// CancelAppointment serves POST /appointments/{id}/cancel.
func (h *Handler) CancelAppointment(ctx context.Context, request api.CancelAppointmentRequestObject) (api.CancelAppointmentResponseObject, error) {
	principal, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	appointment, err := h.service.Cancel(ctx, request.ID, principal.UserID)
	return api.CancelAppointment200JSONResponse(appointment), err
}

// ReportAbsence serves POST /appointments/{id}/absence.
func (h *Handler) ReportAbsence(ctx context.Context, request api.ReportAbsenceRequestObject) (api.ReportAbsenceResponseObject, error) {
	principal, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	appointment, err := h.service.ReportAbsence(ctx, request.ID, principal.UserID)
	return api.ReportAbsence200JSONResponse(appointment), err
}

// CompleteAppointment serves POST /appointments/{id}/complete.
func (h *Handler) CompleteAppointment(ctx context.Context, request api.CompleteAppointmentRequestObject) (api.CompleteAppointmentResponseObject, error) {
	principal, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	appointment, err := h.service.Complete(ctx, request.ID, principal.UserID)
	return api.CompleteAppointment200JSONResponse(appointment), err
}

// MarkNoShow serves POST /appointments/{id}/no-show.
func (h *Handler) MarkNoShow(ctx context.Context, request api.MarkNoShowRequestObject) (api.MarkNoShowResponseObject, error) {
	principal, err := auth.RequireDoctor(ctx)
	if err != nil {
		return nil, err
	}
	appointment, err := h.service.MarkNoShow(ctx, request.ID, principal.UserID)
	return api.MarkNoShow200JSONResponse(appointment), err
}

// AcceptReassignment serves POST /reassignments/{id}/accept.
func (h *Handler) AcceptReassignment(ctx context.Context, request api.AcceptReassignmentRequestObject) (api.AcceptReassignmentResponseObject, error) {
	principal, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	appointment, err := h.service.Accept(ctx, request.ID, principal.UserID)
	return api.AcceptReassignment200JSONResponse(appointment), err
}

// DeclineReassignment serves POST /reassignments/{id}/decline.
func (h *Handler) DeclineReassignment(ctx context.Context, request api.DeclineReassignmentRequestObject) (api.DeclineReassignmentResponseObject, error) {
	principal, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	appointment, err := h.service.Decline(ctx, request.ID, principal.UserID)
	return api.DeclineReassignment200JSONResponse(appointment), err
}

// ListStaffAppointments serves GET /staff/appointments.
func (h *Handler) ListStaffAppointments(ctx context.Context, request api.ListStaffAppointmentsRequestObject) (api.ListStaffAppointmentsResponseObject, error) {
	if _, err := auth.RequireStaff(ctx); err != nil {
		return nil, err
	}
	page, err := h.service.ListForStaff(ctx, request.Params)
	return api.ListStaffAppointments200JSONResponse(page), err
}

// GetStaffAppointment serves GET /staff/appointments/{id}.
func (h *Handler) GetStaffAppointment(ctx context.Context, request api.GetStaffAppointmentRequestObject) (api.GetStaffAppointmentResponseObject, error) {
	if _, err := auth.RequireStaff(ctx); err != nil {
		return nil, err
	}
	detail, err := h.service.GetDetailForStaff(ctx, request.ID)
	return api.GetStaffAppointment200JSONResponse(detail), err
}

// ListReassignmentCandidates serves GET /staff/appointments/{id}/candidates.
func (h *Handler) ListReassignmentCandidates(ctx context.Context, request api.ListReassignmentCandidatesRequestObject) (api.ListReassignmentCandidatesResponseObject, error) {
	if _, err := auth.RequireStaff(ctx); err != nil {
		return nil, err
	}
	candidates, err := h.service.ListCandidates(ctx, request.ID, request.Params)
	return api.ListReassignmentCandidates200JSONResponse(candidates), err
}

// ProposeReassignment serves POST /staff/reassignments.
func (h *Handler) ProposeReassignment(ctx context.Context, request api.ProposeReassignmentRequestObject) (api.ProposeReassignmentResponseObject, error) {
	principal, err := auth.RequireStaff(ctx)
	if err != nil {
		return nil, err
	}
	proposal, err := h.service.Propose(ctx, principal.UserID, *request.Body)
	return api.ProposeReassignment201JSONResponse(proposal), err
}
