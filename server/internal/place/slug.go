package place

import (
	"crypto/rand"
	"strings"

	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/textnorm"
)

const (
	maxSlugBaseLength = 48
	slugSuffixLength  = 8
)

// GenerateUniqueSlug returns the place's readable slug followed by a random suffix.
func GenerateUniqueSlug(place model.Place) string {
	return buildSlugBase(place) + "-" + strings.ToLower(rand.Text()[:slugSuffixLength])
}

// buildSlugBase prefers NameEn and keeps Persian letters, whose transliteration is unreadable.
func buildSlugBase(place model.Place) string {
	nameWords := textnorm.SplitWords(i18n.English.SelectName(place.Name, place.NameEn))
	if len(nameWords) == 0 {
		return string(place.CategoryID)
	}
	base := []rune(strings.Join(nameWords, "-"))
	return strings.TrimSuffix(string(base[:min(len(base), maxSlugBaseLength)]), "-")
}
