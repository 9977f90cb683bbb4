package messaging_test

import (
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func TestInboxQueryCountIsConstantInPageSize(t *testing.T) {
	server := testutil.StartServer(t)
	var queryCount atomic.Int64
	require.NoError(t, server.DB.Callback().Query().Register("test:count", func(*gorm.DB) { queryCount.Add(1) }))
	member := server.CreateMember()
	for range 5 {
		member.OpenConversation(server.CreateOwnedPlace(model.Place{})).SendMessage(member, "Hello")
	}
	queryCount.Store(0)

	require.Len(t, listThreads(member, "?limit=1").Items, 1)
	smallPageQueryCount := queryCount.Swap(0)
	require.Len(t, listThreads(member, "?limit=5").Items, 5)

	assert.Positive(t, smallPageQueryCount)
	assert.Equal(t, smallPageQueryCount, queryCount.Load())
}
