package account

import (
	"context"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
)

// Handler serves the export, the deletion and the public privacy pages.
type Handler struct {
	service      *Service
	supportEmail string
}

// NewHandler returns a Handler on service. The pages show supportEmail unless it is empty.
func NewHandler(service *Service, supportEmail string) *Handler {
	return &Handler{service: service, supportEmail: supportEmail}
}

// ExportAccount serves GET /me/export.
func (h *Handler) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	caller, err := auth.RequirePatient(ctx)
	if err != nil {
		return nil, err
	}
	export, err := h.service.Export(ctx, caller.UserID)
	return api.ExportAccount200JSONResponse(export), err
}

// GetDeletionPreview serves GET /me/deletion-preview.
func (h *Handler) GetDeletionPreview(ctx context.Context, _ api.GetDeletionPreviewRequestObject) (api.GetDeletionPreviewResponseObject, error) {
	caller, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	preview, err := h.service.PreviewDeletion(ctx, caller.UserID)
	return api.GetDeletionPreview200JSONResponse(preview), err
}

// DeleteAccount serves DELETE /me.
func (h *Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	caller, err := auth.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, h.service.Delete(ctx, caller.UserID)
}

// GetPrivacyPage serves GET /privacy, without a session.
func (h *Handler) GetPrivacyPage(_ context.Context, request api.GetPrivacyPageRequestObject) (api.GetPrivacyPageResponseObject, error) {
	page, err := renderPage("privacy", request.Params.Locale, h.supportEmail)
	return api.GetPrivacyPage200TextHTMLResponse{Body: page}, err
}

// GetAccountDeletionPage serves GET /account-deletion, without a session.
func (h *Handler) GetAccountDeletionPage(_ context.Context, request api.GetAccountDeletionPageRequestObject) (api.GetAccountDeletionPageResponseObject, error) {
	page, err := renderPage("deletion", request.Params.Locale, h.supportEmail)
	return api.GetAccountDeletionPage200TextHTMLResponse{Body: page}, err
}
