// Package mail sends Dorobar's emails over SMTP.
package mail

import (
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"slices"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/config"
	"dorobar.app/server/internal/i18n"
)

const sendTimeout = 10 * time.Second

//go:embed message.gohtml
var htmlSource string

var htmlTemplate = template.Must(template.New("message").Parse(htmlSource))

// Message is the translated plain text of one email.
type Message struct {
	To       string
	Language i18n.Language
	Subject  string
	Heading  string
	Body     string
	// Code is shown in large type when it is set.
	Code   string
	Footer string
}

// Sender delivers messages to one SMTP server.
type Sender struct {
	settings config.SMTP
}

// NewSender returns a sender that connects once per message.
func NewSender(settings config.SMTP) *Sender {
	return &Sender{settings: settings}
}

// SendMessage sends message as text and HTML. A delivery failure wraps apperror.ErrUnavailable.
func (s *Sender) SendMessage(ctx context.Context, message Message) error {
	email, err := s.buildEmail(message)
	if err != nil {
		return fmt.Errorf("build email: %w", err)
	}
	client, err := gomail.NewClient(s.settings.Host, s.listClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, email); err != nil {
		// SMTP errors quote the recipient, which must not be logged.
		return apperror.WrapUnavailable(fmt.Errorf("send email: %s", strings.ReplaceAll(err.Error(), message.To, "[recipient]")))
	}
	return nil
}

func (s *Sender) buildEmail(message Message) (*gomail.Msg, error) {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(s.settings.From); err != nil {
		return nil, err
	}
	if err := email.To(message.To); err != nil {
		return nil, err
	}
	email.Subject(message.Subject)
	paragraphs := slices.DeleteFunc(
		[]string{message.Heading, message.Body, message.Code, message.Footer},
		func(paragraph string) bool { return paragraph == "" },
	)
	email.SetBodyString(gomail.TypeTextPlain, strings.Join(paragraphs, "\n\n")+"\n")
	return email, email.AddAlternativeHTMLTemplate(htmlTemplate, message)
}

func (s *Sender) listClientOptions() []gomail.Option {
	tlsPolicy, authType := gomail.TLSMandatory, gomail.SMTPAuthAutoDiscover
	if s.settings.TLS == "none" {
		tlsPolicy, authType = gomail.NoTLS, gomail.SMTPAuthPlainNoEnc
	}
	options := []gomail.Option{gomail.WithTLSPolicy(tlsPolicy), gomail.WithPort(s.settings.Port), gomail.WithTimeout(sendTimeout)}
	if tlsPolicy == gomail.TLSMandatory && s.settings.Port == gomail.DefaultPortSSL {
		options = append(options, gomail.WithSSL())
	}
	if s.settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(s.settings.Username), gomail.WithPassword(s.settings.Password))
	}
	return options
}
