package business

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
)

const maxClosureYears = 1

var errInvalidReopeningDate = apperror.NewFieldError("reopensOn", "invalid_reopening_date")

// UpdateBusiness stores listing. A rejected business is resubmitted; any other keeps its status.
func (s *Service) UpdateBusiness(ctx context.Context, owner model.User, placeID uuid.UUID, listing place.Listing) (place.Detail, error) {
	return s.editBusiness(ctx, owner, placeID, func(tx *gorm.DB, business *model.Place) error {
		now := s.clock.Now()
		if err := place.UpdateListing(tx, business, listing, now); err != nil {
			return err
		}
		if business.Status != model.PlaceRejected {
			return nil
		}
		business.Status, business.StatusReason, business.SubmittedAt = model.PlacePending, nil, now
		return place.UpdateColumns(tx, business, "status", "status_reason", "submitted_at")
	})
}

// ReplaceMenu stores menuItems, in order, as the whole menu.
func (s *Service) ReplaceMenu(ctx context.Context, owner model.User, placeID uuid.UUID, menuItems []place.MenuItemInput) (place.Detail, error) {
	return s.editBusiness(ctx, owner, placeID, func(tx *gorm.DB, business *model.Place) error {
		return place.UpdateMenu(tx, business, menuItems, s.clock.Now())
	})
}

// SetClosure closes the business until the date reopensOn, which is after the city's today
// and at most maxClosureYears ahead.
func (s *Service) SetClosure(ctx context.Context, owner model.User, placeID uuid.UUID, reopensOn time.Time) (place.Detail, error) {
	return s.editBusiness(ctx, owner, placeID, func(tx *gorm.DB, business *model.Place) error {
		today := business.Timezone.GetDate(s.clock.Now())
		if !reopensOn.After(today) || reopensOn.After(today.AddDate(maxClosureYears, 0, 0)) {
			return errInvalidReopeningDate
		}
		business.ReopensOn = &reopensOn
		return place.UpdateColumns(tx, business, "reopens_on")
	})
}

// DeleteClosure ends the temporary closure, if there is one.
func (s *Service) DeleteClosure(ctx context.Context, owner model.User, placeID uuid.UUID) (place.Detail, error) {
	return s.editBusiness(ctx, owner, placeID, func(tx *gorm.DB, business *model.Place) error {
		business.ReopensOn = nil
		return place.UpdateColumns(tx, business, "reopens_on")
	})
}

// editBusiness runs edit on a locked business of owner and returns its page.
func (s *Service) editBusiness(ctx context.Context, owner model.User, placeID uuid.UUID, edit func(*gorm.DB, *model.Place) error) (place.Detail, error) {
	err := idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		business, err := place.FindForUpdate(tx, placeID)
		if err != nil {
			return err
		}
		if err := place.CheckOwner(business, owner); err != nil {
			return err
		}
		return edit(tx, &business)
	})
	if err != nil {
		return place.Detail{}, err
	}
	return s.places.GetDetail(ctx, placeID, &owner)
}
