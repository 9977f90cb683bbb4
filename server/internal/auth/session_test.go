package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/realtime"
	"dorobar.app/server/internal/testutil"
)

func signOut(client *testutil.Client) {
	client.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)
}

func requireSignedOut(client *testutil.Client) {
	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutRevokesOnlyItsSessionOnEveryReplica(t *testing.T) {
	server := testutil.StartServer(t)
	replica := server.StartReplica()
	firstDevice, secondDevice := server.Visitor.SignIn(testEmail), server.Visitor.SignIn(testEmail)

	signOut(firstDevice)

	requireSignedOut(firstDevice.WithServer(replica))
	secondDevice.WithServer(replica).Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutPublishesSessionsChanged(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()

	event := server.CaptureEvent(func() { signOut(member) })

	assert.Equal(t, realtime.Event{Type: realtime.SessionsChanged, UserID: member.User.ID}, event)
}

func TestPushTokenIsClearedWithLastActiveSession(t *testing.T) {
	server := testutil.StartServer(t)
	firstDevice := server.CreateUser(model.User{Email: testEmail, PushToken: new("device-token")})
	secondDevice, userID := server.Visitor.SignIn(testEmail), firstDevice.User.ID
	testutil.InsertRow(server, model.Session{UserID: userID, ExpiresAt: testutil.StartTime})

	signOut(firstDevice)
	assert.NotNil(t, testutil.FindRow[model.User](server, userID).PushToken)

	signOut(secondDevice)
	assert.Nil(t, testutil.FindRow[model.User](server, userID).PushToken)
}

func TestSuspensionRevokesSession(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()

	require.NoError(t, server.DB.Model(&member.User).Update("suspended_at", testutil.StartTime).Error)

	requireSignedOut(member)
}

func TestSessionExpiresAfter180Days(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()

	server.Clock.Advance(180 * 24 * time.Hour)

	requireSignedOut(member)
}

func TestTokenWithoutServerSignatureIsRefused(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(member.Token, &claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("the secret of another deployment"), jwt.SigningMethodNone: jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		requireSignedOut(member.WithToken(token))
	}
}
