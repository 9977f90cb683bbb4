package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"dorobar.app/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return useDatabase(func(db *gorm.DB) error {
				migrationCount, err := database.Migrate(command.Context(), db)
				if err != nil {
					return err
				}
				_, err = fmt.Fprintf(command.OutOrStdout(), "Applied %d migrations.\n", migrationCount)
				return err
			})
		},
	}
}
