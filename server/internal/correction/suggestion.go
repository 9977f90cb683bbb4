package correction

import (
	"strings"
	"unicode"

	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
)

// assignSuggestion validates suggestion and assigns its value to target without storing it.
// The result holds the normalized value and none of the fields of other kinds.
func assignSuggestion(tx *gorm.DB, target *model.Place, suggestion model.Suggestion) (result model.Suggestion, err error) {
	if field := findMissingField(suggestion); field != "" {
		return model.Suggestion{}, apperror.NewFieldError(field, "correction_value_required")
	}
	result = model.Suggestion{Kind: suggestion.Kind}
	if suggestion.Note != nil && *suggestion.Note != "" {
		result.Note = suggestion.Note
	}
	switch suggestion.Kind {
	case model.CorrectionHours:
		target.Hours, result.Hours = suggestion.Hours, suggestion.Hours
	case model.CorrectionPhone:
		err = place.SetPhone(tx, target, *suggestion.Phone)
		result.Phone = target.Phone
	case model.CorrectionName:
		err = assignName(target, *suggestion.Name)
		result.Name = suggestion.Name
	case model.CorrectionLocation:
		err = place.SetLocation(tx, target, geo.Point{Lat: *suggestion.Lat, Lng: *suggestion.Lng})
		result.Lat, result.Lng = suggestion.Lat, suggestion.Lng
	}
	return result, err
}

// findMissingField returns the request field that the suggestion's kind requires and lacks, or "".
func findMissingField(suggestion model.Suggestion) string {
	switch kind := suggestion.Kind; {
	case kind == model.CorrectionHours && len(suggestion.Hours) == 0:
		return "hours"
	case kind == model.CorrectionPhone && suggestion.Phone == nil:
		return "phone"
	case kind == model.CorrectionName && suggestion.Name == nil:
		return "name"
	case kind == model.CorrectionLocation && suggestion.Lat == nil:
		return "lat"
	case kind == model.CorrectionLocation && suggestion.Lng == nil:
		return "lng"
	default:
		return ""
	}
}

// assignName replaces the name that the member saw. The English interface shows NameEn,
// so a Latin name replaces an existing NameEn and keeps a Name in another script.
func assignName(target *model.Place, name string) error {
	if target.NameEn != nil && isLatinText(name) {
		target.NameEn = &name
		if !isLatinText(target.Name) {
			return nil
		}
	}
	return place.SetName(target, name)
}

// isLatinText reports whether text has letters and all of them are Latin.
func isLatinText(text string) bool {
	isOtherLetter := func(r rune) bool { return unicode.IsLetter(r) && !unicode.Is(unicode.Latin, r) }
	return strings.ContainsFunc(text, unicode.IsLetter) && !strings.ContainsFunc(text, isOtherLetter)
}
