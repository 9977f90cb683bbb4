package auth

import (
	"context"
	"crypto/hmac"
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/account"
	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/textnorm"
	"dorobar.app/server/internal/user"
)

const maxCodeAttempts = 5

// Errors of VerifyCode.
var (
	ErrInvalidCode      = apperror.New(apperror.KindUnauthenticated, "invalid_code")
	ErrAccountSuspended = apperror.New(apperror.KindForbidden, "account_suspended")
)

// SignInResult is a new session's token and its user, with the home neighborhood.
type SignInResult struct {
	Token string
	User  model.User
}

// VerifyCode exchanges a code for a session, and creates the account on first use.
func (s *Service) VerifyCode(ctx context.Context, request SignInRequest, code string) (result SignInResult, err error) {
	email, err := account.NormalizeEmail(request.Email)
	if err != nil {
		return result, err
	}
	if err := s.limitClientRate(ctx, "code-attempts", request.ClientIP); err != nil {
		return result, err
	}
	// SplitWords folds the digit sets and drops the spaces and direction marks of pasted text.
	codeHash := s.hashCode(email, strings.Join(textnorm.SplitWords(code), ""))
	db := s.db.WithContext(ctx)
	if err := s.checkAttempt(db, email, codeHash); err != nil {
		return result, err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := consumeCode(tx, email, codeHash); err != nil {
			return err
		}
		result, err = s.signIn(tx, email, request.Language)
		return err
	})
	return result, err
}

// checkAttempt counts the attempt before it compares codeHash. The count is one statement outside
// the sign-in transaction, so that neither concurrency nor a rollback grants an extra attempt.
func (s *Service) checkAttempt(db *gorm.DB, email string, codeHash []byte) error {
	storedCode := model.SignInCode{Email: email}
	err := db.Model(&storedCode).Clauses(clause.Returning{}).
		Where("attempt_count < ? AND expires_at > ?", maxCodeAttempts, s.clock.Now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	if err != nil {
		return fmt.Errorf("count sign-in attempt: %w", err)
	}
	if !hmac.Equal(storedCode.CodeHash, codeHash) {
		return ErrInvalidCode
	}
	return nil
}

// consumeCode succeeds for only one of several concurrent requests with the correct code.
func consumeCode(tx *gorm.DB, email string, codeHash []byte) error {
	deletion := tx.Delete(&model.SignInCode{}, "email = ? AND code_hash = ?", email, codeHash)
	if deletion.Error != nil {
		return fmt.Errorf("delete sign-in code: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return ErrInvalidCode
	}
	return nil
}

func (s *Service) signIn(tx *gorm.DB, email string, language i18n.Language) (SignInResult, error) {
	member, err := account.FindOrCreate(tx, email, language)
	if err != nil {
		return SignInResult{}, err
	}
	if member.SuspendedAt != nil {
		return SignInResult{}, ErrAccountSuspended
	}
	token, err := s.CreateSession(tx, member.ID)
	if err != nil {
		return SignInResult{}, err
	}
	member, err = user.FindWithHome(tx, member.ID)
	return SignInResult{Token: token, User: member}, err
}
