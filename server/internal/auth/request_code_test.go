package auth_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

const testEmail = "sara@dorobar.test"

func postCodeRequest(client *testutil.Client, email string) testutil.Response {
	return client.Post("/auth/request", testutil.JSON{"email": email})
}

func TestCodeEmailUsesRequestLanguageAndASCIIDigits(t *testing.T) {
	server := testutil.StartServer(t)
	for language, expectedSubject := range map[string]string{"en": "Your Dorobar sign-in code", "fa": "کد ورود شما به دوروبر"} {
		address := language + "@dorobar.test"

		code := server.Visitor.WithHeader("Accept-Language", language).RequestCode(address)

		email := server.Mailbox.ListEmails(address)[0]
		assert.Equal(t, expectedSubject, email.Subject)
		assert.Regexp(t, `^[0-9]{6}$`, code)
		assert.Equal(t, []string{code}, regexp.MustCompile(`\p{Nd}{6}`).FindAllString(email.Text, -1))
		assert.Contains(t, email.HTML, code)
	}
}

func TestCodeRequestDoesNotRevealAccountState(t *testing.T) {
	server := testutil.StartServer(t)
	activeMember := server.CreateMember()
	suspendedMember := server.CreateUser(model.User{SuspendedAt: &testutil.StartTime})

	for _, email := range []string{testEmail, activeMember.User.Email, suspendedMember.User.Email} {
		response := postCodeRequest(server.Visitor, email)

		response.RequireStatus(http.StatusAccepted)
		assert.Empty(t, response.Body)
		assert.Len(t, server.Mailbox.ListEmails(email), 1)
	}
}

func TestCodeRequestStoresNeitherCodeNorAccount(t *testing.T) {
	server := testutil.StartServer(t)

	code := server.Visitor.RequestCode(testEmail)

	assert.NotContains(t, string(testutil.ListRows[model.SignInCode](server)[0].CodeHash), code)
	assert.Empty(t, testutil.ListRows[model.User](server))
}

func TestInvalidAddressIsFieldError(t *testing.T) {
	server := testutil.StartServer(t)

	for _, response := range []testutil.Response{postCodeRequest(server.Visitor, "sara@gmail"), server.Visitor.VerifyCode("sara", "123456")} {
		assert.Contains(t, *response.RequireError(http.StatusBadRequest, "invalid_email").Fields, "email")
	}
}

func TestSMTPOutageLeavesEarlierCodeUsable(t *testing.T) {
	server := testutil.StartServer(t)
	code := server.Visitor.RequestCode(testEmail)
	server.Mailbox.Close()

	postCodeRequest(server.Visitor, testEmail).RequireError(http.StatusServiceUnavailable, "unavailable")

	server.Visitor.VerifyCode(testEmail, code).RequireStatus(http.StatusOK)
}
