package server

import "tammeni.app/server/internal/api"

// fallbackHandlers answers 500 for an operation that has no handler. It is
// nested so that a feature's method always wins the promotion.
type fallbackHandlers struct{ fallbackLevel2 }

type fallbackLevel2 struct{ fallbackLevel3 }

type fallbackLevel3 struct{ api.StrictServerInterface }
