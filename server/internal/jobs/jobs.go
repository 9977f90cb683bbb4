// Package jobs runs work that must not be lost. A job is a row written in the caller's
// transaction; the worker hands due rows to asynq and deletes each row once its handler succeeds.
package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Type selects a job's handler.
type Type string

// Handler processes one job. It can run more than once for one argument, so it must be idempotent.
type Handler func(ctx context.Context, argument string) error

type job struct {
	ID           uuid.UUID `gorm:"default:gen_random_uuid()"`
	Type         Type
	Argument     string
	AttemptCount int
	RunAt        time.Time
}

// Schedule stores a job that runs once tx has committed and runAt has passed.
// The argument is usually a row's ID or a storage key.
func Schedule(tx *gorm.DB, jobType Type, argument string, runAt time.Time) error {
	if err := tx.Create(&job{Type: jobType, Argument: argument, RunAt: runAt}).Error; err != nil {
		return fmt.Errorf("schedule %s job: %w", jobType, err)
	}
	return nil
}
