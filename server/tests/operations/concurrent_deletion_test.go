package operations_test

import (
	"net/http"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dorobar.app/server/internal/testutil"
)

func TestAccountDeletionDuringReadIsNeverServerError(t *testing.T) {
	server := testutil.StartServer(t)
	var shouldDelete atomic.Bool
	deleteAccountsBeforePreload := func(query *gorm.DB) {
		if len(query.Statement.Preloads) > 0 && shouldDelete.Swap(false) {
			assert.NoError(t, server.DB.Exec("DELETE FROM users").Error)
		}
	}
	require.NoError(t, server.DB.Callback().Query().Before("gorm:preload").Register("test:delete", deleteAccountsBeforePreload))

	for _, current := range slices.DeleteFunc(listOperations(t), operation.isWrite) {
		read := current.prepareRequest(createFixture(t, server))

		shouldDelete.Store(true)
		status := sendRequest(read).Status
		shouldDelete.Store(false)

		assert.Less(t, status, http.StatusInternalServerError, current.OperationID)
	}
}
