// Package textnorm normalizes Persian and Latin text for matching. Stored text stays as typed.
package textnorm

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	zeroWidthNonJoiner = '\u200c'
	tatweel            = '\u0640'
)

// letterVariants maps the letters that Unicode decomposition leaves distinct to their Persian form.
var letterVariants = map[rune]rune{
	'ي': 'ی', 'ى': 'ی', 'ے': 'ی',
	'ك': 'ک', 'ڪ': 'ک',
	'ة': 'ه', 'ە': 'ه', 'ہ': 'ه', 'ھ': 'ه',
	'ٱ': 'ا',
}

// FoldDigits replaces Persian and Arabic digits with ASCII digits.
func FoldDigits(text string) string {
	return strings.Map(foldDigit, text)
}

// SplitWords returns the words of text with case, accents, diacritics, tatweel, letter variants
// and digit sets folded. A word holds only letters and digits; ZWNJ separates words.
func SplitWords(text string) []string {
	return strings.Fields(strings.Map(foldRune, norm.NFKD.String(strings.ToValidUTF8(text, " "))))
}

func foldRune(r rune) rune {
	if variant, ok := letterVariants[r]; ok {
		return variant
	}
	switch {
	case r == zeroWidthNonJoiner:
		return ' '
	case r != tatweel && unicode.IsLetter(r):
		return unicode.ToLower(r)
	case r == tatweel, r == '\'', r == '’', unicode.In(r, unicode.Mn, unicode.Cf):
		return -1
	case unicode.IsDigit(r):
		return foldDigit(r)
	default:
		return ' '
	}
}

func foldDigit(r rune) rune {
	switch {
	case r >= '۰' && r <= '۹':
		return '0' + r - '۰'
	case r >= '٠' && r <= '٩':
		return '0' + r - '٠'
	default:
		return r
	}
}
