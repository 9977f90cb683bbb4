package search_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func TestTextMatchesNormalizedWordPrefixes(t *testing.T) {
	server := testutil.StartServer(t)
	for _, name := range []string{"کیک یزدی", "كيك يزدي", "آرایشگاه آفتاب", "Café Léon", "Joe's 24", "آب میوه فروشی"} {
		server.CreatePlace(model.Place{Name: name, CategoryID: category.Store})
	}
	server.CreatePlace(model.Place{Name: "نادری", NameEn: new("Naderi"), CategoryID: category.Store})

	for query, expected := range map[string][]string{
		"كيك يزدي":       {"کیک یزدی", "كيك يزدي"},
		"کیک یزدی":       {"کیک یزدی", "كيك يزدي"},
		"ارایشگاه افتاب": {"آرایشگاه آفتاب"},
		"LEON cafe":      {"Café Léon"},
		"l":              {"Café Léon"},
		"joes ۲۴":        {"Joe's 24"},
		"آبمیوهفروشی":    {"آب میوه فروشی"},
		"nad":            {"نادری"},
		"نـادِر":         {"نادری"},
		"eri":            nil,
		"naderi leon":    nil,
	} {
		result := searchText(server, query)

		assert.ElementsMatch(t, expected, listNames(result), query)
		assert.Nil(t, result.CorrectedQuery, query)
	}
}

func TestCompoundMatchesInEverySpelling(t *testing.T) {
	server := testutil.StartServer(t)
	spellings := []string{"کتابفروشی", "کتاب\u200cفروشی", "کتاب فروشی"}
	for _, name := range append([]string{"کتاب", "گل فروشی"}, spellings...) {
		server.CreatePlace(model.Place{Name: name})
	}

	for _, query := range spellings {
		assert.ElementsMatch(t, spellings, listNames(searchText(server, query)), query)
	}
}

func TestCategoryWordMatchesPlacesOfThatCategory(t *testing.T) {
	server := testutil.StartServer(t)
	for _, categoryID := range category.All {
		server.CreatePlace(model.Place{Name: "لاله", CategoryID: categoryID})
	}

	for query, expected := range map[string]category.ID{
		"pharmacy": category.Pharmacy, "ph": category.Pharmacy, "pharmacies": category.Pharmacy,
		"drug store": category.Pharmacy, "داروخانه لاله": category.Pharmacy, "دارو خانه": category.Pharmacy,
		"coffee": category.Cafe, "coffee shop": category.Cafe, "کافی‌شاپ": category.Cafe,
		"barber": category.Salon, "supermarket": category.Grocery, "قنادی": category.Bakery,
		"کلینیک": category.Clinic, "رستوران‌ها": category.Restaurant, "shop": category.Store,
	} {
		items := searchText(server, query).Items

		require.Len(t, items, 1, query)
		assert.EqualValues(t, expected, items[0].CategoryID, query)
	}
}

func TestShortPrefixOfSynonymDoesNotMatchCategory(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{CategoryID: category.Salon})

	assert.Empty(t, searchText(server, "bar").Items)
}

func TestPunctuationAndSpacesAreIgnored(t *testing.T) {
	server := testutil.StartServer(t)
	for _, name := range []string{"Ava Books", "Ava Toys", "Zagros"} {
		server.CreatePlace(model.Place{Name: name})
	}

	for query, equivalent := range map[string]string{
		"ava ": "ava", "a & !b": "a b", "#zagros:*": "zagros", "%": "", "'": "", `\`: "",
	} {
		assert.Equal(t, searchText(server, equivalent), searchText(server, query), query)
	}
}

func TestLongestNameMatchesItself(t *testing.T) {
	server := testutil.StartServer(t)

	// Normalization expands ﷺ to four words and ㌀ to five letters.
	for _, letter := range []string{"ش", "ﷺ", "㌀"} {
		name := strings.Repeat(letter, 120)
		server.CreatePlace(model.Place{Name: name})

		assert.Equal(t, []string{name}, listNames(searchText(server, name)))
	}
}

func TestMatchedMenuItemExplainsWordsThatNamesDoNot(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{Name: "Pizza Roma", CategoryID: category.Restaurant},
		model.MenuItem{Name: "Chicken soup"}, model.MenuItem{Name: "Chicken pizza"}, model.MenuItem{Name: "ته‌چین"})

	for query, expected := range map[string]*string{
		"chick":           new("Chicken soup"),
		"chicken pizza":   new("Chicken pizza"),
		"pizza roma soup": new("Chicken soup"),
		"chikcen":         new("Chicken soup"),
		"تهچین":           new("ته‌چین"),
		"pizza":           nil,
		"restaurant":      nil,
	} {
		items := searchText(server, query).Items

		require.Len(t, items, 1, query)
		assert.Equal(t, expected, items[0].MatchedMenuItem, query)
	}
}
