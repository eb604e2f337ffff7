package server

import (
	"context"
	"time"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
)

const readinessTimeout = 3 * time.Second

type healthHandler struct {
	db *database.DB
}

// GetHealth serves GET /healthz.
func (*healthHandler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness serves GET /readyz. It ignores the blob store, without which most routes still work.
func (h *healthHandler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.db.Ping(ctx); err != nil {
		return nil, apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "the database is unavailable")
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
