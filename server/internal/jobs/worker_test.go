package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/jobs"
	"dorobar.app/server/internal/testutil"
)

const testJobType jobs.Type = "test:job"

// startRecordingWorkers returns a channel that receives the argument of each processed job.
func startRecordingWorkers(servers ...*testutil.Server) chan string {
	arguments := make(chan string, 100)
	for _, server := range servers {
		server.Worker.RegisterHandler(testJobType, func(_ context.Context, argument string) error {
			arguments <- argument
			return nil
		})
		server.StartWorker()
	}
	return arguments
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, 20*time.Second, 20*time.Millisecond)
}

func waitForPendingJobs(t *testing.T, server *testutil.Server, expectedCount int64) {
	t.Helper()
	waitUntil(t, func() bool {
		jobCount, err := server.Worker.CountPendingJobs(t.Context())
		return err == nil && jobCount == expectedCount
	})
}

func TestJobRunsOnlyAfterCommit(t *testing.T) {
	server := testutil.StartServer(t)
	arguments := startRecordingWorkers(server)
	tx := server.DB.WithContext(t.Context()).Begin()
	require.NoError(t, jobs.Schedule(tx, testJobType, "in transaction", testutil.StartTime))
	require.NoError(t, jobs.Schedule(server.DB, testJobType, "autocommit", testutil.StartTime))

	waitForPendingJobs(t, server, 0)
	assert.Equal(t, "autocommit", <-arguments)
	assert.Empty(t, arguments)

	require.NoError(t, tx.Commit().Error)
	waitForPendingJobs(t, server, 0)
	assert.Equal(t, "in transaction", <-arguments)
}

func TestDelayedJobWaitsForRunAt(t *testing.T) {
	server := testutil.StartServer(t)
	arguments := startRecordingWorkers(server)
	require.NoError(t, jobs.Schedule(server.DB, testJobType, "delayed", testutil.StartTime.Add(time.Hour)))
	require.NoError(t, jobs.Schedule(server.DB, testJobType, "due", testutil.StartTime))

	waitForPendingJobs(t, server, 1)
	assert.Equal(t, "due", <-arguments)
	assert.Empty(t, arguments)

	server.Clock.Advance(time.Hour)
	waitForPendingJobs(t, server, 0)
	assert.Equal(t, "delayed", <-arguments)
}

func TestFailedJobIsLoggedAndRetried(t *testing.T) {
	for name, failAttempt := range map[string]func() error{
		"error": func() error { return errors.New("first attempt") },
		"panic": func() error { panic("first attempt") },
	} {
		t.Run(name, func(t *testing.T) {
			server := testutil.StartServer(t)
			var attemptCount atomic.Int32
			server.Worker.RegisterHandler(testJobType, func(context.Context, string) error {
				if attemptCount.Add(1) == 1 {
					return failAttempt()
				}
				return nil
			})
			server.StartWorker()

			require.NoError(t, jobs.Schedule(server.DB, testJobType, "", testutil.StartTime))
			server.WaitForLog("first attempt")
			server.Clock.Advance(time.Minute)

			waitForPendingJobs(t, server, 0)
			assert.EqualValues(t, 2, attemptCount.Load())
		})
	}
}

func TestTwoReplicasRunEachJobOnce(t *testing.T) {
	const jobCount = 30
	server := testutil.StartServer(t)
	for range jobCount {
		require.NoError(t, jobs.Schedule(server.DB, testJobType, "", testutil.StartTime))
	}

	arguments := startRecordingWorkers(server, server.StartReplica())

	waitForPendingJobs(t, server, 0)
	assert.Len(t, arguments, jobCount)
}
