// Command dorobar is the production server and its administration commands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:          "dorobar",
		Short:        "The Dorobar server",
		SilenceUsage: true,
	}
	command.AddCommand(
		newServeCommand(),
		newMigrateCommand(),
		newCommandGroup("city", "Manage cities", newCityAddCommand()),
		newCommandGroup("import", "Import a city's places, neighborhoods and stops",
			newImportOSMCommand(), newImportNeighborhoodsCommand(), newImportPlacesCommand(), newImportStopsCommand()),
		newCommandGroup("moderator", "Manage moderators", newModeratorAddCommand()),
		newCommandGroup("account", "Manage accounts", newAccountDeleteCommand()),
	)
	return command
}
