// Package phone converts phone numbers to and from E.164.
package phone

import (
	"regexp"
	"strings"

	"github.com/nyaruka/phonenumbers"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/textnorm"
)

// ErrInvalid reports a value that holds no complete phone number.
var ErrInvalid = apperror.NewFieldError("phone", "invalid_phone")

var (
	// formatCharacterPattern matches the direction marks and joiners of pasted Persian text.
	formatCharacterPattern = regexp.MustCompile(`\p{Cf}`)
	listSeparatorPattern   = regexp.MustCompile(`[;,،؛]`)
	partSeparatorPattern   = regexp.MustCompile(`/| - `)
)

// Normalize returns the first valid number of value in E.164. The value may list several
// numbers, in any digit set. countryCode is the region of numbers without a country prefix.
func Normalize(value, countryCode string) (string, error) {
	for _, candidate := range listCandidates(value) {
		number, err := phonenumbers.Parse(candidate, countryCode)
		if err == nil && phonenumbers.IsValidNumber(number) {
			return phonenumbers.Format(number, phonenumbers.E164), nil
		}
	}
	return "", ErrInvalid
}

// listCandidates returns each entry of the list in value, followed by the entry's parts:
// a slash or a spaced hyphen separates either an area code or two numbers.
func listCandidates(value string) []string {
	var candidates []string
	value = formatCharacterPattern.ReplaceAllString(textnorm.FoldDigits(value), "")
	for _, entry := range listSeparatorPattern.Split(value, -1) {
		// People type the plus sign last so that right-to-left text shows it first.
		entry = strings.TrimRight(entry, "+ ")
		candidates = append(append(candidates, entry), partSeparatorPattern.Split(entry, -1)...)
	}
	return candidates
}

// FormatNational returns an E.164 number as it is written in its own country.
func FormatNational(e164 string) string {
	number, err := phonenumbers.Parse(e164, "")
	if err != nil {
		return e164
	}
	return phonenumbers.Format(number, phonenumbers.NATIONAL)
}
