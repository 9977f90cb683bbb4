package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"dorobar.app/server/internal/importer"
	"dorobar.app/server/internal/localtime"
)

func newCityAddCommand() *cobra.Command {
	var input importer.CityInput
	command := &cobra.Command{
		Use:     "add NAME",
		Short:   "Add a city",
		Long:    "Add a city. Adding it again with the same settings changes only its Persian name.",
		Example: "  dorobar city add Tehran --timezone Asia/Tehran --country IR --calendar persian --name-fa تهران",
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, args []string) error {
			input.Name = args[0]
			return runAdminOperation(command, func(db *gorm.DB) (string, error) {
				city, err := importer.AddCity(command.Context(), db, input)
				return fmt.Sprintf("City %s is ready for imports.", city.Name), err
			})
		},
	}
	addRequiredFlag(command, &input.Timezone, "timezone", "IANA time `zone` of the opening hours, such as Asia/Tehran")
	addRequiredFlag(command, &input.CountryCode, "country", "two-letter country `code` of the phone numbers, such as IR")
	command.Flags().StringVar(&input.Calendar, "calendar", string(localtime.Gregorian), "`calendar` of the leaderboard's months: gregorian or persian")
	command.Flags().StringVar(&input.NameFa, "name-fa", "", "`name` in the Persian interface")
	return command
}
