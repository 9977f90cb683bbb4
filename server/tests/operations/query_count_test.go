package operations_test

import (
	"context"
	"net/http"
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/testutil"
)

// isStoredList excludes the categories, which are constants.
func (o operation) isStoredList() bool {
	response := o.Responses.Status(http.StatusOK)
	if response == nil || o.OperationID == "listCategories" {
		return false
	}
	content := response.Value.Content["application/json"]
	return content != nil && content.Schema.Value.Properties["items"] != nil
}

func getFirstPage(list request, limit int) paging.Page[any] {
	list.query = copyWith(list.query, "limit", []string{strconv.Itoa(limit)})
	return testutil.Decode[paging.Page[any]](sendRequest(list), http.StatusOK)
}

func TestQueryCountIsConstantInPageSize(t *testing.T) {
	server := testutil.StartServer(t)
	var queryCount atomic.Int64
	observeQueries(t, server, func(context.Context) { queryCount.Add(1) })
	for _, current := range listOperations(t) {
		if !current.isStoredList() {
			continue
		}
		t.Run(current.OperationID, func(t *testing.T) {
			f := createFixture(t, server)
			countQueries := func(pageSize int) int64 {
				list := current.prepareList(f, pageSize)
				queryCount.Store(0)
				require.GreaterOrEqual(t, len(getFirstPage(list, pageSize).Items), pageSize)
				return queryCount.Load()
			}

			smallPageQueryCount, largePageQueryCount := countQueries(1), countQueries(3)

			assert.Positive(t, smallPageQueryCount)
			assert.Equal(t, smallPageQueryCount, largePageQueryCount)
		})
	}
}
