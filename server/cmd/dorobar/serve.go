package main

import (
	"errors"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"dorobar.app/server/internal/app"
	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/config"
	"dorobar.app/server/internal/database"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API, the public pages and the console, and run the job worker",
		Args:  cobra.NoArgs,
		RunE:  runServe,
	}
}

func runServe(command *cobra.Command, _ []string) (err error) {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(command.OutOrStdout(), &slog.HandlerOptions{Level: settings.LogLevel}))
	server, err := app.New(command.Context(), settings, clock.System{}, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	if err := database.CheckMigrated(command.Context(), server.DB); err != nil {
		return err
	}
	return server.Serve(command.Context())
}
