package operations_test

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/testutil"
)

func (o operation) acceptsIdempotencyKey() bool {
	return o.Parameters.GetByInAndName(openapi3.ParameterInHeader, "Idempotency-Key") != nil
}

// listTableVersions returns one line per table, except the table of the keys themselves. A line holds a hash
// of the row versions, so it changes with any insert, delete or update, even one that stores equal values.
func listTableVersions(t *testing.T, server *testutil.Server) (versions []string) {
	require.NoError(t, server.DB.Raw(`
		SELECT tablename || ' ' || md5(query_to_xml(format('SELECT ctid, xmin FROM %I ORDER BY ctid', tablename), true, false, '')::text)
		FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'idempotency_records'
		ORDER BY tablename`).Scan(&versions).Error)
	return versions
}

// A key belongs to an account, so the writes that start or end a session cannot be replayed.
func TestOnlySessionWritesHaveNoIdempotencyKey(t *testing.T) {
	var operationIDs []string
	for _, current := range listOperations(t) {
		if current.isWrite() && !current.acceptsIdempotencyKey() {
			operationIDs = append(operationIDs, current.OperationID)
		}
	}

	assert.Equal(t, []string{"deleteAccount", "requestCode", "signOut", "verifyCode"}, operationIDs)
}

func TestReplayReturnsFirstResultAndChangesNoRow(t *testing.T) {
	server := testutil.StartServer(t)
	for _, current := range listOperations(t) {
		if !current.acceptsIdempotencyKey() {
			continue
		}
		t.Run(current.OperationID, func(t *testing.T) {
			write := current.prepareRequest(createFixture(t, server))
			write.header = map[string]string{"Idempotency-Key": uuid.NewString()}
			initialVersions := listTableVersions(t, server)
			first := sendRequest(write)
			first.RequireStatus(current.getSuccessStatus())
			writtenVersions := listTableVersions(t, server)
			require.NotEqual(t, initialVersions, writtenVersions, "the first request changed no row")

			replay := sendRequest(write)

			replay.RequireStatus(first.Status)
			assert.Equal(t, string(first.Body), string(replay.Body))
			assert.Equal(t, writtenVersions, listTableVersions(t, server))
		})
	}
}
