package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"strconv"
	"strings"
	"time"

	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/account"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/mail"
	"dorobar.app/server/internal/model"
)

const (
	codeLifetimeMinutes = 10
	codeWriteTimeout    = 10 * time.Second
)

// SignInRequest identifies the caller of either sign-in step.
type SignInRequest struct {
	Email    string
	ClientIP string
	Language i18n.Language
}

// RequestCode mails a code that replaces the address's earlier one.
// It never reads the users table, so its result cannot reveal whether an account exists.
func (s *Service) RequestCode(ctx context.Context, request SignInRequest) error {
	email, err := account.NormalizeEmail(request.Email)
	if err != nil {
		return err
	}
	if err := s.limitClientRate(ctx, "code-requests", request.ClientIP); err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	// Sending comes first, so that an SMTP failure leaves the earlier code usable
	// and a slow SMTP server holds no database connection.
	if err := s.sendWithinLimit(ctx, buildCodeMessage(email, code, request.Language)); err != nil {
		return err
	}
	// The mailed code must work even if the client has disconnected.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), codeWriteTimeout)
	defer cancel()
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.SignInCode{
		Email:     email,
		CodeHash:  s.hashCode(email, code),
		ExpiresAt: s.clock.Now().Add(codeLifetimeMinutes * time.Minute),
	}).Error
}

// sendWithinLimit counts only the messages that were sent, so that retries during an SMTP outage lock no address out.
func (s *Service) sendWithinLimit(ctx context.Context, message mail.Message) error {
	reservation, err := s.limiter.ReserveRequest(ctx, emailLimit, s.hashSubject(message.To), s.clock.Now())
	if err != nil {
		return err
	}
	if err := s.mailSender.SendMessage(ctx, message); err != nil {
		s.limiter.CancelReservation(ctx, reservation)
		return err
	}
	return nil
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func buildCodeMessage(email, code string, language i18n.Language) mail.Message {
	minutes := language.LocalizeDigits(strconv.Itoa(codeLifetimeMinutes))
	return mail.Message{
		To:       email,
		Language: language,
		Subject:  language.Translate("signInEmail.subject", nil),
		Heading:  language.Translate("signInEmail.heading", nil),
		Body:     language.Translate("signInEmail.body", i18n.Params{"Minutes": minutes}),
		Code:     code,
		Footer:   language.Translate("signInEmail.footer", nil),
	}
}

func (s *Service) hashCode(email, code string) []byte {
	return s.computeHMAC("sign-in-code", email, code)
}

// computeHMAC joins parts with NUL, which neither request text nor a JWT's signed input contains.
func (s *Service) computeHMAC(parts ...string) []byte {
	hash := hmac.New(sha256.New, []byte(s.settings.JWTSecret))
	hash.Write([]byte(strings.Join(parts, "\x00")))
	return hash.Sum(nil)
}
