package app_test

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dorobar.app/server/internal/jobs"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

const waitTimeout, pollInterval = 30 * time.Second, 10 * time.Millisecond

// startServing runs Serve and returns a function that stops it and returns its result.
func startServing(t *testing.T, server *testutil.Server) (stopServing func() error) {
	ctx, cancel := context.WithCancel(t.Context())
	var group errgroup.Group
	group.Go(func() error { return server.Serve(ctx) })
	stopServing = func() error {
		cancel()
		return group.Wait()
	}
	t.Cleanup(func() { assert.NoError(t, stopServing()) })
	return stopServing
}

func createServer(t *testing.T, metricsAddress string) *testutil.Server {
	return testutil.StartServerWith(t, map[string]string{"HTTP_ADDR": "127.0.0.1:0", "METRICS_ADDR": metricsAddress})
}

// waitForAddress returns the address that Serve logs for the listener of variable.
func waitForAddress(t *testing.T, server *testutil.Server, variable string) string {
	pattern := regexp.MustCompile("setting=" + variable + ` address=(\S+)`)
	require.Eventually(t, func() bool { return pattern.MatchString(server.ReadLog()) }, waitTimeout, pollInterval)
	return pattern.FindStringSubmatch(server.ReadLog())[1]
}

func fetchText(url string) (string, error) {
	response, err := http.Get(url)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return string(content), err
}

func TestShutdownRefusesNewRequestsAndFinishesActiveOnes(t *testing.T) {
	server := createServer(t, "")
	started, released := make(chan struct{}), make(chan struct{})
	router := http.NewServeMux()
	router.HandleFunc("/slow", func(writer http.ResponseWriter, request *http.Request) {
		close(started)
		<-released
		fmt.Fprintf(writer, "context error: %v", request.Context().Err())
	})
	server.Handler = router
	stopServing := startServing(t, server)
	serverURL := "http://" + waitForAddress(t, server, "HTTP_ADDR")
	var body string
	var group errgroup.Group
	group.Go(func() (err error) {
		body, err = fetchText(serverURL + "/slow")
		return err
	})
	<-started

	serveResult := make(chan error, 1)
	go func() { serveResult <- stopServing() }()

	assert.Eventually(t, func() bool {
		_, err := fetchText(serverURL)
		return err != nil
	}, waitTimeout, pollInterval)
	assert.Empty(t, serveResult)
	close(released)
	require.NoError(t, errors.Join(group.Wait(), <-serveResult))
	assert.Equal(t, "context error: <nil>", body)
}

func TestServeNamesVariableOfOccupiedAddress(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()

	err = createServer(t, listener.Addr().String()).Serve(t.Context())

	assert.ErrorContains(t, err, "METRICS_ADDR")
}

func TestServeDeletesExpiredSessions(t *testing.T) {
	server := createServer(t, "")
	server.CreateMember()
	server.Clock.Set(testutil.StartTime.AddDate(1, 0, 0))

	startServing(t, server)

	assert.Eventually(t, func() bool { return len(testutil.ListRows[model.Session](server)) == 0 }, waitTimeout, pollInterval)
}

func TestMetricsDescribeRequestsPoolsJobsAndRuntime(t *testing.T) {
	server := createServer(t, "127.0.0.1:0")
	require.NoError(t, jobs.Schedule(server.DB, "test:job", "", testutil.StartTime.Add(time.Hour)))
	server.Visitor.Get("/places/" + uuid.NewString())
	startServing(t, server)

	metrics, err := fetchText("http://" + waitForAddress(t, server, "METRICS_ADDR") + "/metrics")

	require.NoError(t, err)
	for _, expected := range []string{
		`dorobar_http_requests_total{code="404",method="get",route="/places/:id"} 1`,
		`dorobar_http_request_duration_seconds_count{code="404",method="get",route="/places/:id"} 1`,
		`go_sql_open_connections{db_name="general"}`, `go_sql_open_connections{db_name="search"}`,
		"dorobar_pending_jobs 1", "go_goroutines",
	} {
		assert.Contains(t, metrics, expected)
	}
}

func TestMetricsAreNotServedWithoutMetricsAddr(t *testing.T) {
	server := createServer(t, "")
	stopServing := startServing(t, server)
	waitForAddress(t, server, "HTTP_ADDR")

	require.NoError(t, stopServing())

	assert.NotContains(t, server.ReadLog(), "METRICS_ADDR")
	server.Visitor.Get("/metrics").RequireStatus(http.StatusNotFound)
}

func TestRedisClientLogsThroughServerLogger(t *testing.T) {
	server := createServer(t, "")
	startServing(t, server)
	waitForAddress(t, server, "HTTP_ADDR")
	client := redis.NewClient(&redis.Options{Network: "unix", Addr: filepath.Join(t.TempDir(), "missing.sock"), DialerRetries: 1})
	defer client.Close()

	require.Error(t, client.Ping(t.Context()).Err())

	assert.Contains(t, server.ReadLog(), "missing.sock")
}
