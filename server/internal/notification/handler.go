package notification

import (
	"context"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/normalize"
)

// Handler serves the inbox and push token routes.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler backed by service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListNotifications serves GET /notifications.
func (h *Handler) ListNotifications(
	ctx context.Context, request api.ListNotificationsRequestObject,
) (api.ListNotificationsResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	list, err := h.service.List(ctx, principal.UserID, request.Params.Cursor, database.GetPageSize(request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse(list), nil
}

// MarkNotificationsRead serves POST /notifications/read.
func (h *Handler) MarkNotificationsRead(
	ctx context.Context, request api.MarkNotificationsReadRequestObject,
) (api.MarkNotificationsReadResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	if err := h.service.MarkRead(ctx, principal.UserID, request.Body.Ids); err != nil {
		return nil, err
	}
	return api.MarkNotificationsRead204Response{}, nil
}

// RegisterPushToken serves PUT /me/push-token.
func (h *Handler) RegisterPushToken(
	ctx context.Context, request api.RegisterPushTokenRequestObject,
) (api.RegisterPushTokenResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	token := PushToken{SessionID: principal.SessionID, UserID: principal.UserID, Token: normalize.Line(request.Body.Token)}
	if token.Token == "" {
		return nil, apperror.Invalid("token", api.FieldErrorCodeRequired)
	}
	if err := h.service.gateway.Register(ctx, token); err != nil {
		return nil, err
	}
	return api.RegisterPushToken204Response{}, nil
}

// UnregisterPushToken serves DELETE /me/push-token.
func (h *Handler) UnregisterPushToken(
	ctx context.Context, _ api.UnregisterPushTokenRequestObject,
) (api.UnregisterPushTokenResponseObject, error) {
	principal, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	if err := h.service.gateway.Unregister(ctx, principal.SessionID); err != nil {
		return nil, err
	}
	return api.UnregisterPushToken204Response{}, nil
}
