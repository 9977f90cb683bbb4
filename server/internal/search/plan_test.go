package search_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/search"
	"dorobar.app/server/internal/testutil"
)

// explainGenericPlan returns the plan that the search pool caches. It does not depend on the arguments.
func explainGenericPlan(t *testing.T, server *testutil.Server, statement search.Statement) string {
	tx := server.SearchDB.Begin()
	defer tx.Rollback()
	nullArguments := "NULL" + strings.Repeat(", NULL", len(statement.Args)-1)
	var planLines []string
	require.NoError(t, tx.Exec("PREPARE search_statement AS "+statement.SQL).Error)
	require.NoError(t, tx.Raw("EXPLAIN EXECUTE search_statement("+nullArguments+")").Scan(&planLines).Error)
	require.NoError(t, tx.Exec("DEALLOCATE search_statement").Error)
	return strings.Join(planLines, "\n")
}

func TestFrequentCriteriaUseOrderedIndexScan(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreateRandomPlaces(2000)

	for _, testCase := range []struct {
		criteria                         search.Criteria
		expectedIndex, expectedCondition string
	}{
		{search.Criteria{}, "places_search_index", "<@"},
		{search.Criteria{IsOpenNow: true}, "places_search_index", "<@"},
		{search.Criteria{Text: "laleh"}, "places_search_index", "search_tokens"},
		{search.Criteria{Text: "laleh", CategoryID: category.Cafe, IsOpenNow: true}, "places_search_index", "search_tokens"},
		{search.Criteria{CategoryID: category.Cafe}, "places_category_search_index", "category_id"},
		{search.Criteria{Bounds: &geo.Bounds{}}, "places_search_index", "lng"},
		{search.Criteria{Bounds: &geo.Bounds{}, CategoryID: category.Cafe}, "places_category_search_index", "lng"},
	} {
		expected := fmt.Sprintf(`Index Scan using %s .*\n +Index Cond: .*%s.*\n +Order By: `, testCase.expectedIndex, testCase.expectedCondition)
		for _, sortsByRating := range []bool{false, true} {
			for _, after := range []*search.SortKey{nil, {}} {
				testCase.criteria.SortsByRating = sortsByRating
				statement := new(search.Planner).BuildStatement(testCase.criteria, after, 21, testutil.StartTime)

				assert.Regexp(t, expected, explainGenericPlan(t, server, statement))
			}
		}
	}
}

func TestTextIndexFollowsWordFrequency(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreateRandomPlaces(2000)
	planner, err := search.LoadPlanner(server.DB)
	require.NoError(t, err)

	for text, expectedIndex := range map[string]string{
		"al":        "places_search_index",
		"pharmacy":  "places_search_index",
		"zagros":    "places_text_index",
		"al zagros": "places_text_index",
		"unmatched": "places_text_index",
	} {
		statement := planner.BuildStatement(search.Criteria{Text: text}, nil, 21, testutil.StartTime)

		assert.Contains(t, explainGenericPlan(t, server, statement), expectedIndex, text)
	}
}
