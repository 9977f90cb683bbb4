package hours_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/model"
)

type expectedTransition struct {
	Weekday int
	Time    string
}

type expectedState struct {
	Status hours.Status
	Next   *expectedTransition
}

func TestGetOpenState(t *testing.T) {
	content, err := os.ReadFile("testdata/open-state-cases.json")
	require.NoError(t, err)
	var testCases []struct {
		Name      string
		Hours     hours.Week
		Now       time.Time
		ReopensOn types.Date
		Expected  expectedState
	}
	require.NoError(t, json.Unmarshal(content, &testCases))
	require.NotEmpty(t, testCases)

	for _, testCase := range testCases {
		t.Run(testCase.Name, func(t *testing.T) {
			row := model.Place{Timezone: "Asia/Tehran", ReopensOn: &testCase.ReopensOn.Time}

			state := hours.GetOpenState(testCase.Hours, row.Timezone.GetTime(testCase.Now), row.IsTemporarilyClosed(testCase.Now))

			actual := expectedState{Status: state.Status}
			if state.Next != nil {
				actual.Next = &expectedTransition{Weekday: state.Next.Weekday, Time: state.Next.Time}
			}
			assert.Equal(t, testCase.Expected, actual)
		})
	}
}
