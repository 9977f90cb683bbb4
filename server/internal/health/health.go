// Package health checks the server's dependencies.
package health

import (
	"context"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
)

const checkTimeout = 2 * time.Second

// Status describes a server that can serve requests.
type Status string

// Statuses. A degraded server has no Redis: it cannot sign members in or deliver live updates.
const (
	StatusOK       Status = "ok"
	StatusDegraded Status = "degraded"
)

// Service checks PostgreSQL and Redis.
type Service struct {
	db    *gorm.DB
	redis *redis.Client
}

// NewService returns the health service.
func NewService(db *gorm.DB, redisClient *redis.Client) *Service {
	return &Service{db: db, redis: redisClient}
}

// CheckReadiness fails only without PostgreSQL, so that a load balancer keeps serving
// visitors during a Redis outage.
func (s *Service) CheckReadiness(ctx context.Context) (Status, error) {
	ctx, cancel := context.WithTimeout(ctx, checkTimeout)
	defer cancel()
	if err := s.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return "", apperror.WrapUnavailable(err)
	}
	if isRedisReachable := s.redis.Ping(ctx).Err() == nil; !isRedisReachable {
		return StatusDegraded, nil
	}
	return StatusOK, nil
}
