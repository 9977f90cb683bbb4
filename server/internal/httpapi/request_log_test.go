package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

const personalDataPattern = `sara|device-token|35\.757123|51\.410456`

func sendPersonalData(member *testutil.Client, placeID uuid.UUID) {
	member.Post("/auth/request", testutil.JSON{"email": member.User.Email})
	member.VerifyCode(member.User.Email, "0000000")
	member.Patch("/me", testutil.JSON{"pushToken": "device-token"})
	member.Post("/checkins", testutil.JSON{"placeId": placeID, "lat": 35.757123, "lng": 51.410456})
	for _, path := range []string{"/places", "/coverage", "/popular-places", "/unknown"} {
		member.Get(path + "?lat=35.757123&lng=51.410456")
	}
}

func TestRequestLogOmitsPersonalData(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.Visitor.SignIn("sara@dorobar.test")

	sendPersonalData(member, server.CreatePlace(model.Place{}).ID)

	log := server.ReadLog()
	assert.Contains(t, log, "method=POST route=/auth/verify status=200")
	assert.NotRegexp(t, personalDataPattern, log)
	assert.NotContains(t, log, member.Token)
}

func TestFailedSQLIsLoggedWithoutParameters(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.Visitor.SignIn("sara@dorobar.test")
	require.NoError(t, server.DB.Exec("DROP TABLE sign_in_codes, places, neighborhoods CASCADE").Error)
	require.NoError(t, server.DB.Exec("ALTER TABLE users ADD CHECK (push_token IS NULL)").Error)

	sendPersonalData(member, uuid.New())
	server.DB.Raw("SELECT 1 FROM missing_table WHERE email = ?", member.User.Email).Scan(new(int))

	log := server.ReadLog()
	for _, expectedSQL := range []string{"code_hash", "push_token", "FROM missing_table"} {
		assert.Contains(t, log, expectedSQL)
	}
	assert.NotRegexp(t, personalDataPattern, log)
}
