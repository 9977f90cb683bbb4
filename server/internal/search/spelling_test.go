package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func TestOneEditTypoIsCorrected(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{Name: "شبانه‌روزی نادری", NameEn: new("Naderi"), CategoryID: category.Pharmacy})

	for query, expected := range map[string]string{
		"nadri":          "naderi",
		"nadderi":        "naderi",
		"nadari":         "naderi",
		"nadeir":         "naderi",
		"pharmcy nad":    "pharmacy nad",
		"pharmcy nadari": "pharmacy naderi",
		"ناذری":          "نادری",
		"داروخانع":       "داروخانه",
		"شبانهروضی":      "شبانهروزی",
	} {
		result := searchText(server, query)

		assert.Len(t, result.Items, 1, query)
		assert.Equal(t, &expected, result.CorrectedQuery, query)
	}
}

func TestCorrectionSkipsSpellingWithoutNearbyMatch(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{Name: "Lamiz"})
	for range 2 {
		server.CreatePlace(model.Place{Name: "Lamia", Location: testutil.MoveNorth(20_000)})
	}

	assert.Equal(t, new("lamiz"), searchText(server, "lamix").CorrectedQuery)
}

func TestKnownWordIsNotCorrected(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{Name: "Lamiz"})
	server.CreatePlace(model.Place{Name: "Lamia", Location: testutil.MoveNorth(20_000)})

	result := searchText(server, "lamia")

	assert.Empty(t, result.Items)
	assert.Nil(t, result.CorrectedQuery)
}

func TestPendingNameIsNotSuggested(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{Name: "Lamiz", Status: model.PlacePending})

	result := searchText(server, "lamix")

	assert.Empty(t, result.Items)
	assert.Nil(t, result.CorrectedQuery)
}

func TestCursorKeepsCorrectionWhenVocabularyChanges(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{Name: "Lamiz 1"})
	server.CreatePlace(model.Place{Name: "Lamiz 2", Location: testutil.MoveNorth(200)})
	firstPage := searchPlaces(server, "q=lamix&limit=1")
	server.CreatePlace(model.Place{Name: "Lamix", Location: testutil.MoveNorth(100)})

	secondPage := searchPlaces(server, "q=lamix&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"Lamiz 2"}, listNames(secondPage))
	assert.Equal(t, new("lamiz"), secondPage.CorrectedQuery)
}
