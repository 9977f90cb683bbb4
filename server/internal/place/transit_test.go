package place_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

type stopFixture struct {
	kind           model.TransitKind
	name           string
	distanceMeters float64
}

func TestTransitStops(t *testing.T) {
	const bus, metro = model.TransitBus, model.TransitMetro
	testCases := map[string]struct {
		stops    []stopFixture
		expected []string
	}{
		"are sorted by distance across kinds": {
			[]stopFixture{{bus, "C", 900}, {metro, "B", 500}, {bus, "A", 100}}, []string{"A", "B", "C"},
		},
		"include at most three bus stops": {
			[]stopFixture{{bus, "A", 100}, {bus, "B", 200}, {bus, "C", 300}, {bus, "D", 400}}, []string{"A", "B", "C"},
		},
		"include at most two metro stations": {
			[]stopFixture{{metro, "A", 100}, {metro, "B", 200}, {metro, "C", 300}}, []string{"A", "B"},
		},
		"end at the radius of their kind": {
			[]stopFixture{{bus, "A", 999}, {bus, "B", 1001}, {metro, "C", 1999}, {metro, "D", 2001}}, []string{"A", "C"},
		},
		"appear once per name in any spelling": {
			[]stopFixture{{bus, "ولیعصر", 100}, {bus, "ولي عصر", 120}}, []string{"ولیعصر"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			server := testutil.StartServer(t)
			for _, stop := range testCase.stops {
				testutil.InsertRow(server, model.TransitStop{
					CityID: server.City.ID, SourceKey: uuid.NewString(),
					Kind: stop.kind, Name: stop.name, Location: testutil.MoveNorth(stop.distanceMeters),
				})
			}

			var actual []string
			for _, stop := range getPlace(server.Visitor, server.CreatePlace(model.Place{}).ID).TransitStops {
				actual = append(actual, stop.Name)
			}

			assert.Equal(t, testCase.expected, actual)
		})
	}
}
