// Package user holds the user queries that several features share.
package user

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/model"
)

// FindForUpdate locks a user's row, which serializes changes to that user's contributions and points.
// To avoid deadlocks, a transaction locks the user first, then the place, then any other row.
func FindForUpdate(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := tx.Clauses(database.ForUpdate).Take(&user, "id = ?", userID).Error
	return user, err
}

// FindWithHome returns a user with the home neighborhood and its city.
func FindWithHome(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := tx.Preload("HomeNeighborhood.City").Take(&user, "id = ?", userID).Error
	return user, err
}
