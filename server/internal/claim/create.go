package claim

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/user"
)

var (
	errPlaceHasOwner = apperror.New(apperror.KindConflict, "place_has_owner")
	errClaimPending  = apperror.New(apperror.KindConflict, "claim_pending")
)

// CreateClaim stores a pending claim of userID to an approved place without an owner,
// and returns it with its Place.
func (s *Service) CreateClaim(ctx context.Context, userID, placeID uuid.UUID, note string) (model.Claim, error) {
	claim, err := idempotency.RunTransaction(ctx, s.db, func(tx *gorm.DB) (model.Claim, error) {
		return insertClaim(tx, model.Claim{PlaceID: placeID, UserID: userID, Note: note, Status: model.DecisionPending})
	})
	if err != nil {
		return model.Claim{}, err
	}
	target, err := place.FindApproved(s.db.WithContext(ctx), placeID)
	claim.Place = &target
	return claim, err
}

func insertClaim(tx *gorm.DB, claim model.Claim) (model.Claim, error) {
	target, err := lockClaimantAndPlace(tx, claim)
	switch {
	case err != nil:
		return model.Claim{}, err
	case target.Status != model.PlaceApproved:
		return model.Claim{}, apperror.ErrNotFound
	case target.OwnerID != nil:
		return model.Claim{}, errPlaceHasOwner
	}
	err = tx.Create(&claim).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return model.Claim{}, errClaimPending
	}
	return claim, err
}

// lockClaimantAndPlace returns the place of claim. Its lock serializes every write of its claims,
// so a place with an owner has no pending claim.
func lockClaimantAndPlace(tx *gorm.DB, claim model.Claim) (model.Place, error) {
	if _, err := user.FindForUpdate(tx, claim.UserID); err != nil {
		return model.Place{}, err
	}
	return place.FindForUpdate(tx, claim.PlaceID)
}
