package textnorm

import (
	"slices"
	"strings"
)

// The letters that remain after normalization.
const (
	latinAlphabet   = "abcdefghijklmnopqrstuvwxyz"
	persianAlphabet = "ءابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی"
)

// ListOneEditVariants returns the distinct strings that one insertion, deletion, replacement
// or transposition of adjacent letters makes from a normalized word, in sorted order.
func ListOneEditVariants(word string) []string {
	alphabet := latinAlphabet
	if strings.ContainsAny(word, persianAlphabet) {
		alphabet = persianAlphabet
	}
	var variants []string
	runes := []rune(word)
	for index := range len(runes) + 1 {
		prefix, suffix := string(runes[:index]), runes[index:]
		for _, letter := range alphabet {
			variants = append(variants, prefix+string(letter)+string(suffix))
		}
		if len(suffix) >= 1 {
			variants = append(variants, prefix+string(suffix[1:]))
			for _, letter := range alphabet {
				variants = append(variants, prefix+string(letter)+string(suffix[1:]))
			}
		}
		if len(suffix) >= 2 {
			variants = append(variants, prefix+string(suffix[1])+string(suffix[0])+string(suffix[2:]))
		}
	}
	slices.Sort(variants)
	return slices.DeleteFunc(slices.Compact(variants), func(variant string) bool { return variant == word })
}
