package similarity

import (
	"slices"
	"strings"

	"dorobar.app/server/internal/textnorm"
)

// tradeSet is a bit set of the kinds of business that the words of a name imply.
type tradeSet uint8

const (
	foodTrade tradeSet = 1 << iota
	groceryTrade
	sportTrade
	beautyTrade
	repairTrade
	clinicTrade
	pharmacyTrade

	noTrade tradeSet = 0
)

// genericWords maps the words that do not identify a business to the trade that they imply.
var genericWords = indexGenericWords(map[tradeSet]string{
	noTrade: `the and of dr doctor shop store center centre club salon complex branch
		و دکتر شاپ فروشگاه مغازه مرکز سالن مجموعه مجتمع شعبه شبانه روزی تخصصی`,
	foodTrade: `restaurant cafe coffee coffeeshop bakery pastry confectionery kitchen pizza kebab sandwich fast food fastfood
		رستوران کافه کافی کافیشاپ قهوه نانوایی نان قنادی شیرینی آشپزخانه پیتزا کباب کبابی ساندویچ فست فود`,
	groceryTrade:  `grocery supermarket hypermarket super market سوپرمارکت هایپرمارکت سوپر هایپر مارکت بقالی خواربار`,
	sportTrade:    `gym fitness sport sports pool swimming باشگاه بدنسازی ورزشی استخر`,
	beautyTrade:   `beauty hair barber barbershop آرایشگاه پیرایش زیبایی زنانه مردانه`,
	repairTrade:   `repair repairs garage تعمیرگاه تعمیرات تعمیر`,
	clinicTrade:   `clinic medical dental dentist درمانگاه کلینیک مطب دندانپزشکی`,
	pharmacyTrade: `pharmacy drugstore داروخانه`,
})

// spellingReplacer folds the romanizations of one Persian sound, and Persian letters that sound alike.
var spellingReplacer = strings.NewReplacer(
	"gh", "q", "oo", "u", "ou", "u", "ee", "i", "y", "i", "w", "v", "ph", "f",
	"ط", "ت", "ص", "س", "ث", "س", "ذ", "ز", "ض", "ز", "ظ", "ز", "غ", "ق", "ح", "ه",
)

func indexGenericWords(wordsByTrade map[tradeSet]string) map[string]tradeSet {
	tradeByWord := map[string]tradeSet{}
	for trade, words := range wordsByTrade {
		for _, word := range textnorm.SplitWords(words) {
			tradeByWord[foldSpelling(word)] = trade
		}
	}
	return tradeByWord
}

// foldSpelling returns one spelling for the variants of a normalized word. Numbers stay unchanged.
func foldSpelling(word string) string {
	if hasDigit(word) {
		return word
	}
	return string(slices.Compact([]rune(spellingReplacer.Replace(word))))
}

func hasDigit(word string) bool {
	return strings.ContainsAny(word, "0123456789")
}
