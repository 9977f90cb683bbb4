package account

import (
	"context"
	"fmt"
	"math/rand/v2"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
)

// FindOrCreate locks and returns the account of a normalized email. A new account gets language.
func FindOrCreate(tx *gorm.DB, email string, language i18n.Language) (model.User, error) {
	err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.User{
		Email:                email,
		DisplayName:          generateInterimName(language),
		Role:                 model.RoleMember,
		Language:             language,
		EmailsUnreadMessages: true,
	}).Error
	if err != nil {
		return model.User{}, fmt.Errorf("create account: %w", err)
	}
	var member model.User
	err = tx.Clauses(database.ForUpdate).Take(&member, "email = ?", email).Error
	return member, err
}

// AddModerator gives the account of email the moderator role, and creates the account when missing.
func AddModerator(ctx context.Context, db *gorm.DB, email string) error {
	normalizedEmail, err := NormalizeEmail(email)
	if err != nil {
		return fmt.Errorf("%w: expected an address such as name@example.com", err)
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		member, err := FindOrCreate(tx, normalizedEmail, i18n.English)
		if err != nil {
			return err
		}
		return tx.Model(&member).Update("role", model.RoleModerator).Error
	})
}

// generateInterimName is random because other members see it, and must not learn the address from it.
func generateInterimName(language i18n.Language) string {
	number := language.LocalizeDigits(fmt.Sprintf("%04d", rand.IntN(10_000)))
	return language.Translate("account.interimName", i18n.Params{"Number": number})
}
