package faults_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/testutil"
)

var listenAddressPattern = regexp.MustCompile(`"setting":"HTTP_ADDR","address":"([^"]+)"`)

// buildBinary builds the production binary as "npm run build" does.
func buildBinary(t *testing.T) (binaryPath string) {
	binaryPath = filepath.Join(t.TempDir(), "dorobar")
	command := exec.CommandContext(t.Context(), "go", "build", "-ldflags=-w", "-o", binaryPath, "dorobar.app/server/cmd/dorobar")
	command.Env = append(os.Environ(), "CGO_ENABLED=0")
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s", output)
	return binaryPath
}

// startProcess runs "dorobar serve" with the settings of server, and waits until it listens.
func startProcess(t *testing.T, binaryPath string, server *testutil.Server) (serverURL string, killProcess func()) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "process.log"))
	require.NoError(t, err)
	defer logFile.Close()
	command := exec.Command(binaryPath, "serve")
	command.Stdout, command.Stderr = logFile, t.Output()
	command.Env = []string{"HTTP_ADDR=127.0.0.1:0"}
	for name, value := range server.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	require.NoError(t, command.Start())
	killProcess = sync.OnceFunc(func() {
		assert.NoError(t, command.Process.Kill())
		_ = command.Wait() // Reports the kill signal.
	})
	t.Cleanup(killProcess)

	require.EventuallyWithT(t, func(t *assert.CollectT) {
		log, err := os.ReadFile(logFile.Name())
		require.NoError(t, err)
		match := listenAddressPattern.FindSubmatch(log)
		require.NotNil(t, match, "log: %s", log)
		serverURL = "http://" + string(match[1])
	}, waitTimeout, pollInterval)
	return serverURL, killProcess
}

func TestKilledProcessLosesAndDuplicatesNoWrite(t *testing.T) {
	binaryPath, server := buildBinary(t), testutil.StartServer(t)
	server.Clock.Set(time.Now()) // The process checks the sessions' expiry against the system clock.
	serverURL, killProcess := startProcess(t, binaryPath, server)

	senders := interruptWrites(server, serverURL, killProcess)
	serverURL, _ = startProcess(t, binaryPath, server)

	for _, current := range senders {
		assert.Equal(t, statusNoResponse, current.failedStatus)
		current.retryFailedMessage(t, serverURL)
		current.assertEachMessageIsStoredOnce(t, server.DB)
	}
}
