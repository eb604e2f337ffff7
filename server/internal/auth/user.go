package auth

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
)

// User is an account. A deleted account remains as a row with DeletedAt set.
type User struct {
	ID   uuid.UUID
	Role Role
	// IsRoleLocked is true once a patient profile or credentials are saved.
	IsRoleLocked bool
	IsStaff      bool
	Locale       api.Locale
	CreatedAt    time.Time
	DeletedAt    *time.Time
}

// userColumns selects the fields of User from the table users.
const userColumns = "id, coalesce(role, '') AS role, is_role_locked, is_staff, locale, created_at, deleted_at"

// ToAPI returns the user as the API represents it.
func (u User) ToAPI() api.User {
	user := api.User{ID: u.ID, IsStaff: u.IsStaff, Locale: u.Locale, HasProfile: u.IsRoleLocked, CreatedAt: u.CreatedAt}
	if u.Role != RoleNone {
		user.Role = &u.Role
	}
	return user
}

// FindOrCreateUser returns the user that provider knows as subject, and sets
// their locale if one is given. A new user has no role and defaults to Arabic.
func FindOrCreateUser(tx *database.Tx, provider Provider, subject string, locale *api.Locale) (User, error) {
	var user User
	err := tx.Raw(`
		INSERT INTO users (id, auth_provider, auth_id, locale, created_at)
		VALUES (@id, @provider, @subject, coalesce(@locale, 'ar'), @now)
		ON CONFLICT (auth_provider, auth_id) DO UPDATE SET locale = coalesce(@locale, users.locale)
		RETURNING `+userColumns,
		map[string]any{"id": database.NewID(), "provider": provider, "subject": subject, "locale": locale, "now": tx.Now},
	).Find(&user).Error
	if err != nil {
		return User{}, fmt.Errorf("find or create %s user: %w", provider, err)
	}
	return user, nil
}

// SetStaff sets or clears the staff flag. No route calls it: only an operator's command does.
func SetStaff(tx *database.Tx, userID uuid.UUID, isStaff bool) error {
	result := tx.Model(&User{}).Where("id = ? AND deleted_at IS NULL", userID).Update("is_staff", isStaff)
	if result.Error != nil {
		return fmt.Errorf("set staff flag of user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NotFound("user")
	}
	return nil
}

// GetUser returns the user with userID, deleted or not.
func GetUser(tx *database.Tx, userID uuid.UUID) (User, error) {
	var user User
	err := tx.Select(userColumns).Take(&user, "id = ?", userID).Error
	if database.IsNotFound(err) {
		return User{}, apperror.NotFound("user")
	}
	if err != nil {
		return User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return user, nil
}

// LockUser locks the user's row until tx ends, which serializes tx with the
// account's deletion. It returns unauthenticated if the user is deleted.
func LockUser(tx *database.Tx, userID uuid.UUID) error {
	_, err := getUserForUpdate(tx, userID)
	return err
}

// LockRole makes the user's role permanent. It returns forbidden if the user's
// current role is not role.
func LockRole(tx *database.Tx, userID uuid.UUID, role Role) error {
	result := tx.Model(&User{}).Where("id = ? AND role = ? AND deleted_at IS NULL", userID, role).Update("is_role_locked", true)
	if result.Error != nil {
		return fmt.Errorf("lock role of user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return newRoleRequiredError(role)
	}
	return nil
}

func getUserForUpdate(tx *database.Tx, userID uuid.UUID) (User, error) {
	var user User
	err := tx.Clauses(database.ForNoKeyUpdate).Select(userColumns).Take(&user, "id = ? AND deleted_at IS NULL", userID).Error
	if database.IsNotFound(err) {
		return User{}, newUnauthenticatedError()
	}
	if err != nil {
		return User{}, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return user, nil
}
