package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/user"
)

// ErrUnknownHome reports a home neighborhood that does not exist.
var ErrUnknownHome = apperror.NewFieldError("homeNeighborhoodId", "unknown_home_neighborhood")

// ProfileChanges holds new values for the users columns of the same names. A nil field is unchanged.
type ProfileChanges struct {
	DisplayName          *string
	HomeNeighborhoodID   *uuid.UUID
	SharesCheckIns       *bool
	Language             *i18n.Language
	EmailsUnreadMessages *bool
	PushToken            *string
	// AcceptsRules records the first acceptance of the community rules, which cannot be withdrawn.
	AcceptsRules bool `gorm:"-"`
}

// GetProfile returns the user with the home neighborhood.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return user.FindWithHome(s.db.WithContext(ctx), userID)
}

// UpdateProfile applies changes and returns the result of GetProfile.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, changes ProfileChanges) (model.User, error) {
	if changes.DisplayName != nil {
		displayName, err := normalizeDisplayName(*changes.DisplayName)
		if err != nil {
			return model.User{}, err
		}
		changes.DisplayName = &displayName
	}
	err := idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		err := tx.Table("users").Where("id = ?", userID).Updates(&changes).Error
		if errors.Is(err, gorm.ErrForeignKeyViolated) {
			return ErrUnknownHome
		}
		if err != nil || !changes.AcceptsRules {
			return err
		}
		return tx.Model(&model.User{ID: userID}).Where("rules_accepted_at IS NULL").Update("rules_accepted_at", s.clock.Now()).Error
	})
	if err != nil {
		return model.User{}, err
	}
	return s.GetProfile(ctx, userID)
}
