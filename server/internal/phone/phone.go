// Package phone converts phone numbers to and from E.164.
package phone

import (
	"strings"

	"github.com/nyaruka/phonenumbers"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/textnorm"
)

// ErrInvalid reports a value that holds no complete phone number.
var ErrInvalid = apperror.NewFieldError("phone", "invalid_phone")

// Normalize returns the first valid number of value in E.164. The value may list several
// numbers, in any digit set. countryCode is the region of numbers without a country prefix.
func Normalize(value, countryCode string) (string, error) {
	isSeparator := func(r rune) bool { return strings.ContainsRune(";,،؛", r) }
	for candidate := range strings.FieldsFuncSeq(textnorm.FoldDigits(value), isSeparator) {
		number, err := phonenumbers.Parse(candidate, countryCode)
		if err == nil && phonenumbers.IsValidNumber(number) {
			return phonenumbers.Format(number, phonenumbers.E164), nil
		}
	}
	return "", ErrInvalid
}

// FormatNational returns an E.164 number as it is written in its own country.
func FormatNational(e164 string) string {
	number, err := phonenumbers.Parse(e164, "")
	if err != nil {
		return e164
	}
	return phonenumbers.Format(number, phonenumbers.NATIONAL)
}
