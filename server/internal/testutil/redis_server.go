package testutil

import (
	"net"
	"os/exec"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// RedisServer is a redis-server process that belongs to one test. It persists nothing.
type RedisServer struct {
	// URL is the value for REDIS_URL.
	URL string

	t       testing.TB
	address *net.TCPAddr
	command *exec.Cmd
}

// StartRedisServer runs the redis-server on PATH on a free loopback port until the end of the test.
func StartRedisServer(t testing.TB) *RedisServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	server := &RedisServer{URL: "redis://" + listener.Addr().String(), t: t, address: listener.Addr().(*net.TCPAddr)}
	t.Cleanup(server.Stop)
	server.Start()
	return server
}

// Start starts a stopped server on the same port and waits until it accepts connections.
func (r *RedisServer) Start() {
	r.t.Helper()
	command := exec.Command("redis-server",
		"--bind", r.address.IP.String(), "--port", strconv.Itoa(r.address.Port), "--save", "", "--dir", r.t.TempDir())
	require.NoError(r.t, command.Start())
	r.command = command
	require.Eventually(r.t, func() bool {
		connection, err := net.DialTCP("tcp", nil, r.address)
		return err == nil && connection.Close() == nil
	}, 30*time.Second, 10*time.Millisecond, "redis-server is not listening on %s", r.address)
}

// Stop kills the process. It may be called more than once.
func (r *RedisServer) Stop() {
	if r.command == nil {
		return
	}
	require.NoError(r.t, r.command.Process.Kill())
	_ = r.command.Wait() // Reports the kill signal.
	r.command = nil
}
