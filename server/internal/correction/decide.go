package correction

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/audit"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/moderation"
	"dorobar.app/server/internal/notification"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/user"
)

// ApplyCorrection changes the place as suggested, or hides it when it has closed.
// Either marks the place as curated, so later imports keep the change.
func (s *Service) ApplyCorrection(ctx context.Context, moderator model.User, correctionID uuid.UUID) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		correction, err := decideCorrection(tx, correctionID, model.DecisionApproved)
		if err != nil {
			return err
		}
		if err := updatePlace(tx, moderator, correction); err != nil {
			return err
		}
		if err := audit.RecordPlaceAction(tx, moderator, model.AuditCorrectionApplied, *correction.Place, nil); err != nil {
			return err
		}
		return notifyAuthor(tx, correction, model.EventCorrectionApplied, nil)
	})
}

// RejectCorrection leaves the place unchanged and tells the author the reason.
func (s *Service) RejectCorrection(ctx context.Context, moderator model.User, correctionID uuid.UUID, reason string) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		correction, err := decideCorrection(tx, correctionID, model.DecisionRejected)
		if err != nil {
			return err
		}
		if err := audit.RecordPlaceAction(tx, moderator, model.AuditCorrectionRejected, *correction.Place, &reason); err != nil {
			return err
		}
		return notifyAuthor(tx, correction, model.EventCorrectionRejected, &reason)
	})
}

// decideCorrection stores status in a pending correction and returns it with its locked Place.
func decideCorrection(tx *gorm.DB, correctionID uuid.UUID, status model.DecisionStatus) (model.Correction, error) {
	var correction model.Correction
	if err := tx.Take(&correction, "id = ?", correctionID).Error; err != nil {
		return model.Correction{}, err
	}
	if _, err := user.FindForUpdate(tx, correction.UserID); err != nil {
		return model.Correction{}, err
	}
	target, err := place.FindForUpdate(tx, correction.PlaceID)
	if err != nil {
		return model.Correction{}, err
	}
	update := tx.Model(&correction).Where("status = 'pending'").Update("status", status)
	if update.Error != nil {
		return model.Correction{}, fmt.Errorf("update correction %s: %w", correctionID, update.Error)
	}
	if update.RowsAffected == 0 {
		return model.Correction{}, apperror.ErrAlreadyDecided
	}
	correction.Place = &target
	return correction, nil
}

func updatePlace(tx *gorm.DB, moderator model.User, correction model.Correction) error {
	if correction.Kind == model.CorrectionClosed {
		return hideClosedPlace(tx, moderator, correction.Place)
	}
	if _, err := assignSuggestion(tx, correction.Place, correction.Suggestion); err != nil {
		return err
	}
	return place.Update(tx, correction.Place)
}

// hideClosedPlace gives the reason in the owner's language, or the moderator's without an owner.
// It accepts a hidden place, because several members can report one closure.
func hideClosedPlace(tx *gorm.DB, moderator model.User, target *model.Place) (err error) {
	if target.Status == model.PlaceHidden {
		return nil
	}
	reader := moderator
	if target.OwnerID != nil {
		if reader, err = user.FindWithHome(tx, *target.OwnerID); err != nil {
			return err
		}
	}
	return moderation.HideLockedPlace(tx, moderator, target, reader.Language.Translate("correction.reason.permanently_closed", nil))
}

func notifyAuthor(tx *gorm.DB, correction model.Correction, event model.NotificationEvent, reason *string) error {
	return notification.Create(tx, model.Notification{UserID: correction.UserID, Event: event, PlaceID: correction.PlaceID, Reason: reason})
}
