package webpage

import (
	"unicode/utf8"

	"dorobar.app/server/internal/model"
)

// maxSectionLength limits the characters of the menu, and separately of the reviews, so that a place page
// and its style sheets stay under 20 KB compressed. It exceeds the length of any one menu item or review.
const maxSectionLength = 3600

// Markup counts as the number of characters that compress to about the same size.
const (
	menuItemMarkupLength = 30
	reviewMarkupLength   = 200
	photoMarkupLength    = 75
)

func getMenuItemLength(item model.MenuItem) int {
	return menuItemMarkupLength + countCharacters(item.Name, item.Description)
}

func getReviewLength(review model.Review) int {
	return reviewMarkupLength + len(review.Photos)*photoMarkupLength + countCharacters(review.Text, review.OwnerReply)
}

// countItemsWithinBudget returns how many leading items fit in maxSectionLength.
func countItemsWithinBudget[Item any](items []Item, getLength func(Item) int) int {
	totalLength := 0
	for index, item := range items {
		if totalLength += getLength(item); totalLength > maxSectionLength {
			return index
		}
	}
	return len(items)
}

func countCharacters(text string, optionalText *string) int {
	if optionalText != nil {
		text += *optionalText
	}
	return utf8.RuneCountInString(text)
}
