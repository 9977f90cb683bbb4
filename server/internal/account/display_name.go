package account

import (
	"slices"
	"strings"
	"unicode"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/textnorm"
)

const minVisibleCharacters = 2

// ErrInvalidDisplayName reports a name with fewer than minVisibleCharacters visible characters.
var ErrInvalidDisplayName = apperror.NewFieldError("displayName", "invalid_display_name")

// normalizeDisplayName returns text as one line, without the control characters
// that would reorder the text shown after the name.
func normalizeDisplayName(text string) (string, error) {
	characters := slices.DeleteFunc([]rune(text), func(character rune) bool {
		return unicode.In(character, unicode.Cc, unicode.Bidi_Control) && !unicode.IsSpace(character)
	})
	displayName := strings.Join(strings.Fields(string(characters)), " ")
	if len(slices.DeleteFunc(characters, textnorm.IsInvisible)) < minVisibleCharacters {
		return "", ErrInvalidDisplayName
	}
	return displayName, nil
}
