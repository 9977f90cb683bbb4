package user

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
)

// GrantOwnerRole makes a member an owner. A moderator keeps that role.
func GrantOwnerRole(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Model(&model.User{}).Where("id = ? AND role = ?", userID, model.RoleMember).Update("role", model.RoleOwner).Error
}
