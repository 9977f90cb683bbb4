package messaging

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/block"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
)

// BlockThread blocks the other participant. A member blocks the owner under the business's name.
func (s *Service) BlockThread(ctx context.Context, viewerID, threadID uuid.UUID) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		view, err := findView(tx, viewerID, threadID)
		if err != nil {
			return err
		}
		row := model.Block{BlockerID: viewerID, BlockedID: view.PeerID}
		if !view.IsOwnerSide() {
			row.PlaceID = &view.PlaceID
		}
		return block.Create(tx, row)
	})
}

// UnblockThread removes the block of the other participant. Dropped messages stay dropped.
func (s *Service) UnblockThread(ctx context.Context, viewerID, threadID uuid.UUID) error {
	return idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		view, err := findView(tx, viewerID, threadID)
		if err != nil {
			return err
		}
		return block.Delete(tx, viewerID, view.PeerID)
	})
}
