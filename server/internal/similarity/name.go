package similarity

import (
	"slices"
	"strings"

	"dorobar.app/server/internal/textnorm"
)

// minTypoWordLength keeps short names that differ in one letter, such as Sara and Sana, distinct.
const minTypoWordLength = 6

// parsedName is a business name reduced to what identifies it.
type parsedName struct {
	// words omits genericWords, unless the name has no other word.
	words  []string
	trades tradeSet
}

func parseNames(name string, nameEn *string) []parsedName {
	if nameEn == nil {
		return []parsedName{parseName(name)}
	}
	return []parsedName{parseName(name), parseName(*nameEn)}
}

func parseName(name string) parsedName {
	var result parsedName
	var allWords []string
	for _, word := range textnorm.SplitWords(name) {
		word = foldSpelling(word)
		allWords = append(allWords, word)
		if trade, isGeneric := genericWords[word]; isGeneric {
			result.trades |= trade
		} else {
			result.words = append(result.words, word)
		}
	}
	if len(result.words) == 0 {
		result.words = allWords
	}
	return result
}

func haveSimilarName(first, second []parsedName) bool {
	return slices.ContainsFunc(first, func(name parsedName) bool { return slices.ContainsFunc(second, name.isSimilarTo) })
}

// isSimilarTo reports whether one name has every word of the other, or they differ only in spacing.
// Names of different trades, such as Vanak Cafe and Vanak Pharmacy, are not similar.
func (n parsedName) isSimilarTo(other parsedName) bool {
	hasOtherTrade := n.trades != noTrade && other.trades != noTrade && n.trades&other.trades == noTrade
	if hasOtherTrade || len(n.words) == 0 || len(other.words) == 0 {
		return false
	}
	return containsAllWords(n.words, other.words) || containsAllWords(other.words, n.words) ||
		areSimilarWords(strings.Join(n.words, ""), strings.Join(other.words, ""))
}

func containsAllWords(words, requiredWords []string) bool {
	for _, required := range requiredWords {
		if !slices.ContainsFunc(words, func(word string) bool { return areSimilarWords(word, required) }) {
			return false
		}
	}
	return true
}

// areSimilarWords reports whether two words are equal, or long and one edit apart after their first letter.
func areSimilarWords(first, second string) bool {
	if first == second {
		return true
	}
	a, b := []rune(first), []rune(second)
	if a[0] != b[0] || max(len(a), len(b)) < minTypoWordLength || hasDigit(first) || hasDigit(second) {
		return false
	}
	for len(a) > 0 && len(b) > 0 && a[0] == b[0] {
		a, b = a[1:], b[1:]
	}
	for len(a) > 0 && len(b) > 0 && a[len(a)-1] == b[len(b)-1] {
		a, b = a[:len(a)-1], b[:len(b)-1]
	}
	return len(a) <= 1 && len(b) <= 1
}
