package review

import (
	"fmt"

	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
)

var (
	newestOrder = paging.TimeOrder[model.Review]{TimeColumn: "created_at", IDColumn: "id", GetKey: getTimeKey}

	lowestOrder = rankOrder{
		rankSQL: "-rating",
		getRank: func(review model.Review) int32 { return int32(-review.Rating) },
	}

	unansweredFirstOrder = rankOrder{
		rankSQL: "(reply_at IS NULL)::integer",
		getRank: func(review model.Review) int32 {
			if review.ReplyAt == nil {
				return 1
			}
			return 0
		},
	}
)

// rankOrder lists the highest rank first, then the newest.
// rankSQL is the expression of an index, and getRank computes the same value for a row.
type rankOrder struct {
	rankSQL string
	getRank func(model.Review) int32
}

type rankKey struct {
	Rank *int32 `json:"rank"`
	paging.TimeKey
}

func (o rankOrder) findPage(query *gorm.DB, request paging.Request) (paging.Page[model.Review], error) {
	if request.Cursor != "" {
		key, err := paging.DecodeCursor[rankKey](request.Cursor)
		if err != nil || key.Rank == nil || !key.IsValid() {
			return paging.Page[model.Review]{}, paging.ErrInvalidCursor
		}
		query = query.Where("("+o.rankSQL+", created_at, id) < (?, ?, ?)", *key.Rank, key.Time, key.ID)
	}
	var reviews []model.Review
	if err := query.Order(o.rankSQL + " DESC, created_at DESC, id DESC").Limit(request.Limit + 1).Find(&reviews).Error; err != nil {
		return paging.Page[model.Review]{}, fmt.Errorf("list reviews by %s: %w", o.rankSQL, err)
	}
	return paging.BuildPage(reviews, request.Limit, func(review model.Review) rankKey {
		return rankKey{Rank: new(o.getRank(review)), TimeKey: getTimeKey(review)}
	})
}

func getTimeKey(review model.Review) paging.TimeKey {
	return paging.TimeKey{Time: review.CreatedAt, ID: review.ID}
}
