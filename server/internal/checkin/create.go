package checkin

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/points"
	"dorobar.app/server/internal/user"
)

const (
	maxDistanceMeters = 300
	// distanceToleranceMeters absorbs floating-point error at exactly maxDistanceMeters.
	distanceToleranceMeters = 1e-6
)

// ErrTooFar reports a device more than maxDistanceMeters from the place.
var ErrTooFar = apperror.New(apperror.KindRuleViolation, "too_far")

// Visit is a check-in as its author sees it.
type Visit struct {
	model.CheckIn
	IsShareable bool
}

// Result is the outcome of CreateCheckIn.
type Result struct {
	Visit
	// PointsAwarded is 0 for a repeat on the same day.
	PointsAwarded int
	// VisitCount is the number of the member's check-ins at the place.
	VisitCount int
}

// CreateCheckIn records a visit from position, which is not stored.
// A repeat on the same local date returns the first check-in without points.
func (s *Service) CreateCheckIn(ctx context.Context, userID, placeID uuid.UUID, position geo.Point) (Result, error) {
	return idempotency.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Result, error) {
		member, err := user.FindForUpdate(tx, userID)
		if err != nil {
			return Result{}, err
		}
		visitedPlace, err := place.FindForUpdate(tx, placeID)
		if err != nil {
			return Result{}, err
		}
		if visitedPlace.Status != model.PlaceApproved {
			return Result{}, apperror.ErrNotFound
		}
		if geo.GetDistanceMeters(position, visitedPlace.Location) > maxDistanceMeters+distanceToleranceMeters {
			return Result{}, ErrTooFar
		}
		result, err := s.findOrCreateCheckIn(tx, member, visitedPlace)
		if err != nil {
			return Result{}, fmt.Errorf("check in at place %s: %w", placeID, err)
		}
		err = tx.Raw("SELECT count(*) FROM check_ins WHERE user_id = ? AND place_id = ?", userID, placeID).Find(&result.VisitCount).Error
		return result, err
	})
}

// findOrCreateCheckIn relies on the member's row lock to serialize repeats.
func (s *Service) findOrCreateCheckIn(tx *gorm.DB, member model.User, visitedPlace model.Place) (Result, error) {
	now := s.clock.Now()
	var row model.CheckIn
	insertion := tx.
		Where(model.CheckIn{UserID: member.ID, PlaceID: visitedPlace.ID, VisitedOn: visitedPlace.Timezone.GetDate(now)}).
		Attrs(model.CheckIn{
			NeighborhoodID: visitedPlace.NeighborhoodID,
			VisitedAt:      now,
			IsShared:       member.SharesCheckIns && !visitedPlace.CategoryID.IsMedical(),
		}).
		FirstOrCreate(&row)
	result := Result{Visit: newVisit(row, visitedPlace)}
	if insertion.Error != nil || insertion.RowsAffected == 0 {
		return result, insertion.Error
	}
	contribution := points.Contribution{Kind: model.PointCheckIn, SourceID: row.ID, UserID: row.UserID, NeighborhoodID: row.NeighborhoodID}
	if err := points.AwardContribution(tx, contribution, now); err != nil {
		return Result{}, err
	}
	result.PointsAwarded = points.Amounts[model.PointCheckIn]
	return result, updateReviewVisited(tx, row)
}

func newVisit(row model.CheckIn, visitedPlace model.Place) Visit {
	return Visit{CheckIn: row, IsShareable: !visitedPlace.CategoryID.IsMedical()}
}

// updateReviewVisited recomputes reviews.is_visited for the member and place of row.
func updateReviewVisited(tx *gorm.DB, row model.CheckIn) error {
	return tx.Exec(`
		UPDATE reviews
		SET is_visited = EXISTS (SELECT FROM check_ins WHERE user_id = reviews.user_id AND place_id = reviews.place_id)
		WHERE user_id = ? AND place_id = ?`, row.UserID, row.PlaceID).Error
}
