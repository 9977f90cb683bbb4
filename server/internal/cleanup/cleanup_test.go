package cleanup_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dorobar.app/server/internal/cleanup"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func TestOnlyExpiredRowsAreDeleted(t *testing.T) {
	server := testutil.StartServer(t)
	userID, placeID := server.CreateMember().User.ID, server.CreatePlace(model.Place{}).ID
	now := testutil.StartTime.AddDate(1, 0, 0)
	futureExpiry := now.Add(time.Second)
	for _, expiresAt := range []time.Time{now.Add(-time.Second), futureExpiry} {
		testutil.InsertRow(server, model.SignInCode{Email: uuid.NewString(), CodeHash: []byte{1}, ExpiresAt: expiresAt})
		testutil.InsertRow(server, model.Session{UserID: userID, ExpiresAt: expiresAt})
		testutil.InsertRow(server, model.Notification{
			UserID: userID, PlaceID: placeID, Event: model.EventPlaceApproved, CreatedAt: expiresAt.AddDate(0, 0, -30),
		})
	}

	require.NoError(t, cleanup.DeleteExpiredRows(t.Context(), server.DB, now))

	var remainingExpiries []time.Time
	require.NoError(t, server.DB.Raw(`SELECT expires_at FROM sign_in_codes UNION ALL SELECT expires_at FROM sessions
		UNION ALL SELECT created_at + interval '720 hours' FROM notifications`).Scan(&remainingExpiries).Error)
	assert.Equal(t, []time.Time{futureExpiry, futureExpiry, futureExpiry}, remainingExpiries)
}

func TestConcurrentRunsDeleteSeveralBatches(t *testing.T) {
	server := testutil.StartServer(t)
	require.NoError(t, server.DB.Exec(`INSERT INTO sign_in_codes (email, code_hash, expires_at)
		SELECT generate_series(1, 5500) || '@dorobar.test', '', '2020-01-01'`).Error)

	var replicas errgroup.Group
	for range 3 {
		replicas.Go(func() error { return cleanup.DeleteExpiredRows(t.Context(), server.DB, testutil.StartTime) })
	}

	require.NoError(t, replicas.Wait())
	assert.Empty(t, testutil.ListRows[model.SignInCode](server))
}
