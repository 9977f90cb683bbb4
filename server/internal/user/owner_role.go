package user

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
)

// GrantOwnerRole makes a member an owner. A moderator keeps that role.
func GrantOwnerRole(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Model(&model.User{}).Where("id = ? AND role = ?", userID, model.RoleMember).Update("role", model.RoleOwner).Error
	if err != nil {
		return fmt.Errorf("grant owner role to user %s: %w", userID, err)
	}
	return nil
}
