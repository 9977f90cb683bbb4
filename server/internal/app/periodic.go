package app

import (
	"context"
	"time"

	"dorobar.app/server/internal/cleanup"
)

type periodicTask struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

func (a *App) listPeriodicTasks() []periodicTask {
	return []periodicTask{
		{"cleanup", time.Hour, func(ctx context.Context) error { return cleanup.DeleteExpiredRows(ctx, a.DB, a.clock.Now()) }},
		{"search planner refresh", 5 * time.Minute, a.Services.Search.RefreshPlanner},
	}
}

// repeatTask runs task at once and then after each interval, until ctx is canceled. It logs failures.
func (a *App) repeatTask(ctx context.Context, task periodicTask) {
	for {
		if err := task.run(ctx); err != nil && ctx.Err() == nil {
			a.logger.Warn("periodic task failed", "task", task.name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(task.interval):
		}
	}
}
