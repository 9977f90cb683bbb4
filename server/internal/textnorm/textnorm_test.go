package textnorm_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/textnorm"
)

func TestSplitWordsFoldsVariants(t *testing.T) {
	for text, expected := range map[string]string{
		"Café  LÉON":   "cafe leon",
		"كيك يزدي":     "کیک یزدی",
		"آفتـــابِ":    "افتاب",
		"خانۀ مؤمن":    "خانه مومن",
		"کتاب‌فروشی":   "کتاب فروشی",
		"۱۲۳ ١٢٣":      "123 123",
		"Joe’s (A&B)":  "joes a b",
		"\u200f% \\ !": "",
	} {
		assert.Equal(t, expected, strings.Join(textnorm.SplitWords(text), " "))
	}
}

func TestSearchVectorHasPrefixesOfWordsAndCompounds(t *testing.T) {
	assert.Equal(t, "a ab abc abcd c cd e", textnorm.BuildSearchVector("Ab cd", "e"))
}

func TestSearchVectorFitsPostgreSQLLimit(t *testing.T) {
	texts := make([]string, 2000)
	for index := range texts {
		texts[index] = fmt.Sprint(index, strings.Repeat("ش", 100))
	}

	assert.Less(t, len(textnorm.BuildSearchVector(texts...)), 1<<19)
}

func TestSearchQueryOffersCompoundAsAlternative(t *testing.T) {
	assert.Equal(t, "(fast)&(fastfood|food)", textnorm.BuildSearchQuery("Fast food"))
}

func FuzzNormalizeText(f *testing.F) {
	f.Add("و\xd9" + strings.Repeat("\xf4", 15) + "ǣ")
	for _, text := range []string{"کتاب‌فروشی آفتاب", "كيك ۱۲٣", `a & !b:* '\`, "İß ﷺ", "\x00\xff", strings.Repeat("ش", 1500)} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		words := textnorm.SplitWords(text)

		require.Equal(t, words, textnorm.SplitWords(strings.Join(words, " ")), "normalization is idempotent")
		require.Empty(t, textnorm.ParseQuery(text).RemoveMatched(textnorm.ListTerms(text)), "text matches itself")
		require.Regexp(t, `^([\pL\p{Nd}]{1,32}( |$))*$`, textnorm.BuildSearchVector(text), "tokens need no quoting")
	})
}
