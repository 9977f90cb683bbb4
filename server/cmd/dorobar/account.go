package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"dorobar.app/server/internal/account"
)

func newAccountDeleteCommand() *cobra.Command {
	return &cobra.Command{
		Use:     "delete EMAIL",
		Short:   "Delete an account and its contributions, for a member who cannot use the app",
		Example: "  dorobar account delete sara@example.com",
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, args []string) error {
			email := args[0]
			return runAdminOperation(command, func(db *gorm.DB) (string, error) {
				return "Deleted the account of " + email + ".", account.DeleteByEmail(command.Context(), db, email)
			})
		},
	}
}
