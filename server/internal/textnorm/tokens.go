package textnorm

import (
	"strings"
)

// BuildSearchVector returns a tsvector literal with every word prefix of texts.
func BuildSearchVector(texts ...string) string {
	var prefixes []string
	for _, text := range texts {
		for _, word := range SplitWords(text) {
			for index := range word {
				if index > 0 {
					prefixes = append(prefixes, word[:index])
				}
			}
			prefixes = append(prefixes, word)
		}
	}
	return strings.Join(prefixes, " ")
}

// BuildSearchQuery returns a tsquery literal that matches a BuildSearchVector value when every
// word of query is a word prefix. It is empty when query has no words.
func BuildSearchQuery(query string) string {
	return strings.Join(SplitWords(query), " & ")
}
