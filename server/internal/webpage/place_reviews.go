package webpage

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"dorobar.app/server/internal/localtime"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/points"
	"dorobar.app/server/internal/review"
)

// avatarColorCount is the number of .avatar-N classes in assets/place.css.
const avatarColorCount = 8

const maxPageReviewCount = 5

type reviewView struct {
	model.Review
	StarCount        float64
	LocalDate        time.Time
	Level            string
	Initials         string
	AvatarColorIndex byte
}

// listReviews returns the reviews after cursor that fit on one page.
func (h *Handler) listReviews(ctx context.Context, placeID uuid.UUID, cursor string) (paging.Page[model.Review], error) {
	request := paging.Request{Cursor: cursor, Limit: maxPageReviewCount}
	reviews, err := h.Reviews.ListPlaceReviews(ctx, placeID, nil, review.FilterNewest, request)
	request.Limit = countItemsWithinBudget(reviews.Items, getReviewLength)
	if err != nil || request.Limit == len(reviews.Items) {
		return reviews, err
	}
	// The shorter page has another NextCursor.
	return h.Reviews.ListPlaceReviews(ctx, placeID, nil, review.FilterNewest, request)
}

func newReviewView(row model.Review, zone localtime.Zone) reviewView {
	return reviewView{
		Review:           row,
		StarCount:        float64(row.Rating),
		LocalDate:        zone.GetDate(row.CreatedAt),
		Level:            points.GetLevel(row.User.Points).Name,
		Initials:         getInitials(row.User.DisplayName),
		AvatarColorIndex: row.UserID[len(row.UserID)-1] % avatarColorCount,
	}
}

func getInitials(displayName string) string {
	words := strings.Fields(displayName)
	var initials []string
	for _, word := range words[:min(len(words), 2)] {
		initials = append(initials, strings.ToUpper(string([]rune(word)[0])))
	}
	// The zero-width non-joiner keeps two Persian initials from joining into a word.
	return strings.Join(initials, "\u200c")
}
