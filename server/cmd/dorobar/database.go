package main

import (
	"errors"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/config"
	"dorobar.app/server/internal/database"
)

// useDatabase runs operation with a connection to DATABASE_URL that has no statement timeout.
func useDatabase(operation func(db *gorm.DB) error) error {
	settings, err := config.LoadDatabase(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	db, err := database.Open(database.Options{Settings: settings, Clock: clock.System{}, Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return err
	}
	return errors.Join(operation(db), database.Close(db))
}
