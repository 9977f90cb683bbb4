package httpapi_test

import (
	"net/http"
	"testing"

	"dorobar.app/server/internal/testutil"
)

func TestWriteLimitIsPerMemberAcrossReplicas(t *testing.T) {
	server := testutil.StartServerWith(t, map[string]string{"RATE_WRITES_PER_MINUTE": "1"})
	replica, member := server.StartReplica(), server.CreateMember()
	patchAccount(member, "{}").RequireStatus(http.StatusOK)

	patchAccount(member.WithServer(replica), "{}").RequireError(http.StatusTooManyRequests, "rate_limited")

	member.Get("/me").RequireStatus(http.StatusOK)
	patchAccount(server.CreateMember(), "{}").RequireStatus(http.StatusOK)
}
