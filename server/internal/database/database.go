// Package database opens, migrates and classifies the errors of PostgreSQL connections.
package database

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	gormlogger "gorm.io/gorm/logger"

	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/config"
)

const (
	connectTimeout     = 5 * time.Second
	slowQueryThreshold = 500 * time.Millisecond
)

// ForUpdate locks the selected rows without blocking inserts that reference them.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// Options configures one connection pool.
type Options struct {
	Settings config.Database
	// Clock fills CreatedAt columns.
	Clock  clock.Clock
	Logger *slog.Logger
	// RuntimeParams are PostgreSQL settings for every connection, such as statement_timeout.
	RuntimeParams map[string]string
}

func init() {
	// Scan logs through a recorder that ignores ParameterizedQueries. Parameters hold
	// email addresses and coordinates, which must not be logged.
	gormlogger.RecorderParamsFilter = func(_ context.Context, sql string, _ ...any) (string, []any) {
		return sql, nil
	}
}

// Open connects to PostgreSQL and returns an error that names DATABASE_URL when it is unreachable.
func Open(options Options) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(options.Settings.URL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout
	maps.Copy(connectionConfig.RuntimeParams, options.RuntimeParams)

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(scanTimestampsAsUTC))
	pool.SetMaxOpenConns(options.Settings.PoolSize)
	pool.SetMaxIdleConns(options.Settings.PoolSize)
	if err := pool.PingContext(context.Background()); err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		NowFunc:                options.Clock.Now,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		TranslateError:         true,
		Logger: gormlogger.NewSlogLogger(options.Logger, gormlogger.Config{
			LogLevel:                  gormlogger.Warn,
			SlowThreshold:             slowQueryThreshold,
			ParameterizedQueries:      true,
			IgnoreRecordNotFoundError: true,
		}),
	})
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func scanTimestampsAsUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
