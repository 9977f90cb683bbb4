package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"

	"dorobar.app/server/dev/demo"
	"dorobar.app/server/dev/localdb"
	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/config"
	"dorobar.app/server/internal/database"
)

// realDataSuffix keeps what DEV_DATA_DIR adds in its own database, so the variable can be switched freely.
const realDataSuffix = "_real"

// devDatabase is a migrated database with the storage that belongs to it.
type devDatabase struct {
	name           string
	url            string
	mediaDirectory string
	// redisKeyPrefix includes the creation time, so a recreated database inherits no jobs or rate limits.
	redisKeyPrefix string
}

// prepareDatabase creates the selected database when it is missing, and migrates it.
func prepareDatabase(ctx context.Context, flags options) (target devDatabase, err error) {
	cluster, err := localdb.ConnectCluster(ctx)
	if err != nil {
		return target, err
	}
	defer func() { err = errors.Join(err, cluster.Close(ctx)) }()

	target.name = cmp.Or(flags.databaseName, cluster.GetDefaultName())
	if flags.shouldSeed && flags.dataDirectory != "" {
		target.name += realDataSuffix
	}
	if !filepath.IsLocal(target.name) {
		return target, fmt.Errorf("DATABASE_URL or -database: invalid database name %q", target.name)
	}
	target.url = cluster.GetURL(target.name)
	if target.mediaDirectory, err = filepath.Abs(filepath.Join(stateDirectory, target.name, "media")); err != nil {
		return target, err
	}
	if flags.shouldReset {
		if err := cluster.DropDatabase(ctx, target.name); err != nil {
			return target, fmt.Errorf("DATABASE_URL: drop database %s: %w", target.name, err)
		}
		if err := os.RemoveAll(target.mediaDirectory); err != nil {
			return target, err
		}
	}
	if err := cluster.CreateDatabase(ctx, target.name, "template0"); err != nil {
		return target, fmt.Errorf("DATABASE_URL: create database %s: %w", target.name, err)
	}
	createdAt, err := migrateDatabase(ctx, target.url)
	target.redisKeyPrefix = fmt.Sprintf("%s-%d", target.name, createdAt.UnixMicro())
	return target, err
}

// migrateDatabase applies the pending migrations, discards an incomplete seed,
// and returns the time of the first migration.
func migrateDatabase(ctx context.Context, databaseURL string) (createdAt time.Time, err error) {
	db, err := database.Open(database.Options{
		Settings: config.Database{URL: databaseURL},
		Clock:    clock.System{},
		Logger:   slog.New(slog.DiscardHandler),
	})
	if err != nil {
		return createdAt, err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if _, err := database.Migrate(ctx, db); err != nil {
		return createdAt, err
	}
	if err := demo.DiscardIncompleteSeed(db.WithContext(ctx)); err != nil {
		return createdAt, err
	}
	err = db.WithContext(ctx).Raw("SELECT min(tstamp) FROM goose_db_version").Scan(&createdAt).Error
	return createdAt, err
}

// checkRedis returns an error that names REDIS_URL when the server is unreachable.
func checkRedis(ctx context.Context) error {
	redisOptions, err := redis.ParseURL(localdb.GetRedisURL())
	if err != nil {
		return fmt.Errorf("REDIS_URL: %w", err)
	}
	logging.Disable() // The client would log each failed dial.
	defer logging.Enable()
	client := redis.NewClient(redisOptions)
	defer client.Close()
	if err := client.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("REDIS_URL: %w", err)
	}
	return nil
}
