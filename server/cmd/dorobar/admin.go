package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"dorobar.app/server/internal/database"
)

// newCommandGroup returns a parent command that fails on an unknown subcommand.
// Cobra checks Args only when a command is runnable.
func newCommandGroup(name, description string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}

// runAdminOperation runs operation on the migrated database and prints the message that it returns.
func runAdminOperation(command *cobra.Command, operation func(db *gorm.DB) (string, error)) error {
	return useDatabase(func(db *gorm.DB) error {
		if err := database.CheckMigrated(command.Context(), db); err != nil {
			return err
		}
		message, err := operation(db)
		if err != nil {
			return err
		}
		_, err = fmt.Fprintln(command.OutOrStdout(), message)
		return err
	})
}

func addRequiredFlag(command *cobra.Command, value *string, name, usage string) {
	command.Flags().StringVar(value, name, "", usage+" (required)")
	cobra.CheckErr(command.MarkFlagRequired(name))
}
