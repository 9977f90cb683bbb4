package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/realtime"
	"dorobar.app/server/internal/user"
)

const sessionLifetime = 180 * 24 * time.Hour

// CreateSession stores a session for userID and returns the JWT that names it.
func (s *Service) CreateSession(tx *gorm.DB, userID uuid.UUID) (string, error) {
	session := model.Session{UserID: userID, ExpiresAt: s.clock.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session for user %s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   userID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.settings.JWTSecret))
}

// FindSession returns the active session that token names, with its User,
// or apperror.ErrUnauthenticated.
func (s *Service) FindSession(ctx context.Context, token string) (model.Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.settings.JWTSecret), nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock.Now))
	if err != nil || uuid.Validate(claims.ID) != nil {
		return model.Session{}, apperror.ErrUnauthenticated
	}
	var session model.Session
	err = s.db.WithContext(ctx).Joins("User").Take(&session, `sessions.id = ? AND "User".suspended_at IS NULL`, claims.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Session{}, apperror.ErrUnauthenticated
	}
	return session, err
}

// SignOut revokes session. The push token is cleared with the user's last active session.
func (s *Service) SignOut(ctx context.Context, session model.Session) error {
	err := idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		member, err := user.FindForUpdate(tx, session.UserID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&session).Error; err != nil {
			return fmt.Errorf("delete session of user %s: %w", member.ID, err)
		}
		return tx.Model(&member).
			Where("NOT EXISTS (SELECT FROM sessions WHERE user_id = users.id AND expires_at > ?)", s.clock.Now()).
			Update("push_token", nil).Error
	})
	if err != nil {
		return err
	}
	s.hub.PublishEvent(ctx, realtime.Event{Type: realtime.SessionsChanged, UserID: session.UserID})
	return nil
}
