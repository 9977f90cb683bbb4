// Package app wires the services together. Both entry points and the tests use it.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/config"
	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/httpapi"
	"dorobar.app/server/internal/jobs"
	"dorobar.app/server/internal/metrics"
	"dorobar.app/server/internal/realtime"
	"dorobar.app/server/internal/search"
	"dorobar.app/server/internal/storage"
)

const (
	statementTimeout = "10s"
	// idleTransactionTimeout releases the row locks of a replica that froze or lost its network in a transaction.
	idleTransactionTimeout = "2min"
	redisTimeout           = time.Second
)

// App is a wired server.
type App struct {
	DB       *gorm.DB
	SearchDB *gorm.DB
	Redis    *redis.Client
	Store    *storage.Store
	Hub      *realtime.Hub
	Worker   *jobs.Worker
	Services httpapi.Services
	Handler  http.Handler

	settings config.Config
	clock    clock.Clock
	logger   *slog.Logger
	metrics  *metrics.Registry
}

// New connects to PostgreSQL and the media store and builds the services.
// Redis may be unreachable: browsing does not need it.
func New(ctx context.Context, settings config.Config, clock clock.Clock, logger *slog.Logger) (*App, error) {
	app := &App{settings: settings, clock: clock, logger: logger, metrics: metrics.NewRegistry()}
	if err := app.openDependencies(ctx); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.wireServices(); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	app.metrics.RegisterJobCount(app.Worker.CountPendingJobs)
	app.Handler = app.metrics.InstrumentHandler(app.Handler)
	return app, nil
}

func (a *App) openDependencies(ctx context.Context) (err error) {
	if a.DB, err = a.openPool("general", nil); err != nil {
		return err
	}
	if a.SearchDB, err = a.openPool("search", search.PlannerSettings); err != nil {
		return err
	}
	if a.Store, err = storage.Open(ctx, a.settings.MediaStorageURL); err != nil {
		return err
	}
	options, err := redis.ParseURL(a.settings.RedisURL)
	if err != nil {
		return fmt.Errorf("REDIS_URL: %w", err)
	}
	// Requests that can continue without Redis must not wait for it.
	options.DialTimeout, options.ReadTimeout, options.WriteTimeout = redisTimeout, redisTimeout, redisTimeout
	options.DialerRetries, options.MaxRetries = 1, 1
	a.Redis = redis.NewClient(options)
	return nil
}

func (a *App) openPool(poolName string, plannerSettings map[string]string) (*gorm.DB, error) {
	runtimeParams := map[string]string{
		"statement_timeout": statementTimeout, "idle_in_transaction_session_timeout": idleTransactionTimeout, "jit": "off",
	}
	maps.Copy(runtimeParams, plannerSettings)
	db, err := database.Open(database.Options{
		Settings: a.settings.Database, Clock: a.clock, Logger: a.logger, RuntimeParams: runtimeParams,
	})
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	a.metrics.RegisterPool(poolName, pool)
	return db, nil
}

// Close releases the connections.
func (a *App) Close() error {
	var closeErrors []error
	if a.Redis != nil {
		closeErrors = append(closeErrors, a.Redis.Close())
	}
	if a.Store != nil {
		closeErrors = append(closeErrors, a.Store.Close())
	}
	for _, db := range []*gorm.DB{a.SearchDB, a.DB} {
		if db != nil {
			closeErrors = append(closeErrors, database.Close(db))
		}
	}
	return errors.Join(closeErrors...)
}
