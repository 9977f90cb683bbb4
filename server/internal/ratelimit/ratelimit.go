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
	client    *redis.Client
	limiter   *redis_rate.Limiter
	keyPrefix string
}

// NewLimiter returns a limiter whose Redis keys contain keyPrefix.
func NewLimiter(client *redis.Client, keyPrefix string) *Limiter {
	return &Limiter{client: client, limiter: redis_rate.NewLimiter(client), keyPrefix: keyPrefix}
}

// CountRequest counts one request of subject. It allows a burst of limit.Count, then limit.Count per period.
// It returns apperror.ErrRateLimited beyond limit, and apperror.ErrUnavailable when Redis is unreachable.
func (l *Limiter) CountRequest(ctx context.Context, limit Limit, subject string) error {
	result, err := l.limiter.Allow(ctx, l.getKey(limit, subject), redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period})
	if err != nil {
		return limit.wrapRedisError(err)
	}
	if result.Allowed == 0 {
		return newLimitError(result.RetryAfter)
	}
	return nil
}

func (l *Limiter) getKey(limit Limit, subject string) string {
	return l.keyPrefix + ":" + limit.Name + ":" + subject
}

func (l Limit) wrapRedisError(err error) error {
	return apperror.WrapUnavailable(fmt.Errorf("check rate limit %s: %w", l.Name, err))
}

func newLimitError(retryAfter time.Duration) error {
	limitError := *apperror.ErrRateLimited
	limitError.RetryAfter = retryAfter
	return &limitError
}
