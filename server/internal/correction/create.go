package correction

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
)

// CreateCorrection stores a suggestion of userID for an approved place, and returns it with its Place.
func (s *Service) CreateCorrection(ctx context.Context, userID, placeID uuid.UUID, suggestion model.Suggestion) (model.Correction, error) {
	target, err := place.FindApproved(s.db.WithContext(ctx), placeID)
	if err != nil {
		return model.Correction{}, err
	}
	correction, err := idempotency.RunTransaction(ctx, s.db, func(tx *gorm.DB) (model.Correction, error) {
		preview := target
		normalized, err := assignSuggestion(tx, &preview, suggestion)
		if err != nil {
			return model.Correction{}, err
		}
		row := model.Correction{PlaceID: placeID, UserID: userID, Suggestion: normalized, Status: model.DecisionPending}
		err = tx.Create(&row).Error
		return row, err
	})
	correction.Place = &target
	return correction, err
}
