// Package ratelimit counts requests in Redis, so that replicas share their limits.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"dorobar.app/server/internal/apperror"
)

// Limit allows Count requests per Period for each subject.
type Limit struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter enforces limits.
type Limiter struct {
	limiter   *redis_rate.Limiter
	keyPrefix string
}

// NewLimiter returns a limiter whose Redis keys contain keyPrefix.
func NewLimiter(client *redis.Client, keyPrefix string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), keyPrefix: keyPrefix}
}

// CountRequest counts one request of subject. It returns apperror.ErrRateLimited beyond limit,
// and apperror.ErrUnavailable when Redis is unreachable.
func (l *Limiter) CountRequest(ctx context.Context, limit Limit, subject string) error {
	key := l.keyPrefix + ":" + limit.Name + ":" + subject
	result, err := l.limiter.Allow(ctx, key, redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period})
	if err != nil {
		return apperror.WrapUnavailable(fmt.Errorf("check rate limit %s: %w", limit.Name, err))
	}
	if result.Allowed == 0 {
		limitError := *apperror.ErrRateLimited
		limitError.RetryAfter = result.RetryAfter
		return &limitError
	}
	return nil
}
