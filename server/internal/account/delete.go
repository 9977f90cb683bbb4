package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/realtime"
	"dorobar.app/server/internal/review"
	"dorobar.app/server/internal/storage"
	"dorobar.app/server/internal/user"
)

// neverApprovedStatuses excludes PlaceHidden, which only an approved place can reach.
var neverApprovedStatuses = []model.PlaceStatus{model.PlacePending, model.PlaceRejected}

// DeleteAccount deletes the user and their contributions. Their approved businesses stay, unclaimed.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	err := idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		return deleteUser(tx, userID, s.clock.Now())
	})
	if err != nil {
		return err
	}
	s.hub.PublishEvent(ctx, realtime.Event{Type: realtime.SessionsChanged, UserID: userID})
	return nil
}

// DeleteByEmail is DeleteAccount for the command line. The user's sockets close at their next session check.
func DeleteByEmail(ctx context.Context, db *gorm.DB, email string) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var member model.User
		err := tx.Take(&member, "email = lower(?)", email).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return fmt.Errorf("no account has the address %q", email)
		}
		if err != nil {
			return err
		}
		return deleteUser(tx, member.ID, tx.NowFunc())
	})
}

func deleteUser(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	member, err := user.FindForUpdate(tx, userID)
	if err != nil {
		return err
	}
	if err := deleteNonCascadingData(tx, member, now); err != nil {
		return fmt.Errorf("delete data of user %s: %w", userID, err)
	}
	return tx.Delete(&member).Error
}

// deleteNonCascadingData does what the foreign keys on users cannot.
func deleteNonCascadingData(tx *gorm.DB, member model.User, now time.Time) error {
	if err := review.DeleteUserContent(tx, member.ID, now); err != nil {
		return err
	}
	if member.AvatarKey != nil {
		if err := storage.ScheduleDeletion(tx, []string{*member.AvatarKey}, now); err != nil {
			return err
		}
	}
	if err := tx.Delete(&model.Place{}, "owner_id = ? AND status IN ?", member.ID, neverApprovedStatuses).Error; err != nil {
		return err
	}
	return tx.Delete(&model.SignInCode{Email: member.Email}).Error
}
