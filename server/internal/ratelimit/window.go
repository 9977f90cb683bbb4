package ratelimit

import (
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// Reservation is one request counted by ReserveRequest.
type Reservation struct {
	key string
	id  string
}

// ReserveRequest is CountRequest with a sliding window: no span of limit.Period has more than
// limit.Count requests. It stores the time of each request, so it suits only small counts.
func (l *Limiter) ReserveRequest(ctx context.Context, limit Limit, subject string, now time.Time) (Reservation, error) {
	reservation := Reservation{key: l.getKey(limit, subject), id: uuid.NewString()}
	var window *redis.ZSliceCmd
	_, err := l.client.TxPipelined(ctx, func(pipe redis.Pipeliner) error {
		pipe.ZRemRangeByScore(ctx, reservation.key, "-inf", strconv.FormatInt(now.Add(-limit.Period).UnixMilli(), 10))
		pipe.ZAdd(ctx, reservation.key, redis.Z{Score: float64(now.UnixMilli()), Member: reservation.id})
		pipe.Expire(ctx, reservation.key, limit.Period)
		window = pipe.ZRangeWithScores(ctx, reservation.key, 0, -1)
		return nil
	})
	if err != nil {
		return Reservation{}, limit.wrapRedisError(err)
	}
	if len(window.Val()) > limit.Count {
		l.CancelReservation(ctx, reservation)
		oldestTime := time.UnixMilli(int64(window.Val()[0].Score))
		return Reservation{}, newLimitError(oldestTime.Add(limit.Period).Sub(now))
	}
	return reservation, nil
}

// CancelReservation stops counting a request that had no effect.
// If Redis fails, the request stays counted until it leaves the window.
func (l *Limiter) CancelReservation(ctx context.Context, reservation Reservation) {
	l.client.ZRem(context.WithoutCancel(ctx), reservation.key, reservation.id)
}
