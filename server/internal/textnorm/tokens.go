package textnorm

import (
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	// maxWordRunes is the length at which the words of both texts and queries are truncated.
	maxWordRunes = 32
	// Adjacent words within these limits also count as one compound, because Persian
	// compounds are written joined, with ZWNJ or with a space.
	maxCompoundWords = 3
	maxCompoundRunes = 16
	// maxVectorBytes stays below PostgreSQL's limit of 1 MB for a tsvector.
	maxVectorBytes = 500_000
)

// term is a word or a compound. It spans the words from index start up to, but excluding, end.
type term struct {
	text       string
	start, end int
}

// ListTerms returns the normalized words and compounds of texts.
func ListTerms(texts ...string) []string {
	var result []string
	for _, text := range texts {
		for _, term := range buildTerms(SplitWords(text)) {
			result = append(result, term.text)
		}
	}
	return result
}

// ListPrefixes returns the non-empty prefixes of a non-empty word, shortest first.
func ListPrefixes(word string) []string {
	var prefixes []string
	for index := range word {
		if index > 0 {
			prefixes = append(prefixes, word[:index])
		}
	}
	return append(prefixes, word)
}

// BuildSearchVector returns a tsvector literal with every prefix of the terms of texts.
// Terms beyond maxVectorBytes are omitted, so pass the most important text first.
func BuildSearchVector(texts ...string) string {
	var vector strings.Builder
	isWritten := map[string]bool{}
	for _, term := range ListTerms(texts...) {
		for _, prefix := range ListPrefixes(term) {
			if !isWritten[prefix] && vector.Len() < maxVectorBytes {
				isWritten[prefix] = true
				vector.WriteString(prefix + " ")
			}
		}
	}
	return strings.TrimSpace(vector.String())
}

// ListVocabulary returns the distinct words of texts. A compound written with ZWNJ
// contributes its parts and its joined form.
func ListVocabulary(texts ...string) []string {
	text := strings.Join(texts, " ")
	words := SplitWords(text + " " + strings.ReplaceAll(text, string(zeroWidthNonJoiner), ""))
	for index, word := range words {
		words[index] = truncateWord(word)
	}
	slices.Sort(words)
	return slices.Compact(words)
}

func buildTerms(words []string) []term {
	var terms []term
	for start, word := range words {
		terms = append(terms, term{truncateWord(word), start, start + 1})
		for end := start + 2; end <= min(start+maxCompoundWords, len(words)); end++ {
			if compound := strings.Join(words[start:end], ""); utf8.RuneCountInString(compound) <= maxCompoundRunes {
				terms = append(terms, term{compound, start, end})
			}
		}
	}
	return terms
}

func truncateWord(word string) string {
	if utf8.RuneCountInString(word) <= maxWordRunes {
		return word
	}
	return string([]rune(word)[:maxWordRunes])
}
