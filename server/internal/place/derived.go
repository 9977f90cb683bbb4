package place

import (
	"fmt"
	"strings"

	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/textnorm"
)

// SetDerivedColumns fills the columns that search reads. Create and Update call it;
// bulk writers call it themselves.
func SetDerivedColumns(place *model.Place, menuItemNames []string) {
	texts := []string{place.Name}
	if place.NameEn != nil {
		texts = append(texts, *place.NameEn)
	}
	for _, language := range i18n.Languages {
		texts = append(texts, place.CategoryID.GetName(language))
	}
	if place.CategoryID.IsFood() {
		texts = append(texts, menuItemNames...)
	}
	place.SearchTokens = textnorm.BuildSearchVector(texts...)
	place.SearchWords = strings.Join(textnorm.SplitWords(strings.Join(texts, " ")), " ")

	if place.Hours == nil {
		place.Hours = hours.Week{} // A nil slice would be stored as NULL.
	}
	place.OpenMinutes = formatMultirange(place.Hours.ListOpenRanges())
}

func formatMultirange(ranges []hours.Range) string {
	literals := make([]string, len(ranges))
	for index, openRange := range ranges {
		literals[index] = fmt.Sprintf("[%d,%d)", openRange.Start, openRange.End)
	}
	return "{" + strings.Join(literals, ",") + "}"
}
