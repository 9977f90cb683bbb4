package similarity

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func assertSimilarity(t *testing.T, expected bool, namePairs [][2]string) {
	t.Helper()
	for _, names := range namePairs {
		first, second := parseName(names[0]), parseName(names[1])
		assert.Equal(t, expected, first.isSimilarTo(second), "%q", names)
		assert.Equal(t, expected, second.isSimilarTo(first), "%q reversed", names)
	}
}

func TestVariantsOfOneNameAreSimilar(t *testing.T) {
	assertSimilarity(t, true, [][2]string{
		{"Cafe Docharkheh", "Docharkheh Cafe"},
		{"Café Docharkheh", "Docharkhe"},
		{"Do Charkheh Coffee Shop", "Docharkheh Restaurant"},
		{"Noor Pharmacy", "Nour Drugstore"},
		{"Ghods Bakery", "Qods"},
		{"Mohammadi Store", "Mohamadi"},
		{"Omid Phone Repair", "Phone Omid"},
		{"Lamiz", "Lamiz Coffee Vanak"},
		{"کافه دوچرخه", "دو\u200cچرخه"},
		{"كيك يزدي", "قنادی کیک یزدی"},
		{"رستوران طهران", "رستوران تهران"},
		{"داروخانه", "داروخانه"},
		{"Cafe 78", "کافه ۷۸"},
	})
}

func TestNamesOfDifferentBusinessesAreNotSimilar(t *testing.T) {
	assertSimilarity(t, false, [][2]string{
		{"Cafe Docharkheh", "Cafe Narenj"},
		{"Cafe Narenj Vanak", "Cafe Toranj Vanak"},
		{"Vanak Cafe", "Vanak Pharmacy"},
		{"Sara Salon", "Sana Salon"},
		{"Mehran Store", "Tehran Store"},
		{"Cafe 11", "Cafe 1"},
		{"Narenj 1", "Narenj 2"},
		{"Cafe", "Cafe Narenj"},
		{"داروخانه دکتر احمدی", "داروخانه دکتر کریمی"},
		{"☕", "Cafe Narenj"},
	})
}
