package testutil

import (
	"io"
	"net"
	"net/url"
	"strconv"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards loopback TCP connections to a dependency, so that a test can interrupt them.
type Proxy struct {
	// Port is the listening port on 127.0.0.1.
	Port string

	mutex          sync.Mutex
	isDisconnected bool
	clients        []net.Conn
}

// StartProxy forwards connections to address on network until the end of the test.
func StartProxy(t testing.TB, network, address string) *Proxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{Port: strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)}
	t.Cleanup(func() {
		proxy.Disconnect()
		require.NoError(t, listener.Close())
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client, network, address)
		}
	}()
	return proxy
}

// StartServerWithDatabaseProxy starts a server that reaches its database through the returned proxy.
func StartServerWithDatabaseProxy(t testing.TB) (*Server, *Proxy) {
	t.Helper()
	databaseURL, err := url.Parse(CreateDatabase(t))
	require.NoError(t, err)
	target, err := pgconn.ParseConfig(databaseURL.String())
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	proxy := StartProxy(t, network, address)

	query := databaseURL.Query()
	query.Set("host", "127.0.0.1")
	query.Set("port", proxy.Port)
	databaseURL.RawQuery = query.Encode()
	return StartServerWith(t, map[string]string{"DATABASE_URL": databaseURL.String()}), proxy
}

// Disconnect closes the open connections, and each new one until Reconnect.
func (p *Proxy) Disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = true
	for _, client := range p.clients {
		_ = client.Close() // Fails for a connection that has already ended.
	}
	p.clients = nil
}

// Reconnect forwards new connections again.
func (p *Proxy) Reconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = false
}

// addClient returns false while the proxy is disconnected.
func (p *Proxy) addClient(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.clients = append(p.clients, client)
	return !p.isDisconnected
}

// forwardConnection reports every failure by closing client.
func (p *Proxy) forwardConnection(client net.Conn, network, address string) {
	defer client.Close()
	if !p.addClient(client) {
		return
	}
	upstream, err := net.Dial(network, address)
	if err != nil {
		return
	}
	go func() {
		defer upstream.Close()
		_, _ = io.Copy(upstream, client)
	}()
	_, _ = io.Copy(client, upstream)
}
