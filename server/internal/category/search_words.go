package category

import (
	"slices"
	"strings"
	"sync"

	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/textnorm"
)

// minSynonymPrefixRunes keeps a short query such as "bar" from listing every salon through "barber".
const minSynonymPrefixRunes = 4

// synonyms holds the everyday words and plurals that users type for a whole category.
var synonyms = map[ID][]string{
	Restaurant: {
		"restaurants", "food", "eatery", "eateries", "diner", "diners", "dining",
		"رستوران‌ها", "غذا", "غذاخوری",
	},
	Cafe: {
		"cafes", "coffee", "coffee shop", "coffee shops", "coffeehouse", "teahouse",
		"کافه‌ها", "کافی‌شاپ", "کافی‌شاپ‌ها", "قهوه", "قهوه‌خانه", "چایخانه",
	},
	Bakery: {
		"bakeries", "bread", "pastry", "pastries", "pastry shop", "patisserie", "confectionery",
		"نان", "نانوایی‌ها", "نونوایی", "قنادی", "قنادی‌ها", "شیرینی", "شیرینی‌فروشی",
	},
	Grocery: {
		"groceries", "grocery store", "grocery stores", "supermarket", "supermarkets", "minimarket", "convenience store",
		"سوپرمارکت‌ها", "سوپری", "هایپرمارکت", "بقالی", "خواربار", "خواربارفروشی",
	},
	Store: {
		"stores", "shop", "shops", "shopping",
		"فروشگاه‌ها", "مغازه", "مغازه‌ها",
	},
	Gym: {
		"gyms", "fitness", "fitness center", "workout", "sports club",
		"باشگاه‌ها", "باشگاه ورزشی", "بدنسازی", "ورزش", "فیتنس",
	},
	Pool: {
		"pools", "swimming", "swimming pool", "swimming pools",
		"استخرها", "شنا",
	},
	Salon: {
		"salons", "barber", "barbers", "barbershop", "hairdresser", "hairdressers", "haircut", "beauty",
		"آرایشگاه‌ها", "سالن زیبایی", "پیرایش", "سلمانی",
	},
	Repair: {
		"repairs", "repair shop", "repair shops", "mechanic", "mechanics",
		"تعمیرگاه‌ها", "تعمیرات", "تعمیرکار", "مکانیکی",
	},
	Clinic: {
		"clinics", "doctor", "doctors", "physician", "medical",
		"کلینیک", "کلینیک‌ها", "درمانگاه‌ها", "مطب", "پزشک",
	},
	Pharmacy: {
		"pharmacies", "drugstore", "drugstores", "chemist", "chemists", "medicine",
		"داروخانه‌ها", "داروخونه", "دواخانه",
	},
}

type wordIndex struct {
	categoriesByPrefix map[string][]ID
	spellingsByWord    map[string]string
}

// GetSearchToken returns the token of the category in places.search_tokens. No word can equal it.
func (id ID) GetSearchToken() string {
	return "#" + string(id)
}

// ListByPrefix returns the categories with a name or a synonym that starts with the normalized prefix.
func ListByPrefix(prefix string) []ID {
	return getWordIndex().categoriesByPrefix[prefix]
}

// FindSpelling returns the written form of a normalized word that is a category's name or synonym.
func FindSpelling(word string) (string, bool) {
	spelling, ok := getWordIndex().spellingsByWord[word]
	return spelling, ok
}

var getWordIndex = sync.OnceValue(func() wordIndex {
	index := wordIndex{categoriesByPrefix: map[string][]ID{}, spellingsByWord: map[string]string{}}
	for _, id := range All {
		for _, language := range i18n.Languages {
			name := strings.ToLower(id.GetName(language))
			for _, spelling := range append(strings.Fields(name), name) {
				index.addWord(id, spelling, 1)
			}
		}
		for _, synonym := range synonyms[id] {
			index.addWord(id, synonym, minSynonymPrefixRunes)
		}
	}
	return index
})

func (w wordIndex) addWord(id ID, spelling string, minPrefixRunes int) {
	word := strings.Join(textnorm.SplitWords(spelling), "")
	w.spellingsByWord[word] = spelling
	prefixes := textnorm.ListPrefixes(word)
	for _, prefix := range prefixes[min(minPrefixRunes, len(prefixes))-1:] {
		if !slices.Contains(w.categoriesByPrefix[prefix], id) {
			w.categoriesByPrefix[prefix] = append(w.categoriesByPrefix[prefix], id)
		}
	}
}
