package testutil

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
)

// RequestCode requests a sign-in code for a lowercase email and returns it from the mailbox.
func (c *Client) RequestCode(email string) string {
	c.Post("/auth/request", JSON{"email": email}).RequireStatus(http.StatusAccepted)
	emails := c.server.Mailbox.ListEmails(email)
	require.NotEmpty(c.server.t, emails)
	return emails[len(emails)-1].GetCode()
}

// VerifyCode submits a sign-in code.
func (c *Client) VerifyCode(email, code string) Response {
	return c.Post("/auth/verify", JSON{"email": email, "code": code})
}

// SignIn signs in through the emailed code and returns a client with the new session.
func (c *Client) SignIn(email string) *Client {
	session := Decode[api.Session](c.VerifyCode(email, c.RequestCode(email)), http.StatusOK)
	client := c.WithToken(session.Token)
	client.User = FindRow[model.User](c.server, session.User.ID)
	return client
}
