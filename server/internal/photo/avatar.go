package photo

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/storage"
	"dorobar.app/server/internal/user"
)

// SetAvatar stores content as the avatar of userID and returns the user with the home neighborhood.
func (s *Service) SetAvatar(ctx context.Context, userID uuid.UUID, content []byte) (model.User, error) {
	stored, err := s.storeImage(ctx, content)
	if err != nil {
		return model.User{}, err
	}
	return s.replaceAvatar(ctx, userID, &stored.key)
}

// DeleteAvatar deletes the avatar of userID, if any, and returns the user with the home neighborhood.
func (s *Service) DeleteAvatar(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return s.replaceAvatar(ctx, userID, nil)
}

func (s *Service) replaceAvatar(ctx context.Context, userID uuid.UUID, avatarKey *string) (model.User, error) {
	err := idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		previous, err := user.FindForUpdate(tx, userID)
		if err != nil {
			return err
		}
		if err := tx.Model(&model.User{ID: userID}).Update("avatar_key", avatarKey).Error; err != nil {
			return fmt.Errorf("update avatar of user %s: %w", userID, err)
		}
		if previous.AvatarKey == nil {
			return nil
		}
		return storage.ScheduleDeletion(tx, []string{*previous.AvatarKey}, s.clock.Now())
	})
	if err != nil {
		return model.User{}, err
	}
	return user.FindWithHome(s.db.WithContext(ctx), userID)
}
