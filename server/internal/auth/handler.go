package auth

import (
	"context"

	"tammeni.app/server/internal/api"
)

// Handler serves sign-in, sign-out and the current user.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler for service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// SignInWithGoogle serves POST /auth/google.
func (h *Handler) SignInWithGoogle(ctx context.Context, request api.SignInWithGoogleRequestObject) (api.SignInWithGoogleResponseObject, error) {
	result, err := h.service.SignInWithGoogle(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SignInWithGoogle200JSONResponse(result), nil
}

// SignInWithApple serves POST /auth/apple.
func (h *Handler) SignInWithApple(ctx context.Context, request api.SignInWithAppleRequestObject) (api.SignInWithAppleResponseObject, error) {
	result, err := h.service.SignInWithApple(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SignInWithApple200JSONResponse(result), nil
}

// SignOut serves POST /auth/sign-out.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	principal, err := RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	if err := h.service.SignOut(ctx, principal.SessionID); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

// GetCurrentUser serves GET /me.
func (h *Handler) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	principal, err := RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	user, err := h.service.GetUser(ctx, principal.UserID)
	if err != nil {
		return nil, err
	}
	return api.GetCurrentUser200JSONResponse(user.ToAPI()), nil
}

// UpdateCurrentUser serves PATCH /me.
func (h *Handler) UpdateCurrentUser(ctx context.Context, request api.UpdateCurrentUserRequestObject) (api.UpdateCurrentUserResponseObject, error) {
	principal, err := RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	user, err := h.service.UpdateUser(ctx, principal.UserID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateCurrentUser200JSONResponse(user.ToAPI()), nil
}
