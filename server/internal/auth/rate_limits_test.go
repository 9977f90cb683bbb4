package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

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

func TestEachCodeCountsTowardAddressLimitForOneHour(t *testing.T) {
	server := testutil.StartServer(t)

	var statuses []int
	for _, minute := range []time.Duration{0, 30, 30, 30, 30, 59, 61, 89, 91} {
		server.Clock.Set(testutil.StartTime.Add(minute * time.Minute))
		statuses = append(statuses, postCodeRequest(server.Visitor, testEmail).Status)
	}

	assert.Equal(t, []int{202, 202, 202, 202, 202, 429, 202, 429, 202}, statuses)
}

func TestRetryAfterEndsOneHourAfterOldestCode(t *testing.T) {
	server := testutil.StartServer(t)
	for range 5 {
		server.Visitor.RequestCode(testEmail)
		server.Clock.Advance(10 * time.Minute)
	}

	assert.Equal(t, "600", postCodeRequest(server.Visitor, testEmail).Header.Get("Retry-After"))
}

func TestConcurrentRequestsSendFiveCodes(t *testing.T) {
	server := testutil.StartServer(t)

	var requests sync.WaitGroup
	for range 12 {
		requests.Go(func() { postCodeRequest(server.Visitor, testEmail) })
	}
	requests.Wait()

	assert.Len(t, server.Mailbox.ListEmails(testEmail), 5)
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
