package place

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/user"
)

// LockAsUser locks userID and then placeID. A place that is not visible to that user is not found.
func LockAsUser(tx *gorm.DB, userID, placeID uuid.UUID) (model.Place, error) {
	viewer, err := user.FindForUpdate(tx, userID)
	if err != nil {
		return model.Place{}, err
	}
	place, err := FindForUpdate(tx, placeID)
	if err == nil && !place.IsVisibleTo(&viewer) {
		return model.Place{}, apperror.ErrNotFound
	}
	return place, err
}
