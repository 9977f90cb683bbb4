// Package audit records moderator actions.
package audit

import (
	"fmt"

	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
)

// RecordAction stores entry as an action of moderator.
func RecordAction(tx *gorm.DB, moderator model.User, entry model.AuditEntry) error {
	entry.ModeratorID = moderator.ID
	entry.ModeratorName = moderator.DisplayName
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("record %s of %s: %w", entry.Action, entry.TargetID, err)
	}
	return nil
}

// RecordPlaceAction stores an action of moderator that concerns place. The reason may be nil.
func RecordPlaceAction(tx *gorm.DB, moderator model.User, action model.AuditAction, place model.Place, reason *string) error {
	return RecordAction(tx, moderator, model.AuditEntry{Action: action, TargetID: place.ID, TargetName: place.Name, Reason: reason})
}
