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
	"dorobar.app/server/internal/realtime"
	"dorobar.app/server/internal/search"
	"dorobar.app/server/internal/storage"
)

const (
	statementTimeout = "10s"
	redisTimeout     = time.Second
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
}

// New connects to PostgreSQL and the media store and builds the services.
// Redis may be unreachable: browsing does not need it.
func New(ctx context.Context, settings config.Config, clock clock.Clock, logger *slog.Logger) (*App, error) {
	app := &App{settings: settings, clock: clock, logger: logger}
	if err := app.openDependencies(ctx); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.wireServices(); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

func (a *App) openDependencies(ctx context.Context) (err error) {
	if a.DB, err = a.openPool(nil); err != nil {
		return err
	}
	if a.SearchDB, err = a.openPool(search.PlannerSettings); err != nil {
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

func (a *App) openPool(plannerSettings map[string]string) (*gorm.DB, error) {
	runtimeParams := map[string]string{"statement_timeout": statementTimeout, "jit": "off"}
	maps.Copy(runtimeParams, plannerSettings)
	return database.Open(database.Options{
		Settings: a.settings.Database, Clock: a.clock, Logger: a.logger, RuntimeParams: runtimeParams,
	})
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
