package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
)

// Errors of OpenThread.
var (
	ErrPlaceUnclaimed = apperror.New(apperror.KindRuleViolation, "thread_place_unclaimed")
	ErrOwnPlace       = apperror.New(apperror.KindRuleViolation, "thread_own_place")
)

type openResult struct {
	ThreadID  uuid.UUID
	IsCreated bool
}

// OpenThread returns the thread between userID and an approved business, and creates it when it is missing.
func (s *Service) OpenThread(ctx context.Context, userID, placeID uuid.UUID) (view model.ThreadView, isCreated bool, err error) {
	result, err := idempotency.RunTransaction(ctx, s.db, func(tx *gorm.DB) (openResult, error) {
		business, err := place.FindApproved(tx, placeID)
		if err != nil {
			return openResult{}, err
		}
		if business.OwnerID == nil {
			return openResult{}, ErrPlaceUnclaimed
		}
		if business.IsOwnedBy(userID) {
			return openResult{}, ErrOwnPlace
		}
		return findOrCreateThread(tx, model.Thread{PlaceID: placeID, UserID: userID, OwnerID: *business.OwnerID})
	})
	if err != nil {
		return model.ThreadView{}, false, err
	}
	view, err = s.GetThread(ctx, userID, result.ThreadID)
	return view, result.IsCreated, err
}

func findOrCreateThread(tx *gorm.DB, thread model.Thread) (openResult, error) {
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&thread)
	if insertion.Error != nil {
		return openResult{}, fmt.Errorf("create thread with place %s: %w", thread.PlaceID, insertion.Error)
	}
	if insertion.RowsAffected > 0 {
		return openResult{ThreadID: thread.ID, IsCreated: true}, nil
	}
	err := tx.Take(&thread, "place_id = ? AND user_id = ?", thread.PlaceID, thread.UserID).Error
	return openResult{ThreadID: thread.ID}, err
}
