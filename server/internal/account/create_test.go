package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/account"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func TestNormalizeEmailFoldsCaseAndDigits(t *testing.T) {
	for text, expected := range map[string]string{
		" Sara@Dorobar.TEST ":        "sara@dorobar.test",
		"sara۱۳۷۰@dorobar.test":      "sara1370@dorobar.test",
		"o'neil+app@mx.dorobar.test": "o'neil+app@mx.dorobar.test",
	} {
		actual, err := account.NormalizeEmail(text)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeEmailRejectsAnythingButOneBareAddress(t *testing.T) {
	for _, text := range []string{
		"", "sara", "sara@", "@dorobar.test", "sara@gmail", "sara@dorobar.test.", "sa..ra@dorobar.test", "sa ra@dorobar.test",
		"Sara <sara@dorobar.test>", `"sara"@dorobar.test`, "a@dorobar.test,b@dorobar.test", "سارا@dorobar.test",
		"sara@dorobar.test\r\nBcc: b@dorobar.test",
	} {
		_, err := account.NormalizeEmail(text)

		assert.ErrorIs(t, err, account.ErrInvalidEmail, "text %q", text)
	}
}

func TestNewAccountHasPrivateDefaultsInRequestLanguage(t *testing.T) {
	server := testutil.StartServer(t)

	profile := getProfile(server.Visitor.WithHeader("Accept-Language", "fa-IR").SignIn("sara@dorobar.test"))

	assert.Regexp(t, `^همسایه [۰-۹]{4}$`, profile.DisplayName)
	assert.EqualValues(t, "fa", profile.Language)
	assert.EqualValues(t, model.RoleMember, profile.Role)
	assert.False(t, profile.SharesCheckIns)
	assert.False(t, profile.AcceptsRules)
	assert.True(t, profile.EmailsUnreadMessages)
}

func TestAddModeratorCreatesMissingAccount(t *testing.T) {
	server := testutil.StartServer(t)

	require.NoError(t, account.AddModerator(t.Context(), server.DB, "Mina@Dorobar.test"))

	assert.Equal(t, model.RoleModerator, server.Visitor.SignIn("mina@dorobar.test").User.Role)
}

func TestAddModeratorAppliesToExistingSession(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateMember()

	require.NoError(t, account.AddModerator(t.Context(), server.DB, member.User.Email))

	profile := getProfile(member)
	assert.EqualValues(t, model.RoleModerator, profile.Role)
	assert.Equal(t, member.User.DisplayName, profile.DisplayName)
}

func TestAddModeratorRejectsInvalidAddress(t *testing.T) {
	db := testutil.OpenDatabase(t, testutil.CreateDatabase(t))

	assert.ErrorIs(t, account.AddModerator(t.Context(), db, "mina"), account.ErrInvalidEmail)
}
