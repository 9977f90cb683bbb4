package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

// incorrectCode has seven digits, so it never equals a generated code.
const incorrectCode = "0000000"

func submitCodeConcurrently(server *testutil.Server, code string, attemptCount int) {
	var attempts sync.WaitGroup
	for range attemptCount {
		attempts.Go(func() { server.Visitor.VerifyCode(testEmail, code) })
	}
	attempts.Wait()
}

func requireInvalidCode(response testutil.Response) api.ErrorResponse {
	return response.RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestCodeIsValidForTenMinutes(t *testing.T) {
	server := testutil.StartServer(t)
	for age, expectedStatus := range map[time.Duration]int{
		10*time.Minute - time.Second: http.StatusOK, 10 * time.Minute: http.StatusUnauthorized,
	} {
		code := server.Visitor.RequestCode(testEmail)

		server.Clock.Advance(age)

		server.Visitor.VerifyCode(testEmail, code).RequireStatus(expectedStatus)
	}
}

func TestCodeIsSingleUse(t *testing.T) {
	visitor := testutil.StartServer(t).Visitor
	code := visitor.RequestCode(testEmail)
	visitor.VerifyCode(testEmail, code).RequireStatus(http.StatusOK)

	requireInvalidCode(visitor.VerifyCode(testEmail, code))
}

func TestConcurrentUsesOfOneCodeCreateOneSession(t *testing.T) {
	server := testutil.StartServer(t)
	code := server.Visitor.RequestCode(testEmail)

	submitCodeConcurrently(server, code, 5)

	assert.Len(t, testutil.ListRows[model.Session](server), 1)
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	server := testutil.StartServer(t)
	for incorrectCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		code := server.Visitor.RequestCode(testEmail)

		submitCodeConcurrently(server, incorrectCode, incorrectCount)

		server.Visitor.VerifyCode(testEmail, code).RequireStatus(expectedStatus)
	}
}

func TestAttemptLimitHoldsUnderConcurrentGuesses(t *testing.T) {
	server := testutil.StartServer(t)
	code := server.Visitor.RequestCode(testEmail)

	submitCodeConcurrently(server, incorrectCode, 20)

	assert.Equal(t, 5, testutil.ListRows[model.SignInCode](server)[0].AttemptCount)
	requireInvalidCode(server.Visitor.VerifyCode(testEmail, code))
}

func TestNewCodeReplacesExhaustedCode(t *testing.T) {
	server := testutil.StartServer(t)
	server.Visitor.RequestCode(testEmail)
	submitCodeConcurrently(server, incorrectCode, 5)

	code := server.Visitor.RequestCode(testEmail)

	assert.Len(t, testutil.ListRows[model.SignInCode](server), 1)
	server.Visitor.VerifyCode(testEmail, code).RequireStatus(http.StatusOK)
}

func TestCodeIsValidOnlyForItsAddress(t *testing.T) {
	server := testutil.StartServer(t)
	code := server.Visitor.RequestCode(testEmail)

	requireInvalidCode(server.Visitor.VerifyCode(server.CreateMember().User.Email, code))
}

func TestCodeIsReadInAnyDigitSet(t *testing.T) {
	visitor := testutil.StartServer(t).Visitor
	for _, zeroDigit := range []rune{'۰', '٠'} {
		code := strings.Map(func(digit rune) rune { return digit - '0' + zeroDigit }, visitor.RequestCode(testEmail))

		visitor.VerifyCode(testEmail, code).RequireStatus(http.StatusOK)
	}
}

func TestPastedCodeMayContainSpacesAndDirectionMarks(t *testing.T) {
	visitor := testutil.StartServer(t).Visitor
	code := visitor.RequestCode(testEmail)

	visitor.VerifyCode(testEmail, "\u200e"+code[:3]+" "+code[3:]).RequireStatus(http.StatusOK)
}

func TestAddressIsTrimmedAndCaseInsensitive(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateUser(model.User{Email: testEmail})
	postCodeRequest(server.Visitor, " Sara@Dorobar.test").RequireStatus(http.StatusAccepted)

	response := server.Visitor.VerifyCode("SARA@DOROBAR.TEST ", server.Mailbox.ListEmails(testEmail)[0].GetCode())

	assert.Equal(t, member.User.ID, testutil.Decode[api.Session](response, http.StatusOK).User.ID)
}

func TestSignInLeavesExistingAccountUnchanged(t *testing.T) {
	server := testutil.StartServer(t)
	moderator := server.CreateModerator()

	signedIn := server.Visitor.WithHeader("Accept-Language", "fa").SignIn(moderator.User.Email)

	assert.Equal(t, moderator.User, signedIn.User)
}

func TestIncorrectCodeDoesNotRevealAccountState(t *testing.T) {
	server := testutil.StartServer(t)
	expected := requireInvalidCode(server.Visitor.VerifyCode(testEmail, incorrectCode))

	for _, row := range []model.User{{}, {SuspendedAt: &testutil.StartTime}} {
		email := server.CreateUser(row).User.Email
		server.Visitor.RequestCode(email)

		assert.Equal(t, expected, requireInvalidCode(server.Visitor.VerifyCode(email, incorrectCode)))
	}
}

func TestSuspendedMemberCannotSignIn(t *testing.T) {
	server := testutil.StartServer(t)
	server.CreateUser(model.User{Email: testEmail, SuspendedAt: &testutil.StartTime})

	response := server.Visitor.VerifyCode(testEmail, server.Visitor.RequestCode(testEmail))

	response.RequireError(http.StatusForbidden, "account_suspended")
}
