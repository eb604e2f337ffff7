package payment

import (
	"bytes"
	"context"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
)

// Handler serves the payment and refund routes.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler for service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetPaymentInstructions serves GET /payment-instructions.
func (h *Handler) GetPaymentInstructions(context.Context, api.GetPaymentInstructionsRequestObject) (api.GetPaymentInstructionsResponseObject, error) {
	return api.GetPaymentInstructions200JSONResponse(h.service.GetInstructions()), nil
}

// SubmitPayment serves POST /appointments/{id}/payments.
func (h *Handler) SubmitPayment(ctx context.Context, request api.SubmitPaymentRequestObject) (api.SubmitPaymentResponseObject, error) {
	principal, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	payment, err := h.service.Submit(ctx, request.ID, principal.UserID, *request.Body, request.Params.IdempotencyKey)
	return api.SubmitPayment201JSONResponse(payment), err
}

// GetPaymentProof serves GET /payments/{id}/proof.
func (h *Handler) GetPaymentProof(ctx context.Context, request api.GetPaymentProofRequestObject) (api.GetPaymentProofResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	image, err := h.service.ReadProof(ctx, request.ID, principal)
	return api.GetPaymentProof200ImageJpegResponse{Body: bytes.NewReader(image), ContentLength: int64(len(image))}, err
}

// SaveRefundDestination serves PUT /me/refund-destination.
func (h *Handler) SaveRefundDestination(ctx context.Context, request api.SaveRefundDestinationRequestObject) (api.SaveRefundDestinationResponseObject, error) {
	principal, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	destination, err := h.service.SaveDestination(ctx, principal.UserID, *request.Body)
	return api.SaveRefundDestination200JSONResponse(destination), err
}

// ListStaffPayments serves GET /staff/payments.
func (h *Handler) ListStaffPayments(ctx context.Context, request api.ListStaffPaymentsRequestObject) (api.ListStaffPaymentsResponseObject, error) {
	if _, err := auth.RequireStaff(ctx); err != nil {
		return nil, err
	}
	page, err := h.service.ListQueue(ctx, request.Params)
	return api.ListStaffPayments200JSONResponse(page), err
}

// GetStaffPayment serves GET /staff/payments/{id}.
func (h *Handler) GetStaffPayment(ctx context.Context, request api.GetStaffPaymentRequestObject) (api.GetStaffPaymentResponseObject, error) {
	if _, err := auth.RequireStaff(ctx); err != nil {
		return nil, err
	}
	payment, err := h.service.GetForStaff(ctx, request.ID)
	return api.GetStaffPayment200JSONResponse(payment), err
}

// ConfirmPayment serves POST /staff/payments/{id}/confirm.
func (h *Handler) ConfirmPayment(ctx context.Context, request api.ConfirmPaymentRequestObject) (api.ConfirmPaymentResponseObject, error) {
	principal, err := auth.RequireStaff(ctx)
	if err != nil {
		return nil, err
	}
	payment, err := h.service.Confirm(ctx, request.ID, principal.UserID)
	return api.ConfirmPayment200JSONResponse(payment), err
}

// RejectPayment serves POST /staff/payments/{id}/reject.
func (h *Handler) RejectPayment(ctx context.Context, request api.RejectPaymentRequestObject) (api.RejectPaymentResponseObject, error) {
	principal, err := auth.RequireStaff(ctx)
	if err != nil {
		return nil, err
	}
	payment, err := h.service.Reject(ctx, request.ID, principal.UserID, request.Body.Reason)
	return api.RejectPayment200JSONResponse(payment), err
}

// ListStaffRefunds serves GET /staff/refunds.
func (h *Handler) ListStaffRefunds(ctx context.Context, request api.ListStaffRefundsRequestObject) (api.ListStaffRefundsResponseObject, error) {
	if _, err := auth.RequireStaff(ctx); err != nil {
		return nil, err
	}
	page, err := h.service.ListDueRefunds(ctx, request.Params)
	return api.ListStaffRefunds200JSONResponse(page), err
}

// CreateRefund serves POST /staff/refunds.
func (h *Handler) CreateRefund(ctx context.Context, request api.CreateRefundRequestObject) (api.CreateRefundResponseObject, error) {
	principal, err := auth.RequireStaff(ctx)
	if err != nil {
		return nil, err
	}
	refund, err := h.service.OpenRefund(ctx, principal.UserID, *request.Body)
	return api.CreateRefund201JSONResponse(refund), err
}

// GetStaffRefund serves GET /staff/refunds/{id}.
func (h *Handler) GetStaffRefund(ctx context.Context, request api.GetStaffRefundRequestObject) (api.GetStaffRefundResponseObject, error) {
	if _, err := auth.RequireStaff(ctx); err != nil {
		return nil, err
	}
	refund, err := h.service.GetRefund(ctx, request.ID)
	return api.GetStaffRefund200JSONResponse(refund), err
}

// MarkRefundSent serves POST /staff/refunds/{id}/mark-sent.
func (h *Handler) MarkRefundSent(ctx context.Context, request api.MarkRefundSentRequestObject) (api.MarkRefundSentResponseObject, error) {
	principal, err := auth.RequireStaff(ctx)
	if err != nil {
		return nil, err
	}
	refund, err := h.service.MarkRefundSent(ctx, request.ID, principal.UserID, request.Body)
	return api.MarkRefundSent200JSONResponse(refund), err
}
