package block

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/place"
)

// Errors of BlockUser.
var (
	ErrSelfBlock     = apperror.New(apperror.KindRuleViolation, "self_block")
	ErrPlaceMismatch = apperror.NewFieldError("placeId", "block_place_mismatch")
)

var blockOrder = paging.TimeOrder[model.Block]{
	TimeColumn: "created_at",
	IDColumn:   "blocked_id",
	GetKey:     func(row model.Block) paging.TimeKey { return paging.TimeKey{Time: row.CreatedAt, ID: row.BlockedID} },
}

// ListBlocks returns the blocks of blockerID, newest first, with Blocked and Place loaded.
func (s *Service) ListBlocks(ctx context.Context, blockerID uuid.UUID, request paging.Request) (paging.Page[model.Block], error) {
	return blockOrder.FindPageInSnapshot(s.db.WithContext(ctx).Preload("Blocked").Preload("Place").Where("blocker_id = ?", blockerID), request)
}

// BlockUser blocks blockedID. The optional placeID is a business of that user, which then names the block.
func (s *Service) BlockUser(ctx context.Context, blockerID, blockedID uuid.UUID, placeID *uuid.UUID) error {
	if blockerID == blockedID {
		return ErrSelfBlock
	}
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if placeID != nil {
			business, err := place.FindApproved(tx, *placeID)
			if err != nil {
				return err
			}
			if !business.IsOwnedBy(blockedID) {
				return ErrPlaceMismatch
			}
		}
		return Create(tx, model.Block{BlockerID: blockerID, BlockedID: blockedID, PlaceID: placeID})
	})
}

// UnblockUser removes the block of blockedID, if any.
func (s *Service) UnblockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		return Delete(tx, blockerID, blockedID)
	})
}

// Create stores row. An existing block of the same user stays unchanged.
func Create(tx *gorm.DB, row model.Block) error {
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error
}

// Delete removes the block of blockedID by blockerID, if any.
func Delete(tx *gorm.DB, blockerID, blockedID uuid.UUID) error {
	return tx.Delete(&model.Block{}, "blocker_id = ? AND blocked_id = ?", blockerID, blockedID).Error
}

// Exists reports whether blockerID has blocked blockedID.
func Exists(tx *gorm.DB, blockerID, blockedID uuid.UUID) (bool, error) {
	var rowCount int64
	err := tx.Model(&model.Block{}).Where("blocker_id = ? AND blocked_id = ?", blockerID, blockedID).Count(&rowCount).Error
	if err != nil {
		return false, fmt.Errorf("find block by user %s: %w", blockerID, err)
	}
	return rowCount > 0, nil
}
