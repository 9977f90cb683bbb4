package place

import (
	"fmt"
	"strings"

	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/textnorm"
)

// SetDerivedColumns fills the columns that search reads. Create and Update call it;
// bulk writers call it themselves.
func SetDerivedColumns(place *model.Place, menuItemNames []string) {
	texts := ListNames(*place)
	if place.CategoryID.IsFood() {
		texts = append(texts, menuItemNames...)
	}
	place.SearchTokens = place.CategoryID.GetSearchToken() + " " + textnorm.BuildSearchVector(texts...)
	place.SearchWords = strings.Join(textnorm.ListVocabulary(texts...), " ")

	if place.Hours == nil {
		place.Hours = hours.Week{} // A nil slice would be stored as NULL.
	}
	place.OpenMinutes = formatMultirange(place.Hours.ListOpenRanges())
}

// ListNames returns the name of place and its English name, if any.
func ListNames(place model.Place) []string {
	if place.NameEn == nil {
		return []string{place.Name}
	}
	return []string{place.Name, *place.NameEn}
}

func formatMultirange(ranges []hours.Range) string {
	literals := make([]string, len(ranges))
	for index, openRange := range ranges {
		literals[index] = fmt.Sprintf("[%d,%d)", openRange.Start, openRange.End)
	}
	return "{" + strings.Join(literals, ",") + "}"
}
