package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/clock"
)

const (
	pollInterval      = 200 * time.Millisecond
	dispatchBatchSize = 200
	concurrency       = 4
	handlerTimeout    = 25 * time.Second
	// firstRetryDelay exceeds handlerTimeout so that a running job is not enqueued again.
	firstRetryDelay = 30 * time.Second
	// maxRetryDoublings caps the retry delay at 64 minutes.
	maxRetryDoublings = 7
)

// Worker dispatches and processes jobs. Each replica runs one.
type Worker struct {
	db        *gorm.DB
	redis     *redis.Client
	queueName string
	clock     clock.Clock
	logger    *slog.Logger
	handlers  map[Type]Handler
}

// NewWorker returns a worker on the asynq queue queueName.
func NewWorker(db *gorm.DB, redisClient *redis.Client, queueName string, clock clock.Clock, logger *slog.Logger) *Worker {
	return &Worker{db: db, redis: redisClient, queueName: queueName, clock: clock, logger: logger, handlers: map[Type]Handler{}}
}

// RegisterHandler sets the handler of jobType. Call it before Run.
func (w *Worker) RegisterHandler(jobType Type, handler Handler) {
	w.handlers[jobType] = handler
}

// CountPendingJobs returns the number of jobs that have not succeeded yet, on all replicas.
func (w *Worker) CountPendingJobs(ctx context.Context) (jobCount int64, err error) {
	err = w.db.WithContext(ctx).Model(&job{}).Count(&jobCount).Error
	return jobCount, err
}

// Run processes jobs until ctx is canceled, then waits for the running handlers.
func (w *Worker) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(w.redis, asynq.Config{
		Queues:            map[string]int{w.queueName: 1},
		Concurrency:       concurrency,
		TaskCheckInterval: pollInterval,
		// asynq's log is unstructured; dispatch and handler failures are logged here.
		LogLevel: asynq.FatalLevel,
	})
	if err := server.Start(asynq.HandlerFunc(w.processTask)); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()

	client := asynq.NewClientFromRedisClient(w.redis)
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	isFailing := false
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
			err := w.dispatchDueJobs(ctx, client)
			if err != nil && !isFailing && ctx.Err() == nil {
				w.logger.Warn("job dispatch failed; retrying", "error", err)
			}
			isFailing = err != nil
		}
	}
}

// dispatchDueJobs enqueues due rows and moves their run_at to the time of the next attempt.
// A task that fails, or that Redis loses, is therefore enqueued again.
func (w *Worker) dispatchDueJobs(ctx context.Context, client *asynq.Client) error {
	now := w.clock.Now()
	return w.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var dueJobs []job
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
			Where("run_at <= ?", now).Order("run_at").Limit(dispatchBatchSize).Find(&dueJobs).Error
		if err != nil {
			return err
		}
		for _, dueJob := range dueJobs {
			task := asynq.NewTask(string(dueJob.Type), []byte(dueJob.ID.String()))
			_, err := client.EnqueueContext(ctx, task, asynq.Queue(w.queueName), asynq.MaxRetry(0), asynq.Timeout(handlerTimeout))
			if err != nil {
				return fmt.Errorf("enqueue job %s: %w", dueJob.ID, err)
			}
			retryDelay := firstRetryDelay << min(dueJob.AttemptCount, maxRetryDoublings)
			if err := tx.Model(&dueJob).Updates(job{AttemptCount: dueJob.AttemptCount + 1, RunAt: now.Add(retryDelay)}).Error; err != nil {
				return err
			}
		}
		return nil
	})
}

// processTask never reports a failure to asynq, because the job's row drives the retries.
func (w *Worker) processTask(ctx context.Context, task *asynq.Task) error {
	if err := w.processJob(ctx, string(task.Payload())); err != nil {
		w.logger.Error("job failed", "type", task.Type(), "id", string(task.Payload()), "error", err)
	}
	return nil
}

func (w *Worker) processJob(ctx context.Context, jobID string) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	var pendingJob job
	lookup := w.db.WithContext(ctx).Limit(1).Find(&pendingJob, "id = ?", jobID)
	if lookup.RowsAffected == 0 {
		return lookup.Error
	}
	handler, ok := w.handlers[pendingJob.Type]
	if !ok {
		return fmt.Errorf("no handler for job type %q", pendingJob.Type)
	}
	if err := handler(ctx, pendingJob.Argument); err != nil {
		return err
	}
	return w.db.WithContext(ctx).Delete(&pendingJob).Error
}
