package doctor

import (
	"fmt"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
)

type credentialDraft struct {
	UserID  uuid.UUID            `gorm:"primaryKey"`
	Content api.CredentialsDraft `gorm:"serializer:json"`
}

// FindDraft returns the user's unsubmitted credentials, or nil when there are none.
func FindDraft(tx *database.Tx, userID uuid.UUID) (*api.CredentialsDraft, error) {
	var drafts []credentialDraft
	if err := tx.Find(&drafts, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("find credential draft of user %s: %w", userID, err)
	}
	if len(drafts) == 0 {
		return nil, nil
	}
	return &drafts[0].Content, nil
}

// SaveDraft inserts or replaces the user's unsubmitted credentials.
func SaveDraft(tx *database.Tx, userID uuid.UUID, content api.CredentialsDraft) error {
	if err := tx.Save(&credentialDraft{UserID: userID, Content: content}).Error; err != nil {
		return fmt.Errorf("save credential draft of user %s: %w", userID, err)
	}
	return nil
}

// DeleteDraft removes the user's unsubmitted credentials, if any.
func DeleteDraft(tx *database.Tx, userID uuid.UUID) error {
	if err := tx.Delete(&credentialDraft{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete credential draft of user %s: %w", userID, err)
	}
	return nil
}
