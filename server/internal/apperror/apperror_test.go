package apperror_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
)

func TestRuleViolationIsAConflict(t *testing.T) {
	assert.Equal(t, http.StatusConflict, apperror.New(api.ErrorCodeSlotTaken, "taken").Status())
}

func TestClientDoesNotSeeTheCause(t *testing.T) {
	err := apperror.Wrap(errors.New("secret"), api.ErrorCodeInternalError, "internal error")

	assert.Equal(t, api.Error{Code: api.ErrorCodeInternalError, Message: "internal error"}, err.ToAPI())
}

func TestHasCodeFindsAWrappedError(t *testing.T) {
	assert.True(t, apperror.HasCode(fmt.Errorf("book: %w", apperror.NotFound("doctor")), api.ErrorCodeNotFound))
}

func TestEmptyFieldsAreNoError(t *testing.T) {
	assert.NoError(t, apperror.Fields{}.Err())
}
