package devapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/account"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
)

type sessionInput struct {
	Email string
	Role  model.Role
}

type sessionOutput struct {
	Token  string    `json:"token"`
	UserID uuid.UUID `json:"userId"`
}

// createSession creates a missing account with its profile set-up complete.
// An existing account keeps its role unless input has one.
func (r routes) createSession(ctx context.Context, input sessionInput) (sessionOutput, error) {
	email, err := account.NormalizeEmail(input.Email)
	if err != nil {
		return sessionOutput{}, err
	}
	db := r.server.DB.WithContext(ctx)
	member := model.User{
		Email:                email,
		DisplayName:          "Test Member",
		Role:                 cmp.Or(input.Role, model.RoleMember),
		Language:             i18n.English,
		EmailsUnreadMessages: true,
		RulesAcceptedAt:      new(db.NowFunc()),
	}
	updatedColumns := []string{"email"}
	if input.Role != "" {
		updatedColumns = append(updatedColumns, "role")
	}
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns(updatedColumns)}
	if err := db.Clauses(upsert).Create(&member).Error; err != nil {
		return sessionOutput{}, err
	}
	token, err := r.server.Services.Auth.CreateSession(db, member.ID)
	return sessionOutput{Token: token, UserID: member.ID}, err
}
