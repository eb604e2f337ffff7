// Package auth verifies identity tokens, and owns users and their sessions.
package auth

import (
	"context"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
)

// Role is what a user chose to be. It is RoleNone until the user chooses.
type Role = api.Role

// The roles of a user. Staff is a separate flag.
const (
	RoleNone    Role = ""
	RolePatient Role = api.RolePatient
	RoleDoctor  Role = api.RoleDoctor
)

// Principal is the authenticated caller of a request.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      Role
	IsStaff   bool
	Locale    api.Locale
}

// IsPatient reports whether the caller has the patient role.
func (p Principal) IsPatient() bool {
	return p.Role == RolePatient
}

// IsDoctor reports whether the caller has the doctor role, verified or not.
func (p Principal) IsDoctor() bool {
	return p.Role == RoleDoctor
}

type principalKey struct{}

// WithPrincipal returns a context that carries principal.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// RequireUser returns the caller, or unauthenticated if ctx has none.
func RequireUser(ctx context.Context) (Principal, error) {
	principal, ok := ctx.Value(principalKey{}).(Principal)
	if !ok {
		return Principal{}, newUnauthenticatedError()
	}
	return principal, nil
}

// RequirePatient returns the caller, or forbidden if the caller is not a patient.
func RequirePatient(ctx context.Context) (Principal, error) {
	return requireRole(ctx, RolePatient)
}

// RequireDoctor returns the caller, or forbidden if the caller is not a doctor.
// It does not check that the doctor is verified.
func RequireDoctor(ctx context.Context) (Principal, error) {
	return requireRole(ctx, RoleDoctor)
}

// RequireStaff returns the caller, or forbidden if the caller is not staff.
func RequireStaff(ctx context.Context) (Principal, error) {
	principal, err := RequireUser(ctx)
	if err == nil && !principal.IsStaff {
		return Principal{}, apperror.Forbidden("the operation requires the staff flag")
	}
	return principal, err
}

func requireRole(ctx context.Context, role Role) (Principal, error) {
	principal, err := RequireUser(ctx)
	if err == nil && principal.Role != role {
		return Principal{}, newRoleRequiredError(role)
	}
	return principal, err
}

func newRoleRequiredError(role Role) error {
	return apperror.Forbidden("the operation requires the role %s", role)
}

func newUnauthenticatedError() error {
	return apperror.New(api.ErrorCodeUnauthenticated, "the session token is missing, unknown or expired")
}
