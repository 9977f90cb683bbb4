package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"dorobar.app/server/internal/account"
)

func newModeratorAddCommand() *cobra.Command {
	return &cobra.Command{
		Use:     "add EMAIL",
		Short:   "Make an account a moderator, creating the account when it is missing",
		Example: "  dorobar moderator add sara@example.com",
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, args []string) error {
			email := args[0]
			return runAdminOperation(command, func(db *gorm.DB) (string, error) {
				return email + " is a moderator.", account.AddModerator(command.Context(), db, email)
			})
		},
	}
}
