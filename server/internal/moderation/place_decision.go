package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/audit"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/notification"
	"dorobar.app/server/internal/place"
)

// statusTransition is a moderator's change of a place's status.
type statusTransition struct {
	from   model.PlaceStatus
	to     model.PlaceStatus
	action model.AuditAction
	event  model.NotificationEvent
}

var (
	approveTransition = statusTransition{model.PlacePending, model.PlaceApproved, model.AuditPlaceApproved, model.EventPlaceApproved}
	rejectTransition  = statusTransition{model.PlacePending, model.PlaceRejected, model.AuditPlaceRejected, model.EventPlaceRejected}
	hideTransition    = statusTransition{model.PlaceApproved, model.PlaceHidden, model.AuditPlaceHidden, model.EventPlaceHidden}
	restoreTransition = statusTransition{model.PlaceHidden, model.PlaceApproved, model.AuditPlaceRestored, model.EventPlaceRestored}
)

// ApprovePlace publishes a pending place.
func (s *Service) ApprovePlace(ctx context.Context, moderator model.User, placeID uuid.UUID) (model.Place, error) {
	return s.changeStatus(ctx, moderator, placeID, approveTransition, nil)
}

// RejectPlace returns a pending place to its owner with reason.
func (s *Service) RejectPlace(ctx context.Context, moderator model.User, placeID uuid.UUID, reason string) (model.Place, error) {
	return s.changeStatus(ctx, moderator, placeID, rejectTransition, &reason)
}

// HidePlace unpublishes an approved place.
func (s *Service) HidePlace(ctx context.Context, moderator model.User, placeID uuid.UUID, reason string) (model.Place, error) {
	return s.changeStatus(ctx, moderator, placeID, hideTransition, &reason)
}

// RestorePlace publishes a hidden place again.
func (s *Service) RestorePlace(ctx context.Context, moderator model.User, placeID uuid.UUID) (model.Place, error) {
	return s.changeStatus(ctx, moderator, placeID, restoreTransition, nil)
}

// EditPlace stores listing in a place of any status and leaves the status unchanged.
func (s *Service) EditPlace(ctx context.Context, moderator model.User, placeID uuid.UUID, listing place.Listing) (model.Place, error) {
	return s.updatePlace(ctx, moderator, placeID, func(tx *gorm.DB, target *model.Place) error {
		if err := place.UpdateListing(tx, target, listing, s.clock.Now()); err != nil {
			return err
		}
		return audit.RecordPlaceAction(tx, moderator, model.AuditPlaceEdited, *target, nil)
	})
}

// HideLockedPlace is HidePlace within the caller's transaction.
func HideLockedPlace(tx *gorm.DB, moderator model.User, target *model.Place, reason string) error {
	return applyTransition(tx, moderator, target, hideTransition, &reason)
}

func (s *Service) changeStatus(ctx context.Context, moderator model.User, placeID uuid.UUID, transition statusTransition, reason *string) (model.Place, error) {
	return s.updatePlace(ctx, moderator, placeID, func(tx *gorm.DB, target *model.Place) error {
		return applyTransition(tx, moderator, target, transition, reason)
	})
}

// updatePlace runs update on the locked place and returns the stored row.
func (s *Service) updatePlace(ctx context.Context, moderator model.User, placeID uuid.UUID, update func(*gorm.DB, *model.Place) error) (model.Place, error) {
	err := idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		target, err := place.FindForUpdate(tx, placeID)
		if err != nil {
			return err
		}
		return update(tx, &target)
	})
	if err != nil {
		return model.Place{}, err
	}
	return place.FindVisible(s.db.WithContext(ctx), placeID, &moderator)
}

// applyTransition stores the new status of a locked place, audits it and notifies the owner.
func applyTransition(tx *gorm.DB, moderator model.User, target *model.Place, transition statusTransition, reason *string) error {
	if target.Status != transition.from {
		return apperror.ErrAlreadyDecided
	}
	target.Status, target.StatusReason = transition.to, reason
	if err := place.UpdateColumns(tx, target, "status", "status_reason"); err != nil {
		return err
	}
	if err := audit.RecordPlaceAction(tx, moderator, transition.action, *target, reason); err != nil {
		return err
	}
	if target.OwnerID == nil {
		return nil
	}
	return notification.Create(tx, model.Notification{UserID: *target.OwnerID, Event: transition.event, PlaceID: target.ID, Reason: reason})
}
