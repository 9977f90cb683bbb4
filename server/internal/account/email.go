package account

import (
	"net/mail"
	"regexp"
	"strings"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/textnorm"
)

// ErrInvalidEmail reports text that is not one bare email address.
var ErrInvalidEmail = apperror.NewFieldError("email", "invalid_email")

// deliverablePattern excludes what RFC 5322 allows but mail servers refuse:
// non-ASCII text, IP literals and domains without a dot.
var deliverablePattern = regexp.MustCompile(`^[!-~]{1,64}@([a-z0-9-]+\.)+[a-z][a-z0-9-]+$`)

// NormalizeEmail returns the stored form of an address, or ErrInvalidEmail.
func NormalizeEmail(text string) (string, error) {
	email := strings.ToLower(textnorm.FoldDigits(strings.TrimSpace(text)))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || !deliverablePattern.MatchString(email) {
		return "", ErrInvalidEmail
	}
	return email, nil
}
