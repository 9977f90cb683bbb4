package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/internal/testutil"
)

func TestReplicasShareFiveRequestsPerHourPerAddress(t *testing.T) {
	server := testutil.StartServer(t)
	replica := server.StartReplica()
	for range 5 {
		server.Visitor.RequestCode(testEmail)
	}

	response := postCodeRequest(replica.Visitor, strings.ToUpper(testEmail))

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
	assert.Len(t, server.Mailbox.ListEmails(testEmail), 5)
	postCodeRequest(replica.Visitor, "other@dorobar.test").RequireStatus(http.StatusAccepted)
}

func TestIPLimitIgnoresForwardedHeaderOfUntrustedClient(t *testing.T) {
	server := testutil.StartServerWith(t, map[string]string{"RATE_SIGN_INS_PER_HOUR_PER_IP": "1"})
	server.Visitor.SignIn(testEmail)

	client := server.Visitor.WithHeader("X-Forwarded-For", "192.0.2.1")

	postCodeRequest(client, "other@dorobar.test").RequireStatus(http.StatusTooManyRequests)
	client.VerifyCode("other@dorobar.test", incorrectCode).RequireStatus(http.StatusTooManyRequests)
}

func TestIPLimitCountsEachSubscriberBehindTrustedProxy(t *testing.T) {
	server := testutil.StartServerWith(t, map[string]string{"RATE_SIGN_INS_PER_HOUR_PER_IP": "1", "TRUSTED_PROXIES": "127.0.0.1"})

	var statuses []int
	for _, clientIP := range []string{"192.0.2.1", "192.0.2.2", "192.0.2.1", "2001:db8::1", "2001:db8:1::1", "2001:db8::2"} {
		statuses = append(statuses, postCodeRequest(server.Visitor.WithHeader("X-Forwarded-For", clientIP), testEmail).Status)
	}

	assert.Equal(t, []int{202, 202, 429, 202, 202, 429}, statuses)
}

func TestRedisKeysHoldNoEmailOrIPAddress(t *testing.T) {
	server := testutil.StartServer(t)

	server.Visitor.RequestCode(testEmail)

	keys := server.Redis.Keys(t.Context(), "*"+server.Environment["REDIS_KEY_PREFIX"]+"*").Val()
	assert.NotEmpty(t, keys)
	assert.NotRegexp(t, `sara|127\.0\.0\.1`, strings.Join(keys, " "))
}
