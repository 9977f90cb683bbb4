package search

import (
	"context"
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/textnorm"
)

const (
	maxCorrectionCount = 3
	// minCorrectableRunes excludes short words, which are one edit away from many unrelated words.
	minCorrectableRunes = 4
	// These limits bound the vocabulary queries of a request and the length of its cursor.
	maxCorrectableWords = 6
	maxCorrectableBytes = 120
)

// listCorrections returns text with its unknown words replaced, most probable spelling first.
// A known word is never replaced: its places may only be closed or farther away.
func (s *Service) listCorrections(ctx context.Context, text string) ([]string, error) {
	words := textnorm.SplitWords(text)
	if len(words) > maxCorrectableWords || len(strings.Join(words, " ")) > maxCorrectableBytes {
		return nil, nil
	}
	spellingsByWord := make([][]string, len(words))
	correctionCount := 0
	for index, word := range words {
		spellings, err := s.listSpellings(ctx, word)
		if err != nil {
			return nil, err
		}
		spellingsByWord[index] = spellings
		correctionCount = max(correctionCount, len(spellings))
	}
	corrections := make([]string, min(correctionCount, maxCorrectionCount))
	for rank := range corrections {
		for index, spellings := range spellingsByWord {
			if len(spellings) > 0 {
				words[index] = spellings[rank%len(spellings)]
			}
		}
		corrections[rank] = strings.Join(words, " ")
	}
	return corrections, nil
}

// listSpellings returns the category words, then the most frequent vocabulary words, that are
// one edit away from word. It returns none when word is a prefix of a known word or holds a digit.
func (s *Service) listSpellings(ctx context.Context, word string) ([]string, error) {
	if utf8.RuneCountInString(word) < minCorrectableRunes ||
		strings.ContainsFunc(word, unicode.IsDigit) || len(category.ListByPrefix(word)) > 0 {
		return nil, nil
	}
	db := s.searchDB.WithContext(ctx)
	var nextWord string
	err := db.Raw("SELECT word FROM search_vocabulary WHERE word >= ? ORDER BY word LIMIT 1", word).Scan(&nextWord).Error
	if err != nil {
		return nil, fmt.Errorf("find vocabulary word by prefix: %w", err)
	}
	if strings.HasPrefix(nextWord, word) {
		return nil, nil
	}

	var categoryWords, otherVariants, vocabularyWords []string
	for _, variant := range textnorm.ListOneEditVariants(word) {
		if spelling, ok := category.FindSpelling(variant); ok {
			categoryWords = append(categoryWords, spelling)
		} else {
			otherVariants = append(otherVariants, variant)
		}
	}
	err = db.Raw(
		"SELECT word FROM search_vocabulary WHERE word = ANY (string_to_array(?, ' ')) ORDER BY place_count DESC, word LIMIT ?",
		strings.Join(otherVariants, " "), maxCorrectionCount,
	).Scan(&vocabularyWords).Error
	if err != nil {
		return nil, fmt.Errorf("list vocabulary words by variant: %w", err)
	}
	return append(categoryWords, vocabularyWords...), nil
}
