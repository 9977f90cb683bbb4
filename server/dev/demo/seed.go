// Package demo fills an empty database with fictional places and members in central Tehran.
// The content is in the data directory. Activity goes through the real services.
package demo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"dorobar.app/server/internal/app"
	"dorobar.app/server/internal/config"
	"dorobar.app/server/internal/httpapi"
	"dorobar.app/server/internal/model"
)

// markerTable exists from the start of a seed until its successful end.
const markerTable = "demo_seed_in_progress"

// Options configures Seed.
type Options struct {
	Settings config.Config
	// Now is the time that the activity leads up to.
	Now time.Time
	// DataDirectory, unless it is empty, holds tehran.osm.pbf and photos/, which replace
	// the sketched neighborhoods and stops and the illustrations.
	DataDirectory string
	Progress      io.Writer
}

type seeder struct {
	Options
	db       *gorm.DB
	services httpapi.Services
	clock    settableClock
	city     model.City

	// The data files refer to neighborhoods and places by English name, and to members by key.
	neighborhoods map[string]model.Neighborhood
	places        map[string]model.Place
	members       map[string]model.User
}

// Seed writes the demo data, unless the database already has a city or an account.
// After a failure, DiscardIncompleteSeed empties the database again.
func Seed(ctx context.Context, options Options) (err error) {
	s := &seeder{
		Options:       options,
		neighborhoods: map[string]model.Neighborhood{},
		places:        map[string]model.Place{},
		members:       map[string]model.User{},
	}
	server, err := app.New(ctx, options.Settings, &s.clock, slog.New(slog.DiscardHandler))
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	s.db, s.services = server.DB.WithContext(ctx), server.Services

	var hasData bool
	if err := s.db.Raw("SELECT EXISTS (SELECT FROM cities) OR EXISTS (SELECT FROM users)").Scan(&hasData).Error; err != nil || hasData {
		return err
	}
	fmt.Fprintln(s.Progress, "Seeding the demo data. This happens once.")
	if err := s.db.Exec("CREATE TABLE " + markerTable + " ()").Error; err != nil {
		return err
	}
	if err := s.runSteps(ctx); err != nil {
		return fmt.Errorf("seed demo data: %w", err)
	}
	return s.db.Exec("DROP TABLE " + markerTable).Error
}

// DiscardIncompleteSeed deletes the rows of a Seed that failed or was interrupted.
func DiscardIncompleteSeed(db *gorm.DB) error {
	if !db.Migrator().HasTable(markerTable) {
		return nil
	}
	return db.Exec("TRUNCATE cities, users, jobs, audit_entries CASCADE; DROP TABLE " + markerTable).Error
}

func (s *seeder) runSteps(ctx context.Context) error {
	steps := []func(context.Context) error{
		s.seedGeography, s.seedMembers, s.seedPlaces, s.seedVisits, s.seedSavedPlaces,
		s.seedThreads, s.seedModeration, s.deleteNotifications,
	}
	for _, runStep := range steps {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

// deleteNotifications keeps the first start from announcing all past activity by push and email.
func (s *seeder) deleteNotifications(context.Context) error {
	return s.db.Exec("TRUNCATE notifications, jobs").Error
}

// createEach calls create for each entry, in order, until one fails.
func createEach[Entry any](ctx context.Context, entries []Entry, create func(context.Context, Entry) error) error {
	for index, entry := range entries {
		if err := create(ctx, entry); err != nil {
			return fmt.Errorf("%T at index %d: %w", entry, index, err)
		}
	}
	return nil
}

// createFromFile is createEach for the list in data/<name>.yaml.
func createFromFile[Entry any](ctx context.Context, name string, create func(context.Context, Entry) error) error {
	entries, err := readData[[]Entry](name)
	if err != nil {
		return err
	}
	if err := createEach(ctx, entries, create); err != nil {
		return fmt.Errorf("%s.yaml: %w", name, err)
	}
	return nil
}
