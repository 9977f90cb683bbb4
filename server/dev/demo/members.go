package demo

import (
	"context"

	"dorobar.app/server/internal/account"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
)

type memberEntry struct {
	Key              string
	DisplayName      string `yaml:"displayName"`
	Role             model.Role
	LoginDescription string `yaml:"loginDescription"`
	Home             string
	Language         i18n.Language
	DaysAgo          float64 `yaml:"daysAgo"`
	SharesCheckIns   bool    `yaml:"sharesCheckIns"`
	Visits           []visitEntry
	SavedPlaces      []string `yaml:"savedPlaces"`
}

func (e memberEntry) getEmail() string {
	return e.Key + "@dorobar.test"
}

// Login is a demo account that the preview panel offers.
type Login struct {
	Email       string     `json:"email"`
	DisplayName string     `json:"displayName"`
	Role        model.Role `json:"role"`
	Description string     `json:"description"`
}

// ListLogins returns the test logins.
func ListLogins() ([]Login, error) {
	entries, err := readData[[]memberEntry]("members")
	var logins []Login
	for _, entry := range entries {
		if entry.LoginDescription != "" {
			logins = append(logins, Login{
				Email: entry.getEmail(), DisplayName: entry.DisplayName, Role: entry.Role, Description: entry.LoginDescription,
			})
		}
	}
	return logins, err
}

func (s *seeder) seedMembers(ctx context.Context) error {
	return createFromFile(ctx, "members", s.createMember)
}

// createMember leaves the owner role to the creation of the member's first business.
func (s *seeder) createMember(ctx context.Context, entry memberEntry) error {
	s.setDaysAgo(entry.DaysAgo)
	member, err := account.FindOrCreate(s.db, entry.getEmail(), entry.Language)
	if err != nil {
		return err
	}
	if entry.Role == model.RoleModerator {
		if err := account.AddModerator(ctx, s.db, member.Email); err != nil {
			return err
		}
	}
	s.members[entry.Key], err = s.services.Accounts.UpdateProfile(ctx, member.ID, account.ProfileChanges{
		DisplayName:        &entry.DisplayName,
		HomeNeighborhoodID: new(s.neighborhoods[entry.Home].ID),
		SharesCheckIns:     &entry.SharesCheckIns,
		AcceptsRules:       true,
	})
	return err
}
