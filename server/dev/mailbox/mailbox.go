// Package mailbox is a loopback SMTP server for the dev entry point and the tests.
package mailbox

import (
	"context"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net"
	"net/mail"
	"regexp"
	"slices"
	"sync"

	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`(?m)^\d{6}\b`)

// Email is a received message.
type Email struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// GetCode returns the sign-in code in the email, or an empty string.
func (e Email) GetCode() string {
	return codePattern.FindString(e.Text)
}

// Mailbox keeps every email that it receives.
type Mailbox struct {
	// Port is the SMTP port on 127.0.0.1.
	Port int

	server    *smtp.Server
	listener  net.Listener
	onReceive func(Email)
	mutex     sync.Mutex
	emails    []Email
}

// Start listens on port, or on a free port when it is 0, and calls onReceive for each email.
func Start(ctx context.Context, port int, onReceive func(Email)) (*Mailbox, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf("127.0.0.1:%d", port))
	if err != nil {
		return nil, fmt.Errorf("start SMTP server: %w", err)
	}
	mailbox := &Mailbox{Port: listener.Addr().(*net.TCPAddr).Port, listener: listener, onReceive: onReceive}
	mailbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{mailbox: mailbox}, nil
	}))
	go func() { _ = mailbox.server.Serve(listener) }() // Returns when Close closes the listener.
	return mailbox, nil
}

// ListEmails returns the emails sent to recipient, oldest first.
func (m *Mailbox) ListEmails(recipient string) []Email {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(m.emails), func(email Email) bool { return email.To != recipient })
}

// Close stops the SMTP server. It may be called more than once.
func (m *Mailbox) Close() {
	_ = m.server.Close()
	_ = m.listener.Close()
}

type session struct {
	mailbox   *Mailbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	email, err := parseEmail(reader)
	if err != nil {
		return err
	}
	email.To = s.recipient
	s.mailbox.mutex.Lock()
	s.mailbox.emails = append(s.mailbox.emails, email)
	s.mailbox.mutex.Unlock()
	s.mailbox.onReceive(email)
	return nil
}

// parseEmail reads a multipart/alternative message whose parts are text, then HTML.
func parseEmail(reader io.Reader) (email Email, err error) {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return Email{}, err
	}
	if email.Subject, err = new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject")); err != nil {
		return Email{}, err
	}
	_, params, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	if err != nil {
		return Email{}, err
	}
	parts := multipart.NewReader(message.Body, params["boundary"])
	for _, target := range []*string{&email.Text, &email.HTML} {
		part, err := parts.NextPart()
		if err != nil {
			return Email{}, err
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return Email{}, err
		}
		*target = string(content)
	}
	return email, nil
}
