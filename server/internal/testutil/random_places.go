package testutil

import (
	"flag"
	"math"
	"math/rand/v2"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
)

// RandomNameWords are the words of the names that CreateRandomPlaces generates. None is a category word.
var RandomNameWords = []string{"alborz", "alvand", "laleh", "lavasan", "naderi", "narvan", "yas", "zagros"}

// CheckProperty runs a property test with a fixed seed, unless -rapid.seed gives another.
func CheckProperty(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	if flag.Lookup("rapid.seed").Value.String() == "0" {
		require.NoError(t, flag.Set("rapid.seed", "1"))
	}
	rapid.Check(t, property)
}

// CreateRandomPlaces inserts seeded places from meters to tens of kilometers around Origin and
// returns the approved ones. Some are rated, and some share their location.
func (s *Server) CreateRandomPlaces(placeCount int) []model.Place {
	random := rand.New(rand.NewPCG(1, 2))
	var rows, approvedRows []model.Place
	for index := range placeCount {
		row := generatePlace(random)
		if index%7 == 6 {
			row.Location = rows[index-1].Location
		}
		place.SetNeighborhood(&row, s.Neighborhood)
		place.SetDerivedColumns(&row, nil)
		if index%10 == 9 {
			row.Status = model.PlacePending
		} else {
			approvedRows = append(approvedRows, row)
		}
		rows = append(rows, row)
	}
	require.NoError(s.t, s.DB.CreateInBatches(rows, 500).Error)
	require.NoError(s.t, s.DB.Exec("ANALYZE places").Error)
	return approvedRows
}

func generatePlace(random *rand.Rand) model.Place {
	spreadDegrees := 0.001 + 0.3*math.Pow(random.Float64(), 4)
	row := model.Place{
		ID:         uuid.New(),
		Name:       selectRandomItem(random, RandomNameWords) + " " + selectRandomItem(random, RandomNameWords),
		CategoryID: selectRandomItem(random, category.All),
		Location: geo.Point{
			Lat: Origin.Lat + random.NormFloat64()*spreadDegrees,
			Lng: Origin.Lng + random.NormFloat64()*spreadDegrees,
		},
		Slug:   uuid.NewString(),
		Status: model.PlaceApproved,
		Source: model.SourceCSV,
	}
	if random.IntN(3) == 0 {
		row.RatingAvg, row.RatingCount = float64(1+random.IntN(5)), 1+random.IntN(5)
	}
	return row
}

func selectRandomItem[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}
