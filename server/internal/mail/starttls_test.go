//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/mail"
)

const smtpUsername, smtpPassword = "dorobar", "p4ssword"

// getTrustedCertificates returns httptest's certificate for 127.0.0.1.
// With the go:debug setting above, it becomes the only root that this process trusts.
var getTrustedCertificates = sync.OnceValue(func() []tls.Certificate {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return server.TLS.Certificates
})

// authenticatingSession accepts mail only after AUTH, which smtp.Server offers only after STARTTLS.
type authenticatingSession struct {
	acceptingSession
	isAuthenticated bool
}

func (*authenticatingSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *authenticatingSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *authenticatingSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func sendWithPassword(t *testing.T, password string) error {
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &authenticatingSession{}, nil }))
	server.TLSConfig = &tls.Config{Certificates: getTrustedCertificates()}
	settings := buildSettings(startSMTPServer(t, server), "mandatory")
	settings.Username, settings.Password = smtpUsername, password
	return mail.NewSender(settings).SendMessage(t.Context(), mail.Message{To: recipient})
}

func TestSenderAuthenticatesAfterSTARTTLS(t *testing.T) {
	assert.NoError(t, sendWithPassword(t, smtpPassword))
}

func TestRefusedPasswordIsUnavailableError(t *testing.T) {
	err := sendWithPassword(t, "incorrect")

	require.ErrorIs(t, err, apperror.ErrUnavailable)
	assert.ErrorContains(t, err, smtp.ErrAuthFailed.Message)
}
