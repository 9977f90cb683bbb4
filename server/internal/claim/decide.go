package claim

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/audit"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/notification"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/review"
	"dorobar.app/server/internal/user"
)

var errPlaceHidden = apperror.New(apperror.KindRuleViolation, "claimed_place_hidden")

// decision is the outcome of a claim.
type decision struct {
	status model.DecisionStatus
	action model.AuditAction
	event  model.NotificationEvent
	reason *string
}

var approval = decision{status: model.DecisionApproved, action: model.AuditClaimApproved, event: model.EventClaimApproved}

func newRejection(reason string) decision {
	return decision{status: model.DecisionRejected, action: model.AuditClaimRejected, event: model.EventClaimRejected, reason: &reason}
}

// ApproveClaim makes the claimant the place's owner, withdraws their review of it,
// and rejects the other pending claims to it.
func (s *Service) ApproveClaim(ctx context.Context, moderator model.User, claimID uuid.UUID) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		claim, err := decideClaim(tx, moderator, claimID, approval)
		if err != nil {
			return err
		}
		if claim.Place.Status != model.PlaceApproved {
			return errPlaceHidden
		}
		claim.Place.OwnerID = &claim.UserID
		if err := place.UpdateColumns(tx, claim.Place, "owner_id"); err != nil {
			return err
		}
		if err := user.GrantOwnerRole(tx, claim.UserID); err != nil {
			return err
		}
		if err := review.WithdrawReview(tx, claim.UserID, claim.PlaceID, s.clock.Now()); err != nil {
			return err
		}
		return rejectCompetingClaims(tx, moderator, claim.Place)
	})
}

// RejectClaim rejects a pending claim. The claimant can then claim the place again.
func (s *Service) RejectClaim(ctx context.Context, moderator model.User, claimID uuid.UUID, reason string) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		_, err := decideClaim(tx, moderator, claimID, newRejection(reason))
		return err
	})
}

// decideClaim records outcome and returns the claim with its locked Place.
func decideClaim(tx *gorm.DB, moderator model.User, claimID uuid.UUID, outcome decision) (model.Claim, error) {
	var claim model.Claim
	if err := tx.Take(&claim, "id = ?", claimID).Error; err != nil {
		return model.Claim{}, err
	}
	target, err := lockClaimantAndPlace(tx, claim)
	if err != nil {
		return model.Claim{}, err
	}
	claim.Place = &target
	return claim, recordDecision(tx, moderator, claim, outcome)
}

func rejectCompetingClaims(tx *gorm.DB, moderator model.User, target *model.Place) error {
	var claims []model.Claim
	if err := tx.Joins("User").Find(&claims, "claims.place_id = ? AND claims.status = 'pending'", target.ID).Error; err != nil {
		return fmt.Errorf("list pending claims of place %s: %w", target.ID, err)
	}
	for _, claim := range claims {
		claim.Place = target
		reason := claim.User.Language.Translate("claim.reason.other_claim_approved", nil)
		if err := recordDecision(tx, moderator, claim, newRejection(reason)); err != nil {
			return err
		}
	}
	return nil
}

// recordDecision stores outcome in a pending claim, audits it and notifies the claimant.
func recordDecision(tx *gorm.DB, moderator model.User, claim model.Claim, outcome decision) error {
	update := tx.Where("id = ? AND status = 'pending'", claim.ID).Updates(model.Claim{Status: outcome.status, StatusReason: outcome.reason})
	if update.Error != nil {
		return fmt.Errorf("update claim %s: %w", claim.ID, update.Error)
	}
	if update.RowsAffected == 0 {
		return apperror.ErrAlreadyDecided
	}
	if err := audit.RecordPlaceAction(tx, moderator, outcome.action, *claim.Place, outcome.reason); err != nil {
		return err
	}
	return notification.Create(tx, model.Notification{UserID: claim.UserID, Event: outcome.event, PlaceID: claim.PlaceID, Reason: outcome.reason})
}
