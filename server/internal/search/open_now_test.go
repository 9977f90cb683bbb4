package search_test

import (
	"encoding/json"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func TestOpenNowAgreesWithOpenStateCases(t *testing.T) {
	var testCases []struct {
		Name      string
		Hours     hours.Week
		ReopensOn *types.Date
		Now       time.Time
		Expected  struct{ Status string }
	}
	content, err := os.ReadFile("../hours/testdata/open-state-cases.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &testCases))
	require.NotEmpty(t, testCases)
	server := testutil.StartServer(t)

	for _, testCase := range testCases {
		row := model.Place{Name: testCase.Name, Hours: testCase.Hours}
		if testCase.ReopensOn != nil {
			row.ReopensOn = &testCase.ReopensOn.Time
		}
		server.CreatePlace(row)
		server.Clock.Set(testCase.Now)

		openNames := listNames(searchPlaces(server, "openNow=true&limit=100"))

		assert.Equal(t, testCase.Expected.Status == "open", slices.Contains(openNames, testCase.Name), testCase.Name)
	}
}

func TestOpenNowUsesTimeZoneOfEachPlace(t *testing.T) {
	server := testutil.StartServer(t)
	utcCity := server.CreateCity(model.City{Name: "Adjacent City", Timezone: "Europe/London"})
	utcArea := server.CreateNeighborhood(model.Neighborhood{Name: "Border", City: &utcCity, Center: testutil.MoveNorth(2000)})
	morning := hours.Week{{Weekday: 0, Opens: "08:00", Closes: "09:00"}}
	noon := hours.Week{{Weekday: 0, Opens: "11:30", Closes: "12:30"}}
	server.CreatePlace(model.Place{Name: "Tehran morning", Hours: morning})
	server.CreatePlace(model.Place{Name: "Tehran noon", Hours: noon})
	server.CreatePlace(model.Place{Name: "UTC morning", Hours: morning, Location: utcArea.Center})
	server.CreatePlace(model.Place{Name: "UTC noon", Hours: noon, Location: utcArea.Center})

	assert.Equal(t, []string{"Tehran noon", "UTC morning"}, listNames(searchPlaces(server, "openNow=true")))
}
